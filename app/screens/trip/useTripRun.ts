import { useStore } from 'zustand';

import { useDriverServices } from '@/context/services';
import { useNowMs } from '@/hooks/useNowMs';
import { MAX_USABLE_ACCURACY_M } from '@/services/tracking';
import { hasReachedLastStop } from '@/services/trip/stopProgress';
import { SECOND_MS } from '@/utils/time';

const GPS_LOST_TIMEOUT_MS = 10 * SECOND_MS;

export type GpsSignal = 'waiting' | 'lost' | 'weak' | 'good';

export function useGuidance() {
  return useStore(useDriverServices().guidance.store);
}

export function useGpsSignal(): GpsSignal {
  const nowMs = useNowMs(2 * SECOND_MS);
  return useStore(useDriverServices().location.store, ({ fix, receivedAtMs }) => {
    if (!fix) return 'waiting';
    if (nowMs - receivedAtMs > GPS_LOST_TIMEOUT_MS) return 'lost';
    return fix.accuracyM > MAX_USABLE_ACCURACY_M ? 'weak' : 'good';
  });
}

export function useHasReachedLastStop(): boolean {
  const { trip } = useDriverServices();
  return useStore(trip.store, ({ tracker }) => tracker !== null && hasReachedLastStop(tracker));
}

/** The stop that the bus is at or heading to. It stays on the last stop once that is departed. */
export function useCurrentStopIndex(): number {
  return useStore(useDriverServices().trip.store, ({ tracker }) =>
    tracker ? Math.min(tracker.nextStopIndex, tracker.stopVisits.length - 1) : 0,
  );
}

export function useIsOffRoute(): boolean {
  return useStore(useDriverServices().trip.store, ({ tracker }) => tracker?.status === 'off_route');
}
