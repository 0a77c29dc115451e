import type { FeatureCollection, LineString } from 'geojson';

import { createPath, offsetPoint, type LatLon } from '@/utils/geometry';

import { createFarRouteFeatures, createNearRouteFeatures, getSectionIndex } from './mapFeatures';

const ORIGIN: LatLon = [51.1, -106.6];
const PATH = createPath([ORIGIN, offsetPoint(ORIGIN, 0, 1000), offsetPoint(ORIGIN, 800, 1000)]);

function sumLengthM(collections: FeatureCollection[], kind: string): number {
  return collections
    .flatMap((collection) => collection.features)
    .filter((feature) => feature.properties?.kind === kind)
    .map((feature) => (feature.geometry as LineString).coordinates)
    .map((coordinates) => createPath(coordinates.map(([lon, lat]) => [lat, lon])).lengthM)
    .reduce((totalM, lengthM) => totalM + lengthM, 0);
}

test.each([0, 120, 500, 1000, 1730, PATH.lengthM])(
  'at %d m, the near and far sources divide the whole route at the bus',
  (drivenM) => {
    const sources = [
      createFarRouteFeatures(PATH, getSectionIndex(drivenM)),
      createNearRouteFeatures(PATH, drivenM),
    ];

    expect(sumLengthM(sources, 'driven')).toBeCloseTo(drivenM, 1);
    expect(sumLengthM(sources, 'remaining')).toBeCloseTo(PATH.lengthM - drivenM, 1);
  },
);
