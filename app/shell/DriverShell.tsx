import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { EmergencyLayer } from '@/app/screens/emergency/EmergencyLayer';
import { ScreenChromeProvider } from '@/context/screenChrome';
import { useDriverServices, usePlatform } from '@/context/services';

import { RecoveryScreen } from './RecoveryScreen';
import { ShellBanners } from './ShellBanners';

const BANNERS = <ShellBanners />;

/** Keeps the screen on during a trip, whichever screen is shown. */
function useTripWakeLock(): void {
  const { screenWakeLock } = usePlatform();
  const isTripRunning = useStore(useDriverServices().trip.store, (state) => state.run !== null);
  useEffect(
    () => (isTripRunning ? screenWakeLock.acquire() : undefined),
    [isTripRunning, screenWakeLock],
  );
}

/** Draws SOS and the emergency screen above `children`, and outside their error boundary. */
export function DriverShell({ children }: { children: ReactNode }) {
  const { shift, emergency } = useDriverServices();
  const hasShift = useStore(shift.store, (state) => state.shift !== null);
  const isCovered = useStore(
    emergency.store,
    (state) => state.alert !== null && !state.isMinimized,
  );
  useTripWakeLock();
  return (
    <ScreenChromeProvider banners={BANNERS} hasSosButton={hasShift}>
      <View collapsable={false} aria-hidden={isCovered} style={styles.screens}>
        <ErrorBoundary FallbackComponent={RecoveryScreen}>{children}</ErrorBoundary>
      </View>
      <EmergencyLayer hasSosButton={hasShift} />
    </ScreenChromeProvider>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1, zIndex: 0 },
});
