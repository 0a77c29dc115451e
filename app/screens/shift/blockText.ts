import type { Block } from '@/api/types';
import { formatCount } from '@/utils/text';
import { formatTimeRange } from '@/utils/time';

/** Around midnight the same block is listed for two service dates. */
export function getBlockKey({ id, serviceDate }: Block): string {
  return `${serviceDate}/${id}`;
}

/** "7:10–14:25 · 8 trips" */
export function describeBlock({ startsAt, endsAt, tripCount }: Block, timeZone: string): string {
  return `${formatTimeRange(startsAt, endsAt, timeZone)} · ${formatCount(tripCount, 'trip')}`;
}
