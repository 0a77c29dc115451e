import { isDeepStrictEqual } from 'node:util';
import { DateTime } from 'luxon';
import { roundPoint } from '../../geometry/line.js';
import { MAX_INT32 } from '../../http/schemas.js';
import { MAX_SERVICE_TIME_S } from '../../schedule/serviceDays.js';
import {
  createValueError,
  getText,
  parseDecimal,
  requireInteger,
  requireNumber,
  requireText,
} from '../csv/cells.js';
import type { CsvRow } from '../csv/readCsvRows.js';
import { createCellError } from '../inputError.js';

const SERVICE_TIME = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?$/;

/** Returns seconds since the start of the service day, or null for an empty cell. */
export function getServiceTime(row: CsvRow, column: string): number | null {
  return getText(row, column) === '' ? null : requireServiceTime(row, column);
}

export function requireServiceTime(row: CsvRow, column: string): number {
  const [, hours, minutes, seconds = 0] = SERVICE_TIME.exec(getText(row, column)) ?? [];
  const timeS = Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
  if (timeS < MAX_SERVICE_TIME_S) return timeS;
  throw createValueError(
    row,
    column,
    `a time as HH:MM:SS below ${MAX_SERVICE_TIME_S / 3600}:00:00`,
  );
}

/** Returns the date as YYYY-MM-DD. */
export function requireDate(row: CsvRow, column: string): string {
  const [, year, month, day] = /^([1-9]\d{3})-?(\d\d)-?(\d\d)$/.exec(getText(row, column)) ?? [];
  const date = year && DateTime.utc(Number(year), Number(month), Number(day)).toISODate();
  if (!date) throw createValueError(row, column, 'a date as YYYYMMDD');
  return date;
}

export function requireSequence(row: CsvRow, column: string): number {
  return requireInteger(row, column, { min: 0, max: MAX_INT32 });
}

export function requireCoordinates(row: CsvRow, latColumn: string, lonColumn: string) {
  const [lat, lon] = roundPoint([
    requireNumber(row, latColumn, { min: -90, max: 90 }),
    requireNumber(row, lonColumn, { min: -180, max: 180 }),
  ]);
  return { lat, lon };
}

/** Returns null for anything but a number, since the distance can be measured on the shape. */
export function getDistanceTraveled(row: CsvRow): number | null {
  const distance = parseDecimal(getText(row, 'shape_dist_traveled'));
  return Number.isFinite(distance) ? distance : null;
}

/** Adds the record under the ID in `idColumn`. Real feeds repeat whole rows, which is harmless. */
export function addUniqueRecord<T>(
  records: Map<string, T>,
  row: CsvRow,
  idColumn: string,
  record: T,
) {
  const id = requireText(row, idColumn);
  if (records.has(id) && !isDeepStrictEqual(records.get(id), record)) {
    throw createCellError(row, idColumn, `"${id}" is also on an earlier line, with other values.`);
  }
  records.set(id, record);
}

export function requireReference<T>(
  row: CsvRow,
  column: string,
  known: Map<string, T>,
  definingFileName: string,
): T {
  const id = requireText(row, column);
  const value = known.get(id);
  if (value !== undefined) return value;
  throw createCellError(row, column, `"${id}" is not in ${definingFileName}.`);
}
