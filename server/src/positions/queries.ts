import { eq } from 'drizzle-orm';
import { getRecordColumns } from '../database/columns.js';
import type { Transaction } from '../database/database.js';
import type { ShiftRecord } from '../shifts/schemas.js';
import type { LiveSample } from './liveSample.js';
import type { PositionSample } from './schemas.js';
import { positions } from './tables.js';

/** A change of clock offset beyond this is a reset of the device's clock, not network delay. */
const CLOCK_RESET_THRESHOLD_S = 60;

export interface PositionUpload {
  driverId: string;
  shift: ShiftRecord;
  samples: PositionSample[];
  liveSample: LiveSample | null;
}

export interface UploadResult {
  /** False unless the driver's shift is stored at the upload's revision or a later one. */
  isStored: boolean;
  shiftClosedAt: Date | null;
  hasLivePositionMoved: boolean;
}

/**
 * The server's busiest statement, hence SQL that is prepared once per connection. Both inserts
 * lock rows in key order, so that concurrent statements cannot deadlock.
 *
 * The live position only moves forwards. The device's own timestamps order samples exactly, and
 * the corrected ones take over when its clock has been reset.
 */
const INSERT_UPLOADS = {
  name: 'insert_position_uploads',
  text: `
    with upload as (
      select input.*, shift.id as shift_id, shift.status, shift.closed_at
      from json_to_recordset($1) as input (
        index int, "shiftId" uuid, "driverId" uuid, revision int, samples json, "liveSamples" json)
      left join lateral (
        select id, status, closed_at from shifts
        where id = input."shiftId" and driver_id = input."driverId" and revision >= input.revision
        limit 1
      ) as shift on true
    ), history as (
      insert into positions
        (shift_id, id, trip_run_id, lat, lon, speed_mps, bearing, accuracy_m, recorded_at)
      select shift_id, sample.*
      from upload, json_to_recordset(samples) as sample (
        id uuid, "tripRunId" uuid, lat float8, lon float8, "speedMps" float8, bearing float8,
        "accuracyM" float8, "recordedAt" timestamptz)
      where shift_id is not null
      order by shift_id, sample.id
      on conflict do nothing
    ), live as (
      insert into live_positions as stored
        (shift_id, trip_run_id, lat, lon, speed_mps, bearing, accuracy_m, recorded_at,
         position_at, clock_offset_s)
      select distinct on (shift_id) shift_id, sample.*
      from upload, json_to_recordset("liveSamples") as sample (
        "tripRunId" uuid, lat float8, lon float8, "speedMps" float8, bearing float8,
        "accuracyM" float8, "recordedAt" timestamptz, "positionAt" timestamptz,
        "clockOffsetS" float8)
      where status <> 'ended' and closed_at is null
      order by shift_id, "recordedAt" desc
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
      returning shift_id, recorded_at
    )
    select upload.shift_id is not null as "isStored", closed_at as "shiftClosedAt",
      live.shift_id is not null as "hasLivePositionMoved"
    from upload
    left join live on live.shift_id = upload.shift_id
      and live.recorded_at = ("liveSamples" -> 0 ->> 'recordedAt')::timestamptz
    order by index`,
};

/** Returns a result for each upload, in order. */
export async function insertUploads(
  transaction: Transaction,
  uploads: readonly PositionUpload[],
): Promise<UploadResult[]> {
  const inputs = uploads.map(({ driverId, shift, samples, liveSample }, index) => ({
    index,
    shiftId: shift.id,
    driverId,
    revision: shift.revision,
    samples,
    liveSamples: liveSample ? [liveSample] : [],
  }));
  const query = { ...INSERT_UPLOADS, values: [JSON.stringify(inputs)] };
  return (await transaction.$client.query<UploadResult>(query)).rows;
}

export function listPositions(transaction: Transaction, shiftId: string) {
  return transaction
    .select(getRecordColumns(positions))
    .from(positions)
    .where(eq(positions.shiftId, shiftId))
    .orderBy(positions.recordedAt);
}
