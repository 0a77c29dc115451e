import { z } from 'zod';
import { idSchema } from '../http/schemas.js';
import { vehicles, vehicleTypes } from './tables.js';

export const vehicleStatusSchema = z.enum(vehicles.status.enumValues);

const defectSchema = z
  .object({
    itemId: z.string(),
    label: z.string(),
    note: z.string().nullable(),
    critical: z.boolean(),
  })
  .meta({ id: 'Defect' });

export const vehicleSchema = z
  .object({
    id: idSchema,
    agencyId: idSchema,
    fleetNumber: z.string(),
    typeId: idSchema,
    typeName: z.string(),
    energyKind: z.enum(vehicleTypes.energyKind.enumValues),
    status: vehicleStatusSchema,
    isInUse: z.boolean().describe("On another driver's open shift"),
    lastOdometer: z.int().nullable(),
    defects: z.array(defectSchema).describe('The failed items of its last inspection'),
  })
  .meta({ id: 'Vehicle' });
export type Vehicle = z.infer<typeof vehicleSchema>;

export const vehicleStateSchema = z
  .object({ vehicleId: idSchema, status: vehicleStatusSchema })
  .meta({ id: 'VehicleState' });
export type VehicleState = z.infer<typeof vehicleStateSchema>;
