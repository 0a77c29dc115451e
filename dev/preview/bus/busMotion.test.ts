import { prepareRoute } from '@/services/tracking';
import { getDistanceM, offsetPoint, type LatLon } from '@/utils/geometry';

import { advanceBus, createParkedBus, getBusPose, isAtLastStop, type Bus } from './busMotion';
import { isOffRoute, planDetour, planMissedTurn } from './excursions';

const toPoint = (eastM: number, northM: number): LatLon => offsetPoint([50, 10], eastM, northM);

/** North for 600 m, then right for 900 m. */
const ROUTE = prepareRoute({
  shape: [toPoint(0, 0), toPoint(0, 600), toPoint(900, 600)],
  stops: [toPoint(0, 0), toPoint(0, 400), toPoint(400, 600), toPoint(900, 600)].map(
    ([lat, lon], seq) => ({ seq, stopId: String(seq), lat, lon }),
  ),
});

const findNoStreets = async () => null;

function driveToEnd(firstBus: Bus): Bus[] {
  const buses = [firstBus];
  while (!isAtLastStop(ROUTE, buses.at(-1)!)) buses.push(advanceBus(ROUTE, buses.at(-1)!, 0));
  return buses;
}

async function driveExcursion(planExcursion: typeof planDetour): Promise<Bus[]> {
  const bus = createParkedBus(0);
  return driveToEnd({ ...bus, excursion: await planExcursion(ROUTE, bus, findNoStreets) });
}

function getServedStopIndexes(buses: Bus[]): number[] {
  return [...new Set(buses.map((bus) => bus.lastStopIndex))];
}

test('the bus serves every stop in order', () => {
  expect(getServedStopIndexes(driveToEnd(createParkedBus(0)))).toEqual([0, 1, 2, 3]);
});

test('the bus never moves more than 14 m in a second, on an excursion too', async () => {
  const points = (await driveExcursion(planMissedTurn)).map((bus) => getBusPose(ROUTE, bus).point);
  const stepsM = points.slice(1).map((point, index) => getDistanceM(points[index]!, point));

  expect(Math.max(...stepsM)).toBeLessThan(14);
});

test('a missed turn takes the bus off the route', async () => {
  const buses = await driveExcursion(planMissedTurn);

  expect(buses.some((bus) => isOffRoute(ROUTE, getBusPose(ROUTE, bus).point))).toBe(true);
});

test('a detour bypasses the next stop', async () => {
  expect(getServedStopIndexes(await driveExcursion(planDetour))).toEqual([0, 2, 3]);
});
