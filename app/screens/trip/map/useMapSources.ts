import { useEffect, useMemo, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapCanvasProps } from '@/context/mapCanvas';

import {
  createFarRouteFeatures,
  createNearRouteFeatures,
  createRerouteFeatures,
  createStopFeatures,
  createTurnArrowFeatures,
  createVehicleFeatures,
  getSectionIndex,
  NO_FEATURES,
} from './mapFeatures';
import type { MapSubject } from './useMapSubject';
import { FIX_INTERVAL_MS, interpolatePose, type VehiclePose } from './vehiclePose';

const VEHICLE_FRAMES_PER_FIX = 15;

interface SourceOptions {
  baseMapUri: string | null;
  /** The zoom that ground geometry is sized for. */
  zoom: number;
  /** While the camera follows, the vehicle is a view over the map and not a source. */
  isFollowing: boolean;
}

/** Each source keeps its identity while unchanged, so that the renderer does not receive it again. */
export function useMapSources(
  { run, pose, drivenM, nextStopIndex, reroutePath, turn }: MapSubject,
  { baseMapUri, zoom, isFollowing }: SourceOptions,
): MapCanvasProps['sources'] {
  const path = run.route?.hasShape ? run.route.path : null;
  const sectionIndex = getSectionIndex(drivenM);
  const turnPath = turn?.path;
  const turnM = turn?.distanceAlongM ?? 0;
  const exitM = turnM + (turn?.lengthM ?? 0);
  const vehiclePose = useAnimatedPose(isFollowing ? null : pose);

  const farRoute = useMemo(
    () => (path ? createFarRouteFeatures(path, sectionIndex) : NO_FEATURES),
    [path, sectionIndex],
  );
  const nearRoute = useMemo(
    () => (path ? createNearRouteFeatures(path, drivenM) : NO_FEATURES),
    [path, drivenM],
  );
  const reroute = useMemo(
    () => (reroutePath ? createRerouteFeatures(reroutePath) : NO_FEATURES),
    [reroutePath],
  );
  const turnArrow = useMemo(
    () => (turnPath ? createTurnArrowFeatures(turnPath, turnM, exitM, zoom) : NO_FEATURES),
    [turnPath, turnM, exitM, zoom],
  );
  const stops = useMemo(
    () => (run.trip ? createStopFeatures(run, nextStopIndex) : NO_FEATURES),
    [run, nextStopIndex],
  );
  const vehicle = useMemo(
    () => (vehiclePose ? createVehicleFeatures(vehiclePose, zoom) : NO_FEATURES),
    [vehiclePose, zoom],
  );

  // Labels have sources of their own, so that missing glyphs cannot hold back lines and markers.
  const baseMap = baseMapUri ?? NO_FEATURES;
  const labels = { streetLabels: baseMap, stopLabels: stops };
  return { baseMap, farRoute, nearRoute, reroute, turnArrow, stops, vehicle, ...labels };
}

/** Moves from the pose on screen to `target` over one fix interval. */
function useAnimatedPose(target: VehiclePose | null): VehiclePose | null {
  const isMotionReduced = useReducedMotion();
  const [pose, setPose] = useState(target);
  const poseRef = useRef(target);
  if (pose && !target) setPose(null);

  useEffect(() => {
    if (!target || isMotionReduced) {
      poseRef.current = null;
      return;
    }
    const start = poseRef.current ?? target;
    let frameCount = 0;
    const timer = setInterval(() => {
      frameCount += 1;
      poseRef.current = interpolatePose(start, target, frameCount / VEHICLE_FRAMES_PER_FIX);
      setPose(poseRef.current);
      if (frameCount === VEHICLE_FRAMES_PER_FIX) clearInterval(timer);
    }, FIX_INTERVAL_MS / VEHICLE_FRAMES_PER_FIX);
    return () => clearInterval(timer);
  }, [target, isMotionReduced]);

  return target && (pose ?? target);
}
