/**
 * Online Viterbi map matching. Each nearby pass of the shape is a hypothesis, and one more says
 * that the vehicle has left the shape. The cheapest is the tracker's position.
 */
import {
  clampValue,
  findProjections,
  toLatLon,
  type Path,
  type Projection,
} from '@/utils/geometry';

import type { Fix } from './fix';
import {
  DETACHED_STOP_COST,
  getAlignmentCost,
  getEvidenceWeight,
  getHeadingCost,
  getJumpCost,
  getOffsetCost,
  getSkipCost,
  LEAVE_COST,
  REJOIN_COST,
  RIVAL_COST,
} from './matchCosts';
import type { Motion } from './motion';
import type { PreparedRoute } from './route';

export interface TimedPosition {
  distanceAlongM: number;
  timestampMs: number;
}

export interface Hypothesis {
  /** For a detached hypothesis, the position at which the vehicle left the shape. */
  distanceAlongM: number;
  /** Distance between the fix and the shape. Null if detached. */
  offsetM: number | null;
  /** Distance driven since leaving the shape. */
  detachedM: number;
  /** Where this hypothesis began to follow the shape without a break. Null if it never has. */
  origin: TimedPosition | null;
  /** Relative to the best hypothesis. */
  cost: number;
}

/** Cheapest first. */
export type Hypotheses = [Hypothesis, ...Hypothesis[]];

/** Beyond this distance from the shape, the vehicle is off route. */
const CORRIDOR_RADIUS_M = 100;
const MAX_REJOIN_OFFSET_M = 40;
/** A shorter jump or excursion is a cut corner or a flaw in the shape, and breaks nothing. */
export const MIN_BREAK_M = 100;
/** A shortcut may bypass this many meters of the shape per meter driven at no jump cost. */
const SHORTCUT_RATIO = 2;
const POSITION_TOLERANCE_M = 10;
const MAX_HYPOTHESIS_COUNT = 8;
const ACQUISITION_WEIGHT = 4;
const ACQUISITION_BACKWARD_COST = 2.5;
const ACQUISITION_DETACHED_COST = 7;

export function findCandidates(path: Path, fix: Fix): Projection[] {
  return findProjections(path, toLatLon(fix), CORRIDOR_RADIUS_M);
}

export function createDetachedHypothesis(distanceAlongM: number, cost = 0): Hypothesis {
  return { distanceAlongM, offsetM: null, detachedM: 0, origin: null, cost };
}

export function createAttachedHypothesis(
  { distanceAlongM, offsetM }: Pick<Projection, 'distanceAlongM' | 'offsetM'>,
  timestampMs: number,
  cost = 0,
): Hypothesis {
  return { distanceAlongM, offsetM, detachedM: 0, origin: { distanceAlongM, timestampMs }, cost };
}

/** Matches a fix that has no predecessor, preferring the first pass at or after `lastKnownM`. */
export function acquireHypotheses(
  { path, stops }: PreparedRoute,
  candidates: Projection[],
  fix: Fix,
  lastKnownM: number,
): Hypotheses {
  const expectedM = Math.max(lastKnownM, stops[0]?.distanceAlongM ?? 0);
  const attached = candidates.flatMap((candidate) => {
    const skippedM = Math.abs(candidate.distanceAlongM - expectedM);
    // A depot beside a later part of the trip is not on that part.
    if (skippedM > MIN_BREAK_M && candidate.offsetM > MAX_REJOIN_OFFSET_M) return [];
    const fitCost = getOffsetCost(candidate, fix) + (getHeadingCost(path, candidate, fix) ?? 0);
    const isBackward = candidate.distanceAlongM < lastKnownM - MIN_BREAK_M;
    const cost =
      ACQUISITION_WEIGHT * fitCost +
      getSkipCost(skippedM) +
      (isBackward ? ACQUISITION_BACKWARD_COST : 0);
    return createAttachedHypothesis(candidate, fix.timestampMs, cost);
  });
  return rankHypotheses([
    createDetachedHypothesis(lastKnownM, ACQUISITION_DETACHED_COST),
    ...attached,
  ]);
}

export function advanceHypotheses(
  path: Path,
  candidates: Projection[],
  fix: Fix,
  motion: Motion,
  hypotheses: Hypotheses,
): Hypotheses {
  const successors: Hypotheses = [detachCheapest(hypotheses, motion)];
  for (const candidate of candidates) {
    const successor = attachCheapest(path, candidate, fix, motion, hypotheses);
    if (successor) successors.push(successor);
  }
  return rankHypotheses(successors);
}

function detachCheapest(hypotheses: Hypotheses, motion: Motion): Hypothesis {
  const detached = hypotheses.find((hypothesis) => hypothesis.offsetM === null);
  const parent = detached && detached.cost <= LEAVE_COST ? detached : hypotheses[0];
  const parentCost = parent === detached ? parent.cost : LEAVE_COST;
  return {
    distanceAlongM: parent.distanceAlongM,
    offsetM: null,
    detachedM: parent.detachedM + motion.travelM,
    origin: parent.origin,
    cost: parentCost + getEvidenceWeight(motion) + (motion.hasJustStopped ? DETACHED_STOP_COST : 0),
  };
}

/** Reaches `candidate` from its cheapest parent. Returns null if no hypothesis may reach it. */
function attachCheapest(
  path: Path,
  candidate: Projection,
  fix: Fix,
  motion: Motion,
  hypotheses: Hypotheses,
): Hypothesis | null {
  const weight = getEvidenceWeight(motion);
  const offsetCost = getOffsetCost(candidate, fix);
  const headingCost = getHeadingCost(path, candidate, fix);
  const toleranceM = fix.accuracyM + POSITION_TOLERANCE_M;
  let cheapest: Hypothesis | null = null;

  for (const parent of hypotheses) {
    if (cheapest && parent.cost >= cheapest.cost) break;
    const isRejoining = parent.offsetM === null;
    if (isRejoining && candidate.offsetM > MAX_REJOIN_OFFSET_M) continue;

    const advanceM = candidate.distanceAlongM - parent.distanceAlongM;
    const maxAdvanceM = motion.maxTravelM + SHORTCUT_RATIO * parent.detachedM + toleranceM;
    const jumpM = advanceM - clampValue(advanceM, -toleranceM, maxAdvanceM);
    const isBreak = Math.abs(jumpM) > MIN_BREAK_M || parent.detachedM > MIN_BREAK_M;
    // Otherwise a jump between two attached hypotheses would bypass the rejoin limit.
    if (isBreak && candidate.offsetM > MAX_REJOIN_OFFSET_M) continue;

    const directionCost = headingCost ?? getAlignmentCost(advanceM, motion);
    const rivalCost = parent === hypotheses[0] ? 0 : RIVAL_COST;
    const cost =
      parent.cost +
      weight * (offsetCost + directionCost + rivalCost) +
      getJumpCost(jumpM) +
      getSkipCost(advanceM - motion.chordM - toleranceM) +
      (isRejoining ? REJOIN_COST : 0);
    if (cheapest && cost >= cheapest.cost) continue;

    cheapest = createAttachedHypothesis(candidate, fix.timestampMs, cost);
    if (parent.origin && !isBreak) cheapest.origin = parent.origin;
  }
  return cheapest;
}

function compareCosts(a: Hypothesis, b: Hypothesis): number {
  return a.cost - b.cost;
}

/** Sorts, prunes and normalizes `hypotheses` in place. The caller must own every element. */
function rankHypotheses(hypotheses: Hypotheses): Hypotheses {
  hypotheses.sort(compareCosts);
  while (hypotheses.length > MAX_HYPOTHESIS_COUNT) hypotheses.pop();
  const bestCost = hypotheses[0].cost;
  for (const hypothesis of hypotheses) hypothesis.cost -= bestCost;
  return hypotheses;
}

/** True if both hypotheses follow the shape from the same origin. */
export function isSameTrack(a: Hypothesis, b: Hypothesis): boolean {
  return (
    a.origin?.timestampMs === b.origin?.timestampMs &&
    a.origin?.distanceAlongM === b.origin?.distanceAlongM
  );
}
