const MAX_BADGE_LENGTH = 6;
const MAX_INITIAL_COUNT = 4;

/** False where a feed gives a route only a long name, which the screen then shows beside it. */
export function isBadgeSized(routeName: string): boolean {
  return routeName.length <= MAX_BADGE_LENGTH;
}

/** "12" stays "12"; "East Wabash / East Locust" becomes "EWEL", and "Downtown" "Dow". */
export function abbreviateRouteName(routeName: string): string {
  if (isBadgeSized(routeName)) return routeName;
  const words = routeName.split(/[\s/&(),.–-]+/).filter(Boolean);
  if (words.length < 2) return routeName.slice(0, 3);
  const initials = words.map((word) => /^\d+/.exec(word)?.[0] ?? word.charAt(0));
  return initials.slice(0, MAX_INITIAL_COUNT).join('').toUpperCase();
}
