import { createValueError, getText, parseDecimal, type NumberRange } from '../csv/cells.js';
import type { CsvRow } from '../csv/readCsvRows.js';
import { createCellError } from '../inputError.js';

/** Spreadsheets keep an ID's leading zeros when it is written ="007" or '007. */
const TEXT_ESCAPE = /^="(.*)"$|^'(\d.*)$/;
/** What a spreadsheet leaves of a long number or a failed formula. */
const DAMAGED_VALUE = /^(\d([.,]\d+)?e\+\d+|#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!))$/i;

/** Returns the text on one line, with single spaces and composed accents. */
export function getCleanText(row: CsvRow, column: string, maxLength?: number): string {
  const text = getText(row, column, maxLength)
    .replace(TEXT_ESCAPE, '$1$2')
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
  if (DAMAGED_VALUE.test(text)) {
    const problem = `the spreadsheet replaced the value with "${text}". Enter it again as text.`;
    throw createCellError(row, column, problem);
  }
  return text;
}

export function requireCleanText(row: CsvRow, column: string, maxLength?: number): string {
  const text = getCleanText(row, column, maxLength);
  if (text === '') throw createCellError(row, column, 'the value is empty.');
  return text;
}

/** Names, types and fleet numbers match whatever their letter case. */
export function toMatchKey(text: string): string {
  return text.toLowerCase();
}

/** Returns the choice that lists the cell's text among its spellings, or undefined if empty. */
export function getChoice<Choice extends string>(
  row: CsvRow,
  column: string,
  spellingsByChoice: Record<Choice, string[]>,
): Choice | undefined {
  const key = toMatchKey(getCleanText(row, column));
  if (key === '') return undefined;
  const choices = Object.keys(spellingsByChoice) as Choice[];
  const choice = choices.find((name) => name === key || spellingsByChoice[name].includes(key));
  if (!choice) throw createValueError(row, column, choices.join(' or '));
  return choice;
}

/** Reads "3.2", "3,2" or "3.2 m". The range rules out feet, pounds and thousands separators. */
export function getMeasurement(
  row: CsvRow,
  column: string,
  { min, max, unit }: NumberRange & { unit: string },
): number | undefined {
  const text = toMatchKey(getText(row, column));
  if (text === '') return undefined;
  const value = parseDecimal(text.endsWith(unit) ? text.slice(0, -unit.length).trim() : text);
  if (value >= min && value <= max) return value;
  throw createValueError(row, column, `a number from ${min} to ${max} (${unit})`);
}
