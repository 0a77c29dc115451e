import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';

import type { IncidentDraft } from '@/database/documents';
import { incidentReports, shifts } from '@/database/schema';
import type { DriverScope } from '@/services/driverScope';
import type { LocationService } from '@/services/location/location';
import { findNearStopName } from '@/services/location/nearStop';
import { toPhotoEntries } from '@/services/photos/photos';
import type { ShiftService } from '@/services/shift/shift';
import type { QueueSummary } from '@/services/sync/queueSummary';
import type { TripService } from '@/services/trip/trip';
import { toInstant } from '@/utils/instant';

import { incidentFormSchema } from './incidentForm';

export type IncidentReport = typeof incidentReports.$inferSelect;

/** A report stays queued until its photos are uploaded too. */
export function getReportState(report: IncidentReport, { unsentDocuments }: QueueSummary) {
  if (!report.isSubmitted) return 'draft';
  const unsent = unsentDocuments[report.id];
  if (!unsent) return 'uploaded';
  return unsent.isRejected ? 'rejected' : 'queued';
}

interface IncidentCollaborators {
  shift: ShiftService;
  trip: TripService;
  location: LocationService;
}

export function createIncidentsService(scope: DriverScope, collaborators: IncidentCollaborators) {
  const { database } = scope;
  const { shift, trip, location } = collaborators;
  /** `reports` are the driver's reports on this device, newest first. */
  const store = createStore<{ reports: IncidentReport[] }>(() => ({ reports: [] }));
  const isDraft = eq(incidentReports.isSubmitted, false);

  async function load() {
    const reports = await database.read((queries) =>
      queries
        .select(getTableColumns(incidentReports))
        .from(incidentReports)
        .innerJoin(shifts, eq(shifts.id, incidentReports.shiftId))
        .where(eq(shifts.driverId, scope.driver.id))
        .orderBy(sql`${incidentReports}.rowid desc`),
    );
    store.setState({ reports });
  }

  /** Stores `report` unless it has been submitted, and resolves to whether it was stored. */
  async function writeReport(report: IncidentReport): Promise<boolean> {
    const { id, shiftId, draft, isSubmitted } = report;
    const { type, occurredAt, lat, lon, description, photos } = draft;
    const isSaved = await scope.outbox.commit(async (queries) => {
      const changedRows = await queries
        .insert(incidentReports)
        .values(report)
        .onConflictDoUpdate({ target: incidentReports.id, set: report, setWhere: isDraft })
        .returning({ id: incidentReports.id });
      if (!isSubmitted || !type || changedRows.length === 0) return [];
      const photoIds = photos.map((photo) => photo.id);
      const data = { id, shiftId, type, occurredAt, lat, lon, description, photoIds };
      return [
        { shiftId, itemId: id, record: { type: 'incident', data } },
        ...toPhotoEntries(photos, shiftId, id),
      ];
    });
    await load();
    return isSaved;
  }

  return {
    store,
    load,

    /** Returns an unsaved report with the current time and position, or null outside a shift. */
    createReport(): IncidentReport | null {
      const shiftId = shift.getShift()?.id;
      if (!shiftId) return null;
      const { fix } = location.store.getState();
      const draft: IncidentDraft = {
        type: null,
        occurredAt: toInstant(scope.getNowMs()),
        lat: fix?.lat ?? null,
        lon: fix?.lon ?? null,
        nearStopName: findNearStopName(fix, trip.store.getState().run?.trip?.stopTimes),
        description: '',
        photos: [],
      };
      return { id: scope.createUuid(), shiftId, draft, isSubmitted: false };
    },

    saveDraft: (report: IncidentReport) => writeReport({ ...report, isSubmitted: false }),

    async submitReport(report: IncidentReport): Promise<'submitted' | 'incomplete' | 'not_saved'> {
      const draft = incidentFormSchema.safeParse(report.draft).data;
      if (!draft) return 'incomplete';
      return (await writeReport({ ...report, draft, isSubmitted: true }))
        ? 'submitted'
        : 'not_saved';
    },

    async deleteDraft(reportId: string) {
      await database.write((queries) =>
        queries.delete(incidentReports).where(and(eq(incidentReports.id, reportId), isDraft)),
      );
      await load();
    },
  };
}
