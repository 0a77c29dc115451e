import { dateSchema } from '../http/schemas.js';

interface TripInstance {
  serviceDate: string;
  startS: number;
  gtfsTripId: string;
}

/** Holds nothing that an import generates, so the same trip has the same ID after a re-import. */
export function formatTripInstanceId({ serviceDate, startS, gtfsTripId }: TripInstance): string {
  return `${serviceDate}_${startS}_${Buffer.from(gtfsTripId).toString('base64url')}`;
}

export function parseTripInstanceId(id: string): TripInstance | null {
  const [, serviceDate, startS, encodedTripId] = /^([\d-]{10})_(\d{1,6})_([\w-]+)$/.exec(id) ?? [];
  if (!serviceDate || !encodedTripId || !dateSchema.safeParse(serviceDate).success) return null;
  const gtfsTripId = Buffer.from(encodedTripId, 'base64url').toString();
  return gtfsTripId.includes('\0') ? null : { serviceDate, startS: Number(startS), gtfsTripId };
}
