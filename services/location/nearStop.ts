import type { StopTime } from '@/api/types';
import type { Fix } from '@/services/tracking/fix';
import { getDistanceM } from '@/utils/geometry';

const MAX_NEAR_DISTANCE_M = 400;

/** Names the position of an alert or a report by the nearest stop, if one is near. */
export function findNearStopName(fix: Fix | null, stops: StopTime[] = []): string | null {
  if (!fix) return null;
  let nearest = { name: null as string | null, distanceM: MAX_NEAR_DISTANCE_M };
  for (const { name, lat, lon } of stops) {
    const distanceM = getDistanceM([fix.lat, fix.lon], [lat, lon]);
    if (distanceM < nearest.distanceM) nearest = { name, distanceM };
  }
  return nearest.name;
}
