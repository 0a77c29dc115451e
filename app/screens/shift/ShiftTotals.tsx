import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { SPACING } from '@/constants/theme';
import { useAgency } from '@/context/services';
import { getFareTotal } from '@/services/counts/countTotals';
import type { ShiftSummary } from '@/services/shift/shiftSummary';

export function ShiftFigures({ summary }: { summary: ShiftSummary }) {
  const figures = [
    { label: 'Trips', count: summary.tripCount },
    { label: 'Boardings', count: summary.boardingCount },
    { label: 'Reports', count: summary.reportCount },
  ];
  return (
    <View style={styles.figures}>
      {figures.map(({ label, count }) => (
        <Card key={label} accessible aria-label={`${label}: ${count}`} style={styles.figure}>
          <AppText variant="hero" isNumeric maxScale={1}>
            {count}
          </AppText>
          <AppText color="textSecondary" numberOfLines={1} maxScale={1}>
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

export function FareTotals({ summary }: { summary: ShiftSummary }) {
  const { fareTypes } = useAgency();
  const { fareCounts } = summary;
  const labels = new Map(fareTypes.map(({ code, label }) => [code, label]));
  // A fare type that the agency removed during the shift still has its count.
  const fareCodes = [...new Set([...labels.keys(), ...Object.keys(fareCounts)])];
  const maxCount = Math.max(1, ...Object.values(fareCounts));
  const fareTotal = getFareTotal(summary);
  return (
    <Card>
      <View accessible aria-label={`Fares: ${fareTotal}`} style={styles.fareHeading}>
        <AppText variant="subtitle">Fares</AppText>
        <AppText variant="subtitle" isNumeric>
          {fareTotal}
        </AppText>
      </View>
      {fareCodes.map((code) => {
        const label = labels.get(code) ?? code;
        const count = fareCounts[code] ?? 0;
        return (
          <View key={code} accessible aria-label={`${label}: ${count}`} style={styles.fareRow}>
            <AppText style={styles.fareLabel}>{label}</AppText>
            <ProgressBar
              fraction={count / maxCount}
              height={12}
              color="accent"
              trackColor="track"
              style={styles.fareBar}
            />
            <AppText weight="semibold" align="right" isNumeric style={styles.fareCount}>
              {count}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: SPACING.sm },
  figure: { flex: 1, gap: 0, padding: SPACING.md, paddingRight: SPACING.xs },
  fareHeading: { flexDirection: 'row', justifyContent: 'space-between' },
  fareRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fareLabel: { width: '30%' },
  fareBar: { flex: 1 },
  fareCount: { minWidth: 40 },
});
