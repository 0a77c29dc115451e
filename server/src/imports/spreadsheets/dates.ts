import { DateTime } from 'luxon';
import { createValueError, getText } from '../csv/cells.js';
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

const MIN_YEAR = 1900;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+/i;
const MIDNIGHT_SUFFIX = /[ T](0?0:00(:00(\.0+)?)?Z?|12:00(:00)? AM)$/i;
/** No locale writes the month first with periods. */
const DOTTED_DATE = /^\d+\. ?\d+\. ?\d+/;
const ORDINAL_SUFFIX = /(?<=\d)(st|nd|rd|th)\b/i;

/** Returns the date as YYYY-MM-DD. 03/04/2026 needs `dateOrder`; 13/04/2026 does not. */
export function requireDate(row: CsvRow, column: string, dateOrder?: DateOrder): string {
  const text = getText(row, column);
  const orders = dateOrder ? [dateOrder] : DATE_ORDERS;
  const [date, otherDate] = new Set(orders.flatMap((order) => parseDate(text, order) ?? []));

  if (!date) {
    throw createValueError(row, column, `a ${dateOrder ?? 'calendar'} date, such as 2026-03-31`);
  }
  if (otherDate) {
    const problem =
      `"${text}" could be ${date} or ${otherDate}. ` +
      'Pass --date-order day-first or --date-order month-first.';
    throw createCellError(row, column, problem);
  }
  return date;
}

/** Returns the order that reads all of a column's dates, if exactly one does. */
export function inferDateOrder(texts: string[]): DateOrder | undefined {
  const distinctTexts = [...new Set(texts)];
  const orders = DATE_ORDERS.filter((order) =>
    distinctTexts.every((text) => parseDate(text, order)),
  );
  return orders.length === 1 ? orders[0] : undefined;
}

function parseDate(text: string, order: DateOrder): string | undefined {
  const normalizedText = text
    .replace(WEEKDAY_PREFIX, '')
    .replace(MIDNIGHT_SUFFIX, '')
    .replace(ORDINAL_SUFFIX, '')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  const orderedFormat = FORMATS_BY_ORDER[DOTTED_DATE.test(text) ? 'day-first' : order];

  for (const format of [...UNAMBIGUOUS_FORMATS, orderedFormat]) {
    const date = DateTime.fromFormat(normalizedText, format, { locale: 'en-US', zone: 'utc' });
    if (date.isValid && date.year >= MIN_YEAR) return date.toISODate();
  }
  return undefined;
}
