import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useScreenChrome } from '@/context/screenChrome';

/** Keeps sheets and toasts out of the top `height` dp of the window while the screen is focused. */
export function useReserveTop(height: number): void {
  const { setReservedTop } = useScreenChrome();
  useFocusEffect(
    useCallback(() => {
      setReservedTop(height);
      return () => setReservedTop(0);
    }, [height, setReservedTop]),
  );
}
