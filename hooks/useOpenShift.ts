import { useStore } from 'zustand';

import { useDriverServices } from '@/context/services';
import type { Shift } from '@/services/shift/shiftRecord';

/** For the screens of the shift navigator, which unmounts in the render that ends the shift. */
export function useOpenShift(): Shift {
  const shift = useStore(useDriverServices().shift.store, (state) => state.shift);
  if (!shift) throw new Error('useOpenShift was called with no open shift.');
  return shift;
}
