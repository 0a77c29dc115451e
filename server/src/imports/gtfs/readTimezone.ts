import { IANAZone } from 'luxon';
import { createValueError, getText } from '../csv/cells.js';
import { readCsvRows } from '../csv/readCsvRows.js';
import { InputError } from '../inputError.js';
import type { GtfsArchive } from './archive.js';

const COLUMN = 'agency_timezone';

/** Returns the time zone of the feed's times, which GTFS requires all its agencies to share. */
export async function readTimezone(archive: GtfsArchive): Promise<string> {
  let feedTimezone: string | undefined;
  for await (const row of readCsvRows(archive.requireFile('agency.txt'), { required: [COLUMN] })) {
    const timezone = getText(row, COLUMN);
    if (!IANAZone.isValidZone(timezone)) {
      throw createValueError(row, COLUMN, 'an IANA time zone such as America/Chicago');
    }
    feedTimezone ??= timezone;
    if (timezone !== feedTimezone) {
      throw createValueError(row, COLUMN, `${feedTimezone}, the time zone of the first agency`);
    }
  }
  if (!feedTimezone) throw new InputError('agency.txt has no rows.');
  return feedTimezone;
}
