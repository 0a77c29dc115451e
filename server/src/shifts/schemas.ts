import { z } from 'zod';
import { pageQuerySchema } from '../http/pagination.js';
import { idSchema, instantSchema, revisionSchema, scheduleTextSchema } from '../http/schemas.js';
import { shifts } from './tables.js';

export const shiftStatusSchema = z.enum(shifts.status.enumValues);

export const shiftRecordSchema = z
  .object({
    id: idSchema,
    vehicleId: idSchema,
    blockId: scheduleTextSchema.nullable(),
    startedAt: instantSchema,
    endedAt: instantSchema.nullable(),
    status: shiftStatusSchema,
    revision: revisionSchema,
  })
  .meta({ id: 'ShiftRecord' });
export type ShiftRecord = z.infer<typeof shiftRecordSchema>;

/** Who and which vehicle: sent with everything that dispatch reads about a shift. */
export const shiftContextShape = {
  driverId: idSchema,
  driverName: z.string(),
  vehicleId: idSchema,
  fleetNumber: z.string(),
};

export const shiftSchema = z
  .object({
    ...shiftRecordSchema.shape,
    ...shiftContextShape,
    agencyId: idSchema,
    status: shiftStatusSchema.describe("The device's status, or ended once dispatch has closed it"),
    receivedAt: instantSchema,
    closedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Shift' });
export type Shift = z.infer<typeof shiftSchema>;

const shiftSummarySchema = z
  .object({
    trips: z.int().describe('Trip runs that ended, completed or abandoned'),
    boardings: z.int(),
    alightings: z.int(),
    fares: z.array(z.object({ code: z.string(), count: z.int() })),
    reports: z.int().describe('Incident reports'),
  })
  .meta({ id: 'ShiftSummary' });
export type ShiftSummary = z.infer<typeof shiftSummarySchema>;

export const dispatchShiftSchema = z
  .object({ ...shiftSchema.shape, summary: shiftSummarySchema })
  .meta({ id: 'DispatchShift' });

export const shiftListQuerySchema = pageQuerySchema.extend({
  driverId: idSchema.optional(),
  vehicleId: idSchema.optional(),
  state: z.enum(['open', 'ended']).optional(),
});
export type ShiftListQuery = z.infer<typeof shiftListQuerySchema>;

/** Filters for a list of records that belong to shifts. */
export const shiftRecordListQuerySchema = pageQuerySchema.extend({ shiftId: idSchema.optional() });
export type ShiftRecordListQuery = z.infer<typeof shiftRecordListQuerySchema>;
