import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { PressTarget } from '@/components/PressTarget';
import { FLOATING_SHADOW, SPACING, TARGET_SIZES } from '@/constants/theme';
import { useDriverServices } from '@/context/services';
import { useAppTheme } from '@/context/theme';

/** The column of map buttons, with its margins. */
export const MAP_CONTROLS_WIDTH = TARGET_SIZES.minimum + 2 * SPACING.md;

interface MapControlsProps {
  isOverview: boolean;
  /** Absent when there is no route to show. */
  onToggleOverview?: () => void;
}

export function MapControls({ isOverview, onToggleOverview }: MapControlsProps) {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const { preferences } = useDriverServices();
  const isVoiceEnabled = useStore(preferences.store, (state) => state.isVoiceEnabled);

  // At night a shadow alone does not separate a button from the map.
  const buttonStyle = [styles.outlined, { borderColor: colors.border }];

  return (
    <View style={styles.column}>
      <IconButton
        variant="floating"
        style={buttonStyle}
        icon={isVoiceEnabled ? 'volume-high' : 'volume-off'}
        color={isVoiceEnabled ? 'text' : 'error'}
        label={isVoiceEnabled ? 'Mute voice' : 'Unmute voice'}
        onPress={() => void preferences.updatePreferences({ isVoiceEnabled: !isVoiceEnabled })}
      />
      {onToggleOverview && (
        <IconButton
          variant="floating"
          style={buttonStyle}
          icon={isOverview ? 'navigation' : 'map-marker-path'}
          color={isOverview ? 'primary' : 'text'}
          label={isOverview ? 'Close route overview' : 'Route overview'}
          onPress={onToggleOverview}
        />
      )}
      <IconButton
        variant="floating"
        style={buttonStyle}
        icon="menu"
        label="Trip list and settings"
        onPress={() => navigation.dispatch(StackActions.popTo('Tabs'))}
      />
    </View>
  );
}

export function RecenterButton({ onPress }: { onPress(): void }) {
  const { colors } = useAppTheme();
  return (
    <PressTarget
      aria-label="Recenter"
      onPress={onPress}
      style={[
        styles.recenter,
        styles.outlined,
        { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      <Icon name="navigation" color="primary" />
      <AppText weight="bold" color="primary">
        Recenter
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: SPACING.md, right: SPACING.md, gap: SPACING.sm },
  outlined: { borderWidth: 1 },
  recenter: {
    height: TARGET_SIZES.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.gutter,
    borderRadius: TARGET_SIZES.minimum / 2,
    boxShadow: FLOATING_SHADOW,
  },
});
