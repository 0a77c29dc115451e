import type { Fix } from '@/services/tracking';
import { createPath, getDistanceM, offsetPoint, type LatLon } from '@/utils/geometry';

import { interpolatePose, predictPose } from './vehiclePose';

const ORIGIN: LatLon = [51.1, -106.6];
/** 100 m north, then 100 m east. */
const PATH = createPath([ORIGIN, offsetPoint(ORIGIN, 0, 100), offsetPoint(ORIGIN, 100, 100)]);

function createFix(eastM: number, northM: number, speedMps: number): Fix {
  const [lat, lon] = offsetPoint(ORIGIN, eastM, northM);
  return { timestampMs: 0, lat, lon, accuracyM: 5, speedMps, bearing: 0 };
}

function expectPointAt(point: LatLon, eastM: number, northM: number) {
  expect(getDistanceM(point, offsetPoint(ORIGIN, eastM, northM))).toBeLessThan(0.1);
}

test('a fix beside the route is drawn on it', () => {
  const { point } = predictPose(createFix(12, 50, 0), { path: PATH, distanceAlongM: 50 });

  expectPointAt(point, 0, 50);
});

test('a moving bus is drawn one second further along the route, around a corner', () => {
  const { point } = predictPose(createFix(0, 96, 10), { path: PATH, distanceAlongM: 96 });

  expectPointAt(point, 6, 100);
});

test('a bus that has missed the turn is drawn where it is', () => {
  const { point } = predictPose(createFix(0, 140, 10), { path: PATH, distanceAlongM: 100 });

  expectPointAt(point, 0, 150);
});

test('a parked bus off the route has no bearing', () => {
  expect(predictPose(createFix(300, 0, 0), null).bearing).toBeNull();
});

test('a bearing is interpolated the short way across north', () => {
  const pose = interpolatePose(
    { point: ORIGIN, bearing: 350 },
    { point: ORIGIN, bearing: 10 },
    0.5,
  );

  expect(pose.bearing).toBe(360);
});
