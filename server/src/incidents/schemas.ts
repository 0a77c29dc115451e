import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from '../http/schemas.js';
import { photoIdsSchema } from '../photos/schemas.js';
import { shiftContextShape } from '../shifts/schemas.js';
import { incidents } from './tables.js';

export const incidentRecordSchema = z
  .object({
    id: idSchema,
    shiftId: idSchema,
    type: z.enum(incidents.type.enumValues),
    occurredAt: instantSchema,
    lat: latitudeSchema.nullable(),
    lon: longitudeSchema.nullable(),
    description: createTextSchema(10, 2000),
    photoIds: photoIdsSchema,
  })
  .meta({ id: 'IncidentRecord' });
export type IncidentRecord = z.infer<typeof incidentRecordSchema>;

export const dispatchIncidentSchema = z
  .object({ ...incidentRecordSchema.shape, ...shiftContextShape, receivedAt: instantSchema })
  .meta({ id: 'DispatchIncident' });

/** The description can exceed the size of a PostgreSQL notification. */
export const incidentNoticeSchema = dispatchIncidentSchema
  .omit({ description: true })
  .meta({ id: 'IncidentNotice' });
