export type Units = 'metric' | 'imperial';

interface FormattedDistance {
  value: string;
  unit: 'm' | 'km' | 'ft' | 'mi';
}

interface FormattedSpeed {
  value: string;
  unit: 'km/h' | 'mph';
}

export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_MILE = 1609.344;
const SECONDS_PER_HOUR = 3600;

export function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

function formatLongDistance(value: number): string {
  return value < 9.95 ? value.toFixed(1) : value.toFixed(0);
}

/** Rounds more coarsely with distance, so that the figure is readable in a moving vehicle. */
export function formatDistance(distanceM: number, units: Units): FormattedDistance {
  const meters = Math.max(0, distanceM);
  if (units === 'metric') {
    const roundedM = roundToStep(meters, meters < 300 ? 10 : 50);
    return roundedM < 1000
      ? { value: String(roundedM), unit: 'm' }
      : { value: formatLongDistance(meters / 1000), unit: 'km' };
  }
  const feet = meters / METERS_PER_FOOT;
  const roundedFeet = roundToStep(feet, feet < 100 ? 10 : 50);
  return roundedFeet < 1000
    ? { value: String(roundedFeet), unit: 'ft' }
    : { value: formatLongDistance(meters / METERS_PER_MILE), unit: 'mi' };
}

export function formatSpeed(speedMps: number, units: Units): FormattedSpeed {
  const metersPerHour = Math.max(0, speedMps) * SECONDS_PER_HOUR;
  return units === 'metric'
    ? { value: (metersPerHour / 1000).toFixed(0), unit: 'km/h' }
    : { value: (metersPerHour / METERS_PER_MILE).toFixed(0), unit: 'mph' };
}

/** Returns the number on the road sign. Map data stores a 35 mph limit as 56 km/h. */
export function convertSpeedLimit(speedLimitKph: number, units: Units): number {
  return units === 'metric'
    ? Math.round(speedLimitKph)
    : roundToStep((speedLimitKph * 1000) / METERS_PER_MILE, 5);
}
