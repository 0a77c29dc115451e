import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { ScreenWakeLock } from '@/context/platform';

const TAG = 'runcard';

export function createScreenWakeLock(): ScreenWakeLock {
  let holderCount = 0;

  // Android rejects both calls while there is no activity, and so no screen to keep on.
  const activateLock = () => void activateKeepAwakeAsync(TAG).catch(() => {});
  const deactivateLock = () => void deactivateKeepAwake(TAG).catch(() => {});

  return {
    acquire() {
      holderCount += 1;
      // A rejected release leaves its tag behind, and Android then skips the next activation.
      deactivateLock();
      activateLock();
      return () => {
        holderCount -= 1;
        if (holderCount === 0) deactivateLock();
      };
    },
  };
}
