import * as KeepAwake from 'expo-keep-awake';

import { createScreenWakeLock } from './screenWakeLock';

jest.mock('expo-keep-awake', () => ({ __esModule: true }));

/** On Android the tags belong to the module, but the flag belongs to the current activity. */
function createSubject() {
  const tags = new Set<string>();
  const device = { hasActivity: true, isScreenKeptOn: false };
  Object.assign(KeepAwake, {
    async activateKeepAwakeAsync(tag: string) {
      if (tags.size === 0) device.isScreenKeptOn = true;
      tags.add(tag);
    },
    async deactivateKeepAwake(tag: string) {
      if (!device.hasActivity) throw new Error('The current activity is no longer available');
      if (tags.delete(tag) && tags.size === 0) device.isScreenKeptOn = false;
    },
  });
  return { wakeLock: createScreenWakeLock(), device };
}

test('keeps the screen on until the last holder releases it', () => {
  const { wakeLock, device } = createSubject();
  const releaseFirst = wakeLock.acquire();
  const releaseSecond = wakeLock.acquire();

  releaseFirst();
  expect(device.isScreenKeptOn).toBe(true);
  releaseSecond();
  expect(device.isScreenKeptOn).toBe(false);
});

test('keeps the screen on again after the app was swiped away during a trip', () => {
  const { wakeLock, device } = createSubject();
  const release = wakeLock.acquire();
  Object.assign(device, { hasActivity: false, isScreenKeptOn: false });
  release();

  device.hasActivity = true;
  wakeLock.acquire();

  expect(device.isScreenKeptOn).toBe(true);
});
