import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { PressTarget } from '@/components/PressTarget';
import { TARGET_SIZES } from '@/constants/theme';
import { useAgency, useServices } from '@/context/services';
import type { IncidentDraft } from '@/database/documents';
import { formatDay, formatTime } from '@/utils/time';

import { TimeSheet } from './TimeSheet';

function describeLocation({ nearStopName, lat }: IncidentDraft): string {
  if (nearStopName) return `Near ${nearStopName}`;
  return lat === null ? 'No GPS position' : 'Bus position';
}

interface OccurrenceCardProps {
  draft: IncidentDraft;
  /** Without it, the time is read-only. */
  onChangeTime?(occurredAt: string): void;
}

/** When and where the incident happened. */
export function OccurrenceCard({ draft, onChangeTime }: OccurrenceCardProps) {
  const { timezone } = useAgency();
  const { getNowMs } = useServices();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const day = formatDay(draft.occurredAt, getNowMs(), timezone);
  return (
    <Card>
      <DetailRow icon="clock-outline" label={`${day}, ${formatTime(draft.occurredAt, timezone)}`}>
        {onChangeTime && (
          <PressTarget
            aria-label="Change time"
            onPress={() => setSheetOpen(true)}
            style={styles.change}
          >
            <AppText weight="semibold" color="primary">
              Change
            </AppText>
          </PressTarget>
        )}
      </DetailRow>
      <DetailRow
        icon="map-marker-outline"
        label={describeLocation(draft)}
        value={onChangeTime && draft.lat !== null ? 'Automatic' : undefined}
      />
      {onChangeTime && (
        <TimeSheet
          isOpen={isSheetOpen}
          occurredAt={draft.occurredAt}
          onChange={onChangeTime}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  change: { minHeight: TARGET_SIZES.minimum, justifyContent: 'center', marginVertical: -10 },
});
