import Constants from 'expo-constants';

/** The port on which `npm run dev` starts the server. */
const DEVELOPMENT_SERVER_PORT = 3000;

interface AppSettings {
  /** The server's origin, without a trailing slash. The socket's address is derived from it. */
  serverUrl: string;
  mapboxAccessToken: string | null;
}

/** Reads the settings that app.config.ts embedded in this build. */
export function readAppSettings(): AppSettings {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  const serverUrl: string | undefined = extra?.serverUrl ?? findDevelopmentServer(hostUri);
  if (!serverUrl) throw new Error('RUNCARD_SERVER_URL was not set when this app was built.');

  if (!serverUrl.startsWith('https://') && !(__DEV__ && serverUrl.startsWith('http://'))) {
    throw new Error(`RUNCARD_SERVER_URL must start with https://, but is "${serverUrl}".`);
  }
  return {
    serverUrl: serverUrl.replace(/\/$/, ''),
    mapboxAccessToken: extra?.mapboxAccessToken ?? null,
  };
}

/** `metroHost` is the host and port that served the bundle. A release build has none. */
function findDevelopmentServer(metroHost: string | undefined): string | undefined {
  if (!metroHost) return undefined;
  return `http://${new URL(`http://${metroHost}`).hostname}:${DEVELOPMENT_SERVER_PORT}`;
}
