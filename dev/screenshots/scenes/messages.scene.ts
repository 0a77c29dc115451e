import { getButton, getField, openTab, sendMessage } from '@/e2e/support/controls';

import { expect, scene } from '../fixtures';

const TOAST_DURATION_MS = 6_000;

scene('messages', async ({ page, driver, device, dispatcher, capture }) => {
  await driver.goToTripList();
  await openTab(page, 'Messages');
  await capture('messages-empty');

  await dispatcher.sendMessage('Road works on Havelock Street until noon. Use the temporary stop.');
  await expect(page.getByText('Road works').first()).toBeVisible();
  await sendMessage(page, 'Understood');
  await dispatcher.sendMessage('Hold 2 minutes at Rail Station for the train.');
  await page.waitForTimeout(TOAST_DURATION_MS);
  await device.setNetworkMode('offline');
  await getButton(page, 'Running late').click();
  await capture('messages', { isMainScreen: true });

  await getField(page, 'Message dispatch').fill('The ramp is stuck again. '.repeat(20));
  await capture('messages-limit');

  await device.setNetworkMode('online');
  await openTab(page, 'Trips');
  await driver.startTrip();
  await device.driveForSeconds(20);
  await device.freeze();
  await getButton(page, /^Messages/).click();
  await capture('messages-locked');
});
