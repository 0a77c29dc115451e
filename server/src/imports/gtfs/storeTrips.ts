import type { Transaction } from '../../database/database.js';
import { blockServices, trips, type StoredStopTime } from '../../schedule/tables.js';
import { addToBlockService, type BlockService } from './blocks.js';
import { createBatchInserter, insertInBatches } from './createBatchInserter.js';
import { createPatternWriter, type Pattern, type PatternWriter } from './createPatternWriter.js';
import { interpolateTimings } from './interpolateTimings.js';
import type { GtfsStopTime, StopTiming, TripStopTimes } from './readStopTimes.js';

const PROGRESS_INTERVAL_TRIP_COUNT = 10_000;

/** Stores the trips with their patterns and blocks, and returns what it counted. */
export async function storeTrips(
  transaction: Transaction,
  tripStopTimes: AsyncIterable<TripStopTimes>,
  shapeIdsByGtfsId: Map<string, string>,
  reportProgress: (message: string) => void,
) {
  const tripInserter = createBatchInserter(transaction, trips);
  const patternWriter = createPatternWriter(transaction);
  const blockTotals = new Map<string, BlockService>();
  const storedTripIds = new Set<string>();
  const counts = { stopTimeCount: 0, interpolatedTimeCount: 0, departureCount: 0 };

  for await (const { trip, stopTimes } of tripStopTimes) {
    const stops = stopTimes.map(({ stop }) => stop);
    const pattern = await patternWriter.addPattern(
      shapeIdsByGtfsId.get(trip.shapeId) ?? null,
      stops,
    );
    const timings = await completeTimings(stopTimes, pattern, patternWriter);
    const firstDepartureS = timings[0]?.departureS ?? 0;
    const durationS = (timings.at(-1)?.arrivalS ?? 0) - firstDepartureS;

    const row = {
      gtfsTripId: trip.id,
      serviceId: trip.serviceId,
      blockId: trip.block.id,
      routeId: trip.route.id,
      headsign: trip.headsign || (stops.at(-1)?.name ?? ''),
      patternId: pattern.id,
      stopTimes: stopTimes.map(({ seq, isTimepoint }, index): StoredStopTime => {
        const { arrivalS = 0, departureS = 0 } = timings[index] ?? {};
        return [seq, arrivalS - firstDepartureS, departureS - firstDepartureS, isTimepoint];
      }),
    };
    for (const startS of trip.frequencyStartTimesS ?? [firstDepartureS]) {
      const times = { startS, endS: startS + durationS };
      await tripInserter.add({ ...row, ...times });
      addToBlockService(blockTotals, trip, times);
      counts.departureCount += 1;
    }

    counts.stopTimeCount += stopTimes.length;
    counts.interpolatedTimeCount += stopTimes.filter(({ timing }) => !timing).length;
    if (storedTripIds.add(trip.id).size % PROGRESS_INTERVAL_TRIP_COUNT === 0) {
      reportProgress(`Stored ${storedTripIds.size} trips`);
    }
  }

  await tripInserter.flush();
  await patternWriter.flush();
  await insertInBatches(transaction, blockServices, blockTotals.values());
  return { storedTripIds, ...counts };
}

async function completeTimings(
  stopTimes: GtfsStopTime[],
  pattern: Pattern,
  patternWriter: PatternWriter,
): Promise<StopTiming[]> {
  const timings = stopTimes.map(({ timing }) => timing);
  if (timings.every((timing) => timing !== null)) return timings;
  const distances = getFeedDistances(stopTimes) ?? (await patternWriter.getStopDistances(pattern));
  return interpolateTimings(timings, distances);
}

/** Returns shape_dist_traveled if every stop has one and they increase, and otherwise null. */
function getFeedDistances(stopTimes: GtfsStopTime[]): number[] | null {
  const distances = stopTimes.map(
    ({ distanceTraveled }, index) => distanceTraveled ?? (index === 0 ? 0 : NaN),
  );
  const isIncreasing = distances.every(
    (distance, index) => distance > (distances[index - 1] ?? -1),
  );
  return isIncreasing ? distances : null;
}
