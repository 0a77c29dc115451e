import { clear } from 'idb-keyval';

import type { LocationAccess } from '@/services/location/locationSource';
import type { Preferences } from '@/services/preferences/preferences';
import type { Services } from '@/services/services';

import type { createBusControls } from '../bus/busControls';
import type { Line } from '../bus/busSimulator';
import type { BrowserDatabase } from '../standIns/browserDatabase';
import type { ScriptedPushChannel } from '../standIns/scriptedPushChannel';
import type { DeviceStore, GpsSignal, NetworkMode } from './deviceStore';

interface DeviceParts {
  store: DeviceStore;
  services: Services;
  database: BrowserDatabase;
  pushChannel: ScriptedPushChannel;
  busControls: ReturnType<typeof createBusControls>;
}

export type DeviceControls = ReturnType<typeof createDeviceControls>;

declare global {
  interface Window {
    /** Set on the device page once the app is registered. The panel and the tests both use it. */
    previewDevice?: {
      controls: DeviceControls;
      store: DeviceStore;
      services: Services;
      getLine(): Line | null;
    };
  }
}

/** Removes everything that the app and the simulator have stored, as a reinstall does. */
export async function eraseStorage(): Promise<void> {
  await clear();
  localStorage.clear();
}

/** Arguments and results are plain data, so that a test can call each control from Node. */
export function createDeviceControls(parts: DeviceParts) {
  const { store, services, database, pushChannel, busControls } = parts;

  async function reloadPage(isAppClosed: boolean): Promise<void> {
    await database.waitUntilSaved();
    store.setState({ isAppClosed });
    window.location.reload();
  }

  return {
    ...busControls,

    setNetworkMode: (networkMode: NetworkMode) => void store.setState({ networkMode }),
    setLocationAccess: (locationAccess: LocationAccess) => void store.setState({ locationAccess }),
    setGpsSignal: (gpsSignal: GpsSignal) => void store.setState({ gpsSignal }),
    setCameraAllowed: (isCameraAllowed: boolean) => void store.setState({ isCameraAllowed }),
    setSpeakerOn: (isSpeakerOn: boolean) => void store.setState({ isSpeakerOn }),
    emitPushNotification: pushChannel.emitNotification,
    updatePreferences: (changes: Partial<Preferences>) =>
      services.preferences.updatePreferences(changes),

    /** Ends the process without warning and launches the app again. */
    restartApp: () => reloadPage(false),
    /** Ends the process and starts it with no screen, as Android does for the location task. */
    killApp: () => reloadPage(true),
    /** Shows the screen again after `killApp`. */
    openApp: () => void store.setState({ isAppClosed: false }),
    async reinstallApp() {
      await services.stop();
      await database.waitUntilSaved();
      await eraseStorage();
      window.location.reload();
    },

    getState: () => store.getState(),
    getNowMs: services.getNowMs,
    /** Runs SQL on the app's own SQLite database. */
    queryDeviceDatabase: (sql: string) => database.executeQuery(sql, []),
  };
}
