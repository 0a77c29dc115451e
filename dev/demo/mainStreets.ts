import {
  closeRing,
  createSpline,
  getAngle,
  getDistance,
  getPairs,
  movePoint,
  type Point,
} from './planarGeometry';
import {
  JUNCTIONS,
  LINK_TAGS,
  ROUNDABOUT_RADII_M,
  STREETS,
  type JunctionId,
  type StreetDescription,
  type Tags,
} from './townDescription';

/** An OpenStreetMap way. Two ways are connected where they hold the same `Point` object. */
export interface Way {
  tags: Tags;
  points: Point[];
}

/** The part of a described street between two junctions; an end is null where it has none. */
interface Link extends Way {
  from: JunctionId | null;
  to: JunctionId | null;
}

export interface MainStreets {
  links: Link[];
  roundabouts: Map<JunctionId, Way>;
}

const ROUNDABOUT_VERTEX_COUNT = 24;

export function createMainStreets(): MainStreets {
  const roundabouts = new Map(
    (Object.entries(ROUNDABOUT_RADII_M) as [JunctionId, number][]).map(([junctionId, radiusM]) => [
      junctionId,
      createRoundabout(JUNCTIONS[junctionId], radiusM),
    ]),
  );
  const links = STREETS.flatMap(splitIntoLinks).map((link) => {
    const trimmedAtStart = trimAtRoundabout(link.points, link.from, roundabouts);
    const trimmedAtEnd = trimAtRoundabout(trimmedAtStart.toReversed(), link.to, roundabouts);
    return { ...link, points: trimmedAtEnd.toReversed() };
  });
  return { links, roundabouts };
}

/** Returns the centre line between two adjacent junctions, in the direction of travel. */
export function getLinkLine({ links }: MainStreets, from: JunctionId, to: JunctionId): Point[] {
  for (const link of links) {
    if (link.from === from && link.to === to) return link.points;
    if (link.from === to && link.to === from && !link.tags.oneway) return link.points.toReversed();
  }
  throw new Error(`No street leads from junction "${from}" to junction "${to}".`);
}

/** Returns the vertices strictly between `entry` and `exit`, a full circle if they are the same. */
export function getRoundaboutArc(roundabout: Way, entry: Point, exit: Point): Point[] {
  const twoLaps = [...roundabout.points, ...roundabout.points.slice(1)];
  const startIndex = twoLaps.indexOf(entry) + 1;
  return twoLaps.slice(startIndex, twoLaps.indexOf(exit, startIndex));
}

function createRoundabout(center: Point, radiusM: number): Way {
  const vertices = Array.from({ length: ROUNDABOUT_VERTEX_COUNT }, (_, index) =>
    movePoint(center, (2 * Math.PI * index) / ROUNDABOUT_VERTEX_COUNT, radiusM),
  );
  return {
    tags: { highway: 'secondary', junction: 'roundabout', maxspeed: '30' },
    points: closeRing(vertices),
  };
}

function splitIntoLinks({ tags, path }: StreetDescription): Link[] {
  const controlPoints = path.map((entry) => (typeof entry === 'string' ? JUNCTIONS[entry] : entry));
  const line = createSpline(controlPoints);
  const boundaries = path.flatMap((entry, index) => {
    const junctionId = typeof entry === 'string' ? entry : null;
    const isBoundary = junctionId !== null || index === 0 || index === path.length - 1;
    return isBoundary ? [{ junctionId, lineIndex: line.indexOf(controlPoints[index]!) }] : [];
  });
  return getPairs(boundaries).map(([start, end]) => {
    const linkTags = LINK_TAGS.find(
      ([from, to]) => from === start.junctionId && to === end.junctionId,
    )?.[2];
    return {
      from: start.junctionId,
      to: end.junctionId,
      tags: { ...tags, ...linkTags },
      points: line.slice(start.lineIndex, end.lineIndex + 1),
    };
  });
}

/** Moves the start of `line` from the centre of a roundabout to the nearest vertex of its ring. */
function trimAtRoundabout(
  line: Point[],
  junctionId: JunctionId | null,
  roundabouts: MainStreets['roundabouts'],
): Point[] {
  const ring = junctionId && roundabouts.get(junctionId)?.points;
  if (!ring) return line;
  const center = line[0]!;
  const outerPoints = line.filter(
    (point) => getDistance(center, point) > 1.5 * getDistance(center, ring[0]!),
  );
  const turnFraction = getAngle(center, outerPoints[0]!) / (2 * Math.PI);
  const vertexIndex = Math.round((turnFraction + 1) * ROUNDABOUT_VERTEX_COUNT);
  return [ring[vertexIndex % ROUNDABOUT_VERTEX_COUNT]!, ...outerPoints];
}
