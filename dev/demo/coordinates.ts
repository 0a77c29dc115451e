import type { Point } from './planarGeometry';
import { TOWN_ORIGIN } from './townDescription';

const METRES_PER_DEGREE = 111_195;

export function convertToCoordinates([x, y]: Point): { lat: number; lon: number } {
  const lonScale = Math.cos((TOWN_ORIGIN.lat * Math.PI) / 180);
  return {
    lat: Number((TOWN_ORIGIN.lat + y / METRES_PER_DEGREE).toFixed(6)),
    lon: Number((TOWN_ORIGIN.lon + x / (METRES_PER_DEGREE * lonScale)).toFixed(6)),
  };
}
