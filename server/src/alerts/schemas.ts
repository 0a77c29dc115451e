import { z } from 'zod';
import { idSchema, instantSchema, latitudeSchema, longitudeSchema } from '../http/schemas.js';
import {
  shiftContextShape,
  shiftRecordListQuerySchema,
  shiftRecordSchema,
} from '../shifts/schemas.js';

const locationShape = {
  tripRunId: idSchema.nullable(),
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  accuracyM: z.number().min(0).nullable(),
  positionAt: instantSchema.nullable(),
};

export const alertRecordSchema = z
  .object({
    id: idSchema,
    shift: shiftRecordSchema,
    ...locationShape,
    raisedAt: instantSchema,
    cancelledAt: instantSchema.nullable().describe('Once stored, it is never unset'),
  })
  .meta({ id: 'AlertRecord' });
export type AlertRecord = z.infer<typeof alertRecordSchema>;

/** A faulty GPS receiver must not get an alert rejected: an invalid value becomes null. */
export const lenientAlertRecordSchema = alertRecordSchema.extend({
  tripRunId: locationShape.tripRunId.catch(null),
  lat: locationShape.lat.catch(null),
  lon: locationShape.lon.catch(null),
  accuracyM: locationShape.accuracyM.catch(null),
  positionAt: locationShape.positionAt.catch(null),
});

export const alertStateSchema = z
  .object({
    id: idSchema,
    status: z.enum(['raised', 'acknowledged', 'cancelled', 'resolved']),
    receivedAt: instantSchema,
    acknowledgedAt: instantSchema.nullable(),
    resolvedAt: instantSchema.nullable(),
  })
  .meta({ id: 'AlertState' });
export type AlertState = z.infer<typeof alertStateSchema>;

export const dispatchAlertSchema = z
  .object({
    ...alertStateSchema.shape,
    shiftId: idSchema,
    ...shiftContextShape,
    ...locationShape,
    raisedAt: instantSchema,
    cancelledAt: instantSchema.nullable(),
  })
  .meta({ id: 'DispatchAlert' });
export type DispatchAlert = z.infer<typeof dispatchAlertSchema>;

export const alertListQuerySchema = shiftRecordListQuerySchema.extend({
  state: z.enum(['open', 'closed']).optional().describe('Open is raised or acknowledged'),
});
export type AlertListQuery = z.infer<typeof alertListQuerySchema>;
