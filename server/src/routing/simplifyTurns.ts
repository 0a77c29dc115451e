import type { StreetRoute, Turn } from './streetRoute.js';

export function simplifyTurns(route: StreetRoute): Turn[] {
  return route.turns;
}
