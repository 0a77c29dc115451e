import { createStore } from 'zustand/vanilla';

import type { Guidance } from '@/api/types';
import {
  getDetachedDistanceM,
  getStopHeading,
  type Fix,
  type PreparedRoute,
  type TrackerState,
} from '@/services/tracking';

import { createAnnouncer, type VoiceDependencies } from './announcer';
import { createCourse, type CourseProgress } from './course';
import { createCourseFollower, type CourseFollower } from './courseFollower';
import { formatNextStopPhrase, REJOINED_PHRASE } from './phrases';
import { createReroute, type RequestDirections, type Reroute } from './reroute';

export type GuidanceState =
  { mode: 'idle' | 'unavailable' | 'rerouting' } | ({ mode: 'route' | 'reroute' } & CourseProgress);

interface GuidedTrip {
  /** With `guidance`, it must be prepared from `guidance.geometry`. */
  route: PreparedRoute;
  guidance: Guidance | null;
  /** One per element of `route.stops`. */
  stopNames: string[];
}

interface GuidanceDependencies extends VoiceDependencies {
  requestDirections: RequestDirections;
}

/** A vehicle this near the first stop is on its layover, and is not told to go there. */
const FIRST_STOP_RADIUS_M = 50;

/** Derives the banner and the voice from the tracker's state. It has no timer and stores nothing. */
export function createGuidanceService(dependencies: GuidanceDependencies) {
  const store = createStore<GuidanceState>(() => ({ mode: 'idle' }));
  const announcer = createAnnouncer(dependencies);
  let trip: GuidedTrip | null = null;
  let follower: CourseFollower | null = null;
  let reroute: Reroute | null = null;
  let latestTracker: TrackerState | null = null;
  let announcedStopIndex = -1;

  /** Call it again for the same trip when its guidance arrives, then call `updateProgress`. */
  function startTrip(nextTrip: GuidedTrip): void {
    endReroute();
    trip = nextTrip;
    latestTracker = null;
    const { route, guidance, stopNames } = nextTrip;
    const lastStop = route.stops[route.stops.length - 1];
    follower = null;
    if (guidance && lastStop) {
      const destination = { ...lastStop, name: stopNames[route.stops.length - 1] ?? '' };
      follower = createCourseFollower(createCourse(route.path, guidance, destination), announcer);
    }
    store.setState({ mode: follower ? 'idle' : 'unavailable' }, true);
  }

  function updateProgress(tracker: TrackerState): void {
    if (!trip) return;
    const fix = tracker.lastFix;
    // The first state may be restored from storage, and its fix is then too old to speak about.
    const isLive = latestTracker !== null;
    const isNewFix = isLive && fix?.timestampMs !== latestTracker?.lastFix?.timestampMs;
    latestTracker = tracker;

    if (tracker.status === 'off_route' && fix) {
      store.setState(guideBackToTrip(trip, tracker, fix), true);
      return;
    }
    if (reroute && fix) {
      announcer.announceNow(REJOINED_PHRASE, fix);
      follower?.forgetCues();
    }
    endReroute();

    const isOnCourse = tracker.status === 'on_route' && getDetachedDistanceM(tracker) === 0;
    const cueFix = isNewFix && isOnCourse ? fix : null;
    const progress = follower?.followCourse(tracker.distanceAlongM, cueFix) ?? null;
    if (cueFix) announceNextStop(trip, tracker, progress, cueFix);
    store.setState(progress ? { mode: 'route', ...progress } : { mode: 'unavailable' }, true);
  }

  function announceNextStop(
    { route, stopNames }: GuidedTrip,
    { nextStopIndex, distanceAlongM }: TrackerState,
    progress: CourseProgress | null,
    fix: Fix,
  ): void {
    const name = stopNames[nextStopIndex];
    const aheadM = (route.stops[nextStopIndex]?.distanceAlongM ?? 0) - distanceAlongM;
    const isAtStop = aheadM < (nextStopIndex === 0 ? FIRST_STOP_RADIUS_M : 0);
    if (name === undefined || isAtStop || nextStopIndex === announcedStopIndex) return;
    const phrase = formatNextStopPhrase(name, nextStopIndex === stopNames.length - 1);
    if (announcer.announceWhenQuiet(phrase, progress, fix)) announcedStopIndex = nextStopIndex;
  }

  function guideBackToTrip(
    { route, stopNames }: GuidedTrip,
    tracker: TrackerState,
    fix: Fix,
  ): GuidanceState {
    const stopIndex = tracker.stopVisits.findIndex(
      (visit) => visit.arrivedAtMs === null && visit.departedAtMs === null,
    );
    const stop = route.stops[stopIndex];
    if (!stop) {
      endReroute();
      return { mode: 'idle' };
    }
    if (reroute?.stopIndex !== stopIndex) {
      endReroute();
      announcedStopIndex = stopIndex;
      const name = stopNames[stopIndex] ?? '';
      const heading = getStopHeading(route, stop);
      reroute = createReroute({
        target: { stopIndex, name, lat: stop.lat, lon: stop.lon, heading },
        firstFix: fix,
        requestDirections: dependencies.requestDirections,
        announcer,
        onResponse: () => latestTracker && updateProgress(latestTracker),
      });
    }
    return reroute.updateReroute(fix);
  }

  function endReroute(): void {
    reroute?.cancelReroute();
    reroute = null;
  }

  /** Skips the backoff after a failed request. Call it when the connection returns. */
  function retryRouting(): void {
    reroute?.retryNow();
  }

  function stopTrip(): void {
    endReroute();
    if (trip) dependencies.speech.stopSpeaking();
    trip = null;
    announcedStopIndex = -1;
    store.setState({ mode: 'idle' }, true);
  }

  return { store, startTrip, updateProgress, retryRouting, stopTrip };
}
