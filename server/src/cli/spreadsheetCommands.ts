import { Argument, Option } from 'commander';
import { DATE_ORDERS, type DateOrder } from '../imports/spreadsheets/dates.js';
import { importAssignments } from '../imports/spreadsheets/importAssignments.js';
import { importChecklist } from '../imports/spreadsheets/importChecklist.js';
import { importDrivers } from '../imports/spreadsheets/importDrivers.js';
import { importVehicles } from '../imports/spreadsheets/importVehicles.js';
import { defineAgencyCommand, type AgencyCommandContext } from './command.js';
import { formatCount, formatTable } from './format.js';

interface ChangeCounts {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
}

const fileArgument = new Argument('<file.csv>', 'a sheet saved as "CSV UTF-8"');

function formatChanges({ createdCount, updatedCount, unchangedCount }: ChangeCounts): string {
  return `${createdCount} created, ${updatedCount} updated, ${unchangedCount} unchanged.`;
}

const importVehiclesCommand = defineAgencyCommand({
  name: 'import-vehicles',
  summary: 'Create or update vehicles and their types',
  details:
    'Columns: fleet_number, and optionally type, energy (fuel or electric), height_m, width_m,\n' +
    'length_m, weight_t. Vehicles that the file leaves out are kept.',
  fileArgument,
  run: ({ database, agency, path }) =>
    database.withAgency(agency.id, (transaction) => importVehicles(transaction, path)),
  formatResult: (result) => [
    `Vehicles: ${formatChanges(result)}`,
    '',
    ...formatTable([
      ['Type', 'Vehicles', 'Energy', 'Height', 'Width', 'Length', 'Weight'],
      ...result.types.map((type) => [
        `${type.name} (${type.change})`,
        String(type.vehicleCount),
        type.energyKind,
        ...[type.heightM, type.widthM, type.lengthM].map((lengthM) => `${lengthM} m`),
        `${type.weightT} t`,
      ]),
    ]),
    ...result.types
      .filter((type) => type.defaultedColumns.length > 0)
      .map(
        ({ name, defaultedColumns }) =>
          `Warning: "${name}" has a standard bus's values for ${defaultedColumns.join(', ')}, which the file leaves out.`,
      ),
  ],
});

const importChecklistCommand = defineAgencyCommand({
  name: 'import-checklist',
  summary: 'Replace the inspection checklists of the vehicle types in a file',
  details:
    'Columns: vehicle_type (a name, or "all"), item, critical (yes or no).\n' +
    'A failed critical item takes the vehicle out of service.',
  fileArgument,
  run: ({ database, agency, path }) =>
    database.withAgency(agency.id, (transaction) => importChecklist(transaction, path)),
  formatResult: ({ checklists }) =>
    checklists.map(
      ({ vehicleType, itemCount, criticalCount, isChanged }) =>
        `${vehicleType}: ${formatCount(itemCount, 'item')}, ${criticalCount} critical (${isChanged ? 'replaced' : 'unchanged'}).`,
    ),
});

const importDriversCommand = defineAgencyCommand({
  name: 'import-drivers',
  summary: 'Create drivers with temporary passwords, or update their names',
  details: 'Columns: employee_id, name. Drivers that the file leaves out are kept.',
  fileArgument,
  run: ({ database, agency, path, reportProgress }) =>
    database.withAgency(agency.id, (transaction) =>
      importDrivers(transaction, path, reportProgress),
    ),
  formatResult(result) {
    const summary = `Drivers: ${formatChanges(result)}`;
    if (result.created.length === 0) return [summary];
    return [
      summary,
      'These passwords are shown only once. Each driver chooses a new one at first sign-in.',
      '',
      ...formatTable([
        ['Employee ID', 'Name', 'Temporary password'],
        ...result.created.map((user) => [
          user.employeeId,
          user.displayName,
          user.temporaryPassword,
        ]),
      ]),
    ];
  },
});

const importAssignmentsCommand = defineAgencyCommand({
  name: 'import-assignments',
  summary: 'Assign blocks to drivers',
  details: 'Columns: employee_id, date, block (an ID or a name from list-blocks).',
  fileArgument,
  options: [new Option('--date-order <order>', 'how to read 03/04/2026').choices(DATE_ORDERS)],
  run: ({ database, agency, path, options }: AgencyCommandContext<{ dateOrder?: DateOrder }>) =>
    database.withAgency(agency.id, (transaction) =>
      importAssignments(transaction, path, options.dateOrder),
    ),
  formatResult: ({ createdCount, unchangedCount, firstDate, lastDate }) => [
    `Assignments from ${firstDate} to ${lastDate}: ${createdCount} created, ${unchangedCount} unchanged.`,
  ],
});

export const spreadsheetCommands = [
  importVehiclesCommand,
  importChecklistCommand,
  importDriversCommand,
  importAssignmentsCommand,
];
