import type { Page, Route } from '@playwright/test';

import type { Vehicle } from '@/api/types';
import { getButton } from '@/e2e/support/controls';

import { expect, scene } from '../fixtures';

const HOUR_MS = 3_600_000;

const clickButton = (page: Page, name: string) => getButton(page, name).click();

/** Holds matching requests, for a loading state. The returned function fails them. */
async function stallRequests(page: Page, url: RegExp) {
  const stalledRoutes: Route[] = [];
  await page.route(url, (route) => void stalledRoutes.push(route));
  return async function failRequests() {
    await page.route(url, (route) => route.abort());
    await Promise.all(stalledRoutes.map((route) => route.abort()));
  };
}

/** Shows the demo fleet with each availability, whatever other scenes have added or changed. */
function scriptFleet(page: Page) {
  const changes: Record<string, Partial<Vehicle>> = {
    1204: {},
    1207: { isInUse: true },
    1311: { status: 'out_of_service' },
  };
  return page.route('**/vehicles', async (route) => {
    const response = await route.fetch();
    const vehicles = ((await response.json()) as Vehicle[])
      .filter(({ fleetNumber }) => fleetNumber in changes)
      .map((vehicle) => ({ ...vehicle, ...changes[vehicle.fleetNumber] }));
    await route.fulfill({ response, json: vehicles });
  });
}

scene('start shift', async ({ page, driver, device, capture }) => {
  await scriptFleet(page);
  await driver.goToStartShift();
  await page.getByRole('radio', { name: '1204' }).click();
  await capture('start-shift', { isMainScreen: true });

  for (const access of ['denied', 'approximate', 'services_off'] as const) {
    await device.setLocationAccess(access);
    await clickButton(page, 'Start shift');
    await capture(`location-${access.replace('_', '-')}`, { isMainScreen: access === 'denied' });
    await clickButton(page, 'Not now');
  }

  await page.getByRole('radio', { name: '1207' }).click();
  await clickButton(page, 'Start shift');
  await capture('start-shift-vehicle-in-use', { isMainScreen: true });
  await clickButton(page, 'Choose another');

  await page.getByRole('textbox', { name: 'Fleet number' }).fill('99');
  await capture('start-shift-no-match');

  await clickButton(page, 'All blocks');
  await capture('all-blocks', { isMainScreen: true });
});

scene('start shift without its lists', async ({ page, driver, capture }) => {
  const failRequests = await stallRequests(page, /\/(vehicles|assignments)$/);
  await driver.signIn();
  await capture('start-shift-loading');

  await failRequests();
  await expect(page.getByText('Couldn’t load vehicles')).toBeVisible();
  await capture('start-shift-error');
});

scene('trip list', async ({ page, driver, device, dispatcher, capture }) => {
  await driver.goToInspection();
  await clickButton(page, 'Back');
  await capture('trip-list-inspection-required');
  await clickButton(page, 'Free run');
  await capture('trip-list-inspection-prompt');
  await clickButton(page, 'Start inspection');
  await driver.submitInspection();

  await driver.startTrip();
  await device.skipToDeparture();
  await device.driveToEnd();
  await page.getByRole('button', { name: 'End trip' }).first().click();
  await expect(page.getByRole('button', { name: 'Start trip' })).toBeVisible();
  await capture('trip-list', { isMainScreen: true });

  await dispatcher.sendMessage('Road works on Bridge Street until noon. Use the temporary stop.');
  await capture('trip-list-message');

  await dispatcher.assignBlock('4A');
  await expect(page.getByText('New assignment')).toBeVisible();
  await capture('trip-list-new-assignment');
  await page.getByText('New assignment').click();

  await device.setLocationAccess('foreground');
  await device.setNetworkMode('offline');
  await capture('trip-list-offline-foreground-only', { isMainScreen: true });
  await device.setLocationAccess('denied');
  await capture('trip-list-location-revoked');
  await device.setLocationAccess('always');

  await device.advanceClock(26 * HOUR_MS);
  await expect(page.getByText('No more trips today')).toBeVisible();
  await capture('trip-list-all-done');
});

scene('trip list with a locked vehicle', async ({ page, driver, capture }) => {
  await driver.goToInspection();
  await driver.submitInspection({ failedItem: 'Service and parking brakes' });
  await clickButton(page, 'Back');
  await capture('trip-list-vehicle-locked');
});

scene('trip list without trips', async ({ page, driver, capture }) => {
  await driver.goToTripList({ blockId: null });
  await capture('trip-list-no-block', { isMainScreen: true });

  const failRequests = await stallRequests(page, /\/trips\?/);
  await clickButton(page, 'Choose a block');
  await page.getByRole('button', { name: 'Block 7A' }).last().click();
  await capture('trip-list-loading');
  await failRequests();
  await capture('trip-list-error');
});

scene('end shift', async ({ page, driver, device, capture }) => {
  await driver.goToTripRun();
  await page.getByRole('button', { name: /^Board/ }).click({ clickCount: 24 });
  await page.getByRole('button', { name: /^Fare/ }).click();
  for (const [name, clickCount] of Object.entries({ Full: 10, Reduced: 4, Pass: 8, Free: 2 })) {
    await page.getByRole('dialog').getByRole('button', { name }).click({ clickCount });
  }
  await clickButton(page, 'Close');
  await device.driveToEnd();
  await page.getByRole('button', { name: 'End trip' }).first().click();
  await device.advanceClock(7 * HOUR_MS);
  await clickButton(page, 'End shift');
  await driver.submitInspection({ odometer: '48402' });
  await capture('end-shift', { isMainScreen: true });

  const thumb = (await page.getByTestId('SwipeThumb').boundingBox())!;
  const thumbY = thumb.y + thumb.height / 2;
  await page.mouse.move(thumb.x + thumb.width / 2, thumbY);
  await page.mouse.down();
  await page.mouse.move(page.viewportSize()!.width - 2, thumbY, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByText('Shift ended')).toBeVisible();
  await capture('shift-ended');
});

scene('device faults', async ({ page, driver, capture }) => {
  await driver.goToTripList();
  await capture('storage-failure', {
    prepareState: () =>
      page.evaluate(() =>
        window.previewDevice!.services.storageStore.setState({ hasWriteFailed: true }),
      ),
  });

  // A trip list of null makes the screen throw while rendering.
  await page.evaluate(() => {
    const { driverServices } = window.previewDevice!.services.store.getState();
    driverServices!.schedule.store.setState({ trips: null as never });
  });
  await expect(page.getByText('This screen stopped working')).toBeVisible();
  await capture('recovery');
});
