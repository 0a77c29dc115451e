import { mkdir, rm, writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { InputError } from '../imports/inputError.js';
import { buildBaseMap } from './baseMap/buildBaseMap.js';
import { assertOsmFile } from './baseMap/readOsmFile.js';
import type { Point } from '../geometry/line.js';
import { activateMap, allocateMap } from './mapStore.js';
import { buildGraph } from './valhalla/buildGraph.js';
import type { DrivingSide } from './valhalla/config.js';
import { loadRoutingEngine } from './valhalla/engine.js';

export type ImportStage = 'Building the base map' | 'Building the road graph';

interface MapImport {
  dataDirectory: string;
  agencyId: string;
  filePath: string;
  drivingSide: DrivingSide;
  /** The agency's stops, around which a base map over its size limit is kept. */
  stops: Point[];
  reportProgress?(stage: ImportStage, fraction: number): void;
}

interface MapImportSummary {
  mapId: string;
  featureCount: number;
  omittedFeatureCount: number;
  baseMapBytes: number;
  compressedBaseMapBytes: number;
}

/** A phone's renderer parses the whole base map into memory when a trip starts. */
const MAX_BASE_MAP_BYTES = 10_000_000;

/** Builds an agency's base map and road graph. The old map stays in service until both exist. */
export async function importMap(options: MapImport): Promise<MapImportSummary> {
  const { dataDirectory, agencyId, filePath, drivingSide, stops, reportProgress } = options;
  await assertOsmFile(filePath);
  await loadRoutingEngine().catch((error: Error) => {
    throw new InputError(
      `Importing a map needs the optional package @valhallajs/valhallajs, which runs on Linux and Apple silicon: ${error.message}`,
    );
  });

  const { geoJson, featureCount, omittedFeatureCount } = await buildBaseMap({
    filePath,
    stops,
    maxBytes: MAX_BASE_MAP_BYTES,
    reportProgress: (fraction) => reportProgress?.('Building the base map', fraction),
  });
  const compressedGeoJson = gzipSync(geoJson, { level: 9 });

  const map = allocateMap(dataDirectory, agencyId);
  try {
    await mkdir(map.guidanceDirectory, { recursive: true });
    await writeFile(map.baseMapPath, geoJson);
    await writeFile(map.compressedBaseMapPath, compressedGeoJson);
    await buildGraph({
      filePath,
      graphDirectory: map.graphDirectory,
      drivingSide,
      reportProgress: (fraction) => reportProgress?.('Building the road graph', fraction),
    });
  } catch (error) {
    await rm(map.directory, { recursive: true, force: true });
    throw error;
  }
  await activateMap(dataDirectory, agencyId, map);

  return {
    mapId: map.id,
    featureCount,
    omittedFeatureCount,
    baseMapBytes: Buffer.byteLength(geoJson),
    compressedBaseMapBytes: compressedGeoJson.length,
  };
}
