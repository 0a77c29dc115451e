import type { AxiosAdapter } from 'axios';

import type { SqlConnection } from '@/database/sqlConnection';

import type { FileStorage } from './fileStorage';
import type { Speech } from './guidance/speech';
import type { LocationSource } from './location/locationSource';
import type { PushChannel } from './messages/pushChannel';
import type { PhotoSource } from './photos/photoSource';
import type { TokenStorage } from './session/tokenStorage';
import type { ForegroundMonitor, NetworkMonitor } from './sync/deviceSignals';

/** Everything that the services need from the device. An entry point or a test hands it in. */
export interface ServiceDependencies {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  /** Default: the platform's own HTTP transport. */
  httpAdapter?: AxiosAdapter;
  createWebSocket(url: string): WebSocket;
  openDatabase(): Promise<SqlConnection>;
  createUuid(): string;
  /** Wall-clock time in epoch milliseconds, on the same clock as `Fix.timestampMs`. */
  getNowMs(): number;
  tokenStorage: TokenStorage;
  fileStorage: FileStorage;
  locationSource: LocationSource;
  networkMonitor: NetworkMonitor;
  foregroundMonitor: ForegroundMonitor;
  photoSource: PhotoSource;
  speech: Speech;
  /** Absent where no push vendor is configured. */
  pushChannel?: PushChannel;
}
