import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { SPACING } from '@/constants/theme';
import { useAgency } from '@/context/services';
import { useNowMs } from '@/hooks/useNowMs';
import { toInstant } from '@/utils/instant';
import { formatDuration, formatTime, MINUTE_MS, SECOND_MS } from '@/utils/time';

const STEPS_MS = [MINUTE_MS, 10 * MINUTE_MS, 60 * MINUTE_MS];

interface TimeSheetProps {
  isOpen: boolean;
  occurredAt: string;
  onChange(occurredAt: string): void;
  onClose(): void;
}

/** Steps the time back and forth: a native picker is a modal, which would block SOS. */
export function TimeSheet({ isOpen, occurredAt, onChange, onClose }: TimeSheetProps) {
  const { timezone } = useAgency();
  const nowMs = useNowMs(10 * SECOND_MS);
  const occurredAtMs = Date.parse(occurredAt);
  const ageMs = nowMs - occurredAtMs;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="When did it happen?">
      <View aria-live="polite">
        <AppText variant="display" align="center" isNumeric>
          {formatTime(occurredAt, timezone)}
        </AppText>
        <AppText color="textSecondary" align="center">
          {ageMs < MINUTE_MS ? 'Just now' : `${formatDuration(ageMs)} ago`}
        </AppText>
      </View>
      {[-1, 1].map((sign) => (
        <View key={sign} style={styles.row}>
          {STEPS_MS.map((stepMs) => (
            <Button
              key={stepMs}
              label={`${sign < 0 ? '−' : '+'}${formatDuration(stepMs)}`}
              variant="outlined"
              isCompact
              isDisabled={sign * stepMs > Math.max(0, ageMs)}
              onPress={() => onChange(toInstant(occurredAtMs + sign * stepMs))}
              style={styles.step}
            />
          ))}
        </View>
      ))}
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  step: { flex: 1, paddingHorizontal: 0 },
});
