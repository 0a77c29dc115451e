import { getButton, getField } from './support/controls';
import { expect, test } from './support/fixtures';

const BRAKES = 'Service and parking brakes';

test('acceptance check 4: a failed critical item takes the vehicle out of service and disables trips', async ({
  page,
  driver,
  account,
  queryPostgres,
  dispatcher,
}) => {
  await driver.goToInspection();

  await driver.submitInspection({ failedItem: BRAKES });

  await expect(page.getByRole('heading', { name: 'Out of service' })).toBeVisible();
  await expect
    .poll(async () => (await dispatcher.api.GET('/vehicles')).data)
    .toContainEqual(
      expect.objectContaining({ fleetNumber: account.fleetNumber, status: 'out_of_service' }),
    );
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Start trip')).toBeHidden();
  await getButton(page, 'Free run').click();
  await expect(page.getByRole('heading', { name: 'Out of service' })).toBeVisible();
  const shift = await dispatcher.getShift();
  expect(await queryPostgres('select from trip_runs where shift_id = $1', [shift.id])).toEqual([]);
});

test('trips unlock as soon as dispatch clears the vehicle', async ({
  page,
  driver,
  dispatcher,
}) => {
  await driver.goToInspection();
  await driver.submitInspection({ failedItem: BRAKES });
  await expect.poll(async () => (await dispatcher.getShift()).status).toBe('active');

  await dispatcher.clearVehicle();

  await expect(getButton(page, 'Start trip')).toBeVisible();
});

test('answers survive a restart', async ({ page, driver, device }) => {
  await driver.goToInspection();
  await driver.answerInspection({ odometer: '51234', failedItem: 'Tires, wheels and lug nuts' });

  await device.restartApp();

  await expect(getField(page, 'Odometer')).toHaveValue('51234');
  await expect(getField(page, 'What is wrong?')).toHaveValue('Does not work when tested.');
});

test('a failed item’s photo reaches dispatch', async ({ page, driver, account, queryPostgres }) => {
  await driver.goToInspection();
  await driver.answerInspection({ failedItem: BRAKES });

  await getButton(page, 'Camera').click();
  await expect(getButton(page, `View photo of ${BRAKES}`)).toBeVisible();
  await getButton(page, 'Submit').click();

  await expect
    .poll(() => queryPostgres('select from photos where driver_id = $1', [account.id]))
    .toHaveLength(1);
});

test('an odometer reading below the last one asks for confirmation', async ({ page, driver }) => {
  await driver.goToTripList();
  await getButton(page, 'End shift').click();
  await driver.answerInspection({ odometer: '100' });

  await getButton(page, 'Submit').click();

  await expect(page.getByRole('dialog', { name: 'Check the odometer' })).toContainText('48,210 km');
});
