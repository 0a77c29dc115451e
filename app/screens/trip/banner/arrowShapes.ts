import type { LaneDirection, Maneuver } from '@/api/types';

/** Shapes are drawn in a square of this size, with the vehicle entering from the bottom. */
export const ARROW_VIEW_SIZE = 64;

export interface ArrowShape {
  /** SVG path of the line to follow. */
  line: string;
  /** Where the line ends, and its direction there in degrees clockwise from up. */
  head: { x: number; y: number; degrees: number };
  /** SVG path of the roads not taken, drawn faint. */
  otherRoads?: string;
  /** True when the shape is drawn flipped left to right. */
  isMirrored?: boolean;
}

const STRAIGHT: ArrowShape = { line: 'M32 58V22', head: { x: 32, y: 22, degrees: 0 } };
const SLIGHT_RIGHT: ArrowShape = {
  line: 'M20 58V42Q20 35 25 30L35 20',
  head: { x: 35, y: 20, degrees: 45 },
};
const RIGHT: ArrowShape = {
  line: 'M11 58V37A15 15 0 0 1 26 22H41',
  head: { x: 41, y: 22, degrees: 90 },
};
const SHARP_RIGHT: ArrowShape = {
  line: 'M13 58V18A7 7 0 0 1 25 13L43 31',
  head: { x: 43, y: 31, degrees: 135 },
};
const UTURN_RIGHT: ArrowShape = {
  line: 'M12 58V24A15.5 15.5 0 0 1 43 24V37',
  head: { x: 43, y: 37, degrees: 180 },
};
const KEEP_RIGHT: ArrowShape = {
  line: 'M29 58V46Q29 40 33 34L42 21',
  head: { x: 42, y: 21, degrees: 35 },
  otherRoads: 'M29 46Q29 40 25 34L10 12',
};
const RAMP_RIGHT: ArrowShape = {
  line: 'M17 58V52Q17 45 22 40L40 22',
  head: { x: 40, y: 22, degrees: 45 },
  otherRoads: 'M17 52V8',
};
const MERGE_RIGHT: ArrowShape = {
  line: 'M14 58C14 42 40 46 40 28V22',
  head: { x: 40, y: 22, degrees: 0 },
  otherRoads: 'M40 58V28',
};
const ROUNDABOUT_EXIT: ArrowShape = {
  line: 'M32 33V20',
  head: { x: 32, y: 20, degrees: 0 },
  otherRoads: createCirclePath(32, 46, 13),
};

function mirrorShape(shape: ArrowShape): ArrowShape {
  return { ...shape, isMirrored: true };
}

type FixedManeuver = Exclude<
  Maneuver,
  'roundabout_clockwise' | 'roundabout_counterclockwise' | 'arrive' | 'ferry'
>;

export const MANEUVER_SHAPES: Record<FixedManeuver, ArrowShape> = {
  depart: STRAIGHT,
  straight: STRAIGHT,
  slight_right: SLIGHT_RIGHT,
  slight_left: mirrorShape(SLIGHT_RIGHT),
  right: RIGHT,
  left: mirrorShape(RIGHT),
  sharp_right: SHARP_RIGHT,
  sharp_left: mirrorShape(SHARP_RIGHT),
  uturn_right: UTURN_RIGHT,
  uturn_left: mirrorShape(UTURN_RIGHT),
  keep_right: KEEP_RIGHT,
  keep_left: mirrorShape(KEEP_RIGHT),
  ramp_right: RAMP_RIGHT,
  ramp_left: mirrorShape(RAMP_RIGHT),
  merge_right: MERGE_RIGHT,
  merge_left: mirrorShape(MERGE_RIGHT),
  roundabout_exit: ROUNDABOUT_EXIT,
};

const LANE_SLIGHT_RIGHT: ArrowShape = {
  line: 'M32 58V53Q32 48 36 44L49 31',
  head: { x: 49, y: 31, degrees: 45 },
};
const LANE_RIGHT: ArrowShape = {
  line: 'M32 58V49A11 11 0 0 1 43 38H48',
  head: { x: 48, y: 38, degrees: 90 },
};
const LANE_SHARP_RIGHT: ArrowShape = {
  line: 'M32 58V35A4 4 0 0 1 39 32L50 43',
  head: { x: 50, y: 43, degrees: 135 },
};

/** These share one stem, so that a lane with several directions is drawn as one forked arrow. */
export const LANE_SHAPES: Record<LaneDirection, ArrowShape> = {
  straight: { line: 'M32 58V18', head: { x: 32, y: 18, degrees: 0 } },
  slight_right: LANE_SLIGHT_RIGHT,
  slight_left: mirrorShape(LANE_SLIGHT_RIGHT),
  right: LANE_RIGHT,
  left: mirrorShape(LANE_RIGHT),
  sharp_right: LANE_SHARP_RIGHT,
  sharp_left: mirrorShape(LANE_SHARP_RIGHT),
  uturn: { line: 'M32 58V36A10 10 0 0 0 12 36V42', head: { x: 12, y: 42, degrees: 180 } },
};

export const ROUNDABOUT_CENTER = 32;
const ROUNDABOUT_RADIUS = 13;
const ROUNDABOUT_EXIT_RADIUS = 19.5;
/** An exit further round than this would be drawn over the entry. */
const MAX_EXIT_DEGREES = 125;
const UTURN_DEGREES = 155;

/** `turnDegrees` is the exit's direction relative to the entry, from -180 to 180, right positive. */
export function createRoundaboutShape(turnDegrees: number, isClockwise: boolean): ArrowShape {
  // A clockwise roundabout is the mirror image of a counterclockwise one with the opposite turn.
  const degrees = isClockwise ? -turnDegrees : turnDegrees;
  const exitDegrees =
    Math.abs(degrees) >= UTURN_DEGREES
      ? -MAX_EXIT_DEGREES
      : Math.max(-MAX_EXIT_DEGREES, Math.min(MAX_EXIT_DEGREES, degrees));
  const exit = getRoundaboutPoint(exitDegrees, ROUNDABOUT_RADIUS);
  const head = getRoundaboutPoint(exitDegrees, ROUNDABOUT_EXIT_RADIUS);
  const largeArcFlag = exitDegrees < 0 ? 1 : 0;

  return {
    line:
      `M${ROUNDABOUT_CENTER} 60V${ROUNDABOUT_CENTER + ROUNDABOUT_RADIUS}` +
      `A${ROUNDABOUT_RADIUS} ${ROUNDABOUT_RADIUS} 0 ${largeArcFlag} 0 ${exit.x} ${exit.y}` +
      `L${head.x} ${head.y}`,
    head: { ...head, degrees: exitDegrees },
    otherRoads: createCirclePath(ROUNDABOUT_CENTER, ROUNDABOUT_CENTER, ROUNDABOUT_RADIUS),
    isMirrored: isClockwise,
  };
}

function getRoundaboutPoint(degrees: number, radius: number): { x: number; y: number } {
  const radians = (degrees * Math.PI) / 180;
  return {
    x: ROUNDABOUT_CENTER + radius * Math.sin(radians),
    y: ROUNDABOUT_CENTER - radius * Math.cos(radians),
  };
}

function createCirclePath(x: number, y: number, radius: number): string {
  const arc = `A${radius} ${radius} 0 0 0`;
  return `M${x} ${y - radius}${arc} ${x} ${y + radius}${arc} ${x} ${y - radius}`;
}
