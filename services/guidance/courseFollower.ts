import type { Fix } from '@/services/tracking';

import type { Announcer } from './announcer';
import { describeProgress, findStepIndex, type Course, type CourseProgress } from './course';

const MIN_MOVING_SPEED_MPS = 1;
/** Shows that the vehicle is moving when its fixes carry no speed. */
const MIN_MOVED_DISTANCE_M = 25;

export type CourseFollower = ReturnType<typeof createCourseFollower>;

/** Turns positions along one course into banner contents and spoken cues. */
export function createCourseFollower(course: Course, announcer: Announcer) {
  let stepIndex = 0;
  let startM: number | null = null;
  let hasMoved = false;

  /** `newFix` is null when the position does not come from a new fix on the course. */
  function followCourse(distanceAlongM: number, newFix: Fix | null): CourseProgress {
    const previousIndex = stepIndex;
    stepIndex = findStepIndex(course, distanceAlongM, previousIndex);
    if (stepIndex < previousIndex) announcer.forgetSteps(course.steps.slice(stepIndex));
    const progress = describeProgress(course, stepIndex, distanceAlongM);
    if (!newFix) return progress;

    // A vehicle that is parked, at a layover or off route, gets no turn cue until it moves.
    startM ??= distanceAlongM;
    hasMoved ||=
      (newFix.speedMps ?? 0) >= MIN_MOVING_SPEED_MPS ||
      distanceAlongM - startM >= MIN_MOVED_DISTANCE_M;
    if (hasMoved) announcer.announceStep(progress, newFix);
    return progress;
  }

  return { followCourse, forgetCues: () => announcer.forgetSteps(course.steps) };
}
