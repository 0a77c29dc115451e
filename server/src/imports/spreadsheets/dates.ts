import { DateTime } from 'luxon';

import { createValueError, requireText } from '../csv/cells.js';
import type { CsvRow } from '../csv/readCsvRows.js';
import { createCellError } from '../inputError.js';

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** Luxon formats, for text whose separators are single spaces. Its `yy` takes 2 or 4 digits. */
const UNAMBIGUOUS_FORMATS = [
  'yyyy M d',
  'yyyyMMdd',
  'd MMM yy',
  'd MMMM yy',
  'MMM d yy',
  'MMMM d yy',
];
const FORMATS_BY_ORDER = { 'day-first': 'd M yy', 'month-first': 'M d yy' };

const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+/i;
const MIDNIGHT_SUFFIX = /[ T](0?0:00(:00(\.0+)?)?Z?|12:00(:00)? AM)$/i;
const ORDINAL_SUFFIX = /(?<=\d)(st|nd|rd|th)\b/i;

/** Returns the date as YYYY-MM-DD. 03/04/2026 needs `dateOrder`; 13/04/2026 does not. */
export function requireDate(row: CsvRow, column: string, dateOrder?: DateOrder): string {
  const text = requireText(row, column);
  const normalizedText = text
    .replace(WEEKDAY_PREFIX, '')
    .replace(MIDNIGHT_SUFFIX, '')
    .replace(ORDINAL_SUFFIX, '')
    .replace(/[\s,./-]+/g, ' ')
    .trim();

  const orders = dateOrder ? [dateOrder] : DATE_ORDERS;
  const formats = [...UNAMBIGUOUS_FORMATS, ...orders.map((order) => FORMATS_BY_ORDER[order])];
  const dates = formats.flatMap(
    (format) =>
      DateTime.fromFormat(normalizedText, format, { locale: 'en-US', zone: 'utc' }).toISODate() ??
      [],
  );
  const [date, otherDate] = new Set(dates.filter((isoDate) => isoDate >= '1900'));

  if (!date) throw createValueError(row, column, 'a date such as 2026-03-31');
  if (otherDate) {
    const problem =
      `"${text}" could be ${date} or ${otherDate}. ` +
      'Pass --date-order day-first or --date-order month-first.';
    throw createCellError(row, column, problem);
  }
  return date;
}
