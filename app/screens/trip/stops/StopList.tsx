import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { StopTime } from '@/api/types';
import { useAppTheme } from '@/context/theme';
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
  const { colors } = useAppTheme();
  const listRef = useRef<FlashListRef<StopTime>>(null);
  const isMotionReduced = useReducedMotion();
  const currentIndex = useCurrentStopIndex();
  const topIndex = Math.max(0, currentIndex - passedRowCount);
  const [isLoaded, setIsLoaded] = useState(false);
  const [height, setHeight] = useState(0);

  // `initialScrollIndex` relies on estimated row heights, and misses when the rows differ.
  useEffect(() => {
    if (!isLoaded) return;
    void listRef.current?.scrollToIndex({ index: topIndex, animated: !isMotionReduced });
  }, [isLoaded, topIndex, height, isMotionReduced]);

  return (
    <View
      testID="stop-list"
      style={[styles.list, { borderColor: colors.border }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <FlashList
        ref={listRef}
        data={run.trip.stopTimes}
        extraData={currentIndex}
        keyExtractor={(stop) => String(stop.seq)}
        onLoad={() => setIsLoaded(true)}
        renderItem={({ index }) =>
          index === currentIndex ? (
            <CurrentStopRow run={run} stopIndex={index} width={width} />
          ) : (
            <StopRow run={run} stopIndex={index} />
          )
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  list: {
    flex: 1,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
