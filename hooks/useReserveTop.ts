import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useScreenChrome } from '@/context/screenChrome';

/**
 * Keeps sheets and toasts out of the top `height` dp of the window while the screen is focused.
 * With a `sidebarWidth`, sheets open in the sidebar instead, beside the reserved area.
 */
export function useReserveTop(height: number, sidebarWidth = 0): void {
  const { setReservedTop, setSidebarWidth } = useScreenChrome();
  useFocusEffect(
    useCallback(() => {
      setReservedTop(height);
      setSidebarWidth(sidebarWidth);
      return () => {
        setReservedTop(0);
        setSidebarWidth(0);
      };
    }, [height, sidebarWidth, setReservedTop, setSidebarWidth]),
  );
}
