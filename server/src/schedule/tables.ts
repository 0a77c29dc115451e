import {
  boolean,
  date,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { agencies } from '../agencies/tables.js';
import {
  createAgencyIdColumn,
  createAgencyKeyAndPolicy,
  createAgencyPolicy,
  createInsertionTimeColumn,
} from '../database/columns.js';
import type { Point } from '../geometry/line.js';

// An import replaces all of an agency's rows in these tables at once, so nothing refers to them by
// foreign key. A column that ends in S holds seconds since the start of the service day.

export interface PatternStop {
  stopId: string;
  name: string;
  lat: number;
  lon: number;
}

/** Offsets count from the trip's start. A tuple, because a feed has millions of them. */
export type StoredStopTime = [
  seq: number,
  arrivalOffsetS: number,
  departureOffsetS: number,
  isTimepoint: boolean,
];

export const feeds = pgTable(
  'feeds',
  {
    agencyId: createAgencyIdColumn()
      .primaryKey()
      .references(() => agencies.id),
    /** The zone that the feed's times are written in, which need not be the agency's. */
    timezone: text().notNull(),
    importedAt: createInsertionTimeColumn(),
  },
  (table) => [createAgencyPolicy(table.agencyId)],
);

export const routes = pgTable(
  'routes',
  {
    agencyId: createAgencyIdColumn(),
    id: text().notNull(),
    shortName: text().notNull(),
    longName: text().notNull(),
    color: text().notNull(),
  },
  createAgencyKeyAndPolicy,
);

export const calendars = pgTable(
  'calendars',
  {
    agencyId: createAgencyIdColumn(),
    serviceId: text().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    /** ISO weekdays: Monday is 1. */
    weekdays: integer().array().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.agencyId, table.serviceId] }),
    createAgencyPolicy(table.agencyId),
  ],
);

export const calendarExceptions = pgTable(
  'calendar_exceptions',
  {
    agencyId: createAgencyIdColumn(),
    date: date().notNull(),
    serviceId: text().notNull(),
    isAdded: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.agencyId, table.date, table.serviceId] }),
    createAgencyPolicy(table.agencyId),
  ],
);

export const shapes = pgTable(
  'shapes',
  {
    agencyId: createAgencyIdColumn(),
    /** A hash of the points. */
    id: text().notNull(),
    points: json().$type<Point[]>().notNull(),
  },
  createAgencyKeyAndPolicy,
);

/** A shape and a list of stops, shared by every trip that follows them. */
export const patterns = pgTable(
  'patterns',
  {
    agencyId: createAgencyIdColumn(),
    /** A hash of the other columns, so it is the same after a re-import that changes neither. */
    id: text().notNull(),
    shapeId: text(),
    stops: json().$type<PatternStop[]>().notNull(),
  },
  createAgencyKeyAndPolicy,
);

/** One row per departure: a frequency-based GTFS trip has many. */
export const trips = pgTable(
  'trips',
  {
    agencyId: createAgencyIdColumn(),
    gtfsTripId: text().notNull(),
    startS: integer().notNull(),
    endS: integer().notNull(),
    serviceId: text().notNull(),
    blockId: text().notNull(),
    routeId: text().notNull(),
    headsign: text().notNull(),
    patternId: text().notNull(),
    /** In the order of the pattern's stops. */
    stopTimes: json().$type<StoredStopTime[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.agencyId, table.gtfsTripId, table.startS] }),
    index('trips_block_index').on(table.agencyId, table.blockId, table.serviceId),
    createAgencyPolicy(table.agencyId),
  ],
);

/** The totals of a block's trips on one service, so that listing blocks reads no trips. */
export const blockServices = pgTable(
  'block_services',
  {
    agencyId: createAgencyIdColumn(),
    blockId: text().notNull(),
    serviceId: text().notNull(),
    name: text().notNull(),
    kind: text({ enum: ['vehicle', 'route'] }).notNull(),
    startS: integer().notNull(),
    endS: integer().notNull(),
    tripCount: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.agencyId, table.blockId, table.serviceId] }),
    createAgencyPolicy(table.agencyId),
  ],
);
