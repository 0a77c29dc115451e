import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { PressTarget } from '@/components/PressTarget';
import {
  MAX_CONTENT_WIDTH,
  SPACING,
  TARGET_SIZES,
  TEXT_SCALES,
  type ColorName,
} from '@/constants/theme';
import { useAppTheme } from '@/context/theme';

interface BannerRowProps {
  icon: IconName;
  text: string;
  foreground: ColorName;
  background: ColorName;
  /** Makes the whole banner a button. */
  action?: { label: string; onPress(): void };
}

export function BannerRow({ icon, text, foreground, background, action }: BannerRowProps) {
  const { colors } = useAppTheme();
  const fillStyle = { backgroundColor: colors[background] };
  const textProps = { variant: 'label', color: foreground, maxScale: TEXT_SCALES.large } as const;
  const message = (
    <>
      <Icon name={icon} size={20} color={foreground} />
      <AppText {...textProps} style={action ? styles.fill : styles.shrink}>
        {text}
      </AppText>
    </>
  );
  if (!action) {
    return (
      <View style={fillStyle}>
        <View aria-live="polite" style={styles.row}>
          {message}
        </View>
      </View>
    );
  }
  return (
    <PressTarget aria-live="polite" onPress={action.onPress} style={fillStyle}>
      <View style={[styles.row, styles.pressable]}>
        {message}
        <AppText {...textProps} weight="bold" style={styles.actionLabel}>
          {action.label}
        </AppText>
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.xs,
  },
  pressable: { minHeight: TARGET_SIZES.minimum },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  actionLabel: { textDecorationLine: 'underline' },
});
