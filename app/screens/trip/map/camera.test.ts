import { offsetPoint, type LatLon } from '@/utils/geometry';

import { createFollowCamera, createOverviewCamera, getMetersPerDp } from './camera';

const ORIGIN: LatLon = [51.1, -106.6];
const VIEWPORT = { width: 400, height: 600, insets: { top: 0, right: 0, bottom: 100, left: 0 } };

function createCamera(speedMps: number, distanceToTurnM: number | null) {
  const pose = { point: ORIGIN, bearing: 0 };
  return createFollowCamera({ pose, speedMps, distanceToTurnM }, VIEWPORT);
}

test('the bus is held 80% down the uncovered part of the map', () => {
  const { top, bottom } = createCamera(10, null).padding;

  expect((top + VIEWPORT.height - bottom) / 2).toBe(400);
});

test('the camera zooms out with speed', () => {
  expect(createCamera(20, null).zoom).toBeLessThan(createCamera(5, null).zoom);
});

test('the camera zooms in near a turn', () => {
  expect(createCamera(20, 80).zoom).toBeGreaterThan(createCamera(20, 800).zoom);
});

test('the overview fits the route between its margins', () => {
  const { zoom } = createOverviewCamera([ORIGIN, offsetPoint(ORIGIN, 5000, 1000)], VIEWPORT);

  expect(5000 / getMetersPerDp(zoom, ORIGIN[0])).toBeCloseTo(336, 0);
});

test('the overview of a single point has a finite zoom', () => {
  expect(createOverviewCamera([ORIGIN], VIEWPORT).zoom).toBeLessThan(18);
});
