export type LatLon = [lat: number, lon: number];

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE_LAT = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function toLatLon(position: { lat: number; lon: number }): LatLon {
  return [position.lat, position.lon];
}

export function getMetersPerDegreeLon(lat: number): number {
  return METERS_PER_DEGREE_LAT * Math.cos(lat * RADIANS_PER_DEGREE);
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function interpolateValue(from: number, to: number, ratio: number): number {
  return from + (to - from) * ratio;
}

export function interpolatePoint(from: LatLon, to: LatLon, ratio: number): LatLon {
  return [interpolateValue(from[0], to[0], ratio), interpolateValue(from[1], to[1], ratio)];
}

/** Great-circle distance (haversine). */
export function getDistanceM(from: LatLon, to: LatLon): number {
  const latSine = Math.sin(((to[0] - from[0]) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to[1] - from[1]) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from[0] * RADIANS_PER_DEGREE) * Math.cos(to[0] * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosines * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Degrees clockwise from north, in [0, 360). Planar, so valid over tens of kilometers. */
export function getBearing(from: LatLon, to: LatLon): number {
  const eastM = (to[1] - from[1]) * getMetersPerDegreeLon(from[0]);
  const northM = (to[0] - from[0]) * METERS_PER_DEGREE_LAT;
  return (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The shortest rotation from `fromBearing` to `toBearing`, in [-180, 180), clockwise positive. */
export function getTurnDegrees(fromBearing: number, toBearing: number): number {
  return ((((toBearing - fromBearing) % 360) + 540) % 360) - 180;
}

/** Planar, so valid over tens of kilometers. */
export function offsetPoint(origin: LatLon, eastM: number, northM: number): LatLon {
  return [
    origin[0] + northM / METERS_PER_DEGREE_LAT,
    origin[1] + eastM / getMetersPerDegreeLon(origin[0]),
  ];
}

/** Planar, so valid over tens of kilometers. */
export function movePoint(origin: LatLon, bearing: number, distanceM: number): LatLon {
  const radians = bearing * RADIANS_PER_DEGREE;
  return offsetPoint(origin, distanceM * Math.sin(radians), distanceM * Math.cos(radians));
}

/**
 * Returns the ratio in [0, 1] at which the line segment `from`–`to` is first within `radiusM` of
 * `center`, or null if it never is.
 */
export function findCircleEntry(
  from: LatLon,
  to: LatLon,
  center: LatLon,
  radiusM: number,
): number | null {
  const centerDistanceM = getDistanceM(from, center);
  if (centerDistanceM <= radiusM) return 0;
  const lengthM = getDistanceM(from, to);
  if (centerDistanceM > lengthM + radiusM) return null;

  const angle = (getBearing(from, center) - getBearing(from, to)) * RADIANS_PER_DEGREE;
  const lateralM = Math.abs(centerDistanceM * Math.sin(angle));
  if (lateralM > radiusM) return null;
  const entryM = centerDistanceM * Math.cos(angle) - Math.sqrt(radiusM ** 2 - lateralM ** 2);
  return entryM >= 0 && entryM <= lengthM ? entryM / lengthM : null;
}
