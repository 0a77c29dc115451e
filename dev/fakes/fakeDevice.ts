import { randomUUID } from 'node:crypto';

import type { ServiceDependencies } from '@/services/dependencies';
import type { FixHandler, LocationAccess } from '@/services/location/locationSource';
import type { PhotoSource } from '@/services/photos/photoSource';
import { createServices, type Services } from '@/services/services';
import type { Fix } from '@/services/tracking/fix';

import { createFakeDisk } from './fakeDisk';

export type Transport = Pick<ServiceDependencies, 'serverUrl' | 'httpAdapter' | 'createWebSocket'>;
export type FakeDevice = Awaited<ReturnType<typeof createFakeDevice>>;

const waitForever = () => new Promise<never>(() => {});

/** A phone for tests: its storage and settings persist while app processes start and die. */
export async function createFakeDevice(transport: Transport, photoJpeg = new Uint8Array(1)) {
  const disk = await createFakeDisk();
  const state = { access: 'always' as LocationAccess, isLocating: false, clockOffsetMs: 0 };
  const spokenTexts: string[] = [];
  const getNowMs = () => Date.now() + state.clockOffsetMs;
  const networkListeners = new Set<(isConnected: boolean) => void>();
  let fixHandler: FixHandler | null = null;
  let running: { services: Services; process: { isKilled: boolean } } | null = null;

  const photoSource: PhotoSource = {
    async pickPhotos(_origin, maxCount) {
      const fileNames = Array.from({ length: maxCount }, () => `${randomUUID()}.jpg`);
      fileNames.forEach((fileName) => disk.files.set(fileName, photoJpeg));
      return { status: 'picked', photos: fileNames.map((fileName) => ({ fileName, widthPx: 64 })) };
    },
    recoverPendingPhotos: async () => [],
  };

  function createDependencies(process: { isKilled: boolean }): ServiceDependencies {
    /** A killed process has no further effect, and learns no further result. */
    function requireAlive<Args extends unknown[], Result>(
      call: (...args: Args) => Promise<Result>,
    ) {
      return async (...args: Args) => {
        if (process.isKilled) await waitForever();
        return call(...args).finally(() => (process.isKilled ? waitForever() : undefined));
      };
    }
    return {
      ...transport,
      httpAdapter: transport.httpAdapter && requireAlive(transport.httpAdapter),
      openDatabase: async () => ({ executeQuery: requireAlive(disk.connection.executeQuery) }),
      createUuid: randomUUID,
      getNowMs,
      tokenStorage: disk.tokenStorage,
      fileStorage: disk.fileStorage,
      photoSource,
      locationSource: {
        getAccess: async () => state.access,
        requestAccess: async () => state.access,
        setFixHandler: (handler) => (fixHandler = handler),
        startUpdates: async () => void (state.isLocating = true),
        stopUpdates: async () => void (state.isLocating &&= process.isKilled),
      },
      networkMonitor: {
        subscribe(listener) {
          networkListeners.add(listener);
          return () => networkListeners.delete(listener);
        },
      },
      foregroundMonitor: { subscribe: () => () => {} },
      speech: {
        interruptWith: (text) => spokenTexts.push(text),
        enqueueText: (text) => spokenTexts.push(text),
        stopSpeaking() {},
      },
    };
  }

  /** Ends the app's process wherever it is. */
  function killApp() {
    if (!running) return;
    running.process.isKilled = true;
    disk.abortTransaction();
    void running.services.stop();
    running = null;
  }

  return {
    disk,
    state,
    spokenTexts,
    getNowMs,
    killApp,

    /** Starts a new process, after killing the previous one. */
    async startApp(): Promise<Services> {
      killApp();
      const process = { isKilled: false };
      const services = createServices(createDependencies(process));
      running = { services, process };
      await services.waitUntilSettled();
      return services;
    },

    deliverFixes: async (fixes: Fix[]) => fixHandler?.(fixes),
    reportNetwork: (isConnected: boolean) =>
      networkListeners.forEach((listener) => listener(isConnected)),
  };
}
