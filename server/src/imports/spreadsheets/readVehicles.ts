import { MAX_FLEET_NUMBER_LENGTH } from '../../vehicles/tables.js';
import type { CsvRow } from '../csv/readCsvRows.js';
import { STANDARD_BUS } from '../defaults.js';
import { createCellError } from '../inputError.js';
import type { VehicleTypeFields } from '../vehicleTypes.js';
import { getChoice, getCleanText, getMeasurement, requireCleanText, toMatchKey } from './cells.js';
import { readSpreadsheet } from './readSpreadsheet.js';
import { createConflictCheck } from './rowChecks.js';

export type TypeProperties = Partial<Omit<VehicleTypeFields, 'name'>>;

export interface VehicleRow {
  row: CsvRow;
  fleetNumber: string;
  typeName: string;
}

export const COLUMNS_BY_PROPERTY = {
  energyKind: 'energy',
  heightM: 'height_m',
  widthM: 'width_m',
  lengthM: 'length_m',
  weightT: 'weight_t',
} as const;
export const TYPE_PROPERTIES = Object.keys(COLUMNS_BY_PROPERTY) as (keyof TypeProperties)[];

const COLUMNS = {
  required: ['fleet_number'],
  optional: ['type', ...Object.values(COLUMNS_BY_PROPERTY)],
  aliases: {
    fleet_no: 'fleet_number',
    vehicle_number: 'fleet_number',
    bus_number: 'fleet_number',
    vehicle_type: 'type',
    fuel: 'energy',
    height: 'height_m',
    width: 'width_m',
    length: 'length_m',
    weight: 'weight_t',
  },
};
const ENERGY_SPELLINGS = {
  fuel: ['diesel', 'gasoline', 'petrol', 'gas', 'cng', 'lng', 'propane', 'hybrid', 'hydrogen'],
  electric: ['battery', 'battery electric', 'battery-electric', 'bev', 'ev'],
};

/**
 * Returns the vehicles, and each type's properties gathered from all of its rows. A vehicle with no
 * type keeps the one in `storedTypeNames`, which is keyed by fleet number.
 */
export async function readVehicles(path: string, storedTypeNames: Map<string, string>) {
  const types = new Map<string, TypeProperties & { name: string }>();
  const assertNoConflict = createConflictCheck('fleet_number');

  const vehicles = await readSpreadsheet(path, COLUMNS, (row): VehicleRow => {
    const fleetNumber = requireCleanText(row, 'fleet_number', MAX_FLEET_NUMBER_LENGTH);
    const typeName = getTypeName(row, storedTypeNames.get(toMatchKey(fleetNumber)));
    const typeKey = toMatchKey(typeName);
    assertNoConflict(row, fleetNumber, typeKey);
    types.set(typeKey, mergeProperties(types.get(typeKey) ?? { name: typeName }, row));
    return { row, fleetNumber, typeName };
  });

  const uniqueVehicles = new Map(
    vehicles.map((vehicle) => [toMatchKey(vehicle.fleetNumber), vehicle]),
  );
  return { vehicles: [...uniqueVehicles.values()], types: [...types.values()] };
}

/** Where a sheet has types, a new vehicle needs one: a "Total" row or a footnote is not a bus. */
function getTypeName(row: CsvRow, storedTypeName: string | undefined): string {
  if (storedTypeName) return getCleanText(row, 'type') || storedTypeName;
  return row.columnIndexes.has('type') ? requireCleanText(row, 'type') : STANDARD_BUS.name;
}

function mergeProperties(type: TypeProperties & { name: string }, row: CsvRow) {
  const properties: TypeProperties = {
    energyKind: getChoice(row, 'energy', ENERGY_SPELLINGS),
    heightM: getMeasurement(row, 'height_m', { min: 1, max: 5, unit: 'm' }),
    widthM: getMeasurement(row, 'width_m', { min: 1, max: 3.5, unit: 'm' }),
    lengthM: getMeasurement(row, 'length_m', { min: 2, max: 32, unit: 'm' }),
    weightT: getMeasurement(row, 'weight_t', { min: 0.5, max: 60, unit: 't' }),
  };

  let merged = type;
  for (const property of TYPE_PROPERTIES) {
    const value = properties[property];
    if (value === undefined) continue;
    if ((type[property] ?? value) !== value) {
      const problem =
        `found ${value}, but type "${type.name}" has ${type[property]} on an earlier line. ` +
        'Vehicles that differ need different type names.';
      throw createCellError(row, COLUMNS_BY_PROPERTY[property], problem);
    }
    merged = { ...merged, [property]: value };
  }
  return merged;
}
