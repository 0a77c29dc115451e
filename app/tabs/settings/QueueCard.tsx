import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import type { IconName } from '@/components/Icon';
import { StatusChip } from '@/components/StatusChip';
import { useDriverServices } from '@/context/services';
import { useNowMs } from '@/hooks/useNowMs';
import type { QueuedType, QueueGroup } from '@/services/sync/queueSummary';
import { formatDuration, MINUTE_MS, SECOND_MS } from '@/utils/time';

/** In the order shown. */
const QUEUED_TYPES: Record<QueuedType, { label: string; icon: IconName }> = {
  alert: { label: 'Emergency alerts', icon: 'alarm-light-outline' },
  message: { label: 'Messages', icon: 'message-text-outline' },
  incident: { label: 'Incident reports', icon: 'clipboard-alert-outline' },
  inspection: { label: 'Inspections', icon: 'clipboard-check-outline' },
  photo: { label: 'Photos', icon: 'image-outline' },
  shift: { label: 'Shift updates', icon: 'badge-account-horizontal-outline' },
  trip_run: { label: 'Trip updates', icon: 'sign-direction' },
  count_event: { label: 'Counts', icon: 'account-multiple-outline' },
  stop_event: { label: 'Stop times', icon: 'bus-stop' },
  message_read: { label: 'Read receipts', icon: 'check-all' },
  position: { label: 'Positions', icon: 'map-marker-outline' },
};

export function QueueCard() {
  const { sync } = useDriverServices();
  const groups = useStore(sync.store, (state) => state.groups);
  const retryAtMs = useStore(sync.store, (state) => state.retryAtMs);
  const isOnline = useStore(sync.store, (state) => state.isOnline);
  const [isRetrying, setRetrying] = useState(false);

  async function retryNow() {
    setRetrying(true);
    await sync.retryAll();
    setRetrying(false);
  }

  // Online, a sample waits a few seconds for the next batch; listing it would only flicker.
  const isRoutine = (group: QueueGroup) =>
    group.type === 'position' && group.rejectionReason === null && isOnline && retryAtMs === null;
  const shownGroups = Object.keys(QUEUED_TYPES).flatMap((type) =>
    groups.filter((group) => group.type === type && !isRoutine(group)),
  );
  if (shownGroups.length === 0) {
    return (
      <Card>
        <DetailRow icon="cloud-check-outline" label="Nothing waiting to send">
          <StatusChip label="All sent" tone="success" />
        </DetailRow>
      </Card>
    );
  }
  return (
    <Card>
      <View style={styles.heading}>
        <AppText variant="subtitle" role="heading" style={styles.title}>
          Waiting to send
        </AppText>
        <Button
          label="Retry now"
          variant="text"
          isCompact
          isLoading={isRetrying}
          onPress={() => void retryNow()}
        />
      </View>
      {shownGroups.map((group) => (
        <QueueRow key={`${group.type} ${group.rejectionReason}`} {...group} />
      ))}
      {retryAtMs !== null && <RetryCountdown retryAtMs={retryAtMs} />}
    </Card>
  );
}

function QueueRow({ type, rowCount, rejectionReason }: QueueGroup) {
  const value = rowCount.toLocaleString('en-US');
  if (rejectionReason === null) return <DetailRow {...QUEUED_TYPES[type]} value={value} />;
  return (
    <DetailRow {...QUEUED_TYPES[type]} iconColor="error" detail={rejectionReason}>
      <StatusChip label={`${value} rejected`} tone="error" />
    </DetailRow>
  );
}

function RetryCountdown({ retryAtMs }: { retryAtMs: number }) {
  const remainingMs = retryAtMs - useNowMs(SECOND_MS);
  const remaining =
    remainingMs < MINUTE_MS
      ? `${Math.ceil(remainingMs / SECOND_MS)} s`
      : formatDuration(remainingMs);
  return (
    <AppText variant="caption" color="textSecondary" isNumeric>
      {remainingMs > 0 ? `Next try in ${remaining}` : 'Trying now…'}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', marginVertical: -10, marginRight: -12 },
  title: { flex: 1 },
});
