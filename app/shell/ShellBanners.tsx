import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ALERT_PRESENTATIONS } from '@/app/screens/emergency/alertPresentation';
import { TONES } from '@/constants/theme';
import { useDriverServices, useServices } from '@/context/services';
import { useOpenLocationSettings } from '@/hooks/useOpenLocationSettings';
import { getAlertPhase, isAlertOpen } from '@/services/emergency/emergency';
import { formatCount } from '@/utils/text';

import { BannerRow } from './BannerRow';

const LOCATION_WARNINGS = {
  foreground: 'Tracking stops whenever the screen is off',
  approximate: 'Tracking needs precise location',
  denied: 'Not tracking — location is not allowed',
  services_off: 'Not tracking — location is turned off',
};

export function ShellBanners() {
  return (
    <View style={styles.stack}>
      <AlertBanner />
      <StorageBanner />
      <LocationBanner />
      <OfflineBanner />
    </View>
  );
}

function AlertBanner() {
  const { emergency } = useDriverServices();
  const { alert, isMinimized } = useStore(emergency.store);
  if (!alert || !isMinimized) return null;
  const { icon, title } = ALERT_PRESENTATIONS[getAlertPhase(alert)];
  return isAlertOpen(alert) ? (
    <BannerRow
      icon={icon}
      text={title}
      foreground="onEmergency"
      background="emergency"
      action={{ label: 'View', onPress: emergency.showAlert }}
    />
  ) : (
    <BannerRow
      icon={icon}
      text={title}
      {...TONES.success}
      action={{ label: 'Dismiss', onPress: emergency.leaveAlert }}
    />
  );
}

function StorageBanner() {
  const hasWriteFailed = useStore(useServices().storageStore, (state) => state.hasWriteFailed);
  if (!hasWriteFailed) return null;
  return (
    <BannerRow
      icon="database-alert-outline"
      text="Not saving — free up storage on this device"
      {...TONES.error}
    />
  );
}

function LocationBanner() {
  const { shift, location } = useDriverServices();
  const openLocationSettings = useOpenLocationSettings();
  const hasShift = useStore(shift.store, (state) => state.shift !== null);
  const access = useStore(location.store, (state) => state.access);
  if (!hasShift || access === null || access === 'always') return null;
  return (
    <BannerRow
      icon="map-marker-alert-outline"
      text={LOCATION_WARNINGS[access]}
      {...TONES[access === 'foreground' ? 'warning' : 'error']}
      action={{ label: 'Fix', onPress: () => openLocationSettings(access) }}
    />
  );
}

function OfflineBanner() {
  const { sync } = useDriverServices();
  const isOnline = useStore(sync.store, (state) => state.isOnline);
  const itemCount = useStore(sync.store, (state) => state.waitingItemCount);
  if (isOnline) return null;
  const text = itemCount === 0 ? 'Offline' : `Offline — ${formatCount(itemCount, 'item')} waiting`;
  return <BannerRow icon="cloud-off-outline" text={text} {...TONES.warning} />;
}

const styles = StyleSheet.create({
  stack: { gap: 1 },
});
