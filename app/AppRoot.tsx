import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { FONT_FAMILIES } from '@/constants/theme';
import { DriverProvider } from '@/context/DriverProvider';
import type { Platform } from '@/context/platform';
import { PlatformContext, ServicesContext, useServices } from '@/context/services';
import { AppThemeProvider, useAppTheme } from '@/context/theme';
import type { Services } from '@/services/services';

import { AuthNavigator } from './navigators/AuthNavigator';
import { DriverNavigator } from './navigators/DriverNavigator';
import { DriverShell } from './shell/DriverShell';
import { RecoveryScreen } from './shell/RecoveryScreen';
import { StartupFailureScreen } from './shell/StartupFailureScreen';

const FONTS = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

void SplashScreen.preventAutoHideAsync();

export function AppRoot({ services, platform }: { services: Services; platform: Platform }) {
  const { themeMode, textSize } = useStore(services.preferences.store);
  const isStarting = useStore(services.store, (state) => state.status === 'starting');
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = !isStarting && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      {/* Without initial metrics, nothing is drawn for the first frames after the splash screen. */}
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <PlatformContext value={platform}>
            <AppThemeProvider themeMode={themeMode} textSize={textSize}>
              <ThemedStatusBar />
              <ErrorBoundary FallbackComponent={RecoveryScreen}>
                <SessionScreens />
              </ErrorBoundary>
            </AppThemeProvider>
          </PlatformContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ThemedStatusBar() {
  return <StatusBar style={useAppTheme().name === 'night' ? 'light' : 'dark'} />;
}

function SessionScreens() {
  const { store, session } = useServices();
  const { status, driverServices } = useStore(store);
  const sessionStatus = useStore(session.store, (state) => state.status);

  if (driverServices) {
    return (
      <DriverProvider services={driverServices}>
        <DriverShell>
          <DriverNavigator />
        </DriverShell>
      </DriverProvider>
    );
  }
  if (status === 'failed') return <StartupFailureScreen />;
  // After a sign-in, the driver's stored state takes a few milliseconds to load.
  if (sessionStatus === 'signed_in') return null;
  return <AuthNavigator mustSetPassword={sessionStatus === 'must_set_password'} />;
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
