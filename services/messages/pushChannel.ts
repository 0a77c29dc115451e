import type { Unsubscribe } from '@/services/sync/deviceSignals';

/** A hint that dispatch has something new; the app then fetches it from the server. */
export interface PushNotification {
  type: 'message' | 'assignment';
}

export interface PushChannel {
  register(): Promise<void>;
  onNotification(callback: (notification: PushNotification) => void): Unsubscribe;
}
