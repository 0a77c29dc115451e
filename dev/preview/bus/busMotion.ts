import type { PreparedRoute } from '@/services/tracking';
import {
  createPath,
  getBearingAt,
  getPointAt,
  getTurnDegrees,
  type LatLon,
  type Path,
} from '@/utils/geometry';

/** Streets off the trip's line, driven in place of the line between two of its stops. */
export interface Excursion {
  fromStopIndex: number;
  toStopIndex: number;
  points: LatLon[];
  /** Whether the driver takes the app's reroute once there is one. */
  followsGuidance: boolean;
}

/** The position is relative to a stop, so it stays valid when the line's geometry is replaced. */
export interface Bus {
  lastStopIndex: number;
  distanceFromStopM: number;
  speedMps: number;
  dwellRemainingS: number;
  excursion: Excursion | null;
}

/** The part of `path` that the bus drives from one stop to the next. */
interface Leg {
  path: Path;
  startM: number;
  lengthM: number;
  toStopIndex: number;
}

const DWELL_S = 12;
const ACCELERATION_MPS2 = 1.2;
const BRAKING_MPS2 = 1.2;
const MIN_CRUISE_SPEED_MPS = 7;
const MAX_CRUISE_SPEED_MPS = 13;
const CORNER_SPEED_MPS = 5;
const CORNER_LOOKAHEAD_M = 35;
export const MIN_TURN_DEGREES = 45;

export function createParkedBus(stopIndex: number): Bus {
  return {
    lastStopIndex: stopIndex,
    distanceFromStopM: 0,
    speedMps: 0,
    dwellRemainingS: 0,
    excursion: null,
  };
}

export function isOnExcursion({ excursion, lastStopIndex }: Bus): boolean {
  return excursion?.fromStopIndex === lastStopIndex;
}

export function isAtLastStop(route: PreparedRoute, bus: Bus): boolean {
  return bus.lastStopIndex >= route.stops.length - 1;
}

export function getLeg(route: PreparedRoute, bus: Bus): Leg {
  if (bus.excursion && isOnExcursion(bus)) {
    const path = createPath(bus.excursion.points);
    return { path, startM: 0, lengthM: path.lengthM, toStopIndex: bus.excursion.toStopIndex };
  }
  const toStopIndex = Math.min(bus.lastStopIndex + 1, route.stops.length - 1);
  const startM = route.stops[bus.lastStopIndex]!.distanceAlongM;
  const lengthM = route.stops[toStopIndex]!.distanceAlongM - startM;
  return { path: route.path, startM, lengthM, toStopIndex };
}

export function getBusPose(route: PreparedRoute, bus: Bus): { point: LatLon; bearing: number } {
  const { path, startM } = getLeg(route, bus);
  const distanceM = startM + bus.distanceFromStopM;
  return { point: getPointAt(path, distanceM), bearing: getBearingAt(path, distanceM) };
}

/** The unsigned change of direction, 0 to 180 degrees, between two distances along `path`. */
export function getBendDegrees(path: Path, fromM: number, toM: number): number {
  return Math.abs(getTurnDegrees(getBearingAt(path, fromM), getBearingAt(path, toM)));
}

function getTargetSpeedMps(route: PreparedRoute, bus: Bus, leg: Leg, nowMs: number): number {
  const remainingM = Math.max(0, leg.lengthM - bus.distanceFromStopM);
  const positionM = leg.startM + bus.distanceFromStopM;
  const departureMs = route.stops[leg.toStopIndex]!.departureMs ?? nowMs;
  const onTimeSpeedMps = remainingM / Math.max(1, (departureMs - nowMs) / 1000 - DWELL_S);
  const isNearCorner =
    getBendDegrees(leg.path, positionM, positionM + CORNER_LOOKAHEAD_M) > MIN_TURN_DEGREES;
  return Math.min(
    Math.max(MIN_CRUISE_SPEED_MPS, onTimeSpeedMps),
    MAX_CRUISE_SPEED_MPS,
    isNearCorner ? Math.max(CORNER_SPEED_MPS, bus.speedMps - 2 * BRAKING_MPS2) : Infinity,
    Math.sqrt(BRAKING_MPS2 * remainingM),
  );
}

/** Returns the bus one second later. It paces itself by the timetable and dwells at every stop. */
export function advanceBus(route: PreparedRoute, bus: Bus, nowMs: number): Bus {
  if (isAtLastStop(route, bus)) return bus;
  if (bus.dwellRemainingS > 0) return { ...bus, dwellRemainingS: bus.dwellRemainingS - 1 };

  const leg = getLeg(route, bus);
  const targetSpeedMps = getTargetSpeedMps(route, bus, leg, nowMs);
  const speedMps = Math.min(targetSpeedMps, bus.speedMps + ACCELERATION_MPS2);
  const distanceFromStopM = bus.distanceFromStopM + speedMps;
  if (distanceFromStopM < leg.lengthM) return { ...bus, distanceFromStopM, speedMps };
  return {
    ...createParkedBus(leg.toStopIndex),
    dwellRemainingS: DWELL_S,
    excursion: isOnExcursion(bus) ? null : bus.excursion,
  };
}
