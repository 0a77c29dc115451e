import { z } from 'zod';
import { idSchema, instantSchema } from '../http/schemas.js';
import { livePositionShape } from '../positions/schemas.js';
import { shiftContextShape, shiftStatusSchema } from '../shifts/schemas.js';
import { tripProgressShape, tripRunRecordSchema } from '../tripRuns/schemas.js';
import { vehicleStatusSchema } from '../vehicles/schemas.js';

const { tripId, routeShortName, headsign } = tripRunRecordSchema.shape;

export const liveVehicleSchema = z
  .object({
    shiftId: idSchema,
    shiftStatus: shiftStatusSchema,
    shiftStartedAt: instantSchema,
    blockId: z.string().nullable(),
    ...shiftContextShape,
    vehicleStatus: vehicleStatusSchema,
    position: z
      .object({
        ...livePositionShape,
        ageS: z.int().describe('Seconds since positionAt'),
        clockOffsetS: z.number().describe("The server's clock minus the device's"),
      })
      .nullable()
      .describe('Null until the first sample arrives'),
    trip: z
      .object({ tripRunId: idSchema, tripId, routeShortName, headsign, ...tripProgressShape })
      .nullable()
      .describe('Null between trips'),
  })
  .meta({ id: 'LiveVehicle' });
export type LiveVehicle = z.infer<typeof liveVehicleSchema>;
