import { expect, test } from './support/fixtures';

test('acceptance check 2: with location denied, Start shift explains and creates no shift', async ({
  page,
  driver,
  device,
}) => {
  await device.setLocationAccess('denied');
  await driver.goToStartShift();

  await driver.chooseVehicle();
  await page.getByRole('button', { name: 'Start shift' }).click();

  await expect(
    page.getByRole('heading', { name: 'Location is needed to start a shift' }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  expect(await device.queryDeviceDatabase('select id from shifts')).toEqual([]);
});

test('allowing location in settings returns to Start shift with the vehicle still chosen', async ({
  page,
  driver,
  device,
  account,
}) => {
  await device.setLocationAccess('approximate');
  await driver.goToStartShift();
  await driver.chooseVehicle();
  await page.getByRole('button', { name: 'Start shift' }).click();
  await expect(page.getByRole('heading', { name: 'Precise location is needed' })).toBeVisible();

  await device.setLocationAccess('always');

  await expect(page.getByRole('radio', { name: account.fleetNumber })).toBeChecked();
});

test('foreground-only location starts the shift with a warning', async ({
  page,
  driver,
  device,
}) => {
  await device.setLocationAccess('foreground');

  await driver.goToInspection();

  await expect(
    page.getByRole('button', { name: 'Tracking stops whenever the screen is off' }),
  ).toBeVisible();
});

test('a driver with no assignment starts a shift on any block of the day', async ({
  page,
  driver,
  dispatcher,
}) => {
  await driver.goToStartShift({ blockId: null });

  await page.getByRole('button', { name: 'All blocks' }).click();
  await page.getByRole('button', { name: 'Block 7A' }).last().click();
  await driver.startShift();

  expect(await dispatcher.getShift()).toMatchObject({ blockId: '7A' });
});

test('acceptance check 3: a trip is blocked until the pre-trip inspection is submitted', async ({
  page,
  driver,
  device,
}) => {
  await driver.goToInspection();
  await page.getByRole('button', { name: 'Back' }).click();

  await page
    .getByRole('button', { name: /route 12 to/ })
    .first()
    .click();

  await expect(page.getByRole('dialog', { name: 'Inspect the bus first' })).toBeVisible();
  expect(await device.queryDeviceDatabase('select id from trip_runs')).toEqual([]);
  await page.getByRole('button', { name: 'Start inspection' }).click();
  await expect(page.getByRole('textbox', { name: 'Odometer' })).toBeVisible();
});

test('a shift that dispatch closes returns to Start shift and says why', async ({
  page,
  driver,
  dispatcher,
}) => {
  await driver.goToInspection();

  await dispatcher.closeShift();

  await expect(page.getByText('Dispatch ended your shift')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Start shift' })).toBeVisible();
});
