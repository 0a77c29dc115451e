// Runs NetInfo's own JavaScript over a fake of its native module.
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createNetworkMonitor } from './networkMonitor';

/** iOS leaves `isInternetReachable` to a poll in JavaScript. */
const IOS_WIFI = { type: 'wifi', isConnected: true };
const ANDROID_PRIVATE_NETWORK = { type: 'cellular', isConnected: true, isInternetReachable: false };
const NO_NETWORK = { type: 'none', isConnected: false };

async function getReportedStates(initialState: object, ...laterStates: object[]) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(initialState);
  const reportedStates: boolean[] = [];
  createNetworkMonitor().subscribe((isConnected) => reportedStates.push(isConnected));
  await new Promise(setImmediate);
  laterStates.forEach((state) => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state));
  return reportedStates;
}

test('polls no third party', async () => {
  global.fetch = jest.fn();

  await getReportedStates(IOS_WIFI);

  expect(fetch).not.toHaveBeenCalled();
});

test('a private network on which Google does not answer is connected', async () => {
  expect(await getReportedStates(ANDROID_PRIVATE_NETWORK)).toEqual([true]);
});

test('reports losing and regaining the network once each', async () => {
  const states = await getReportedStates(IOS_WIFI, NO_NETWORK, NO_NETWORK, IOS_WIFI, IOS_WIFI);

  expect(states).toEqual([true, false, true]);
});
