import { z } from 'zod';
import { describeValidationError } from '../http/schemas.js';

export const syncResultSchema = z
  .object({
    id: z.string(),
    status: z.enum(['accepted', 'rejected', 'retry']),
    reason: z.string().nullable().describe('A sentence for the driver; null when accepted'),
  })
  .meta({ id: 'SyncResult' });
export type SyncResult = z.infer<typeof syncResultSchema>;

const identifiedSchema = z.object({ id: z.string() }).catch({ id: '' });

/** Returns the ID as it was sent, whatever else is wrong with the record. */
export function getRecordId(data: unknown): string {
  return identifiedSchema.parse(data).id;
}

export function createInvalidResult(data: unknown, error: z.ZodError): SyncResult {
  const reason = `The server cannot accept this record (${describeValidationError(error)}).`;
  return { id: getRecordId(data), status: 'rejected', reason };
}
