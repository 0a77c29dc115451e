import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CallDispatchButton } from '@/components/CallDispatchButton';
import { MAX_FORM_WIDTH, RADII, SPACING, TARGET_SIZES } from '@/constants/theme';
import { useAgency, useDriverServices } from '@/context/services';
import { useAppTheme } from '@/context/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { getAlertPhase, type EmergencyAlert } from '@/services/emergency/emergency';

import { AlertDetailRows } from './AlertDetailRows';
import { ALERT_PRESENTATIONS } from './alertPresentation';
import { Beacon } from './Beacon';
import { useLeaveAlert } from './useLeaveAlert';

// Window heights, divided by the text scale.
const LARGE_BEACON_MIN_HEIGHT = 760;
const BEACON_MIN_HEIGHT = 560;

/** Binds the last two words, so that a wrapped title never ends with one word alone. */
function bindLastWords(text: string): string {
  return text.replace(/ (?=\S+$)/, '\u00A0');
}

/** The red screen of an open alert. */
export function EmergencyScreen({ alert }: { alert: EmergencyAlert }) {
  const { colors, textScale } = useAppTheme();
  const { isShort } = useWindowLayout();
  const scaledHeight = useWindowDimensions().height / textScale;
  const phase = getAlertPhase(alert);
  const { icon, title, detail } = ALERT_PRESENTATIONS[phase];

  useEffect(() => Keyboard.dismiss(), []);
  useAnnouncement(title);

  const headline = (
    <View style={styles.headline}>
      {(isShort || scaledHeight >= BEACON_MIN_HEIGHT) && (
        <Beacon icon={icon} size={scaledHeight >= LARGE_BEACON_MIN_HEIGHT ? 180 : 104} />
      )}
      <AppText
        variant="hero"
        color="onEmergency"
        align="center"
        role="heading"
        maxScale={1}
        style={styles.title}
      >
        {bindLastWords(title)}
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
  const { dispatchPhone } = useAgency();
  const leaveButtonProps = useLeaveAlert();
  return (
    <View style={styles.actions}>
      {isCallOffered && dispatchPhone && (
        <CallDispatchButton
          phoneNumber={dispatchPhone}
          variant="emergencyFilled"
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
  actions: { gap: SPACING.md, padding: SPACING.gutter, paddingTop: SPACING.sm },
  buttonRow: { gap: SPACING.md },
  button: { minHeight: TARGET_SIZES.tripAction, paddingHorizontal: SPACING.xs },
});
