import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { InsufficientAccess, RootScreenProps } from '@/app/routes';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonGroup } from '@/components/ButtonGroup';
import { EmptyState } from '@/components/EmptyState';
import { Icon, type IconName } from '@/components/Icon';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SPACING } from '@/constants/theme';
import { useDriverServices } from '@/context/services';
import { useOpenLocationSettings } from '@/hooks/useOpenLocationSettings';

const EXPLANATIONS: Record<InsufficientAccess, { icon: IconName; title: string; detail: string }> =
  {
    denied: {
      icon: 'map-marker-radius-outline',
      title: 'Location is needed to start a shift',
      detail: 'In settings, allow location all the time.',
    },
    approximate: {
      icon: 'crosshairs-question',
      title: 'Precise location is needed',
      detail: 'An approximate position can’t tell one stop from the next.',
    },
    services_off: {
      icon: 'map-marker-off-outline',
      title: 'Location is turned off',
      detail: 'Turn on this device’s location to start a shift.',
    },
  };

const REASONS: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'clock-check-outline',
    title: 'Accurate arrival times',
    detail: 'Riders see when your bus will reach them.',
  },
  {
    icon: 'alarm-light-outline',
    title: 'Help finds you',
    detail: 'An SOS carries your position to dispatch.',
  },
  {
    icon: 'shield-lock-outline',
    title: 'On shift only',
    detail: 'It goes to your agency and no one else, and stops when your shift ends.',
  },
];

export function LocationAccessScreen({ navigation, route }: RootScreenProps<'LocationAccess'>) {
  const { foregroundMonitor, locationSource } = useDriverServices().scope;
  const openLocationSettings = useOpenLocationSettings();
  const { access } = route.params;
  const returnToStartShift = () => navigation.goBack();

  useEffect(
    () =>
      foregroundMonitor.subscribe(async () => {
        const newAccess = await locationSource.getAccess();
        if (!navigation.isFocused()) return;
        if (newAccess === 'always' || newAccess === 'foreground') navigation.goBack();
        else navigation.setParams({ access: newAccess });
      }),
    [foregroundMonitor, locationSource, navigation],
  );

  return (
    <ScreenFrame
      title="Location"
      onBack={returnToStartShift}
      intro={<EmptyState isProminent {...EXPLANATIONS[access]} />}
      footer={
        <ButtonGroup>
          <Button label="Open settings" onPress={() => openLocationSettings(access)} />
          <Button label="Not now" variant="outlined" onPress={returnToStartShift} />
        </ButtonGroup>
      }
    >
      {REASONS.map(({ icon, title, detail }) => (
        <View key={title} style={styles.reason}>
          <Icon name={icon} size={28} color="primary" />
          <View style={styles.reasonText}>
            <AppText variant="subtitle">{title}</AppText>
            <AppText color="textSecondary">{detail}</AppText>
          </View>
        </View>
      ))}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  reason: { flexDirection: 'row', gap: SPACING.gutter, paddingHorizontal: SPACING.sm },
  reasonText: { flex: 1 },
});
