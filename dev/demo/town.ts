import { ROUTES } from './agencyDescription';
import { placeBuildings } from './buildings';
import { createMainStreets, type Way } from './mainStreets';
import { bufferLine, closeRing, createSpline } from './planarGeometry';
import { createRandom } from './random';
import { growSideStreets } from './sideStreets';
import { AREAS, RAILWAY, RIVER } from './townDescription';
import { createTripPattern } from './tripPatterns';
import { createWayIndex } from './wayIndex';

/** Returns every way on the town's map. The result is the same on each call. */
export function generateTown(): Way[] {
  const random = createRandom('Riverton');
  const { links, roundabouts } = createMainStreets();
  const mainStreets = [...links, ...roundabouts.values()];
  const landscape = createLandscape();
  const index = createWayIndex([...landscape, ...mainStreets]);

  const stopPoints = ROUTES.flatMap(({ patterns }) => patterns)
    .flatMap((pattern) => createTripPattern(pattern, { links, roundabouts }).stops)
    .map(({ point }) => point);
  const sideStreets = growSideStreets(mainStreets, stopPoints, index, random);
  const builtUpStreets = [...links, ...sideStreets].filter(({ tags }) => tags.highway !== 'trunk');
  const buildings = placeBuildings(builtUpStreets, index, random);
  return [...landscape, ...mainStreets, ...sideStreets, ...buildings];
}

function createLandscape(): Way[] {
  const areas = AREAS.map(({ tags, outline, points }) => ({
    tags,
    points: outline === 'curved' ? createSpline(closeRing(points)) : closeRing(points),
  }));
  const riverLine = createSpline(RIVER);
  return [
    ...areas,
    {
      tags: { natural: 'water', water: 'river' },
      points: bufferLine(riverLine, (fraction) => 36 + 56 * fraction ** 2),
    },
    { tags: { waterway: 'river', name: 'River Arden' }, points: riverLine },
    { tags: { railway: 'rail', name: 'Arden Valley Line' }, points: createSpline(RAILWAY) },
  ];
}
