import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

/**
 * Token checks share libuv's four threads, first come first served. Hashes wait here instead, so
 * that a burst of logins cannot delay an alert. The queue is per process, like the threads.
 */
const hashQueue = pLimit(2);

/** Employee IDs are compared trimmed and case-insensitively. */
export function normalizeEmployeeId(employeeId: string): string {
  return employeeId.trim().normalize('NFC').toLowerCase();
}

/** Uses the library's defaults, which are OWASP's: argon2id, 19 MiB, 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  // Keyboards differ in how they compose accented letters.
  return hashQueue(() => hash(password.normalize('NFKC')));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return hashQueue(() => verify(passwordHash, password.normalize('NFKC')));
}
