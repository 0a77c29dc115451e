import { expect, test } from './support/fixtures';

test.describe('the control panel', () => {
  test.use({ viewport: { width: 1440, height: 900 } });
  test.beforeEach(({ page, environment }) => page.goto(environment.previewUrl));

  test('takes the framed app offline', async ({ page }) => {
    const app = page.frameLocator('iframe');
    await page.getByRole('radio', { name: 'Offline' }).click();

    await app.getByRole('textbox', { name: 'Employee ID' }).fill('4417');
    await app.getByRole('textbox', { name: 'Password' }).fill('any password');
    await app.getByRole('button', { name: 'Sign in' }).click();

    await expect(app.getByText('Connect to sign in')).toBeVisible();
  });

  test("connects to the dispatcher's socket", async ({ page }) => {
    await expect(page.getByRole('region', { name: 'Dispatch' }).getByText('Live')).toBeVisible();
  });
});

test('a simulated detour bypasses the next stop', async ({ page, driver, device }) => {
  await driver.goToTripRun();
  await device.jumpToStop(4);

  await device.takeDetour();
  await device.driveToStop(6);

  const bypassedVisit = await page.evaluate(() => {
    const { driverServices } = window.previewDevice!.services.store.getState();
    return driverServices?.trip.store.getState().tracker?.stopVisits[5];
  });
  expect(bypassedVisit).toEqual({ arrivedAtMs: null, departedAtMs: expect.any(Number) });
});
