import { getButton, getField } from '@/e2e/support/controls';

import { expect, scene } from '../fixtures';

scene('inspection', async ({ page, driver, capture }) => {
  const answerItem = (index: number, name: string) =>
    page.getByRole('radiogroup').nth(index).getByRole('radio', { name }).click();
  await driver.goToInspection();
  await getField(page, 'Odometer').fill('184,220');
  await getField(page, 'Charge').fill('86');
  await answerItem(0, 'Pass');
  await answerItem(1, 'Fail');
  await getField(page, 'What is wrong?').fill('Pulls to the left');
  await answerItem(2, 'N/A');
  await getField(page, 'Odometer').scrollIntoViewIfNeeded();
  await capture('inspection', { isMainScreen: true });

  await getButton(page, 'Camera').click();
  await expect(getButton(page, /^View photo/)).toBeVisible();
  await capture('inspection-photo');
});

scene('out of service', async ({ page, driver, capture }) => {
  await driver.goToInspection();
  await driver.submitInspection({ failedItem: 'Service and parking brakes' });
  await capture('out-of-service', { isMainScreen: true });

  await getButton(page, 'End shift and change vehicle').click();
  await expect(page.getByText('at the last inspection')).toBeVisible();
  await capture('inspection-post-trip-defects');

  await driver.answerInspection({ odometer: '4821' });
  await getButton(page, 'Submit').click();
  await capture('inspection-odometer-confirmation');
});
