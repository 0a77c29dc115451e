import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/Icon';
import { useAppTheme } from '@/context/theme';

const PULSE_DURATION_MS = 900;

/** The emergency screen's icon, inside two pulsing rings. */
export function Beacon({ icon, size }: { icon: IconName; size: number }) {
  const { colors } = useAppTheme();
  const scale = useSharedValue(1);
  useEffect(() => {
    scale.set(withRepeat(withTiming(0.9, { duration: PULSE_DURATION_MS }), -1, true));
  }, [scale]);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function getCircleStyle(fraction: number, opacity: number) {
    const diameter = size * fraction;
    const backgroundColor = colors.onEmergency;
    return {
      width: diameter,
      height: diameter,
      borderRadius: diameter / 2,
      backgroundColor,
      opacity,
    };
  }

  return (
    <View style={[styles.centered, { width: size, height: size }]}>
      <Animated.View style={[styles.ring, getCircleStyle(1, 0.08), pulseStyle]} />
      <Animated.View style={[styles.ring, getCircleStyle(0.8, 0.16), pulseStyle]} />
      <View style={[styles.centered, getCircleStyle(0.62, 1)]}>
        <Icon name={icon} size={size / 3} color="emergency" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute' },
});
