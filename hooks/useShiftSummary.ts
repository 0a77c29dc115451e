import { useEffect, useState } from 'react';

import { useDriverServices } from '@/context/services';
import { readShiftSummary, type ShiftSummary } from '@/services/shift/shiftSummary';

/** Returns null while the summary is being computed. */
export function useShiftSummary(shiftId: string): ShiftSummary | null {
  const { database } = useDriverServices().scope;
  const [summary, setSummary] = useState<ShiftSummary | null>(null);
  useEffect(() => {
    void readShiftSummary(database, shiftId).then(setSummary);
  }, [database, shiftId]);
  return summary;
}
