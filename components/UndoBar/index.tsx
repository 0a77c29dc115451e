import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PressTarget } from '@/components/PressTarget';
import { TimedFill } from '@/components/TimedFill';
import { RADII, SPACING, TARGET_SIZES } from '@/constants/theme';
import { useAppTheme } from '@/context/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface UndoBarProps {
  message: string;
  /** How long the countdown runs from mounting. Change `key` to restart it. */
  durationMs: number;
  onUndo(): void;
  style?: StyleProp<ViewStyle>;
}

export function UndoBar({ message, durationMs, onUndo, style }: UndoBarProps) {
  const { colors } = useAppTheme();
  useAnnouncement(message);
  return (
    <View style={[styles.bar, { backgroundColor: colors.banner }, style]}>
      <AppText variant="bodyLarge" color="onBanner" numberOfLines={2} style={styles.message}>
        {message}
      </AppText>
      <PressTarget aria-label="Undo" onPress={() => onUndo()} style={styles.action}>
        <Icon name="undo" color="onBannerAccent" />
        <AppText variant="subtitle" weight="bold" color="onBannerAccent">
          Undo
        </AppText>
      </PressTarget>
      <TimedFill kind="countdown" durationMs={durationMs} color="onBannerAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TARGET_SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.gutter,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  message: { flex: 1 },
  action: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.gutter,
  },
});
