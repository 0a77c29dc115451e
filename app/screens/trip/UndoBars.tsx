import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { CountUndoBar } from './counts/CountUndoBar';
import { StopUndoBar } from './stops/StopUndoBar';

const MAX_BAR_WIDTH = 480;

/** While the fare sheet is open, it shows the undo bar for fares itself. */
export function UndoBars({ isFareSheetOpen }: { isFareSheetOpen: boolean }) {
  return (
    <View style={styles.bars}>
      <StopUndoBar />
      <CountUndoBar kinds={isFareSheetOpen ? ['board', 'alight'] : ['board', 'alight', 'fare']} />
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { width: '100%', maxWidth: MAX_BAR_WIDTH, gap: SPACING.sm, pointerEvents: 'box-none' },
});
