import { memo, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SPACING, TARGET_SIZES } from '@/constants/theme';
import { useDriverServices, usePlatform } from '@/context/services';
import { useAppTheme } from '@/context/theme';
import type { ActiveRun } from '@/services/trip/tripRun';

import { MAP_COLORS } from './mapColors';
import { MapControls, RecenterButton } from './MapControls';
import { MapScene } from './MapScene';
import { SpeedIndicator } from './SpeedIndicator';
import { useCameraMode } from './useCameraMode';

/** The strip along the map's bottom edge that holds the renderer's logo and the data credit. */
const MAP_LOGO_HEIGHT = 32;

interface TripMapProps {
  run: ActiveRun;
  /** The edges that are outside the safe area or under the stop panel, in dp. */
  insetTop?: number;
  insetLeft?: number;
  insetBottom: number;
  /** How far a floating turn banner reaches down the map. The overview stays below it. */
  bannerBottom?: number;
}

export const TripMap = memo(function TripMap(props: TripMapProps) {
  const { run, insetTop = 0, insetLeft = 0, insetBottom, bannerBottom = 0 } = props;
  const { MapCanvas } = usePlatform();
  const baseMapUri = useStore(useDriverServices().baseMap.store, (state) => state.uri);
  const backgroundColor = MAP_COLORS[useAppTheme().name].land;
  const [cameraMode, selectCameraMode] = useCameraMode();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);

  const [hasCanvasFailed, setHasCanvasFailed] = useState(false);

  const viewport = useMemo(() => {
    const right = TARGET_SIZES.minimum;
    const insets = { top: bannerBottom, right, bottom: insetBottom, left: insetLeft };
    return layout && { width: layout.width, height: layout.height, insets };
  }, [layout, bannerBottom, insetBottom, insetLeft]);
  const isOverview = cameraMode === 'overview';
  const hasMap = MapCanvas !== null && !hasCanvasFailed;

  return (
    <View
      testID="trip-map"
      style={[styles.map, { backgroundColor }]}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setLayout(nativeEvent.layout)}
    >
      {!hasMap && <MapUnavailable top={bannerBottom} bottom={insetBottom} />}
      {hasMap && viewport && (
        // The key remounts the canvas, whose URI sources are fixed while it is mounted.
        <ErrorBoundary key={baseMapUri} fallback={null} onError={() => setHasCanvasFailed(true)}>
          <MapScene
            MapCanvas={MapCanvas}
            run={run}
            baseMapUri={baseMapUri}
            viewport={viewport}
            cameraMode={cameraMode}
            onGesture={() => selectCameraMode('manual')}
          />
          <AppText
            variant="small"
            weight="regular"
            color="textSecondary"
            maxScale={0.85}
            style={[styles.credit, { bottom: insetBottom + SPACING.xs, backgroundColor }]}
          >
            {baseMapUri ? '© OpenStreetMap' : 'No street map'}
          </AppText>
        </ErrorBoundary>
      )}
      <View style={[styles.overlay, { top: insetTop, left: insetLeft, bottom: insetBottom }]}>
        <MapControls
          isOverview={isOverview}
          onToggleOverview={
            hasMap && run.route
              ? () => selectCameraMode(isOverview ? 'follow' : 'overview')
              : undefined
          }
        />
        <View style={styles.bottomLeft}>
          {cameraMode === 'follow' ? (
            <SpeedIndicator />
          ) : (
            <RecenterButton onPress={() => selectCameraMode('follow')} />
          )}
        </View>
      </View>
    </View>
  );
});

function MapUnavailable(insets: { top: number; bottom: number }) {
  return (
    <View style={[styles.unavailable, insets]}>
      <Icon name="map-marker-off-outline" size={32} color="textSecondary" />
      <AppText weight="semibold" color="textSecondary">
        Map unavailable
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  overlay: { position: 'absolute', right: 0, pointerEvents: 'box-none' },
  bottomLeft: { position: 'absolute', left: SPACING.md, bottom: MAP_LOGO_HEIGHT },
  credit: {
    position: 'absolute',
    right: SPACING.md,
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
    pointerEvents: 'none',
  },
  unavailable: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
