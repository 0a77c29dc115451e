import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useDriverServices } from '@/context/services';
import { isTypingLocked } from '@/services/location/typingLock';

const RECHECK_INTERVAL_MS = 1_000;

/** Whether the vehicle is moving too fast for text entry. The keyboard closes when it is. */
export function useTypingLock(): boolean {
  const { location, scope } = useDriverServices();
  const [isLocked, setLocked] = useState(false);
  useEffect(() => {
    const update = () => setLocked(isTypingLocked(location.store.getState(), scope.getNowMs()));
    update();
    // The timer releases the lock when fixes stop.
    const timer = setInterval(update, RECHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [location, scope]);
  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);
  return isLocked;
}
