import { createReadStream } from 'node:fs';
import { open, stat } from 'node:fs/promises';
import { pipeline, type TransformCallback } from 'node:stream';
import { OSMTransform } from 'osm-pbf-parser-node';
import { InputError } from '../../imports/inputError.js';

export type Tags = Partial<Record<string, string>>;

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: string; ref: number; role: string }[];
  tags?: Tags;
}

export type OsmElement =
  | { type: 'node'; id: number; lat: number; lon: number }
  | { type: 'way'; id: number; refs: number[]; tags?: Tags }
  | OsmRelation;

/** An import holds 16 bytes for each node; an extract of this size has about 70 million. */
const MAX_FILE_SIZE_MB = 500;
/** The first block's type follows its 4-byte length and a 2-byte field header. */
const SIGNATURE = { offset: 6, text: 'OSMHeader' };
const TYPE_ORDER = { node: 0, way: 1, relation: 2 };

/** The parser throws from its stream callbacks, where an exception would end the process. */
class OsmParser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback) {
    try {
      super._transform(chunk, encoding, callback);
    } catch (error) {
      callback(
        new InputError(`The map file is damaged: ${(error as Error).message}. Download it again.`),
      );
    }
  }

  override _flush(callback: TransformCallback) {
    try {
      super._flush(callback);
    } catch {
      callback(new InputError('The map file is truncated. Download it again.'));
    }
  }
}

/** Throws an `InputError` unless `filePath` is an .osm.pbf file within the size limit. */
export async function assertOsmFile(filePath: string): Promise<void> {
  const stats = await stat(filePath).catch(() => null);
  if (!stats?.isFile()) throw new InputError(`The map file ${filePath} does not exist.`);
  if (stats.size === 0) throw new InputError('The map file is empty.');
  if (stats.size > MAX_FILE_SIZE_MB * 1e6) {
    throw new InputError(
      `The map file exceeds ${MAX_FILE_SIZE_MB} MB. Cut it to the service area with "osmium extract".`,
    );
  }

  const file = await open(filePath);
  const { buffer } = await file.read(Buffer.alloc(64)).finally(() => file.close());
  const start = buffer.toString('latin1');
  if (start.startsWith(SIGNATURE.text, SIGNATURE.offset)) return;
  throw new InputError(
    /<\?xml|<osm/.test(start)
      ? 'The map file is XML, not .osm.pbf. Convert it with "osmium cat MAP.osm -o MAP.osm.pbf".'
      : 'The map file is not in the .osm.pbf format.',
  );
}

/**
 * Calls `visitElement` for each node, then each way, then each relation, in order of ID. Throws an
 * `InputError` for the faults on which Valhalla's builder would abort without naming a cause.
 */
export async function readOsmFile(
  filePath: string,
  visitElement: (element: OsmElement) => void,
  reportProgress: (fraction: number) => void,
): Promise<void> {
  const { size } = await stat(filePath);
  const file = createReadStream(filePath);
  const parser = new OsmParser({ withTags: { node: false } }, { highWaterMark: 1 });
  // A failure of either stream is thrown by the loop below.
  const blocks: AsyncIterable<(OsmElement | { type: undefined })[]> = pipeline(
    file,
    parser,
    () => {},
  );

  let previous: OsmElement | undefined;
  for await (const block of blocks) {
    for (const element of block) {
      const isFileHeader = element.type === undefined;
      if (isFileHeader) continue;
      assertOrder(previous, element);
      // Extracts that were cut or merged by some tools repeat elements.
      if (element.type !== previous?.type || element.id !== previous.id) visitElement(element);
      previous = element;
    }
    reportProgress(file.bytesRead / size);
  }
}

function assertOrder(previous: OsmElement | undefined, element: OsmElement): void {
  if (element.id < 0) {
    throw new InputError(
      `The map file has negative IDs (${element.type} ${element.id}), as editors give to new objects. Fix it with "osmium sort" and then "osmium renumber".`,
    );
  }
  if (!previous) return;
  const order = TYPE_ORDER[element.type] - TYPE_ORDER[previous.type] || element.id - previous.id;
  if (order < 0) {
    throw new InputError(
      `The map file is not sorted: ${element.type} ${element.id} follows ${previous.type} ${previous.id}. Fix it with "osmium sort".`,
    );
  }
}
