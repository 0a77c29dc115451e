import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { RADII, SPACING, TEXT_SCALES, TONES, type Tone } from '@/constants/theme';
import { useAppTheme } from '@/context/theme';

interface StatusChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Readable at a glance while driving. */
  isLarge?: boolean;
}

export function StatusChip({ label, tone = 'neutral', icon, isLarge = false }: StatusChipProps) {
  const { colors } = useAppTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.chip, isLarge && styles.large, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={isLarge ? 20 : 16} color={foreground} />}
      <AppText
        variant={isLarge ? 'subtitle' : 'label'}
        color={foreground}
        numberOfLines={1}
        maxScale={TEXT_SCALES.large}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.input,
  },
  large: { paddingHorizontal: SPACING.md, paddingVertical: 6 },
});
