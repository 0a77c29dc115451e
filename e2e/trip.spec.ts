import type { Locator, Page } from '@playwright/test';

import { DEVICE_MODELS } from '@/dev/preview/device/deviceModels';

import { getButton } from './support/controls';
import { expect, test as baseTest } from './support/fixtures';

const LOOP_STOP_COUNT = 13;

interface StopEventRow {
  arrived_at: Date | null;
  departed_at: Date | null;
}

/** What PostgreSQL holds for the driver's shift. */
const test = baseTest.extend<{
  stored: {
    getRunStatuses(): Promise<string[]>;
    /** In stop order. */
    getStopEvents(): Promise<StopEventRow[]>;
    /** Such as "board +1", oldest first. */
    getCountEvents(): Promise<string[]>;
  };
}>({
  async stored({ queryPostgres, account }, provide) {
    const ofDriver = `trip_runs join shifts on shifts.id = shift_id and driver_id = '${account.id}'`;
    const joinRuns = `join (${ofDriver}) on trip_runs.id = trip_run_id`;
    const queryTexts = async (sql: string) =>
      (await queryPostgres<{ text: string }>(sql)).map((row) => row.text);
    await provide({
      getRunStatuses: () => queryTexts(`select trip_runs.status as text from ${ofDriver}`),
      getStopEvents: () =>
        queryPostgres(`select arrived_at, departed_at from stop_events ${joinRuns} order by seq`),
      getCountEvents: () =>
        queryTexts(
          `select coalesce(fare_code, kind) || to_char(delta, ' SG9') as text
           from count_events ${joinRuns} order by recorded_at`,
        ),
    });
  },
});

const getStopRow = (page: Page, stopNumber: number) => page.getByTestId(`stop-${stopNumber}`);
const getOnBoard = (page: Page) => page.getByRole('status', { name: /on board$/ });
const getBanner = (page: Page) => page.getByTestId('turn-banner');
const getEndTripButton = (page: Page) => getButton(page, 'End trip').last();

async function dragToHeight(page: Page, source: Locator, y: number) {
  await source.hover();
  await page.mouse.down();
  await page.mouse.move(page.viewportSize()!.width / 2, y, { steps: 12 });
  await page.mouse.up();
}

function countArrivals(stopEvents: StopEventRow[]): number {
  return stopEvents.filter((event) => event.arrived_at !== null).length;
}

test('acceptance check 5: stop 3 shows an arrival within 30 m and a departure after 60 m', async ({
  page,
  driver,
  device,
  stored,
}) => {
  await driver.goToTripRun();

  await device.jumpToStop(2);
  await expect(getStopRow(page, 3)).toContainText(/Park Square\s*Arrived \d+:\d\d/);

  await device.driveDistance(60);
  await expect(getStopRow(page, 3)).toContainText(/Park Square\s*\d+:\d\d – \d+:\d\d/);
  await expect
    .poll(async () => (await stored.getStopEvents())[2])
    .toEqual({ arrived_at: expect.any(Date), departed_at: expect.any(Date) });
});

test('acceptance check 6: 3 boardings and 5 alightings show 0 on board and store 8 events', async ({
  page,
  driver,
  stored,
}) => {
  await driver.goToTripRun();

  await getButton(page, 'Board +1').click({ clickCount: 3 });
  await expect(getOnBoard(page)).toHaveAccessibleName('3 on board');
  await getButton(page, 'Alight +1').click({ clickCount: 5 });

  await expect
    .poll(stored.getCountEvents)
    .toEqual([...Array(3).fill('board +1'), ...Array(5).fill('alight +1')]);
  await expect(getOnBoard(page)).toHaveAccessibleName('0 on board');
});

test('a whole loop arrives at and departs from its stops in order', async ({
  page,
  driver,
  device,
  stored,
}) => {
  await driver.goToTripRun();
  await device.skipToDeparture();

  await device.driveToEnd();
  await expect(getBanner(page)).toContainText('Last stop');
  await getEndTripButton(page).click();

  await expect.poll(stored.getRunStatuses).toEqual(['completed']);
  const stopEvents = await stored.getStopEvents();
  const timesMs = stopEvents
    .flatMap((event) => [event.arrived_at, event.departed_at])
    .flatMap((time) => time?.getTime() ?? []);
  expect(timesMs).toHaveLength(2 * LOOP_STOP_COUNT - 1);
  expect(timesMs).toEqual([...timesMs].sort((left, right) => left - right));
  await expect(getButton(page, 'Free run')).toBeVisible();
});

test('a wrong turn is rerouted to the next stop, where the trip resumes', async ({
  page,
  driver,
  device,
}) => {
  await driver.goToTripRun();
  await device.skipToDeparture();
  await device.driveToStop(1);

  await device.missTurn();
  await device.driveOffRoute();
  await expect(page.getByText('Rerouted to next stop')).toBeVisible();
  await expect(getBanner(page)).toHaveAccessibleName(/^In \d/);

  await device.driveToStop(3);
  await expect(page.getByText('Rerouted to next stop')).toBeHidden();
  await expect(getStopRow(page, 4)).toContainText('Arrived');
});

test('a wrong turn with no signal is rerouted once the signal returns', async ({
  page,
  driver,
  device,
}) => {
  await driver.goToTripRun();
  await device.skipToDeparture();
  await device.driveToStop(1);
  await device.setNetworkMode('offline');

  await device.missTurn();
  await device.driveOffRoute();
  await expect(getBanner(page)).toContainText('Off route');

  await device.setNetworkMode('online');
  await expect(page.getByText('Rerouted to next stop')).toBeVisible();
});

test('a trip runs offline with guidance, and uploads after reconnecting', async ({
  page,
  driver,
  device,
  stored,
}) => {
  const guidanceResponse = page.waitForResponse('**/guidance', { timeout: 0 });
  await driver.goToTripList();
  await (await guidanceResponse).finished();
  await device.setNetworkMode('offline');

  await driver.startTrip();
  await getButton(page, 'Board +1').click();
  await device.skipToDeparture();
  await device.driveToStop(2);
  await expect(getBanner(page)).toHaveAccessibleName(/^In \d/);
  await device.driveToEnd();
  await getEndTripButton(page).click();
  await expect(getButton(page, 'Free run')).toBeVisible();
  expect(await stored.getRunStatuses()).toEqual([]);

  await device.setNetworkMode('online');
  await expect.poll(stored.getRunStatuses).toEqual(['completed']);
  expect(countArrivals(await stored.getStopEvents())).toBe(LOOP_STOP_COUNT);
  expect(await stored.getCountEvents()).toEqual(['board +1']);
});

test('a restart in the middle of a trip returns to the same stop and counts', async ({
  page,
  driver,
  device,
}) => {
  await driver.goToTripRun();
  await device.skipToDeparture();
  await device.driveToStop(4);
  await getButton(page, 'Board +1').click({ clickCount: 2 });
  await expect(getOnBoard(page)).toHaveAccessibleName('2 on board');

  await device.restartApp();

  await expect(getStopRow(page, 5)).toContainText('Arrived');
  await expect(getOnBoard(page)).toHaveAccessibleName('2 on board');
  await device.driveToStop(5);
  await expect(getStopRow(page, 6)).toContainText('Arrived');
});

test('a muted voice stays silent after a restart', async ({ page, driver, device }) => {
  const countSpokenTexts = async () =>
    (await device.getState()).outputs.filter(({ kind }) => kind === 'speech').length;
  await driver.goToTripRun();
  await getButton(page, 'Mute voice').click();
  await expect(getButton(page, 'Unmute voice')).toBeVisible();
  const expectedCount = await countSpokenTexts();

  await device.restartApp();
  await device.driveToStop(2);

  await expect(getStopRow(page, 3)).toContainText('Arrived');
  expect(await countSpokenTexts()).toBe(expectedCount);
});

test('the trip keeps running while the driver looks at the trip list', async ({
  page,
  driver,
  device,
}) => {
  await driver.goToTripRun();
  await getButton(page, 'Trip list and settings').click();

  await device.driveToStop(2);
  await getButton(page, 'Resume trip').click();

  await expect(getStopRow(page, 3)).toContainText('Arrived');
});

test('a free run stores counts and has no stops', async ({ page, driver, stored }) => {
  await driver.goToTripList();
  await getButton(page, 'Free run').click();
  await expect(getBanner(page)).toContainText('Free run');
  await expect(getStopRow(page, 1)).toBeHidden();

  await getButton(page, 'Board +1').click();
  await getButton(page, 'End trip').click();
  await page.getByRole('dialog').getByRole('button', { name: 'End trip' }).click();

  await expect.poll(stored.getRunStatuses).toEqual(['completed']);
  expect(await stored.getCountEvents()).toEqual(['board +1']);
});

test('undoing a fare stores a second event that cancels it', async ({ page, driver, stored }) => {
  await driver.goToTripRun();
  await getButton(page, 'Fare').click();

  await getButton(page, /^Reduced fare/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Undo' }).click();

  await expect.poll(stored.getCountEvents).toEqual(['reduced +1', 'reduced -1']);
  await expect(getButton(page, 'Reduced fare, 0')).toBeVisible();
});

test('a fare can be undone after its sheet is closed', async ({ page, driver, stored }) => {
  await driver.goToTripRun();
  await getButton(page, 'Fare').click();
  await getButton(page, /^Reduced fare/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await getButton(page, 'Undo').click();

  await expect.poll(stored.getCountEvents).toEqual(['reduced +1', 'reduced -1']);
});

test('ending a trip early asks first and records it as abandoned', async ({
  page,
  driver,
  stored,
}) => {
  await driver.goToTripRun();

  await getButton(page, 'End trip').click();
  await getButton(page, 'End trip early').click();

  await expect.poll(stored.getRunStatuses).toEqual(['abandoned']);
});

test('dragging the stop panel up shows the whole list', async ({ page, driver }) => {
  await driver.goToTripRun();

  await dragToHeight(page, getStopRow(page, 1), 200);

  await expect(getButton(page, 'Stop list')).toHaveAttribute('aria-expanded', 'true');
  await expect(getStopRow(page, 5)).toBeInViewport();
});

test('dragging the stop list down by its handle closes it', async ({ page, driver }) => {
  await driver.goToTripRun();
  await getButton(page, 'Stop list').click();
  await expect(getStopRow(page, 5)).toBeInViewport();

  await dragToHeight(page, getButton(page, 'Stop list'), 620);

  await expect(page.getByTestId('stop-list')).toBeHidden();
});

test('in landscape, the stop list keeps the current stop in view', async ({
  page,
  driver,
  device,
}) => {
  await driver.goToTripRun();
  await device.driveToStop(5);

  await page.setViewportSize(DEVICE_MODELS.landscape);
  await expect(page.getByTestId('stop-list').getByTestId('stop-6')).toBeInViewport({ ratio: 0.95 });

  await device.driveToStop(8);
  await expect(getStopRow(page, 9)).toBeInViewport({ ratio: 0.95 });
});

test('Board stays in place under an undo bar, the offline banner and the stop list', async ({
  page,
  driver,
  device,
}) => {
  await driver.goToTripRun();
  const boardButton = getButton(page, 'Board +1');
  const expectedBox = await boardButton.boundingBox();

  await device.setNetworkMode('offline');
  await getButton(page, 'Stop list').click();
  await boardButton.click();
  await expect(getButton(page, 'Undo')).toBeVisible();

  expect(await boardButton.boundingBox()).toEqual(expectedBox);
});
