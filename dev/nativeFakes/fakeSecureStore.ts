import { createCodedError } from './codedError';

const WHEN_UNLOCKED = 5;

/** expo-secure-store on iOS, where an item keeps the accessibility that it was first written with. */
export function createFakeSecureStore() {
  const items = new Map<string, { value: string; accessibility: number }>();
  const state = { isDeviceLocked: false };

  const module = {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    async getItemAsync(key: string) {
      const item = items.get(key);
      if (state.isDeviceLocked && item?.accessibility === WHEN_UNLOCKED) {
        throw createCodedError('ERR_KEY_CHAIN');
      }
      return item?.value ?? null;
    },
    async setItemAsync(key: string, value: string, options?: { keychainAccessible?: number }) {
      if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key "${key}".`);
      const accessibility =
        items.get(key)?.accessibility ?? options?.keychainAccessible ?? WHEN_UNLOCKED;
      items.set(key, { value, accessibility });
    },
    async deleteItemAsync(key: string) {
      items.delete(key);
    },
  };
  return { state, module };
}
