import type { Page } from '@playwright/test';

import { expect, scene } from '../fixtures';

/** Long enough for the camera to arrive and for the labels to be placed. */
const MAP = { settleMs: 1500 };
const MAIN_MAP = { ...MAP, isMainScreen: true };
const LAYOUT_SETTLE_MS = 500;
/** Route 4, which ends at a stop with a 40-character name. */
const LONG_NAME_BLOCK_ID = '4A';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** A rotation resets the camera. */
async function openOverview(page: Page) {
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
  const button = page.getByRole('button', { name: 'Route overview', exact: true });
  if (await button.isVisible()) await button.click();
}

scene('trip at stops', async ({ page, driver, device, capture }) => {
  await driver.goToTripRun();
  await capture('trip-countdown', MAP);

  await device.skipToDeparture();
  await device.driveToStop(1);
  await capture('trip-at-stop', MAP);

  await device.driveToStop(6);
  await device.skipToDeparture(7 * 60_000);
  await device.driveDistance(120);
  await device.freeze();
  await device.setNetworkMode('offline');
  await pressButton(page, 'Board +1');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
  await capture('trip-late-offline', MAIN_MAP);

  await device.setNetworkMode('online');
  await device.pause();
  await device.driveToEnd();
  await capture('trip-last-stop', MAIN_MAP);
});

scene('trip ahead of schedule', async ({ driver, device, capture }) => {
  await driver.goToTripRun();
  // A jump is faster than the timetable; the simulated bus otherwise keeps to it.
  await device.jumpToStop(5);
  await device.driveDistance(70);
  await device.freeze();
  await capture('trip-early', MAP);

  await device.pause();
  await device.jumpToStop(6);
  await capture('trip-hold', MAIN_MAP);
});

scene('trip guidance', async ({ page, driver, device, capture }) => {
  await driver.goToTripRun();
  await device.skipToDeparture();
  await device.freeze();
  await device.driveToStop(1);
  await device.driveToManeuver(['left', 'right'], 120);
  await capture('trip-run', MAIN_MAP);

  await device.driveToManeuver(['roundabout_counterclockwise'], 90);
  await capture('trip-roundabout', MAIN_MAP);

  await capture('trip-overview', { ...MAIN_MAP, prepareState: () => openOverview(page) });

  await capture('trip-recenter', {
    ...MAP,
    async prepareState() {
      await page.mouse.move(180, 260);
      await page.mouse.down();
      await page.mouse.move(205, 235, { steps: 4 });
      await page.mouse.up();
    },
  });
});

scene('trip controls', async ({ page, driver, device, dispatcher, capture }) => {
  await driver.goToTripRun();
  await device.skipToDeparture();
  await device.driveToStop(2);
  await device.driveDistance(80);
  await pressButton(page, 'Stop list');
  await capture('trip-stop-undo', { prepareState: () => pressButton(page, 'Skip stop') });
  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
  await capture('trip-stop-list', { ...MAIN_MAP, prepareState: () => openStopList(page) });
  await page.reload();

  await capture('trip-count-undo', {
    isMainScreen: true,
    prepareState: () => pressButton(page, 'Board +1'),
  });

  await pressButton(page, 'Fare');
  await pressButton(page, /^Full fare/);
  await capture('trip-fares', {
    isMainScreen: true,
    prepareState: () => pressButton(page, /^Reduced fare/),
  });
  await pressButton(page, 'Close');

  await capture('trip-incoming-message', {
    isMainScreen: true,
    settleMs: 1200,
    prepareState: () => dispatcher.sendMessage('Hold 2 minutes at Rail Station for the train.'),
  });

  await pressButton(page, 'End trip');
  await capture('trip-end-confirmation', { isMainScreen: true });
});

/** The panel is collapsed again after a rotation, and absent in landscape. */
async function openStopList(page: Page) {
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
  const handle = page.getByRole('button', { name: 'Stop list', exact: true, expanded: false });
  if (await handle.isVisible()) await handle.click();
}

scene('trip reroute', async ({ page, driver, device, capture }) => {
  await driver.goToTripRun();
  await device.skipToDeparture();
  await device.driveToStop(1);
  await device.freeze();
  await device.missTurn();

  await device.setNetworkMode('offline');
  await device.driveOffRoute();
  await capture('trip-routing-unavailable', MAIN_MAP);

  await device.setNetworkMode('online');
  await expect(page.getByText('Rerouted to next stop')).toBeVisible();
  await capture('trip-rerouted', MAIN_MAP);
});

scene('trip rerouting', async ({ page, driver, device, capture }) => {
  await driver.goToTripRun();
  await device.skipToDeparture();
  await device.driveToStop(1);
  await device.freeze();
  await device.missTurn();
  // The request stays unanswered.
  await page.route('**/route?*', () => {});
  await device.driveOffRoute();
  await capture('trip-rerouting', { settleMs: 1500 });
});

scene('trip GPS', async ({ page, driver, device, capture }) => {
  await device.setGpsSignal('none');
  await driver.goToTripRun();
  await capture('trip-waiting-for-gps', MAIN_MAP);

  await device.setGpsSignal('good');
  await device.skipToDeparture();
  await device.driveToStop(1);
  await device.setGpsSignal('weak');
  await capture('trip-weak-gps', MAP);

  await device.setGpsSignal('none');
  await expect(page.getByText('GPS signal lost')).toBeVisible({ timeout: 30_000 });
  await capture('trip-gps-lost');
});

scene('trip with long names', async ({ page, driver, device, capture }) => {
  await driver.goToTripRun({ blockId: LONG_NAME_BLOCK_ID });
  await capture('trip-long-names-start', MAIN_MAP);

  await device.skipToDeparture(12 * 60_000);
  await device.jumpToStop(10);
  await device.driveDistance(80);
  await device.freeze();
  await capture('trip-long-names', MAIN_MAP);
  await capture('trip-long-names-list', { ...MAIN_MAP, prepareState: () => openStopList(page) });
});

/** Runs in the page. */
function disableWebGl() {
  const { getContext } = HTMLCanvasElement.prototype;
  Object.assign(HTMLCanvasElement.prototype, {
    getContext(this: HTMLCanvasElement, type: string, options: unknown) {
      return type.startsWith('webgl') ? null : getContext.call(this, type, options);
    },
  });
}

scene('trip without map or guidance', async ({ page, driver, device, capture }) => {
  await page.addInitScript(disableWebGl);
  await page.route('**/guidance', (route) => route.fulfill({ status: 503 }));
  await page.reload();
  await driver.goToTripRun();
  await device.skipToDeparture();
  await device.driveToStop(1);
  await device.driveDistance(80);
  await capture('trip-map-unavailable', { isMainScreen: true });
});

scene('trip free run', async ({ page, driver, device, capture }) => {
  await driver.goToTripList();
  await pressButton(page, 'Free run');
  await pressButton(page, 'Board +1');
  await device.driveForSeconds(20);
  await device.freeze();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
  await capture('trip-free-run', MAIN_MAP);
});
