import type { ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import type { CountEventRecord, FareType } from '@/api/types';
import { UndoBar } from '@/components/UndoBar';
import { UNDO_WINDOW_MS } from '@/constants/timing';
import { useAgency, useDriverServices } from '@/context/services';

interface CountUndoBarProps {
  kinds: CountEventRecord['kind'][];
  style?: ViewStyle;
}

/** Offers to undo the last count, if it is of one of `kinds`, while that is possible. */
export function CountUndoBar({ kinds, style }: CountUndoBarProps) {
  const { counts } = useDriverServices();
  const { fareTypes } = useAgency();
  const event = useStore(counts.store, (state) => state.undoableCount);
  if (!event || !kinds.includes(event.kind)) return null;

  return (
    <UndoBar
      key={event.id}
      message={describeCount(event, fareTypes)}
      durationMs={UNDO_WINDOW_MS}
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
