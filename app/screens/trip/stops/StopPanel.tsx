import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/components/IconButton';
import { PressTarget } from '@/components/PressTarget';
import { RADII, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/context/theme';
import type { ScheduledRun } from '@/services/trip/tripRun';

import { StopList } from './StopList';
import { StopSummary } from './StopSummary';
import { TripHeading } from './TripHeading';

export const PANEL_HANDLE_HEIGHT = 18;
const SNAP_ANIMATION = { duration: 220 };
const DRAG_THRESHOLD = 10;
/** A release snaps to the height that its velocity would reach in this time. */
const FLING_PROJECTION_S = 0.2;
const MIN_HEIGHT_FOR_PASSED_ROWS = 380;

interface StopPanelProps {
  run: ScheduledRun;
  width: number;
  collapsedHeight: number;
  expandedHeight: number;
  isExpanded: boolean;
  onExpandedChange(isExpanded: boolean): void;
}

/** The stops around the bus, which pull up over the map into the whole list. */
export function StopPanel(props: StopPanelProps) {
  const { run, width, collapsedHeight, expandedHeight, isExpanded, onExpandedChange } = props;
  const { colors } = useAppTheme();
  const height = useSharedValue(collapsedHeight);
  const [isDragging, setIsDragging] = useState(false);
  const isListVisible = isExpanded || isDragging;
  const contentHeight = isListVisible ? expandedHeight : collapsedHeight;

  useEffect(() => {
    if (!isDragging) height.set(withTiming(contentHeight, SNAP_ANIMATION));
  }, [height, isDragging, contentHeight]);

  function finishDrag(shouldExpand: boolean) {
    setIsDragging(false);
    onExpandedChange(shouldExpand);
  }

  const drag = Gesture.Pan()
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(() => scheduleOnRN(setIsDragging, true))
    .onChange(({ changeY }) => {
      height.set(clamp(height.get() - changeY, collapsedHeight, expandedHeight));
    })
    .onEnd(({ velocityY }) => {
      const projectedHeight = height.get() - velocityY * FLING_PROJECTION_S;
      scheduleOnRN(finishDrag, projectedHeight > (collapsedHeight + expandedHeight) / 2);
    });
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));

  return (
    <Animated.View style={[styles.panel, { backgroundColor: colors.background }, heightStyle]}>
      {/* The content keeps its full height and is clipped, so the list is laid out only once. */}
      <View style={{ height: contentHeight }}>
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            {/* The key keeps the release of a drag from also counting as a press. */}
            <PressTarget
              key={String(isExpanded)}
              aria-label="Stop list"
              aria-expanded={isExpanded}
              onPress={() => onExpandedChange(!isExpanded)}
              style={styles.handle}
            >
              <View style={[styles.handleBar, { backgroundColor: colors.border }]} />
            </PressTarget>
            {isListVisible && (
              <View style={styles.heading}>
                <TripHeading run={run} />
                <IconButton
                  icon="chevron-down"
                  label="Close stop list"
                  onPress={() => onExpandedChange(false)}
                />
              </View>
            )}
            {/* It stays mounted during a drag, which would end if the touched view were removed. */}
            {!isExpanded && (
              <View style={isDragging && styles.hidden}>
                <StopSummary
                  run={run}
                  width={width}
                  height={collapsedHeight - PANEL_HANDLE_HEIGHT}
                  onOpenList={() => onExpandedChange(true)}
                />
              </View>
            )}
          </View>
        </GestureDetector>
        {isListVisible && (
          <StopList
            run={run}
            width={width}
            passedRowCount={expandedHeight >= MIN_HEIGHT_FOR_PASSED_ROWS ? 2 : 1}
          />
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: '0 -2px 12px rgba(0, 0, 0, 0.14)',
    overflow: 'hidden',
  },
  handle: { height: PANEL_HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  hidden: { position: 'absolute', width: '100%', opacity: 0 },
  handleBar: { width: 44, height: 5, borderRadius: 3 },
  heading: {
    flexDirection: 'row',
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
});
