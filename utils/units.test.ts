import { convertSpeedLimit, formatDistance, formatSpeed } from './units';

it.each([
  [-3, 'metric', '0 m'],
  [34, 'metric', '30 m'],
  [430, 'metric', '450 m'],
  [990, 'metric', '1.0 km'],
  [9_970, 'metric', '10 km'],
  [20, 'imperial', '70 ft'],
  [150, 'imperial', '500 ft'],
  [305, 'imperial', '0.2 mi'],
  [20_000, 'imperial', '12 mi'],
] as const)('formats %i m in %s units as %s', (distanceM, units, expected) => {
  const { value, unit } = formatDistance(distanceM, units);
  expect(`${value} ${unit}`).toBe(expected);
});

it("formats a speed in the agency's units", () => {
  expect(formatSpeed(13.9, 'metric')).toEqual({ value: '50', unit: 'km/h' });
  expect(formatSpeed(13.9, 'imperial')).toEqual({ value: '31', unit: 'mph' });
});

it('converts a speed limit to the number on the sign', () => {
  expect([40, 56, 89].map((kph) => convertSpeedLimit(kph, 'imperial'))).toEqual([25, 35, 55]);
});
