import { StyleSheet, View } from 'react-native';

import { PressTarget } from '@/components/PressTarget';
import { TEXT_SCALES } from '@/constants/theme';
import { useAppTheme } from '@/context/theme';
import type { ScheduledRun } from '@/services/trip/tripRun';

import { estimateTextWidth } from '../textFit';
import { useCurrentStopIndex } from '../useTripRun';
import { CurrentStopRow } from './CurrentStopRow';
import { StopRow, SUMMARY_ROW_HEIGHT } from './StopRow';

/** The current stop's row with a name on one line, and on two. */
export const CURRENT_ROW_HEIGHTS = { short: 66, tall: 92 };
/** What the rail, the margins and a button leave for the name. */
const NAME_MARGINS = 190;

interface StopSummaryProps {
  run: ScheduledRun;
  width: number;
  height: number;
  onOpenList(): void;
}

/** The current stop, and as many of its neighbors as fit in `height`. */
export function StopSummary({ run, width, height, onOpenList }: StopSummaryProps) {
  const textScale = Math.min(useAppTheme().textScale, TEXT_SCALES.large);
  const currentIndex = useCurrentStopIndex();
  const { stopTimes } = run.trip;

  const name = stopTimes[currentIndex]?.name ?? '';
  const isShortName = estimateTextWidth(name, 'subtitle', textScale) <= width - NAME_MARGINS;
  const currentRowHeight = CURRENT_ROW_HEIGHTS[isShortName ? 'short' : 'tall'];
  const neighborCount = Math.floor((height - currentRowHeight) / SUMMARY_ROW_HEIGHT);
  const neighborIndexes = [1, -1, 2, -2]
    .map((offset) => currentIndex + offset)
    .filter((index) => index in stopTimes)
    .slice(0, neighborCount);
  const indexes = [currentIndex, ...neighborIndexes].sort((left, right) => left - right);

  return (
    <View style={[styles.summary, { height }]}>
      {indexes.map((index) =>
        index === currentIndex ? (
          <CurrentStopRow
            key={index}
            run={run}
            stopIndex={index}
            width={width}
            onOpenList={onOpenList}
          />
        ) : (
          <PressTarget key={index} testID={`stop-${index + 1}`} onPress={onOpenList}>
            <StopRow run={run} stopIndex={index} isSummary />
          </PressTarget>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { overflow: 'hidden' },
});
