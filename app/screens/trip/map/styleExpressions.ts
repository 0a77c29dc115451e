import type { MapLayer } from '@/context/mapCanvas';

export const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' };

/** Selects the features whose `kind` property is one of `kinds`. */
export function matchKind(...kinds: string[]): MapLayer['filter'] {
  return ['match', ['get', 'kind'], kinds, true, false];
}

/** Interpolates between values, given as `{zoom: value}` with integer zoom levels. */
export function interpolateByZoom(valuesByZoom: Record<number, unknown>) {
  const stops = Object.entries(valuesByZoom).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ['interpolate', ['exponential', 1.5], ['zoom'], ...stops];
}
