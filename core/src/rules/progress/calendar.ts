import { DAY_MS } from '../limits.ts';

/** A day on the calendar, such as `2027-01-07`. These sort as text. */
export type CalendarDate = string;

export interface CalendarWeek {
  monday: CalendarDate;
  startMs: number;
  /** The first moment of the week after. */
  endMs: number;
}

export const DAYS_PER_WEEK = 7;

// Every zone's offset, and every change of it, falls on a quarter hour.
const QUARTER_HOUR_MS = 900_000;

// Building a format costs a hundred times as much as using one.
const formats = new Map<string, Intl.DateTimeFormat>();

function formatFor(timeZone: string): Intl.DateTimeFormat {
  let format = formats.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    formats.set(timeZone, format);
  }
  return format;
}

export function dateInZone(timeMs: number, timeZone: string): CalendarDate {
  const [month, day, year] = formatFor(timeZone).format(timeMs).split('/');
  return `${year}-${month}-${day}`;
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function mondayOf(date: CalendarDate): CalendarDate {
  const sinceMonday = (new Date(date).getUTCDay() + 6) % DAYS_PER_WEEK;
  return addDays(date, -sinceMonday);
}

/** Found by search, as a clock change can skip midnight or bring it twice. */
export function startOfDayMs(date: CalendarDate, timeZone: string): number {
  let before = (Date.parse(date) - DAY_MS) / QUARTER_HOUR_MS;
  let within = (Date.parse(date) + DAY_MS) / QUARTER_HOUR_MS;
  while (within - before > 1) {
    const middle = Math.floor((before + within) / 2);
    if (dateInZone(middle * QUARTER_HOUR_MS, timeZone) < date) {
      before = middle;
    } else {
      within = middle;
    }
  }
  return within * QUARTER_HOUR_MS;
}

export function weekAt(timeMs: number, timeZone: string): CalendarWeek {
  const monday = mondayOf(dateInZone(timeMs, timeZone));
  return {
    monday,
    startMs: startOfDayMs(monday, timeZone),
    endMs: startOfDayMs(addDays(monday, DAYS_PER_WEEK), timeZone),
  };
}
