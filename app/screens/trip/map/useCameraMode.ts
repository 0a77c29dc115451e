import { useCallback, useEffect, useRef, useState } from 'react';

/** A driver who brushed the map gets navigation back without reaching for the screen. */
export const AUTO_RECENTER_DELAY_MS = 20_000;

/** `manual` lasts from a gesture until the camera recenters. */
export type CameraMode = 'follow' | 'overview' | 'manual';

export function useCameraMode() {
  const [mode, setMode] = useState<CameraMode>('follow');
  const recenterTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const selectMode = useCallback((nextMode: CameraMode) => {
    clearTimeout(recenterTimerRef.current);
    setMode(nextMode);
    if (nextMode === 'manual') {
      recenterTimerRef.current = setTimeout(() => setMode('follow'), AUTO_RECENTER_DELAY_MS);
    }
  }, []);

  useEffect(() => () => clearTimeout(recenterTimerRef.current), []);

  return [mode, selectMode] as const;
}
