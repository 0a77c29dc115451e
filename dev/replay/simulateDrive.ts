import { createRandom, type Random } from '@/dev/demo/random';
import { prepareRoute, type Fix } from '@/services/tracking';
import {
  createPath,
  getBearingAt,
  getPointAt,
  movePoint,
  offsetPoint,
  type LatLon,
  type Path,
} from '@/utils/geometry';

import type { Drive } from './drives';
import { drivePath, type Dwell, type TrueState } from './trajectory';

export const DRIVE_PROFILES = [
  'open-sky',
  'urban',
  'sparse',
  'tunnel',
  'detour',
  'mid-start',
  'depot-start',
] as const;
export type DriveProfile = (typeof DRIVE_PROFILES)[number];

interface SimulatedDrive extends Drive {
  /** One element per second since `SIMULATION_START_MS`, including seconds that have no fix. */
  trueStates: TrueState[];
}

export const SIMULATION_START_MS = Date.UTC(2026, 0, 5, 8);

const LAYOVER_S = 60;
const DWELL_PROBABILITY = 0.65;
const DETOUR_OFFSET_M = 220;
const DETOUR_LENGTH_M = 700;
const DEPOT_OFFSET_M = 350;
const TUNNEL_S = 90;
const SPARSE_INTERVAL_S = 5;
/** GPS error drifts: this much of it carries over to the next second. */
const ERROR_CORRELATION = 0.9;
const BURST_PROBABILITY = 0.004;
const OUTLIER_PROBABILITY = 0.005;

/** Equal arguments give an equal drive. */
export function simulateDrive(
  trip: Drive['trip'],
  profile: DriveProfile,
  seed: number,
): SimulatedDrive {
  const random = createRandom(String(seed));
  const trueStates = simulateTrajectory(trip, profile, random);
  let fixes = measureFixes(trueStates, profile === 'urban' ? 9 : 3, random);
  if (profile === 'urban') fixes = addMultipath(fixes, random);
  if (profile === 'sparse') fixes = fixes.filter((_, index) => index % SPARSE_INTERVAL_S === 0);
  if (profile === 'tunnel') fixes = addTunnel(fixes, random);
  return { name: `${profile}/${seed}`, trip, fixes, trueStates };
}

/** Standard normal, by the Box–Muller transform. */
function drawNormal(random: Random): number {
  return (
    Math.sqrt(-2 * Math.log(1 - random.getNumber(0, 1))) *
    Math.cos(random.getNumber(0, 2 * Math.PI))
  );
}

function getPointBeside(path: Path, distanceAlongM: number, rightM: number): LatLon {
  const bearing = getBearingAt(path, distanceAlongM) + 90;
  return movePoint(getPointAt(path, distanceAlongM), bearing, rightM);
}

function driveOffShape(points: LatLon[], dwells: Dwell[]): TrueState[] {
  const path = createPath(points);
  const states = drivePath(path, { fromM: 0, toM: path.lengthM, startSpeedMps: 5 }, dwells);
  return states.map((state) => ({ ...state, distanceAlongM: null }));
}

function simulateTrajectory(trip: Drive['trip'], profile: DriveProfile, random: Random) {
  const { path, stops } = prepareRoute(trip);
  const dwells = stops.flatMap(({ distanceAlongM }, index) => {
    if (index === 0 || index === stops.length - 1) return { distanceAlongM, durationS: LAYOVER_S };
    const durationS = Math.round(random.getNumber(8, 35));
    return random.getBoolean(DWELL_PROBABILITY) ? { distanceAlongM, durationS } : [];
  });
  const firstM = stops[0]?.distanceAlongM ?? 0;
  const lastM = stops[stops.length - 1]?.distanceAlongM ?? path.lengthM;
  const middleM = firstM + (lastM - firstM) * random.getNumber(0.2, 0.7);
  const side = random.pickItem([-1, 1]);
  const driveShape = (fromM: number, toM: number) =>
    drivePath(path, { fromM, toM, startSpeedMps: 5 }, dwells);

  if (profile === 'mid-start') return driveShape(middleM, lastM);
  if (profile === 'depot-start') {
    const points = [getPointBeside(path, firstM, side * DEPOT_OFFSET_M), getPointAt(path, firstM)];
    const parking = { distanceAlongM: 0, durationS: LAYOVER_S };
    return [...driveOffShape(points, [parking]), ...driveShape(firstM, lastM)];
  }
  if (profile === 'detour') {
    const rejoinM = Math.min(lastM, middleM + DETOUR_LENGTH_M);
    const points = [
      getPointAt(path, middleM),
      getPointBeside(path, middleM, side * DETOUR_OFFSET_M),
      getPointBeside(path, rejoinM, side * DETOUR_OFFSET_M),
      getPointAt(path, rejoinM),
    ];
    const detour = driveOffShape(points, []);
    return [...driveShape(firstM, middleM), ...detour, ...driveShape(rejoinM, lastM)];
  }
  return driveShape(firstM, lastM);
}

function measureFixes(trueStates: TrueState[], noiseM: number, random: Random): Fix[] {
  const innovationM = noiseM * Math.sqrt(1 - ERROR_CORRELATION ** 2);
  let eastM = noiseM * drawNormal(random);
  let northM = noiseM * drawNormal(random);
  return trueStates.map(({ point, speedMps, bearing }, second) => {
    eastM = ERROR_CORRELATION * eastM + innovationM * drawNormal(random);
    northM = ERROR_CORRELATION * northM + innovationM * drawNormal(random);
    const [lat, lon] = offsetPoint(point, eastM, northM);
    const isMoving = speedMps > 0;
    return {
      timestampMs: SIMULATION_START_MS + second * 1000,
      lat,
      lon,
      accuracyM: Math.round(noiseM * random.getNumber(1.6, 2.6)),
      speedMps: isMoving ? Math.max(0, speedMps + 0.4 * drawNormal(random)) : 0,
      bearing: isMoving ? (bearing + noiseM * drawNormal(random) + 360) % 360 : null,
    };
  });
}

function displaceFix(fix: Fix, distanceM: number, random: Random): Fix {
  const [lat, lon] = movePoint([fix.lat, fix.lon], random.getNumber(0, 360), distanceM);
  return { ...fix, lat, lon };
}

/** Adds bursts that admit their poor accuracy, and single outliers that do not. */
function addMultipath(fixes: Fix[], random: Random): Fix[] {
  let burstEndIndex = 0;
  return fixes.map((fix, index) => {
    if (random.getBoolean(BURST_PROBABILITY)) burstEndIndex = index + random.getNumber(4, 15);
    if (index < burstEndIndex) {
      const accuracyM = random.getNumber(55, 150);
      return { ...displaceFix(fix, accuracyM, random), accuracyM };
    }
    const isOutlier = random.getBoolean(OUTLIER_PROBABILITY);
    return isOutlier ? displaceFix(fix, random.getNumber(80, 400), random) : fix;
  });
}

function addTunnel(fixes: Fix[], random: Random): Fix[] {
  const entryIndex = Math.floor(fixes.length * random.getNumber(0.2, 0.6));
  const [exitFix, ...laterFixes] = fixes.slice(entryIndex + TUNNEL_S);
  if (!exitFix) return fixes;
  return [...fixes.slice(0, entryIndex), displaceFix(exitFix, 3_000_000, random), ...laterFixes];
}
