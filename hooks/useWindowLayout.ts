import { useWindowDimensions } from 'react-native';

const TABLET_MIN_SIDE = 600;
const SHORT_WINDOW_MAX_HEIGHT = 480;

const PHONE_SOS_FRAME = { width: 64, height: 56, top: 4, right: 12 };
const TABLET_SOS_FRAME = { width: 96, height: 72, top: 12, right: 16 };

export function useWindowLayout() {
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;
  const sosFrame = isTablet ? TABLET_SOS_FRAME : PHONE_SOS_FRAME;
  return {
    isTablet,
    isLandscape: width > height,
    /** A phone in landscape. */
    isShort: height <= SHORT_WINDOW_MAX_HEIGHT,
    /** The SOS button's size and its offsets from the top right corner of the safe area. */
    sosFrame,
    topBarHeight: sosFrame.height + 2 * sosFrame.top,
  };
}
