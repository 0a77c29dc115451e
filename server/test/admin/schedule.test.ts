import { afterEach, describe, expect, test, vi } from 'vitest';
import { listBlocks } from '../../src/schedule/blockQueries.js';
import type { Assignment, Block, Trip } from '../../src/schedule/schemas.js';
import { findTripPattern, listTrips } from '../../src/schedule/tripQueries.js';
import { createAdministeredAgency } from '../support/adminCli.js';
import { createTestUser } from '../support/fixtures.js';
import { CALENDAR_HEADER, STOP_TIMES_HEADER, type GtfsFiles } from '../support/gtfsFeed.js';
import { useTestServer } from '../support/testServer.js';

const server = await useTestServer();
afterEach(() => vi.useRealTimers());

const TRIPS_URL = '/trips?block=12A&date=2026-01-15';
const EXCEPTIONS_HEADER = 'service_id,date,exception_type';
const NIGHT_TRIP = {
  'stop_times.txt': [STOP_TIMES_HEADER, 'T1,25:30:00,25:30:00,A,1', 'T1,25:50:00,25:50:00,C,2'],
};

async function createScheduledAgency(overrides?: GtfsFiles) {
  const admin = await createAdministeredAgency(server);
  await admin.importGtfs(overrides);
  return admin;
}

test('GET /trips?shapes=first sends a shared shape once', async () => {
  const admin = await createScheduledAgency({
    'shapes.txt': [
      'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence',
      'S,34,-118,1',
      'S,34.02,-118,2',
    ],
    'trips.txt': ['route_id,service_id,trip_id,block_id,shape_id', 'R4,daily,T1,12A,S'],
    'frequencies.txt': ['trip_id,start_time,end_time,headway_secs', 'T1,08:00:00,09:00:00,1800'],
  });

  const trips = await admin.get<Trip[]>(`${TRIPS_URL}&shapes=first`);

  expect(trips.map(({ shape }) => shape.length)).toEqual([2, 0]);
});

test('GET /trips returns each trip with its route, stops and instants', async () => {
  const admin = await createScheduledAgency();

  const [trip] = await admin.get<Trip[]>(TRIPS_URL);

  expect(trip).toMatchObject({
    id: '2026-01-15_28800_VDE',
    routeId: 'R4',
    route: { id: 'R4', shortName: '4', longName: 'Harbor Line', color: '#0055AA' },
    headsign: 'Harbor',
    serviceDate: '2026-01-15',
    blockId: '12A',
    shape: [],
  });
  expect(trip?.stopTimes[1]).toEqual({
    stopId: 'B',
    seq: 2,
    name: 'Birch Street',
    lat: 34.005,
    lon: -118,
    arrival: '2026-01-15T16:04:00.000Z',
    departure: '2026-01-15T16:05:00.000Z',
    isTimepoint: true,
  });
});

test('GET /blocks totals a block over every service that runs that day', async () => {
  const admin = await createScheduledAgency({
    'calendar_dates.txt': [EXCEPTIONS_HEADER, 'extra,20260115,1'],
    'trips.txt': ['route_id,service_id,trip_id,block_id', 'R4,daily,T1,12A', 'R4,extra,T2,12A'],
    'stop_times.txt': [
      STOP_TIMES_HEADER,
      'T1,8:00,,A,1',
      'T1,8:20,,C,2',
      'T2,9:00,,C,1',
      'T2,9:20,,A,2',
    ],
  });

  expect(await admin.get('/blocks?date=2026-01-15')).toEqual([
    {
      id: '12A',
      name: 'Block 12A',
      kind: 'vehicle',
      serviceDate: '2026-01-15',
      startsAt: '2026-01-15T16:00:00.000Z',
      endsAt: '2026-01-15T17:20:00.000Z',
      tripCount: 2,
    },
  ]);
});

test("an agency sees none of another's schedule", async () => {
  await createScheduledAgency();
  const otherAdmin = await createScheduledAgency({
    'trips.txt': ['route_id,service_id,trip_id,block_id', 'R4,daily,T1,7'],
  });

  expect(await otherAdmin.get(TRIPS_URL)).toEqual([]);
});

test('an agency with no feed has no blocks', async () => {
  const admin = await createAdministeredAgency(server);

  expect(await admin.get('/blocks')).toEqual([]);
});

describe('service dates', () => {
  const WEEKDAYS = [CALENDAR_HEADER, 'daily,1,1,1,1,1,0,0,20260105,20260116'];

  test.each<[string, GtfsFiles, string, number]>([
    ['on its first date', { 'calendar.txt': WEEKDAYS }, '2026-01-05', 1],
    ['on its last date', { 'calendar.txt': WEEKDAYS }, '2026-01-16', 1],
    ['not on a Sunday', { 'calendar.txt': WEEKDAYS }, '2026-01-11', 0],
    ['not after its last date', { 'calendar.txt': WEEKDAYS }, '2026-01-19', 0],
    [
      'not on a removed date',
      { 'calendar_dates.txt': [EXCEPTIONS_HEADER, 'daily,20260115,2'] },
      '2026-01-15',
      0,
    ],
    [
      'on an added date, with no calendar.txt',
      { 'calendar.txt': null, 'calendar_dates.txt': [EXCEPTIONS_HEADER, 'daily,20260115,1'] },
      '2026-01-15',
      1,
    ],
  ])('a service runs %s', async (_description, overrides, date, expectedTripCount) => {
    const admin = await createScheduledAgency(overrides);

    expect(await admin.get(`/trips?block=12A&date=${date}`)).toHaveLength(expectedTripCount);
  });

  test.each([
    ['2026-11-01', '2026-11-01T16:00:00.000Z'],
    ['2026-03-08', '2026-03-08T15:00:00.000Z'],
  ])('08:00 on %s, when clocks change in Los Angeles, is %s', async (date, expectedInstant) => {
    const admin = await createScheduledAgency();

    const [trip] = await admin.get<Trip[]>(`/trips?block=12A&date=${date}`);

    expect(trip?.stopTimes[0]?.departure).toBe(expectedInstant);
  });

  test("times count in the feed's time zone when the agency has another", async () => {
    const admin = await createScheduledAgency({ 'agency.txt': ['agency_timezone', 'Asia/Tokyo'] });

    const [trip] = await admin.get<Trip[]>(TRIPS_URL);

    expect(trip?.stopTimes[0]?.departure).toBe('2026-01-14T23:00:00.000Z');
  });
});

describe('with no date', () => {
  async function listCurrent(localTime: string) {
    const { agency } = await createScheduledAgency(NIGHT_TRIP);
    const period = { nowMs: Date.parse(`${localTime}-08:00`) };
    const { withAgency } = server.database;
    return {
      trips: await withAgency(agency.id, (transaction) => listTrips(transaction, '12A', period)),
      blocks: await withAgency(agency.id, (transaction) => listBlocks(transaction, period)),
    };
  }

  function listServiceDates(items: (Trip | Block)[]) {
    return items.map(({ serviceDate }) => serviceDate);
  }

  test('a 25:30 trip that leaves at 01:33 is listed, and is 3 minutes behind schedule', async () => {
    const admin = await createScheduledAgency(NIGHT_TRIP);
    vi.setSystemTime('2026-01-16T01:33:00-08:00');
    const driver = await createTestUser(server, admin.agency.id);

    const response = await server.request(driver).get('/trips?block=12A').expect(200);

    expect(Date.now() - Date.parse(response.body[0].stopTimes[0].departure)).toBe(180_000);
  });

  test("yesterday's block and trip stay listed for an hour after their scheduled end", async () => {
    const { trips, blocks } = await listCurrent('2026-01-16T02:50:00');

    expect(listServiceDates(trips)).toEqual(['2026-01-15', '2026-01-16']);
    expect(listServiceDates(blocks)).toEqual(['2026-01-15', '2026-01-16']);
  });

  test("only today's block and trip are listed after that", async () => {
    const { trips, blocks } = await listCurrent('2026-01-16T02:51:00');

    expect(listServiceDates(trips)).toEqual(['2026-01-16']);
    expect(listServiceDates(blocks)).toEqual(['2026-01-16']);
  });

  test('today is the local date when UTC is already on the next', async () => {
    const { trips } = await listCurrent('2026-01-16T23:00:00');

    expect(listServiceDates(trips)).toEqual(['2026-01-16']);
  });
});

describe('a re-import', () => {
  test('keeps the IDs of unchanged trips and patterns', async () => {
    const admin = await createScheduledAgency();
    const expectedTrips = await admin.get(TRIPS_URL);

    await admin.importGtfs();

    expect(await admin.get(TRIPS_URL)).toEqual(expectedTrips);
  });

  test('changes the pattern ID when a stop moves', async () => {
    const admin = await createScheduledAgency();
    const [previousTrip] = await admin.get<Trip[]>(TRIPS_URL);

    await admin.importGtfs({
      'stops.txt': [
        'stop_id,stop_name,stop_lat,stop_lon',
        'A,Alder Street,34.000,-118.000',
        'B,Birch Street,34.006,-118.000',
        'C,Cedar Street,34.020,-118.000',
      ],
    });

    const [trip] = await admin.get<Trip[]>(TRIPS_URL);
    expect(trip?.id).toBe(previousTrip?.id);
    expect(trip?.patternId).not.toBe(previousTrip?.patternId);
  });

  test('keeps assignments', async () => {
    const admin = await createScheduledAgency();
    await admin.importCsv('import-assignments', ['employee_id,date,block', '0042,2026-01-15,12A']);

    await admin.importGtfs();

    const assignments = await admin.get<Assignment[]>('/assignments?date=2026-01-15');
    expect(assignments).toMatchObject([{ block: { id: '12A' } }]);
  });

  test('is never seen half done, even while another runs', async () => {
    const admin = await createScheduledAgency();
    let isImporting = true;
    const imports = Promise.all(
      ['Alder', 'Aspen', 'Ash'].map((name) =>
        admin.importGtfs({
          'stops.txt': ['stop_id,stop_name,stop_lat,stop_lon', `A,${name},1,1`, 'B,,2,1', 'C,,3,1'],
        }),
      ),
    ).finally(() => (isImporting = false));

    const tripCounts = new Set<number>();
    while (isImporting) tripCounts.add((await admin.get<Trip[]>(TRIPS_URL)).length);
    await imports;

    expect([...tripCounts]).toEqual([1]);
  });
});

describe('findTripPattern', () => {
  test('finds a trip whose GTFS ID is not URL-safe', async () => {
    const admin = await createScheduledAgency({
      'trips.txt': ['route_id,service_id,trip_id,block_id', 'R4,daily,é/1#2?,12A'],
      'stop_times.txt': [STOP_TIMES_HEADER, 'é/1#2?,8:00,,A,1', 'é/1#2?,8:20,,C,2'],
    });
    const [trip] = await admin.get<Trip[]>(TRIPS_URL);
    const id = encodeURIComponent(trip?.id ?? '');

    const pattern = await server.database.withAgency(admin.agency.id, (it) =>
      findTripPattern(it, id),
    );

    expect(pattern).toMatchObject({
      patternId: trip?.patternId,
      stops: [{ lat: 34 }, { lat: 34.02 }],
    });
  });

  test.each(['T1', '2026-01-15_28801_VDE', '2026-13-15_28800_VDE', '2026-01-15_28800_AAAA'])(
    'returns null for the ID %s',
    async (id) => {
      const { agency } = await createScheduledAgency();

      expect(
        await server.database.withAgency(agency.id, (it) => findTripPattern(it, id)),
      ).toBeNull();
    },
  );
});
