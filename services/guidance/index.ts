export { createGuidanceService, type GuidanceState } from './guidanceService';
export type { DirectionsRequest } from './reroute';
