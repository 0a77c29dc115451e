export {
  markStopArrived,
  rebaseTrackerState,
  restoreStopVisits,
  skipNextStop,
} from './corrections';
export type { TrackerEvent } from './events';
export { MAX_USABLE_ACCURACY_M, type Fix } from './fix';
export { getHeading } from './motion';
export { getStopHeading, prepareRoute, type PreparedRoute } from './route';
export {
  createTrackerState,
  getDetachedDistanceM,
  type StopVisit,
  type TrackerState,
} from './state';
export { advanceTracker } from './tracker';
