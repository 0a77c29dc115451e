import { getDistanceM } from '../../geometry/line.js';
import type { MatchedInterval } from './alignMatch.js';

export interface Match {
  /** For each interval between two samples of the shape, its streets or null. */
  intervals: (MatchedInterval | null)[];
  /** Added to the cost of each interval taken from this match. */
  penaltyM: number;
}

/** The cheapest way to cover the intervals so far that ends on `match`, or on the shape if null. */
interface Selection {
  match: Match | null;
  interval: MatchedInterval | null;
  costM: number;
  previous: Selection | null;
}

// Every cost is in meters of offset between the shape and its streets.
const UNMATCHED_INTERVAL_COST_M = 45;
/** Away from a gap, the shape would only serve to hop between parallel carriageways. */
const NEEDLESSLY_UNMATCHED_INTERVAL_COST_M = 1000;
const GAP_MARGIN_INTERVAL_COUNT = 5;
/** Keeps a street that the shape merely crosses from being matched. */
const SEAM_COST_M = 30;
/** For each meter that the line jumps sideways at a seam, or stops short at an end. */
const SEAM_WIDTH_FACTOR = 5;

/**
 * Chooses, for each interval, one of `matches` or the shape itself (null), by the Viterbi algorithm.
 * A match strays onto other streets as it nears a gap, so seams are priced by their width: they
 * end up where the two sides agree.
 */
export function selectIntervals(
  matches: Match[],
  intervalCount: number,
): (MatchedInterval | null)[] {
  const isGap = Array.from({ length: intervalCount }, (_, index) =>
    matches.every((match) => !match.intervals[index]),
  );
  let selections: Selection[] = [];
  for (let index = 0; index < intervalCount; index++) {
    const previousSelections = index === 0 ? [null] : selections;
    selections = [...matches, null].flatMap((match) => {
      const interval = match?.intervals[index] ?? null;
      if (match && !interval) return [];
      const intervalCostM =
        match && interval
          ? (interval.start.offsetM + interval.end.offsetM) / 2 + match.penaltyM
          : getUnmatchedCostM(isGap, index);
      const candidates = previousSelections.map((previous): Selection => {
        const entryCostM = previous
          ? previous.costM + getSeamCostM(previous, match, index)
          : getEndCostM(interval?.start);
        return { match, interval, previous, costM: entryCostM + intervalCostM };
      });
      return [findCheapest(candidates)];
    });
  }

  const intervals: (MatchedInterval | null)[] = [];
  const completed = selections.map((last) => ({
    ...last,
    costM: last.costM + getEndCostM(last.interval?.end),
  }));
  for (
    let selection: Selection | null = findCheapest(completed);
    selection;
    selection = selection.previous
  ) {
    intervals.push(selection.interval);
  }
  return intervals.reverse();
}

function getUnmatchedCostM(isGap: boolean[], index: number): number {
  const nearby = isGap.slice(
    Math.max(0, index - GAP_MARGIN_INTERVAL_COUNT),
    index + GAP_MARGIN_INTERVAL_COUNT + 1,
  );
  return nearby.includes(true) ? UNMATCHED_INTERVAL_COST_M : NEEDLESSLY_UNMATCHED_INTERVAL_COST_M;
}

function getEndCostM(anchor: { offsetM: number } | undefined): number {
  return (anchor?.offsetM ?? 0) * SEAM_WIDTH_FACTOR;
}

function getSeamCostM(previous: Selection, match: Match | null, index: number): number {
  if (previous.match === match) return 0;
  const before = previous.interval;
  const after = match?.intervals[index];
  if (!before || !after) return SEAM_COST_M + getEndCostM(before?.end ?? after?.start);

  // The new match describes a turn at the seam correctly only if it arrived the same way.
  const approach = match.intervals[index - 1];
  if (!approach) return Infinity;
  const widthM =
    getDistanceM(before.start.point, approach.start.point) +
    getDistanceM(before.end.point, after.start.point);
  return SEAM_COST_M + widthM * SEAM_WIDTH_FACTOR;
}

function findCheapest(selections: Selection[]): Selection {
  return selections.reduce((cheapest, other) => (other.costM < cheapest.costM ? other : cheapest));
}
