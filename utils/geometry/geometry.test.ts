import fc from 'fast-check';

import { toPoint, type Meters } from '@/dev/replay/scenario';

import {
  createPath,
  findCircleEntry,
  findProjections,
  getBearingAt,
  getDistanceM,
  getPointAt,
  getTurnDegrees,
  projectOntoPath,
  slicePath,
} from '.';

const buildPath = (...points: Meters[]) => createPath(points.map(toPoint));
const corner = buildPath([0, 0], [0, 100], [0, 100], [100, 100], [100, 100]);

it('measures one degree of longitude at 60° north', () => {
  expect(getDistanceM([60, 0], [60, 1])).toBeCloseTo(55_597, -1);
});

it('measures a turn across north', () => {
  expect([getTurnDegrees(350, 10), getTurnDegrees(10, 350)]).toEqual([20, -20]);
});

it('clamps a distance to the ends of the path', () => {
  expect([getPointAt(corner, -5), getPointAt(corner, 500)]).toEqual([
    toPoint([0, 0]),
    toPoint([100, 100]),
  ]);
});

it('ignores repeated points when taking a bearing', () => {
  const bearings = [50, corner.pointDistancesM[1]!, 500].map((distanceM) =>
    getBearingAt(corner, distanceM),
  );
  expect(bearings.map(Math.round)).toEqual([0, 90, 90]);
});

it('slices a path through its vertices', () => {
  expect(createPath(slicePath(corner, 40, 170)).lengthM).toBeCloseTo(130);
});

it('finds one projection per pass of a doubled street', () => {
  const projections = findProjections(buildPath([0, 0], [0, 500], [0, 0]), toPoint([10, 100]), 50);
  expect(projections.map(({ distanceAlongM }) => Math.round(distanceAlongM))).toEqual([100, 900]);
});

it('projects a point outside a corner onto the vertex once', () => {
  expect(findProjections(corner, toPoint([-10, 110]), 50)).toHaveLength(1);
});

it('projects onto the given range only', () => {
  expect(projectOntoPath(corner, toPoint([10, 20]), 150).distanceAlongM).toBeCloseTo(150);
});

it('finds a projection that is no farther than any sampled point of the path', () => {
  const coordinate = fc.integer({ min: -500, max: 500 });
  const point = fc.tuple(coordinate, coordinate);
  fc.assert(
    fc.property(
      fc.array(point, { minLength: 1, maxLength: 30 }),
      point,
      fc.nat(100),
      (points, target, percent) => {
        const path = buildPath(...points);
        const sampleDistanceM = getDistanceM(
          toPoint(target),
          getPointAt(path, (path.lengthM * percent) / 100),
        );
        expect(projectOntoPath(path, toPoint(target)).offsetM).toBeLessThan(sampleDistanceM + 0.01);
      },
    ),
    { seed: 1 },
  );
});

it('finds where a segment enters a circle that contains neither end', () => {
  expect(findCircleEntry(toPoint([0, 0]), toPoint([0, 100]), toPoint([18, 50]), 30)).toBeCloseTo(
    0.26,
  );
});

it('finds no entry into a circle behind the segment', () => {
  expect(findCircleEntry(toPoint([0, 0]), toPoint([0, 100]), toPoint([0, -40]), 30)).toBeNull();
});
