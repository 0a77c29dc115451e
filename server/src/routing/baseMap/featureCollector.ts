import {
  getDistanceM,
  METERS_PER_DEGREE,
  roundPoint,
  simplifyPoints,
  type Point,
} from '../../geometry/line.js';
import type { FeatureProperties } from '../schemas.js';
import { isArea } from './classifyTags.js';

export interface BaseMapContent {
  geoJson: string;
  featureCount: number;
  omittedFeatureCount: number;
}

export type FeatureCollector = ReturnType<typeof createFeatureCollector>;

/** About 1 m. */
const COORDINATE_DECIMAL_COUNT = 5;
const SIMPLIFICATION_TOLERANCE_M = 0.7;
/** Distances to stops are measured between the cells of a grid of this size. */
const CELL_SIZE_DEGREES = 300 / METERS_PER_DEGREE;
/** Added to each distance, so that the kind of feature also decides next to a stop. */
const BASE_DISTANCE_M = 200;
const EMPTY_COLLECTION_JSON = '{"type":"FeatureCollection","features":[]}';

/** When the map is over its limit, a feature is kept out to a distance proportional to this. */
const RELATIVE_RANGES = {
  motorway: 20,
  water: 10,
  major: 6,
  rail: 3,
  waterway: 2,
  minor: 2,
  park: 1.5,
  service: 0.5,
  building: 0.2,
};

/** Collects the features nearest to `focusPoints` that fit in `maxBytes` of GeoJSON. */
export function createFeatureCollector(focusPoints: Point[], maxBytes: number) {
  const getFocusDistanceM = createDistanceLookup(focusPoints);
  let features: { json: string; byteCount: number; rank: number }[] = [];
  let totalBytes = 0;
  let omittedFeatureCount = 0;
  let cutoffRank = Infinity;

  /** `parts` is one line, or a polygon's rings. */
  function addFeature(properties: FeatureProperties, parts: Point[][]): void {
    const range =
      RELATIVE_RANGES[
        properties.kind === 'road' ? (properties.roadClass ?? 'minor') : properties.kind
      ];
    const distanceM = parts[0]!.reduce(
      (min, point) => Math.min(min, getFocusDistanceM(point)),
      Infinity,
    );
    const rank = (distanceM + BASE_DISTANCE_M) / range;
    if (rank >= cutoffRank) {
      omittedFeatureCount++;
      return;
    }
    const geometry = createGeometry(parts, isArea(properties));
    if (!geometry) return;
    const json = JSON.stringify({ type: 'Feature', properties, geometry });
    const byteCount = Buffer.byteLength(json) + ','.length;
    features.push({ json, byteCount, rank });
    totalBytes += byteCount;
    // Pruning on the way bounds memory, whatever the size of the extract.
    if (totalBytes > maxBytes * 2) pruneFeatures();
  }

  function pruneFeatures(): void {
    features = features.toSorted((a, b) => a.rank - b.rank);
    while (features.length > 0 && totalBytes + EMPTY_COLLECTION_JSON.length > maxBytes) {
      const feature = features.pop()!;
      totalBytes -= feature.byteCount;
      cutoffRank = feature.rank;
      omittedFeatureCount++;
    }
  }

  function getContent(): BaseMapContent {
    pruneFeatures();
    const featuresJson = features.map((feature) => feature.json).join(',');
    return {
      geoJson: `{"type":"FeatureCollection","features":[${featuresJson}]}`,
      featureCount: features.length,
      omittedFeatureCount,
    };
  }

  return { addFeature, getContent };
}

/** Returns null for a polygon too small to survive simplification. */
function createGeometry(parts: Point[][], isPolygon: boolean) {
  const [first = [], ...holes] = parts.map((points) =>
    simplifyPoints(points, SIMPLIFICATION_TOLERANCE_M).map((point) =>
      roundPoint(point, COORDINATE_DECIMAL_COUNT).toReversed(),
    ),
  );
  if (!isPolygon) return { type: 'LineString', coordinates: first };
  if (first.length < 4) return null;
  return { type: 'Polygon', coordinates: [first, ...holes.filter((hole) => hole.length >= 4)] };
}

/** Returns a function that gives the approximate distance to the nearest of `focusPoints`. */
function createDistanceLookup(focusPoints: Point[]): (point: Point) => number {
  const focusCells = [...new Map(focusPoints.map((point) => [getCellKey(point), point])).values()];
  const distancesByCellKey = new Map<number, number>();

  return (point) => {
    const key = getCellKey(point);
    const distanceM =
      distancesByCellKey.get(key) ??
      focusCells.reduce((min, focus) => Math.min(min, getDistanceM(point, focus)), Infinity);
    distancesByCellKey.set(key, distanceM);
    return distanceM;
  };
}

function getCellKey([lat, lon]: Point): number {
  const columnCount = Math.ceil(360 / CELL_SIZE_DEGREES);
  return Math.floor(lat / CELL_SIZE_DEGREES) * columnCount + Math.floor(lon / CELL_SIZE_DEGREES);
}
