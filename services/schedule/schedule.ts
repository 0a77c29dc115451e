import { createStore } from 'zustand/vanilla';

import { isRefusedWith } from '@/api/http';
import type { Block } from '@/api/types';
import type { DriverScope } from '@/services/driverScope';
import type { ShiftService } from '@/services/shift/shift';
import { coalesceCalls } from '@/utils/async';

import { createTripCache, summarizeTrip, type TripSummary } from './tripCache';

interface ScheduleState {
  /** The trips of the shift's block, in order of departure. */
  trips: TripSummary[];
  /** Cached `trips` are shown in every status. */
  status: 'loading' | 'ready' | 'failed';
}

/** For each pattern whose guidance is still to be downloaded, the ID of one of its trips. */
type PendingGuidance = Map<string, string>;

const toPendingGuidance = (trips: TripSummary[]): PendingGuidance =>
  new Map(trips.map((trip) => [trip.patternId, trip.id]));

const toBlockKey = (block: Block) => `${block.serviceDate}/${block.id}`;

export type ScheduleService = ReturnType<typeof createScheduleService>;

/** Downloads a block's trips and guidance, so that they run with no signal. */
export function createScheduleService(scope: DriverScope, shiftService: ShiftService) {
  const store = createStore<ScheduleState>(() => ({ trips: [], status: 'loading' }));
  const cache = createTripCache(scope.database, scope.driver.id);
  const prefetchedBlockKeys = new Set<string>();
  const getBlock = () => shiftService.getShift()?.block ?? null;
  /** Null until the trips of the shift's block have been downloaded. */
  let pendingGuidance: PendingGuidance | null = null;

  async function downloadTrips(block: Block): Promise<TripSummary[] | null> {
    const result = await scope.api.getTrips(block);
    const isSaved = result.isOk && (await cache.replaceTrips(block, result.data));
    return isSaved ? result.data.map(summarizeTrip) : null;
  }

  /** Leaves in `pending` only the patterns that are worth asking for again. */
  async function downloadGuidance(pending: PendingGuidance) {
    for (const [patternId, tripId] of [...pending]) {
      const result = await scope.api.getGuidance(tripId);
      const isUnreachable = !result.isOk && result.failure.kind === 'unreachable';
      const isSettled = result.isOk
        ? await cache.writeGuidance(patternId, result.data)
        : !isUnreachable && !isRefusedWith(result, 503);
      // Inserting it again moves it last, so a pattern that always fails holds up no other.
      pending.delete(patternId);
      if (!isSettled) pending.set(patternId, tripId);
      if (isUnreachable) return;
    }
  }

  /** Downloads whatever the shift's block still lacks. */
  const completeDownload = coalesceCalls(async () => {
    const block = getBlock();
    if (!block) return;
    if (!pendingGuidance) {
      const trips = await downloadTrips(block);
      if (block !== getBlock()) return;
      if (!trips) return store.setState({ status: 'failed' });
      pendingGuidance = toPendingGuidance(trips);
      store.setState({ trips, status: 'ready' });
    }
    await downloadGuidance(pendingGuidance);
  });

  return {
    store,
    completeDownload,
    readTripPlan: cache.readTripPlan,

    /** Shows the cached trips of the shift's block, until `completeDownload` replaces them. */
    async load() {
      const block = getBlock();
      const trips = block ? await cache.readTrips(block) : [];
      if (block !== getBlock()) return;
      pendingGuidance = null;
      store.setState({ trips, status: block ? 'loading' : 'ready' });
    },

    /** Downloads the shift's block again, as after a schedule change. */
    async refreshTrips() {
      pendingGuidance = null;
      if (store.getState().status === 'failed') store.setState({ status: 'loading' });
      await completeDownload();
    },

    /** Downloads a block ahead of its shift, so that the shift can start offline. */
    async prefetchBlock(block: Block) {
      const key = toBlockKey(block);
      if (prefetchedBlockKeys.has(key)) return;
      prefetchedBlockKeys.add(key);
      const trips = await downloadTrips(block);
      const pending = toPendingGuidance(trips ?? []);
      await downloadGuidance(pending);
      if (!trips || pending.size > 0) prefetchedBlockKeys.delete(key);
    },
  };
}
