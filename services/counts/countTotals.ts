import { eq, sum, type SQL } from 'drizzle-orm';

import type { CountEventRecord } from '@/api/types';
import type { Queries } from '@/database/database';
import { countEvents, tripRuns } from '@/database/schema';

export interface CountTotals {
  boardingCount: number;
  alightingCount: number;
  /** By fare code. */
  fareCounts: Record<string, number>;
}

type CountChange = Pick<CountEventRecord, 'kind' | 'fareCode'> & { delta: number };

export const ZERO_TOTALS: CountTotals = { boardingCount: 0, alightingCount: 0, fareCounts: {} };

export function getOnBoardCount({ boardingCount, alightingCount }: CountTotals): number {
  return Math.max(0, boardingCount - alightingCount);
}

export function getFareTotal({ fareCounts }: Pick<CountTotals, 'fareCounts'>): number {
  return Object.values(fareCounts).reduce((total, fareCount) => total + fareCount, 0);
}

export function addToTotals(totals: CountTotals, change: CountChange): CountTotals {
  const { kind, delta } = change;
  if (kind === 'board') return { ...totals, boardingCount: totals.boardingCount + delta };
  if (kind === 'alight') return { ...totals, alightingCount: totals.alightingCount + delta };
  const fareCode = change.fareCode ?? '';
  const fareCount = (totals.fareCounts[fareCode] ?? 0) + delta;
  return { ...totals, fareCounts: { ...totals.fareCounts, [fareCode]: fareCount } };
}

/** Sums the events of the trip runs that match `runCondition`. */
export async function readCountTotals(queries: Queries, runCondition: SQL): Promise<CountTotals> {
  const { kind, fareCode } = countEvents;
  const changes = await queries
    .select({ kind, fareCode, delta: sum(countEvents.delta).mapWith(Number) })
    .from(countEvents)
    .innerJoin(tripRuns, eq(tripRuns.id, countEvents.tripRunId))
    .where(runCondition)
    .groupBy(kind, fareCode);
  return changes.reduce(addToTotals, ZERO_TOTALS);
}
