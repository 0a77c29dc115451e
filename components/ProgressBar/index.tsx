import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useAppTheme } from '@/context/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  height?: number;
  color?: ColorName;
  trackColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** Hidden from screen readers: the text beside it states the figure. */
export function ProgressBar({
  fraction,
  height = 4,
  color = 'primary',
  trackColor,
  style,
}: ProgressBarProps) {
  const { colors } = useAppTheme();
  const shape = { height, borderRadius: height / 2 };
  return (
    <View
      aria-hidden
      style={[styles.track, shape, trackColor && { backgroundColor: colors[trackColor] }, style]}
    >
      <View style={[shape, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden' },
});
