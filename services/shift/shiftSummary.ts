import { and, eq } from 'drizzle-orm';

import type { Database } from '@/database/database';
import { incidentReports, tripRuns } from '@/database/schema';
import { readCountTotals, type CountTotals } from '@/services/counts/countTotals';

export interface ShiftSummary extends CountTotals {
  tripCount: number;
  reportCount: number;
}

/** Computes the summary from the stored events. */
export function readShiftSummary(database: Database, shiftId: string): Promise<ShiftSummary> {
  return database.read(async (queries) => ({
    ...(await readCountTotals(queries, eq(tripRuns.shiftId, shiftId))),
    // A trip that is still running ends with the shift, so it counts too.
    tripCount: await queries.$count(tripRuns, eq(tripRuns.shiftId, shiftId)),
    reportCount: await queries.$count(
      incidentReports,
      and(eq(incidentReports.shiftId, shiftId), eq(incidentReports.isSubmitted, true)),
    ),
  }));
}
