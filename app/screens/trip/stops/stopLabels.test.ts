import { buildRoute, createVehicle } from '@/dev/replay/scenario';
import { STRAIGHT_SHAPE, trackTrip } from '@/dev/replay/scenarioRoutes';
import type { ScheduleStatus } from '@/services/trip/stopProgress';

import { describeSchedule, getDistanceToNextStopM } from './stopLabels';

test.each<[ScheduleStatus, string]>([
  [{ kind: 'on_time' }, 'On time'],
  [{ kind: 'late', minutes: 7 }, '+7 min late'],
  [{ kind: 'early', minutes: 2 }, '2 min early'],
  [{ kind: 'hold', untilMs: Date.parse('2027-01-11T14:47:00Z') }, 'Hold until 8:47'],
  [{ kind: 'countdown', departsInMs: 250_000 }, 'In 4 min'],
  [{ kind: 'countdown', departsInMs: 44_200 }, 'In 45 s'],
])('%j reads "%s"', (status, expectedLabel) => {
  expect(describeSchedule(status, 'America/Regina')?.label).toBe(expectedLabel);
});

test('a stop 40 m from the shape is 40 m away when the bus is level with it', () => {
  const route = buildRoute(STRAIGHT_SHAPE, [[40, 500]]);
  const { state } = trackTrip(route, createVehicle([0, 0]).driveThrough([[0, 500]]));

  expect(getDistanceToNextStopM(route, state, { mode: 'unavailable' })).toBeCloseTo(40, 0);
});
