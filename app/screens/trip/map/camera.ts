import type { MapCamera } from '@/context/mapCanvas';
import { clampValue, getDistanceM, interpolateValue, type LatLon } from '@/utils/geometry';

import { FIX_INTERVAL_MS, type VehiclePose } from './vehiclePose';

const PITCH_DEGREES = 48;
const VEHICLE_HEIGHT_RATIO = 0.8;
/** Keeps the vehicle marker clear of the bottom edge on a small map. */
const MIN_VEHICLE_BOTTOM = 44;

/** The equator's length divided by the 512 dp that it spans at zoom 0. */
const METERS_PER_DP_AT_ZOOM_0 = 78_271.517;
const CLOSE_METERS_PER_DP = 0.6;
const FAR_METERS_PER_DP = 1.6;
const FAR_SPEED_MPS = 25;
/** A taller map is magnified, because a tablet is mounted further from the driver. */
const PHONE_MAP_HEIGHT = 500;
const MAX_MAGNIFICATION = 1.5;
/** The camera closes in between these distances from a turn. */
const TURN_APPROACH_M = { start: 250, end: 60 };

const OVERVIEW_DURATION_MS = 500;
const OVERVIEW_MARGIN = 32;

/** The canvas's size and the parts of it that other views cover, in dp. */
export interface MapViewport {
  width: number;
  height: number;
  insets: MapCamera['padding'];
}

export function getMetersPerDp(zoom: number, lat: number): number {
  return (METERS_PER_DP_AT_ZOOM_0 * Math.cos((lat * Math.PI) / 180)) / 2 ** zoom;
}

function getZoomForScale(metersPerDp: number, lat: number): number {
  return Math.log2(getMetersPerDp(0, lat) / metersPerDp);
}

/** Where the follow camera holds the vehicle, in dp from the top of the canvas. */
export function getVehicleTop({ height, insets }: MapViewport): number {
  const visibleHeight = height - insets.bottom;
  return Math.min(visibleHeight * VEHICLE_HEIGHT_RATIO, visibleHeight - MIN_VEHICLE_BOTTOM);
}

interface FollowTarget {
  pose: VehiclePose;
  speedMps: number;
  /** Null without guidance. */
  distanceToTurnM: number | null;
}

export function createFollowCamera(target: FollowTarget, viewport: MapViewport): MapCamera {
  const { pose, speedMps, distanceToTurnM } = target;
  const speedRatio = clampValue(speedMps / FAR_SPEED_MPS, 0, 1);
  const { start, end } = TURN_APPROACH_M;
  const turnRatio = clampValue(((distanceToTurnM ?? start) - end) / (start - end), 0, 1);
  const scale = interpolateValue(CLOSE_METERS_PER_DP, FAR_METERS_PER_DP, speedRatio * turnRatio);
  const magnification = clampValue(viewport.height / PHONE_MAP_HEIGHT, 1, MAX_MAGNIFICATION);
  const centerOffset = 2 * getVehicleTop(viewport) - viewport.height;

  return {
    center: [pose.point[1], pose.point[0]],
    zoom: getZoomForScale(scale / magnification, pose.point[0]),
    bearing: pose.bearing,
    pitch: PITCH_DEGREES,
    padding: {
      top: Math.max(0, centerOffset),
      bottom: Math.max(0, -centerOffset),
      left: 0,
      right: 0,
    },
    durationMs: FIX_INTERVAL_MS,
  };
}

/** Returns a flat, north-up camera that shows all of `points`, which must not be empty. */
export function createOverviewCamera(points: readonly LatLon[], viewport: MapViewport): MapCamera {
  const bounds = { south: Infinity, north: -Infinity, west: Infinity, east: -Infinity };
  for (const [lat, lon] of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
  }
  const lat = (bounds.south + bounds.north) / 2;
  const lon = (bounds.west + bounds.east) / 2;
  const { width, height, insets } = viewport;
  const innerWidth = Math.max(1, width - insets.left - insets.right - 2 * OVERVIEW_MARGIN);
  const innerHeight = Math.max(1, height - insets.top - insets.bottom - 2 * OVERVIEW_MARGIN);
  const scale = Math.max(
    CLOSE_METERS_PER_DP,
    getDistanceM([lat, bounds.west], [lat, bounds.east]) / innerWidth,
    getDistanceM([bounds.south, lon], [bounds.north, lon]) / innerHeight,
  );

  return {
    center: [lon, lat],
    zoom: getZoomForScale(scale, lat),
    bearing: 0,
    pitch: 0,
    padding: insets,
    durationMs: OVERVIEW_DURATION_MS,
  };
}
