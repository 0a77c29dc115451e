import { createHash } from 'node:crypto';

/** Returns 128 bits as hexadecimal, which is safe in a URL and a file name. */
export function hashContent(content: string): string {
  return createHash('sha256').update(content).digest('hex').slice(0, 32);
}
