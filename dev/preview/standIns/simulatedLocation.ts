import type { FixHandler, LocationSource } from '@/services/location/locationSource';
import type { ForegroundMonitor } from '@/services/sync/deviceSignals';

import type { DeviceStore } from '../device/deviceStore';

interface SimulatedLocationSource extends LocationSource {
  /** Passes fixes to the app if the operating system would. */
  deliverFixes: FixHandler;
}

export function createSimulatedLocationSource(store: DeviceStore): SimulatedLocationSource {
  let fixHandler: FixHandler | null = null;
  const getAccess = async () => store.getState().locationAccess;

  return {
    getAccess,
    requestAccess: getAccess,
    setFixHandler(handler) {
      fixHandler = handler;
    },
    startUpdates: async () => void store.setState({ isLocationUpdating: true }),
    stopUpdates: async () => void store.setState({ isLocationUpdating: false }),
    async deliverFixes(fixes) {
      const { isLocationUpdating, locationAccess, isAppClosed } = store.getState();
      const isPermitted =
        locationAccess === 'always' || (locationAccess === 'foreground' && !isAppClosed);
      if (isLocationUpdating && isPermitted && fixes.length > 0) await fixHandler?.(fixes);
    },
  };
}

/** Access changes in the system's settings, so each change is also a return to the foreground. */
export function createSimulatedForegroundMonitor(store: DeviceStore): ForegroundMonitor {
  return {
    subscribe: (listener) =>
      store.subscribe((state, previousState) => {
        const hasOpened = previousState.isAppClosed && !state.isAppClosed;
        if (hasOpened || state.locationAccess !== previousState.locationAccess) listener();
      }),
  };
}
