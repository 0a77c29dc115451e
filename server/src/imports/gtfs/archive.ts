import { posix } from 'node:path';
import { openPromise, type Entry, type ZipFile } from 'yauzl';
import type { CsvFile } from '../csv/readCsvRows.js';
import { InputError } from '../inputError.js';

export interface GtfsArchive {
  /** Returns null for a file that is absent or empty. */
  findFile(name: string): CsvFile | null;
  requireFile(name: string): CsvFile;
  close(): void;
}

const MAX_FILE_BYTES = 2 * 1024 ** 3;
/** A byte-order mark and a line break. */
const EMPTY_FILE_BYTES = 5;

export async function openGtfsArchive(path: string): Promise<GtfsArchive> {
  const { zipFile, entries } = await openZipFile(path);

  function findFile(name: string): CsvFile | null {
    const entry = entries.get(name);
    if (!entry || entry.uncompressedSize <= EMPTY_FILE_BYTES) return null;
    if (entry.uncompressedSize > MAX_FILE_BYTES) {
      throw new InputError(`${name} is larger than the limit of 2 GiB.`);
    }
    return { name, openStream: () => zipFile.openReadStreamPromise(entry) };
  }

  function requireFile(name: string): CsvFile {
    const file = findFile(name);
    if (!file) throw new InputError(`${name} is missing or empty in ${path}; GTFS requires it.`);
    return file;
  }

  return { findFile, requireFile, close: () => zipFile.close() };
}

async function openZipFile(path: string) {
  let zipFile: ZipFile | undefined;
  try {
    zipFile = await openPromise(path, { autoClose: false });
    const entries: Entry[] = [];
    for await (const entry of zipFile.eachEntry()) entries.push(entry);
    return { zipFile, entries: indexFeedEntries(entries) };
  } catch (error) {
    zipFile?.close();
    throw new InputError(`${path} cannot be read as a GTFS zip file: ${(error as Error).message}`);
  }
}

/** The feed is the shallowest directory that has a stop_times.txt. */
function indexFeedEntries(entries: Entry[]): Map<string, Entry> {
  const getName = (entry: Entry) => posix.basename(entry.fileName).toLowerCase();
  const getDepth = (entry: Entry) => entry.fileName.split('/').length;

  const [first, second] = entries
    .filter((entry) => getName(entry) === 'stop_times.txt')
    .sort((a, b) => getDepth(a) - getDepth(b));
  if (!first) throw new Error('it has no stop_times.txt.');
  if (second && getDepth(second) === getDepth(first)) {
    throw new Error(`it holds several feeds (${first.fileName}, ${second.fileName}).`);
  }

  const feedDirectory = posix.dirname(first.fileName);
  return new Map(
    entries
      .filter((entry) => posix.dirname(entry.fileName) === feedDirectory)
      .map((entry) => [getName(entry), entry]),
  );
}
