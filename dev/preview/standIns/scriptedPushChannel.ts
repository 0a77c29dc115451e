import type { PushChannel, PushNotification } from '@/services/messages/pushChannel';

export interface ScriptedPushChannel extends PushChannel {
  /** Does nothing until the app has registered, as with a push vendor. */
  emitNotification(notification: PushNotification): void;
}

export function createScriptedPushChannel(): ScriptedPushChannel {
  const callbacks = new Set<(notification: PushNotification) => void>();
  let isRegistered = false;

  return {
    async register() {
      isRegistered = true;
    },
    onNotification(callback) {
      callbacks.add(callback);
      return () => callbacks.delete(callback);
    },
    emitNotification(notification) {
      if (isRegistered) callbacks.forEach((callback) => callback(notification));
    },
  };
}
