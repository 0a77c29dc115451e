import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressTarget } from '@/components/PressTarget';
import { RouteBadge } from '@/components/RouteBadge';
import { StatusChip } from '@/components/StatusChip';
import { SPACING, TARGET_SIZES } from '@/constants/theme';
import { useAgency } from '@/context/services';
import { useAppTheme } from '@/context/theme';
import { formatTime } from '@/utils/time';

import { getTripTitle, type TripListRow } from './tripList';

const TIME_COLUMN_WIDTH = 54;
/** Below this window width, per unit of text scale, the chip goes under the headsign. */
const INLINE_CHIP_MIN_WIDTH = 350;

const CHIPS = {
  not_started: { label: 'Not started', tone: 'neutral' },
  running: { label: 'Running', tone: 'primary' },
  completed: { label: 'Completed', tone: 'success' },
  abandoned: { label: 'Ended early', tone: 'warning' },
  locked: { label: 'Locked', tone: 'neutral', icon: 'lock-outline' },
} as const;

interface TripRowProps extends TripListRow {
  /** No trip can start; pressing the row says why. */
  isLocked: boolean;
  onPress(): void;
}

export function TripRow({ trip, status, isLocked, onPress }: TripRowProps) {
  const { colors, textScale } = useAppTheme();
  const { timezone } = useAgency();
  const isChipInline = useWindowDimensions().width / textScale >= INLINE_CHIP_MIN_WIDTH;
  const chip = CHIPS[isLocked && status === 'not_started' ? 'locked' : status];
  const isMuted = isLocked || status !== 'not_started';
  const color = isMuted ? 'textSecondary' : 'text';
  const time = formatTime(trip.startsAtMs, timezone);
  return (
    <PressTarget
      aria-label={`${time}, route ${trip.route.shortName} to ${trip.headsign}, ${chip.label}`}
      onPress={onPress}
      style={[styles.row, { borderColor: colors.border }]}
    >
      <AppText
        variant="subtitle"
        color={color}
        isNumeric
        style={{ minWidth: TIME_COLUMN_WIDTH * textScale }}
      >
        {time}
      </AppText>
      <RouteBadge {...trip.route} isMuted={isMuted} />
      <View style={styles.text}>
        <AppText weight="semibold" color={color} numberOfLines={3}>
          {getTripTitle(trip)}
        </AppText>
        {!isChipInline && <StatusChip {...chip} />}
      </View>
      {isChipInline && <StatusChip {...chip} />}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET_SIZES.tripAction,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
  },
  text: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs, paddingLeft: SPACING.xs },
});
