import type { Step } from '@/api/types';
import type { IconName } from '@/components/Icon';
import type { GuidanceState } from '@/services/guidance';
import type { ActiveRun } from '@/services/trip/tripRun';

import type { GpsSignal } from '../useTripRun';

type BannerContent =
  | { kind: 'maneuver'; step: Step; distanceM: number }
  | { kind: 'status'; icon: IconName; title: string; detail: string };

interface BannerInput {
  run: ActiveRun;
  guidance: GuidanceState;
  gpsSignal: GpsSignal;
  isOffRoute: boolean;
  hasReachedLastStop: boolean;
}

function createStatus(icon: IconName, title: string, detail: string): BannerContent {
  return { kind: 'status', icon, title, detail };
}

export function selectBannerContent(input: BannerInput): BannerContent {
  const { run, guidance, gpsSignal, isOffRoute, hasReachedLastStop } = input;
  if (hasReachedLastStop) {
    return createStatus('flag-checkered', 'Last stop', 'End the trip when ready.');
  }
  if (gpsSignal === 'waiting') {
    return createStatus('crosshairs-question', 'Waiting for GPS', 'Counts and SOS still work.');
  }
  if (!run.trip) return createStatus('bus', 'Free run', 'Unscheduled service');
  if ('step' in guidance) {
    return { kind: 'maneuver', step: guidance.step, distanceM: guidance.distanceToStepM };
  }
  if (guidance.mode === 'rerouting') {
    return createStatus('routes', 'Rerouting…', 'Finding a way back.');
  }
  if (isOffRoute) {
    return createStatus('map-marker-alert', 'Off route', 'No directions. Use the map.');
  }
  if (guidance.mode === 'idle') {
    return createStatus('crosshairs-question', 'Locating bus', 'Directions start shortly.');
  }
  return createStatus('sign-direction-remove', 'No directions', 'Follow the map and stops.');
}
