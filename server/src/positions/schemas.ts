import { z } from 'zod';
import { idSchema, instantSchema, latitudeSchema, longitudeSchema } from '../http/schemas.js';
import { shiftRecordSchema } from '../shifts/schemas.js';
import { syncResultSchema } from '../sync/results.js';

const MAX_SAMPLE_COUNT = 1000;

const fixShape = {
  lat: latitudeSchema,
  lon: longitudeSchema,
  speedMps: z.number().min(0).nullable(),
  bearing: z.number().min(0).max(360).nullable(),
  accuracyM: z.number().min(0),
  recordedAt: instantSchema,
};

export const positionSampleSchema = z
  .object({ id: idSchema, tripRunId: idSchema.nullable(), ...fixShape })
  .meta({ id: 'PositionSample' });
export type PositionSample = z.infer<typeof positionSampleSchema>;

function createRequestSchema<Sample>(sampleSchema: z.ZodType<Sample>) {
  return z.object({
    shift: shiftRecordSchema,
    sentAt: instantSchema.describe("The device's clock when it sent this request"),
    samples: z.array(sampleSchema).min(1).max(MAX_SAMPLE_COUNT),
  });
}

export const positionsEnvelopeSchema = createRequestSchema(z.unknown());
export const positionsRequestSchema = createRequestSchema(positionSampleSchema).meta({
  id: 'PositionsRequest',
});

export const positionsResponseSchema = z
  .object({
    shiftClosedAt: instantSchema.nullable(),
    rejected: z.array(syncResultSchema).describe('Invalid samples; all others are stored'),
  })
  .meta({ id: 'PositionsResponse' });

export const livePositionShape = {
  ...fixShape,
  positionAt: instantSchema.describe("recordedAt, corrected to the server's clock"),
};

export const positionUpdateSchema = z
  .object({
    shiftId: idSchema,
    vehicleId: idSchema,
    tripRunId: idSchema.nullable(),
    ...livePositionShape,
  })
  .meta({ id: 'PositionUpdate' });
export type PositionUpdate = z.infer<typeof positionUpdateSchema>;

export const dispatchPositionSchema = z
  .object({ ...positionSampleSchema.shape, shiftId: idSchema, receivedAt: instantSchema })
  .meta({ id: 'DispatchPosition' });
