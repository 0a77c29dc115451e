import type { Transaction } from '../../database/database.js';
import { shapes } from '../../schedule/tables.js';
import type { GtfsArchive } from './archive.js';
import { createBatchInserter } from './createBatchInserter.js';
import { hashContent } from './hashContent.js';
import { readShapes } from './readShapes.js';

/** Stores each distinct shape once, and returns the stored ID for each GTFS shape_id. */
export async function storeShapes(
  transaction: Transaction,
  archive: GtfsArchive,
): Promise<Map<string, string>> {
  const inserter = createBatchInserter(transaction, shapes);
  const shapeIdsByGtfsId = new Map<string, string>();
  const storedIds = new Set<string>();

  for await (const { gtfsShapeId, points } of readShapes(archive)) {
    const id = hashContent(JSON.stringify(points));
    shapeIdsByGtfsId.set(gtfsShapeId, id);
    if (!storedIds.has(id)) await inserter.add({ id, points });
    storedIds.add(id);
  }
  await inserter.flush();
  return shapeIdsByGtfsId;
}
