import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { RootScreenProps } from '@/app/routes';
import { useDriverServices } from '@/context/services';
import { useAppTheme } from '@/context/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { FareSheet } from './counts/FareSheet';
import { EndTripSheet } from './EndTripSheet';
import { LandscapeLayout } from './LandscapeLayout';
import { PortraitLayout } from './PortraitLayout';
import { TripControls, type TripSheet } from './TripControls';
import { UndoBars } from './UndoBars';

/** Each part subscribes to the state that it shows, so a tap or a fix renders only that part. */
export function TripRunScreen({ navigation }: RootScreenProps<'TripRun'>) {
  const { colors } = useAppTheme();
  const { isLandscape } = useWindowLayout();
  const isFocused = useIsFocused();
  const run = useStore(useDriverServices().trip.store, (state) => state.run);
  const [openSheet, setOpenSheet] = useState<TripSheet | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const Layout = isLandscape ? LandscapeLayout : PortraitLayout;

  useEffect(() => {
    if (!run) navigation.popTo('Tabs');
  }, [run, navigation]);

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {isFocused && !isLandscape && <StatusBar style="light" />}
      {run && (
        <>
          <Layout
            run={run}
            controls={<TripControls onOpenSheet={setOpenSheet} />}
            undoBars={<UndoBars isFareSheetOpen={openSheet === 'fare'} />}
          />
          {/* Outside the layout, so that a rotation leaves a sheet open. */}
          <FareSheet isOpen={openSheet === 'fare'} onClose={closeSheet} />
          <EndTripSheet run={run} isOpen={openSheet === 'endTrip'} onClose={closeSheet} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
