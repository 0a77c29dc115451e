import { createStore } from 'zustand/vanilla';

import type { Database } from '@/database/database';
import { createSetting } from '@/database/settings';

export interface Preferences {
  themeMode: 'auto' | 'day' | 'night';
  textSize: 'standard' | 'large' | 'largest';
  isVoiceEnabled: boolean;
  /** Sent with each sign-in once the server has asked for it. */
  agencyCode: string | null;
}

const DEFAULT_PREFERENCES: Preferences = {
  themeMode: 'auto',
  textSize: 'standard',
  isVoiceEnabled: true,
  agencyCode: null,
};

export type PreferencesService = ReturnType<typeof createPreferencesService>;

/** Preferences belong to the device, not to a driver. */
export function createPreferencesService(database: Database) {
  const store = createStore<Preferences>(() => DEFAULT_PREFERENCES);
  const setting = createSetting<Preferences>(database, 'preferences');

  return {
    store,

    async load() {
      store.setState((await setting.readValue()) ?? {});
    },

    async updatePreferences(changes: Partial<Preferences>) {
      store.setState(changes);
      await setting.writeValue(store.getState());
    },
  };
}
