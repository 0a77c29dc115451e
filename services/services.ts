import { createStore } from 'zustand/vanilla';

import { createHttpSender } from '@/api/http';
import { createDatabase } from '@/database/database';
import { coalesceCalls, waitAtMost } from '@/utils/async';

import type { ServiceDependencies } from './dependencies';
import { loadDriverServices, startDriverServices } from './driverLifecycle';
import { createDriverServices, type DriverServices } from './driverServices';
import { createPreferencesService } from './preferences/preferences';
import { createSessionService } from './session/session';
import type { Fix } from './tracking/fix';

const START_RETRY_DELAY_MS = 2_000;
/** Android ends a background task that is still pending after about 15 s. */
const BACKGROUND_UPLOAD_TIMEOUT_MS = 12_000;

interface ServicesState {
  /** `failed`: the database or the token storage cannot be read; start-up is being retried. */
  status: 'starting' | 'ready' | 'failed';
  /** The signed-in driver's services, once their state has been restored. */
  driverServices: DriverServices | null;
}

export type Services = ReturnType<typeof createServices>;

/** Creates and starts the app's services. The screens and the background task share them. */
export function createServices(dependencies: ServiceDependencies) {
  const { locationSource, tokenStorage } = dependencies;
  const store = createStore<ServicesState>(() => ({ status: 'starting', driverServices: null }));
  const database = createDatabase(dependencies.openDatabase);
  const send = createHttpSender(dependencies.serverUrl, dependencies.httpAdapter);
  const preferences = createPreferencesService(database);
  const session = createSessionService({ send, tokenStorage, database });

  let stopDriverServices: (() => Promise<void>) | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isDeviceLoaded = false;
  let isStopped = false;

  function getActiveSession() {
    const state = session.store.getState();
    return state.status === 'signed_in' && !isStopped ? state.session : null;
  }

  async function switchDriver() {
    const activeSession = getActiveSession();
    if (activeSession?.user.id === store.getState().driverServices?.scope.driver.id) return;
    store.setState({ driverServices: null });
    await stopDriverServices?.();
    stopDriverServices = null;
    if (!activeSession) return;

    const deviceServices = { send, database, session, preferences };
    const driverServices = createDriverServices(dependencies, deviceServices, activeSession);
    await loadDriverServices(driverServices);
    stopDriverServices = startDriverServices(driverServices);
    store.setState({ driverServices });
  }

  /** Loads whatever is missing, so that the running services are those of the current session. */
  const followSession = coalesceCalls(async () => {
    clearTimeout(retryTimer);
    try {
      if (!isDeviceLoaded) await Promise.all([preferences.load(), session.load()]);
      isDeviceLoaded = true;
      await switchDriver();
      if (store.getState().status !== 'ready') store.setState({ status: 'ready' });
    } catch (error) {
      console.warn('Start-up failed:', error);
      store.setState({ status: 'failed' });
      if (!isStopped) retryTimer = setTimeout(() => void followSession(), START_RETRY_DELAY_MS);
    }
  });

  async function handleFixes(fixes: Fix[]) {
    await followSession();
    const { status, driverServices } = store.getState();
    // Unreadable storage says nothing about the shift, so the task stays registered.
    if (status !== 'ready' || isStopped) return;
    if (!driverServices?.shift.getShift()) return locationSource.stopUpdates();

    const { location, emergency, sync } = driverServices;
    const hasSample = await location.recordFixes(fixes);
    const uploads = Promise.all([
      emergency.delivery.resendIfDue(),
      hasSample && sync.uploadIfDue(),
    ]);
    await waitAtMost(uploads, BACKGROUND_UPLOAD_TIMEOUT_MS);
  }

  locationSource.setFixHandler(handleFixes);
  session.store.subscribe(() => void followSession());
  void followSession();

  return {
    store,
    session,
    preferences,
    /** Tells whether the last write to the device's storage failed. */
    storageStore: database.store,
    getNowMs: dependencies.getNowMs,
    /** Resolves once start-up, or the switch after a sign-in or sign-out, has been attempted. */
    waitUntilSettled: followSession,

    /** Ends all timers and connections. Stored data is untouched. */
    stop(): Promise<void> {
      isStopped = true;
      return followSession();
    },
  };
}
