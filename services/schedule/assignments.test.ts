/** @jest-environment node */
import { createDatabase } from '@/database/database';
import { createFakeDisk } from '@/dev/fakes/fakeDisk';
import { createNotices } from '@/services/notices';
import { waitMs } from '@/utils/async';

import { createAssignmentsService, shouldSwitchBlock } from './assignments';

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

test('a slow response with an older assignment does not move the shift back', async () => {
  const disk = await createFakeDisk();
  const createResponse = (id) => ({ isOk: true, data: [{ id, block: { id, name: id } }] });
  const getAssignments = jest
    .fn(async () => createResponse('newer'))
    .mockImplementationOnce(() => waitMs(200).then(() => createResponse('older')));
  const shift = { id: 'shift', block: null };
  const { fetchAssignments } = createAssignmentsService(
    {
      api: { getAssignments },
      database: createDatabase(async () => disk.connection),
      driver: { id: 'driver' },
      notices: createNotices(),
      getNowMs: Date.now,
    },
    { getShift: () => shift, changeBlock: async (block) => (shift.block = block) },
  );

  await Promise.all([fetchAssignments(), fetchAssignments()]);

  expect(shift.block.id).toBe('newer');
});
