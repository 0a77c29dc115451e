import { describe, expect, test } from 'vitest';
import { createTestUser, createTestVehicle } from '../support/fixtures.js';
import { createMappedAgency, formatStepPath, listInstructions } from '../support/mappedAgency.js';
import { buildShift } from '../support/records.js';
import { createGrid, createStreet, toPoint } from '../support/testMap.js';
import { useTestServer } from '../support/testServer.js';
import type { OsmTags } from '../support/writeOsmPbf.js';

const NORTH = 0;
const EAST = 90;
const SOUTH = 180;
const WEST = 270;

const server = await useTestServer();

describe('on a street grid', async () => {
  const agency = await createMappedAgency(server, [
    ...createGrid(5, 200),
    createStreet('Spur Lane', '800,400 1100,400'),
    createStreet('Exit Road', '0,400 -900,400', { oneway: 'yes' }),
  ]);

  test('a turn missed northbound: the new route starts northbound', async () => {
    const route = await agency.getRoute({ from: '200,260', heading: NORTH, to: '300,200' });

    expect(route.steps[0]?.instruction).toBe('Head north on 2nd Avenue');
    expect(formatStepPath(route)).toBe('200,260 200,400 400,400 400,200 300,200');
  });

  test("the route reaches the stop in the trip's direction", async () => {
    const route = await agency.getRoute({
      from: '100,200',
      heading: EAST,
      to: '300,200',
      toHeading: WEST,
    });

    expect(formatStepPath(route)).toMatch(/ 400,200 300,200$/);
  });

  test('each step gives the distance to the next and its vertex in the geometry', async () => {
    const { steps, geometry } = await agency.getRoute({
      from: '200,100',
      heading: NORTH,
      to: '350,200',
    });

    expect(steps.map((step) => Math.round(step.distanceM))).toEqual([100, 150, 0]);
    expect(steps.map((step) => geometry[step.geometryIndex])).toEqual(
      steps.map(({ lat, lon }) => [lat, lon]),
    );
  });

  test('a dead end is left by a U-turn, since there is no other way', async () => {
    const route = await agency.getRoute({ from: '900,400', heading: EAST, to: '700,400' });

    expect(route.steps.map((step) => step.maneuver)).toEqual(['depart', 'uturn_left', 'arrive']);
  });

  test('a route to where the vehicle already is has no turns', async () => {
    const route = await agency.getRoute({ from: '200,100', heading: SOUTH, to: '200,100' });

    expect(route.steps.map((step) => step.maneuver)).toEqual(['depart', 'arrive']);
  });

  test.each([
    { end: 'start', from: '5000,5000', to: '200,100' },
    { end: 'destination', from: '200,100', to: '400,1100' },
    { end: 'destination', from: '200,100', to: '0,-6000000' },
  ])('a $end off the map is refused by name ($from to $to)', async ({ end, from, to }) => {
    const { body } = await agency.requestRoute({ from, to }).expect(422);

    expect(body).toMatchObject({
      code: 'outside_map',
      detail: expect.stringContaining(`The ${end} is more than 200 m`),
    });
  });

  test('a one-way street that leaves the map has no route back', async () => {
    const { body } = await agency
      .requestRoute({ from: '-600,400', heading: WEST, to: '200,100' })
      .expect(422);

    expect(body.code).toBe('no_route');
  });

  test.each([
    'from=34.1&to=34.1,-118.1',
    'from=91,0&to=34.1,-118.1',
    'from=a,b&to=1,2',
    'from=,&to=1,2',
    'from=1,2&to=1,2&heading=-1',
  ])('the query %s is invalid', async (query) => {
    await server.request(agency.driver).get(`/route?${query}`).expect(400);
  });

  test("another agency's vehicle type is not found", async () => {
    const other = await createMappedAgency(server);
    const { typeId } = await createTestVehicle(server, other.agency.id);

    await agency.requestRoute({ from: '200,100', to: '200,300', vehicleType: typeId }).expect(404);
  });

  test("another agency does not route on this agency's map", async () => {
    const other = await createMappedAgency(server);

    const { body } = await other.requestRoute({ from: '200,100', to: '200,300' }).expect(503);

    expect(body).toMatchObject({
      code: 'routing_unavailable',
      detail: 'No map has been imported for this agency.',
    });
  });
});

describe('on a divided road', async () => {
  const oneWay = { highway: 'primary', oneway: 'yes' };
  const agency = await createMappedAgency(server, [
    createStreet('Grand Avenue', '14,-400 14,0 14,200 14,400 14,600', oneWay),
    createStreet('Grand Avenue', '0,600 0,400 0,200 0,0 0,-400', oneWay),
    createStreet('South Street', '-300,0 0,0 14,0 300,0'),
    createStreet('Middle Street', '0,200 14,200 300,200'),
    createStreet('Upper Street', '0,400 14,400 300,400'),
    createStreet('North Street', '-300,600 0,600 14,600'),
    createStreet('West Road', '-300,0 -300,600'),
    createStreet('East Road', '300,0 300,200 300,400'),
  ]);

  test('the route goes around the block instead of turning across the median', async () => {
    const route = await agency.getRoute({
      from: '14,100',
      heading: NORTH,
      to: '0,-200',
      toHeading: SOUTH,
    });

    expect(listInstructions(route)).toEqual([
      'Head north on Grand Avenue',
      'Turn right onto Middle Street',
      'Turn right onto East Road',
      'Turn right onto South Street',
      'Turn left onto Grand Avenue',
      'Arrive at the stop',
    ]);
  });

  test('a route that could only start against the direction of travel is refused', async () => {
    const { body } = await agency
      .requestRoute({ from: '0,-300', heading: SOUTH, to: '14,100' })
      .expect(422);

    expect(body.detail).toBe('No route starts in the direction of travel.');
  });
});

/** Main Street runs north, and has `limit` from 300 to 340 m. Ring Road goes around that stretch. */
function createAgencyWithLimit(limit: OsmTags) {
  return createMappedAgency(server, [
    createStreet('Main Street', '0,0 0,200 0,300'),
    createStreet('Main Street', '0,300 0,340', limit),
    createStreet('Main Street', '0,340 0,500 0,700'),
    createStreet('Ring Road', '0,200 400,200 400,500 0,500'),
  ]);
}

const PAST_THE_LIMIT = { from: '0,100', heading: NORTH, to: '0,600' };
const STRAIGHT_PATH = '0,100 0,600';
const RING_ROAD_PATH = '0,100 0,200 0,500 0,600';

describe('with a 3.0 m bridge', async () => {
  const agency = await createAgencyWithLimit({ maxheight: '3.0' });
  const bus = await createTestVehicle(server, agency.agency.id, { heightM: 3.3 });
  const minibus = await createTestVehicle(server, agency.agency.id, { heightM: 2.8 });

  test('the shortest reroute passes under a 3.0 m bridge: a 3.3 m bus goes around', async () => {
    const route = await agency.getRoute({ ...PAST_THE_LIMIT, vehicleType: bus.typeId });

    expect(formatStepPath(route)).toBe(RING_ROAD_PATH);
  });

  test('a 2.8 m minibus passes under it', async () => {
    const route = await agency.getRoute({ ...PAST_THE_LIMIT, vehicleType: minibus.typeId });

    expect(formatStepPath(route)).toBe(STRAIGHT_PATH);
  });

  test("with no vehicle type and no shift, the agency's largest vehicle applies", async () => {
    expect(formatStepPath(await agency.getRoute(PAST_THE_LIMIT))).toBe(RING_ROAD_PATH);
  });

  test("with no vehicle type, the vehicle of the driver's shift applies", async () => {
    const driver = await createTestUser(server, agency.agency.id);
    await server
      .request(driver)
      .post('/sync')
      .send({ records: [buildShift(minibus.id)] })
      .expect(200);

    const query = { from: toPoint([0, 100]).join(), to: toPoint([0, 600]).join() };
    const { body } = await server.request(driver).get('/route').query(query).expect(200);

    expect(formatStepPath(body)).toBe(STRAIGHT_PATH);
  });

  test('a bus 15 m before the bridge is turned back, not sent under it', async () => {
    const route = await agency.getRoute({
      ...PAST_THE_LIMIT,
      from: '0,285',
      vehicleType: bus.typeId,
    });

    expect(formatStepPath(route)).toBe('0,285 0,300 0,200 0,500 0,600');
  });

  test('a stop 15 m past the bridge is not reached through it', async () => {
    const route = await agency.getRoute({
      ...PAST_THE_LIMIT,
      to: '0,355',
      vehicleType: bus.typeId,
    });

    expect(formatStepPath(route)).toBe('0,100 0,200 0,500 0,355');
  });

  test.each([{ from: '0,310' }, { to: '0,330' }])(
    'a route with %o, on the limited street, is refused with the limit',
    async (end) => {
      const { body } = await agency
        .requestRoute({ ...PAST_THE_LIMIT, ...end, vehicleType: bus.typeId })
        .expect(422);

      expect(body).toMatchObject({
        code: 'no_route',
        detail: expect.stringContaining("height limit of 3 m, and the vehicle's height is 3.3 m"),
      });
    },
  );
});

describe.each<OsmTags>([
  { maxwidth: '2.2' },
  { maxlength: '10' },
  { maxweight: '7.5' },
  { maxheight: `10'6"` },
])('with the limit %o', async (limit) => {
  const agency = await createAgencyWithLimit(limit);

  test('a standard bus goes around', async () => {
    expect(formatStepPath(await agency.getRoute(PAST_THE_LIMIT))).toBe(RING_ROAD_PATH);
  });

  test('a standard bus gets no route that starts on the limited street', async () => {
    await agency.requestRoute({ ...PAST_THE_LIMIT, from: '0,310' }).expect(422);
  });
});
