import { StyleSheet, View } from 'react-native';

import { StatusChip } from '@/components/StatusChip';
import { FLOATING_SHADOW, RADII, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { useGpsSignal, useGuidance } from '../useTripRun';

const NOTICES = {
  weak: { label: 'Weak GPS signal', tone: 'warning', icon: 'crosshairs-question' },
  lost: { label: 'GPS signal lost', tone: 'warning', icon: 'crosshairs-off' },
  reroute: { label: 'Rerouted to next stop', tone: 'info', icon: 'routes' },
} as const;

/** Conditions that leave the turn banner in place but change how far it can be trusted. */
export function TripNotices() {
  const gpsSignal = useGpsSignal();
  const isRerouted = useGuidance().mode === 'reroute';
  const notices = [
    ...(gpsSignal === 'weak' || gpsSignal === 'lost' ? [NOTICES[gpsSignal]] : []),
    ...(isRerouted ? [NOTICES.reroute] : []),
  ];

  useAnnouncement(notices.map((notice) => notice.label).join('. '));

  return (
    <View style={styles.column}>
      {notices.map((notice) => (
        <View key={notice.label} style={styles.notice}>
          <StatusChip {...notice} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-start', marginTop: SPACING.md },
  notice: { marginBottom: SPACING.sm, borderRadius: RADII.input, boxShadow: FLOATING_SHADOW },
});
