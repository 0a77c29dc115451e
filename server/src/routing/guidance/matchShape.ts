import { getDistanceM, getPointAt, type Line } from '../line.js';
import { MAX_TRACE_POINT_COUNT } from '../valhalla/config.js';
import type { MatchMode, RoadGraph } from '../valhalla/roadGraph.js';
import { alignMatch, type Anchor, type MatchedInterval, type ShapeSample } from './alignMatch.js';
import { stitchIntervals, type GuidedRoute } from './stitchIntervals.js';

const SAMPLE_SPACING_M = 30;
/** Two matches that snap a sample to points this close together can be joined there. */
const MAX_SEAM_WIDTH_M = 1;
/** Beside an unmatched stretch, a sample this far from its street has already left that street. */
const MAX_BOUNDARY_OFFSET_M = 15;
/** A match this short between unmatched stretches is a street that the shape only crosses. */
const MIN_ISOLATED_INTERVAL_COUNT = 3;

type Intervals = (MatchedInterval | null)[];

/**
 * Matches a published shape to streets. Each stretch takes the strict match, or else the relaxed
 * one, since agencies run buses where the map forbids it, or else the shape's own geometry.
 */
export async function matchShape(graph: RoadGraph, shape: Line): Promise<GuidedRoute> {
  const samples = sampleShape(shape);

  async function matchIntervals(mode: MatchMode): Promise<Intervals> {
    const points = samples.map((sample) => sample.point);
    return alignMatch(shape, samples, await graph.matchPoints(points, mode));
  }

  const strict = await matchIntervals('strict');
  // The relaxed match covers the whole shape, so that it sees the approach to each gap.
  const merged = strict.includes(null) ? fillGaps(strict, await matchIntervals('relaxed')) : strict;
  return stitchIntervals(shape, samples, trimMatchedRuns(merged));
}

function sampleShape(shape: Line): ShapeSample[] {
  const intervalCount = Math.min(
    Math.max(1, Math.ceil(shape.lengthM / SAMPLE_SPACING_M)),
    MAX_TRACE_POINT_COUNT - 1,
  );
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const distanceAlongM = (shape.lengthM * index) / intervalCount;
    return { distanceAlongM, point: getPointAt(shape, distanceAlongM) };
  });
}

/**
 * Replaces each gap of `strict` with `relaxed`. A strict match strays onto other streets as it
 * nears a gap, so the replacement extends both ways until the two agree on a whole interval.
 */
function fillGaps(strict: Intervals, relaxed: Intervals): Intervals {
  const merged = [...strict];
  for (const [gapIndex, interval] of strict.entries()) {
    if (interval || !relaxed[gapIndex]) continue;
    merged[gapIndex] = relaxed[gapIndex];
    for (const direction of [-1, 1]) {
      for (let index = gapIndex + direction; strict[index]; index += direction) {
        const replacement = relaxed[index] ?? null;
        merged[index] = replacement;
        if (!replacement || isSameInterval(strict[index]!, replacement)) break;
      }
    }
  }
  return merged;
}

function isSameInterval(a: MatchedInterval, b: MatchedInterval): boolean {
  return isSamePosition(a.start, b.start) && isSamePosition(a.end, b.end);
}

function isSamePosition(a: Anchor, b: Anchor): boolean {
  return getDistanceM(a.point, b.point) <= MAX_SEAM_WIDTH_M;
}

/** Unmatches the ends of each run of matched intervals where the shape has left the streets. */
function trimMatchedRuns(intervals: Intervals): Intervals {
  const trimmed: Intervals = intervals.map(() => null);
  let runStart = 0;
  while (runStart < intervals.length) {
    const gapIndex = intervals.indexOf(null, runStart);
    const runEnd = gapIndex === -1 ? intervals.length : gapIndex;
    let start = runStart;
    let end = runEnd;
    if (runStart > 0)
      while (start < end && intervals[start]!.start.offsetM > MAX_BOUNDARY_OFFSET_M) start++;
    if (gapIndex !== -1)
      while (start < end && intervals[end - 1]!.end.offsetM > MAX_BOUNDARY_OFFSET_M) end--;
    if (end - start >= Math.min(MIN_ISOLATED_INTERVAL_COUNT, intervals.length)) {
      for (let index = start; index < end; index++) trimmed[index] = intervals[index]!;
    }
    runStart = runEnd + 1;
  }
  return trimmed;
}
