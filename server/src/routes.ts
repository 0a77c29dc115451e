import { agencyRoutes } from './agencies/routes.js';
import { healthRoutes } from './health/routes.js';
import type { Route } from './http/route.js';
import { scheduleRoutes } from './schedule/routes.js';
import { routingRoutes } from './routing/routes.js';

export const routes: Route[] = [
  ...healthRoutes,
  ...agencyRoutes,
  ...scheduleRoutes,
  ...routingRoutes,
];
