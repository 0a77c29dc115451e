import { describe, expect, test } from 'vitest';
import { createAdministeredAgency } from '../support/adminCli.js';
import { useTestServer } from '../support/testServer.js';

const server = await useTestServer();

const CLEAN_SHEET = 'employee_id,name\n007,José Núñez\n';

async function importDrivers(content: string | Buffer) {
  const admin = await createAdministeredAgency(server);
  return admin.importCsv('import-drivers', Buffer.from(content));
}

test.each<[string, string | Buffer]>([
  ['semicolons', 'employee_id;name\n007;José Núñez\n'],
  ['semicolons and quotes', '"employee_id";"name"\n"007";"José Núñez"\n'],
  ['tabs', 'employee_id\tname\n007\tJosé Núñez\n'],
  ['tabs and an empty first column', '\temployee_id\tname\n\t007\tJosé Núñez\n'],
  ['a separator hint', 'sep=;\nemployee_id;name\n007;José Núñez\n'],
  ['a byte-order mark and CRLF', '\uFEFFemployee_id,name\r\n007,José Núñez\r\n'],
  ['UTF-16', Buffer.from('\uFEFFemployee_id\tname\r\n007\tJosé Núñez\r\n', 'utf16le')],
  ['a header in another case and spacing', ' Employee ID ,NAME\n007,José Núñez\n'],
  ['other and reordered columns', 'Depot,Full name,Employee No.\nNorth,José Núñez,007\n'],
  ['title rows', `Drivers; March 2026,\n\n${CLEAN_SHEET}`],
  ['empty rows', 'employee_id,name\n\n,\n007,José Núñez\n , \n'],
  ['a repeated header and row', CLEAN_SHEET.repeat(2)],
  ['padded values', 'employee_id,name\n 007 , José\u00A0 Núñez \n'],
  ['decomposed accents', CLEAN_SHEET.normalize('NFD')],
  ['an ID written as a formula', 'employee_id,name\n"=""007""",José Núñez\n'],
  ['an ID behind an apostrophe', "employee_id,name\n'007,José Núñez\n"],
])("a sheet with %s gives the clean sheet's result", async (_description, content) => {
  const { created } = await importDrivers(content);

  expect(created).toMatchObject([{ employeeId: '007', displayName: 'José Núñez' }]);
});

test.each<[string, string | Buffer, string]>([
  ['a legacy encoding', Buffer.from(CLEAN_SHEET, 'latin1'), 'Save the file as "CSV UTF-8"'],
  ['no header', '007,José Núñez\n', 'sheet.csv has no header row'],
  ['no rows', 'employee_id,name\n', 'sheet.csv has no rows below its header'],
  ['a missing column', 'employee_id;first;last\n', 'line 1: the header has no name column'],
  ['two name columns', 'employee_id,name,Name\n', 'line 1: the header has two name columns'],
  ['an ID in scientific notation', 'employee_id,name\n1.2E+11,Al\n', 'Enter it again as text'],
  ['a total row', `${CLEAN_SHEET}Total,1\n`, "line 3, column name: expected a person's name"],
  ['an overlong ID', `employee_id,name\n${'1'.repeat(65)},Al\n`, 'longer than 64 characters'],
])('a sheet with %s is refused with the cause', async (_description, content, expectedMessage) => {
  await expect(importDrivers(content)).rejects.toThrow(expectedMessage);
});

test('every faulty row is reported at once', async () => {
  await expect(importDrivers('employee_id,name\n1,\n2,Bo\n,Cy\n')).rejects.toThrow(
    'sheet.csv, line 2, column name: the value is empty.\n' +
      'sheet.csv, line 4, column employee_id: the value is empty.',
  );
});

describe('dates', async () => {
  const admin = await createAdministeredAgency(server);
  await admin.importGtfs();

  async function importDate(text: string, ...args: string[]): Promise<string> {
    const lines = ['employee_id;date;block', `0042;${text};12A`];
    return (await admin.importCsv('import-assignments', lines, ...args)).firstDate;
  }

  test.each([
    '2026-03-31',
    '2026/3/31',
    '20260331',
    '2026-03-31 00:00:00',
    '31.03.2026',
    '3/31/26',
    '31-Mar-26',
    'March 31st, 2026',
    'Tuesday, 31 March 2026',
  ])('%s is read', async (text) => {
    expect(await importDate(text)).toBe('2026-03-31');
  });

  test('a date with periods is day-first', async () => {
    expect(await importDate('03.04.2026')).toBe('2026-04-03');
  });

  test("a date that has one reading settles the file's other dates", async () => {
    const lines = ['employee_id,date,block', '0042,03/04/2026,12A', '0042,13/04/2026,12A'];

    expect(await admin.importCsv('import-assignments', lines)).toMatchObject({
      firstDate: '2026-04-03',
    });
  });

  test('a date that has two readings is refused', async () => {
    await expect(importDate('03/04/2026')).rejects.toThrow(
      '"03/04/2026" could be 2026-04-03 or 2026-03-04. Pass --date-order',
    );
  });

  test.each([
    ['day-first', '2026-04-03'],
    ['month-first', '2026-03-04'],
  ])('--date-order %s reads 03/04/2026 as %s', async (order, expectedDate) => {
    expect(await importDate('03/04/2026', '--date-order', order)).toBe(expectedDate);
  });

  test.each(['2026-02-30', '46112', 'tomorrow'])('%s is refused', async (text) => {
    await expect(importDate(text)).rejects.toThrow('line 2, column date: expected a calendar date');
  });
});
