import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RouteBadge } from '@/components/RouteBadge';
import { SPACING, TEXT_SCALES } from '@/constants/theme';
import { useAgency } from '@/context/services';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { ActiveRun } from '@/services/trip/tripRun';
import { formatTime } from '@/utils/time';

import { useCurrentStopIndex } from '../useTripRun';

/** The route, its destination and the progress along it. */
export function TripHeading({ run }: { run: ActiveRun }) {
  const { timezone } = useAgency();
  const { isTablet, isShort } = useWindowLayout();
  const currentIndex = useCurrentStopIndex();
  const { trip } = run;
  const lastStop = trip?.stopTimes.at(-1);
  const maxScale = isShort ? 1 : TEXT_SCALES.large;
  const detail =
    trip && lastStop
      ? `Stop ${currentIndex + 1} of ${trip.stopTimes.length} · ends ${formatTime(lastStop.arrival, timezone)}`
      : `Started ${formatTime(run.startedAt, timezone)}`;

  return (
    <View style={styles.heading}>
      {trip && <RouteBadge shortName={trip.route.shortName} color={trip.route.color} />}
      <View style={styles.text}>
        <AppText
          variant={isTablet ? 'title' : 'subtitle'}
          weight="bold"
          numberOfLines={1}
          maxScale={maxScale}
        >
          {trip?.headsign ?? 'Free run'}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1} maxScale={maxScale}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
