import { z } from 'zod';
import { MAX_CHECKLIST_ITEM_COUNT, MAX_CHECKLIST_LABEL_LENGTH } from '../checklists/tables.js';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  nonNegativeIntegerSchema,
} from '../http/schemas.js';
import { photoIdsSchema } from '../photos/schemas.js';
import { shiftContextShape, shiftRecordListQuerySchema } from '../shifts/schemas.js';

const inspectionResultSchema = z
  .object({
    itemId: createTextSchema(1, 100),
    label: createTextSchema(1, MAX_CHECKLIST_LABEL_LENGTH),
    critical: z.boolean(),
    result: z.enum(['pass', 'fail', 'na']),
    note: createTextSchema(0, 500).nullable(),
    photoIds: photoIdsSchema,
  })
  .meta({ id: 'InspectionResult' });
export type InspectionResult = z.infer<typeof inspectionResultSchema>;

export const inspectionRecordSchema = z
  .object({
    id: idSchema,
    shiftId: idSchema,
    kind: z.enum(['pre', 'post']),
    odometer: nonNegativeIntegerSchema.describe("In the agency's units"),
    energyPct: z.int().min(0).max(100),
    results: z.array(inspectionResultSchema).max(MAX_CHECKLIST_ITEM_COUNT),
    submittedAt: instantSchema,
    passed: z.boolean().describe('No critical item failed; the server derives it from results'),
  })
  .meta({ id: 'InspectionRecord' });
export type InspectionRecord = z.infer<typeof inspectionRecordSchema>;

export const dispatchInspectionSchema = z
  .object({ ...inspectionRecordSchema.shape, ...shiftContextShape, receivedAt: instantSchema })
  .meta({ id: 'DispatchInspection' });

/** The results can exceed the size of a PostgreSQL notification. */
export const inspectionNoticeSchema = dispatchInspectionSchema
  .omit({ results: true })
  .meta({ id: 'InspectionNotice' });

export const inspectionListQuerySchema = shiftRecordListQuerySchema.extend({
  vehicleId: idSchema.optional(),
});
export type InspectionListQuery = z.infer<typeof inspectionListQuerySchema>;
