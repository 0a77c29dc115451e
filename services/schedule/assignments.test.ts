import { shouldSwitchBlock } from './assignments';

const NIGHT_BLOCK = { id: 'N1', serviceDate: '2027-01-11', startsAt: '2027-01-11T20:00:00Z' };
const MORNING_BLOCK = { id: 'M1', serviceDate: '2027-01-12', startsAt: '2027-01-12T05:00:00Z' };
const JUST_AFTER_MIDNIGHT_MS = Date.parse('2027-01-12T00:10:00Z');

test('another block of the same service day replaces the current one', () => {
  const assigned = { ...NIGHT_BLOCK, id: 'N2' };

  expect(shouldSwitchBlock(NIGHT_BLOCK, assigned, JUST_AFTER_MIDNIGHT_MS)).toBe(true);
});

test('the next morning’s block does not replace a night block', () => {
  expect(shouldSwitchBlock(NIGHT_BLOCK, MORNING_BLOCK, JUST_AFTER_MIDNIGHT_MS)).toBe(false);
});

test('the next day’s block replaces a night block shortly before it starts', () => {
  const nowMs = Date.parse('2027-01-12T04:30:00Z');

  expect(shouldSwitchBlock(NIGHT_BLOCK, MORNING_BLOCK, nowMs)).toBe(true);
});
