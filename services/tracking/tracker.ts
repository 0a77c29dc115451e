import { listEvents, type TrackerEvent } from './events';
import type { Fix } from './fix';
import { classifyFix } from './fixFilter';
import { isSameTrack, MIN_BREAK_M } from './matcher';
import { advanceProgress, type Progress } from './progress';
import type { PreparedRoute } from './route';
import { advanceShapelessTrip } from './shapelessTrip';
import type { TrackerState } from './state';
import { detectStopOffShape, detectStopsAlongShape } from './stopDetection';
import type { FixPair } from './stopProximity';
import { applyLayoverRule, correctMisdatedVisits, reopenSkippedStops } from './stopReopening';
import { advanceSpeedGap, assumeVelocity, estimateVelocity, type SpeedGap } from './velocity';

/** Pure. Returns `state` itself for a duplicate, stale or inaccurate fix. */
export function advanceTracker(
  route: PreparedRoute,
  state: TrackerState,
  reportedFix: Fix,
): { state: TrackerState; events: TrackerEvent[] } {
  const verdict = classifyFix(state, assumeVelocity(state.speedGap, state.lastFix, reportedFix));
  if (verdict.kind === 'ignored') return { state, events: [] };
  if (verdict.kind === 'suspect') {
    return { state: { ...state, suspects: verdict.suspects }, events: [] };
  }

  const { previousFix } = verdict;
  const speedGap = advanceSpeedGap(previousFix ? state.speedGap : null, reportedFix);
  const fix = estimateVelocity(speedGap, reportedFix);
  const fixes = { previousFix: previousFix ?? fix, fix };
  const progress = route.hasShape ? advanceProgress(route, state, previousFix, fix) : state;
  const moved = acceptFix(correctMisdatedVisits(state, fix), progress, speedGap, previousFix, fix);
  const detected = route.hasShape
    ? detectStops(route, state, moved, fixes)
    : advanceShapelessTrip(route, moved, fixes);
  const next = applyLayoverRule(route, detected, state.lastFix, fixes);
  return { state: next, events: listEvents(state, next) };
}

/** Lists every field, because an object spread here would cost more than the map matching. */
function acceptFix(
  state: TrackerState,
  progress: Progress,
  speedGap: SpeedGap | null,
  previousFix: Fix | null,
  fix: Fix,
): TrackerState {
  return {
    status: progress.status,
    distanceAlongM: progress.distanceAlongM,
    nextStopIndex: state.nextStopIndex,
    stopVisits: state.stopVisits,
    lastFix: fix,
    priorFixAtMs: previousFix?.timestampMs ?? null,
    suspects: null,
    hypotheses: progress.hypotheses,
    standingPoint: progress.standingPoint,
    outsideFixCount: progress.outsideFixCount,
    speedGap,
  };
}

function detectStops(
  route: PreparedRoute,
  before: TrackerState,
  after: TrackerState,
  fixes: FixPair,
): TrackerState {
  const best = after.hypotheses[0];
  if (best.offsetM === null || !best.origin) return detectStopOffShape(route, after, fixes);

  const { previousFix, fix } = fixes;
  if (previousFix !== fix && isSameTrack(best, before.hypotheses[0])) {
    const start = { distanceAlongM: before.distanceAlongM, timestampMs: previousFix.timestampMs };
    return detectStopsAlongShape(route, after, start, fixes);
  }

  // The vehicle has been on the new track since its origin, and served the stops since then.
  const isBackward = best.distanceAlongM < before.distanceAlongM - MIN_BREAK_M;
  const reopened = isBackward
    ? reopenSkippedStops(route, after, best.origin.distanceAlongM)
    : after;
  return detectStopsAlongShape(route, reopened, best.origin, fixes);
}
