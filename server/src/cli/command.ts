import { Option, type Argument } from 'commander';
import { eq } from 'drizzle-orm';
import { normalizeAgencyCode } from '../agencies/queries.js';
import type { Agency } from '../agencies/schemas.js';
import { agencies } from '../agencies/tables.js';
import type { Database } from '../database/database.js';
import { InputError } from '../imports/inputError.js';

export interface CommandContext<Options> {
  database: Database;
  dataDirectory: string;
  options: Options;
  /** The absolute path of the command's file argument. */
  path: string;
  /** Writes a line to standard error, which leaves standard output to the result. */
  reportProgress(message: string): void;
}

export type AgencyCommandContext<Options> = CommandContext<Options> & { agency: Agency };

interface CommandDefinition<Context, Result> {
  name: string;
  summary: string;
  /** Shown by --help below the options. */
  details?: string;
  fileArgument?: Argument;
  options?: Option[];
  /** Only `migrate` may run on a database that lacks a migration. */
  allowsUnmigratedDatabase?: boolean;
  /** The result is what --json prints. */
  run(context: Context): Promise<Result>;
  /** Returns the lines that are printed without --json. */
  formatResult(result: Result): string[];
}

export type AdminCommand = CommandDefinition<CommandContext<unknown>, unknown>;

export function defineCommand<Options, Result>(
  definition: CommandDefinition<CommandContext<Options>, Result>,
): AdminCommand {
  return definition;
}

/** Adds the --agency option, and passes that agency to `run`. */
export function defineAgencyCommand<Options, Result>(
  definition: CommandDefinition<AgencyCommandContext<Options>, Result>,
): AdminCommand {
  const agencyOption = new Option('--agency <code>', "the agency's code").makeOptionMandatory();
  return defineCommand({
    ...definition,
    options: [agencyOption, ...(definition.options ?? [])],
    async run(context: CommandContext<Options & { agency: string }>) {
      const agency = await requireAgency(context.database, context.options.agency);
      return definition.run({ ...context, agency });
    },
  });
}

async function requireAgency({ unscoped }: Database, code: string): Promise<Agency> {
  const hasCode = eq(agencies.code, normalizeAgencyCode(code));
  const [agency] = await unscoped.select().from(agencies).where(hasCode);
  if (agency) return agency;

  const rows = await unscoped.select({ code: agencies.code }).from(agencies).orderBy(agencies.code);
  const hint =
    rows.length > 0
      ? `The codes are: ${rows.map((row) => row.code).join(', ')}.`
      : 'Run create-agency first.';
  throw new InputError(`No agency has the code "${code}". ${hint}`);
}
