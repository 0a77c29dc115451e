import { fileReport, fillReport, getButton, openTab } from '@/e2e/support/controls';

import { expect, scene } from '../fixtures';

scene('reports', async ({ page, driver, device, capture }) => {
  await driver.goToTripList();
  await device.idleForSeconds(2);
  await openTab(page, 'Reports');
  await capture('reports-empty');

  await getButton(page, 'New report').click();
  await getButton(page, 'Submit report').click();
  await capture('report-validation');

  await fillReport(page, 2);
  await capture('report', { isMainScreen: true });

  await getButton(page, 'Change time').click();
  await getButton(page, '−10 min').click();
  await capture('report-time');
  await getButton(page, 'Done').click();

  await device.setCameraAllowed(false);
  await getButton(page, 'Camera').click();
  await getButton(page, 'Delete draft').scrollIntoViewIfNeeded();
  await capture('report-camera-refused');

  await getButton(page, 'View photo 1').click();
  await capture('photo-viewer');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await fileReport(page, 1);
  await expect(page.getByText('Uploaded')).toBeVisible();
  await device.setNetworkMode('offline');
  await fileReport(page, 2);
  await expect(page.getByText('Report filed')).toBeHidden();
  await capture('reports', { isMainScreen: true });

  await getButton(page, /Queued/).click();
  await capture('report-submitted');
});
