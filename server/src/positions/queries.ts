import { eq } from 'drizzle-orm';
import { getRecordColumns } from '../database/columns.js';
import type { Transaction } from '../database/database.js';
import { saveShift } from '../shifts/queries.js';
import type { ShiftRecord } from '../shifts/schemas.js';
import type { LiveSample } from './liveSample.js';
import type { PositionSample } from './schemas.js';
import { positions } from './tables.js';

/** A change of clock offset beyond this is a reset of the device's clock, not network delay. */
const CLOCK_RESET_THRESHOLD_S = 60;

/**
 * The server's busiest statement, hence SQL that is prepared once per connection. It writes
 * nothing and returns no row unless the driver's shift is stored at this revision or a later one.
 *
 * The live position only moves forwards. The device's own timestamps order samples exactly, and
 * the corrected ones take over when its clock has been reset.
 */
const INSERT_BATCH = {
  name: 'insert_position_batch',
  text: `
    with shift as (
      select id, closed_at, status from shifts where id = $1 and driver_id = $2 and revision >= $3
    ), history as (
      insert into positions
        (shift_id, id, trip_run_id, lat, lon, speed_mps, bearing, accuracy_m, recorded_at)
      select shift.id, sample.*
      from shift, json_to_recordset($4) as sample (
        id uuid, "tripRunId" uuid, lat float8, lon float8, "speedMps" float8, bearing float8,
        "accuracyM" float8, "recordedAt" timestamptz)
      on conflict do nothing
    ), live as (
      insert into live_positions as stored
        (shift_id, trip_run_id, lat, lon, speed_mps, bearing, accuracy_m, recorded_at,
         position_at, clock_offset_s)
      select shift.id, sample.*
      from shift, json_to_recordset($5) as sample (
        "tripRunId" uuid, lat float8, lon float8, "speedMps" float8, bearing float8,
        "accuracyM" float8, "recordedAt" timestamptz, "positionAt" timestamptz,
        "clockOffsetS" float8)
      where shift.status <> 'ended' and shift.closed_at is null
      on conflict (agency_id, shift_id) do update set
        trip_run_id = excluded.trip_run_id, lat = excluded.lat, lon = excluded.lon,
        speed_mps = excluded.speed_mps, bearing = excluded.bearing,
        accuracy_m = excluded.accuracy_m, recorded_at = excluded.recorded_at,
        received_at = excluded.received_at, position_at = excluded.position_at,
        clock_offset_s = excluded.clock_offset_s
      where case
        when abs(excluded.clock_offset_s - stored.clock_offset_s) < ${CLOCK_RESET_THRESHOLD_S}
        then excluded.recorded_at > stored.recorded_at
        else excluded.position_at > stored.position_at end
      returning 1
    )
    select closed_at as "shiftClosedAt", exists (select from live) as "hasLivePositionMoved"
    from shift`,
};

interface PositionBatch {
  shift: ShiftRecord;
  samples: PositionSample[];
  liveSample: LiveSample | null;
}

interface BatchResult {
  shiftClosedAt: Date | null;
  hasLivePositionMoved: boolean;
}

/** Stores the samples, and their shift if they overtook it. Throws `RecordError` for the shift. */
export async function savePositions(
  transaction: Transaction,
  driverId: string,
  { shift, samples, liveSample }: PositionBatch,
): Promise<BatchResult> {
  async function insertBatch() {
    const { rows } = await transaction.$client.query<BatchResult>(INSERT_BATCH, [
      shift.id,
      driverId,
      shift.revision,
      JSON.stringify(samples),
      JSON.stringify(liveSample ? [liveSample] : []),
    ]);
    return rows[0];
  }

  const firstResult = await insertBatch();
  if (firstResult) return firstResult;

  await saveShift(transaction, driverId, shift);
  const secondResult = await insertBatch();
  if (!secondResult) throw new Error(`Shift ${shift.id} is missing after saveShift`);
  return secondResult;
}

export function listPositions(transaction: Transaction, shiftId: string) {
  return transaction
    .select(getRecordColumns(positions))
    .from(positions)
    .where(eq(positions.shiftId, shiftId))
    .orderBy(positions.recordedAt);
}
