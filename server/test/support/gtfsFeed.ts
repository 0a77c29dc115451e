import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { zipSync } from 'fflate';

/** File contents by name, each as a list of lines. Null leaves the file out. */
export type GtfsFiles = Record<string, string[] | null>;

export const STOP_TIMES_HEADER = 'trip_id,arrival_time,departure_time,stop_id,stop_sequence';
export const CALENDAR_HEADER =
  'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date';

/** One daily trip on block 12A, due north: B is a quarter of the way from A to C. */
const MINIMAL_FEED: GtfsFiles = {
  'agency.txt': ['agency_name,agency_timezone', 'Test Transit,America/Los_Angeles'],
  'routes.txt': [
    'route_id,route_short_name,route_long_name,route_color',
    'R4,4,Harbor Line,0055AA',
  ],
  'stops.txt': [
    'stop_id,stop_name,stop_lat,stop_lon',
    'A,Alder Street,34.000,-118.000',
    'B,Birch Street,34.005,-118.000',
    'C,Cedar Street,34.020,-118.000',
  ],
  'calendar.txt': [CALENDAR_HEADER, 'daily,1,1,1,1,1,1,1,20200101,20991231'],
  'trips.txt': ['route_id,service_id,trip_id,trip_headsign,block_id', 'R4,daily,T1,Harbor,12A'],
  'stop_times.txt': [
    STOP_TIMES_HEADER,
    'T1,08:00:00,08:00:00,A,1',
    'T1,08:04:00,08:05:00,B,2',
    'T1,08:20:00,08:20:00,C,3',
  ],
};

/** Writes the minimal feed with `overrides` applied, and returns the zip file's path. */
export async function writeGtfsZip(
  outputDirectory: string,
  overrides: GtfsFiles = {},
  entryPrefix = '',
): Promise<string> {
  const entries = Object.entries({ ...MINIMAL_FEED, ...overrides }).flatMap(([name, lines]) =>
    lines ? [[entryPrefix + name, Buffer.from(`${lines.join('\n')}\n`)]] : [],
  );
  const zipPath = path.join(outputDirectory, `${randomUUID()}.zip`);
  await writeFile(zipPath, zipSync(Object.fromEntries(entries)));
  return zipPath;
}
