import {
  accumulateDistancesM,
  createLine,
  getChordBearing,
  getTurnDegrees,
} from '../../geometry/line.js';
import type { Line, Point } from '../../geometry/line.js';
import type { Lane, LaneDirection } from '../schemas.js';
import type { StreetRoute, StreetSpan, Turn } from '../streetRoute.js';
import type { DrivingSide } from './config.js';

/** Valhalla's OSRM format, the only one that has maneuvers, lanes and speed limits together. */
export interface OsrmRoute {
  geometry: { coordinates: OsrmLocation[] };
  /** Requests have no intermediate break, so there is one leg. */
  legs: [{ steps: OsrmStep[]; annotation?: { maxspeed?: { speed?: number }[] } }];
}

export type OsrmLocation = [lon: number, lat: number];

interface OsrmStep {
  name: string;
  ref?: string;
  destinations?: string;
  mode: 'driving' | 'ferry';
  driving_side: DrivingSide;
  maneuver: { type: string; modifier?: string; exit?: number };
  intersections: [{ geometry_index: number; entry: boolean[]; lanes?: OsrmLane[] }];
}

interface OsrmLane {
  indications: string[];
  /** The lane permits the maneuver. */
  valid: boolean;
}

const LANE_DIRECTIONS: Record<string, LaneDirection> = {
  'sharp left': 'sharp_left',
  left: 'left',
  'slight left': 'slight_left',
  'slight right': 'slight_right',
  right: 'right',
  'sharp right': 'sharp_right',
  uturn: 'uturn',
};

/** The approach and exit roads curve into a roundabout, so their bearings are read farther out. */
const ROUNDABOUT_BEARING_RANGE_M = { near: 10, far: 40 };

export function parseLocation([lon, lat]: OsrmLocation): Point {
  return [lat, lon];
}

export function parseRoute({ geometry, legs: [leg] }: OsrmRoute): StreetRoute {
  const points = geometry.coordinates.map(parseLocation);
  const distancesM = accumulateDistancesM(points);
  const line = createLine(points);
  const turns: Turn[] = [];
  const spans: StreetSpan[] = [];

  for (const [stepIndex, step] of leg.steps.slice(0, -1).entries()) {
    const nextStep = leg.steps[stepIndex + 1]!;
    const { geometry_index: startIndex, entry, lanes = [] } = step.intersections[0];
    const endIndex = nextStep.intersections[0].geometry_index;
    const street = getFirstName(step.name) ?? getFirstName(step.ref);

    for (let index = startIndex; index < endIndex; index++) {
      const speedLimitKph = leg.annotation?.maxspeed?.[index]?.speed ?? null;
      const previous = spans.at(-1);
      if (previous?.street === street && previous.speedLimitKph === speedLimitKph) continue;
      spans.push({ distanceAlongM: distancesM[index]!, street, speedLimitKph });
    }

    const maneuver = parseManeuver(step);
    if (!maneuver) continue;
    const turn: Turn = {
      distanceAlongM: distancesM[startIndex]!,
      maneuver,
      street,
      lanes: lanes.map(parseLane),
      isForced: entry.filter((canEnter) => canEnter).length <= 1,
      signedDestination: step.destinations?.split(/[,:]/)[0],
    };
    if (step.maneuver.exit && nextStep.maneuver.type.startsWith('exit')) {
      const turnDegrees = getRoundaboutTurnDegrees(
        line,
        turn.distanceAlongM,
        distancesM[endIndex]!,
      );
      turn.roundabout = { exit: step.maneuver.exit, turnDegrees };
      turn.street = getFirstName(nextStep.name) ?? getFirstName(nextStep.ref);
    }
    turns.push(turn);
  }
  return { line, turns, spans };
}

function getFirstName(names: string | undefined): string | null {
  return names?.split(';')[0]?.trim() || null;
}

/** Returns null for a step that needs no action, such as a change of the street's name. */
function parseManeuver({ maneuver, mode, driving_side }: OsrmStep): Turn['maneuver'] | null {
  const { type, modifier = 'straight' } = maneuver;
  const side = (['left', 'right'] as const).find((candidate) => modifier.endsWith(candidate));
  const isRightHand = driving_side === 'right';

  if (type === 'depart') return null;
  if (mode === 'ferry') return 'ferry';
  switch (type) {
    case 'roundabout':
    case 'rotary':
      return isRightHand ? 'roundabout_counterclockwise' : 'roundabout_clockwise';
    case 'exit roundabout':
    case 'exit rotary':
      return 'roundabout_exit';
    case 'fork':
      return side ? `keep_${side}` : 'straight';
    case 'on ramp':
    case 'off ramp':
      return side ? `ramp_${side}` : 'straight';
    case 'merge':
      return `merge_${side ?? (isRightHand ? 'left' : 'right')}`;
  }
  if (modifier === 'uturn') return isRightHand ? 'uturn_left' : 'uturn_right';
  if (!side) return null;
  if (modifier.startsWith('slight')) return `slight_${side}`;
  return modifier.startsWith('sharp') ? `sharp_${side}` : side;
}

function parseLane({ indications, valid }: OsrmLane): Lane {
  // An unmarked lane and a merging lane both lead straight on.
  const directions = indications.map((indication) => LANE_DIRECTIONS[indication] ?? 'straight');
  return { directions: [...new Set(directions)], isActive: valid };
}

function getRoundaboutTurnDegrees(line: Line, entryM: number, exitM: number): number {
  const { near, far } = ROUNDABOUT_BEARING_RANGE_M;
  const nearEntryM = entryM > near * 2 ? entryM - near : entryM;
  const nearExitM = line.lengthM - exitM > near * 2 ? exitM + near : exitM;
  return Math.round(
    getTurnDegrees(
      getChordBearing(line, entryM - far, nearEntryM),
      getChordBearing(line, nearExitM, exitM + far),
    ),
  );
}
