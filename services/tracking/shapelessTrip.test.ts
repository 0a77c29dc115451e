import { buildRoute, createVehicle, listStopStatuses } from '@/dev/replay/scenario';
import { OUT_AND_BACK_STOPS, STRAIGHT_STOPS, trackTrip } from '@/dev/replay/scenarioRoutes';

const route = buildRoute([], STRAIGHT_STOPS);

it('follows the radius rule and never goes off route', () => {
  const fixes = createVehicle([0, 0]).driveThrough([
    [400, 250],
    [0, 500],
    [0, 1000],
  ]);
  const { state, events } = trackTrip(route, fixes);
  expect(listStopStatuses(state).slice(0, 4)).toEqual(['departed', 'departed', 'arrived', 'open']);
  expect(events).not.toContainEqual({ type: 'left_route' });
});

it('skips a missed stop on reaching the one after it', () => {
  const { state } = trackTrip(
    route,
    createVehicle([0, 0]).driveThrough([
      [200, 500],
      [0, 1000],
    ]),
  );
  expect(listStopStatuses(state).slice(0, 3)).toEqual(['departed', 'skipped', 'arrived']);
});

it('joins at any stop before the first arrival', () => {
  expect(trackTrip(route, createVehicle([0, 2500]).standFor(1)).state.nextStopIndex).toBe(5);
});

it('does not arrive at a later stop across the street', () => {
  const outAndBack = buildRoute([], OUT_AND_BACK_STOPS);
  const bus = createVehicle([0, 0]);
  const { state } = trackTrip(
    outAndBack,
    bus.driveThrough([[0, 880]]),
    bus.standFor(30),
    bus.driveThrough([[0, 1200]]),
  );
  expect(listStopStatuses(state)).toEqual(['departed', 'departed', 'open', 'open', 'open']);
});

it('accepts fixes for a trip with no shape and no stops', () => {
  const { state } = trackTrip(buildRoute([], []), createVehicle([0, 0]).standFor(2));
  expect(state).toMatchObject({ distanceAlongM: 0, nextStopIndex: 0 });
});
