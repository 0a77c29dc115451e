import { fillReport, getButton, getField, openTab } from './support/controls';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, driver }) => {
  await driver.goToTripList();
  await openTab(page, 'Reports');
  await getButton(page, 'New report').click();
});

test('an empty report says what is missing', async ({ page }) => {
  await getButton(page, 'Submit report').click();

  await expect(page.getByText('Choose what happened')).toBeVisible();
  await expect(page.getByText('Write at least 10 characters')).toBeVisible();
});

test('a draft survives a restart with its photo', async ({ page, device }) => {
  await fillReport(page, 1);

  await device.restartApp();
  await openTab(page, 'Reports');
  await getButton(page, /Road hazard.*Draft/).click();

  await expect(getField(page, 'Description')).toHaveValue(/Fallen branch/);
  await expect(getButton(page, 'View photo 1')).toBeVisible();
});

test('the gallery works when the camera is refused', async ({ page, device }) => {
  await device.setCameraAllowed(false);
  await getButton(page, 'Camera').click();
  await expect(page.getByText('Camera access is off')).toBeVisible();

  await getButton(page, 'Gallery').click();

  await expect(getButton(page, 'View photo 1')).toBeVisible();
});

test('no seventh photo can be added', async ({ page }) => {
  await fillReport(page, 6);

  await expect(getButton(page, 'Gallery')).toBeHidden();
  await expect(getButton(page, 'Camera')).toBeHidden();
});
