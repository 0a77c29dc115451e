import { clampValue, interpolateValue } from '@/utils/geometry';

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
const SMOOTHING_GAIN_PER_S = 0.25;

/** Updates `status`, `distanceAlongM` and the matcher's fields for an accepted fix. */
export function advanceProgress(
  { path }: PreparedRoute,
  state: TrackerState,
  previousFix: Fix | null,
  fix: Fix,
): TrackerState {
  const candidates = findCandidates(path, fix);
  const motion = previousFix && measureMotion(previousFix, fix);
  const hypotheses = motion
    ? advanceHypotheses(path, candidates, fix, motion, state.hypotheses)
    : acquireHypotheses(path, candidates, fix, state.distanceAlongM);
  const best = hypotheses[0];
  const outsideFixCount = candidates.length === 0 ? state.outsideFixCount + 1 : 0;

  const isAttached = best.offsetM !== null;
  const hasLeft = outsideFixCount >= OUTSIDE_FIX_COUNT_TO_LEAVE || best.detachedM > MAX_DETACHED_M;
  const detachedStatus = hasLeft ? 'off_route' : state.status;
  const distanceAlongM =
    isAttached && motion && isSameTrack(best, state.hypotheses[0])
      ? clampValue(smoothDistance(state.distanceAlongM, best, motion, fix), 0, path.lengthM)
      : best.distanceAlongM;
  const status = isAttached ? 'on_route' : detachedStatus;
  return { ...state, status, distanceAlongM, hypotheses, outsideFixCount };
}

/** Blends dead reckoning with the match, and stays within the fix's accuracy of the match. */
function smoothDistance(previousM: number, best: Hypothesis, motion: Motion, fix: Fix): number {
  const matchedM = best.distanceAlongM;
  if (motion.odometerM === null) return matchedM;
  const gain = Math.min(1, SMOOTHING_GAIN_PER_S * motion.elapsedS);
  const blendedM = interpolateValue(previousM + motion.odometerM, matchedM, gain);
  return clampValue(blendedM, matchedM - fix.accuracyM, matchedM + fix.accuracyM);
}
