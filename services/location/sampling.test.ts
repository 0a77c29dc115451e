import { isSampleDue, isSuperseded } from './sampling';

const PARKED = {
  timestampMs: 1_800_000_000_000,
  lat: 51,
  lon: 0,
  accuracyM: 5,
  speedMps: 0,
  bearing: null,
};
const after = (seconds, fields = {}) => ({
  ...PARKED,
  timestampMs: PARKED.timestampMs + seconds * 1000,
  ...fields,
});

function getSamplingIntervalS(isTripRunning, fields = {}) {
  const seconds = Array.from({ length: 60 }, (_unused, index) => index + 1);
  return seconds.find((second) => isSampleDue(after(second, fields), PARKED, isTripRunning));
}

test('a trip is sampled every 5 s even when stationary', () => {
  expect(getSamplingIntervalS(true)).toBe(5);
});

test('a stationary vehicle with no trip is sampled every 30 s', () => {
  expect(getSamplingIntervalS(false)).toBe(30);
});

test('a moving vehicle with no trip is sampled every 5 s', () => {
  expect(getSamplingIntervalS(false, { speedMps: 8 })).toBe(5);
});

test('movement is detected from position when the speed is unknown', () => {
  expect(getSamplingIntervalS(false, { speedMps: null, lat: 51.001 })).toBe(5);
});

test.each([
  ['a duplicate', 0, true],
  ['an overtaken fix', -3, true],
  ['a newer fix', 1, false],
  ['a fix after the clock was set back a day', -86_400, false],
])('%s (%i s) is superseded: %s', (_name, seconds, expected) => {
  expect(isSuperseded(after(seconds), PARKED)).toBe(expected);
});
