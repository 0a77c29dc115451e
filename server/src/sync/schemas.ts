import { z } from 'zod';
import { alertRecordSchema, alertStateSchema } from '../alerts/schemas.js';
import { createTaggedSchema, idSchema, instantSchema } from '../http/schemas.js';
import { incidentRecordSchema } from '../incidents/schemas.js';
import { inspectionRecordSchema } from '../inspections/schemas.js';
import { messageReadRecordSchema, messageRecordSchema } from '../messages/schemas.js';
import { shiftRecordSchema } from '../shifts/schemas.js';
import {
  countEventRecordSchema,
  stopEventRecordSchema,
  tripRunRecordSchema,
} from '../tripRuns/schemas.js';
import { syncResultSchema } from './results.js';

const MAX_RECORD_COUNT = 500;

const syncRecordSchema = z
  .discriminatedUnion('type', [
    createTaggedSchema('shift', shiftRecordSchema),
    createTaggedSchema('inspection', inspectionRecordSchema),
    createTaggedSchema('trip_run', tripRunRecordSchema),
    createTaggedSchema('stop_event', stopEventRecordSchema),
    createTaggedSchema('count_event', countEventRecordSchema),
    createTaggedSchema('message', messageRecordSchema),
    createTaggedSchema('message_read', messageReadRecordSchema),
    createTaggedSchema('alert', alertRecordSchema),
    createTaggedSchema('incident', incidentRecordSchema),
  ])
  .meta({ id: 'SyncRecord' });
export type SyncRecord = z.infer<typeof syncRecordSchema>;

function createRequestSchema<Item>(recordSchema: z.ZodType<Item>) {
  return z.object({
    shiftId: idSchema.nullish().describe('The shift whose state the response reports'),
    records: z.array(recordSchema).max(MAX_RECORD_COUNT),
  });
}

export const syncEnvelopeSchema = createRequestSchema(z.unknown());
export const syncRequestSchema = createRequestSchema(syncRecordSchema).meta({ id: 'SyncRequest' });

const syncStateSchema = z
  .object({
    outOfServiceVehicleIds: z.array(idSchema),
    shiftClosedAt: instantSchema.nullable(),
    alerts: z.array(alertStateSchema),
    messageCursor: z.int().describe("The shift's highest message cursor, or 0"),
  })
  .meta({ id: 'SyncState' });
export type SyncState = z.infer<typeof syncStateSchema>;

export const syncResponseSchema = z
  .object({
    results: z.array(syncResultSchema).describe('In the order of the records'),
    state: syncStateSchema,
  })
  .meta({ id: 'SyncResponse' });
