import { createStore } from 'zustand/vanilla';

import { isRefusedWith } from '@/api/http';
import type { Block } from '@/api/types';
import type { DriverScope } from '@/services/driverScope';
import type { ShiftService } from '@/services/shift/shift';
import { coalesceCalls } from '@/utils/async';

import { createTripCache, summarizeTrip, type TripSummary } from './tripCache';

export interface ScheduleState {
  /** The trips of the shift's block, in order of departure. */
  trips: TripSummary[];
  /** Cached `trips` are shown in every status. */
  status: 'loading' | 'ready' | 'failed';
}

const toBlockKey = (block: Block) => `${block.serviceDate}/${block.id}`;

export type ScheduleService = ReturnType<typeof createScheduleService>;

/** Downloads a block's trips and guidance, so that they run with no signal. */
export function createScheduleService(scope: DriverScope, shiftService: ShiftService) {
  const store = createStore<ScheduleState>(() => ({ trips: [], status: 'loading' }));
  const cache = createTripCache(scope.database, scope.driver.id);
  const prefetchedBlockKeys = new Set<string>();
  const getBlock = () => shiftService.getShift()?.block ?? null;
  let completeBlock: Block | null = null;

  async function downloadTrips(block: Block): Promise<TripSummary[] | null> {
    const result = await scope.api.getTrips(block);
    const isSaved = result.isOk && (await cache.replaceTrips(block, result.data));
    return isSaved ? result.data.map(summarizeTrip) : null;
  }

  /** Resolves to false if any guidance is worth asking for again. */
  async function downloadGuidance(trips: TripSummary[]): Promise<boolean> {
    const tripIdsByPattern = new Map(trips.map((trip) => [trip.patternId, trip.id]));
    let isComplete = true;
    for (const [patternId, tripId] of tripIdsByPattern) {
      const result = await scope.api.getGuidance(tripId);
      if (!result.isOk && result.failure.kind === 'unreachable') return false;
      if (result.isOk) isComplete &&= await cache.writeGuidance(patternId, result.data);
      else if (isRefusedWith(result, 503)) isComplete = false;
    }
    return isComplete;
  }

  /** Downloads whatever the shift's block still lacks. */
  const completeDownload = coalesceCalls(async () => {
    const block = getBlock();
    if (!block || block === completeBlock) return;
    const trips = await downloadTrips(block);
    if (block !== getBlock()) return;
    store.setState(trips ? { trips, status: 'ready' } : { status: 'failed' });
    if (trips && (await downloadGuidance(trips))) completeBlock = block;
  });

  return {
    store,
    completeDownload,
    readTripPlan: cache.readTripPlan,

    /** Shows the cached trips of the shift's block. */
    async load() {
      const block = getBlock();
      const trips = block ? await cache.readTrips(block) : [];
      if (block === getBlock()) store.setState({ trips, status: block ? 'loading' : 'ready' });
    },

    /** Downloads the shift's block again, as after a schedule change. */
    async refreshTrips() {
      completeBlock = null;
      if (store.getState().status === 'failed') store.setState({ status: 'loading' });
      await completeDownload();
    },

    /** Downloads a block ahead of its shift, so that the shift can start offline. */
    async prefetchBlock(block: Block) {
      const key = toBlockKey(block);
      if (prefetchedBlockKeys.has(key)) return;
      prefetchedBlockKeys.add(key);
      const trips = await downloadTrips(block);
      if (!trips || !(await downloadGuidance(trips))) prefetchedBlockKeys.delete(key);
    },
  };
}
