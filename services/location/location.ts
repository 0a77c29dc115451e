import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { positionSamples } from '@/database/schema';
import type { DriverScope } from '@/services/driverScope';
import type { ShiftService } from '@/services/shift/shift';
import { MAX_USABLE_ACCURACY_M, type Fix } from '@/services/tracking/fix';
import type { TripService } from '@/services/trip/trip';
import { coalesceCalls } from '@/utils/async';
import { toInstant } from '@/utils/instant';

import type { LocationAccess } from './locationSource';
import { isSampleDue, isSuperseded } from './sampling';

export interface LocationState {
  /** Null until it has been read. */
  access: LocationAccess | null;
  /** The shift's latest fix. */
  fix: Fix | null;
  /** When `fix` arrived, by the device's clock, which the fix's own timestamp may not follow. */
  receivedAtMs: number;
}

export type LocationService = ReturnType<typeof createLocationService>;

/** Collects location while a shift is open, and at no other time. */
export function createLocationService(scope: DriverScope, shift: ShiftService, trip: TripService) {
  const { locationSource } = scope;
  const store = createStore<LocationState>(() => ({ access: null, fix: null, receivedAtMs: 0 }));
  const mutex = new Mutex();
  let lastSample: Fix | null = null;
  let isStopped = false;
  const getShiftId = () => (isStopped ? undefined : shift.getShift()?.id);

  async function saveSample({ timestampMs, ...reading }: Fix, shiftId: string) {
    const sample = {
      ...reading,
      id: scope.createUuid(),
      driverId: scope.driver.id,
      shiftId,
      tripRunId: trip.store.getState().run?.id ?? null,
      isInaccurate: reading.accuracyM > MAX_USABLE_ACCURACY_M,
      recordedAt: toInstant(timestampMs),
    };
    await scope.outbox.commit(async (queries) => {
      await queries.insert(positionSamples).values(sample);
      return trip.writeCurrentProgress(queries);
    });
  }

  async function recordFix(fix: Fix) {
    const shiftId = getShiftId();
    if (!shiftId) return;
    const isNewest = !isSuperseded(fix, store.getState().fix);
    if (isNewest) store.setState({ fix, receivedAtMs: scope.getNowMs() });
    // The tracker gets the others too: they may show that the newest one was dated ahead.
    await trip.applyFix(fix);
    if (!isNewest || !isSampleDue(fix, lastSample, trip.store.getState().run !== null)) return;
    lastSample = fix;
    await saveSample(fix, shiftId);
  }

  /** Reads the access again, and starts or stops updates to match the shift. */
  const refreshUpdates = coalesceCalls(async () => {
    if (getShiftId()) {
      // Fails without access, and on Android in the background; the next foreground repeats it.
      await locationSource.startUpdates().catch(() => {});
    } else {
      lastSample = null;
      store.setState({ fix: null });
      await locationSource.stopUpdates();
    }
    store.setState({ access: await locationSource.getAccess() });
  });

  return {
    store,
    refreshUpdates,

    /** Records one batch at a time, since handlers overlap. Resolves to whether it took a sample. */
    recordFixes(fixes: Fix[]): Promise<boolean> {
      const orderedFixes = [...fixes].sort((left, right) => left.timestampMs - right.timestampMs);
      return mutex.runExclusive(async () => {
        const previousSample = lastSample;
        for (const fix of orderedFixes) await recordFix(fix);
        return lastSample !== previousSample;
      });
    },

    async requestAccess(): Promise<LocationAccess> {
      const access = await locationSource.requestAccess();
      await refreshUpdates();
      return access;
    },

    stop() {
      isStopped = true;
      return refreshUpdates();
    },
  };
}
