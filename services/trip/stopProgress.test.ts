import { getScheduleStatus } from './stopProgress';

const START_MS = Date.parse('2027-01-11T08:00:00Z');
const MINUTE_MS = 60_000;
const UNVISITED = { arrivedAtMs: null, departedAtMs: null };

/** Four stops, ten minutes apart. The third is a timepoint. */
const trip = {
  stopTimes: [0, 1, 2, 3].map((index) => ({
    departure: new Date(START_MS + index * 10 * MINUTE_MS).toISOString(),
    isTimepoint: index === 2,
  })),
};

const visitAt = (timestampMs) => ({ arrivedAtMs: timestampMs, departedAtMs: timestampMs });

function getStatusAfter(visits, nowMs = START_MS + 15 * MINUTE_MS) {
  const stopVisits = trip.stopTimes.map((_stop, index) => visits[index] ?? UNVISITED);
  const nextStopIndex = stopVisits.findIndex((visit) => visit.departedAtMs === null);
  return getScheduleStatus(trip, { stopVisits, nextStopIndex }, nowMs);
}

test.each([
  [-120, { kind: 'early', minutes: 2 }],
  [-61, { kind: 'early', minutes: 1 }],
  [-60, { kind: 'on_time' }],
  [300, { kind: 'on_time' }],
  [301, { kind: 'late', minutes: 5 }],
  [420, { kind: 'late', minutes: 7 }],
])('a departure %i s from its scheduled time is %j', (deviationS, expected) => {
  expect(getStatusAfter([visitAt(START_MS + deviationS * 1000)])).toEqual(expected);
});

test('before the first departure the status counts down to it', () => {
  expect(getStatusAfter([], START_MS - 90_000)).toEqual({ kind: 'countdown', departsInMs: 90_000 });
});

test('a bus that has not left the first stop becomes late', () => {
  expect(getStatusAfter([], START_MS + 8 * MINUTE_MS)).toEqual({ kind: 'late', minutes: 8 });
});

test('a skipped stop sets no deviation', () => {
  const skipped = { arrivedAtMs: null, departedAtMs: START_MS + MINUTE_MS };

  expect(getStatusAfter([visitAt(START_MS), skipped])).toEqual({ kind: 'on_time' });
});

test('a bus that joined mid-route has no deviation before it leaves a stop', () => {
  expect(getStatusAfter([{ arrivedAtMs: null, departedAtMs: START_MS }])).toEqual({
    kind: 'unknown',
  });
});

test('a bus early at a timepoint holds until its departure', () => {
  const atTimepoint = { arrivedAtMs: START_MS + 15 * MINUTE_MS, departedAtMs: null };

  expect(getStatusAfter([visitAt(START_MS), visitAt(START_MS), atTimepoint])).toEqual({
    kind: 'hold',
    untilMs: START_MS + 20 * MINUTE_MS,
  });
});
