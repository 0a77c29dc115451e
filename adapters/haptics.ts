import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { Haptics } from '@/context/platform';

/** Many tablets have no vibration motor, and feedback is never the only signal. */
function ignoreFailure(feedback: Promise<void>): void {
  feedback.catch(() => {});
}

export function createHaptics(): Haptics {
  return {
    playTick: () => ignoreFailure(impactAsync(ImpactFeedbackStyle.Medium)),
    playSuccess: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Success)),
    playWarning: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Warning)),
  };
}
