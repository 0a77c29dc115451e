import { useStore } from 'zustand';

import { UndoBar } from '@/components/UndoBar';
import { UNDO_WINDOW_MS } from '@/constants/timing';
import { useDriverServices } from '@/context/services';
import type { StopTap } from '@/services/trip/trip';

/** Offers to undo a tapped arrival, departure or skip, while that is possible. */
export function StopUndoBar() {
  const { trip } = useDriverServices();
  const tap = useStore(trip.store, (state) => state.undoableTap);
  const stopTimes = useStore(trip.store, (state) => state.run?.trip?.stopTimes);
  const stop = tap && stopTimes?.[tap.stopIndex];
  if (!tap || !stop) return null;

  return (
    <UndoBar
      key={`${tap.kind}-${tap.stopIndex}`}
      message={`${describeTap(tap)} ${stop.name}`}
      durationMs={UNDO_WINDOW_MS}
      onUndo={trip.undoStopTap}
    />
  );
}

function describeTap({ kind, stopIndex, previousState }: StopTap): string {
  if (kind === 'arrival') return 'Arrived at';
  return previousState.stopVisits[stopIndex]?.arrivedAtMs === null ? 'Skipped' : 'Departed';
}
