import {
  bigint,
  boolean,
  index,
  integer,
  pgSchema,
  pgTable,
  text,
  unique,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import { agencies } from '../agencies/tables.js';
import {
  createAgencyForeignKey,
  createAgencyIdColumn,
  createAgencyKeyAndPolicy,
  createAgencyPolicy,
  createInsertionTimeColumn,
  instant,
} from '../database/columns.js';

export const MAX_EMPLOYEE_ID_LENGTH = 64;
export const MAX_DISPLAY_NAME_LENGTH = 200;

export const users = pgTable(
  'users',
  {
    agencyId: createAgencyIdColumn().references(() => agencies.id),
    id: uuid().notNull().defaultRandom(),
    employeeId: varchar({ length: MAX_EMPLOYEE_ID_LENGTH }).notNull(),
    /** See `normalizeEmployeeId`. */
    normalizedEmployeeId: text().notNull(),
    displayName: varchar({ length: MAX_DISPLAY_NAME_LENGTH }).notNull(),
    role: text({ enum: ['driver', 'dispatcher'] }).notNull(),
    passwordHash: text().notNull(),
    mustSetPassword: boolean().notNull().default(true),
    isActive: boolean().notNull().default(true),
    createdAt: createInsertionTimeColumn(),
  },
  (table) => [
    ...createAgencyKeyAndPolicy(table),
    // The employee ID leads, because login looks it up before the agency is known.
    unique('users_employee_id_unique').on(table.normalizedEmployeeId, table.agencyId),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    agencyId: createAgencyIdColumn(),
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid().notNull(),
    /** Counts refresh token rotations. */
    generation: integer().notNull().default(0),
    createdAt: createInsertionTimeColumn(),
    revokedAt: instant(),
  },
  (table) => [
    createAgencyPolicy(table.agencyId),
    createAgencyForeignKey('sessions_user_fk', [table.agencyId, table.userId], users),
    index('sessions_user_index').on(table.agencyId, table.userId),
  ],
);

/** Holds what belongs to no agency. The restricted role has no access to it. */
export const internalSchema = pgSchema('internal');

/** The store of rate-limiter-flexible, which fixes these columns and their order. */
export const loginAttempts = internalSchema.table('login_attempts', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
