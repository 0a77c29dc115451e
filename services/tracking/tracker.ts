import { listEvents, type TrackerEvent } from './events';
import type { Fix } from './fix';
import { classifyFix } from './fixFilter';
import { isSameTrack, MIN_BREAK_M } from './matcher';
import { advanceProgress } from './progress';
import type { PreparedRoute } from './route';
import { advanceShapelessTrip } from './shapelessTrip';
import type { TrackerState } from './state';
import { detectStopOffShape, detectStopsAlongShape } from './stopDetection';
import { applyLayoverRule, correctMisdatedVisits, reopenSkippedStops } from './stopReopening';

/** Pure. Returns `state` itself for a duplicate, stale or inaccurate fix. */
export function advanceTracker(
  route: PreparedRoute,
  state: TrackerState,
  fix: Fix,
): { state: TrackerState; events: TrackerEvent[] } {
  const verdict = classifyFix(state, fix);
  if (verdict.kind === 'ignored') return { state, events: [] };
  if (verdict.kind === 'suspect') {
    return { state: { ...state, suspects: verdict.suspects }, events: [] };
  }

  const { previousFix } = verdict;
  const fixes = { previousFix: previousFix ?? fix, fix };
  const corrected = correctMisdatedVisits(state, fix);
  const advanced = route.hasShape
    ? advanceAlongShape(route, corrected, previousFix, fix)
    : advanceShapelessTrip(route, corrected, fixes);
  const next = {
    ...applyLayoverRule(route, advanced, fixes),
    lastFix: fix,
    priorFixAtMs: previousFix?.timestampMs ?? null,
    suspects: null,
  };
  return { state: next, events: listEvents(state, next) };
}

function advanceAlongShape(
  route: PreparedRoute,
  state: TrackerState,
  previousFix: Fix | null,
  fix: Fix,
): TrackerState {
  const fixes = { previousFix: previousFix ?? fix, fix };
  const matched = advanceProgress(route, state, previousFix, fix);
  const best = matched.hypotheses[0];
  if (best.offsetM === null || !best.origin) return detectStopOffShape(route, matched, fixes);

  if (previousFix && isSameTrack(best, state.hypotheses[0])) {
    const start = { distanceAlongM: state.distanceAlongM, timestampMs: previousFix.timestampMs };
    return detectStopsAlongShape(route, matched, start, fixes);
  }

  // The vehicle has been on the new track since its origin, and served the stops since then.
  const isBackward = best.distanceAlongM < state.distanceAlongM - MIN_BREAK_M;
  const reopened = isBackward
    ? reopenSkippedStops(route, matched, best.origin.distanceAlongM)
    : matched;
  return detectStopsAlongShape(route, reopened, best.origin, fixes);
}
