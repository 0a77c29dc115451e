import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { RADII, SPACING, TEXT_SCALES } from '@/constants/theme';
import { useDriverServices } from '@/context/services';
import { useAppTheme } from '@/context/theme';
import { getFareTotal } from '@/services/counts/countTotals';

/** The counts so far. In a free run they take the place of the stop list. */
export function RunTotals() {
  const { colors } = useAppTheme();
  const counts = useStore(useDriverServices().counts.store);
  const totals = [
    { label: 'Boarded', count: counts.boardingCount },
    { label: 'Alighted', count: counts.alightingCount },
    { label: 'Fares', count: getFareTotal(counts) },
  ];

  return (
    <View style={styles.row}>
      {totals.map(({ label, count }) => (
        <View key={label} accessible style={[styles.total, { backgroundColor: colors.surface }]}>
          <AppText variant="titleLarge" isNumeric maxScale={TEXT_SCALES.large}>
            {count}
          </AppText>
          <AppText variant="caption" color="textSecondary" maxScale={TEXT_SCALES.large}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingBottom: 0,
  },
  total: {
    flex: 1,
    maxHeight: 132,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.large,
  },
});
