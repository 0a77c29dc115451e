import { sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Transaction } from '../database/database.js';
import { getCurrentServiceDays, getServiceDay, type ServiceDay } from './serviceDays.js';
import { blockServices, calendarExceptions, calendars, feeds } from './tables.js';

/** One service date, or whatever is current at an instant. */
export type ServicePeriod = { date: string } | { nowMs: number };

/** Returns no days for an agency that has imported no feed. */
export async function listServiceDays(
  transaction: Transaction,
  period: ServicePeriod,
): Promise<ServiceDay[]> {
  const lastEndS = sql<number>`(select max(${blockServices.endS}) from ${blockServices})`;
  const [feed] = await transaction.select({ timezone: feeds.timezone, lastEndS }).from(feeds);
  if (!feed) return [];
  if ('date' in period) return [getServiceDay(period.date, feed.timezone)];
  // Each day costs its callers a query, and for most of the day only today can have trips.
  const days = getCurrentServiceDays(period.nowMs, feed.timezone);
  return days.filter((day) => day.minEndS <= feed.lastEndS);
}

/** A condition: the service in `serviceId` runs on `date`. */
export function runsOn(serviceId: AnyPgColumn, date: string): SQL {
  const { date: exceptionDate, isAdded, serviceId: exceptionServiceId } = calendarExceptions;
  return sql`${serviceId} in (
    select ${calendars.serviceId} from ${calendars}
      where ${date}::date between ${calendars.startDate} and ${calendars.endDate}
        and extract(isodow from ${date}::date) = any(${calendars.weekdays})
    union
    select ${exceptionServiceId} from ${calendarExceptions}
      where ${exceptionDate} = ${date} and ${isAdded}
    except
    select ${exceptionServiceId} from ${calendarExceptions}
      where ${exceptionDate} = ${date} and not ${isAdded}
  )`;
}
