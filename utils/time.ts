/** An ISO 8601 string or epoch milliseconds. */
type Instant = string | number;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

const FORMATS = {
  clock: { hour: '2-digit', minute: '2-digit', second: '2-digit', hour12: false },
  date: { year: 'numeric', month: '2-digit', day: '2-digit' },
  weekday: { weekday: 'long' },
  dayAndMonth: { day: 'numeric', month: 'long' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

// Creating a formatter takes milliseconds on Hermes, and a stop list formats dozens of times.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatInstant(instant: Instant, timeZone: string, format: keyof typeof FORMATS): string {
  const key = `${format} ${timeZone}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-GB', { ...FORMATS[format], timeZone });
    formatters.set(key, formatter);
  }
  return formatter.format(new Date(instant));
}

/** Parses the formatted string, because `formatToParts` is unreliable on Hermes. */
function getClockParts(instant: Instant, timeZone: string) {
  const [hour, minute, second] = formatInstant(instant, timeZone, 'clock').split(':');
  // Some ICU versions format midnight as hour 24.
  return { hour: Number(hour) % 24, minute, second };
}

/** Returns 0 to 23. */
export function getHourOfDay(instant: Instant, timeZone: string): number {
  return getClockParts(instant, timeZone).hour;
}

/** "8:41", "14:25" */
export function formatTime(instant: Instant, timeZone: string): string {
  const { hour, minute } = getClockParts(instant, timeZone);
  return `${hour}:${minute}`;
}

/** "8:41:07" */
export function formatTimeWithSeconds(instant: Instant, timeZone: string): string {
  const { hour, minute, second } = getClockParts(instant, timeZone);
  return `${hour}:${minute}:${second}`;
}

/** "7:10–14:25" */
export function formatTimeRange(start: Instant, end: Instant, timeZone: string): string {
  return `${formatTime(start, timeZone)}–${formatTime(end, timeZone)}`;
}

/** "Monday 11 January" */
export function formatLongDate(instant: Instant, timeZone: string): string {
  const weekday = formatInstant(instant, timeZone, 'weekday');
  return `${weekday} ${formatInstant(instant, timeZone, 'dayAndMonth')}`;
}

/** "Today" on the calendar day of `nowMs`, otherwise the long date. */
export function formatDay(instant: Instant, nowMs: number, timeZone: string): string {
  const isToday =
    formatInstant(instant, timeZone, 'date') === formatInstant(nowMs, timeZone, 'date');
  return isToday ? 'Today' : formatLongDate(instant, timeZone);
}

/** "4 min", "2 h", "7 h 21 min". Rounds down to whole minutes. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
