import {
  createLine,
  getDistanceM,
  getPointAt,
  getVerticesBetween,
  slicePoints,
} from '../../geometry/line.js';
import type { Line, Point } from '../../geometry/line.js';
import { createBareRoute, getSpanAt } from '../streetRoute.js';
import type { StreetRoute, StreetSpan, Turn } from '../streetRoute.js';
import type { MatchedInterval, ShapeSample } from './alignMatch.js';
import { findGeometricTurns } from '../geometricTurns.js';

export interface GuidedRoute extends StreetRoute {
  /** Length of the stretches that follow the shape because no street matched. */
  unmatchedLengthM: number;
}

/** A stretch of a matched route or of the shape. */
interface Section {
  route: StreetRoute;
  fromM: number;
  toM: number;
  isMatched: boolean;
}

/** Shape vertices this close to a seam are dropped, so that the line does not jog sideways. */
const SEAM_BLEND_M = 10;
const CARRIAGEWAY_BLEND_M = 20;
/** The turn off a street into an unmatched stretch can lie this far outside that stretch. */
const SEAM_TURN_MARGIN_M = 25;
/** A geometric turn this close to a matched one is the same turn. */
const DUPLICATE_TURN_DISTANCE_M = 25;

/** Guidance from the shape alone. */
export function followShape(shape: Line): GuidedRoute {
  return {
    ...createBareRoute(shape),
    turns: findGeometricTurns(shape),
    unmatchedLengthM: shape.lengthM,
  };
}

/** Joins matched intervals, and the shape between them, into one continuous route. */
export function stitchIntervals(
  shape: Line,
  samples: ShapeSample[],
  intervals: (MatchedInterval | null)[],
): GuidedRoute {
  const points: Point[] = [];
  const matchedTurns: Turn[] = [];
  const spans: StreetSpan[] = [];
  const gaps: { fromM: number; toM: number }[] = [];
  let lengthM = 0;

  function appendPoints(newPoints: Point[]): void {
    for (const point of newPoints) {
      lengthM += getDistanceM(points.at(-1) ?? point, point);
      points.push(point);
    }
  }

  for (const section of groupSections(createBareRoute(shape), samples, intervals)) {
    const { route, fromM, toM, isMatched } = section;
    if (isMatched) appendPoints([getPointAt(route.line, fromM)]);
    const startM = lengthM;
    appendPoints(isMatched ? slicePoints(route.line, fromM, toM) : getGapPoints(section));
    spans.push({ ...getSpanAt(route, fromM), distanceAlongM: startM });
    spans.push(...moveItems(route.spans, section, startM));
    matchedTurns.push(...moveItems(route.turns, section, startM));
    if (!isMatched) gaps.push({ fromM: startM, toM: startM + toM - fromM });
  }

  const route: StreetRoute = { line: createLine(points), turns: matchedTurns, spans };
  const gapTurns = findGeometricTurns(route.line)
    .filter(({ distanceAlongM }) =>
      gaps.some(
        (gap) =>
          distanceAlongM >= gap.fromM - SEAM_TURN_MARGIN_M &&
          distanceAlongM <= gap.toM + SEAM_TURN_MARGIN_M,
      ),
    )
    .filter(({ distanceAlongM }) =>
      matchedTurns.every(
        (turn) => Math.abs(turn.distanceAlongM - distanceAlongM) > DUPLICATE_TURN_DISTANCE_M,
      ),
    )
    .map((turn) => ({
      ...turn,
      street: getSpanAt(route, turn.distanceAlongM + SEAM_TURN_MARGIN_M).street,
    }));

  return {
    ...route,
    turns: [...matchedTurns, ...gapTurns].sort((a, b) => a.distanceAlongM - b.distanceAlongM),
    unmatchedLengthM: gaps.reduce((sum, gap) => sum + gap.toM - gap.fromM, 0),
  };
}

function groupSections(
  shapeRoute: StreetRoute,
  samples: ShapeSample[],
  intervals: (MatchedInterval | null)[],
): Section[] {
  const sections: Section[] = [];
  for (const [index, interval] of intervals.entries()) {
    const route = interval?.start.route ?? shapeRoute;
    const fromM = (interval?.start ?? samples[index]!).distanceAlongM;
    const toM = (interval?.end ?? samples[index + 1]!).distanceAlongM;
    const previous = sections.at(-1);
    if (previous?.route === route) previous.toM = toM;
    else sections.push({ route, fromM, toM, isMatched: interval !== null });
  }
  return sections.map((section, index) =>
    sections[index - 1]?.isMatched ? blendSeam(section) : section,
  );
}

/** Two matches can meet on parallel carriageways; starting later makes the jump a diagonal. */
function blendSeam(section: Section): Section {
  const fromM = Math.min(section.fromM + CARRIAGEWAY_BLEND_M, section.toM);
  const skipsTurn = moveItems(section.route.turns, { ...section, toM: fromM }, 0).length > 0;
  return section.isMatched && !skipsTurn ? { ...section, fromM } : section;
}

/** The shape's points in an unmatched section. Its neighbors supply the points at the seams. */
function getGapPoints({ route: { line }, fromM, toM }: Section): Point[] {
  const isFirst = fromM === 0;
  const isLast = toM >= line.lengthM - 0.01;
  return [
    ...(isFirst ? [line.points[0]!] : []),
    ...getVerticesBetween(
      line,
      isFirst ? 0 : fromM + SEAM_BLEND_M,
      isLast ? toM : toM - SEAM_BLEND_M,
    ),
    ...(isLast ? [line.points.at(-1)!] : []),
  ];
}

/** Selects the items inside `section` and positions them relative to `startM`. */
function moveItems<Item extends { distanceAlongM: number }>(
  items: Item[],
  { fromM, toM }: Section,
  startM: number,
): Item[] {
  return items
    .filter(({ distanceAlongM }) => distanceAlongM >= fromM && distanceAlongM < toM)
    .map((item) => ({ ...item, distanceAlongM: startM + item.distanceAlongM - fromM }));
}
