import type { Step } from '@/api/types';
import type { IconName } from '@/components/Icon';
import type { ActiveRun } from '@/services/trip/tripRun';

import { useGpsSignal, useGuidance, useHasReachedLastStop, useIsOffRoute } from '../useTripRun';

type BannerContent =
  | { kind: 'maneuver'; step: Step; distanceM: number; followingStep: Step | null }
  | { kind: 'status'; icon: IconName; title: string; detail: string };

function createStatus(icon: IconName, title: string, detail: string): BannerContent {
  return { kind: 'status', icon, title, detail };
}

export function useBannerContent(run: ActiveRun): BannerContent {
  const guidance = useGuidance();
  const gpsSignal = useGpsSignal();
  const isOffRoute = useIsOffRoute();
  const hasReachedLastStop = useHasReachedLastStop();

  if (hasReachedLastStop) {
    return createStatus('flag-checkered', 'Last stop', 'End the trip when ready.');
  }
  if (gpsSignal === 'waiting') {
    return createStatus('crosshairs-question', 'Waiting for GPS', 'Counts and SOS still work.');
  }
  if (!run.trip) return createStatus('bus', 'Free run', 'Unscheduled service');
  if ('step' in guidance) {
    const { step, distanceToStepM, followingStep } = guidance;
    return { kind: 'maneuver', step, distanceM: distanceToStepM, followingStep };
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
