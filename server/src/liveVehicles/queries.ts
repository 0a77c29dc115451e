import { sql, type SQLWrapper } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { isShiftOpen, shifts } from '../shifts/tables.js';
import { onBoardCount } from '../tripRuns/tables.js';
import { fleetNumberOrder } from '../vehicles/tables.js';

function formatInstant(column: SQLWrapper) {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/**
 * Returns a `LiveVehicle` for each open shift, even one that has sent no position. PostgreSQL
 * writes the JSON: mapping a large fleet's rows here would block the event loop and delay alerts.
 */
export async function getLiveVehiclesJson(transaction: Transaction): Promise<string> {
  const { rows } = await transaction.execute<{ json: string | null }>(sql`
    select json_agg(vehicle)::text as json from (
      select shifts.id as "shiftId", shifts.status as "shiftStatus",
        ${formatInstant(shifts.startedAt)} as "shiftStartedAt", block_id as "blockId",
        driver_id as "driverId", display_name as "driverName", vehicle_id as "vehicleId",
        fleet_number as "fleetNumber", vehicles.status as "vehicleStatus",
        (select fix from (
          select lat, lon, speed_mps as "speedMps", bearing, accuracy_m as "accuracyM",
            ${formatInstant(sql`recorded_at`)} as "recordedAt",
            ${formatInstant(sql`position_at`)} as "positionAt",
            greatest(0, round(date_part('epoch', now() - position_at))) as "ageS",
            clock_offset_s as "clockOffsetS"
          from live_positions where shift_id = shifts.id
        ) as fix) as position,
        (select run from (
          select id as "tripRunId", trip_id as "tripId", route_short_name as "routeShortName",
            headsign, ${onBoardCount} as "onBoard", deviation_s as "deviationS"
          from trip_runs where shift_id = shifts.id and status = 'running'
          order by received_at desc limit 1
        ) as run) as trip
      from shifts
      join users on users.id = driver_id
      join vehicles on vehicles.id = vehicle_id
      where ${isShiftOpen}
      order by ${fleetNumberOrder}
    ) as vehicle`);
  return rows[0]?.json ?? '[]';
}
