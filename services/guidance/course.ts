import type { Directions, Step } from '@/api/types';
import { findFloorIndex, type Path } from '@/utils/geometry';

/** Steps and speed limits, located along the path that the vehicle is guided on. */
export interface Course {
  path: Path;
  /** Without the departure. The last step is always the arrival. */
  steps: Step[];
  stepDistancesM: number[];
  speedLimits: Directions['speedLimits'];
  speedLimitDistancesM: number[];
}

interface Destination {
  name: string;
  lat: number;
  lon: number;
  distanceAlongM: number;
}

export interface CourseProgress {
  /** The upcoming maneuver. */
  step: Step;
  distanceToStepM: number;
  /** The maneuver after `step`, if it comes too soon to get an instruction of its own. */
  followingStep: Step | null;
  speedLimitKph: number | null;
  path: Path;
  distanceAlongM: number;
  stepDistanceAlongM: number;
}

/** A step stays current this far past its vertex, so that noise at a stop line cannot end it. */
const STEP_EXIT_MARGIN_M = 12;
/** A completed step returns only if progress falls back by more than this. */
const STEP_RETURN_MARGIN_M = 30;
const MAX_FOLLOWING_STEP_GAP_M = 120;

/** `path` must be built from `directions.geometry`. Steps beyond `destination` are dropped. */
export function createCourse(path: Path, directions: Directions, destination: Destination): Course {
  const getDistanceAlongM = ({ geometryIndex }: { geometryIndex: number }) =>
    path.pointDistancesM[geometryIndex] ?? path.lengthM;
  const turns = directions.steps.filter(
    (step) =>
      step.maneuver !== 'depart' &&
      step.maneuver !== 'arrive' &&
      getDistanceAlongM(step) < destination.distanceAlongM,
  );
  return {
    path,
    steps: [...turns, createArrivalStep(path, destination)],
    stepDistancesM: [...turns.map(getDistanceAlongM), destination.distanceAlongM],
    speedLimits: directions.speedLimits,
    speedLimitDistancesM: directions.speedLimits.map(getDistanceAlongM),
  };
}

/** The server's arrival step cannot name the stop, and may lie beyond it. */
function createArrivalStep(path: Path, { name, lat, lon, distanceAlongM }: Destination): Step {
  return {
    maneuver: 'arrive',
    instruction: `Arrive at ${name}`,
    spokenText: `Arrive at ${name}`,
    street: name,
    lat,
    lon,
    geometryIndex: findFloorIndex(path.pointDistancesM, distanceAlongM),
    distanceM: 0,
    lanes: [],
    roundaboutExit: null,
    roundaboutTurnDegrees: null,
    speedLimitKph: null,
  };
}

/** Needs no history: `previousIndex` only keeps noise from bringing a completed step back. */
export function findStepIndex(
  course: Course,
  distanceAlongM: number,
  previousIndex: number,
): number {
  const findIndexAt = (positionM: number) => {
    const completedIndex = findFloorIndex(course.stepDistancesM, positionM - STEP_EXIT_MARGIN_M);
    return Math.min(completedIndex + 1, course.steps.length - 1);
  };
  const isPreviousHeld = previousIndex <= findIndexAt(distanceAlongM + STEP_RETURN_MARGIN_M);
  return Math.max(findIndexAt(distanceAlongM), isPreviousHeld ? previousIndex : 0);
}

export function describeProgress(
  course: Course,
  stepIndex: number,
  distanceAlongM: number,
): CourseProgress {
  const stepDistanceAlongM = course.stepDistancesM[stepIndex]!;
  const limitIndex = findFloorIndex(course.speedLimitDistancesM, distanceAlongM);
  return {
    step: course.steps[stepIndex]!,
    distanceToStepM: Math.max(0, stepDistanceAlongM - distanceAlongM),
    followingStep: findFollowingStep(course, stepIndex),
    speedLimitKph: course.speedLimits[limitIndex]?.speedLimitKph ?? null,
    path: course.path,
    distanceAlongM,
    stepDistanceAlongM,
  };
}

function findFollowingStep({ steps, stepDistancesM }: Course, stepIndex: number): Step | null {
  // The instruction to enter a roundabout already names its exit.
  const lastIndex =
    steps[stepIndex + 1]?.maneuver === 'roundabout_exit' ? stepIndex + 1 : stepIndex;
  const gapM = (stepDistancesM[lastIndex + 1] ?? Infinity) - stepDistancesM[lastIndex]!;
  return gapM <= MAX_FOLLOWING_STEP_GAP_M ? (steps[lastIndex + 1] ?? null) : null;
}
