import * as SecureStore from 'expo-secure-store';

import { createFakeSecureStore } from '@/dev/nativeFakes/fakeSecureStore';

import { createTokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => ({ __esModule: true }));

async function createSubject() {
  const secureStore = createFakeSecureStore();
  Object.assign(SecureStore, secureStore.module);
  const storage = createTokenStorage();
  await storage.writeSession('session');
  return { storage, state: secureStore.state };
}

test('reads the session while the phone is locked', async () => {
  const { storage, state } = await createSubject();
  state.isDeviceLocked = true;

  expect(await storage.readSession()).toBe('session');
});

test('reads no session after clearing it', async () => {
  const { storage } = await createSubject();

  await storage.clearSession();

  expect(await storage.readSession()).toBeNull();
});
