import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { stringify } from 'csv-stringify/sync';
import { strToU8, zipSync } from 'fflate';

import { writeOsmPbf, type OsmData } from '../../server/test/support/writeOsmPbf';
import { VEHICLES } from './agencyDescription';
import { convertToCoordinates } from './coordinates';
import { createGtfsTables } from './gtfsFeed';
import type { Way } from './mainStreets';
import { generateTown } from './town';

/** Without it each entry would carry the current time, and the archive would differ on each run. */
const ZIP_ENTRY_DATE = '2020-01-01T12:00:00';

/** Writes the files that the admin commands import, and returns their paths. */
export async function writeDemoAgencyFiles(outputDirectory: string, timezone?: string) {
  const paths = {
    gtfsPath: path.join(outputDirectory, 'gtfs.zip'),
    mapPath: path.join(outputDirectory, 'map.osm.pbf'),
    vehiclesPath: path.join(outputDirectory, 'vehicles.csv'),
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(paths.gtfsPath, createGtfsArchive(timezone));
  await writeFile(paths.mapPath, writeOsmPbf(convertToOsmData(generateTown())));
  await writeFile(paths.vehiclesPath, formatCsv(VEHICLES));
  return paths;
}

function formatCsv(rows: object[]): string {
  return stringify(rows, { header: true });
}

function createGtfsArchive(timezone?: string): Uint8Array {
  const entries = Object.entries(createGtfsTables(timezone)).map(([fileName, rows]) => [
    fileName,
    strToU8(formatCsv(rows)),
  ]);
  return zipSync(Object.fromEntries(entries), { mtime: ZIP_ENTRY_DATE });
}

function convertToOsmData(ways: Way[]): OsmData {
  const uniquePoints = [...new Set(ways.flatMap(({ points }) => points))];
  const nodeIds = new Map(uniquePoints.map((point, index) => [point, index + 1]));
  return {
    nodes: [...nodeIds].map(([point, id]) => ({ id, ...convertToCoordinates(point) })),
    ways: ways.map(({ tags, points }, index) => ({
      id: index + 1,
      nodeIds: points.map((point) => nodeIds.get(point)!),
      tags,
    })),
  };
}
