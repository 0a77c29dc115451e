import Constants from 'expo-constants';

import { readAppSettings } from './appSettings';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

function readSettingsOf(build: 'development' | 'release', extra: object) {
  const isDevelopment = build === 'development';
  Object.assign(globalThis, { __DEV__: isDevelopment });
  const hostUri = isDevelopment ? '192.168.1.20:8081' : undefined;
  Object.assign(Constants, { expoConfig: { extra, hostUri } });
  return readAppSettings();
}

test('a release build uses its settings, without a trailing slash', () => {
  const extra = { serverUrl: 'https://transit.example/', mapboxAccessToken: 'pk.token' };

  expect(readSettingsOf('release', extra)).toEqual({
    serverUrl: 'https://transit.example',
    mapboxAccessToken: 'pk.token',
  });
});

test.each(['http://transit.example', 'ws://transit.example', 'transit.example'])(
  'a release build refuses %s',
  (serverUrl) => {
    expect(() => readSettingsOf('release', { serverUrl })).toThrow('must start with https://');
  },
);

test('a release build with no address names the missing setting', () => {
  expect(() => readSettingsOf('release', {})).toThrow('RUNCARD_SERVER_URL');
});

test('a development build with no settings uses the machine that runs Metro, and no map', () => {
  expect(readSettingsOf('development', {})).toEqual({
    serverUrl: 'http://192.168.1.20:3000',
    mapboxAccessToken: null,
  });
});

test('a development build prefers a configured address', () => {
  const serverUrl = 'http://10.0.2.2:4000';

  expect(readSettingsOf('development', { serverUrl }).serverUrl).toBe(serverUrl);
});
