import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createInstantFormatter, getServiceDay } from '../../src/schedule/serviceDays.js';

test('the instant formatter agrees with Date.toISOString', () => {
  const formatInstant = createInstantFormatter();
  const property = fc.property(
    fc.constantFrom('1969-12-31', '2026-03-08', '2026-12-31', '2028-02-28'),
    fc.constantFrom('America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Auckland'),
    fc.integer({ min: -600, max: 400_000 }),
    (date, timezone, timeS) => {
      const day = getServiceDay(date, timezone);

      expect(formatInstant(day, timeS)).toBe(new Date(day.startMs + timeS * 1000).toISOString());
    },
  );

  fc.assert(property, { seed: 1, numRuns: 500 });
});
