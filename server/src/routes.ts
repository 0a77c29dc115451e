import { agencyRoutes } from './agencies/routes.js';
import { healthRoutes } from './health/routes.js';
import type { Route } from './http/route.js';

export const routes: Route[] = [...healthRoutes, ...agencyRoutes];
