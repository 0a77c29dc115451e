import {
  clampValue,
  getDistanceM,
  interpolateValue,
  toLatLon,
  type Projection,
} from '@/utils/geometry';

import type { Fix } from './fix';
import {
  acquireHypotheses,
  advanceHypotheses,
  findCandidates,
  isSameTrack,
  type Hypothesis,
} from './matcher';
import { measureMotion, type Motion } from './motion';
import type { PreparedRoute } from './route';
import type { TrackerState } from './state';

const OUTSIDE_FIX_COUNT_TO_LEAVE = 3;
/** Driving this far near the shape without following it, such as against it, is off route too. */
const MAX_DETACHED_M = 250;
const MAX_DRIFT_PER_ACCURACY = 2;
const SMOOTHING_GAIN_PER_S = 0.25;

type Position = Pick<TrackerState, 'distanceAlongM' | 'hypotheses' | 'standingPoint'>;
export type Progress = Position & Pick<TrackerState, 'status' | 'outsideFixCount'>;

/** Locates an accepted fix along the shape. */
export function advanceProgress(
  route: PreparedRoute,
  state: TrackerState,
  previousFix: Fix | null,
  fix: Fix,
): Progress {
  const candidates = findCandidates(route.path, fix);
  const motion = previousFix && measureMotion(previousFix, fix, state.standingPoint);
  const position =
    motion && isStillStanding(state, fix)
      ? state
      : matchPosition(route, candidates, state, motion, fix);
  const { distanceAlongM, hypotheses, standingPoint } = position;

  const best = hypotheses[0];
  const isOutside = candidates.length === 0 || best.detachedM > MAX_DETACHED_M;
  const outsideFixCount = isOutside ? state.outsideFixCount + 1 : 0;
  let { status } = state;
  if (outsideFixCount >= OUTSIDE_FIX_COUNT_TO_LEAVE) status = 'off_route';
  else if (best.offsetM !== null) status = 'on_route';
  return { status, distanceAlongM, hypotheses, standingPoint, outsideFixCount };
}

/** The position of a standing vehicle drifts. Matching that drift would move it along the trip. */
function isStillStanding({ standingPoint }: TrackerState, fix: Fix): boolean {
  if (!standingPoint || fix.speedMps !== 0) return false;
  return getDistanceM(standingPoint, toLatLon(fix)) <= MAX_DRIFT_PER_ACCURACY * fix.accuracyM;
}

function matchPosition(
  route: PreparedRoute,
  candidates: Projection[],
  state: TrackerState,
  motion: Motion | null,
  fix: Fix,
): Position {
  const hypotheses = motion
    ? advanceHypotheses(route.path, candidates, fix, motion, state.hypotheses)
    : acquireHypotheses(route, candidates, fix, state.distanceAlongM);
  const best = hypotheses[0];
  const distanceAlongM =
    motion && best.offsetM !== null && isSameTrack(best, state.hypotheses[0])
      ? clampValue(smoothDistance(state.distanceAlongM, best, motion, fix), 0, route.path.lengthM)
      : best.distanceAlongM;
  // Android reports an unknown speed as 0, so the position must agree that the vehicle stands.
  const isStanding =
    fix.speedMps === 0 && (!motion || motion.hasJustStopped || motion.chordM < fix.accuracyM / 3);
  return { distanceAlongM, hypotheses, standingPoint: isStanding ? toLatLon(fix) : null };
}

/** Blends dead reckoning with the match, and stays within the fix's accuracy of the match. */
function smoothDistance(previousM: number, best: Hypothesis, motion: Motion, fix: Fix): number {
  const matchedM = best.distanceAlongM;
  if (!motion.odometerM) return matchedM;
  const gain = Math.min(1, SMOOTHING_GAIN_PER_S * motion.elapsedS);
  const blendedM = interpolateValue(previousM + motion.odometerM, matchedM, gain);
  return clampValue(blendedM, matchedM - fix.accuracyM, matchedM + fix.accuracyM);
}
