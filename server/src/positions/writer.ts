import { createBatchLoader } from '../database/batchLoader.js';
import type { Database } from '../database/database.js';
import { saveShift } from '../shifts/queries.js';
import { insertUploads, type PositionUpload, type UploadResult } from './queries.js';

/** An agency's simultaneous uploads share one statement and one commit. */
export function createPositionWriter(database: Database) {
  const insertersByAgencyId = new Map<string, (upload: PositionUpload) => Promise<UploadResult>>();

  function insertUpload(agencyId: string, upload: PositionUpload): Promise<UploadResult> {
    const insert =
      insertersByAgencyId.get(agencyId) ??
      createBatchLoader((uploads: readonly PositionUpload[]) =>
        database.withAgency(agencyId, (transaction) => insertUploads(transaction, uploads)),
      );
    insertersByAgencyId.set(agencyId, insert);
    return insert(upload);
  }

  /** Resolves after the commit. Throws `RecordError` if the embedded shift is refused. */
  return async function writePositions(agencyId: string, upload: PositionUpload) {
    const firstResult = await insertUpload(agencyId, upload);
    if (firstResult.isStored) return firstResult;

    // The samples overtook their shift, or its latest revision.
    await database.withAgency(agencyId, (transaction) =>
      saveShift(transaction, upload.driverId, upload.shift),
    );
    const secondResult = await insertUpload(agencyId, upload);
    if (!secondResult.isStored) throw new Error(`Shift ${upload.shift.id} was not saved`);
    return secondResult;
  };
}
