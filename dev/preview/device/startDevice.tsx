import { memo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { registerApp } from '@/app/registerApp';
import { COLORS } from '@/constants/theme';
import { createTypedClient } from '@/dev/dispatch/typedClient';
import { formatTime } from '@/utils/time';

import { createBusControls } from '../bus/busControls';
import { createBusSimulator } from '../bus/busSimulator';
import { createLineSource } from '../bus/lineSource';
import { readPreviewConfig } from '../previewConfig';
import { openBrowserDatabase } from '../standIns/browserDatabase';
import { createBrowserFileStorage, createBrowserTokenStorage } from '../standIns/browserStorage';
import { createDrawnPhotoSource } from '../standIns/drawnPhotoSource';
import { MapLibreCanvas } from '../standIns/MapLibreCanvas';
import { createScriptedPushChannel } from '../standIns/scriptedPushChannel';
import {
  createSimulatedForegroundMonitor,
  createSimulatedLocationSource,
} from '../standIns/simulatedLocation';
import { createSimulatedNetwork } from '../standIns/simulatedNetwork';
import { createSimulatedOutputs } from '../standIns/simulatedOutputs';
import { createDeviceControls, eraseStorage } from './deviceControls';
import { createDeviceStore, getSimulatedNowMs, type DeviceStore } from './deviceStore';
import { SystemBars } from './SystemBars';

const HOME_SCREEN_STYLE = { flex: 1, background: COLORS.night.banner };

/** The stored session and queue mean nothing to a server with other data. */
async function loadDeviceStore(agencyId: string): Promise<DeviceStore> {
  const store = createDeviceStore();
  if (store.getState().agencyId !== agencyId) {
    await eraseStorage();
    store.setState({ ...store.getInitialState(), agencyId });
  }
  store.setState({ isFastForwarding: false });
  return store;
}

/** The dev entry: registers the real app with a stand-in for each native capability. */
export async function startDevice(): Promise<void> {
  const { serverUrl, agency, dispatcherLogin } = readPreviewConfig();
  const store = await loadDeviceStore(agency.id);
  const database = await openBrowserDatabase();
  const fileStorage = createBrowserFileStorage();
  const locationSource = createSimulatedLocationSource(store);
  const pushChannel = createScriptedPushChannel();
  const getNowMs = () => getSimulatedNowMs(store);
  const getClockText = () => formatTime(getNowMs(), agency.timezone);

  function DeviceFrame({ children }: { children: ReactNode }) {
    const isAppClosed = useStore(store, (state) => state.isAppClosed);
    return (
      <>
        <SystemBars getClockText={getClockText} />
        {isAppClosed ? <div style={HOME_SCREEN_STYLE} /> : children}
      </>
    );
  }

  const services = registerApp(
    {
      serverUrl,
      getNowMs,
      createUuid: () => crypto.randomUUID(),
      openDatabase: async () => database,
      tokenStorage: createBrowserTokenStorage(),
      fileStorage,
      locationSource,
      foregroundMonitor: createSimulatedForegroundMonitor(store),
      photoSource: createDrawnPhotoSource(store, fileStorage),
      pushChannel,
      // Drawing the positions that a fast-forward passes through would take most of its time.
      MapCanvas: memo(MapLibreCanvas, () => store.getState().isFastForwarding),
      ...createSimulatedNetwork(store),
      ...createSimulatedOutputs(store),
    },
    { Frame: DeviceFrame },
  );

  const lineSource = createLineSource(services, createTypedClient(serverUrl, dispatcherLogin));
  const { deliverFixes } = locationSource;
  const simulator = createBusSimulator({ store, deliverFixes, ...lineSource });
  const busControls = createBusControls({ store, simulator, ...lineSource });
  const controls = createDeviceControls({ store, services, database, pushChannel, busControls });
  await services.waitUntilSettled();
  simulator.start();
  window.previewDevice = { controls, store, services, getLine: lineSource.getLine };
}
