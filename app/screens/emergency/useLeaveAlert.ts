import { useStore } from 'zustand';

import { useDriverServices } from '@/context/services';
import { useBackHandler } from '@/hooks/useBackHandler';

/** Returns the props of the button that leaves an alert's screen; Android's back does the same. */
export function useLeaveAlert() {
  const { emergency, trip } = useDriverServices();
  const isTripRunning = useStore(trip.store, (state) => state.run !== null);
  const onPress = () => void emergency.leaveAlert();
  useBackHandler(onPress);
  return { label: isTripRunning ? 'Back to trip' : 'Back to shift', onPress };
}
