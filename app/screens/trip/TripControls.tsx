import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { CountBadge } from '@/components/CountBadge';
import { Icon, type IconName } from '@/components/Icon';
import { Tile } from '@/components/Tile';
import { SPACING, TARGET_SIZES } from '@/constants/theme';
import { useDriverServices } from '@/context/services';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { PassengerCounter } from './counts/PassengerCounter';
import { useHasReachedLastStop } from './useTripRun';

const CONTROL_HEIGHTS = {
  phone: { count: TARGET_SIZES.count, action: TARGET_SIZES.tripAction },
  tablet: { count: 132, action: 92 },
};

export type TripSheet = 'fare' | 'endTrip';

interface TripAction {
  label: string;
  icon: IconName;
  unreadCount?: number;
  onPress(): void;
}

/** Board, Alight and the trip's other actions, at a height that never changes. */
export function TripControls({ onOpenSheet }: { onOpenSheet(sheet: TripSheet): void }) {
  const navigation = useNavigation();
  const { trip, messages } = useDriverServices();
  const { isTablet } = useWindowLayout();
  const unreadCount = useStore(messages.store, (state) => state.unreadCount);
  const hasReachedLastStop = useHasReachedLastStop();

  const heights = CONTROL_HEIGHTS[isTablet ? 'tablet' : 'phone'];

  const actions: TripAction[] = [
    { label: 'Fare', icon: 'ticket-confirmation-outline', onPress: () => onOpenSheet('fare') },
    {
      label: 'Messages',
      icon: 'message-text-outline',
      unreadCount,
      onPress: () => navigation.navigate('DispatchThread'),
    },
    {
      label: 'Incident',
      icon: 'alert-outline',
      onPress: () => navigation.navigate('IncidentReport'),
    },
    {
      label: 'End trip',
      icon: 'flag-checkered',
      onPress: () => (hasReachedLastStop ? void trip.endTrip() : onOpenSheet('endTrip')),
    },
  ];

  return (
    <View style={styles.controls}>
      <PassengerCounter height={heights.count} />
      <View style={[styles.actions, { height: heights.action }]}>
        {actions.map(({ label, icon, unreadCount = 0, onPress }) => (
          <Tile
            key={label}
            aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
            onPress={onPress}
            style={styles.action}
          >
            <CountBadge count={unreadCount}>
              <Icon name={icon} />
            </CountBadge>
            <AppText variant="label" numberOfLines={1} maxScale={isTablet ? 1.15 : 1.05}>
              {label}
            </AppText>
          </Tile>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1, gap: 2, paddingHorizontal: 0 },
});
