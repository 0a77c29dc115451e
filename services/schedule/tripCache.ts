import { and, eq, sql } from 'drizzle-orm';

import type { Block, Guidance, Route, Trip } from '@/api/types';
import type { Database } from '@/database/database';
import type { TripWithoutShape } from '@/database/documents';
import { cachedPatterns, cachedTrips } from '@/database/schema';
import type { TripPlan } from '@/services/trip/tripRun';

export interface TripSummary {
  id: string;
  patternId: string;
  route: Route;
  headsign: string;
  originName: string;
  stopCount: number;
  startsAtMs: number;
  endsAtMs: number;
}

export function summarizeTrip(trip: TripWithoutShape): TripSummary {
  const { id, patternId, route, headsign, stopTimes } = trip;
  return {
    id,
    patternId,
    route,
    headsign,
    originName: stopTimes[0]?.name ?? '',
    stopCount: stopTimes.length,
    startsAtMs: Date.parse(stopTimes[0]?.departure ?? ''),
    endsAtMs: Date.parse(stopTimes.at(-1)?.arrival ?? ''),
  };
}

/** Downloaded trips live in SQLite: they outgrow AsyncStorage, and a trip starts without React. */
export function createTripCache(database: Database, driverId: string) {
  const isOwnTrip = eq(cachedTrips.driverId, driverId);
  const matchBlock = ({ id, serviceDate }: Block) =>
    and(isOwnTrip, eq(cachedTrips.blockId, id), eq(cachedTrips.serviceDate, serviceDate));
  const matchPattern = (patternId: string | typeof cachedTrips.patternId) =>
    and(eq(cachedPatterns.driverId, driverId), eq(cachedPatterns.id, patternId));

  return {
    async readTrips(block: Block): Promise<TripSummary[]> {
      const rows = await database.read((queries) =>
        queries
          .select({ trip: cachedTrips.trip })
          .from(cachedTrips)
          .where(matchBlock(block))
          .orderBy(sql`rowid`),
      );
      return rows.map((row) => summarizeTrip(row.trip));
    },

    async readTripPlan(tripId: string): Promise<TripPlan | null> {
      const [row] = await database.read((queries) =>
        queries
          .select({ trip: cachedTrips.trip, pattern: cachedPatterns })
          .from(cachedTrips)
          .innerJoin(cachedPatterns, matchPattern(cachedTrips.patternId))
          .where(and(isOwnTrip, eq(cachedTrips.id, tripId))),
      );
      if (!row) return null;
      return { trip: { ...row.trip, shape: row.pattern.shape }, guidance: row.pattern.guidance };
    },

    replaceTrips(block: Block, trips: Trip[]): Promise<boolean> {
      // Reversed, so that the map keeps each pattern's first trip, which is the one with a shape.
      const shapes = new Map([...trips].reverse().map((trip) => [trip.patternId, trip.shape]));
      return database.write(async (queries) => {
        await queries.delete(cachedTrips).where(matchBlock(block));
        for (const { shape, ...trip } of trips) {
          const { id, patternId } = trip;
          const row = { blockId: block.id, serviceDate: block.serviceDate, patternId, trip };
          await queries
            .insert(cachedTrips)
            .values({ driverId, id, ...row })
            .onConflictDoUpdate({ target: [cachedTrips.driverId, cachedTrips.id], set: row });
        }
        for (const [id, shape] of shapes) {
          await queries
            .insert(cachedPatterns)
            .values({ driverId, id, shape })
            .onConflictDoNothing();
        }
      });
    },

    writeGuidance(patternId: string, guidance: Guidance): Promise<boolean> {
      return database.write((queries) =>
        queries.update(cachedPatterns).set({ guidance }).where(matchPattern(patternId)),
      );
    },
  };
}
