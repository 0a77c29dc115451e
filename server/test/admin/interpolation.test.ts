import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { interpolateTimings } from '../../src/imports/gtfs/interpolateTimings.js';
import { measureStopDistances } from '../../src/imports/gtfs/measureStopDistances.js';
import type { Point } from '../../src/geometry/line.js';

const METERS_PER_DEGREE = 111_195;

/** Reads "east,north east,north …" in meters from a point on the equator. */
function parsePoints(text: string): Point[] {
  return (text.match(/\S+/g) ?? []).map((pair) => {
    const [eastM = 0, northM = 0] = pair.split(',').map(Number);
    return [northM / METERS_PER_DEGREE, eastM / METERS_PER_DEGREE];
  });
}

function measureMeters({ stops, shape }: { stops: string; shape: string }): number[] {
  const positions = parsePoints(stops).map(([lat, lon]) => ({ lat, lon }));
  return measureStopDistances(positions, parsePoints(shape)).map(Math.round);
}

describe('measureStopDistances', () => {
  const LOOP = '0,0 1000,0 1000,1000 0,1000 0,0';
  const OUT_AND_BACK = '0,0 1000,0 0,0';

  test('follows the shape around corners', () => {
    expect(measureMeters({ shape: LOOP, stops: '0,0 1000,500' })).toEqual([0, 1500]);
  });

  test('puts the last stop of a loop at its end', () => {
    expect(measureMeters({ shape: LOOP, stops: '0,0 1000,500 0,0' })).toEqual([0, 1500, 4000]);
  });

  test("puts the first stop of a loop at its start even when it is nearer the loop's end", () => {
    expect(measureMeters({ shape: LOOP, stops: '-5,20 500,0 -5,20' })).toEqual([0, 505, 3985]);
  });

  test('counts both laps of a loop that is driven twice', () => {
    const shape = `${LOOP} 1000,0 1000,500`;

    expect(measureMeters({ shape, stops: '0,0 500,0 0,500 500,0' })).toEqual([0, 500, 3500, 4500]);
  });

  test('counts the return leg of an out-and-back', () => {
    const stops = '0,0 300,0 900,0 300,0 0,0';

    expect(measureMeters({ shape: OUT_AND_BACK, stops })).toEqual([0, 300, 900, 1700, 2000]);
  });

  test.each([
    ['right', '0,-8 400,-8 450,8 0,8'],
    ['left', '0,8 400,8 450,-8 0,-8'],
  ])('puts a stop across the street on the return leg where traffic keeps %s', (_side, stops) => {
    expect(measureMeters({ shape: OUT_AND_BACK, stops })).toEqual([0, 400, 1550, 2000]);
  });

  test('uses the straight line to a stop that the shape does not reach', () => {
    expect(measureMeters({ shape: '0,0 500,0', stops: '0,0 500,0 900,0' })).toEqual([0, 500, 900]);
  });

  test('recovers the distances of any curbside stops on an out-and-back', () => {
    const positionsM = fc.uniqueArray(fc.integer({ min: 1, max: 19 }).map((step) => step * 50));
    const property = fc.property(positionsM, positionsM, (outboundM, inboundM) => {
      const distancesM = [0, ...outboundM, ...inboundM.map((eastM) => 2000 - eastM), 2000];
      distancesM.sort((a, b) => a - b);
      const stops = distancesM.map((it) => (it < 1000 ? `${it},-6` : `${2000 - it},6`)).join(' ');

      expect(measureMeters({ shape: OUT_AND_BACK, stops })).toEqual(distancesM);
    });

    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe('interpolateTimings', () => {
  function interpolateArrivals(times: ([number, number] | null)[], distances: number[]) {
    const timings = times.map((time) => time && { arrivalS: time[0], departureS: time[1] });
    return interpolateTimings(timings, distances).map(({ arrivalS }) => arrivalS);
  }

  test('divides the time between a departure and the next arrival, leaving out dwell', () => {
    const arrivals = interpolateArrivals(
      [[0, 100], null, [200, 300], null, [400, 400]],
      [0, 1, 4, 6, 8],
    );

    expect(arrivals).toEqual([0, 125, 200, 350, 400]);
  });

  test('spaces stops evenly when there is no distance between them', () => {
    expect(interpolateArrivals([[0, 0], null, null, [90, 90]], [5, 5, 5, 5])).toEqual([
      0, 30, 60, 90,
    ]);
  });
});
