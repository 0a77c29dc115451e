import { Option } from 'commander';
import { eq } from 'drizzle-orm';
import { getAgency } from '../agencies/queries.js';
import type { Agency } from '../agencies/schemas.js';
import { agencies } from '../agencies/tables.js';
import { DEFAULT_FARE_TYPES, STANDARD_BUS } from '../imports/defaults.js';
import { InputError } from '../imports/inputError.js';
import { createVehicleType } from '../imports/vehicleTypes.js';
import {
  defineAgencyCommand,
  defineCommand,
  type AgencyCommandContext,
  type CommandContext,
} from './command.js';
import { formatTable } from './format.js';
import {
  createTextParser,
  parseAgencyCode,
  parseFareTypes,
  parsePhoneNumber,
  parseTimezone,
} from './optionParsers.js';

type AgencySettings = Partial<Omit<Agency, 'id' | 'code'>>;
type NewAgencyOptions = AgencySettings & Pick<Agency, 'code' | 'name' | 'timezone'>;

const MAX_NAME_LENGTH = 200;

function createSettingOptions({ isNewAgency }: { isNewAgency: boolean }): Option[] {
  return [
    new Option('--name <name>', 'the name that drivers see')
      .argParser(createTextParser(MAX_NAME_LENGTH))
      .makeOptionMandatory(isNewAgency),
    new Option('--timezone <zone>', 'an IANA time zone, such as America/Chicago')
      .argParser(parseTimezone)
      .makeOptionMandatory(isNewAgency),
    new Option(
      '--units <units>',
      `for distances and speeds${isNewAgency ? ', by default metric' : ''}`,
    ).choices(agencies.units.enumValues),
    new Option('--dispatch-phone <number>', 'the number that drivers call; "" for none').argParser(
      parsePhoneNumber,
    ),
    new Option('--fare-types <list>', 'such as "Full,Day pass,senior=Senior 65+"').argParser(
      parseFareTypes,
    ),
  ];
}

function toColumns({ name, timezone, units, dispatchPhone, fareTypes }: AgencySettings) {
  return {
    name,
    timezone,
    units,
    fareTypes,
    dispatchPhone: dispatchPhone === '' ? null : dispatchPhone,
  };
}

function formatAgency(agency: Agency): string[] {
  return formatTable([
    ['  Name', agency.name],
    ['  Time zone', agency.timezone],
    ['  Units', agency.units],
    ['  Dispatch phone', agency.dispatchPhone ?? 'none'],
    ['  Fare types', agency.fareTypes.map(({ code, label }) => `${code}=${label}`).join(', ')],
  ]);
}

const createAgencyCommand = defineCommand({
  name: 'create-agency',
  summary: 'Create an agency with default fare types, a bus type and its checklist',
  options: [
    new Option('--code <code>', 'a short permanent name for commands and sign-in')
      .argParser(parseAgencyCode)
      .makeOptionMandatory(),
    ...createSettingOptions({ isNewAgency: true }),
  ],
  run({ database, options }: CommandContext<NewAgencyOptions>) {
    const { code, name, timezone, units = 'metric', fareTypes = DEFAULT_FARE_TYPES } = options;
    const id = crypto.randomUUID();
    return database.withAgency(id, async (transaction) => {
      const [agency] = await transaction
        .insert(agencies)
        .values({ ...toColumns(options), id, code, name, timezone, units, fareTypes })
        .onConflictDoNothing()
        .returning();
      if (!agency) {
        throw new InputError(`An agency has the code "${code}" already. update-agency changes it.`);
      }
      await createVehicleType(transaction, STANDARD_BUS);
      return agency;
    });
  },
  formatResult: (agency) => [`Created agency ${agency.code}.`, ...formatAgency(agency)],
});

const updateAgencyCommand = defineAgencyCommand({
  name: 'update-agency',
  summary: "Change an agency's settings, or show them",
  options: createSettingOptions({ isNewAgency: false }),
  run: ({ database, agency, options }: AgencyCommandContext<AgencySettings>) =>
    database.withAgency(agency.id, async (transaction) => {
      const columns = toColumns(options);
      if (Object.values(columns).some((value) => value !== undefined)) {
        await transaction.update(agencies).set(columns).where(eq(agencies.id, agency.id));
      }
      return getAgency(transaction);
    }),
  formatResult: (agency) => [`Settings of agency ${agency.code}:`, ...formatAgency(agency)],
});

export const agencyCommands = [createAgencyCommand, updateAgencyCommand];
