import type { Block, TripRunRecord } from '@/api/types';
import type { TripSummary } from '@/services/schedule/tripCache';
import { isBadgeSized } from '@/utils/routeName';
import { MINUTE_MS } from '@/utils/time';

/** In a route's block another bus has probably taken a trip that left longer ago than this. */
const ROUTE_BLOCK_GRACE_MS = 5 * MINUTE_MS;

export interface TripListRow {
  trip: TripSummary;
  status: TripRunRecord['status'];
}

export interface TripList {
  /** The trip to suggest; null while trips are locked or one is running, and when none is left. */
  nextTrip: TripSummary | null;
  /** Every trip except the suggested and the running one, in order of departure. */
  rows: TripListRow[];
  /** `rows` without the trips whose time passed and that this shift did not run. */
  currentRows: TripListRow[];
  doneCount: number;
}

interface TripListInput {
  trips: TripSummary[];
  runs: TripRunRecord[];
  blockKind: Block['kind'];
  nowMs: number;
  /** No trip can start. */
  isLocked: boolean;
}

/** The headsign, after the route's name where the badge can only abbreviate that. */
export function getTripTitle({ route, headsign }: Pick<TripSummary, 'route' | 'headsign'>): string {
  const isNameRedundant = isBadgeSized(route.shortName) || headsign.includes(route.shortName);
  return isNameRedundant ? headsign : `${route.shortName} · ${headsign}`;
}

export function createTripList({
  trips,
  runs,
  blockKind,
  nowMs,
  isLocked,
}: TripListInput): TripList {
  const statuses = new Map(runs.map((run) => [run.tripId, run.status]));
  const allRows = trips.map((trip): TripListRow => ({
    trip,
    status: statuses.get(trip.id) ?? 'not_started',
  }));

  /** A bus that runs late still runs its own block in order, so its trips stay due for longer. */
  function getDueUntilMs({ startsAtMs, endsAtMs }: TripSummary, index: number): number {
    if (blockKind === 'route') return startsAtMs + ROUTE_BLOCK_GRACE_MS;
    const isAfterOwnRun = statuses.has(trips[index - 1]?.id ?? '');
    return isAfterOwnRun ? endsAtMs : (startsAtMs + endsAtMs) / 2;
  }

  const dueTrips = trips.filter(
    (trip, index) => !statuses.has(trip.id) && nowMs <= getDueUntilMs(trip, index),
  );
  const lastCompletedTrip = allRows.findLast((row) => row.status === 'completed')?.trip;
  const earliestStartMs = lastCompletedTrip?.startsAtMs ?? -Infinity;
  const isRunning = runs.some((run) => run.status === 'running');
  const nextTrip =
    isRunning || isLocked ? undefined : dueTrips.find((trip) => trip.startsAtMs > earliestStartMs);

  const rows = allRows.filter((row) => row.trip !== nextTrip && row.status !== 'running');
  return {
    nextTrip: nextTrip ?? null,
    rows,
    currentRows: rows.filter((row) => row.status !== 'not_started' || dueTrips.includes(row.trip)),
    doneCount: allRows.filter((row) => row.status === 'completed').length,
  };
}
