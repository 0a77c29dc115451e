import { createCellError } from '../inputError.js';
import type { CsvRow } from './readCsvRows.js';

export interface NumberRange {
  min: number;
  max: number;
}

const MAX_TEXT_LENGTH = 255;
const DECIMAL_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
/** The decoder's replacement character, or NUL, which PostgreSQL cannot store. */
const UNDECODABLE_CHARACTER = /[\uFFFD\0]/;

/** Returns the trimmed value, or '' when the cell is empty or the file lacks the column. */
export function getText(row: CsvRow, column: string, maxLength = MAX_TEXT_LENGTH): string {
  const index = row.columnIndexes.get(column);
  const text = index === undefined ? '' : (row.fields[index] ?? '').trim();
  if (text.length > maxLength) {
    throw createCellError(row, column, `the value is longer than ${maxLength} characters.`);
  }
  if (UNDECODABLE_CHARACTER.test(text)) {
    throw createCellError(
      row,
      column,
      `"${text}" is not UTF-8 text. Save the file as "CSV UTF-8".`,
    );
  }
  return text;
}

export function requireText(row: CsvRow, column: string, maxLength?: number): string {
  const text = getText(row, column, maxLength);
  if (text === '') throw createCellError(row, column, 'the value is empty.');
  return text;
}

export function createValueError(row: CsvRow, column: string, expected: string) {
  return createCellError(row, column, `expected ${expected}, found "${getText(row, column)}".`);
}

/** Accepts a decimal point or a decimal comma, and returns NaN for any other text. */
export function parseDecimal(text: string): number {
  return DECIMAL_NUMBER.test(text) ? Number(text.replace(',', '.')) : NaN;
}

export function requireNumber(row: CsvRow, column: string, { min, max }: NumberRange): number {
  const value = parseDecimal(getText(row, column));
  if (value >= min && value <= max) return value;
  throw createValueError(row, column, `a number from ${min} to ${max}`);
}

export function requireInteger(row: CsvRow, column: string, { min, max }: NumberRange): number {
  const text = getText(row, column);
  const value = /^\d+(\.0)?$/.test(text) ? Number(text) : NaN;
  if (value >= min && value <= max) return value;
  throw createValueError(row, column, `an integer from ${min} to ${max}`);
}
