import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { PressTarget } from '@/components/PressTarget';
import { StatusChip } from '@/components/StatusChip';
import { SPACING, TEXT_SCALES } from '@/constants/theme';
import { useAgency, useDriverServices } from '@/context/services';
import { useAppTheme } from '@/context/theme';
import { useNowMs } from '@/hooks/useNowMs';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { getScheduleStatus } from '@/services/trip/stopProgress';
import type { ScheduledRun } from '@/services/trip/tripRun';
import { SECOND_MS } from '@/utils/time';

import { estimateTextWidth } from '../textFit';
import { useGuidance } from '../useTripRun';
import {
  describeCurrentStop,
  describeSchedule,
  getDistanceToNextStopM,
  getDueInstant,
} from './stopLabels';
import { RAIL_WIDTH, StopRail } from './StopRail';

const ROW_MARGINS = 2 * SPACING.gutter + RAIL_WIDTH + 2 * SPACING.sm;
/** The chip's padding and gap, and room for a short name of wide letters. */
const CHIP_PADDING = 42;
const BUTTON_PADDING = 2 * SPACING.md;

interface CurrentStopRowProps {
  run: ScheduledRun;
  stopIndex: number;
  width: number;
  /** In the collapsed panel, a tap opens the list, and Skip is offered only off the route. */
  onOpenList?: () => void;
}

/** The stop that the bus is at or heading to: the only row that changes with each fix. */
export function CurrentStopRow({ run, stopIndex, width, onOpenList }: CurrentStopRowProps) {
  const { trip } = useDriverServices();
  const agency = useAgency();
  const { isLandscape } = useWindowLayout();
  const fullTextScale = useAppTheme().textScale;
  const textScale = Math.min(fullTextScale, TEXT_SCALES.large);
  const tracker = useStore(trip.store, (state) => state.tracker);
  const guidance = useGuidance();
  const nowMs = useNowMs(SECOND_MS);
  const stop = run.trip.stopTimes[stopIndex];
  const visit = tracker?.stopVisits[stopIndex];
  if (!tracker || !stop || !visit) return null;

  const isLast = stopIndex === run.trip.stopTimes.length - 1;
  const isAtStop = visit.arrivedAtMs !== null;
  const schedule = getScheduleStatus(run.trip, tracker, nowMs);
  const distanceM = getDistanceToNextStopM(run.route, tracker, guidance);
  const dueAt = getDueInstant(stop, isLast);
  const detail = describeCurrentStop({ dueAt, visit, distanceM, schedule }, agency);

  const canEndTrip = isLast && isAtStop;
  const canSkip = !isLast && (!onOpenList || tracker.status === 'off_route');
  const skipLabel = isAtStop ? 'Depart' : isLandscape ? 'Skip' : 'Skip stop';
  const buttonLabel = canEndTrip ? 'End trip' : canSkip ? skipLabel : null;
  const buttonWidth = buttonLabel
    ? estimateTextWidth(buttonLabel, 'body', fullTextScale) + BUTTON_PADDING
    : 0;

  // In landscape this row is the only view of the schedule, so it shows both button and chip.
  const chip =
    !buttonLabel || (isLandscape && canSkip) ? describeSchedule(schedule, agency.timezone) : null;
  const chipWidth = chip ? estimateTextWidth(chip.label, 'subtitle', textScale) + CHIP_PADDING : 0;

  // The chip is beside the text if the name and the detail fit next to it, and otherwise under it.
  const textWidth = width - ROW_MARGINS - buttonWidth;
  const nameWidth = estimateTextWidth(stop.name, 'titleLarge', textScale);
  const detailWidth = estimateTextWidth(detail, 'caption', textScale);
  const isChipBeside = Math.max(nameWidth, detailWidth) + chipWidth <= textWidth;

  return (
    <View style={styles.row}>
      <PressTarget
        testID={`stop-${stopIndex + 1}`}
        aria-label={[stop.name, detail, chip?.label].filter(Boolean).join(', ')}
        accessibilityHint={onOpenList ? 'Opens the stop list' : 'Marks this stop as arrived'}
        onPress={onOpenList ?? (() => void trip.arriveAtStop(stopIndex))}
        style={styles.stop}
      >
        <StopRail phase="current" isFirst={stopIndex === 0} isLast={isLast} />
        <View style={styles.text}>
          <AppText
            variant={nameWidth <= textWidth ? 'titleLarge' : 'subtitle'}
            weight="bold"
            numberOfLines={onOpenList ? 2 : undefined}
            maxScale={textScale}
          >
            {stop.name}
          </AppText>
          <View style={styles.detailRow}>
            <AppText color="textSecondary" isNumeric maxScale={textScale}>
              {detail}
            </AppText>
            {chip && !isChipBeside && <StatusChip {...chip} />}
          </View>
        </View>
        {chip && isChipBeside && <StatusChip {...chip} isLarge />}
      </PressTarget>
      {canEndTrip && <Button label="End trip" isCompact onPress={() => void trip.endTrip()} />}
      {canSkip && (
        <Button
          label={skipLabel}
          variant="outlined"
          isCompact
          onPress={() => void trip.skipStop()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
  },
  stop: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  text: { flex: 1, paddingVertical: SPACING.xs },
  detailRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
