export { createGuidanceService, type GuidanceService, type GuidanceState } from './guidanceService';
export type { DirectionsRequest } from './reroute';
