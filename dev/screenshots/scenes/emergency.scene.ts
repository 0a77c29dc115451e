import { pressSos, sendSosByTap } from '@/e2e/support/sos';

import { expect, scene } from '../fixtures';

scene('SOS prompts', async ({ page, driver, capture }) => {
  const prompt = page.getByText('Send emergency alert?');
  await driver.goToTripList();

  await capture('sos-confirm', {
    isMainScreen: true,
    async prepareState() {
      await expect(prompt).toBeHidden();
      await page.getByRole('button', { name: 'SOS' }).click();
    },
  });
  await expect(prompt).toBeHidden();

  // A hold that runs out sends an alert, so the app's timers advance only by hand.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 5000);
  await pressSos(page);
  await page.clock.runFor(100);
  await expect(page.getByText('Keep holding to send')).toBeVisible();
  await page.clock.runFor(1200);
  await capture('sos-holding');
});

scene('emergency', async ({ page, driver, device, dispatcher, capture }) => {
  await driver.goToTripList();
  await device.idleForSeconds(3);

  await device.setNetworkMode('offline');
  await sendSosByTap(page);
  await capture('emergency-sending');
  await expect(page.getByRole('heading', { name: 'Not delivered' })).toBeVisible();
  await capture('emergency-not-delivered', { isMainScreen: true });

  await device.setNetworkMode('online');
  await dispatcher.acknowledgeAlert();
  await expect(page.getByText('Seen by dispatch')).toBeVisible();
  await capture('emergency-delivered', { isMainScreen: true });

  await dispatcher.resolveAlert();
  await expect(page.getByRole('heading', { name: 'Alert resolved' })).toBeVisible();
  await capture('emergency-resolved', { isMainScreen: true });

  await sendSosByTap(page);
  await expect(page.getByRole('heading', { name: 'Alert sent' })).toBeVisible();
  await device.setNetworkMode('offline');
  await page.getByRole('button', { name: 'Cancel alert' }).click();
  await capture('emergency-cancelling');
  await device.setNetworkMode('online');
  await expect(page.getByRole('heading', { name: 'Alert cancelled' })).toBeVisible();
  await capture('emergency-cancelled');
});

scene('open alert during a trip', async ({ page, driver, device, capture }) => {
  await driver.goToTripRun();
  await device.driveToStop(1);
  await sendSosByTap(page);
  await page.getByRole('button', { name: 'Back to trip' }).click();
  await capture('emergency-bar');

  await page.getByRole('button', { name: 'Trip list and settings' }).click();
  await capture('trip-list-running');
});
