import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { StopTime } from '@/api/types';
import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/theme';
import type { ScheduledRun } from '@/services/trip/tripRun';

import { useCurrentStopIndex } from '../useTripRun';
import { CurrentStopRow } from './CurrentStopRow';
import { StopRow } from './StopRow';

interface StopListProps {
  run: ScheduledRun;
  width: number;
  /** How many passed stops stay in view above the current one. */
  passedRowCount: number;
}

/** Every stop of the trip. It scrolls along as the bus leaves each one. */
export const StopList = memo(function StopList({ run, width, passedRowCount }: StopListProps) {
  const listRef = useRef<FlashListRef<StopTime>>(null);
  const isMotionReduced = useReducedMotion();
  const currentIndex = useCurrentStopIndex();
  const topIndex = Math.max(0, currentIndex - passedRowCount);
  const scrolledIndexRef = useRef(topIndex);

  useEffect(() => {
    if (scrolledIndexRef.current === topIndex) return;
    scrolledIndexRef.current = topIndex;
    void listRef.current?.scrollToIndex({ index: topIndex, animated: !isMotionReduced });
  }, [topIndex, isMotionReduced]);

  return (
    <View testID="stop-list" style={styles.list}>
      <FlashList
        ref={listRef}
        data={run.trip.stopTimes}
        extraData={currentIndex}
        initialScrollIndex={topIndex}
        maintainVisibleContentPosition={{ disabled: true }}
        keyExtractor={(stop) => String(stop.seq)}
        renderItem={({ index }) =>
          index === currentIndex ? (
            <CurrentStopRow run={run} stopIndex={index} width={width} />
          ) : (
            <StopRow run={run} stopIndex={index} />
          )
        }
        ListFooterComponent={
          <AppText variant="caption" color="textSecondary" align="center" style={styles.hint}>
            Tap a stop to mark it as arrived.
          </AppText>
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  list: { flex: 1 },
  hint: { padding: SPACING.md },
});
