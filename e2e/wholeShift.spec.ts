import { requireData } from '@/dev/dispatch/typedClient';

import { fillReport, getButton, openTab, sendMessage, swipeToEndShift } from './support/controls';
import { expect, test } from './support/fixtures';
import { sendSosByTap } from './support/sos';

async function recordCounts(page, { boardingCount, fareLabels }) {
  await getButton(page, 'Board +1').click({ clickCount: boardingCount });
  await getButton(page, 'Fare').click();
  const sheet = page.getByRole('dialog', { name: 'Fares' });
  for (const label of fareLabels) await sheet.getByRole('button', { name: label }).click();
  await sheet.getByRole('button', { name: 'Close' }).click();
  await expect(sheet).toBeHidden();
}

async function finishTrip(page, device) {
  await device.driveToEnd();
  await getButton(page, 'End trip').last().click();
  await expect(getButton(page, 'End shift')).toBeVisible();
}

async function openSummary(page, driver) {
  await openTab(page, 'Trips');
  await getButton(page, 'End shift').click();
  await driver.submitInspection({ odometer: '48260' });
  await expect(page.getByLabel(/^Trips: /)).toBeVisible();
}

async function readFigure(page, name) {
  const label = await page.getByLabel(new RegExp(`^${name}: \\d+$`)).getAttribute('aria-label');
  return Number(label.split(': ')[1]);
}

test('acceptance check 10: the summary matches the count events, and ending the shift stops location', async ({
  page,
  driver,
  device,
  dispatcher,
  queryPostgres,
}) => {
  await driver.goToTripRun();
  await recordCounts(page, { boardingCount: 3, fareLabels: ['Full', 'Full', 'Reduced'] });
  await finishTrip(page, device);
  await openSummary(page, driver);
  const shown = {
    board: await readFigure(page, 'Boardings'),
    full: await readFigure(page, 'Full'),
    reduced: await readFigure(page, 'Reduced'),
  };

  await swipeToEndShift(page);
  await device.idleForSeconds(60);

  await expect.poll(async () => (await dispatcher.getShift()).status).toBe('ended');
  const shift = await dispatcher.getShift();
  const totals = await queryPostgres(
    `select coalesce(fare_code, kind) as name, sum(delta)::int as total from count_events
     join trip_runs on trip_runs.id = trip_run_id where shift_id = $1 group by 1`,
    [shift.id],
  );
  expect(shown).toEqual({ board: 3, full: 2, reduced: 1 });
  expect(Object.fromEntries(totals.map(({ name, total }) => [name, total]))).toEqual(shown);
  expect((await device.getState()).isLocationUpdating).toBe(false);
  const laterSamples = 'select from positions where shift_id = $1 and recorded_at > $2';
  expect(await queryPostgres(laterSamples, [shift.id, shift.endedAt])).toEqual([]);
});

test('after a whole shift, the dispatch API’s figures equal the driver’s summary', async ({
  page,
  driver,
  device,
  dispatcher,
}) => {
  test.slow();
  await driver.goToTripRun();
  await recordCounts(page, { boardingCount: 4, fareLabels: ['Full', 'Pass'] });
  await dispatcher.sendMessage('Hold two minutes at Rail Station.');
  await getButton(page, /^Messages/).click();
  await expect(page.getByText('Hold two minutes at Rail Station.').first()).toBeVisible();
  await sendMessage(page, 'Understood');
  await getButton(page, 'Back').click();
  await finishTrip(page, device);

  await driver.startTrip();
  await recordCounts(page, { boardingCount: 2, fareLabels: ['Full'] });
  await getButton(page, 'Incident').click();
  await fillReport(page, 2);
  await getButton(page, 'Submit report').click();
  await sendSosByTap(page);
  await dispatcher.acknowledgeAlert();
  await expect(page.getByText('Seen by dispatch')).toBeVisible();
  await getButton(page, 'Back to trip').click();
  await finishTrip(page, device);

  await openSummary(page, driver);
  const summary = {
    trips: await readFigure(page, 'Trips'),
    boardings: await readFigure(page, 'Boardings'),
    reports: await readFigure(page, 'Reports'),
    fares: [
      { code: 'full', count: await readFigure(page, 'Full') },
      { code: 'pass', count: await readFigure(page, 'Pass') },
    ],
  };
  await swipeToEndShift(page);

  expect(summary).toMatchObject({ trips: 2, boardings: 6, reports: 1 });
  await expect.poll(dispatcher.getShift).toMatchObject({ status: 'ended', summary });
  const query = { shiftId: (await dispatcher.getShift()).id };
  const messages = await requireData(
    dispatcher.api.GET('/dispatch/messages', { params: { query } }),
  );
  expect(messages.map(({ direction }) => direction).sort()).toEqual([
    'from_dispatch',
    'to_dispatch',
  ]);
});
