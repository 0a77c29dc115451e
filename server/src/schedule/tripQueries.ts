import { and, eq, gte, inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import type { Point } from '../geometry/line.js';
import { listServiceDays, runsOn, type ServicePeriod } from './calendarQueries.js';
import type { Route, StopTime, Trip } from './schemas.js';
import { createInstantFormatter, type InstantFormatter, type ServiceDay } from './serviceDays.js';
import { patterns, routes, shapes, trips, type PatternStop } from './tables.js';
import { formatTripInstanceId, parseTripInstanceId } from './tripInstanceId.js';

interface TripPattern {
  patternId: string;
  /** Empty when the feed has no shape for the trip. */
  shape: Point[];
  stops: PatternStop[];
}

interface Departure {
  day: ServiceDay;
  trip: typeof trips.$inferSelect;
  route: Route;
}

/** Lists a block's trips by start. Must be the first query of its transaction. */
export async function listTrips(
  transaction: Transaction,
  blockId: string,
  period: ServicePeriod,
): Promise<Trip[]> {
  // An import that commits between the queries must not pair old trips with new patterns.
  await transaction.execute(sql`set transaction isolation level repeatable read`);

  const departures: Departure[] = [];
  for (const day of await listServiceDays(transaction, period)) {
    const { id, shortName, longName, color } = routes;
    const rows = await transaction
      .select({ trip: trips, route: { id, shortName, longName, color } })
      .from(trips)
      .innerJoin(routes, eq(routes.id, trips.routeId))
      .where(
        and(
          eq(trips.blockId, blockId),
          gte(trips.endS, day.minEndS),
          runsOn(trips.serviceId, day.date),
        ),
      )
      .orderBy(trips.gtfsTripId);
    for (const row of rows) departures.push({ day, ...row });
  }

  const patternIds = new Set(departures.map(({ trip }) => trip.patternId));
  const patternRows = await selectPatterns(transaction).where(
    inArray(patterns.id, [...patternIds]),
  );
  const patternsById = new Map(patternRows.map((pattern) => [pattern.patternId, pattern]));

  const formatInstant = createInstantFormatter();
  return departures
    .sort((a, b) => getStartMs(a) - getStartMs(b))
    .flatMap((departure) => {
      const pattern = patternsById.get(departure.trip.patternId);
      return pattern ? [toTrip(departure, pattern, formatInstant)] : [];
    });
}

/** A block's trips share a few shapes, which otherwise make up most of the response. */
export function omitRepeatedShapes(trips: Trip[]): Trip[] {
  const patternIds = new Set<string>();
  return trips.map((trip) => {
    if (patternIds.has(trip.patternId)) return { ...trip, shape: [] };
    patternIds.add(trip.patternId);
    return trip;
  });
}

/** Returns null for a malformed ID, or a trip that is not in the current schedule. */
export async function findTripPattern(
  transaction: Transaction,
  tripInstanceId: string,
): Promise<TripPattern | null> {
  const instance = parseTripInstanceId(tripInstanceId);
  if (!instance) return null;
  const [pattern] = await selectPatterns(transaction)
    .innerJoin(trips, eq(trips.patternId, patterns.id))
    .where(and(eq(trips.gtfsTripId, instance.gtfsTripId), eq(trips.startS, instance.startS)));
  return pattern ?? null;
}

function selectPatterns(transaction: Transaction) {
  return transaction
    .select({
      patternId: patterns.id,
      shape: sql<Point[]>`coalesce(${shapes.points}, '[]')`,
      stops: patterns.stops,
    })
    .from(patterns)
    .leftJoin(shapes, eq(shapes.id, patterns.shapeId));
}

function getStartMs({ day, trip }: Departure): number {
  return day.startMs + trip.startS * 1000;
}

function toTrip(
  { day, trip, route }: Departure,
  { patternId, shape, stops }: TripPattern,
  formatInstant: InstantFormatter,
): Trip {
  const { gtfsTripId, startS, headsign, blockId } = trip;
  const stopTimes = stops.map(({ stopId, name, lat, lon }, index): StopTime => {
    const stopTime = trip.stopTimes[index];
    if (!stopTime) throw new Error(`Trip ${gtfsTripId} has no stop time at index ${index}`);
    const [seq, arrivalOffsetS, departureOffsetS, isTimepoint] = stopTime;
    const arrival = formatInstant(day, startS + arrivalOffsetS);
    const departure = formatInstant(day, startS + departureOffsetS);
    return { stopId, seq, name, lat, lon, arrival, departure, isTimepoint };
  });

  return {
    id: formatTripInstanceId({ serviceDate: day.date, startS, gtfsTripId }),
    routeId: route.id,
    route,
    headsign,
    serviceDate: day.date,
    blockId,
    patternId,
    stopTimes,
    shape,
  };
}
