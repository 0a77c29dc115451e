import { fileReport, getButton, openTab, swipeToEndShift } from '@/e2e/support/controls';

import { expect, scene } from '../fixtures';

scene('settings', async ({ page, driver, device, capture }) => {
  await driver.goToTripList();
  await openTab(page, 'Settings');
  await capture('settings-queue-empty');

  await device.setNetworkMode('offline');
  await device.idleForSeconds(120);
  await fileReport(page, 2);
  await openTab(page, 'Messages');
  await getButton(page, 'Detour').click();
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Off' }).click();
  await expect(page.getByText('Report filed')).toBeHidden();
  await capture('settings', { isMainScreen: true });

  // The screens produce no invalid record, so the queued message is corrupted in storage.
  await device.queryDeviceDatabase(
    `update outbox set record = json_set(record, '$.data.body', '') where type = 'message'`,
  );
  await device.setNetworkMode('online');
  await expect(page.getByText('1 rejected')).toBeVisible();
  await capture('settings-rejected');

  await device.setNetworkMode('offline');
  await openTab(page, 'Trips');
  await getButton(page, 'End shift').click();
  await driver.submitInspection();
  await swipeToEndShift(page);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('Shift ended')).toBeHidden();
  await capture('settings-sign-out-unsent');
});
