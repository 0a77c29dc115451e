import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { Assignment, Block } from '@/api/types';
import { createSetting } from '@/database/settings';
import type { DriverScope } from '@/services/driverScope';
import type { ShiftService } from '@/services/shift/shift';

import type { ScheduleService } from './schedule';

const NEXT_DAY_LEAD_TIME_MS = 2 * 3_600_000;

/** At midnight the next day's assignment appears, and must not replace a night shift's block. */
export function shouldSwitchBlock(current: Block | null, assigned: Block, nowMs: number): boolean {
  if (!current) return true;
  if (current.serviceDate === assigned.serviceDate) return current.id !== assigned.id;
  return Date.parse(assigned.startsAt) - nowMs <= NEXT_DAY_LEAD_TIME_MS;
}

export function createAssignmentsService(
  scope: DriverScope,
  shiftService: ShiftService,
  schedule: ScheduleService,
) {
  /** `assignments` is the latest response, or null before the first. */
  const store = createStore<{ assignments: Assignment[] | null }>(() => ({ assignments: null }));
  const newestId = createSetting<string>(scope.database, `newestAssignment:${scope.driver.id}`);
  // One request at a time: an overtaken response would move the shift back to its old block.
  const mutex = new Mutex();

  async function requestAssignments() {
    const shiftIdBefore = shiftService.getShift()?.id;
    const result = await scope.api.getAssignments();
    if (!result.isOk) return result;
    store.setState({ assignments: result.data });
    const [newest] = result.data;
    if (!newest) return result;
    if (!shiftService.getShift()) void schedule.prefetchBlock(newest.block);
    if (newest.id === (await newestId.readValue())) return result;

    await newestId.writeValue(newest.id);
    const shift = shiftService.getShift();
    const isSwitch =
      shift !== null &&
      shift.id === shiftIdBefore &&
      shouldSwitchBlock(shift.block, newest.block, scope.getNowMs());
    if (isSwitch && (await shiftService.changeBlock(newest.block))) {
      scope.notices.publishNotice({ type: 'assignment', blockName: newest.block.name });
    }
    return result;
  }

  return {
    store,
    /** Fetches the driver's assignments, and moves an open shift to one that is new. */
    fetchAssignments: () => mutex.runExclusive(requestAssignments),
  };
}
