import type { FareType } from '../agencies/schemas.js';

export const DEFAULT_FARE_TYPES: FareType[] = [
  { code: 'full', label: 'Full' },
  { code: 'reduced', label: 'Reduced' },
  { code: 'pass', label: 'Pass' },
  { code: 'free', label: 'Free' },
];

/** A 12 m (40 ft) single-deck bus at full load, at the large end of its class. */
export const STANDARD_BUS = {
  name: 'Standard bus',
  energyKind: 'fuel',
  heightM: 3.4,
  widthM: 2.6,
  lengthM: 12.5,
  weightT: 19.5,
} as const;

/** In walk-around order: outside, the doors and saloon, then the driver's seat. */
export const STANDARD_CHECKLIST = [
  { label: 'Tires, wheels and lug nuts', critical: true },
  { label: 'Free of fluid and air leaks', critical: true },
  { label: 'Headlights, brake lights and turn signals', critical: true },
  { label: 'Body panels and destination signs', critical: false },
  { label: 'Passenger doors and interlock', critical: true },
  { label: 'Wheelchair ramp and securements', critical: true },
  { label: 'Emergency exits', critical: true },
  { label: 'Fire extinguisher and first aid kit', critical: true },
  { label: 'Seats, handrails and stop bell', critical: false },
  { label: 'Interior lights, heating and cooling', critical: false },
  { label: 'Mirrors, windshield and wipers', critical: true },
  { label: 'Horn, radio and farebox', critical: false },
  { label: 'Steering', critical: true },
  { label: 'Service and parking brakes', critical: true },
];
