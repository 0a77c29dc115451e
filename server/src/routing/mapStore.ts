import { randomUUID } from 'node:crypto';
import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** The files of one import. They never change, because Valhalla cannot reload a graph. */
export interface StoredMap {
  /** Sorts in the order in which the imports started. */
  id: string;
  directory: string;
  graphDirectory: string;
  guidanceDirectory: string;
  baseMapPath: string;
  compressedBaseMapPath: string;
}

/** Holds the ID of the agency's map in service. */
const CURRENT_FILE_NAME = 'current';

function getAgencyDirectory(dataDirectory: string, agencyId: string): string {
  return path.join(dataDirectory, 'maps', agencyId);
}

function getStoredMap(agencyDirectory: string, id: string): StoredMap {
  const directory = path.join(agencyDirectory, id);
  return {
    id,
    directory,
    graphDirectory: path.join(directory, 'graph'),
    guidanceDirectory: path.join(directory, 'guidance'),
    baseMapPath: path.join(directory, 'base-map.geojson'),
    compressedBaseMapPath: path.join(directory, 'base-map.geojson.gz'),
  };
}

/** Returns the paths for a new import, which no server reads until `activateMap`. */
export function allocateMap(dataDirectory: string, agencyId: string): StoredMap {
  const id = `${Date.now()}-${randomUUID().slice(0, 8)}`;
  return getStoredMap(getAgencyDirectory(dataDirectory, agencyId), id);
}

/** Reads the disk on every call, so that a running server sees a new import at once. */
export async function findCurrentMap(
  dataDirectory: string,
  agencyId: string,
): Promise<StoredMap | null> {
  const agencyDirectory = getAgencyDirectory(dataDirectory, agencyId);
  const id = await readFileIfExists(path.join(agencyDirectory, CURRENT_FILE_NAME));
  return id === null ? null : getStoredMap(agencyDirectory, id.trim());
}

/** Puts `map` in service. The map that it replaces stays for requests in flight; older ones go. */
export async function activateMap(
  dataDirectory: string,
  agencyId: string,
  map: StoredMap,
): Promise<void> {
  const agencyDirectory = getAgencyDirectory(dataDirectory, agencyId);
  const previousMap = await findCurrentMap(dataDirectory, agencyId);
  await writeFileAtomically(path.join(agencyDirectory, CURRENT_FILE_NAME), map.id);
  if (!previousMap) return;

  for (const entry of await readdir(agencyDirectory, { withFileTypes: true })) {
    if (entry.isDirectory() && entry.name < previousMap.id && entry.name !== map.id) {
      await rm(path.join(agencyDirectory, entry.name), { recursive: true, force: true });
    }
  }
}

export async function readFileIfExists(filePath: string): Promise<string | null> {
  try {
    return await readFile(filePath, 'utf8');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

/** Another process reads either the old content or the new, never a part. */
export async function writeFileAtomically(filePath: string, content: string): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await writeFile(temporaryPath, content, { flush: true });
  await rename(temporaryPath, filePath);
}
