export { createPath, findFloorIndex, getBearingAt, getPointAt, slicePath, type Path } from './path';
export {
  clampValue,
  findCircleEntry,
  getBearing,
  getDistanceM,
  getTurnDegrees,
  interpolatePoint,
  interpolateValue,
  movePoint,
  offsetPoint,
  toLatLon,
  type LatLon,
} from './points';
export { findProjections, projectOntoPath, type Projection } from './projection';
