import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { ColorName } from '@/constants/theme';
import { useAppTheme } from '@/context/theme';

/** A line along its parent's bottom edge that shrinks to nothing `durationMs` after mounting. */
export function CountdownBar({ durationMs, color }: { durationMs: number; color: ColorName }) {
  const { colors } = useAppTheme();
  const remainingFraction = useSharedValue(1);
  useEffect(() => {
    // The motion is the information, so it also runs with reduced motion.
    const timing = {
      duration: durationMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    remainingFraction.set(withTiming(0, timing));
  }, [durationMs, remainingFraction]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: remainingFraction.get() }] }));
  return <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, scaleStyle]} />;
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 4, transformOrigin: 'left' },
});
