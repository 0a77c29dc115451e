import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { PressTarget } from '@/components/PressTarget';
import { StatusChip } from '@/components/StatusChip';
import { SPACING, TARGET_SIZES, TEXT_SCALES } from '@/constants/theme';
import { useAgency, useDriverServices } from '@/context/services';
import type { ScheduledRun } from '@/services/trip/tripRun';

import { describeStopTime, getDueInstant } from './stopLabels';
import { StopRail } from './StopRail';

export const SUMMARY_ROW_HEIGHT = 32;

interface StopRowProps {
  run: ScheduledRun;
  stopIndex: number;
  /** One line that cannot be tapped, for the collapsed panel. */
  isSummary?: boolean;
}

/** A passed or upcoming stop. It renders again only when its own visit changes. */
export const StopRow = memo(function StopRow({ run, stopIndex, isSummary = false }: StopRowProps) {
  const { trip } = useDriverServices();
  const { timezone } = useAgency();
  const visit = useStore(trip.store, ({ tracker }) => tracker?.stopVisits[stopIndex]);
  const { stopTimes } = run.trip;
  const stop = stopTimes[stopIndex];
  if (!stop || !visit) return null;

  const isPassed = visit.departedAtMs !== null;
  const isTimepoint = stop.isTimepoint && !isPassed && !isSummary;
  const isLast = stopIndex === stopTimes.length - 1;
  const time = describeStopTime(getDueInstant(stop, isLast), visit, timezone);
  const maxScale = isSummary ? TEXT_SCALES.large : undefined;
  const content = (
    <>
      <StopRail
        phase={isPassed ? 'passed' : 'upcoming'}
        isFirst={stopIndex === 0}
        isLast={isLast}
      />
      <View style={[styles.text, !isSummary && styles.listText]}>
        <AppText
          variant={isSummary ? 'body' : 'bodyLarge'}
          weight={isTimepoint ? 'bold' : 'regular'}
          color={isPassed ? 'textPassed' : 'text'}
          numberOfLines={isSummary ? 1 : undefined}
          maxScale={maxScale}
          style={styles.name}
        >
          {stop.name}
        </AppText>
        {isTimepoint && <StatusChip label="Timepoint" tone="info" />}
      </View>
      <AppText color={isPassed ? 'textPassed' : 'textSecondary'} isNumeric maxScale={maxScale}>
        {time}
      </AppText>
    </>
  );

  if (isSummary) return <View style={[styles.row, styles.summaryRow]}>{content}</View>;
  return (
    <PressTarget
      testID={`stop-${stopIndex + 1}`}
      aria-label={`${stop.name}, ${isTimepoint ? 'timepoint, ' : ''}${time}`}
      accessibilityHint={isPassed ? undefined : 'Marks this stop as arrived'}
      disabled={isPassed}
      onPress={() => void trip.arriveAtStop(stopIndex)}
      style={[styles.row, styles.listRow]}
    >
      {content}
    </PressTarget>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
  },
  summaryRow: { height: SUMMARY_ROW_HEIGHT },
  listRow: { minHeight: TARGET_SIZES.minimum },
  text: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  listText: { flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: 2, paddingVertical: SPACING.sm },
  name: { flexShrink: 1 },
});
