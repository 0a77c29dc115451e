import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '@/services/session/tokenStorage';

const SESSION_KEY = 'runcard.session';

export function createTokenStorage(): TokenStorage {
  // With the default, WHEN_UNLOCKED, the location task could not read the session on a locked phone.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    readSession: () => SecureStore.getItemAsync(SESSION_KEY, options),
    writeSession: (serializedSession) =>
      SecureStore.setItemAsync(SESSION_KEY, serializedSession, options),
    clearSession: () => SecureStore.deleteItemAsync(SESSION_KEY, options),
  };
}
