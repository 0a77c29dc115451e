import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/context/theme';

export const RAIL_WIDTH = 28;

export type StopPhase = 'passed' | 'current' | 'upcoming';

interface StopRailProps {
  phase: StopPhase;
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of the line diagram: the stop's dot, and the line above and below it. */
export function StopRail({ phase, isFirst, isLast }: StopRailProps) {
  const { colors } = useAppTheme();
  const colorAbove = phase === 'upcoming' ? colors.primary : colors.border;
  const colorBelow = phase === 'passed' ? colors.border : colors.primary;
  const dotColors =
    phase === 'passed'
      ? { backgroundColor: colors.inputBorder }
      : { backgroundColor: colors.background, borderColor: colors.primary };

  return (
    <View style={styles.rail}>
      <View style={[styles.line, !isFirst && { backgroundColor: colorAbove }]} />
      <View style={[styles.line, !isLast && { backgroundColor: colorBelow }]} />
      <View style={[styles.dot, styles[phase], dotColors]} />
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: RAIL_WIDTH, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  line: { flex: 1, width: 4 },
  dot: { position: 'absolute', borderRadius: RAIL_WIDTH },
  passed: { width: 12, height: 12 },
  current: { width: 24, height: 24, borderWidth: 6 },
  upcoming: { width: 14, height: 14, borderWidth: 3 },
});
