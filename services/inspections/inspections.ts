import { Mutex } from 'async-mutex';
import { and, eq, sql } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';

import type { ChecklistItem, InspectionRecord } from '@/api/types';
import type { InspectionDraft } from '@/database/documents';
import { inspectionDrafts, inspections } from '@/database/schema';
import type { DriverScope } from '@/services/driverScope';
import { toPhotoEntries } from '@/services/photos/photos';
import type { ShiftService } from '@/services/shift/shift';
import { toInstant } from '@/utils/instant';

import { readInspectionForm } from './inspectionForm';
import {
  readLocks,
  reconcileLocks,
  selectUnsentLocks,
  writeLock,
  type VehicleLocks,
} from './vehicleLocks';

export type InspectionKind = InspectionRecord['kind'];
export type TripBlocker = 'vehicle_locked' | 'inspection_required';
type SubmitInspectionResult = 'passed' | 'out_of_service' | 'incomplete' | 'not_saved';

interface InspectionsState {
  /** The shift's latest inspection of each kind. */
  pre: InspectionRecord | null;
  post: InspectionRecord | null;
  vehicleLocks: VehicleLocks;
  /** Why no trip can start, or null if one can. */
  tripBlocker: TripBlocker | null;
}

const toResult = ({ passed }: InspectionRecord) => (passed ? 'passed' : 'out_of_service');

export type InspectionsService = ReturnType<typeof createInspectionsService>;

export function createInspectionsService(scope: DriverScope, shiftService: ShiftService) {
  const { database, driver } = scope;
  const store = createStore<InspectionsState>(() => ({
    pre: null,
    post: null,
    vehicleLocks: {},
    tripBlocker: 'inspection_required',
  }));
  const mutex = new Mutex();
  const matchDraft = (shiftId: string, kind: InspectionKind) =>
    and(eq(inspectionDrafts.shiftId, shiftId), eq(inspectionDrafts.kind, kind));

  async function load() {
    const shift = shiftService.getShift();
    const { rows, vehicleLocks } = await database.read(async (queries) => ({
      vehicleLocks: await readLocks(queries, driver.agencyId),
      rows: await queries
        .select()
        .from(inspections)
        .where(eq(inspections.shiftId, shift?.id ?? ''))
        .orderBy(sql`rowid desc`),
    }));
    const findLatest = (kind: InspectionKind) =>
      rows.find(({ record }) => record.kind === kind)?.record ?? null;
    const pre = findLatest('pre');
    const isLocked = shift !== null && shift.vehicle.id in vehicleLocks;
    const tripBlocker = isLocked ? 'vehicle_locked' : pre ? null : 'inspection_required';
    store.setState({ pre, post: findLatest('post'), vehicleLocks, tripBlocker });
  }

  async function saveInspection(
    kind: InspectionKind,
    draft: InspectionDraft,
    items: ChecklistItem[],
  ): Promise<SubmitInspectionResult> {
    const shift = shiftService.getShift();
    const form = readInspectionForm(draft, items);
    if (!shift || !form) return 'incomplete';
    const { pre, post } = store.getState();
    const submitted = kind === 'pre' ? pre : shift.status === 'post_trip' && post;
    if (submitted) return toResult(submitted);

    const { photos, criticalDefects: defects, ...readings } = form;
    const id = scope.createUuid();
    const shiftId = shift.id;
    const submittedAt = toInstant(scope.getNowMs());
    const record = { id, shiftId, kind, ...readings, submittedAt, passed: defects.length === 0 };

    const status = kind === 'pre' ? 'active' : 'post_trip';
    const isSaved = await shiftService.updateShift({ status }, async (queries) => {
      await queries.insert(inspections).values({ id, shiftId, record });
      await queries.delete(inspectionDrafts).where(matchDraft(shiftId, kind));
      if (!record.passed) {
        const lock = { vehicleId: shift.vehicle.id, agencyId: driver.agencyId, defects };
        await writeLock(queries, { ...lock, inspectionId: id });
      }
      return [
        { shiftId, itemId: id, record: { type: 'inspection', data: record } },
        ...toPhotoEntries(photos, shiftId, id),
      ];
    });
    if (!isSaved) return 'not_saved';
    await load();
    return toResult(record);
  }

  return {
    store,
    load,

    /** A repeated submit returns the first one's result and stores nothing. */
    submitInspection(kind: InspectionKind, draft: InspectionDraft, items: ChecklistItem[]) {
      return mutex.runExclusive(() => saveInspection(kind, draft, items));
    },

    async readDraft(kind: InspectionKind): Promise<InspectionDraft | null> {
      const isDraft = matchDraft(shiftService.getShift()?.id ?? '', kind);
      const [row] = await database.read((queries) =>
        queries.select().from(inspectionDrafts).where(isDraft),
      );
      return row?.draft ?? null;
    },

    async saveDraft(kind: InspectionKind, draft: InspectionDraft) {
      const shiftId = shiftService.getShift()?.id;
      if (!shiftId) return;
      const target = [inspectionDrafts.shiftId, inspectionDrafts.kind];
      await database.write((queries) =>
        queries
          .insert(inspectionDrafts)
          .values({ shiftId, kind, draft })
          .onConflictDoUpdate({ target, set: { draft } }),
      );
    },

    /** A rejected inspection does not count: no upload can deliver it. */
    async hasUnsentCriticalFailure(): Promise<boolean> {
      const locks = await database.read(selectUnsentLocks);
      return locks.some((lock) => lock.driverId === driver.id && lock.rejectionReason === null);
    },

    /** Takes the list from a sync response, which is read after that request's records. */
    async applyOutOfServiceIds(vehicleIds: string[]) {
      const before = store.getState();
      const isUnchanged =
        vehicleIds.length === Object.keys(before.vehicleLocks).length &&
        vehicleIds.every((vehicleId) => vehicleId in before.vehicleLocks);
      if (isUnchanged) return;
      await database.write((queries) => reconcileLocks(queries, driver.agencyId, vehicleIds));
      await load();
      const vehicle = shiftService.getShift()?.vehicle;
      const { vehicleLocks } = store.getState();
      if (vehicle && vehicle.id in before.vehicleLocks && !(vehicle.id in vehicleLocks)) {
        scope.notices.publishNotice({ type: 'vehicle_cleared', fleetNumber: vehicle.fleetNumber });
      }
    },
  };
}
