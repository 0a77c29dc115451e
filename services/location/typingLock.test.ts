import { isTypingLocked } from './typingLock';

test.each([
  { speedKph: 6, ageS: 1, expected: true },
  { speedKph: 4, ageS: 1, expected: false },
  { speedKph: null, ageS: 1, expected: false },
  { speedKph: 50, ageS: 11, expected: false },
])(
  'at $speedKph km/h measured $ageS s ago the lock is $expected',
  ({ speedKph, ageS, expected }) => {
    const fix = { speedMps: speedKph === null ? null : speedKph / 3.6 };

    expect(isTypingLocked({ fix, receivedAtMs: 0 }, ageS * 1000)).toBe(expected);
  },
);
