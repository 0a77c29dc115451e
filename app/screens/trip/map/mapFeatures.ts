import type { Feature, FeatureCollection, Geometry, Position } from 'geojson';

import type { ScheduledRun } from '@/services/trip/tripRun';
import {
  getBearing,
  getPointAt,
  movePoint,
  slicePath,
  toLatLon,
  type LatLon,
  type Path,
} from '@/utils/geometry';

import { getMetersPerDp } from './camera';
import type { VehiclePose } from './vehiclePose';

/**
 * The route is drawn from two sources. The near source is the section of this length that holds the
 * vehicle, and changes with each fix. The far source is the rest, and changes once per section.
 */
const SECTION_LENGTH_M = 500;
/** A stop this close to the route is drawn on the line. */
const MAX_STOP_SNAP_M = 30;

const TURN_SHAFT_DP = { before: 42, after: 30 };
/** Outlines are `[right, forward]` offsets in dp. */
const TURN_HEAD_OUTLINE: Outline = [
  [-15, 0],
  [0, 22],
  [15, 0],
];
const CHEVRON_OUTLINE: Outline = [
  [0, 11],
  [8, -8],
  [0, -4],
  [-8, -8],
];

type Outline = [right: number, forward: number][];

export const NO_FEATURES = collectFeatures([]);

export function getSectionIndex(distanceAlongM: number): number {
  return Math.floor(distanceAlongM / SECTION_LENGTH_M);
}

export function createFarRouteFeatures(path: Path, sectionIndex: number): FeatureCollection {
  const startM = sectionIndex * SECTION_LENGTH_M;
  return collectFeatures([
    ...createLine('driven', path, 0, startM),
    ...createLine('remaining', path, startM + SECTION_LENGTH_M, path.lengthM),
  ]);
}

export function createNearRouteFeatures(path: Path, drivenM: number): FeatureCollection {
  const startM = getSectionIndex(drivenM) * SECTION_LENGTH_M;
  return collectFeatures([
    ...createLine('driven', path, startM, drivenM),
    ...createLine('remaining', path, drivenM, startM + SECTION_LENGTH_M),
  ]);
}

/** The whole line: cutting it at the vehicle would shift its dashes with every fix. */
export function createRerouteFeatures(path: Path): FeatureCollection {
  return collectFeatures(createLine('remaining', path, 0, path.lengthM));
}

export function createStopFeatures(run: ScheduledRun, nextStopIndex: number): FeatureCollection {
  const { path, stops } = run.route;
  const features = stops.map((stop, index) => {
    const isOnLine = stop.offsetM <= MAX_STOP_SNAP_M;
    const point = isOnLine ? getPointAt(path, stop.distanceAlongM) : toLatLon(stop);
    const kind = index < nextStopIndex ? 'passed' : index === nextStopIndex ? 'next' : 'upcoming';
    const properties = { kind, name: run.trip.stopTimes[index]?.name };
    return createFeature({ type: 'Point', coordinates: toPosition(point) }, properties);
  });
  return collectFeatures(features);
}

/** The arrow spans `turnM` to `exitM`. It is geometry on the ground, so it is sized for `zoom`. */
export function createTurnArrowFeatures(path: Path, turnM: number, exitM: number, zoom: number) {
  const metersPerDp = getMetersPerDp(zoom, getPointAt(path, turnM)[0]);
  const startM = turnM - TURN_SHAFT_DP.before * metersPerDp;
  const endM = Math.min(path.lengthM, exitM + TURN_SHAFT_DP.after * metersPerDp);
  const point = getPointAt(path, endM);
  const bearing = getBearing(getPointAt(path, endM - 4 * metersPerDp), point);
  return collectFeatures([
    ...createLine('shaft', path, startM, endM),
    createPolygon('head', TURN_HEAD_OUTLINE, { point, bearing }, metersPerDp),
  ]);
}

export function createVehicleFeatures(pose: VehiclePose, zoom: number): FeatureCollection {
  return collectFeatures([
    createFeature({ type: 'Point', coordinates: toPosition(pose.point) }, { kind: 'disc' }),
    createPolygon('chevron', CHEVRON_OUTLINE, pose, getMetersPerDp(zoom, pose.point[0])),
  ]);
}

function createLine(kind: string, path: Path, fromM: number, toM: number): Feature[] {
  if (Math.min(toM, path.lengthM) <= fromM) return [];
  const coordinates = slicePath(path, fromM, toM).map(toPosition);
  return [createFeature({ type: 'LineString', coordinates }, { kind })];
}

function createPolygon(kind: string, outline: Outline, pose: VehiclePose, metersPerDp: number) {
  const ring = [...outline, ...outline.slice(0, 1)].map(([right, forward]) => {
    const pointAhead = movePoint(pose.point, pose.bearing, forward * metersPerDp);
    return toPosition(movePoint(pointAhead, pose.bearing + 90, right * metersPerDp));
  });
  return createFeature({ type: 'Polygon', coordinates: [ring] }, { kind });
}

function createFeature(geometry: Geometry, properties: Feature['properties']): Feature {
  return { type: 'Feature', geometry, properties };
}

function collectFeatures(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

function toPosition([lat, lon]: LatLon): Position {
  return [lon, lat];
}
