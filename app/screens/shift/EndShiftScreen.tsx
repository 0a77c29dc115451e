import { useCallback } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { RootScreenProps } from '@/app/routes';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { ScreenFrame } from '@/components/ScreenFrame';
import { Skeleton } from '@/components/Skeleton';
import { StatusChip } from '@/components/StatusChip';
import { SwipeToConfirm } from '@/components/SwipeToConfirm';
import { presentSaveFailure, presentToast } from '@/components/ToastLayer';
import { TEXT_SCALES } from '@/constants/theme';
import { useAgency, useDriverServices, usePlatform } from '@/context/services';
import { useNowMs } from '@/hooks/useNowMs';
import { useOpenShift } from '@/hooks/useOpenShift';
import { useShiftSummary } from '@/hooks/useShiftSummary';
import { formatDuration, formatTimeRange, MINUTE_MS } from '@/utils/time';

import { FareTotals, ShiftFigures } from './ShiftTotals';

export function EndShiftScreen({ navigation }: RootScreenProps<'EndShift'>) {
  const { shift: shiftService } = useDriverServices();
  const { haptics } = usePlatform();
  const { timezone } = useAgency();
  const { id, vehicle, block, startedAt } = useOpenShift();
  const summary = useShiftSummary(id);
  const nowMs = useNowMs(MINUTE_MS);

  const endShift = useCallback(async () => {
    const result = await shiftService.endShift();
    if (result === 'not_saved') return presentSaveFailure('The shift did not end');
    if (result === 'inspection_required') return navigation.replace('Inspection', { kind: 'post' });
    haptics.playSuccess();
    presentToast({
      icon: 'check-circle-outline',
      tone: 'success',
      title: 'Shift ended',
      detail: 'Location sharing has stopped.',
    });
  }, [shiftService, haptics, navigation]);

  const facts = [
    `Bus ${vehicle.fleetNumber}`,
    block?.name,
    formatTimeRange(startedAt, nowMs, timezone),
  ];
  const intro = (
    <>
      <View>
        <AppText variant="headline" role="heading" maxScale={1}>
          {formatDuration(nowMs - Date.parse(startedAt))} on duty
        </AppText>
        <AppText color="textSecondary" maxScale={TEXT_SCALES.large}>
          {facts.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {summary ? (
        <ShiftFigures summary={summary} />
      ) : (
        <Skeleton label="Loading totals" heights={[88]} />
      )}
    </>
  );
  return (
    <ScreenFrame
      intro={intro}
      title="End shift"
      onBack={() => navigation.goBack()}
      footer={
        <>
          <AppText variant="caption" color="textSecondary" align="center" maxScale={1}>
            Location sharing stops when you end the shift.
          </AppText>
          <SwipeToConfirm label="Swipe to end shift" onConfirm={endShift} />
        </>
      }
    >
      {summary ? (
        <FareTotals summary={summary} />
      ) : (
        <Skeleton label="Loading fares" heights={[190]} />
      )}
      <Card>
        <DetailRow icon="clipboard-check-outline" label="Post-trip inspection">
          <InspectionChip />
        </DetailRow>
        <UploadRow />
      </Card>
    </ScreenFrame>
  );
}

function InspectionChip() {
  const inspection = useStore(useDriverServices().inspections.store, (state) => state.post);
  if (!inspection) return <StatusChip label="Not done" tone="warning" />;
  if (!inspection.passed) return <StatusChip label="Failed" tone="error" />;
  const hasDefects = inspection.results.some(({ result }) => result === 'fail');
  return hasDefects ? (
    <StatusChip label="Defects noted" tone="warning" />
  ) : (
    <StatusChip label="Passed" tone="success" />
  );
}

function UploadRow() {
  const { isOnline, waitingItemCount, groups } = useStore(useDriverServices().sync.store);
  if (groups.some((group) => group.rejectionReason !== null)) {
    return (
      <DetailRow icon="cloud-alert" label="Shift records" detail="Settings shows the reason.">
        <StatusChip label="Not accepted" tone="error" />
      </DetailRow>
    );
  }
  // While online, the newest position is always a few seconds from its upload.
  if (waitingItemCount > 0 || (!isOnline && groups.length > 0)) {
    return (
      <DetailRow
        icon="cloud-upload-outline"
        label="Shift records"
        detail="They keep sending after the shift ends."
      >
        <StatusChip
          label={waitingItemCount > 0 ? `${waitingItemCount} waiting` : 'Waiting'}
          tone="warning"
        />
      </DetailRow>
    );
  }
  return (
    <DetailRow icon="cloud-check-outline" label="Shift records">
      <StatusChip label="All sent" tone="success" />
    </DetailRow>
  );
}
