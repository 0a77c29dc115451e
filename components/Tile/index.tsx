import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { PressTarget, type PressTargetProps } from '@/components/PressTarget';
import { RADII, SPACING, TARGET_SIZES, TONES, type Tone } from '@/constants/theme';
import { useAppTheme } from '@/context/theme';

interface TileProps extends Omit<PressTargetProps, 'children'> {
  /** When given, the tile is one option of a choice and has the `radio` role. */
  isSelected?: boolean;
  /** The color of the selected state. */
  tone?: Tone;
  children: ReactNode;
}

/** A bordered, pressable box that centers its children in a column unless `style` says otherwise. */
export function Tile({ isSelected, tone = 'primary', style, children, ...pressProps }: TileProps) {
  const { colors } = useAppTheme();
  const { foreground, background } = TONES[tone];
  return (
    <PressTarget
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      {...pressProps}
      style={[styles.tile, { backgroundColor: colors[isSelected ? background : 'card'] }, style]}
    >
      {/* A separate view, so that the thicker selected border does not move the content. */}
      <View
        style={[
          styles.border,
          isSelected && styles.selectedBorder,
          { borderColor: colors[isSelected ? foreground : 'border'] },
        ]}
      />
      {children}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: TARGET_SIZES.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADII.card,
  },
  border: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderRadius: RADII.card,
    pointerEvents: 'none',
  },
  selectedBorder: { borderWidth: 2 },
});
