import { migrateDatabase } from '../database/migrations.js';
import { importMapCommand } from '../routing/importMapCommand.js';
import { agencyCommands } from './agencyCommands.js';
import { defineCommand, type AdminCommand } from './command.js';
import { scheduleCommands } from './scheduleCommands.js';
import { spreadsheetCommands } from './spreadsheetCommands.js';
import { userCommands } from './userCommands.js';

const migrateCommand = defineCommand({
  name: 'migrate',
  summary: "Create or update the database's tables",
  allowsUnmigratedDatabase: true,
  async run({ database }) {
    await migrateDatabase(database);
    return { isMigrated: true };
  },
  formatResult: () => ['The database is up to date.'],
});

export const commands: AdminCommand[] = [
  migrateCommand,
  ...agencyCommands,
  ...scheduleCommands,
  importMapCommand,
  ...spreadsheetCommands,
  ...userCommands,
];
