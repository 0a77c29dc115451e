import { buildRoute } from '@/dev/replay/scenario';
import { LOOP_ROUTE, OUT_AND_BACK_SHAPE, STRAIGHT_SHAPE } from '@/dev/replay/scenarioRoutes';

import type { PreparedRoute } from './route';

function listStopDistancesM(route: PreparedRoute): number[] {
  return route.stops.map((stop) => Math.round(stop.distanceAlongM));
}

it('puts the last stop of a loop at its end', () => {
  expect(listStopDistancesM(LOOP_ROUTE)).toEqual([0, 500, 1500, 2500, 3500, 4000]);
});

it.each([
  { traffic: 'right', curbM: 6 },
  { traffic: 'left', curbM: -6 },
])('assigns a stop on a doubled street by its curb side in $traffic-hand traffic', ({ curbM }) => {
  const route = buildRoute(
    [[-1000, 0], ...OUT_AND_BACK_SHAPE],
    [
      [-900, -curbM],
      [-500, -curbM],
      [-curbM, 1500],
      [-curbM, 500],
    ],
  );
  expect(listStopDistancesM(route)).toEqual([100, 500, 3500, 4500]);
});

it('locates the other stops correctly when one is out of order', () => {
  const route = buildRoute(STRAIGHT_SHAPE, [
    [0, 0],
    [0, 2900],
    [0, 1000],
    [0, 2000],
    [0, 2500],
  ]);
  expect(listStopDistancesM(route)).toEqual([0, 1000, 1000, 2000, 2500]);
});

it('projects a distant stop between its neighbors', () => {
  const route = buildRoute(STRAIGHT_SHAPE, [
    [0, 0],
    [400, 700],
    [0, 3000],
  ]);
  expect(route.stops[1]).toMatchObject({
    distanceAlongM: expect.closeTo(700, 0),
    offsetM: expect.closeTo(400, 0),
  });
});

it('ends the zone of a stop before a corner where the shape leaves the 50 m circle', () => {
  const route = buildRoute(
    [
      [0, 0],
      [0, 530],
      [500, 530],
    ],
    [[0, 500]],
  );
  expect(route.stops[0]?.departureM).toBeCloseTo(570, 0);
});

it('treats a shape of one repeated point as no shape', () => {
  expect(
    buildRoute(
      [
        [0, 0],
        [0, 0],
      ],
      [
        [0, 0],
        [0, 500],
      ],
    ).hasShape,
  ).toBe(false);
});
