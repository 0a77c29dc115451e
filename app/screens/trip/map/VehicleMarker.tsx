import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { MapColors } from './mapColors';

const MARKER_SIZE = 48;

interface VehicleMarkerProps {
  x: number;
  y: number;
  colors: MapColors;
}

/** Stays still while the map moves under it, so it is smooth without an update per frame. */
export const VehicleMarker = memo(function VehicleMarker({ x, y, colors }: VehicleMarkerProps) {
  const position = { left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE / 2 };
  return (
    <View
      accessible
      role="img"
      aria-label="Your bus"
      style={[styles.marker, position, { backgroundColor: colors.marker }]}
    >
      <Svg width={MARKER_SIZE} height={MARKER_SIZE} viewBox="0 0 48 48">
        <Path
          d="M24 9L34 35L24 29.5L14 35Z"
          fill={colors.vehicle}
          stroke={colors.vehicle}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    borderRadius: MARKER_SIZE / 2,
    boxShadow: '0 3px 8px rgba(0, 0, 0, 0.35)',
    // Lies flat on the pitched map.
    transform: [{ scaleY: 0.88 }],
    pointerEvents: 'none',
  },
});
