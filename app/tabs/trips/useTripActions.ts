import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps } from 'react';

import type { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { presentSaveFailure, presentToast } from '@/components/ToastLayer';
import { useDriverServices } from '@/context/services';

import type { TripListRow } from './tripList';

type SheetProps = ComponentProps<typeof ConfirmationSheet>;
type Prompt = Omit<SheetProps, 'isOpen' | 'onClose'>;

/** What the trip list's buttons do, and the sheet that asks or explains when one cannot proceed. */
export function useTripActions() {
  const navigation = useNavigation();
  const { trip, shift, inspections } = useDriverServices();
  const [prompt, setPrompt] = useState<Prompt | null>(null);

  const openTrip = () => navigation.navigate('TripRun');
  const openPreTripInspection = () => navigation.navigate('Inspection', { kind: 'pre' });
  const openOutOfService = () => navigation.navigate('OutOfService');

  function promptToEndTrip(message: string) {
    setPrompt({
      title: 'A trip is running',
      message,
      confirmLabel: 'Return to trip',
      onConfirm: openTrip,
    });
  }

  /** Starts a free run for null. */
  async function startTrip(tripId: string | null) {
    switch (await trip.startTrip(tripId)) {
      case 'started':
        return openTrip();
      case 'vehicle_locked':
        return openOutOfService();
      case 'inspection_required':
        return setPrompt({
          title: 'Inspect the bus first',
          message: 'A trip can’t start until you submit the pre-trip inspection.',
          confirmLabel: 'Start inspection',
          cancelLabel: 'Not now',
          onConfirm: openPreTripInspection,
        });
      case 'another_trip_running':
        return promptToEndTrip('End it before you start another.');
      case 'trip_unavailable':
        return presentToast({
          icon: 'cloud-off-outline',
          tone: 'warning',
          title: 'This trip isn’t on this device',
          detail: 'Connect to download it, or use Free run.',
        });
      case 'not_saved':
        return presentSaveFailure('The trip did not start');
    }
  }

  function selectRow(row: TripListRow) {
    const isRepeat = row.status === 'completed' && !inspections.store.getState().tripBlocker;
    if (!isRepeat) return void startTrip(row.trip.id);
    setPrompt({
      title: 'Run this trip again?',
      message: `You already completed this trip to ${row.trip.headsign}.`,
      confirmLabel: 'Run again',
      onConfirm: () => startTrip(row.trip.id),
    });
  }

  function beginShiftEnd() {
    if (trip.store.getState().run) promptToEndTrip('End it before you end your shift.');
    else if (shift.getShift()?.status === 'post_trip') navigation.navigate('EndShift');
    else navigation.navigate('Inspection', { kind: 'post' });
  }

  const sheetProps: SheetProps | null = prompt && {
    ...prompt,
    isOpen: true,
    onClose: () => setPrompt(null),
    onConfirm() {
      setPrompt(null);
      prompt.onConfirm();
    },
  };

  return {
    sheetProps,
    startTrip,
    selectRow,
    beginShiftEnd,
    openTrip,
    openPreTripInspection,
    openOutOfService,
    openBlockList: () => navigation.navigate('BlockList'),
  };
}

export type TripActions = ReturnType<typeof useTripActions>;
