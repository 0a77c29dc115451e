import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Haptics } from '@/context/platform';

export const SOS_HOLD_MS = 2000;
export const SOS_CONFIRM_MS = 5000;
const HAPTIC_TICK_INTERVAL_MS = 400;

export type SosPhase = 'idle' | 'holding' | 'confirming';

/**
 * Calls `onTrigger` after a full hold, or after a tap and a confirmation. A second tap confirms.
 * The hold has its own timer: `onLongPress` is cancelled by 10 dp of movement, which a bus causes.
 */
export function useSosGesture(haptics: Haptics, onTrigger: () => void) {
  const [isHolding, setIsHolding] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasHoldTriggered = useRef(false);

  function triggerAlert() {
    setIsHolding(false);
    setIsConfirming(false);
    onTrigger();
    haptics.playWarning();
  }

  const completeHold = useEffectEvent(() => {
    hasHoldTriggered.current = true;
    triggerAlert();
  });

  useEffect(() => {
    if (!isHolding) return undefined;
    haptics.playTick();
    const tickTimer = setInterval(() => haptics.playTick(), HAPTIC_TICK_INTERVAL_MS);
    const holdTimer = setTimeout(() => completeHold(), SOS_HOLD_MS);
    return () => {
      clearInterval(tickTimer);
      clearTimeout(holdTimer);
    };
  }, [isHolding, haptics]);

  useEffect(() => {
    if (!isConfirming) return undefined;
    const timer = setTimeout(() => setIsConfirming(false), SOS_CONFIRM_MS);
    return () => clearTimeout(timer);
  }, [isConfirming]);

  const holdPhase = isHolding ? 'holding' : 'idle';
  const phase: SosPhase = isConfirming ? 'confirming' : holdPhase;

  return {
    phase,
    triggerAlert,
    dismissConfirmation: () => setIsConfirming(false),
    pressHandlers: {
      onPressIn() {
        hasHoldTriggered.current = false;
        setIsHolding(true);
      },
      onPressOut: () => setIsHolding(false),
      onPress() {
        if (hasHoldTriggered.current) hasHoldTriggered.current = false;
        else if (isConfirming) triggerAlert();
        else setIsConfirming(true);
      },
    },
  };
}
