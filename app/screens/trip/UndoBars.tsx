import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { CountUndoBar } from './counts/CountUndoBar';
import { StopUndoBar } from './stops/StopUndoBar';

const MAX_BAR_WIDTH = 480;

/** Floats `bottom` dp above its parent's bottom edge, so that no control moves to make room. */
export function UndoBars({ bottom, left = 0 }: { bottom: number; left?: number }) {
  return (
    <View style={[styles.frame, { bottom, left }]}>
      <View style={styles.bars}>
        <StopUndoBar />
        <CountUndoBar kinds={['board', 'alight']} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    right: 0,
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  bars: { width: '100%', maxWidth: MAX_BAR_WIDTH, gap: SPACING.sm, pointerEvents: 'box-none' },
});
