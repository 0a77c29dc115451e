import { randomUUID } from 'expo-crypto';

import { createFileStorage } from '@/adapters/fileStorage';
import { createForegroundMonitor } from '@/adapters/foregroundMonitor';
import { createHaptics } from '@/adapters/haptics';
import { createLocationSource } from '@/adapters/locationSource';
import { createMapboxCanvas } from '@/adapters/mapboxCanvas';
import { createNetworkMonitor } from '@/adapters/networkMonitor';
import { createPhotoSource } from '@/adapters/photoSource';
import { createScreenWakeLock } from '@/adapters/screenWakeLock';
import { createSpeech } from '@/adapters/speech';
import { openSqlConnection } from '@/adapters/sqlConnection';
import { createSystemLinks } from '@/adapters/systemLinks';
import { createTokenStorage } from '@/adapters/tokenStorage';
import { registerApp } from '@/app/registerApp';
import { readAppSettings } from '@/config/appSettings';

// The system also loads this module with no screen, to deliver fixes after the app has been closed.
// The location task and the services that it feeds must therefore exist when the module returns.
const locationSource = createLocationSource();
const { serverUrl, mapboxAccessToken } = readAppSettings();

registerApp({
  serverUrl,
  createWebSocket: (url) => new WebSocket(url),
  openDatabase: openSqlConnection,
  createUuid: randomUUID,
  getNowMs: () => Date.now(),
  tokenStorage: createTokenStorage(),
  fileStorage: createFileStorage(),
  locationSource,
  networkMonitor: createNetworkMonitor(),
  foregroundMonitor: createForegroundMonitor(),
  photoSource: createPhotoSource(),
  speech: createSpeech(),
  MapCanvas: mapboxAccessToken ? createMapboxCanvas(mapboxAccessToken) : null,
  haptics: createHaptics(),
  screenWakeLock: createScreenWakeLock(),
  systemLinks: createSystemLinks(),
});
