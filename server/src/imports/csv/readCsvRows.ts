import type { Readable } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { InputError, type FileLocation } from '../inputError.js';

export interface CsvFile {
  name: string;
  /** Each call starts a new stream at the first byte. */
  openStream(): Promise<Readable>;
}

export interface CsvColumns {
  required: string[];
  optional?: string[];
  /** Other header names for a column, such as `{ driver_name: 'name' }`. */
  aliases?: Record<string, string>;
}

export interface CsvRow extends FileLocation {
  fields: string[];
  columnIndexes: Map<string, number>;
}

interface CsvRecord {
  line: number;
  fields: string[];
}

interface Header extends CsvRecord {
  delimiter: string;
  /** The column name of each field, or undefined where the importer does not read it. */
  columnNames: (string | undefined)[];
  missingColumns: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 20;
const MAX_RECORD_BYTES = 65_536;
const LINE_BREAK = /\r\n|\r|\n/g;
/** Left by copying a table from a Markdown page. */
const CODE_FENCE = /^(```|~~~)\w*$/;

/** Streams the rows below the header, without empty rows, code fences and repeats of the header. */
export async function* readCsvRows(file: CsvFile, columns: CsvColumns): AsyncGenerator<CsvRow> {
  const header = await findHeader(file, columns);
  const columnIndexes = indexColumns(file, header);

  for await (const { line, fields } of readRecords(file, header.delimiter)) {
    const isEmpty = fields.every((field) => field.trim() === '');
    const isHeader = header.fields.every((field, index) => field === fields[index]);
    const isFence = fields.length === 1 && CODE_FENCE.test(fields.join().trim());
    if (line <= header.line || isEmpty || isHeader || isFence) continue;

    const surplusField = fields.slice(header.fields.length).find((field) => field.trim() !== '');
    if (surplusField !== undefined) {
      throw new InputError(
        `${file.name}, line ${line}: the value "${surplusField}" is beyond the header's last ` +
          `column. Put double quotes around a value that contains "${header.delimiter}".`,
      );
    }
    yield { fileName: file.name, line, fields, columnIndexes };
  }
}

/** The header is the first row that names every required column, under any of the delimiters. */
async function findHeader(file: CsvFile, columns: CsvColumns): Promise<Header> {
  const columnNamesByKey = indexColumnNames(columns);
  let closest: Header | undefined;

  for (const delimiter of DELIMITERS) {
    // Quoted values are malformed under the wrong delimiter, so errors cannot end the search.
    for await (const record of readRecords(file, delimiter, { skipMalformed: true })) {
      if (record.line > MAX_HEADER_LINE) break;
      const columnNames = record.fields.map((field) => columnNamesByKey.get(toColumnKey(field)));
      const missingColumns = columns.required.filter((name) => !columnNames.includes(name));
      const header = { ...record, delimiter, columnNames, missingColumns };
      if (missingColumns.length === 0) return header;
      if (missingColumns.length < (closest?.missingColumns ?? columns.required).length) {
        closest = header;
      }
    }
  }

  throw new InputError(
    closest
      ? `${file.name}, line ${closest.line}: the header has no ${closest.missingColumns.join(' or ')} ` +
          `column. Its columns are: ${closest.fields.join(', ')}.`
      : `${file.name} has no header row. Expected a UTF-8 CSV file with these columns named in ` +
          `its first ${MAX_HEADER_LINE} lines: ${columns.required.join(', ')}.`,
  );
}

function indexColumnNames({ required, optional = [], aliases = {} }: CsvColumns) {
  return new Map([
    ...[...required, ...optional].map((name) => [toColumnKey(name), name] as const),
    ...Object.entries(aliases).map(([alias, name]) => [toColumnKey(alias), name] as const),
  ]);
}

/** "Height (m)", " HEIGHT_M" and "heightM" share a key. */
function toColumnKey(name: string): string {
  return name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

function indexColumns(file: CsvFile, header: Header): Map<string, number> {
  const columnIndexes = new Map<string, number>();
  header.columnNames.forEach((name, index) => {
    if (name === undefined) return;
    if (columnIndexes.has(name)) {
      throw new InputError(
        `${file.name}, line ${header.line}: the header has two ${name} columns.`,
      );
    }
    columnIndexes.set(name, index);
  });
  return columnIndexes;
}

async function* readRecords(
  file: CsvFile,
  delimiter: string,
  { skipMalformed = false } = {},
): AsyncGenerator<CsvRecord> {
  const parser = parse({
    bom: true,
    delimiter,
    ltrim: true,
    max_record_size: MAX_RECORD_BYTES,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_error: skipMalformed,
  });
  const stream = await file.openStream();
  stream.on('error', (error) => {
    parser.destroy(new InputError(`${file.name} cannot be read: ${error.message}`));
  });

  // The parser's `info` option also gives line numbers, but doubles the time per record.
  let line = 1;
  try {
    for await (const fields of stream.pipe(parser) as AsyncIterable<string[]>) {
      yield { line, fields };
      line += 1 + countLineBreaks(fields);
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new InputError(`${file.name} is not valid CSV. ${error.message}.`);
  } finally {
    stream.destroy();
  }
}

function countLineBreaks(fields: string[]): number {
  return fields.reduce((count, field) => count + (field.match(LINE_BREAK)?.length ?? 0), 0);
}
