import { hash, verify } from '@node-rs/argon2';

/** Employee IDs are compared trimmed and case-insensitively. */
export function normalizeEmployeeId(employeeId: string): string {
  return employeeId.trim().normalize('NFC').toLowerCase();
}

/** Uses the library's defaults, which are OWASP's: argon2id, 19 MiB, 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  // Keyboards differ in how they compose accented letters.
  return hash(password.normalize('NFKC'));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFKC'));
}
