import { useStore } from 'zustand';

import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { useDriverServices } from '@/context/services';
import type { ActiveRun } from '@/services/trip/tripRun';
import { formatCount } from '@/utils/text';

interface EndTripSheetProps {
  run: ActiveRun;
  isOpen: boolean;
  onClose(): void;
}

/** Confirms the end of a free run, or of a trip that has not reached its last stop. */
export function EndTripSheet({ run, isOpen, onClose }: EndTripSheetProps) {
  const { trip } = useDriverServices();
  const remainingStopCount = useStore(
    trip.store,
    ({ tracker }) =>
      tracker?.stopVisits.filter((visit) => (visit.arrivedAtMs ?? visit.departedAtMs) === null)
        .length ?? 0,
  );
  const isEarly = run.trip !== null && remainingStopCount > 0;

  function endTrip() {
    onClose();
    void trip.endTrip();
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      title={isEarly ? 'End this trip early?' : 'End this trip?'}
      message={
        isEarly
          ? `${formatCount(remainingStopCount, 'stop')} left. Dispatch will see that the trip ended early. Your counts are kept.`
          : 'Your counts are kept.'
      }
      confirmLabel={isEarly ? 'End trip early' : 'End trip'}
      cancelLabel="Keep driving"
      isDestructive={isEarly}
      onConfirm={endTrip}
    />
  );
}
