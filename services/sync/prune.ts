import { and, eq, inArray, lt, notInArray } from 'drizzle-orm';

import {
  cachedPatterns,
  cachedTrips,
  incidentReports,
  outbox,
  photoFiles,
  positionSamples,
  shifts,
} from '@/database/schema';
import type { DriverScope } from '@/services/driverScope';
import { toInstant } from '@/utils/instant';

/** Covers a service day that runs past midnight in any time zone. */
const TRIP_RETENTION_MS = 3 * 24 * 3_600_000;

/** Deletes every driver's ended, fully uploaded shifts with their photos, and expired trips. */
export async function pruneUploadedData({ database, fileStorage, getNowMs }: DriverScope) {
  const oldestServiceDate = toInstant(getNowMs() - TRIP_RETENTION_MS).slice(0, 10);

  await database.write(async (queries) => {
    const draftShiftIds = queries
      .select({ id: incidentReports.shiftId })
      .from(incidentReports)
      .where(eq(incidentReports.isSubmitted, false));
    const isUploaded = and(
      eq(shifts.status, 'ended'),
      notInArray(shifts.id, queries.select({ id: outbox.shiftId }).from(outbox)),
      notInArray(shifts.id, queries.select({ id: positionSamples.shiftId }).from(positionSamples)),
      notInArray(shifts.id, draftShiftIds),
    );
    const uploadedShiftIds = queries.select({ id: shifts.id }).from(shifts).where(isUploaded);
    const files = await queries
      .select()
      .from(photoFiles)
      .where(inArray(photoFiles.shiftId, uploadedShiftIds));
    for (const { fileName } of files) await fileStorage.deleteFile(fileName);
    await queries.delete(shifts).where(isUploaded);

    await queries.delete(cachedTrips).where(lt(cachedTrips.serviceDate, oldestServiceDate));
    const usedPatternIds = queries.select({ id: cachedTrips.patternId }).from(cachedTrips);
    await queries.delete(cachedPatterns).where(notInArray(cachedPatterns.id, usedPatternIds));
  });
}
