import type { Directions } from '@/api/types';
import {
  advanceTracker,
  createTrackerState,
  getDetachedDistanceM,
  getHeading,
  prepareRoute,
  type Fix,
  type PreparedRoute,
  type TrackerState,
} from '@/services/tracking';
import { getDistanceM, toLatLon, type LatLon } from '@/utils/geometry';

import type { Announcer } from './announcer';
import { createCourse, type CourseProgress } from './course';
import { createCourseFollower, type CourseFollower } from './courseFollower';
import { formatReroutePhrase, ROUTING_UNAVAILABLE_PHRASE } from './phrases';

export interface DirectionsRequest {
  from: LatLon;
  to: LatLon;
  /** Null while the vehicle is standing. */
  heading: number | null;
  /** The trip's direction at the stop. Null for a stop that is not on the shape. */
  toHeading: number | null;
}

/** Resolves to null if the server refuses or cannot be reached. */
export type RequestDirections = (request: DirectionsRequest) => Promise<Directions | null>;

interface RerouteTarget {
  stopIndex: number;
  name: string;
  lat: number;
  lon: number;
  heading: number | null;
}

type RerouteState = { mode: 'rerouting' | 'unavailable' } | ({ mode: 'reroute' } & CourseProgress);

type Phase =
  | { kind: 'due' | 'requesting' | 'failed' | 'cancelled' }
  | { kind: 'following'; route: PreparedRoute; tracker: TrackerState; follower: CourseFollower };

const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 60_000;
const MAX_DETACHED_M = 40;
/** A request from the same position would return the same directions. */
const MIN_REQUEST_SPACING_M = 50;
const MIN_ANNOUNCEMENT_INTERVAL_MS = 30_000;

interface RerouteOptions {
  target: RerouteTarget;
  firstFix: Fix;
  requestDirections: RequestDirections;
  announcer: Announcer;
  /** Called when a response has changed what `updateReroute` returns. */
  onResponse(): void;
}

export type Reroute = ReturnType<typeof createReroute>;

/** Guides the vehicle to one stop, through as many requests as that takes. */
export function createReroute(options: RerouteOptions) {
  const { target, requestDirections, announcer, onResponse } = options;
  let phase: Phase = { kind: 'due' };
  let latestFix = options.firstFix;
  let requestFix = options.firstFix;
  let failureCount = 0;
  let announcedAtMs = -Infinity;

  async function sendRequest(): Promise<void> {
    const pendingPhase: Phase = { kind: 'requesting' };
    phase = pendingPhase;
    requestFix = latestFix;
    const directions = await requestDirections({
      from: toLatLon(requestFix),
      to: toLatLon(target),
      heading: getHeading(requestFix),
      toHeading: target.heading,
    }).catch(() => null);
    if (phase !== pendingPhase) return;

    if (directions && directions.geometry.length > 0) acceptDirections(directions);
    else recordFailure();
    onResponse();
  }

  function acceptDirections(directions: Directions): void {
    const route = prepareRoute({ shape: directions.geometry, stops: [] });
    const destination = { ...target, distanceAlongM: route.path.lengthM };
    const follower = createCourseFollower(
      createCourse(route.path, directions, destination),
      announcer,
    );
    const tracker = advanceTracker(route, createTrackerState(route), latestFix).state;
    phase = { kind: 'following', route, tracker, follower };

    const isRepeat = Math.abs(latestFix.timestampMs - announcedAtMs) < MIN_ANNOUNCEMENT_INTERVAL_MS;
    if (failureCount > 0 || !isRepeat) {
      announcer.announceNow(formatReroutePhrase(target.name), latestFix);
      announcedAtMs = latestFix.timestampMs;
    }
    failureCount = 0;
  }

  function recordFailure(): void {
    if (failureCount === 0) announcer.announceNow(ROUTING_UNAVAILABLE_PHRASE, latestFix);
    failureCount++;
    phase = { kind: 'failed' };
  }

  function isRequestDue(): boolean {
    if (phase.kind === 'failed') {
      const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
      return Math.abs(latestFix.timestampMs - requestFix.timestampMs) >= delayMs;
    }
    if (phase.kind !== 'following') return phase.kind === 'due';
    const { tracker } = phase;
    const hasLeft =
      tracker.status === 'off_route' || getDetachedDistanceM(tracker) > MAX_DETACHED_M;
    const movedM = getDistanceM(toLatLon(requestFix), toLatLon(latestFix));
    return hasLeft && movedM >= MIN_REQUEST_SPACING_M;
  }

  function updateReroute(fix: Fix): RerouteState {
    const isNewFix = fix.timestampMs !== latestFix.timestampMs;
    latestFix = fix;
    if (phase.kind === 'following' && isNewFix) {
      phase.tracker = advanceTracker(phase.route, phase.tracker, fix).state;
    }
    if (isRequestDue()) void sendRequest();
    // A retry keeps the mode, so that the banner does not flicker while routing is down.
    if (phase.kind !== 'following') return { mode: failureCount > 0 ? 'unavailable' : 'rerouting' };

    const { tracker, follower } = phase;
    const cueFix = isNewFix && getDetachedDistanceM(tracker) === 0 ? fix : null;
    return { mode: 'reroute', ...follower.followCourse(tracker.distanceAlongM, cueFix) };
  }

  return {
    stopIndex: target.stopIndex,
    updateReroute,
    retryNow(): void {
      if (phase.kind === 'failed') void sendRequest();
    },
    /** A response that is still pending is then ignored. */
    cancelReroute(): void {
      phase = { kind: 'cancelled' };
    },
  };
}
