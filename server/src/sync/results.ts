import { z } from 'zod';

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
  const fieldNames = new Set(
    error.issues.map(({ path }) => path.findLast((key) => typeof key === 'string') ?? 'record'),
  );
  const reason = `Invalid value in: ${[...fieldNames].join(', ')}.`;
  return { id: getRecordId(data), status: 'rejected', reason };
}
