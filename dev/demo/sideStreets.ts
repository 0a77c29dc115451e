import { findDistrict } from './districts';
import type { Way } from './mainStreets';
import {
  getAngle,
  getDistance,
  getDistanceToSegment,
  getLength,
  getPairs,
  movePoint,
  RIGHT_ANGLE,
  splitLine,
  type Point,
  type Pose,
} from './planarGeometry';
import type { Random } from './random';
import {
  DEAD_END_SUFFIXES,
  SIDE_STREET_NAMES,
  THROUGH_STREET_SUFFIXES,
  type District,
  type Tags,
} from './townDescription';
import type { Crossing, WayIndex } from './wayIndex';

const STEP_M = 18;
const MAX_STEP_COUNT = 24;
const MIN_STEP_COUNT = 3;
const MIN_JUNCTION_SPACING_M = 24;
const ATTEMPT_COUNT = 14_000;
/** Dead ends come last, so that they fill the blocks that through streets have left. */
const FIRST_DEAD_END_ATTEMPT = 9_000;

interface Trace {
  points: Point[];
  /** Where the trace meets another street; undefined for a dead end. */
  end?: Crossing;
}

/**
 * Grows side streets at right angles from existing streets until they meet another one. Adds them
 * to `index`, and adds their junctions to the streets that they meet, away from `stopPoints`.
 */
export function growSideStreets(
  mainStreets: Way[],
  stopPoints: Point[],
  index: WayIndex,
  random: Random,
): Way[] {
  const parents = mainStreets.filter(acceptsSideStreets);
  const sideStreets: Way[] = [];
  const junctions = mainStreets.flatMap(({ points }) => [points[0]!, points.at(-1)!]);
  const usedNames = new Set(mainStreets.map(({ tags }) => tags.name));

  function hasRoomForJunction(point: Point): boolean {
    const isClear = (other: Point) => getDistance(other, point) >= MIN_JUNCTION_SPACING_M;
    return junctions.every(isClear) && stopPoints.every(isClear);
  }

  function createTags(isDeadEnd: boolean): Tags {
    const suffix = random.pickItem(isDeadEnd ? DEAD_END_SUFFIXES : THROUGH_STREET_SUFFIXES);
    const name = `${random.pickItem(SIDE_STREET_NAMES)} ${suffix}`;
    if (usedNames.has(name)) return createTags(isDeadEnd);
    usedNames.add(name);
    return { highway: suffix === 'Mews' ? 'service' : 'residential', name, maxspeed: '30' };
  }

  /** Adds a street from `start`, and continues it under the same name across each street it meets. */
  function growStreet(parent: Way, start: Pose, allowsDeadEnd: boolean, inheritedTags?: Tags) {
    const trace = traceStreet(start, index, random);
    if (!trace || (trace.end ? !hasRoomForJunction(trace.end.point) : !allowsDeadEnd)) return;

    const street = { tags: inheritedTags ?? createTags(!trace.end), points: trace.points };
    insertJunction(parent, start.point);
    junctions.push(start.point, trace.points.at(-1)!);
    index.addWay(street);
    sideStreets.push(street);
    parents.push(street);
    if (!trace.end) return;

    const { way, point } = trace.end;
    insertJunction(way, point);
    const angle = getAngle(trace.points.at(-2)!, point);
    growStreet(way, { point, angle }, allowsDeadEnd, street.tags);
  }

  for (let attempt = 0; attempt < ATTEMPT_COUNT; attempt += 1) {
    const parent = random.pickItem(parents);
    const { pose } = splitLine(parent.points, random.getNumber(0, getLength(parent.points)));
    if (!hasRoomForJunction(pose.point)) continue;
    for (const side of [-1, 1]) {
      const start = { point: pose.point, angle: pose.angle + side * RIGHT_ANGLE };
      growStreet(parent, start, attempt >= FIRST_DEAD_END_ATTEMPT);
    }
  }
  return sideStreets;
}

function acceptsSideStreets({ tags }: Way): boolean {
  if (!tags.highway || tags.highway === 'trunk') return false;
  return !tags.bridge && !tags.maxheight && !tags.junction;
}

/** Returns null if there is no room for a street at `start`. */
function traceStreet(start: Pose, index: WayIndex, random: Random): Trace | null {
  const district = findDistrict(start.point);
  if (!district) return null;
  const curvature = random.getNumber(-1, 1) * district.maxCurvature;
  const points = [start.point];

  while (points.length <= MAX_STEP_COUNT) {
    const point = points.at(-1)!;
    const angle = start.angle + curvature * (points.length - 1);
    // The probe starts just ahead, or it would meet the parent street.
    const crossing = index.findCrossing([
      movePoint(point, angle, 0.5),
      movePoint(point, angle, 2 * STEP_M),
    ]);
    if (crossing && acceptsSideStreets(crossing.way)) {
      points.push(crossing.point);
      const isLongEnough = getLength(points) >= district.streetSpacingM;
      return isLongEnough ? { points, end: crossing } : null;
    }
    const next = movePoint(point, angle, STEP_M);
    if (crossing || !findDistrict(next) || isCrowded({ point: next, angle }, district, index))
      break;
    points.push(next);
  }
  return points.length > MIN_STEP_COUNT ? { points } : null;
}

function isCrowded({ point, angle }: Pose, district: District, index: WayIndex): boolean {
  return (
    index.isInsideArea(point) ||
    [-1, 1].some((side) => {
      const probeEnd = movePoint(point, angle + side * RIGHT_ANGLE, district.streetSpacingM);
      const crossing = index.findCrossing([point, probeEnd]);
      if (!crossing) return false;
      // A street may run beside a park or the river, but not beside another street.
      return Boolean(crossing.way.tags.highway) || getDistance(point, crossing.point) < STEP_M;
    })
  );
}

function insertJunction(street: Way, junction: Point): void {
  if (street.points.includes(junction)) return;
  const distancesM = getPairs(street.points).map((segment) =>
    getDistanceToSegment(junction, segment),
  );
  street.points = street.points.toSpliced(
    distancesM.indexOf(Math.min(...distancesM)) + 1,
    0,
    junction,
  );
}
