import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createAdministeredAgency } from '../support/adminCli.js';
import { CALENDAR_HEADER, STOP_TIMES_HEADER, type GtfsFiles } from '../support/gtfsFeed.js';
import { useTestServer } from '../support/testServer.js';

const server = await useTestServer();
const admin = await createAdministeredAgency(server);

function withSecondStopTime(line: string): GtfsFiles {
  return { 'stop_times.txt': [STOP_TIMES_HEADER, 'T1,08:00:00,08:00:00,A,1', line] };
}

function withStops(...lines: string[]): GtfsFiles {
  return { 'stops.txt': ['stop_id,stop_name,stop_lat,stop_lon', ...lines] };
}

test.each<[string, GtfsFiles, string]>([
  [
    'an unknown stop',
    withSecondStopTime('T1,08:10:00,08:10:00,Z,2'),
    'stop_times.txt, line 3, column stop_id: "Z" is not in stops.txt.',
  ],
  [
    'an unknown trip',
    withSecondStopTime('T9,08:10:00,08:10:00,B,2'),
    'stop_times.txt, line 3, column trip_id: "T9" is not in trips.txt.',
  ],
  [
    'a malformed time',
    withSecondStopTime('T1,08:61:00,08:10:00,B,2'),
    'stop_times.txt, line 3, column arrival_time: expected a time as HH:MM:SS',
  ],
  [
    'a time that runs backwards',
    withSecondStopTime('T1,07:50:00,07:50:00,B,2'),
    'stop_times.txt, line 3, column arrival_time: expected a time no earlier than',
  ],
  [
    'a last stop with no time',
    withSecondStopTime('T1,,,B,2'),
    "stop_times.txt, line 3, column arrival_time: a trip's first and last stops need a time.",
  ],
  [
    'a repeated stop_sequence',
    withSecondStopTime('T1,08:10:00,08:10:00,B,1'),
    'stop_times.txt, line 3, column stop_sequence: the trip also has 1 on line 2.',
  ],
  [
    'swapped coordinates, after an empty line and a two-line name',
    withStops('', 'A,"Alder\nStreet",34,-118', 'B,Birch,-118,34'),
    'stops.txt, line 5, column stop_lat: expected a number from -90 to 90, found "-118".',
  ],
  [
    'a repeated ID',
    withStops('A,Alder,34,-118', 'A,Birch,35,-118'),
    'stops.txt, line 3, column stop_id: "A" is also on an earlier line, with other values.',
  ],
  [
    'an unquoted comma',
    withStops('A,Alder, North,34,-118'),
    'stops.txt, line 2: the value "-118" is beyond the header\'s last column.',
  ],
  ['an unclosed quote', withStops('A,"Alder,34,-118'), 'stops.txt is not valid CSV.'],
  [
    'a missing column',
    { 'trips.txt': ['route_id,trip_id', 'R4,T1'] },
    'trips.txt, line 1: the header has no service_id column.',
  ],
  [
    'a date that does not exist',
    { 'calendar.txt': [CALENDAR_HEADER, 'daily,1,1,1,1,1,1,1,20260101,20260230'] },
    'calendar.txt, line 2, column end_date: expected a date as YYYYMMDD, found "20260230".',
  ],
  [
    'agencies in different time zones',
    { 'agency.txt': ['agency_timezone', 'America/Los_Angeles', 'America/Denver'] },
    'agency.txt, line 3, column agency_timezone: expected America/Los_Angeles',
  ],
  [
    'more departures than the limit',
    { 'frequencies.txt': ['trip_id,start_time,end_time,headway_secs', 'T1,6:00:00,22:00:00,10'] },
    'frequencies.txt, line 2, column headway_secs: trip "T1" has more than 3000 departures.',
  ],
  ['a missing file', { 'routes.txt': null }, 'routes.txt is missing or empty'],
  ['no calendar', { 'calendar.txt': null }, 'neither calendar.txt nor calendar_dates.txt'],
  ['no stop times', { 'stop_times.txt': [STOP_TIMES_HEADER] }, 'no trip with two or more stops'],
])('import-gtfs names the cause for %s', async (_description, overrides, expectedMessage) => {
  await expect(admin.importGtfs(overrides)).rejects.toThrow(expectedMessage);
});

test('import-gtfs refuses a file that is not a zip', async () => {
  const filePath = path.join(admin.directory, 'feed.zip');
  await writeFile(filePath, '<html>Not found</html>');

  await expect(admin.run('import-gtfs', filePath)).rejects.toThrow('cannot be read as a GTFS zip');
});

test('an import that fails in its last file leaves the previous schedule', async () => {
  await admin.importGtfs();
  const url = '/trips?block=12A&date=2026-01-15';
  const expectedTrips = await admin.get(url);

  await expect(admin.importGtfs(withSecondStopTime('T1,,,Z,2'))).rejects.toThrow();

  expect(expectedTrips).toHaveLength(1);
  expect(await admin.get(url)).toEqual(expectedTrips);
});
