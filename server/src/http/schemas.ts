import { z } from 'zod';

/** Lower-cased as PostgreSQL returns it, so that IDs compare equal. */
export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** Any time that a wrong device clock can show is valid. PostgreSQL has no year 0. */
export const instantSchema = z.iso.datetime().max(40).refine(hasStorableYear, 'Invalid year');
export const dateSchema = z.iso.date().refine(hasStorableYear, 'Invalid year');

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** Text that PostgreSQL can store: no NUL, and half of a truncated emoji becomes U+FFFD. */
export function createTextSchema(minLength: number, maxLength: number) {
  return z
    .string()
    .min(minLength)
    .max(maxLength)
    .refine((text) => !text.includes('\0'), 'Must not contain a NUL character')
    .overwrite((text) => text.toWellFormed());
}

/** Copied from the schedule by the device, and not checked against it: a re-import may follow. */
export const scheduleTextSchema = createTextSchema(0, 1000);

export const MAX_INT32 = 2 ** 31 - 1;
export const nonNegativeIntegerSchema = z.int().min(0).max(MAX_INT32);
export const revisionSchema = nonNegativeIntegerSchema.describe(
  'Increases with each change on the device; the highest revision wins',
);

function hasStorableYear(isoText: string): boolean {
  return !isoText.startsWith('0000');
}

/** One member of a `{ type, data }` union. */
export function createTaggedSchema<Type extends string, Data extends z.ZodType>(
  type: Type,
  data: Data,
) {
  return z.object({ type: z.literal(type), data });
}
