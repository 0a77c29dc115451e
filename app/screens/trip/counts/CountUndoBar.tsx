import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import type { CountEventRecord, FareType } from '@/api/types';
import { UndoBar } from '@/components/UndoBar';
import { UNDO_WINDOW_MS } from '@/constants/timing';
import { useAgency, useDriverServices, useServices } from '@/context/services';

interface CountUndoBarProps {
  kinds: CountEventRecord['kind'][];
  style?: ViewStyle;
}

/** Offers to undo the last count, if it is of one of `kinds`, while that is possible. */
export function CountUndoBar({ kinds, style }: CountUndoBarProps) {
  const event = useStore(useDriverServices().counts.store, (state) => state.undoableCount);
  if (!event || !kinds.includes(event.kind)) return null;
  return <EventUndoBar key={event.id} event={event} style={style} />;
}

function EventUndoBar({ event, style }: { event: CountEventRecord; style?: ViewStyle }) {
  const { counts } = useDriverServices();
  const { fareTypes } = useAgency();
  const { getNowMs } = useServices();
  // A fare's bar mounts again when its sheet closes, part of the way through the undo window.
  const [remainingMs] = useState(() => Date.parse(event.recordedAt) + UNDO_WINDOW_MS - getNowMs());

  return (
    <UndoBar
      message={describeCount(event, fareTypes)}
      durationMs={Math.max(0, remainingMs)}
      onUndo={counts.undoLastCount}
      style={style}
    />
  );
}

function describeCount({ kind, fareCode }: CountEventRecord, fareTypes: FareType[]): string {
  if (kind === 'board') return '1 boarded';
  if (kind === 'alight') return '1 alighted';
  return `${fareTypes.find(({ code }) => code === fareCode)?.label ?? fareCode} fare added`;
}
