/**
 * The map matcher's cost model. The unit is 10 m of driving that the shape does not explain, so a
 * one-time cost of 5 is recovered by following the shape for 50 m.
 */
import {
  clampValue,
  getBearingAt,
  getTurnDegrees,
  interpolateValue,
  type Path,
  type Projection,
} from '@/utils/geometry';

import type { Fix } from './fix';
import { getHeading, type Motion } from './motion';

export const LEAVE_COST = 3;
export const REJOIN_COST = 2;
/** Charged for stopping while detached: a vehicle that stops on the shape is serving it. */
export const DETACHED_STOP_COST = 2.4;
/** Charged to every hypothesis but the best, so that noise cannot flip two that fit equally. */
export const RIVAL_COST = 0.05;

const METERS_PER_COST_UNIT = 10;
/** Limits what a single fix can prove when fixes are far apart. */
const MAX_EVIDENCE_WEIGHT = 3;
/** Lanes and the shape's own error, on top of the fix's accuracy. */
const FREE_OFFSET_M = 8;
const OFFSET_M_PER_COST_UNIT = 120;
const FREE_HEADING_DEGREES = 30;
const HEADING_DEGREES_PER_COST_UNIT = 40;
const MAX_HEADING_COST = 2;
/** Near a corner, position noise projects a fix onto the wrong leg. */
const CORNER_WINDOW_M = 15;
/** Below 1, so that the leg that the vehicle is really on stays the cheaper one. */
const CORNER_LENIENCY = 0.75;
const JUMP_SCALE_M = 30;
const FORWARD_JUMP_COST = 3;
const BACKWARD_JUMP_COST = 4;
const SKIP_SCALE_M = 100;
const SKIP_COST = 0.7;

/** Evidence grows with distance and not with time: a parked vehicle repeats one measurement. */
export function getEvidenceWeight(motion: Motion): number {
  return Math.min(MAX_EVIDENCE_WEIGHT, motion.travelM / METERS_PER_COST_UNIT);
}

/** Always below 1 within the corridor, so that a parallel street still counts as the route. */
export function getOffsetCost(projection: Projection, fix: Fix): number {
  return Math.max(0, projection.offsetM - fix.accuracyM - FREE_OFFSET_M) / OFFSET_M_PER_COST_UNIT;
}

function getAngleCost(degrees: number): number {
  const cost = (Math.abs(degrees) - FREE_HEADING_DEGREES) / HEADING_DEGREES_PER_COST_UNIT;
  return clampValue(cost, 0, MAX_HEADING_COST);
}

/** Returns null if the fix has no usable heading. */
export function getHeadingCost(path: Path, projection: Projection, fix: Fix): number | null {
  const heading = getHeading(fix);
  if (heading === null) return null;
  const cost = getAngleCost(getTurnDegrees(heading, projection.bearing));
  if (cost === 0 || projection.offsetM > fix.accuracyM + CORNER_WINDOW_M) return cost;

  const bearingBefore = getBearingAt(path, projection.distanceAlongM - CORNER_WINDOW_M);
  const bearingAfter = getBearingAt(path, projection.distanceAlongM + CORNER_WINDOW_M);
  const cornerCost = Math.min(
    getAngleCost(getTurnDegrees(heading, bearingBefore)),
    getAngleCost(getTurnDegrees(heading, bearingAfter)),
  );
  return Math.min(cost, interpolateValue(cost, cornerCost, CORNER_LENIENCY));
}

/** Replaces the heading cost: `advanceM / chordM` is the cosine of the angle to the shape. */
export function getAlignmentCost(advanceM: number, motion: Motion): number {
  if (motion.chordM === 0) return 0;
  return getAngleCost((Math.acos(clampValue(advanceM / motion.chordM, -1, 1)) * 180) / Math.PI);
}

/** `jumpM` is the advance that the motion cannot explain; negative if backward. */
export function getJumpCost(jumpM: number): number {
  const factor = jumpM > 0 ? FORWARD_JUMP_COST : BACKWARD_JUMP_COST;
  return factor * Math.log1p(Math.abs(jumpM) / JUMP_SCALE_M);
}

/** Of two reachable passes, prefers the one that leaves less of the trip unobserved. */
export function getSkipCost(unobservedM: number): number {
  return unobservedM > 0 ? SKIP_COST * Math.log1p(unobservedM / SKIP_SCALE_M) : 0;
}
