import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { TimedFill } from '@/components/TimedFill';
import { RADII, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/context/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useOverlayTop } from '@/hooks/useOverlayTop';
import { SECOND_MS } from '@/utils/time';

import { SOS_CONFIRM_MS, SOS_HOLD_MS, type SosPhase } from './useSosGesture';

const MAX_WIDTH = 420;

interface ConfirmationProps {
  onConfirm(): void;
  onDismiss(): void;
}

interface SosPromptProps extends ConfirmationProps {
  phase: Exclude<SosPhase, 'idle'>;
  /** The offset from the window's right edge. */
  right: number;
}

/** The card under the SOS button. It repeats the hold's progress, which the finger hides. */
export function SosPrompt({ phase, right, ...confirmationProps }: SosPromptProps) {
  const { colors } = useAppTheme();
  const top = useOverlayTop();
  const width = Math.min(MAX_WIDTH, useWindowDimensions().width - 2 * right);
  return (
    <View
      role="alert"
      style={[styles.card, { top, right, width, backgroundColor: colors.emergency }]}
    >
      {phase === 'holding' ? (
        <>
          <TimedFill kind="progress" durationMs={SOS_HOLD_MS} color="emergencyHeld" />
          <PromptTitle text="Keep holding to send" />
        </>
      ) : (
        <Confirmation {...confirmationProps} />
      )}
    </View>
  );
}

function PromptTitle({ text, secondsLeft }: { text: string; secondsLeft?: number }) {
  useAnnouncement(text);
  return (
    <View style={styles.row}>
      <Icon name="alarm-light" size={28} color="onEmergency" />
      <AppText variant="subtitle" weight="bold" color="onEmergency" style={styles.fill}>
        {text}
      </AppText>
      {secondsLeft !== undefined && (
        <AppText variant="subtitle" color="onEmergency" isNumeric aria-hidden>
          {secondsLeft} s
        </AppText>
      )}
    </View>
  );
}

function Confirmation({ onConfirm, onDismiss }: ConfirmationProps) {
  const [secondsLeft, setSecondsLeft] = useState(SOS_CONFIRM_MS / SECOND_MS);
  useEffect(() => {
    const timer = setInterval(() => setSecondsLeft((seconds) => seconds - 1), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  return (
    <>
      <PromptTitle text="Send emergency alert?" secondsLeft={secondsLeft} />
      <View style={styles.row}>
        <Button label="Cancel" variant="emergencyTonal" onPress={onDismiss} style={styles.cancel} />
        <Button
          label="Send alert"
          variant="emergencyFilled"
          onPress={onConfirm}
          style={styles.confirm}
        />
      </View>
      <TimedFill kind="countdown" durationMs={SOS_CONFIRM_MS} color="onEmergency" />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    gap: SPACING.md,
    padding: SPACING.gutter,
    borderRadius: RADII.large,
    overflow: 'hidden',
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.35)',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
  cancel: { flex: 2 },
  confirm: { flex: 3 },
});
