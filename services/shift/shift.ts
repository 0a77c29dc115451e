import { Mutex } from 'async-mutex';
import { and, eq, ne } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';

import type { Block, Vehicle } from '@/api/types';
import type { Queries } from '@/database/database';
import { shifts } from '@/database/schema';
import type { DriverScope } from '@/services/driverScope';
import type { LocationAccess } from '@/services/location/locationSource';
import type { OutboxEntry } from '@/services/sync/outbox';
import { toInstant } from '@/utils/instant';

import { reviseShift, toShiftEntry, type Shift, type ShiftChanges } from './shiftRecord';

type StartShiftResult = 'started' | 'not_saved' | Exclude<LocationAccess, 'always' | 'foreground'>;

type EndShiftResult = 'ended' | 'inspection_required' | 'not_saved';

export type ShiftService = ReturnType<typeof createShiftService>;

/** `endRunningTrip` resolves to whether no trip is left running. */
export function createShiftService(scope: DriverScope, endRunningTrip: () => Promise<boolean>) {
  const { database, driver, outbox } = scope;
  const store = createStore<{ shift: Shift | null }>(() => ({ shift: null }));
  const mutex = new Mutex();
  const getShift = () => store.getState().shift;

  async function createShift(vehicle: Vehicle, block: Block | null): Promise<StartShiftResult> {
    if (getShift()) return 'started';
    const access = await scope.locationSource.requestAccess();
    if (access !== 'always' && access !== 'foreground') return access;

    const shift: Shift = {
      id: scope.createUuid(),
      driverId: driver.id,
      vehicle,
      block,
      startedAt: toInstant(scope.getNowMs()),
      endedAt: null,
      status: 'pre_trip',
      revision: 1,
    };
    const isSaved = await outbox.commit(async (queries) => {
      await queries.insert(shifts).values(shift);
      return [toShiftEntry(shift, shift.id)];
    });
    if (!isSaved) return 'not_saved';
    store.setState({ shift });
    return 'started';
  }

  /** Changes the open shift, in one transaction with the writes and entries of `work`. */
  function updateShift(
    changes: ShiftChanges,
    work: (queries: Queries) => Promise<OutboxEntry[]> = async () => [],
  ): Promise<boolean> {
    return mutex.runExclusive(async () => {
      const current = getShift();
      if (!current) return false;
      let revised = current;
      const isSaved = await outbox.commit(async (queries) => {
        const entries = await work(queries);
        revised = await reviseShift(queries, current, changes);
        return [...entries, toShiftEntry(revised, entries[0]?.itemId ?? current.id)];
      });
      if (isSaved) store.setState({ shift: revised.status === 'ended' ? null : revised });
      return isSaved;
    });
  }

  async function closeShift(): Promise<boolean> {
    if (!(await endRunningTrip())) return false;
    return updateShift({ status: 'ended', endedAt: toInstant(scope.getNowMs()) });
  }

  return {
    store,
    getShift,
    updateShift,
    /** Ends the shift without a post-trip inspection, because dispatch has closed it. */
    closeShift,

    async load() {
      const isOpen = and(eq(shifts.driverId, driver.id), ne(shifts.status, 'ended'));
      const [shift] = await database.read((queries) => queries.select().from(shifts).where(isOpen));
      store.setState({ shift: shift ?? null });
    },

    /** Asks for location access, and creates the shift only if that is at least foreground. */
    startShift(vehicle: Vehicle, block: Block | null): Promise<StartShiftResult> {
      return mutex.runExclusive(() => createShift(vehicle, block));
    },

    changeBlock: (block: Block | null) => updateShift({ block }),

    async endShift(): Promise<EndShiftResult> {
      if (getShift()?.status !== 'post_trip') return 'inspection_required';
      return (await closeShift()) || !getShift() ? 'ended' : 'not_saved';
    },
  };
}
