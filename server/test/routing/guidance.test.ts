import { readdir } from 'node:fs/promises';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createLine } from '../../src/geometry/line.js';
import type { Guidance } from '../../src/routing/schemas.js';
import { createMappedAgency, formatStepPath, listInstructions } from '../support/mappedAgency.js';
import {
  createGrid,
  createStreet,
  parsePath,
  toPoint,
  toPosition,
  type Position,
} from '../support/testMap.js';
import { useTestServer } from '../support/testServer.js';

const ARRIVAL = 'Arrive at the end of the route';

const server = await useTestServer();

describe('on a street grid', async () => {
  const agency = await createMappedAgency(server, [
    ...createGrid(5, 200),
    createStreet('Spur Lane', '800,400 1100,400'),
  ]);

  test('guidance follows the published detour, not the fastest way', async () => {
    const guidance = await agency.getGuidance({ shape: '0,100 0,400 200,400 200,0 300,0' });

    expect(listInstructions(guidance)).toEqual([
      'Head north on 1st Avenue',
      'Turn right onto 3rd Street',
      'Turn right onto 2nd Avenue',
      'Turn left onto 1st Street',
      ARRIVAL,
    ]);
    expect(guidance.unmatchedLengthM).toBe(0);
  });

  test('a loop that crosses itself and ends at its start keeps every turn', async () => {
    const shape = '300,200 600,200 600,400 400,400 400,0 200,0 200,200 300,200';

    expect(formatStepPath(await agency.getGuidance({ shape }))).toBe(shape);
  });

  test('an out-and-back street has one U-turn, at its end', async () => {
    const guidance = await agency.getGuidance({
      shape: '600,300 600,400 1100,400 600,400 600,500',
    });

    expect(guidance.steps.map((step) => step.maneuver)).toEqual([
      'depart',
      'right',
      'uturn_left',
      'right',
      'arrive',
    ]);
    expect(toPosition([guidance.steps[2]!.lat, guidance.steps[2]!.lon])[0]).toBeGreaterThan(1080);
  });

  test('a shape that leaves the map is followed to its end, with turns from its geometry', async () => {
    const guidance = await agency.getGuidance({ shape: '100,600 400,600 400,1500 900,1500' });

    expect(listInstructions(guidance)).toEqual([
      'Head east on 4th Street',
      'Turn left onto 3rd Avenue',
      'Turn right',
      ARRIVAL,
    ]);
    expect(formatStepPath(guidance)).toBe('100,600 400,600 400,1500 900,1500');
    expect(guidance.unmatchedLengthM).toBeCloseTo(1200, -2);
  });

  test('an unmapped stretch in the middle adds its turns and no departure or arrival', async () => {
    const guidance = await agency.getGuidance({
      shape: '100,0 300,0 300,-200 500,-200 500,0 700,0',
    });

    expect(listInstructions(guidance)).toEqual([
      'Head east on 1st Street',
      'Turn right',
      'Turn left',
      'Turn left',
      'Turn right onto 1st Street',
      ARRIVAL,
    ]);
  });

  test('a shape wholly outside the map gets turns from its geometry', async () => {
    const guidance = await agency.getGuidance({ shape: '9000,0 9000,300 8700,300' });

    expect(listInstructions(guidance)).toEqual(['Head north', 'Turn left', ARRIVAL]);
    expect(guidance.unmatchedLengthM).toBe(600);
  });

  test('a shape of a few meters has only a departure and an arrival', async () => {
    const guidance = await agency.getGuidance({ shape: '200,100 200,104' });

    expect(formatStepPath(guidance)).toBe('200,100 200,104');
  });

  test('a shape drawn up to 8 m off the streets gives the same turns as an exact one', async () => {
    const shape = '100,200 200,200 400,200 400,400 400,600 600,600 600,400 700,400';
    const expected = listInstructions(await agency.getGuidance({ shape }));
    const offset = fc.integer({ min: -8, max: 8 });
    const offsets = fc.array(fc.tuple(offset, offset), { minLength: 8, maxLength: 8 });
    const vehicle = { heightM: 3.3, widthM: 2.5, lengthM: 12, weightT: 18 };

    await fc.assert(
      fc.asyncProperty(offsets, async (offsetsM) => {
        const points = parsePath(shape).map(([eastM, northM], index) =>
          toPoint([eastM + offsetsM[index]![0], northM + offsetsM[index]![1]]),
        );
        const guidance = await server.routing.getGuidance(
          agency.agency.id,
          { shape: points, stops: [] },
          vehicle,
        );
        expect(listInstructions(guidance)).toEqual(expected);
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  test('any shape is followed from end to end, with steps in order', async () => {
    const coordinate = fc.integer({ min: -300, max: 1100 });
    const shapes = fc.uniqueArray(fc.tuple(coordinate, coordinate), {
      minLength: 2,
      maxLength: 8,
      selector: String,
    });
    const vehicle = { heightM: 3.3, widthM: 2.5, lengthM: 12, weightT: 18 };

    await fc.assert(
      fc.asyncProperty(shapes, async (positions: Position[]) => {
        const shape = positions.map(toPoint);
        const { steps, geometry } = await server.routing.getGuidance(
          agency.agency.id,
          { shape, stops: [] },
          vehicle,
        );
        const indexes = steps.map((step) => step.geometryIndex);
        expect(indexes).toEqual(indexes.toSorted((a, b) => a - b));
        expect(createLine([shape[0]!, geometry[0]!]).lengthM).toBeLessThanOrEqual(50);
        expect(createLine([shape.at(-1)!, geometry.at(-1)!]).lengthM).toBeLessThanOrEqual(50);
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  test('a trip with no shape is routed through its stops', async () => {
    const guidance = await agency.getGuidance({ stops: '100,-6 206,100 300,194 406,300' });

    expect(formatStepPath(guidance)).toBe('100,0 200,0 200,200 400,200 400,300');
  });

  test('a stop that is nearer to a cross street causes no turn into it', async () => {
    const guidance = await agency.getGuidance({ stops: '100,192 394,190 700,192' });

    expect(listInstructions(guidance)).toEqual(['Head east on 2nd Street', ARRIVAL]);
  });

  test('a trip with no shape and a stop off the map is refused by the number of that stop', async () => {
    const trip = await agency.importTrip({ stops: '100,0 300,0 5000,0' });

    const { body } = await server
      .request(agency.driver)
      .get(`/trips/${trip.id}/guidance`)
      .expect(422);

    expect(body).toMatchObject({ code: 'outside_map', detail: expect.stringMatching(/^Stop 3 /) });
  });

  test("another agency's trip is not found", async () => {
    const trip = await agency.importTrip({ shape: '0,100 0,300' });
    const other = await createMappedAgency(server);

    await server.request(other.driver).get(`/trips/${trip.id}/guidance`).expect(404);
  });
});

describe('where the map forbids the published route', async () => {
  const agency = await createMappedAgency(server, [
    createStreet('Cross Street', '-200,0 0,0 300,0 600,0 800,0'),
    createStreet('Top Street', '-200,400 0,400 300,400 600,400 800,400'),
    createStreet('Contraflow Road', '0,400 0,0', { oneway: 'yes' }),
    createStreet('Transit Mall', '300,0 300,400', { highway: 'pedestrian' }),
    createStreet('Low Road', '600,0 600,400', { maxheight: '2.8' }),
  ]);

  test.each([
    { street: 'Contraflow Road', eastM: 0 },
    { street: 'Transit Mall', eastM: 300 },
    { street: 'Low Road', eastM: 600 },
  ])('guidance still takes $street', async ({ street, eastM }) => {
    const guidance = await agency.getGuidance({
      shape: `${eastM - 150},0 ${eastM},0 ${eastM},400 ${eastM + 150},400`,
    });

    expect(listInstructions(guidance)).toEqual([
      'Head east on Cross Street',
      `Turn left onto ${street}`,
      'Turn right onto Top Street',
      ARRIVAL,
    ]);
    expect(guidance.unmatchedLengthM).toBe(0);
  });
});

test('between a low underpass and the road beside it, guidance takes the one that the bus fits', async () => {
  const agency = await createMappedAgency(server, [
    createStreet('Main Street', '0,0 0,300'),
    createStreet('Underpass', '0,300 0,600', { maxheight: '2.8' }),
    createStreet('Level Road', '0,300 12,340 12,560 0,600'),
    createStreet('Main Street', '0,600 0,900'),
  ]);

  const { geometry } = await agency.getGuidance({ shape: '3,100 3,800' });

  expect(geometry.map(toPosition)).toContainEqual([12, 340]);
});

describe('with no map', async () => {
  const agency = await createMappedAgency(server);

  test('a trip with a shape gets turns from its geometry', async () => {
    const guidance = await agency.getGuidance({ shape: '0,0 0,300 300,300' });

    expect(listInstructions(guidance)).toEqual(['Head north', 'Turn right', ARRIVAL]);
  });

  test.each([6, 18])('a %i m spur that the shape draws to a stop is not a turn', async (spurM) => {
    const guidance = await agency.getGuidance({ shape: `0,0 0,100 ${spurM},100 0,100 0,200` });

    expect(listInstructions(guidance)).toEqual(['Head north', ARRIVAL]);
  });

  test('a trip with no shape is refused', async () => {
    const trip = await agency.importTrip({ stops: '0,0 0,300' });

    await server.request(agency.driver).get(`/trips/${trip.id}/guidance`).expect(503);
  });
});

describe('the guidance cache', () => {
  const shape = '0,100 0,300';

  test('stores one result for concurrent requests', async () => {
    const agency = await createMappedAgency(server, [createStreet('Old Road', '0,0 0,400')]);
    const trip = await agency.importTrip({ shape });

    const results = await Promise.all(
      [1, 2, 3].map(() => agency.get<Guidance>(`/trips/${trip.id}/guidance`)),
    );

    const map = await server.routing.findMap(agency.agency.id);
    expect(await readdir(map!.guidanceDirectory)).toHaveLength(1);
    expect(results).toEqual([results[0], results[0], results[0]]);
  });

  test('is discarded by a new map, without a restart', async () => {
    const agency = await createMappedAgency(server, [createStreet('Old Road', '0,0 0,400')]);
    await agency.getGuidance({ shape });

    await agency.importMap([createStreet('New Road', '0,0 0,400')]);

    expect((await agency.getGuidance({ shape })).steps[0]?.street).toBe('New Road');
  });
});
