import { createVehicle, listStopStatuses, toPoint, type Meters } from '@/dev/replay/scenario';
import { STRAIGHT_ROUTE, trackTrip } from '@/dev/replay/scenarioRoutes';

import type { Fix } from './fix';

function moveFix(fix: Fix, position: Meters): Fix {
  const [lat, lon] = toPoint(position);
  return { ...fix, lat, lon };
}

describe.each([null, 0])('with a receiver that reports every speed as %p', (speedMps) => {
  function removeVelocity(fixes: Fix[], accuracyM = 5): Fix[] {
    return fixes.map((fix) => ({ ...fix, accuracyM, speedMps, bearing: null }));
  }

  it('estimates speed and bearing from the positions', () => {
    const fixes = removeVelocity(createVehicle([0, 0]).driveThrough([[0, 300]], 12));
    expect(trackTrip(STRAIGHT_ROUTE, fixes).state.lastFix).toMatchObject({
      speedMps: expect.closeTo(12, 0),
      bearing: expect.closeTo(0),
    });
  });

  it('estimates a speed of 0 once the bus stands', () => {
    const bus = createVehicle([0, 0]);
    const fixes = removeVelocity([...bus.driveThrough([[0, 300]]), ...bus.standFor(5)]);
    expect(trackTrip(STRAIGHT_ROUTE, fixes).state.lastFix?.speedMps).toBe(0);
  });

  it('does not depart a stop on an outlier 80 m ahead', () => {
    const bus = createVehicle([0, 0]);
    const fixes = [...bus.driveThrough([[0, 500]]), ...bus.standFor(10)];
    const outlier = moveFix(bus.standFor(1)[0]!, [0, 580]);
    const { state } = trackTrip(STRAIGHT_ROUTE, removeVelocity([...fixes, outlier], 20));
    expect(listStopStatuses(state)[1]).toBe('arrived');
  });

  it('keeps up with a slow bus whose fixes are inaccurate', () => {
    const fixes = removeVelocity(createVehicle([0, 0]).driveThrough([[0, 330]], 6), 20);
    expect(trackTrip(STRAIGHT_ROUTE, fixes).state.distanceAlongM).toBeCloseTo(330, -1);
  });

  it('estimates no speed from the drift of a parked bus', () => {
    const fixes = createVehicle([0, 0])
      .standFor(6)
      .map((fix, index) => moveFix(fix, [0, 8 * index]));
    const { state } = trackTrip(STRAIGHT_ROUTE, removeVelocity(fixes, 20));
    expect(state.lastFix?.speedMps).toBe(speedMps);
  });

  it('uses the reported speed again when it returns', () => {
    const bus = createVehicle([0, 0]);
    const fixes = [
      ...removeVelocity(bus.driveThrough([[0, 300]])),
      ...bus.driveThrough([[0, 310]]),
    ];
    expect(trackTrip(STRAIGHT_ROUTE, fixes).state.lastFix).toBe(fixes.at(-1));
  });
});
