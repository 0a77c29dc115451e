import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { EmptyState } from '@/components/EmptyState';
import { LoadError } from '@/components/LoadError';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SectionHeading } from '@/components/SectionHeading';
import { Skeleton } from '@/components/Skeleton';
import { SPACING } from '@/constants/theme';
import { useDriverServices } from '@/context/services';
import { useNowMs } from '@/hooks/useNowMs';
import { useOpenShift } from '@/hooks/useOpenShift';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { LocationAccess } from '@/services/location/locationSource';
import { SECOND_MS } from '@/utils/time';

import { NextStepCard } from './NextStepCard';
import { createTripList } from './tripList';
import { TripRow } from './TripRow';
import { useTripActions, type TripActions } from './useTripActions';

const CLOCK_INTERVAL_MS = 10 * SECOND_MS;

function describeTracking(access: LocationAccess | null): string {
  if (access === 'foreground') return 'Tracking limited';
  return access === null || access === 'always' ? 'Tracking on' : 'Tracking off';
}

export function TripListScreen() {
  const { schedule, trip, inspections, location } = useDriverServices();
  const { vehicle, block } = useOpenShift();
  const { isLandscape, isTablet } = useWindowLayout();
  const trips = useStore(schedule.store, (state) => state.trips);
  const runs = useStore(trip.store, (state) => state.runs);
  const isLocked = useStore(inspections.store, (state) => state.tripBlocker !== null);
  const access = useStore(location.store, (state) => state.access);
  const nowMs = useNowMs(CLOCK_INTERVAL_MS);
  const actions = useTripActions();
  const [isShowingEarlier, setIsShowingEarlier] = useState(false);

  const tripList = createTripList({
    trips,
    runs,
    blockKind: block?.kind ?? 'vehicle',
    nowMs,
    isLocked,
  });
  const { rows, currentRows, doneCount } = tripList;
  const earlierCount = rows.length - currentRows.length;
  const earlierAction = {
    label: isShowingEarlier ? 'Hide earlier' : `${earlierCount} earlier`,
    onPress: () => setIsShowingEarlier(!isShowingEarlier),
  };

  const nextStepCard = <NextStepCard tripList={tripList} nowMs={nowMs} actions={actions} />;
  const shiftButtons = <ShiftButtons actions={actions} />;
  const hasButtonsUnderCard = isLandscape && isTablet;
  const listHeader = (
    <>
      {!isLandscape && nextStepCard}
      {trips.length > 0 && (
        <SectionHeading
          title={block?.kind === 'route' ? 'Today' : `Today · ${doneCount} of ${trips.length} done`}
          action={earlierCount > 0 ? earlierAction : undefined}
        />
      )}
    </>
  );

  function renderListFooter() {
    if (block) return <ScheduleFooter onChangeBlock={actions.openBlockList} />;
    // In portrait, the card above the list already says that there is no block.
    if (!isLandscape) return null;
    return <EmptyState icon="calendar-blank-outline" tone="neutral" title="No scheduled trips" />;
  }

  return (
    <ScreenFrame
      title={block?.name ?? 'Trips'}
      subtitle={`Bus ${vehicle.fleetNumber} · ${describeTracking(access)}`}
      isScrollable={false}
      intro={
        isLandscape && (
          <>
            {nextStepCard}
            {hasButtonsUnderCard && shiftButtons}
          </>
        )
      }
      footer={!hasButtonsUnderCard && shiftButtons}
    >
      <FlashList
        data={isShowingEarlier ? rows : currentRows}
        keyExtractor={(row) => row.trip.id}
        renderItem={({ item }) => (
          <TripRow {...item} isLocked={isLocked} onPress={() => actions.selectRow(item)} />
        )}
        ListHeaderComponent={listHeader}
        ListFooterComponent={renderListFooter()}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={isLandscape ? styles.sideList : styles.list}
      />
      {actions.sheetProps && <ConfirmationSheet {...actions.sheetProps} />}
    </ScreenFrame>
  );
}

/** The list's loading, error and empty states, and the way to another block. */
function ScheduleFooter({ onChangeBlock }: { onChangeBlock(): void }) {
  const { schedule } = useDriverServices();
  const { trips, status } = useStore(schedule.store);
  const isEmpty = trips.length === 0;
  return (
    <View style={styles.scheduleFooter}>
      {isEmpty && status === 'loading' && (
        <Skeleton label="Loading trips" heights={[52, 52, 52, 52]} />
      )}
      {isEmpty && status === 'failed' && (
        <LoadError subject="trips" onRetry={schedule.refreshTrips} />
      )}
      {isEmpty && status === 'ready' && (
        <EmptyState
          icon="calendar-blank-outline"
          title="No trips in this block"
          detail="Choose another block, or drive a free run."
        />
      )}
      <Button label="Change block" variant="text" isCompact onPress={onChangeBlock} />
    </View>
  );
}

function ShiftButtons({ actions }: { actions: TripActions }) {
  return (
    <View style={styles.buttons}>
      <Button
        label="Free run"
        icon="map-marker-distance"
        variant="outlined"
        onPress={() => actions.startTrip(null)}
        style={styles.button}
      />
      <Button
        label="End shift"
        icon="exit-to-app"
        variant="outlined"
        onPress={actions.beginShiftEnd}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACING.gutter },
  sideList: { paddingHorizontal: SPACING.gutter },
  scheduleFooter: { gap: SPACING.sm, paddingTop: SPACING.md },
  buttons: { flexDirection: 'row', gap: SPACING.md },
  button: { flex: 1, paddingHorizontal: SPACING.xs },
});
