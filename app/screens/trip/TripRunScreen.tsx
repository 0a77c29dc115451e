import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { RootScreenProps } from '@/app/routes';
import { useDriverServices, usePlatform } from '@/context/services';
import { useAppTheme } from '@/context/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { LandscapeLayout } from './LandscapeLayout';
import { PortraitLayout } from './PortraitLayout';

/** Each part subscribes to the state that it shows, so a tap or a fix renders only that part. */
export function TripRunScreen({ navigation }: RootScreenProps<'TripRun'>) {
  const { colors } = useAppTheme();
  const { screenWakeLock } = usePlatform();
  const { isLandscape } = useWindowLayout();
  const isFocused = useIsFocused();
  const run = useStore(useDriverServices().trip.store, (state) => state.run);
  const Layout = isLandscape ? LandscapeLayout : PortraitLayout;

  useEffect(() => screenWakeLock.acquire(), [screenWakeLock]);

  useEffect(() => {
    if (!run) navigation.popTo('Tabs');
  }, [run, navigation]);

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {isFocused && !isLandscape && <StatusBar style="light" />}
      {run && <Layout run={run} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
