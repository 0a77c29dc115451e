import { measureTurnDegrees } from '../geometricTurns.js';
import { getPointAt, type Line } from '../../geometry/line.js';
import { MAX_TRACE_POINT_COUNT } from '../valhalla/config.js';
import type { MatchMode, RoadGraph, VehicleDimensions } from '../valhalla/roadGraph.js';
import { alignMatch, type MatchedInterval, type ShapeSample } from './alignMatch.js';
import { selectIntervals, type Match } from './selectIntervals.js';
import { stitchIntervals, type GuidedRoute } from './stitchIntervals.js';

const SAMPLE_SPACING_M = 30;
const CORNER_RADIUS_M = 8;
/** A sharper corner is a turnaround, whose tip the match must reach. */
const CORNER_DEGREES = { min: 60, max: 120 };
/** A match this far from the shape may be on a parallel street, so it counts as a gap. */
const MAX_TRUSTED_OFFSET_M = 30;

/**
 * Agencies run buses where the map forbids it: against a one-way street, or through a transit
 * mall. The last mode also admits footways, so a relaxed match must be much closer to win.
 */
const MATCH_MODES: { mode: MatchMode; penaltyM: number }[] = [
  { mode: 'strict', penaltyM: 0 },
  { mode: 'any_direction', penaltyM: 20 },
  { mode: 'any_access', penaltyM: 25 },
];

/**
 * Matches a published shape to streets. It is matched strictly, with relaxed rules in the gaps of
 * that match, and followed as drawn in the gaps that remain. Between an underpass and the road
 * beside it, the strict match takes the one that `vehicle` fits.
 */
export async function matchShape(
  graph: RoadGraph,
  shape: Line,
  vehicle: VehicleDimensions,
): Promise<GuidedRoute> {
  const samples = sampleShape(shape);
  const points = samples.map((sample) => sample.point);
  const matches: Match[] = [];
  let selected: (MatchedInterval | null)[] = [];

  for (const { mode, penaltyM } of MATCH_MODES) {
    // A relaxed match also covers the whole shape, so that it sees the turns into and out of a gap.
    const intervals = alignMatch(shape, samples, await graph.matchPoints(points, vehicle, mode));
    matches.push({ intervals, penaltyM });
    selected = selectIntervals(matches, samples.length - 1);
    if (selected.every((interval) => interval && interval.end.offsetM <= MAX_TRUSTED_OFFSET_M))
      break;
  }
  return stitchIntervals(shape, samples, selected);
}

function sampleShape(shape: Line): ShapeSample[] {
  const intervalCount = Math.min(
    Math.ceil(shape.lengthM / SAMPLE_SPACING_M),
    MAX_TRACE_POINT_COUNT - 1,
  );
  const samples = Array.from({ length: intervalCount + 1 }, (_, index) => {
    const distanceAlongM = (shape.lengthM * index) / intervalCount;
    return { distanceAlongM, point: getPointAt(shape, distanceAlongM) };
  });
  // A sample at a corner can snap to the street beyond it, which the match leaves by a U-turn.
  // Two in a row are never dropped, so that a tight loop keeps its outline.
  const isCorner = samples.map((sample) => isAtCorner(shape, sample.distanceAlongM));
  return samples.filter((_, index) => !isCorner[index] || isCorner[index - 1]);
}

function isAtCorner(shape: Line, distanceM: number): boolean {
  const fromM = distanceM - CORNER_RADIUS_M;
  const toM = distanceM + CORNER_RADIUS_M;
  if (fromM <= 0 || toM >= shape.lengthM) return false;
  const degrees = Math.abs(measureTurnDegrees(shape, fromM, toM));
  return degrees >= CORNER_DEGREES.min && degrees <= CORNER_DEGREES.max;
}
