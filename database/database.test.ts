/** @jest-environment node */
import { createFakeDisk } from '@/dev/fakes/fakeDisk';

import { createDatabase } from './database';
import { MIGRATIONS } from './migrations.generated';
import { settings } from './schema';
import { createSetting } from './settings';

const openOn = (disk) => createDatabase(async () => disk.connection);

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

test('stored data is there when the database is opened again', async () => {
  const disk = await createFakeDisk();
  await createSetting(openOn(disk), 'key').writeValue({ size: 'large' });

  expect(await createSetting(openOn(disk), 'key').readValue()).toEqual({ size: 'large' });
});

test('a write that fails halfway stores nothing', async () => {
  const disk = await createFakeDisk();

  await openOn(disk).write(async (queries) => {
    await queries.insert(settings).values({ key: 'key', value: 1 });
    throw new Error('Interrupted.');
  });

  expect(disk.countRows('settings')).toBe(0);
});

test('a full disk is reported until a write succeeds', async () => {
  const disk = await createFakeDisk();
  const database = openOn(disk);
  const setting = createSetting(database, 'key');

  disk.state.isFull = true;
  await setting.writeValue(1);
  expect(database.store.getState().hasWriteFailed).toBe(true);

  disk.state.isFull = false;
  await setting.writeValue(1);
  expect(database.store.getState().hasWriteFailed).toBe(false);
});

test('a database of a newer release is refused', async () => {
  const disk = await createFakeDisk();
  disk.querySql(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  await expect(createSetting(openOn(disk), 'key').readValue()).rejects.toMatchObject({
    cause: { message: expect.stringContaining('newer') },
  });
});
