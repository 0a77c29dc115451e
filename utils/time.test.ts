import { formatDay, formatDuration, formatTime, formatTimeWithSeconds, MINUTE_MS } from './time';

const LOS_ANGELES = 'America/Los_Angeles';

test('formats a time in the given zone on the day that daylight saving ends', () => {
  expect(formatTime('2026-11-01T16:00:00Z', LOS_ANGELES)).toBe('8:00');
});

test('formats midnight as hour 0', () => {
  expect(formatTimeWithSeconds('2027-01-11T08:05:07Z', LOS_ANGELES)).toBe('0:05:07');
});

test('calls a day "Today" by the calendar of the given zone', () => {
  const nowMs = Date.parse('2027-01-12T03:00:00Z');
  expect(formatDay('2027-01-11T20:00:00Z', nowMs, LOS_ANGELES)).toBe('Today');
});

test('names any other day', () => {
  const nowMs = Date.parse('2027-01-12T09:00:00Z');
  expect(formatDay('2027-01-12T07:00:00Z', nowMs, LOS_ANGELES)).toBe('Monday 11 January');
});

test.each([
  [-1, '0 min'],
  [4.9, '4 min'],
  [120, '2 h'],
  [441, '7 h 21 min'],
])('formats a duration of %d minutes as "%s"', (minutes, expected) => {
  expect(formatDuration(minutes * MINUTE_MS)).toBe(expected);
});
