import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type {
  Block,
  CountEventRecord,
  Defect,
  Guidance,
  InspectionRecord,
  Message,
  ShiftRecord,
  SyncRecord,
  Trip,
  TripRunRecord,
  Vehicle,
} from '@/api/types';

import type {
  IncidentDraft,
  InspectionDraft,
  Photo,
  StoredAlert,
  TripWithoutShape,
} from './documents';

const json = <Value>() => text({ mode: 'json' }).$type<Value>();
const flag = () => integer({ mode: 'boolean' }).notNull();

/** Small values by key, such as the device's preferences. */
export const settings = sqliteTable('settings', {
  key: text().primaryKey(),
  value: json<unknown>().notNull(),
});

export const shifts = sqliteTable('shifts', {
  id: text().primaryKey(),
  driverId: text().notNull(),
  vehicle: json<Vehicle>().notNull(),
  block: json<Block>(),
  startedAt: text().notNull(),
  endedAt: text(),
  status: text().$type<ShiftRecord['status']>().notNull(),
  revision: integer().notNull(),
});

/** Pruning a shift deletes its rows. */
const shiftReference = () =>
  text()
    .notNull()
    .references(() => shifts.id, { onDelete: 'cascade' });

/** A shift with unsent rows cannot be deleted. */
const unsentShiftReference = () =>
  text()
    .notNull()
    .references(() => shifts.id, { onDelete: 'restrict' });

export const inspections = sqliteTable('inspections', {
  id: text().primaryKey(),
  shiftId: shiftReference(),
  record: json<InspectionRecord>().notNull(),
});

export const inspectionDrafts = sqliteTable(
  'inspection_drafts',
  {
    shiftId: shiftReference(),
    kind: text().$type<InspectionRecord['kind']>().notNull(),
    draft: json<InspectionDraft>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.shiftId, table.kind] })],
);

/** Out-of-service vehicles. Unlike other rows, these apply to every driver of the agency. */
export const vehicleLocks = sqliteTable('vehicle_locks', {
  vehicleId: text().primaryKey(),
  agencyId: text().notNull(),
  /** Set when the failed inspection was made on this device. */
  inspectionId: text(),
  defects: json<Defect[]>().notNull(),
});

export const tripRuns = sqliteTable('trip_runs', {
  id: text().primaryKey(),
  shiftId: shiftReference(),
  tripId: text(),
  routeShortName: text(),
  headsign: text(),
  startedAt: text().notNull(),
  endedAt: text(),
  status: text().$type<TripRunRecord['status']>().notNull(),
  revision: integer().notNull(),
});

const tripRunReference = () => text().references(() => tripRuns.id, { onDelete: 'cascade' });

/** The running trip's own copy of its stops, shape and guidance. */
export const tripRunPlans = sqliteTable('trip_run_plans', {
  tripRunId: tripRunReference().primaryKey(),
  trip: json<Trip>().notNull(),
  guidance: json<Guidance>(),
});

/** Separate from the plan, which is large, because it is rewritten every few seconds. */
export const trackerStates = sqliteTable('tracker_states', {
  tripRunId: tripRunReference().primaryKey(),
  state: json<unknown>().notNull(),
});

export const stopEvents = sqliteTable(
  'stop_events',
  {
    id: text().notNull(),
    tripRunId: tripRunReference().notNull(),
    seq: integer().notNull(),
    stopId: text().notNull(),
    scheduledDepartureAt: text().notNull(),
    arrivedAt: text(),
    departedAt: text(),
    revision: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.tripRunId, table.seq] })],
);

export const countEvents = sqliteTable(
  'count_events',
  {
    id: text().primaryKey(),
    tripRunId: tripRunReference().notNull(),
    stopId: text(),
    seq: integer(),
    kind: text().$type<CountEventRecord['kind']>().notNull(),
    fareCode: text(),
    delta: integer().$type<CountEventRecord['delta']>().notNull(),
    recordedAt: text().notNull(),
  },
  (table) => [index('count_events_by_run').on(table.tripRunId)],
);

export const messages = sqliteTable('messages', {
  id: text().primaryKey(),
  shiftId: shiftReference(),
  direction: text().$type<Message['direction']>().notNull(),
  body: text().notNull(),
  sentAt: text().notNull(),
  state: text().$type<'queued' | Message['state']>().notNull(),
});

/** Each driver's latest alert, until they close it. */
export const alerts = sqliteTable('alerts', {
  driverId: text().primaryKey(),
  alert: json<StoredAlert>().notNull(),
});

export const incidentReports = sqliteTable('incident_reports', {
  id: text().primaryKey(),
  shiftId: shiftReference(),
  draft: json<IncidentDraft>().notNull(),
  isSubmitted: flag(),
});

/** Every photo file on the device, so that pruning a shift can delete them. */
export const photoFiles = sqliteTable('photo_files', {
  fileName: text().primaryKey(),
  shiftId: shiftReference(),
});

export type OutboxRecord = SyncRecord | { type: 'photo'; data: Photo };

export const outbox = sqliteTable(
  'outbox',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    driverId: text().notNull(),
    shiftId: unsentShiftReference(),
    /** Rows of one action of the driver share an `itemId`; automatic records have none. */
    itemId: text(),
    type: text().$type<OutboxRecord['type']>().notNull(),
    record: json<OutboxRecord>().notNull(),
    /** The server lacks the record's parent; the row is left out until the next poll. */
    isDeferred: flag().default(false),
    rejectionReason: text(),
  },
  (table) => [
    index('outbox_by_driver').on(table.driverId),
    // Covers the queue summary, so that it never reads the records.
    index('outbox_by_type').on(table.driverId, table.type, table.rejectionReason, table.itemId),
  ],
);

/** Samples that the server does not have yet. */
export const positionSamples = sqliteTable(
  'position_samples',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    driverId: text().notNull(),
    shiftId: unsentShiftReference(),
    id: text().notNull(),
    tripRunId: text(),
    lat: real().notNull(),
    lon: real().notNull(),
    speedMps: real(),
    bearing: real(),
    accuracyM: real().notNull(),
    isInaccurate: flag(),
    recordedAt: text().notNull(),
    rejectionReason: text(),
  },
  (table) => [index('position_samples_by_driver').on(table.driverId, table.rejectionReason)],
);

export const cachedTrips = sqliteTable(
  'cached_trips',
  {
    driverId: text().notNull(),
    id: text().notNull(),
    blockId: text().notNull(),
    serviceDate: text().notNull(),
    patternId: text().notNull(),
    trip: json<TripWithoutShape>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.driverId, table.id] })],
);

/** The shape and guidance that a block's trips share. */
export const cachedPatterns = sqliteTable(
  'cached_patterns',
  {
    driverId: text().notNull(),
    id: text().notNull(),
    shape: json<Trip['shape']>().notNull(),
    guidance: json<Guidance>(),
  },
  (table) => [primaryKey({ columns: [table.driverId, table.id] })],
);
