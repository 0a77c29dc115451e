import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { SystemLinks } from '@/context/platform';

export function createSystemLinks(): SystemLinks {
  return {
    openAppSettings: openSettings,

    async openLocationSettings() {
      // iOS has no public link to the Location Services switch.
      if (Platform.OS === 'ios') await openSettings();
      else await startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS);
    },

    async dialPhone(phoneNumber) {
      // A comma makes the dialer pause before it sends the extension.
      const digits = phoneNumber.replace(/ext|x/i, ',').replace(/[^\d+,]/g, '');
      await openURL(`tel:${digits}`);
    },
  };
}
