import type { TripRunRecord } from '@/api/types';
import type { TripSummary } from '@/services/schedule/tripCache';
import { MINUTE_MS } from '@/utils/time';

import { createTripList } from './tripList';

/** Three 40-minute trips that leave at minutes 0, 45 and 90. */
const TRIPS = ['first', 'second', 'third'].map(
  (id, index) =>
    ({
      id,
      startsAtMs: index * 45 * MINUTE_MS,
      endsAtMs: (index * 45 + 40) * MINUTE_MS,
    }) as TripSummary,
);

interface Situation {
  minute: number;
  statuses?: Record<string, TripRunRecord['status']>;
  blockKind?: 'vehicle' | 'route';
  isLocked?: boolean;
}

function listTrips({ minute, statuses = {}, blockKind = 'vehicle', isLocked = false }: Situation) {
  const runs = Object.entries(statuses).map(
    ([tripId, status]) => ({ tripId, status }) as TripRunRecord,
  );
  return createTripList({ trips: TRIPS, runs, blockKind, isLocked, nowMs: minute * MINUTE_MS });
}

const getIds = (rows: { trip: TripSummary }[]) => rows.map((row) => row.trip.id);

test('suggests the first trip to a driver who is ten minutes late for it', () => {
  expect(listTrips({ minute: 10 }).nextTrip?.id).toBe('first');
});

test('suggests the coming trip to a driver who takes over in the middle of a block', () => {
  expect(listTrips({ minute: 80 }).nextTrip?.id).toBe('third');
});

test('keeps a late bus on the order of its block', () => {
  expect(listTrips({ minute: 80, statuses: { first: 'completed' } }).nextTrip?.id).toBe('second');
});

test('suggests by time alone in the block of a route, which other buses share', () => {
  expect(listTrips({ minute: 10, blockKind: 'route' }).nextTrip?.id).toBe('second');
});

test('still suggests the due trip after a later one was started by mistake', () => {
  expect(listTrips({ minute: 0, statuses: { third: 'abandoned' } }).nextTrip?.id).toBe('first');
});

test('suggests nothing while a trip is running', () => {
  expect(listTrips({ minute: 0, statuses: { first: 'running' } }).nextTrip).toBeNull();
});

test('lists the due trip as a row while trips are locked', () => {
  expect(getIds(listTrips({ minute: 0, isLocked: true }).currentRows)).toEqual([
    'first',
    'second',
    'third',
  ]);
});

test('keeps past trips in the current rows only if this shift ran them', () => {
  expect(getIds(listTrips({ minute: 200, statuses: { second: 'completed' } }).currentRows)).toEqual(
    ['second'],
  );
});
