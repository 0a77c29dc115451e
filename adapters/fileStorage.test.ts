// Runs on the in-memory file system that expo-file-system ships for Jest.
import { File } from 'expo-file-system';

import { createFileStorage } from './fileStorage';

const storage = createFileStorage();
const readText = async (fileName: string) =>
  Buffer.from((await storage.readBytes(fileName))!).toString();

afterEach(() => jest.restoreAllMocks());

test('replaces a file in the document directory', async () => {
  await storage.writeText('map.json', 'old');
  await storage.writeText('map.json', 'new');

  expect(await readText('map.json')).toBe('new');
  expect(await storage.getUri('map.json')).toMatch(/^file:.*\/document\/map\.json$/);
});

function fillDiskDuringWrites() {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementation(function (this: File, content) {
    write.call(this, content.slice(0, 1));
    throw new Error('No space left on device');
  });
}

test('frees the space of a write that fills the disk', async () => {
  fillDiskDuringWrites();

  await expect(storage.writeText('map.json', 'new')).rejects.toThrow('No space');
  expect(await storage.getUri('map.json.tmp')).toBeNull();
});

test('keeps the old content when the disk fills during a write', async () => {
  await storage.writeText('map.json', 'old');
  fillDiskDuringWrites();

  await expect(storage.writeText('map.json', 'new')).rejects.toThrow('No space');
  expect(await readText('map.json')).toBe('old');
});

test('reads a deleted file as missing', async () => {
  await storage.writeText('photo.jpg', 'jpeg');

  await storage.deleteFile('photo.jpg');

  expect(await storage.getUri('photo.jpg')).toBeNull();
  expect(await storage.readBytes('photo.jpg')).toBeNull();
});

test('deleting a missing file does nothing', async () => {
  await expect(storage.deleteFile('missing.jpg')).resolves.toBeUndefined();
});
