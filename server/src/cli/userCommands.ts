import { Option } from 'commander';
import { eq } from 'drizzle-orm';
import { normalizeEmployeeId } from '../auth/credentials.js';
import { revokeSessions, type Role } from '../auth/sessions.js';
import { MAX_DISPLAY_NAME_LENGTH, MAX_EMPLOYEE_ID_LENGTH, users } from '../auth/tables.js';
import type { Transaction } from '../database/database.js';
import { createAccount, createTemporaryPassword } from '../imports/accounts.js';
import { InputError } from '../imports/inputError.js';
import { defineAgencyCommand, type AgencyCommandContext } from './command.js';
import { createTextParser } from './optionParsers.js';

type UserContext = AgencyCommandContext<{ employeeId: string }>;
type NewUserContext = AgencyCommandContext<{ employeeId: string; name: string; role: Role }>;

const employeeIdOption = new Option('--employee-id <id>', 'the ID that the user signs in with')
  .argParser(createTextParser(MAX_EMPLOYEE_ID_LENGTH))
  .makeOptionMandatory();

async function updateUser(
  transaction: Transaction,
  employeeId: string,
  changes: Partial<typeof users.$inferInsert>,
) {
  const { id, displayName, role, isActive } = users;
  const [user] = await transaction
    .update(users)
    .set(changes)
    .where(eq(users.normalizedEmployeeId, normalizeEmployeeId(employeeId)))
    .returning({ id, employeeId: users.employeeId, displayName, role, isActive });
  if (!user) throw new InputError(`No user of this agency has the employee ID "${employeeId}".`);
  return user;
}

function formatUser(user: { displayName: string; employeeId: string }): string {
  return `${user.displayName} (${user.employeeId})`;
}

function formatPassword({ temporaryPassword }: { temporaryPassword: string }): string {
  return `Temporary password, shown only once: ${temporaryPassword}`;
}

const createUserCommand = defineAgencyCommand({
  name: 'create-user',
  summary: 'Create a driver or a dispatcher with a temporary password',
  options: [
    new Option('--role <role>', "the user's role")
      .choices(users.role.enumValues)
      .makeOptionMandatory(),
    employeeIdOption,
    new Option('--name <name>', "the user's full name")
      .argParser(createTextParser(MAX_DISPLAY_NAME_LENGTH))
      .makeOptionMandatory(),
  ],
  run: ({ database, agency, options: { employeeId, name, role } }: NewUserContext) =>
    database.withAgency(agency.id, (transaction) =>
      createAccount(transaction, { employeeId, displayName: name, role }),
    ),
  formatResult: (user) => [`Created ${user.role} ${formatUser(user)}.`, formatPassword(user)],
});

const disableUserCommand = defineAgencyCommand({
  name: 'disable-user',
  summary: 'Sign a user out everywhere and refuse their sign-ins',
  options: [employeeIdOption],
  run: ({ database, agency, options }: UserContext) =>
    database.withAgency(agency.id, async (transaction) => {
      const user = await updateUser(transaction, options.employeeId, { isActive: false });
      await revokeSessions(transaction, user.id);
      return user;
    }),
  formatResult: (user) => [`Disabled and signed out ${formatUser(user)}.`],
});

const enableUserCommand = defineAgencyCommand({
  name: 'enable-user',
  summary: 'Let a disabled user sign in again with their password',
  options: [employeeIdOption],
  run: ({ database, agency, options }: UserContext) =>
    database.withAgency(agency.id, (transaction) =>
      updateUser(transaction, options.employeeId, { isActive: true }),
    ),
  formatResult: (user) => [`Enabled ${formatUser(user)}.`],
});

const resetPasswordCommand = defineAgencyCommand({
  name: 'reset-password',
  summary: 'Sign a user out everywhere and give them a new temporary password',
  options: [employeeIdOption],
  async run({ database, agency, options }: UserContext) {
    const { temporaryPassword, passwordHash } = await createTemporaryPassword();
    return database.withAgency(agency.id, async (transaction) => {
      const changes = { passwordHash, mustSetPassword: true };
      const user = await updateUser(transaction, options.employeeId, changes);
      await revokeSessions(transaction, user.id);
      return { ...user, temporaryPassword };
    });
  },
  formatResult: (user) => [
    `Reset the password of ${formatUser(user)}.`,
    formatPassword(user),
    ...(user.isActive ? [] : ['The account is disabled: enable-user lets it sign in.']),
  ],
});

export const userCommands = [
  createUserCommand,
  disableUserCommand,
  enableUserCommand,
  resetPasswordCommand,
];
