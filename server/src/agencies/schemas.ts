import { z } from 'zod';

const fareTypeSchema = z.object({ code: z.string(), label: z.string() }).meta({ id: 'FareType' });
export type FareType = z.infer<typeof fareTypeSchema>;

export const agencySchema = z
  .object({
    id: z.uuid(),
    code: z.string(),
    name: z.string(),
    timezone: z.string().describe('IANA time zone name'),
    units: z.enum(['metric', 'imperial']),
    dispatchPhone: z.string().nullable(),
    fareTypes: z.array(fareTypeSchema),
  })
  .meta({ id: 'Agency' });
export type Agency = z.infer<typeof agencySchema>;
