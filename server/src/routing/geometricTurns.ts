import { getChordBearing, getTurnDegrees, type Line } from '../geometry/line.js';
import type { Turn } from './streetRoute.js';

/** Bearings are measured over this distance, which smooths out the jitter of a recorded shape. */
const BEARING_WINDOW_M = 25;
/** Bends of one direction that are closer together than this form one turn. */
const MAX_BEND_SPACING_M = 25;
export const MIN_TURN_DEGREES = 35;
const MIN_REGULAR_TURN_DEGREES = 55;
const MIN_SHARP_TURN_DEGREES = 130;
export const MIN_U_TURN_DEGREES = 155;

interface Bend {
  distanceAlongM: number;
  degrees: number;
}

/** Change of direction from the approach to `fromM` to the departure from `toM`. */
export function measureTurnDegrees(line: Line, fromM: number, toM: number): number {
  return getTurnDegrees(
    getChordBearing(line, fromM - BEARING_WINDOW_M, fromM),
    getChordBearing(line, toM, toM + BEARING_WINDOW_M),
  );
}

/** Derives turns from the line's shape alone, for where no street is known. */
export function findGeometricTurns(line: Line): Turn[] {
  const bends = line.distancesM
    .filter((distanceM) => Math.min(distanceM, line.lengthM - distanceM) >= BEARING_WINDOW_M / 2)
    .map((distanceAlongM) => ({
      distanceAlongM,
      degrees: measureTurnDegrees(line, distanceAlongM, distanceAlongM),
    }))
    .filter((bend) => Math.abs(bend.degrees) >= MIN_TURN_DEGREES);
  return groupBends(bends).map((group) => createTurn(line, group));
}

function groupBends(bends: Bend[]): Bend[][] {
  const groups: Bend[][] = [];
  for (const bend of bends) {
    const group = groups.at(-1);
    if (group && isSameTurn(group.at(-1)!, bend)) group.push(bend);
    else groups.push([bend]);
  }
  return groups;
}

function isSameTurn(previous: Bend, next: Bend): boolean {
  if (next.distanceAlongM - previous.distanceAlongM > MAX_BEND_SPACING_M) return false;
  // Around the tip of a U-turn the sign is arbitrary.
  const isReversal =
    Math.max(Math.abs(previous.degrees), Math.abs(next.degrees)) > MIN_U_TURN_DEGREES;
  return isReversal || Math.sign(previous.degrees) === Math.sign(next.degrees);
}

function createTurn(line: Line, bends: Bend[]): Turn {
  const sharpest = bends.reduce((a, b) => (Math.abs(b.degrees) > Math.abs(a.degrees) ? b : a));
  const totalDegrees = measureTurnDegrees(
    line,
    bends[0]!.distanceAlongM,
    bends.at(-1)!.distanceAlongM,
  );
  // A loop that turns by more than 180 degrees measures as a turn to the other side.
  const isLoop = Math.sign(totalDegrees) !== Math.sign(sharpest.degrees);
  const degrees = isLoop ? 180 : Math.max(Math.abs(totalDegrees), Math.abs(sharpest.degrees));
  return {
    distanceAlongM: sharpest.distanceAlongM,
    maneuver: classifyTurn(degrees, sharpest.degrees < 0 ? 'left' : 'right'),
    street: null,
    lanes: [],
  };
}

export function classifyTurn(absoluteDegrees: number, side: 'left' | 'right'): Turn['maneuver'] {
  if (absoluteDegrees >= MIN_U_TURN_DEGREES) return `uturn_${side}`;
  if (absoluteDegrees >= MIN_SHARP_TURN_DEGREES) return `sharp_${side}`;
  return absoluteDegrees >= MIN_REGULAR_TURN_DEGREES ? side : `slight_${side}`;
}
