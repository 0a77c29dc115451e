import { requireInteger, requireText } from '../csv/cells.js';
import { readCsvRows, type CsvFile } from '../csv/readCsvRows.js';
import { createCellError, InputError } from '../inputError.js';
import type { GtfsArchive } from './archive.js';
import { addUniqueRecord, requireDate } from './cells.js';

interface Calendar {
  serviceId: string;
  startDate: string;
  endDate: string;
  /** ISO weekdays: Monday is 1. */
  weekdays: number[];
}

interface CalendarException {
  serviceId: string;
  date: string;
  isAdded: boolean;
}

export interface Services {
  calendars: Calendar[];
  exceptions: CalendarException[];
}

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

export async function readCalendars(archive: GtfsArchive): Promise<Services> {
  const calendarFile = archive.findFile('calendar.txt');
  const exceptionFile = archive.findFile('calendar_dates.txt');
  if (!calendarFile && !exceptionFile) {
    throw new InputError('The feed has neither calendar.txt nor calendar_dates.txt.');
  }
  return {
    calendars: calendarFile ? await readWeeklyCalendars(calendarFile) : [],
    exceptions: exceptionFile ? await readExceptions(exceptionFile) : [],
  };
}

async function readWeeklyCalendars(file: CsvFile): Promise<Calendar[]> {
  const columns = { required: ['service_id', 'start_date', 'end_date', ...WEEKDAYS] };
  const calendars = new Map<string, Calendar>();
  for await (const row of readCsvRows(file, columns)) {
    const serviceId = requireText(row, 'service_id');
    addUniqueRecord(calendars, row, 'service_id', {
      serviceId,
      startDate: requireDate(row, 'start_date'),
      endDate: requireDate(row, 'end_date'),
      weekdays: WEEKDAYS.flatMap((column, index) =>
        requireInteger(row, column, { min: 0, max: 1 }) === 1 ? [index + 1] : [],
      ),
    });
  }
  return [...calendars.values()];
}

async function readExceptions(file: CsvFile): Promise<CalendarException[]> {
  const columns = { required: ['service_id', 'date', 'exception_type'] };
  const exceptions = new Map<string, CalendarException>();
  for await (const row of readCsvRows(file, columns)) {
    const serviceId = requireText(row, 'service_id');
    const date = requireDate(row, 'date');
    const isAdded = requireInteger(row, 'exception_type', { min: 1, max: 2 }) === 1;

    const key = `${date} ${serviceId}`;
    if (exceptions.get(key)?.isAdded === !isAdded) {
      const problem = `service "${serviceId}" is both added and removed on ${date}.`;
      throw createCellError(row, 'exception_type', problem);
    }
    exceptions.set(key, { serviceId, date, isAdded });
  }
  return [...exceptions.values()];
}
