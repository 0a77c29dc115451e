import { randomInt } from 'node:crypto';
import { hashPassword, normalizeEmployeeId } from '../auth/credentials.js';
import type { Role } from '../auth/sessions.js';
import { users } from '../auth/tables.js';
import type { Transaction } from '../database/database.js';
import { InputError } from './inputError.js';

interface NewAccount {
  employeeId: string;
  displayName: string;
  role: Role;
}

/** Lower case and without look-alikes (0 o, 1 l i), since it is copied from paper to a tablet. */
const PASSWORD_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
/** 59 bits. */
const PASSWORD_PATTERN = 'xxxx-xxxx-xxxx';

/** Only the hash is stored, so the caller has the one chance to show `temporaryPassword`. */
export async function createTemporaryPassword() {
  const temporaryPassword = PASSWORD_PATTERN.replaceAll('x', () =>
    PASSWORD_ALPHABET.charAt(randomInt(PASSWORD_ALPHABET.length)),
  );
  return { temporaryPassword, passwordHash: await hashPassword(temporaryPassword) };
}

export async function createAccount(transaction: Transaction, account: NewAccount) {
  const { temporaryPassword, passwordHash } = await createTemporaryPassword();
  const normalizedEmployeeId = normalizeEmployeeId(account.employeeId);
  const [user] = await transaction
    .insert(users)
    .values({ ...account, normalizedEmployeeId, passwordHash })
    .onConflictDoNothing()
    .returning({ id: users.id });
  if (!user) {
    throw new InputError(
      `Employee ID "${account.employeeId}" already has an account. reset-password gives it a new password.`,
    );
  }
  return { ...user, ...account, temporaryPassword };
}
