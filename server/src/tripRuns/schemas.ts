import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  nonNegativeIntegerSchema,
  revisionSchema,
  scheduleTextSchema,
} from '../http/schemas.js';
import { countEvents, tripRuns } from './tables.js';

export const tripRunRecordSchema = z
  .object({
    id: idSchema,
    shiftId: idSchema,
    tripId: scheduleTextSchema.nullable().describe('Null for a free run'),
    routeShortName: scheduleTextSchema.nullable(),
    headsign: scheduleTextSchema.nullable(),
    startedAt: instantSchema,
    endedAt: instantSchema.nullable(),
    status: z.enum(tripRuns.status.enumValues),
    revision: revisionSchema,
  })
  .meta({ id: 'TripRunRecord' });
export type TripRunRecord = z.infer<typeof tripRunRecordSchema>;

export const stopEventRecordSchema = z
  .object({
    id: idSchema,
    tripRunId: idSchema,
    stopId: scheduleTextSchema,
    seq: nonNegativeIntegerSchema,
    scheduledDepartureAt: instantSchema,
    arrivedAt: instantSchema.nullable(),
    departedAt: instantSchema.nullable().describe('With no arrival, the stop was skipped'),
    revision: revisionSchema,
  })
  .meta({ id: 'StopEventRecord' });
export type StopEventRecord = z.infer<typeof stopEventRecordSchema>;

export const countEventRecordSchema = z
  .object({
    id: idSchema,
    tripRunId: idSchema,
    stopId: scheduleTextSchema.nullable(),
    seq: nonNegativeIntegerSchema.nullable(),
    kind: z.enum(countEvents.kind.enumValues),
    fareCode: createTextSchema(1, 200).nullable(),
    delta: z.union([z.literal(1), z.literal(-1)]),
    recordedAt: instantSchema,
  })
  .refine(({ kind, fareCode }) => (kind === 'fare') === (fareCode !== null), {
    path: ['fareCode'],
    error: 'Must be set for a fare and null otherwise',
  })
  .meta({ id: 'CountEventRecord' });
export type CountEventRecord = z.infer<typeof countEventRecordSchema>;

export const tripProgressShape = {
  onBoard: z.int().describe('Boardings minus alightings, at least 0'),
  deviationS: z
    .number()
    .nullable()
    .describe('Actual minus scheduled departure at the last departed stop; positive is late'),
};

export const dispatchTripRunSchema = z
  .object({
    ...tripRunRecordSchema.shape,
    ...tripProgressShape,
    receivedAt: instantSchema,
    stopEvents: z.array(z.object({ ...stopEventRecordSchema.shape, receivedAt: instantSchema })),
  })
  .meta({ id: 'DispatchTripRun' });

export const dispatchCountEventSchema = z
  .object({ ...countEventRecordSchema.shape, receivedAt: instantSchema })
  .meta({ id: 'DispatchCountEvent' });
