import { findCircleEntry, getDistanceM, slicePath, type LatLon, type Path } from '@/utils/geometry';

export const ARRIVAL_RADIUS_M = 30;
export const DEPARTURE_RADIUS_M = 50;
/** The radii count only this far along the trip from the stop. Beyond it lies another pass. */
export const MAX_ZONE_REACH_M = 120;

/** Keeps the zone of a stop that is almost `ARRIVAL_RADIUS_M` from the shape wide enough to hit. */
const MIN_ARRIVAL_LEAD_M = 20;

/** The distances along the path at which the vehicle crosses a stop's two circles. */
export interface StopZone {
  arrivalM: number;
  departureM: number;
}

/** Such a stop is arrived only by proximity or by tap. */
export function isOffShape(stop: { offsetM: number }): boolean {
  return stop.offsetM > ARRIVAL_RADIUS_M;
}

export function locateStopZone(
  path: Path,
  center: LatLon,
  position: { distanceAlongM: number; offsetM: number },
  previousStopM: number,
): StopZone {
  const stopM = position.distanceAlongM;
  if (isOffShape(position)) {
    // The driveway to the stop may branch off before or after the stop's projection.
    return {
      arrivalM: stopM - position.offsetM - ARRIVAL_RADIUS_M,
      departureM: stopM + position.offsetM + DEPARTURE_RADIUS_M,
    };
  }
  // The circle must not count while the vehicle dwells at a previous stop across the street.
  const afterPreviousM = Math.min(previousStopM + ARRIVAL_RADIUS_M, stopM - ARRIVAL_RADIUS_M);
  const fromM = Math.max(0, stopM - MAX_ZONE_REACH_M, afterPreviousM);
  const entryM = findCrossingM(path, fromM, stopM, (start, end) =>
    findCircleEntry(start, end, center, ARRIVAL_RADIUS_M),
  );
  const exitM = findCrossingM(path, stopM, stopM + MAX_ZONE_REACH_M, (start, end) =>
    getDistanceM(end, center) > DEPARTURE_RADIUS_M
      ? 1 - (findCircleEntry(end, start, center, DEPARTURE_RADIUS_M) ?? 1)
      : null,
  );
  return { arrivalM: Math.min(entryM, stopM - MIN_ARRIVAL_LEAD_M), departureM: exitM };
}

/** Returns the first position for which `findRatio` finds a ratio within a segment, or `toM`. */
function findCrossingM(
  path: Path,
  fromM: number,
  toM: number,
  findRatio: (start: LatLon, end: LatLon) => number | null,
): number {
  const points = slicePath(path, fromM, toM);
  let startM = fromM;
  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1]!;
    const end = points[index]!;
    const lengthM = getDistanceM(start, end);
    const ratio = findRatio(start, end);
    if (ratio !== null) return startM + ratio * lengthM;
    startM += lengthM;
  }
  return toM;
}
