import { useEffect, useState } from 'react';

import { useServices } from '@/context/services';

/** Returns the current time, and renders again every `intervalMs`. */
export function useNowMs(intervalMs: number): number {
  const { getNowMs } = useServices();
  const [nowMs, setNowMs] = useState(getNowMs);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(getNowMs()), intervalMs);
    return () => clearInterval(timer);
  }, [getNowMs, intervalMs]);
  return nowMs;
}
