import { DateTime } from 'luxon';

export interface ServiceDay {
  /** YYYY-MM-DD. */
  date: string;
  /** The instant that the day's GTFS times count from. */
  startMs: number;
  /** Trips and blocks that end before this time of the service day are no longer listed. */
  minEndS: number;
}

/** The longest rail trips end on the fourth day after their service date. */
const MAX_SERVICE_DAY_COUNT = 5;
export const MAX_SERVICE_TIME_S = MAX_SERVICE_DAY_COUNT * 86_400;
/** Keeps a trip of an earlier service date listed while its bus is running late. */
const LATE_RUNNING_S = 3600;

/** GTFS counts from noon minus 12 hours, which is not midnight on a day when clocks change. */
export function getServiceDay(date: string, timezone: string): ServiceDay {
  const noon = DateTime.fromISO(`${date}T12:00`, { zone: timezone });
  return { date, startMs: noon.minus({ hours: 12 }).toMillis(), minEndS: 0 };
}

export function getLocalDate(timeMs: number, timezone: string): string {
  return DateTime.fromMillis(timeMs, { zone: timezone }).toFormat('yyyy-MM-dd');
}

/** Returns all of today, and the part of each earlier service day that can still be running. */
export function getCurrentServiceDays(nowMs: number, timezone: string): ServiceDay[] {
  const today = getLocalDate(nowMs, timezone);
  const earlierDays = Array.from({ length: MAX_SERVICE_DAY_COUNT - 1 }, (_, index) => {
    const date = DateTime.fromISO(today, { zone: 'utc' }).minus({ days: index + 1 });
    const day = getServiceDay(date.toFormat('yyyy-MM-dd'), timezone);
    return { ...day, minEndS: Math.floor((nowMs - day.startMs) / 1000) - LATE_RUNNING_S };
  });
  return [getServiceDay(today, timezone), ...earlierDays];
}

export type InstantFormatter = (day: ServiceDay, timeS: number) => string;

/**
 * The formatter gives what `Date.toISOString` would, but calls it once per hour of the day:
 * calling it for every stop time took most of the time of listing a block's trips.
 */
export function createInstantFormatter(): InstantFormatter {
  const prefixesByHour = new Map<number, string>();
  const padDigits = (value: number) => (value < 10 ? `0${value}` : `${value}`);

  return function formatInstant(day, timeS) {
    const epochS = day.startMs / 1000 + timeS;
    const hour = Math.floor(epochS / 3600);
    let prefix = prefixesByHour.get(hour);
    if (prefix === undefined) {
      prefix = new Date(hour * 3_600_000).toISOString().replace('00:00.000Z', '');
      prefixesByHour.set(hour, prefix);
    }
    const secondOfHour = epochS - hour * 3600;
    return `${prefix}${padDigits(Math.floor(secondOfHour / 60))}:${padDigits(secondOfHour % 60)}.000Z`;
  };
}
