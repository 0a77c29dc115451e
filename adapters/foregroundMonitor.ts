import { AppState, Platform } from 'react-native';

import type { ForegroundMonitor } from '@/services/sync/deviceSignals';

export function createForegroundMonitor(): ForegroundMonitor {
  return {
    subscribe(listener) {
      const stateSubscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      // The app stays active under Android's quick settings, where location can be switched off.
      const focusSubscription =
        Platform.OS === 'android' ? AppState.addEventListener('focus', () => listener()) : null;
      return () => {
        stateSubscription.remove();
        focusSubscription?.remove();
      };
    },
  };
}
