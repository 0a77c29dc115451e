import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

/** Stacks buttons, the main one first. In a short window they share one row, the main one last. */
export function ButtonGroup({ children }: { children: ReactNode }) {
  const { isShort } = useWindowLayout();
  return (
    <View style={[styles.group, isShort && styles.row]}>
      {Children.map(
        children,
        (child) => child && <View style={isShort && styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  row: { flexDirection: 'row-reverse' },
  cell: { flex: 1 },
});
