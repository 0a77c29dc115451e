import { ROUTES } from './agencyDescription';
import { createGtfsTables } from './gtfsFeed';
import { getPairs } from './planarGeometry';

const tables = createGtfsTables();
const parseMinutes = (time: string) => Date.parse(`1970-01-01T${time}Z`) / 60_000;

function getTripMinutes(blockId: string) {
  return tables['trips.txt']
    .filter((trip) => trip.block_id === blockId)
    .map((trip) => {
      const stopTimes = tables['stop_times.txt'].filter((row) => row.trip_id === trip.trip_id);
      return {
        start: parseMinutes(stopTimes[0]!.departure_time),
        end: parseMinutes(stopTimes.at(-1)!.departure_time),
      };
    });
}

test.each(ROUTES.flatMap(({ blocks }) => blocks.map(({ id }) => id)))(
  'block %s has a layover of 2 to 5 minutes between trips',
  (blockId) => {
    const layoversMin = getPairs(getTripMinutes(blockId)).map(
      ([trip, nextTrip]) => nextTrip.start - trip.end,
    );

    expect(Math.min(...layoversMin)).toBeGreaterThan(2);
    expect(Math.max(...layoversMin)).toBeLessThan(5);
  },
);

test('block 12A runs from midnight to midnight', () => {
  const trips = getTripMinutes('12A');

  expect(trips[0]!.start).toBeLessThan(5);
  expect(trips.at(-1)!.end).toBeGreaterThan(24 * 60 - 5);
});

test('the town loop ends at its first stop', () => {
  const stopTimes = tables['stop_times.txt'].filter((row) => row.trip_id === '12A-1');

  expect(stopTimes.at(-1)!.stop_id).toBe(stopTimes[0]!.stop_id);
});

test('one stop name is 40 characters long', () => {
  expect(tables['stops.txt'].map((stop) => stop.stop_name.length)).toContain(40);
});
