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

interface TimedFillProps {
  /** `progress` fills the whole parent; `countdown` is a shrinking line on its bottom edge. */
  kind: 'progress' | 'countdown';
  /** Counted from mounting. */
  durationMs: number;
  color: ColorName;
}

export function TimedFill({ kind, durationMs, color }: TimedFillProps) {
  const { colors } = useAppTheme();
  const elapsedFraction = useSharedValue(0);
  useEffect(() => {
    // The motion is the information, so it also runs with reduced motion.
    const timing = {
      duration: durationMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    elapsedFraction.set(withTiming(1, timing));
  }, [durationMs, elapsedFraction]);
  const scaleStyle = useAnimatedStyle(() => {
    const fraction = elapsedFraction.get();
    return { transform: [{ scaleX: kind === 'progress' ? fraction : 1 - fraction }] };
  });
  return (
    <Animated.View
      style={[styles.fill, styles[kind], { backgroundColor: colors[color] }, scaleStyle]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', left: 0, right: 0, bottom: 0, transformOrigin: 'left' },
  progress: { top: 0 },
  countdown: { height: 4 },
});
