import { getPointAt, type Line } from '../line.js';
import { MAX_TRACE_POINT_COUNT } from '../valhalla/config.js';
import type { MatchMode, RoadGraph } from '../valhalla/roadGraph.js';
import { alignMatch, type MatchedInterval, type ShapeSample } from './alignMatch.js';
import { selectIntervals, type Match } from './selectIntervals.js';
import { stitchIntervals, type GuidedRoute } from './stitchIntervals.js';

const SAMPLE_SPACING_M = 30;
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
 * that match, and followed as drawn in the gaps that remain.
 */
export async function matchShape(graph: RoadGraph, shape: Line): Promise<GuidedRoute> {
  const samples = sampleShape(shape);
  const points = samples.map((sample) => sample.point);
  const matches: Match[] = [];
  let selected: (MatchedInterval | null)[] = [];

  for (const { mode, penaltyM } of MATCH_MODES) {
    // A relaxed match also covers the whole shape, so that it sees the turns into and out of a gap.
    const intervals = alignMatch(shape, samples, await graph.matchPoints(points, mode));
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
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const distanceAlongM = (shape.lengthM * index) / intervalCount;
    return { distanceAlongM, point: getPointAt(shape, distanceAlongM) };
  });
}
