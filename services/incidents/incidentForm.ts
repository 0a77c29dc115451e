import { z } from 'zod';

import type { Photo } from '@/database/documents';

export const MAX_DESCRIPTION_LENGTH = 2_000;
export const MAX_REPORT_PHOTO_COUNT = 6;
const MIN_DESCRIPTION_LENGTH = 10;

export const incidentFormSchema = z.object({
  type: z
    .enum(['collision', 'passenger_injury', 'disturbance', 'fare_dispute', 'road_hazard', 'other'])
    .nullable()
    .refine((type): boolean => type !== null, 'Choose what happened'),
  occurredAt: z.string(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  nearStopName: z.string().nullable(),
  description: z
    .string()
    .trim()
    .max(MAX_DESCRIPTION_LENGTH, 'Use at most 2,000 characters')
    // Counted in code points, as the server counts them.
    .refine((text) => [...text].length >= MIN_DESCRIPTION_LENGTH, 'Write at least 10 characters'),
  photos: z.array(z.custom<Photo>()).max(MAX_REPORT_PHOTO_COUNT),
});
