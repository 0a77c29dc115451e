import { describe, expect, test } from 'vitest';
import { buildBaseMap, type BaseMapOptions } from '../../src/routing/baseMap/buildBaseMap.js';
import type { BaseMap } from '../../src/routing/schemas.js';
import { createMappedAgency } from '../support/mappedAgency.js';
import {
  createOsmData,
  createStreet,
  parsePath,
  toPoint,
  writeMapFile,
} from '../support/testMap.js';
import { useTestServer } from '../support/testServer.js';
import type { OsmData, OsmRelation, OsmTags } from '../support/writeOsmPbf.js';

const STREET = createStreet('Rua São João', '0,0 0,200 0,400');
const SQUARE = '100,0 200,0 200,100 100,100 100,0';

const server = await useTestServer();

function createWay(pathText: string, tags: OsmTags = {}) {
  return { positions: parsePath(pathText), tags };
}

async function buildFeatures(data: OsmData, options: Partial<BaseMapOptions> = {}) {
  const filePath = await writeMapFile(server.config.dataDirectory, data);
  const { geoJson } = await buildBaseMap({
    filePath,
    stops: [],
    maxBytes: 1e6,
    reportProgress() {},
    ...options,
  });
  return (JSON.parse(geoJson) as BaseMap).features;
}

test('a street has its name and class, and rounded [lon, lat] ends without the vertices between', async () => {
  expect(await buildFeatures(createOsmData([STREET]))).toEqual([
    {
      type: 'Feature',
      properties: { kind: 'road', roadClass: 'minor', name: 'Rua São João' },
      geometry: {
        type: 'LineString',
        coordinates: [
          [-118.1, 34.1],
          [-118.1, 34.1036],
        ],
      },
    },
  ]);
});

test.each<{ tags: OsmTags; expected: string[] }>([
  { tags: { natural: 'water' }, expected: ['water Polygon'] },
  { tags: { leisure: 'park' }, expected: ['park Polygon'] },
  { tags: { building: 'house' }, expected: ['building Polygon'] },
  { tags: { railway: 'rail' }, expected: ['rail LineString'] },
  { tags: { waterway: 'canal' }, expected: ['waterway LineString'] },
  { tags: { railway: 'subway', tunnel: 'yes' }, expected: [] },
  { tags: { highway: 'footway' }, expected: [] },
])('a closed way with $tags is drawn as $expected', async ({ tags, expected }) => {
  const features = await buildFeatures(createOsmData([STREET, createWay(SQUARE, tags)]));

  const drawn = features.filter(({ properties }) => properties.kind !== 'road');
  expect(drawn.map(({ properties, geometry }) => `${properties.kind} ${geometry.type}`)).toEqual(
    expected,
  );
});

test('a street is split where the extract lacks one of its nodes', async () => {
  const { nodes, ways } = createOsmData([createStreet('Long Road', '0,0 0,100 0,200 0,300 0,400')]);

  expect(await buildFeatures({ nodes: nodes.filter((node) => node.id !== 3), ways })).toHaveLength(
    2,
  );
});

describe('a lake of two opposed ways and an island', () => {
  const data = createOsmData([
    STREET,
    createWay('50,-50 300,-50 300,200'),
    createWay('50,-50 50,200 300,200'),
    createWay(SQUARE),
  ]);
  const lake: OsmRelation = {
    id: 1,
    tags: { type: 'multipolygon', natural: 'water' },
    members: [
      { type: 'way', id: 2, role: 'outer' },
      { type: 'way', id: 3, role: 'outer' },
      { type: 'way', id: 4, role: 'inner' },
    ],
  };

  test('is one polygon with a hole', async () => {
    const features = await buildFeatures({ ...data, relations: [lake] });

    const water = features.find(({ properties }) => properties.kind === 'water');
    expect(water?.geometry.coordinates).toMatchObject([{ length: 5 }, { length: 5 }]);
  });

  test('is left out when the extract lacks a part of its shore', async () => {
    const features = await buildFeatures({
      ...data,
      ways: data.ways.filter((way) => way.id !== 3),
      relations: [lake],
    });

    expect(features.map(({ properties }) => properties.kind)).toEqual(['road']);
  });
});

test('over its size limit, the map keeps streets near the stops and major roads farther out', async () => {
  const farStreets = Array.from({ length: 50 }, (_, index) =>
    createStreet('Far Street', `${5000 + index * 100},0 ${5000 + index * 100},400`),
  );
  const ways = [
    ...farStreets,
    createStreet('Motorway', '9000,500 9900,500', { highway: 'motorway' }),
    STREET,
  ];

  const features = await buildFeatures(createOsmData(ways), {
    stops: [toPoint([0, 0])],
    maxBytes: 450,
  });

  expect(features.map(({ properties }) => properties.name)).toEqual(['Rua São João', 'Motorway']);
});

describe('GET /map', async () => {
  const agency = await createMappedAgency(server, [STREET]);
  const requestMap = () => server.request(agency.driver).get('/map');

  test.each(['gzip', 'identity'])(
    'serves the base map to a client that accepts %s',
    async (encoding) => {
      const response = await requestMap().set('Accept-Encoding', encoding).expect(200);

      expect(response.headers['content-encoding'] ?? 'identity').toBe(encoding);
      expect(response.body.features[0].properties.name).toBe('Rua São João');
    },
  );

  test('answers 304 to the current ETag', async () => {
    const { headers } = await requestMap();

    await requestMap().set('If-None-Match', headers.etag!).expect(304);
  });

  test('answers 304 also to a client that sends Cache-Control: no-cache, as fetch does', async () => {
    const { headers } = await requestMap();

    await requestMap()
      .set({ 'If-None-Match': headers.etag!, 'Cache-Control': 'no-cache' })
      .expect(304);
  });

  test('answers 200 to the ETag of a replaced map', async () => {
    const { headers } = await requestMap();

    await agency.importMap([STREET]);

    await requestMap().set('If-None-Match', headers.etag!).expect(200);
  });

  test('answers 404 to an agency with no map', async () => {
    const other = await createMappedAgency(server);

    await server.request(other.driver).get('/map').expect(404);
  });
});
