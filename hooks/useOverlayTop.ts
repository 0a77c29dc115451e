import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useScreenChrome } from '@/context/screenChrome';

import { useWindowLayout } from './useWindowLayout';

/** Returns the top offset of a floating card: just under the top bar or the turn banner. */
export function useOverlayTop(): number {
  const { reservedTop } = useScreenChrome();
  const { topBarHeight } = useWindowLayout();
  const insets = useSafeAreaInsets();
  return Math.max(reservedTop, insets.top + topBarHeight) + SPACING.sm;
}
