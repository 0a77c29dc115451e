import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { TimedFill } from '@/components/TimedFill';
import { RADII } from '@/constants/theme';
import type { Haptics } from '@/context/platform';
import { useAppTheme } from '@/context/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { SosPrompt } from './SosPrompt';
import { SOS_HOLD_MS, useSosGesture } from './useSosGesture';

/** How far a finger may slide off the button, in dp, without ending the hold. */
const PRESS_RETENTION = 80;

interface SosControlProps {
  haptics: Haptics;
  /** While an alert is open, one tap calls `onTrigger`. */
  isAlertOpen: boolean;
  onTrigger(): void;
}

/** The SOS button in the top right corner, with its hold and confirmation prompts. */
export function SosControl({ haptics, isAlertOpen, onTrigger }: SosControlProps) {
  const { colors } = useAppTheme();
  const { sosFrame, isTablet } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const { phase, pressHandlers, triggerAlert, dismissConfirmation } = useSosGesture(
    haptics,
    onTrigger,
  );
  const frame = {
    ...sosFrame,
    top: insets.top + sosFrame.top,
    right: insets.right + sosFrame.right,
  };

  return (
    <View style={styles.overlay}>
      <Pressable
        role="button"
        aria-label="SOS"
        accessibilityHint={
          isAlertOpen
            ? 'Shows the open alert'
            : 'Activate twice to send an emergency alert to dispatch'
        }
        pressRetentionOffset={PRESS_RETENTION}
        {...(isAlertOpen ? { onPress: onTrigger } : pressHandlers)}
        style={({ pressed }) => [
          styles.button,
          frame,
          { backgroundColor: pressed ? colors.emergency : colors.sos },
        ]}
      >
        {phase === 'holding' && (
          <TimedFill kind="progress" durationMs={SOS_HOLD_MS} color="emergencyHeld" />
        )}
        <AppText
          variant={isTablet ? 'title' : 'subtitle'}
          weight="bold"
          color="onEmergency"
          maxScale={1}
          selectable={false}
        >
          SOS
        </AppText>
      </Pressable>
      {phase !== 'idle' && (
        <SosPrompt
          phase={phase}
          right={frame.right}
          onConfirm={triggerAlert}
          onDismiss={dismissConfirmation}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  button: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.large,
    overflow: 'hidden',
  },
});
