import { and, desc, eq, isNotNull, lt, sql } from 'drizzle-orm';
import { getRecordColumns } from '../database/columns.js';
import type { Transaction } from '../database/database.js';
import { requireOwnShift } from '../shifts/queries.js';
import { shifts } from '../shifts/tables.js';
import { assertSameParent, requireOwnParent } from '../sync/recordError.js';
import type { CountEventRecord, StopEventRecord, TripRunRecord } from './schemas.js';
import { countEvents, onBoardCount, stopEvents, tripRuns } from './tables.js';

export async function saveTripRun(
  transaction: Transaction,
  driverId: string,
  { id, shiftId, ...fields }: TripRunRecord,
): Promise<void> {
  await requireOwnShift(transaction, driverId, shiftId);
  const { rowCount } = await transaction
    .insert(tripRuns)
    .values({ id, shiftId, ...fields })
    .onConflictDoUpdate({
      target: [tripRuns.agencyId, tripRuns.id],
      set: fields,
      setWhere: and(eq(tripRuns.shiftId, shiftId), lt(tripRuns.revision, fields.revision)),
    });
  if (!rowCount) await assertSameParent(transaction, tripRuns, id, tripRuns.shiftId, shiftId);
}

export async function saveStopEvent(
  transaction: Transaction,
  driverId: string,
  { id, tripRunId, ...fields }: StopEventRecord,
): Promise<void> {
  await lockOwnTripRun(transaction, driverId, tripRunId);
  const { rowCount } = await transaction
    .insert(stopEvents)
    .values({ id, tripRunId, ...fields })
    .onConflictDoUpdate({
      target: [stopEvents.agencyId, stopEvents.id],
      set: fields,
      setWhere: and(eq(stopEvents.tripRunId, tripRunId), lt(stopEvents.revision, fields.revision)),
    });
  if (rowCount) await updateDeviation(transaction, tripRunId);
  else await assertSameParent(transaction, stopEvents, id, stopEvents.tripRunId, tripRunId);
}

/**
 * Counts are most of an offline backlog, hence one prepared statement for each. It locks the trip
 * run like `lockOwnTripRun`, and returns no row if the run has not arrived.
 */
const INSERT_COUNT_EVENT = {
  name: 'insert_count_event',
  text: `
    with event as (
      select * from json_to_record($1) as event (
        id uuid, "tripRunId" uuid, "stopId" text, seq int, kind text, "fareCode" text, delta int,
        "recordedAt" timestamptz)
    ), run as (
      select driver_id from trip_runs join shifts on shifts.id = shift_id
      where trip_runs.id = $2
      for no key update of trip_runs
    ), inserted as (
      insert into count_events (id, trip_run_id, stop_id, seq, kind, fare_code, delta, recorded_at)
      select event.* from event, run where driver_id = $3
      on conflict do nothing
      returning kind, delta
    ), load as (
      update trip_runs
      set net_boarding_count = net_boarding_count + case kind when 'board' then delta else -delta end
      from inserted where trip_runs.id = $2 and kind <> 'fare'
    )
    select driver_id as "driverId", exists (select from inserted) as "isInserted" from run`,
};

export async function saveCountEvent(
  transaction: Transaction,
  driverId: string,
  record: CountEventRecord,
): Promise<void> {
  const { id, tripRunId } = record;
  const { rows } = await transaction.$client.query<{ driverId: string; isInserted: boolean }>({
    ...INSERT_COUNT_EVENT,
    values: [JSON.stringify(record), tripRunId, driverId],
  });
  if (requireOwnParent(rows[0], driverId, 'trip').isInserted) return;
  await assertSameParent(transaction, countEvents, id, countEvents.tripRunId, tripRunId);
}

/** The lock keeps the run's derived columns right when two uploads overlap. */
async function lockOwnTripRun(transaction: Transaction, driverId: string, tripRunId: string) {
  const [tripRun] = await transaction
    .select({ driverId: shifts.driverId })
    .from(tripRuns)
    .innerJoin(shifts, eq(shifts.id, tripRuns.shiftId))
    .where(eq(tripRuns.id, tripRunId))
    .for('no key update', { of: tripRuns });
  requireOwnParent(tripRun, driverId, 'trip');
}

async function updateDeviation(transaction: Transaction, tripRunId: string): Promise<void> {
  const { arrivedAt, departedAt, scheduledDepartureAt } = stopEvents;
  // A skipped stop has a departure and no arrival, and sets no deviation.
  const lastDeviation = transaction
    .select({ value: sql`round(extract(epoch from ${departedAt} - ${scheduledDepartureAt}))` })
    .from(stopEvents)
    .where(and(eq(stopEvents.tripRunId, tripRunId), isNotNull(arrivedAt), isNotNull(departedAt)))
    .orderBy(desc(stopEvents.seq))
    .limit(1);
  await transaction
    .update(tripRuns)
    .set({ deviationS: sql`${lastDeviation}` })
    .where(eq(tripRuns.id, tripRunId));
}

export async function listTripRuns(transaction: Transaction, shiftId: string) {
  const { netBoardingCount, ...runColumns } = getRecordColumns(tripRuns);
  const runs = await transaction
    .select({ ...runColumns, onBoard: onBoardCount })
    .from(tripRuns)
    .where(eq(tripRuns.shiftId, shiftId))
    .orderBy(tripRuns.receivedAt);
  const events = await transaction
    .select(getRecordColumns(stopEvents))
    .from(stopEvents)
    .innerJoin(tripRuns, eq(tripRuns.id, stopEvents.tripRunId))
    .where(eq(tripRuns.shiftId, shiftId))
    .orderBy(stopEvents.seq);

  return runs.map((run) => ({
    ...run,
    stopEvents: events.filter(({ tripRunId }) => tripRunId === run.id),
  }));
}

export function listCountEvents(transaction: Transaction, shiftId: string) {
  return transaction
    .select(getRecordColumns(countEvents))
    .from(countEvents)
    .innerJoin(tripRuns, eq(tripRuns.id, countEvents.tripRunId))
    .where(eq(tripRuns.shiftId, shiftId))
    .orderBy(countEvents.receivedAt);
}
