import { and, count, eq, inArray, sum } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { incidents } from '../incidents/tables.js';
import { countEvents, tripRuns } from '../tripRuns/tables.js';
import type { ShiftSummary } from './schemas.js';

/** Computes the shifts' summaries from their events, and returns a lookup by shift ID. */
export async function loadShiftSummaries(transaction: Transaction, shiftIds: string[]) {
  const tripCounts = await transaction
    .select({ shiftId: tripRuns.shiftId, count: count() })
    .from(tripRuns)
    .where(
      and(
        inArray(tripRuns.shiftId, shiftIds),
        inArray(tripRuns.status, ['completed', 'abandoned']),
      ),
    )
    .groupBy(tripRuns.shiftId);

  const reportCounts = await transaction
    .select({ shiftId: incidents.shiftId, count: count() })
    .from(incidents)
    .where(inArray(incidents.shiftId, shiftIds))
    .groupBy(incidents.shiftId);

  const eventTotals = await transaction
    .select({
      shiftId: tripRuns.shiftId,
      kind: countEvents.kind,
      fareCode: countEvents.fareCode,
      count: sum(countEvents.delta).mapWith(Number),
    })
    .from(countEvents)
    .innerJoin(tripRuns, eq(tripRuns.id, countEvents.tripRunId))
    .where(inArray(tripRuns.shiftId, shiftIds))
    .groupBy(tripRuns.shiftId, countEvents.kind, countEvents.fareCode)
    .orderBy(countEvents.fareCode);

  return function getSummary(shiftId: string): ShiftSummary {
    const totals = eventTotals.filter((total) => total.shiftId === shiftId);
    return {
      trips: tripCounts.find((row) => row.shiftId === shiftId)?.count ?? 0,
      boardings: totals.find(({ kind }) => kind === 'board')?.count ?? 0,
      alightings: totals.find(({ kind }) => kind === 'alight')?.count ?? 0,
      fares: totals.flatMap(({ fareCode, count }) => (fareCode ? { code: fareCode, count } : [])),
      reports: reportCounts.find((row) => row.shiftId === shiftId)?.count ?? 0,
    };
  };
}
