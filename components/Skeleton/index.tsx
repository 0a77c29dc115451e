import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADII, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/context/theme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  /** What is loading, for screen readers: "Loading vehicles". */
  label: string;
  /** The height of each placeholder, top to bottom. */
  heights: number[];
}

export function Skeleton({ label, heights }: SkeletonProps) {
  const { colors } = useAppTheme();
  const opacity = useSharedValue(0.7);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.35, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.stack, pulseStyle]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height, backgroundColor: colors.border }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  block: { borderRadius: RADII.card },
});
