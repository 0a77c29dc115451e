import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { MAX_FORM_WIDTH, RADII, SPACING, TARGET_SIZES } from '@/constants/theme';
import { useAgency, useDriverServices, usePlatform } from '@/context/services';
import { useAppTheme } from '@/context/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { getAlertPhase, type EmergencyAlert } from '@/services/emergency/emergency';

import { AlertDetailRows } from './AlertDetailRows';
import { ALERT_PRESENTATIONS } from './alertPresentation';
import { Beacon } from './Beacon';
import { useLeaveAlert } from './useLeaveAlert';

const LARGE_BEACON_MIN_WINDOW_HEIGHT = 760;

/** The red screen of an open alert. */
export function EmergencyScreen({ alert }: { alert: EmergencyAlert }) {
  const { colors } = useAppTheme();
  const { isShort } = useWindowLayout();
  const isRoomy = useWindowDimensions().height >= LARGE_BEACON_MIN_WINDOW_HEIGHT;
  const phase = getAlertPhase(alert);
  const { icon, title, detail } = ALERT_PRESENTATIONS[phase];

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  const headline = (
    <View style={styles.headline}>
      <Beacon icon={icon} size={isRoomy ? 180 : 104} />
      <AppText
        variant="hero"
        color="onEmergency"
        align="center"
        role="heading"
        maxScale={1}
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText variant="bodyLarge" color="onEmergency" align="center">
        {detail}
      </AppText>
    </View>
  );

  return (
    <SafeAreaView
      testID="emergency-screen"
      style={[styles.screen, isShort && styles.row, { backgroundColor: colors.emergency }]}
    >
      <StatusBar style="light" />
      {isShort && <View style={[styles.pane, styles.centered]}>{headline}</View>}
      <View style={styles.pane}>
        <ScrollView contentContainerStyle={[styles.content, styles.centered]}>
          {!isShort && headline}
          <View style={[styles.details, { backgroundColor: colors.emergencyContainer }]}>
            <AlertDetailRows alert={alert} color="onEmergency" />
          </View>
        </ScrollView>
        <EmergencyActions isCallOffered={phase === 'not_delivered'} />
      </View>
    </SafeAreaView>
  );
}

function EmergencyActions({ isCallOffered }: { isCallOffered: boolean }) {
  const { emergency } = useDriverServices();
  const { systemLinks } = usePlatform();
  const { dispatchPhone } = useAgency();
  const leaveButtonProps = useLeaveAlert();
  return (
    <View style={styles.actions}>
      {isCallOffered && dispatchPhone && (
        <Button
          label="Call dispatch"
          icon="phone"
          variant="emergencyFilled"
          onPress={() => systemLinks.dialPhone(dispatchPhone)}
          style={styles.button}
        />
      )}
      <View style={[styles.row, styles.buttonRow]}>
        <Button
          label="Cancel alert"
          variant="emergencyOutlined"
          onPress={() => emergency.cancelAlert()}
          style={[styles.button, styles.fill]}
        />
        <Button
          {...leaveButtonProps}
          variant="emergencyTonal"
          style={[styles.button, styles.fill]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'stretch' },
  fill: { flex: 1 },
  pane: { flex: 1, width: '100%', maxWidth: MAX_FORM_WIDTH },
  centered: { justifyContent: 'center' },
  content: { flexGrow: 1, gap: SPACING.gutter, padding: SPACING.gutter },
  headline: { alignItems: 'center', gap: SPACING.md },
  title: { maxWidth: 280 },
  details: { gap: SPACING.sm, padding: SPACING.gutter, borderRadius: RADII.large },
  actions: { gap: SPACING.md, padding: SPACING.gutter, paddingTop: 0 },
  buttonRow: { gap: SPACING.md },
  button: { minHeight: TARGET_SIZES.tripAction, paddingHorizontal: SPACING.xs },
});
