import { agencyRoutes } from './agencies/routes.js';
import { alertRoutes } from './alerts/routes.js';
import { assignmentRoutes } from './assignments/routes.js';
import { authRoutes } from './auth/routes.js';
import { checklistRoutes } from './checklists/routes.js';
import { healthRoutes } from './health/routes.js';
import type { Route } from './http/route.js';
import { incidentRoutes } from './incidents/routes.js';
import { inspectionRoutes } from './inspections/routes.js';
import { liveVehicleRoutes } from './liveVehicles/routes.js';
import { messageRoutes } from './messages/routes.js';
import { photoRoutes } from './photos/routes.js';
import { positionRoutes } from './positions/routes.js';
import { routingRoutes } from './routing/routes.js';
import { scheduleRoutes } from './schedule/routes.js';
import { shiftRoutes } from './shifts/routes.js';
import { syncRoutes } from './sync/routes.js';
import { tripRunRoutes } from './tripRuns/routes.js';
import { vehicleRoutes } from './vehicles/routes.js';

export const routes: Route[] = [
  ...healthRoutes,
  ...agencyRoutes,
  ...authRoutes,
  ...vehicleRoutes,
  ...checklistRoutes,
  ...syncRoutes,
  ...positionRoutes,
  ...photoRoutes,
  ...shiftRoutes,
  ...tripRunRoutes,
  ...liveVehicleRoutes,
  ...inspectionRoutes,
  ...messageRoutes,
  ...alertRoutes,
  ...incidentRoutes,
  ...assignmentRoutes,
  ...scheduleRoutes,
  ...routingRoutes,
];
