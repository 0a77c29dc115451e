// Runs NetInfo's own JavaScript over a fake of its native module.
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createNetworkMonitor } from './networkMonitor';

const SERVER_URL = 'https://transit.example';
/** Android reports a private network as unreachable, because Google does not answer on it. */
const PRIVATE_NETWORK = { type: 'cellular', isConnected: true, isInternetReachable: false };
const NO_NETWORK = { type: 'none', isConnected: false, isInternetReachable: false };

NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(PRIVATE_NETWORK);

const fetchMock = jest.fn();

async function subscribeToMonitor() {
  const states: boolean[] = [];
  createNetworkMonitor(SERVER_URL).subscribe((isConnected) => states.push(isConnected));
  await jest.advanceTimersByTimeAsync(0);
  return states;
}

beforeEach(() => {
  jest.useFakeTimers();
  global.fetch = fetchMock.mockReset().mockResolvedValue({ ok: true, status: 200 });
});

test('checks reachability against our server and no other', async () => {
  await subscribeToMonitor();

  const urls = new Set(fetchMock.mock.calls.map(([url]) => url));
  expect([...urls]).toEqual([`${SERVER_URL}/health`]);
});

test('a private network that reaches the server is connected', async () => {
  expect(await subscribeToMonitor()).toEqual([true]);
});

test('reports losing and regaining the network once each', async () => {
  const states = await subscribeToMonitor();

  for (const nativeState of [NO_NETWORK, PRIVATE_NETWORK]) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', nativeState);
    await jest.advanceTimersByTimeAsync(0);
  }

  expect(states).toEqual([true, false, true]);
});

test('a network that stops reaching the server is disconnected', async () => {
  const states = await subscribeToMonitor();

  fetchMock.mockRejectedValue(new TypeError('Network request failed'));
  await jest.advanceTimersByTimeAsync(60_000);

  expect(states).toEqual([true, false]);
});
