import { and, desc, eq, sql } from 'drizzle-orm';
import { users } from '../auth/tables.js';
import { getRecordColumns } from '../database/columns.js';
import type { Transaction } from '../database/database.js';
import { livePositions } from '../positions/tables.js';
import { isShiftOpen, shifts } from '../shifts/tables.js';
import { getOnBoardCount } from '../tripRuns/queries.js';
import { tripRuns } from '../tripRuns/tables.js';
import { compareFleetNumbers } from '../vehicles/queries.js';
import { vehicles } from '../vehicles/tables.js';
import type { LiveVehicle } from './schemas.js';

/** One entry per open shift, so that a vehicle that has sent no position is listed too. */
export async function listLiveVehicles(transaction: Transaction): Promise<LiveVehicle[]> {
  const rows = await selectOpenShifts(transaction);
  const nowMs = Date.now();

  return rows.sort(compareFleetNumbers).map(({ position, trip, ...vehicle }) => ({
    ...vehicle,
    position: position && {
      ...position,
      ageS: Math.max(0, Math.round((nowMs - Date.parse(position.positionAt)) / 1000)),
    },
    trip: trip && { ...trip, onBoard: getOnBoardCount(trip.onBoard) },
  }));
}

function selectOpenShifts(transaction: Transaction) {
  const { shiftId, tripRunId, receivedAt, ...positionColumns } = getRecordColumns(livePositions);
  const runningTrip = transaction
    .select()
    .from(tripRuns)
    .where(and(eq(tripRuns.shiftId, shifts.id), eq(tripRuns.status, 'running')))
    .orderBy(desc(tripRuns.receivedAt))
    .limit(1)
    .as('running_trip');

  return transaction
    .select({
      shiftId: shifts.id,
      shiftStatus: shifts.status,
      shiftStartedAt: shifts.startedAt,
      blockId: shifts.blockId,
      driverId: shifts.driverId,
      driverName: users.displayName,
      vehicleId: shifts.vehicleId,
      fleetNumber: vehicles.fleetNumber,
      vehicleStatus: vehicles.status,
      position: positionColumns,
      trip: {
        tripRunId: runningTrip.id,
        tripId: runningTrip.tripId,
        routeShortName: runningTrip.routeShortName,
        headsign: runningTrip.headsign,
        onBoard: runningTrip.netBoardingCount,
        deviationS: runningTrip.deviationS,
      },
    })
    .from(shifts)
    .innerJoin(users, eq(users.id, shifts.driverId))
    .innerJoin(vehicles, eq(vehicles.id, shifts.vehicleId))
    .leftJoin(livePositions, eq(shiftId, shifts.id))
    .leftJoinLateral(runningTrip, sql`true`)
    .where(isShiftOpen);
}
