import { AppState } from 'react-native';

import type { ForegroundMonitor } from '@/services/sync/deviceSignals';

export function createForegroundMonitor(): ForegroundMonitor {
  return {
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}
