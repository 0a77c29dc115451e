import type { Page } from '@playwright/test';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { pressSos, sendSosByTap } from './support/sos';

const HOLD_MS = 2000;
const MAX_DELIVERY_MS = 3000;

const getHeading = (page: Page, name: string) => page.getByRole('heading', { name });

test('acceptance check 8: holding SOS sends dispatch a position within 3 s and turns the screen red', async ({
  page,
  driver,
  dispatcher,
}) => {
  await driver.goToTripRun();
  const { id: shiftId } = await dispatcher.getShift();
  const findAlertEvent = () =>
    dispatcher.events.find((event) => event.type === 'alert' && event.data.shiftId === shiftId);

  await pressSos(page);

  await expect
    .poll(findAlertEvent, { timeout: HOLD_MS + MAX_DELIVERY_MS, intervals: [50] })
    .toMatchObject({
      data: { status: 'raised', lat: expect.any(Number), lon: expect.any(Number) },
    });
  await expect(getHeading(page, 'Alert sent to dispatch')).toBeVisible();
  await expect(page.getByTestId('emergency-screen')).toHaveCSS(
    'background-color',
    'rgb(183, 21, 21)',
  );
});

test('SOS works above an open sheet', async ({ page, driver }) => {
  await driver.goToInspection();
  await getButton(page, 'Back').click();
  await getButton(page, 'Free run').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await sendSosByTap(page);

  await expect(getHeading(page, 'Alert sent to dispatch')).toBeVisible();
});

test.describe('on shift', () => {
  test.beforeEach(({ driver }) => driver.goToInspection());

  test('a tap and a confirmation raise an alert', async ({ page, dispatcher }) => {
    await sendSosByTap(page);

    expect(await dispatcher.getAlert()).toMatchObject({ status: 'raised' });
  });

  test('an alert raised offline says to use the radio, and is delivered on reconnecting', async ({
    page,
    device,
  }) => {
    await device.setNetworkMode('offline');
    await sendSosByTap(page);
    await expect(getHeading(page, 'Sending alert…')).toBeVisible();
    await expect(getHeading(page, 'Not delivered — call dispatch by radio')).toBeVisible();

    await device.setNetworkMode('online');

    await expect(getHeading(page, 'Alert sent to dispatch')).toBeVisible();
  });

  test('a cancel reaches dispatch', async ({ page, dispatcher }) => {
    await sendSosByTap(page);

    await getButton(page, 'Cancel alert').click();

    await expect(getHeading(page, 'Alert cancelled')).toBeVisible();
    expect(await dispatcher.getAlert()).toMatchObject({ status: 'cancelled' });
  });

  test('the driver sees that dispatch has acknowledged the alert', async ({ page, dispatcher }) => {
    await sendSosByTap(page);

    await dispatcher.acknowledgeAlert();

    await expect(page.getByText('Seen by dispatch')).toBeVisible();
  });

  test('leaving an open alert keeps a bar that reopens it', async ({ page }) => {
    await sendSosByTap(page);
    await getButton(page, 'Back to shift').click();

    await getButton(page, /^Alert sent to dispatch/).click();

    await expect(getButton(page, 'Cancel alert')).toBeVisible();
  });

  test('an open alert survives a restart', async ({ page, device }) => {
    await sendSosByTap(page);
    await expect(getHeading(page, 'Alert sent to dispatch')).toBeVisible();

    await device.restartApp();

    await expect(getHeading(page, 'Alert sent to dispatch')).toBeVisible();
  });
});
