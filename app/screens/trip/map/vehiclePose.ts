import { getHeading, MAX_USABLE_ACCURACY_M, type Fix } from '@/services/tracking';
import {
  clampValue,
  getBearing,
  getDistanceM,
  getPointAt,
  getTurnDegrees,
  interpolatePoint,
  movePoint,
  toLatLon,
  type LatLon,
  type Path,
} from '@/utils/geometry';

/** The interval between fixes, and so the duration of each movement on the map. */
export const FIX_INTERVAL_MS = 1000;

const MIN_SNAP_RADIUS_M = 20;
/** The bearing is taken over this span, so that the map starts to rotate before a corner. */
const BEARING_SPAN_M = { behind: 6, ahead: 12 };

export interface VehiclePose {
  point: LatLon;
  /** Degrees clockwise from north. */
  bearing: number;
}

/** The vehicle's position on the route or reroute that it follows. */
export interface PathProgress {
  path: Path;
  distanceAlongM: number;
}

export function getDistancePerFixM(fix: Fix): number {
  return ((fix.speedMps ?? 0) * FIX_INTERVAL_MS) / 1000;
}

/**
 * Returns where the vehicle will be at the next fix. Animating to that pose keeps the map in real
 * time; animating to the fix itself would lag by one interval. `bearing` is null when the vehicle is
 * off the path and too slow to have a heading.
 */
export function predictPose(
  fix: Fix,
  progress: PathProgress | null,
): { point: LatLon; bearing: number | null } {
  const leadM = getDistancePerFixM(fix);
  if (progress && isNearPath(fix, progress)) {
    const { path } = progress;
    const distanceM = Math.min(progress.distanceAlongM + leadM, path.lengthM);
    const pointBehind = getPointAt(path, distanceM - BEARING_SPAN_M.behind);
    const pointAhead = getPointAt(path, distanceM + BEARING_SPAN_M.ahead);
    return { point: getPointAt(path, distanceM), bearing: getBearing(pointBehind, pointAhead) };
  }
  const bearing = getHeading(fix);
  const point = toLatLon(fix);
  return { point: bearing === null ? point : movePoint(point, bearing, leadM), bearing };
}

/** The tracker stays on route for 100 m after a wrong turn, but the map must show it at once. */
function isNearPath(fix: Fix, { path, distanceAlongM }: PathProgress): boolean {
  const snapRadiusM = clampValue(fix.accuracyM, MIN_SNAP_RADIUS_M, MAX_USABLE_ACCURACY_M);
  return getDistanceM(toLatLon(fix), getPointAt(path, distanceAlongM)) <= snapRadiusM;
}

export function interpolatePose(from: VehiclePose, to: VehiclePose, ratio: number): VehiclePose {
  return {
    point: interpolatePoint(from.point, to.point, ratio),
    bearing: from.bearing + getTurnDegrees(from.bearing, to.bearing) * ratio,
  };
}
