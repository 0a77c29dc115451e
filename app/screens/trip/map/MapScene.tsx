import { useMemo, useState, type ComponentType } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapCamera, MapCameraMove, MapCanvasProps } from '@/context/mapCanvas';
import { useAppTheme } from '@/context/theme';
import type { ActiveRun } from '@/services/trip/tripRun';
import { toLatLon } from '@/utils/geometry';
import { roundToStep } from '@/utils/units';

import {
  createFollowCamera,
  createOverviewCamera,
  getVehicleTop,
  type MapViewport,
} from './camera';
import { MAP_COLORS } from './mapColors';
import { createMapStyle } from './mapStyle';
import type { CameraMode } from './useCameraMode';
import { useMapSources } from './useMapSources';
import { useMapSubject, type MapSubject } from './useMapSubject';
import { VehicleMarker } from './VehicleMarker';

/** Ground geometry is rebuilt when the zoom changes by this much. */
const ZOOM_STEP = 0.25;
const INITIAL_ZOOM = 16;
const SPEED_INDICATOR_CLEARANCE = 64;

interface MapSceneProps {
  MapCanvas: ComponentType<MapCanvasProps>;
  run: ActiveRun;
  baseMapUri: string | null;
  viewport: MapViewport;
  cameraMode: CameraMode;
  onGesture(): void;
}

/** Computes everything that the map draws, and hands it to the platform's renderer. */
export function MapScene(props: MapSceneProps) {
  const { MapCanvas, run, baseMapUri, viewport, cameraMode, onGesture } = props;
  const colors = MAP_COLORS[useAppTheme().name];
  const mapStyle = useMemo(() => createMapStyle(colors), [colors]);
  const subject = useMapSubject(run);
  const camera = useCamera(subject, viewport, cameraMode);
  const [manualZoom, setManualZoom] = useState(INITIAL_ZOOM);
  const zoom = roundToStep(camera?.zoom ?? manualZoom, ZOOM_STEP);
  const isFollowing = cameraMode === 'follow' && subject.pose !== null && !subject.unguidedStop;
  const sources = useMapSources(subject, { baseMapUri, zoom, isFollowing });

  function handleCameraMove(move: MapCameraMove) {
    if (move.isGesture) onGesture();
    if (move.isGesture || cameraMode === 'manual') setManualZoom(roundToStep(move.zoom, ZOOM_STEP));
  }

  return (
    <>
      <MapCanvas
        mapStyle={mapStyle}
        sources={sources}
        camera={camera}
        bottomInset={viewport.insets.bottom}
        onCameraMove={handleCameraMove}
      />
      {isFollowing && (
        <VehicleMarker x={viewport.width / 2} y={getVehicleTop(viewport)} colors={colors} />
      )}
    </>
  );
}

function useCamera(subject: MapSubject, viewport: MapViewport, mode: CameraMode): MapCamera | null {
  const { run, pose, speedMps, reroutePath, unguidedStop } = subject;
  const distanceToTurnM = subject.turn?.remainingM ?? null;
  const isMotionReduced = useReducedMotion();

  const followCamera = useMemo(() => {
    if (!pose) return null;
    // The route is usually behind a lost bus, where the pitched camera would not show it.
    if (unguidedStop) {
      const insets = { ...viewport.insets, left: viewport.insets.left + SPEED_INDICATOR_CLEARANCE };
      return createOverviewCamera([pose.point, toLatLon(unguidedStop)], { ...viewport, insets });
    }
    return createFollowCamera({ pose, speedMps, distanceToTurnM }, viewport);
  }, [pose, speedMps, distanceToTurnM, unguidedStop, viewport]);
  const overviewCamera = useMemo(() => {
    const points = [...(run.route?.path.points ?? []), ...(reroutePath?.points ?? [])];
    return points.length > 0 ? createOverviewCamera(points, viewport) : null;
  }, [run, reroutePath, viewport]);

  const camerasByMode = {
    follow: followCamera ?? overviewCamera,
    overview: overviewCamera,
    manual: null,
  };
  const camera = camerasByMode[mode];
  return useMemo(
    () => (camera && isMotionReduced ? { ...camera, durationMs: 0 } : camera),
    [camera, isMotionReduced],
  );
}
