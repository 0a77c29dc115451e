import { readdir, truncate } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { runAdmin } from '../support/adminCli.js';
import { createMappedAgency } from '../support/mappedAgency.js';
import { createOsmData, createStreet, parsePath, writeMapFile } from '../support/testMap.js';
import { useTestServer } from '../support/testServer.js';
import { writeOsmPbf } from '../support/writeOsmPbf.js';

const OLD_MAP = [createStreet('Old Road', '0,0 0,400')];
const NEW_MAP = [createStreet('New Road', '0,0 0,400')];
const ALONG_THE_ROAD = { from: '0,100', to: '0,300' };

const server = await useTestServer();

test('import-map reports the progress of both stages and a summary', async () => {
  const { agency, directory } = await createMappedAgency(server);
  const filePath = await writeMapFile(directory, createOsmData(NEW_MAP));

  const { stdout, stderr } = await runAdmin(server, [
    'import-map',
    '--agency',
    agency.code,
    filePath,
  ]);

  expect(stderr).toMatch(/base map: 100%.*road graph: 40%.*road graph: 100%/s);
  expect(stdout).toContain('The map is in service. Its base map has 1 feature');
});

test('a running server routes on a new map at once', async () => {
  const agency = await createMappedAgency(server, OLD_MAP);
  await agency.getRoute(ALONG_THE_ROAD);

  await agency.importMap(NEW_MAP);

  expect((await agency.getRoute(ALONG_THE_ROAD)).steps[0]?.street).toBe('New Road');
});

test('only the map in service and the one before it stay on disk', async () => {
  const agency = await createMappedAgency(server, OLD_MAP);

  const previous = await agency.importMap(OLD_MAP);
  const current = await agency.importMap(NEW_MAP);

  const directory = path.join(server.config.dataDirectory, 'maps', agency.agency.id);
  expect((await readdir(directory)).sort()).toEqual([previous.mapId, current.mapId, 'current']);
});

test('an extract that repeats a way is imported', async () => {
  const agency = await createMappedAgency(server);
  const { nodes, ways } = createOsmData(NEW_MAP);
  const filePath = await writeMapFile(agency.directory, { nodes, ways: [...ways, ...ways] });

  expect(await agency.run('import-map', filePath)).toMatchObject({ featureCount: 1 });
});

describe('a bad file', async () => {
  const agency = await createMappedAgency(server, OLD_MAP);
  const data = createOsmData(NEW_MAP);
  const bytes = writeOsmPbf(data);
  const park = { positions: parsePath('0,0 0,90 90,90 0,0'), tags: { leisure: 'park' } };

  test.each([
    { cause: 'is empty', content: Buffer.alloc(0) },
    { cause: 'is XML', content: Buffer.from('<?xml version="1.0"?><osm version="0.6"></osm>') },
    { cause: 'is not in the .osm.pbf format', content: Buffer.from('PK\x03\x04 a zip file') },
    { cause: 'is truncated', content: bytes.subarray(0, -20) },
    { cause: 'is damaged', content: Buffer.from(bytes).fill(0, bytes.length - 30) },
    { cause: 'is not sorted', content: Buffer.concat([bytes, bytes]) },
    {
      cause: 'has negative IDs',
      content: writeOsmPbf({ ...data, nodes: [{ id: -1, lat: 0, lon: 0 }, ...data.nodes] }),
    },
    { cause: 'contains no streets', content: writeOsmPbf(createOsmData([park])) },
    { cause: 'contains no streets', content: writeOsmPbf({ ...data, nodes: [] }) },
  ])(
    'that $cause is refused by that cause, and the old map stays in service',
    async ({ cause, content }) => {
      const filePath = await writeMapFile(agency.directory, content);

      await expect(agency.run('import-map', filePath)).rejects.toThrow(`The map file ${cause}`);

      expect((await agency.getRoute(ALONG_THE_ROAD)).steps[0]?.street).toBe('Old Road');
    },
  );

  test('that does not exist is named', async () => {
    const filePath = path.join(agency.directory, 'missing.osm.pbf');

    await expect(agency.run('import-map', filePath)).rejects.toThrow(filePath);
  });

  test('over the size limit is refused unread', async () => {
    const filePath = await writeMapFile(agency.directory, bytes);
    await truncate(filePath, 501e6);

    await expect(agency.run('import-map', filePath)).rejects.toThrow('exceeds 500 MB');
  });
});
