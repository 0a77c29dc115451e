import type { Guidance, Trip, TripRunRecord } from '@/api/types';
import { prepareRoute, type PreparedRoute } from '@/services/tracking';

interface RunIdentity {
  id: string;
  shiftId: string;
  startedAt: string;
}

export interface ScheduledRun extends RunIdentity {
  trip: Trip;
  guidance: Guidance | null;
  /** Follows the guidance's geometry where there is guidance, else the trip's shape. */
  route: PreparedRoute;
}

interface FreeRun extends RunIdentity {
  trip: null;
  guidance: null;
  route: null;
}

export type ActiveRun = ScheduledRun | FreeRun;

export interface TripPlan {
  trip: Trip;
  guidance: Guidance | null;
}

export function createScheduledRun(
  { id, shiftId, startedAt }: RunIdentity,
  { trip, guidance }: TripPlan,
): ScheduledRun {
  const route = prepareRoute({
    shape: guidance?.geometry ?? trip.shape,
    stops: trip.stopTimes.map(({ seq, stopId, lat, lon, departure }) => ({
      seq,
      stopId,
      lat,
      lon,
      departureMs: Date.parse(departure),
    })),
  });
  return { id, shiftId, startedAt, trip, guidance, route };
}

export function createActiveRun(record: TripRunRecord, plan: TripPlan | null): ActiveRun {
  if (plan) return createScheduledRun(record, plan);
  const { id, shiftId, startedAt } = record;
  return { id, shiftId, startedAt, trip: null, guidance: null, route: null };
}
