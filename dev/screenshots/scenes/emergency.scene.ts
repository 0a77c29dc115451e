import { pressSos, sendSosByTap } from '@/e2e/support/sos';

import { expect, scene } from '../fixtures';

scene('SOS prompts', async ({ page, driver, capture }) => {
  const cancelButton = page.getByRole('button', { name: 'Cancel', exact: true });
  await driver.goToTripList();

  // A hold that runs out sends an alert, so the app's timers advance only by hand.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 1000);
  await pressSos(page);
  await page.clock.runFor(1200);
  await capture('sos-holding');

  await page.mouse.up();
  await page.clock.runFor(1500);
  await expect(cancelButton).toBeVisible();
  await capture('sos-confirm', { isMainScreen: true });
});

scene('emergency', async ({ page, driver, device, dispatcher, capture }) => {
  await driver.goToTripRun();
  await device.driveToStop(1);

  await device.setNetworkMode('offline');
  await sendSosByTap(page);
  await capture('emergency-sending');
  await expect(page.getByRole('heading', { name: 'Not delivered' })).toBeVisible();
  await capture('emergency-not-delivered', { isMainScreen: true });

  await device.setNetworkMode('online');
  await dispatcher.acknowledgeAlert();
  await expect(page.getByText('Seen by dispatch')).toBeVisible();
  await capture('emergency-delivered', { isMainScreen: true });

  await page.getByRole('button', { name: 'Back to trip' }).click();
  await capture('emergency-bar', { isMainScreen: true });

  await page.getByRole('button', { name: 'SOS' }).click();
  await dispatcher.resolveAlert();
  await expect(page.getByRole('heading', { name: 'Dispatch resolved' })).toBeVisible();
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
