import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { COLORS } from '@/constants/theme';

const { accent, gradientEnd, banner, onBanner } = COLORS.day;

/** An R drawn as a route between two stops. */
export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 88 88" aria-hidden>
      <Defs>
        <LinearGradient id="logoFill" x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={accent} />
          <Stop offset="1" stopColor={gradientEnd} />
        </LinearGradient>
      </Defs>
      <Rect width={88} height={88} rx={22} fill="url(#logoFill)" />
      <Path
        d="M29 66V22h19a13 13 0 0 1 0 26h-5l17 18"
        fill="none"
        stroke={onBanner}
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={29} cy={66} r={6} fill={banner} stroke={onBanner} strokeWidth={4} />
      <Circle cx={60} cy={66} r={6} fill={banner} stroke={onBanner} strokeWidth={4} />
    </Svg>
  );
}
