import { eq } from 'drizzle-orm';
import type { Transaction } from '../../database/database.js';
import { vehicles, vehicleTypes } from '../../vehicles/tables.js';
import { STANDARD_BUS } from '../defaults.js';
import { createVehicleType } from '../vehicleTypes.js';
import { toMatchKey } from './cells.js';
import {
  COLUMNS_BY_PROPERTY,
  readVehicles,
  TYPE_PROPERTIES,
  type TypeProperties,
  type VehicleRow,
} from './readVehicles.js';
import { createLeadingZeroCheck } from './rowChecks.js';

/** Creates or updates the file's vehicles and their types. Changes no vehicle's status. */
export async function importVehicles(transaction: Transaction, path: string) {
  const storedVehicles = await listVehiclesByFleetNumber(transaction);
  const file = await readVehicles(
    path,
    new Map([...storedVehicles].map(([key, vehicle]) => [key, vehicle.typeName])),
  );
  const assertZerosIntact = createLeadingZeroCheck(
    'fleet_number',
    [...storedVehicles.values()].map((vehicle) => vehicle.fleetNumber),
    file.vehicles.map((vehicle) => vehicle.fleetNumber),
  );
  const counts = { createdCount: 0, updatedCount: 0, unchangedCount: 0 };

  async function saveVehicle({ row, fleetNumber }: VehicleRow, typeId: string) {
    const stored = storedVehicles.get(toMatchKey(fleetNumber));
    if (!stored) {
      assertZerosIntact(row, fleetNumber);
      await transaction.insert(vehicles).values({ fleetNumber, typeId });
      counts.createdCount += 1;
    } else if (stored.typeId !== typeId) {
      await transaction.update(vehicles).set({ typeId }).where(eq(vehicles.id, stored.id));
      counts.updatedCount += 1;
    } else {
      counts.unchangedCount += 1;
    }
  }

  const types = [];
  for (const fileType of file.types) {
    const type = await saveVehicleType(transaction, fileType);
    const typeVehicles = file.vehicles.filter(
      (vehicle) => toMatchKey(vehicle.typeName) === toMatchKey(type.name),
    );
    for (const vehicle of typeVehicles) await saveVehicle(vehicle, type.id);
    types.push({ ...type, vehicleCount: typeVehicles.length });
  }
  return { ...counts, types };
}

async function listVehiclesByFleetNumber(transaction: Transaction) {
  const { id, fleetNumber, typeId } = vehicles;
  const rows = await transaction
    .select({ id, fleetNumber, typeId, typeName: vehicleTypes.name })
    .from(vehicles)
    .innerJoin(vehicleTypes, eq(vehicleTypes.id, typeId));
  return new Map(rows.map((vehicle) => [toMatchKey(vehicle.fleetNumber), vehicle]));
}

/** Properties that the file leaves out stay as stored, or for a new type are the standard bus's. */
async function saveVehicleType(
  transaction: Transaction,
  { name, ...properties }: TypeProperties & { name: string },
) {
  const storedTypes = await transaction.select().from(vehicleTypes);
  const stored = storedTypes.find((type) => toMatchKey(type.name) === toMatchKey(name));
  if (!stored) {
    const fields = { ...STANDARD_BUS, ...properties, name };
    const id = await createVehicleType(transaction, fields);
    const defaultedColumns = TYPE_PROPERTIES.filter((property) => !(property in properties)).map(
      (property) => COLUMNS_BY_PROPERTY[property],
    );
    return { id, ...fields, change: 'created', defaultedColumns };
  }

  const { agencyId, ...fields } = { ...stored, ...properties };
  const isChanged = TYPE_PROPERTIES.some((property) => fields[property] !== stored[property]);
  if (isChanged) {
    await transaction.update(vehicleTypes).set(properties).where(eq(vehicleTypes.id, stored.id));
  }
  return { ...fields, change: isChanged ? 'updated' : 'unchanged', defaultedColumns: [] };
}
