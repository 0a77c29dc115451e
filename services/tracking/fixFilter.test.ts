import { createVehicle, listStopStatuses, toPoint, trackFixes } from '@/dev/replay/scenario';
import { STRAIGHT_ROUTE, trackTrip } from '@/dev/replay/scenarioRoutes';

import type { Fix } from './fix';

const MINUTE_MS = 60_000;
const GPS_ROLLOVER_MS = 1024 * 7 * 24 * 60 * MINUTE_MS;

const fixes = createVehicle([0, 0]).driveThrough([[0, 1200]]);
const cleanState = trackTrip(STRAIGHT_ROUTE, fixes).state;

function shiftFix(fix: Fix, shiftMs: number): Fix {
  return { ...fix, timestampMs: fix.timestampMs + shiftMs };
}

function trackWithInsertion(index: number, insertedFixes: Fix[]) {
  return trackTrip(STRAIGHT_ROUTE, fixes.slice(0, index), insertedFixes, fixes.slice(index)).state;
}

it('ignores duplicated fixes', () => {
  expect(
    trackTrip(
      STRAIGHT_ROUTE,
      fixes.flatMap((fix) => [fix, fix]),
    ).state,
  ).toEqual(cleanState);
});

it('ignores a stale batch that is delivered again', () => {
  expect(trackWithInsertion(90, fixes.slice(10, 60))).toEqual(cleanState);
});

it('detects every stop when each pair of fixes arrives in reverse order', () => {
  const swappedFixes = fixes.map((_, index) => fixes[index ^ 1]!);
  const { state } = trackTrip(STRAIGHT_ROUTE, swappedFixes);
  expect(listStopStatuses(state)).toEqual(listStopStatuses(cleanState));
});

it.each([
  { label: '1,024 weeks early', shiftMs: -GPS_ROLLOVER_MS },
  { label: 'an hour ahead', shiftMs: 60 * MINUTE_MS },
  { label: '1,024 weeks ahead', shiftMs: GPS_ROLLOVER_MS },
])('ignores one fix dated $label', ({ shiftMs }) => {
  expect(trackWithInsertion(47, [shiftFix(fixes[47]!, shiftMs)])).toEqual(cleanState);
});

it('is not blocked by a fix dated four minutes ahead', () => {
  const state = trackWithInsertion(20, [shiftFix(fixes[20]!, 4 * MINUTE_MS)]);
  expect(state.stopVisits).toEqual(cleanState.stopVisits);
});

it('is not blocked by a first fix dated far in the future', () => {
  const state = trackWithInsertion(0, [shiftFix(fixes[0]!, GPS_ROLLOVER_MS)]);
  expect(state.stopVisits.slice(1)).toEqual(cleanState.stopVisits.slice(1));
});

it.each([GPS_ROLLOVER_MS, -GPS_ROLLOVER_MS])(
  'replaces a stop time taken from a first fix misdated by %i ms',
  (shiftMs) => {
    const bus = createVehicle([0, 0]);
    const [firstFix, ...laterFixes] = bus.standFor(10);
    const { state } = trackTrip(STRAIGHT_ROUTE, [shiftFix(firstFix!, shiftMs)], laterFixes);
    expect(Math.abs(state.stopVisits[0]!.arrivedAtMs! - firstFix!.timestampMs)).toBeLessThan(5000);
  },
);

it('keeps tracking after the clock is set back an hour', () => {
  const laterFixes = fixes.slice(20).map((fix) => shiftFix(fix, -60 * MINUTE_MS));
  const { state } = trackTrip(STRAIGHT_ROUTE, fixes.slice(0, 20), laterFixes);
  expect(listStopStatuses(state)).toEqual(listStopStatuses(cleanState));
});

it('ignores an outlier that claims good accuracy', () => {
  const [lat, lon] = toPoint([0, 500]);
  const outlier = { ...shiftFix(fixes[39]!, 500), lat, lon };
  expect(trackWithInsertion(40, [outlier])).toEqual(cleanState);
});

it('reopens the stops that a wrong first fix skipped', () => {
  const [lat, lon] = toPoint([0, 2200]);
  const bus = createVehicle([0, 0]);
  const [firstFix, ...laterFixes] = bus.standFor(10);
  const { state } = trackTrip(STRAIGHT_ROUTE, [{ ...firstFix!, lat, lon }], laterFixes);
  expect(listStopStatuses(state).slice(0, 2)).toEqual(['arrived', 'open']);
});

it('accepts a relocation on the third consistent fix', () => {
  const bus = createVehicle([0, 0]);
  const { state } = trackTrip(STRAIGHT_ROUTE, bus.standFor(5));
  bus.jumpTo([0, 1000], 0);
  expect(trackFixes(STRAIGHT_ROUTE, state, bus.standFor(3)).state.nextStopIndex).toBe(2);
});

it.each<Partial<Fix>>([
  { accuracyM: 51 },
  { accuracyM: -1 },
  { lat: NaN },
  { lon: 181 },
  { timestampMs: NaN },
])('returns the same state for a fix with %p', (override) => {
  const fix = { ...shiftFix(cleanState.lastFix!, 1000), ...override };
  expect(trackFixes(STRAIGHT_ROUTE, cleanState, [fix]).state).toBe(cleanState);
});

it('tracks a moving bus whose receiver reports speed and bearing as 0', () => {
  const { state } = trackTrip(
    STRAIGHT_ROUTE,
    fixes.map((fix) => ({ ...fix, speedMps: 0, bearing: 0 })),
  );
  expect(listStopStatuses(state)).toEqual(listStopStatuses(cleanState));
});
