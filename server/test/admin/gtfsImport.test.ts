import { describe, expect, test } from 'vitest';
import type { Block, Trip } from '../../src/schedule/schemas.js';
import { createAdministeredAgency, runAdmin } from '../support/adminCli.js';
import {
  CALENDAR_HEADER,
  STOP_TIMES_HEADER,
  writeGtfsZip,
  type GtfsFiles,
} from '../support/gtfsFeed.js';
import { useTestServer } from '../support/testServer.js';

const server = await useTestServer();

const SHAPES_HEADER = 'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence';
const SHAPED_TRIP = ['route_id,service_id,trip_id,block_id,shape_id', 'R4,daily,T1,12A,S1'];
const BLANK_TIME_AT_B = [
  STOP_TIMES_HEADER,
  'T1,8:00:00,8:00:00,A,1',
  'T1,,,B,2',
  'T1,8:20:00,,C,3',
];

/** Returns block 12A's trips on a day when Los Angeles is at UTC-8. */
async function importTrips(overrides: GtfsFiles): Promise<Trip[]> {
  const admin = await createAdministeredAgency(server);
  await admin.importGtfs(overrides);
  return admin.get('/trips?block=12A&date=2026-01-15');
}

function listDepartureTimes(trip: Trip | undefined) {
  return trip?.stopTimes.map(({ departure }) => departure.slice(11, 19));
}

describe('stop times', () => {
  test('a blank time is interpolated by straight-line distance when there is no shape', async () => {
    const [trip] = await importTrips({ 'stop_times.txt': BLANK_TIME_AT_B });

    expect(listDepartureTimes(trip)).toEqual(['16:00:00', '16:05:00', '16:20:00']);
  });

  test('a blank time is interpolated by distance along the shape', async () => {
    // The bus passes C and comes back, so B is an eighth of the way.
    const [trip] = await importTrips({
      'trips.txt': SHAPED_TRIP,
      'stop_times.txt': [...BLANK_TIME_AT_B.slice(0, -1), 'T1,8:20:00,,A,3'],
      'shapes.txt': [SHAPES_HEADER, 'S1,34,-118,1', 'S1,34.02,-118,2', 'S1,34,-118,3'],
    });

    expect(listDepartureTimes(trip)).toEqual(['16:00:00', '16:02:30', '16:20:00']);
  });

  test("a blank time is interpolated by the feed's own distances when it has them", async () => {
    const [trip] = await importTrips({
      'stop_times.txt': [
        `${STOP_TIMES_HEADER},shape_dist_traveled`,
        'T1,8:00:00,8:00:00,A,1,0',
        'T1,,,B,2,1.5',
        'T1,8:20:00,8:20:00,C,3,2',
      ],
    });

    expect(listDepartureTimes(trip)).toEqual(['16:00:00', '16:15:00', '16:20:00']);
  });

  test('interpolated and approximate times are not timepoints', async () => {
    const [trip] = await importTrips({
      'stop_times.txt': [
        `${STOP_TIMES_HEADER},timepoint`,
        'T1,8:00:00,8:00:00,A,1,',
        'T1,,,B,2,',
        'T1,8:20:00,8:20:00,C,3,0',
      ],
    });

    expect(trip?.stopTimes.map(({ isTimepoint }) => isTimepoint)).toEqual([true, false, false]);
  });

  test('a time that wraps at midnight belongs to the next day', async () => {
    const [trip] = await importTrips({
      'stop_times.txt': [STOP_TIMES_HEADER, 'T1,23:55:00,23:55:00,A,1', 'T1,00:05:00,00:05:00,C,2'],
    });

    expect(trip?.stopTimes[1]?.arrival).toBe('2026-01-16T08:05:00.000Z');
  });

  test('rows may be in any order', async () => {
    const trips = await importTrips({
      'trips.txt': ['route_id,service_id,trip_id,block_id', 'R4,daily,T1,12A', 'R4,daily,T2,12A'],
      'stop_times.txt': [
        STOP_TIMES_HEADER,
        'T2,9:20:00,9:20:00,A,10',
        'T1,8:20:00,8:20:00,C,10',
        'T2,9:00:00,9:00:00,C,9',
        'T1,8:00:00,8:00:00,A,9',
      ],
    });

    expect(trips.map((trip) => trip.stopTimes.map(({ stopId }) => stopId))).toEqual([
      ['A', 'C'],
      ['C', 'A'],
    ]);
  });

  test('each frequency-based departure is a trip with its own ID', async () => {
    const trips = await importTrips({
      'frequencies.txt': [
        'trip_id,start_time,end_time,headway_secs',
        'T1,10:00:00,11:00:00,1800',
        'T1,11:00:00,11:30:00,3600',
      ],
    });

    expect(trips.map(listDepartureTimes)).toEqual([
      ['18:00:00', '18:05:00', '18:20:00'],
      ['18:30:00', '18:35:00', '18:50:00'],
      ['19:00:00', '19:05:00', '19:20:00'],
    ]);
    expect(new Set(trips.map(({ id }) => id)).size).toBe(3);
  });
});

describe('optional data', () => {
  test('shape points are ordered by sequence, without repeats', async () => {
    const [trip] = await importTrips({
      'trips.txt': SHAPED_TRIP,
      'shapes.txt': [SHAPES_HEADER, 'S1,34.02,-118,10', 'S1,34,-118,1', 'S1,34,-118,2'],
    });

    expect(trip?.shape).toEqual([
      [34, -118],
      [34.02, -118],
    ]);
  });

  test('a trip with no headsign is named after its last stop', async () => {
    const [trip] = await importTrips({ 'trips.txt': SHAPED_TRIP });

    expect(trip?.headsign).toBe('Cedar Street');
  });

  test('a route with no short name or color gets its long name and a visible color', async () => {
    const [trip] = await importTrips({ 'routes.txt': ['route_id,route_long_name', 'R4,Harbor'] });

    expect(trip?.route).toEqual({
      id: 'R4',
      shortName: 'Harbor',
      longName: 'Harbor',
      color: '#7E22CE',
    });
  });

  test('trips with no block_id form one block per route', async () => {
    const admin = await createAdministeredAgency(server);
    await admin.importGtfs({ 'trips.txt': ['route_id,service_id,trip_id', 'R4,daily,T1'] });

    expect(await admin.get<Block[]>('/blocks?date=2026-01-15')).toMatchObject([
      { id: 'route:R4', name: 'Route 4', kind: 'route' },
    ]);
  });

  test('routes that share a short name get blocks with different names', async () => {
    const admin = await createAdministeredAgency(server);
    await admin.importGtfs({
      'routes.txt': ['route_id,route_short_name,route_long_name', 'R4,4,Harbor', 'N4,4,Night'],
      'trips.txt': ['route_id,service_id,trip_id', 'R4,daily,T1'],
    });

    expect(await admin.get('/blocks?date=2026-01-15')).toMatchObject([
      { name: 'Route 4 (Harbor)' },
    ]);
  });

  test('pathway nodes without coordinates and on-demand trips do not fail the import', async () => {
    const admin = await createAdministeredAgency(server);

    const summary = await admin.importGtfs({
      'stops.txt': [
        'stop_id,stop_lat,stop_lon,location_type',
        'A,34,-118,',
        'C,35,-118,0',
        'N,,,3',
      ],
      'trips.txt': ['route_id,service_id,trip_id', 'R4,daily,T1', 'R4,daily,flex'],
      'stop_times.txt': [
        `${STOP_TIMES_HEADER},location_id,start_pickup_drop_off_window`,
        'T1,8:00:00,8:00:00,A,1,,',
        'T1,8:20:00,8:20:00,C,2,,',
        'flex,,,,1,zone,8:00:00',
        'flex,,,,2,zone,8:00:00',
      ],
    });

    expect(summary.tripCount).toBe(1);
    expect(summary.warnings[0]).toMatch(/left out.*: 1, such as "flex"/);
  });
});

describe('packaging', () => {
  test('the files may be in a nested directory', async () => {
    const admin = await createAdministeredAgency(server);

    const summary = await admin.run('import-gtfs', await writeGtfsZip(admin.directory, {}, 'a/b/'));

    expect(summary).toMatchObject({ routeCount: 1, stopCount: 3, tripCount: 1, stopTimeCount: 3 });
  });

  test('a byte-order mark, CRLF and spaces around values are ignored', async () => {
    const [trip] = await importTrips({
      'trips.txt': [
        '\uFEFF"route_id", service_id, trip_id, trip_headsign,block_id\r',
        'R4, daily, T1, "São, João", 12A\r',
      ],
    });

    expect(trip?.headsign).toBe('São, João');
  });

  test('an exactly repeated row is ignored', async () => {
    const row = 'daily,1,1,1,1,1,1,1,20200101,20991231';

    expect(await importTrips({ 'calendar.txt': [CALENDAR_HEADER, row, row] })).toHaveLength(1);
  });

  test('the routes of several agencies in one feed are all imported', async () => {
    const admin = await createAdministeredAgency(server);

    const summary = await admin.importGtfs({
      'agency.txt': ['agency_id,agency_timezone', '1,America/Los_Angeles', '2,America/Los_Angeles'],
      'routes.txt': ['route_id,agency_id,route_short_name', 'R4,1,4', 'R5,2,5'],
    });

    expect(summary.routeCount).toBe(2);
  });
});

describe('the summary', () => {
  async function importAndPrint(overrides: GtfsFiles) {
    const { agency, directory } = await createAdministeredAgency(server);
    const feedPath = await writeGtfsZip(directory, overrides);
    return runAdmin(server, ['import-gtfs', '--agency', agency.code, feedPath]);
  }

  test('follows progress on standard error with counts on standard output', async () => {
    const { stdout, stderr } = await importAndPrint({});

    expect(stderr).toContain('Reading the stop times');
    expect(stdout).toContain('Imported 1 route, 3 stops, 1 trip, 3 stop times, 0 shapes.');
  });

  test('says when the feed has no service today', async () => {
    const { stdout } = await importAndPrint({
      'calendar.txt': [CALENDAR_HEADER, 'daily,1,1,1,1,1,1,1,20160101,20161231'],
    });

    expect(stdout).toMatch(/no service today.*expired on 2016-12-31/);
  });

  test("says when the feed's time zone is not the agency's", async () => {
    const { stdout } = await importAndPrint({ 'agency.txt': ['agency_timezone', 'Europe/Dublin'] });

    expect(stdout).toContain("The feed's times are in Europe/Dublin");
  });
});

test('a Markdown code fence around routes.txt adds no route', async () => {
  const { importGtfs } = await createAdministeredAgency(server);

  const summary = await importGtfs({
    'routes.txt': ['```csv', 'route_id,route_short_name', 'R4,4', '```'],
  });

  expect(summary.routeCount).toBe(1);
});
