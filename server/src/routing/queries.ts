import { eq } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { vehicleTypes } from '../vehicles/tables.js';
import type { VehicleDimensions } from './valhalla/roadGraph.js';

/** Stands in for the fleet until the agency has imported its vehicles. */
const STANDARD_BUS: VehicleDimensions = { heightM: 3.4, widthM: 2.6, lengthM: 12.5, weightT: 19 };

const dimensionColumns = {
  heightM: vehicleTypes.heightM,
  widthM: vehicleTypes.widthM,
  lengthM: vehicleTypes.lengthM,
  weightT: vehicleTypes.weightT,
};

export async function findVehicleType(
  transaction: Transaction,
  typeId: string,
): Promise<VehicleDimensions | null> {
  const [type] = await transaction
    .select(dimensionColumns)
    .from(vehicleTypes)
    .where(eq(vehicleTypes.id, typeId));
  return type ?? null;
}

/** The maximum of each dimension over the agency's vehicle types, so that every one of them fits. */
export async function getLargestVehicle(transaction: Transaction): Promise<VehicleDimensions> {
  const types = await transaction.select(dimensionColumns).from(vehicleTypes);
  if (types.length === 0) return STANDARD_BUS;
  return types.reduce((a, b) => ({
    heightM: Math.max(a.heightM, b.heightM),
    widthM: Math.max(a.widthM, b.widthM),
    lengthM: Math.max(a.lengthM, b.lengthM),
    weightT: Math.max(a.weightT, b.weightT),
  }));
}
