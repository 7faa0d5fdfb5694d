import { z } from 'zod';
import { DAY_MS, MINUTE_MS, type PlainDate, type PlainTime } from './dates';

export interface WallClock {
  date: PlainDate;
  time: PlainTime;
}

const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

/** How far the zone's clocks are ahead of UTC at that instant. */
function offsetAt(instant: number, zone: string): number {
  // Hermes only guesses at `formatToParts`, so read the numbers from the text.
  const numbers = formatterFor(zone).format(instant).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = numbers.map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute) - Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

/** What calendars and clocks in `zone` show at that instant. */
export function wallClockAt(instant: number, zone: string): WallClock {
  const text = new Date(instant + offsetAt(instant, zone)).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

/** When clocks in `zone` show that time. A time that comes twice is the first; a skipped 02:30 becomes 03:30. */
export function instantOf({ date, time }: WallClock, zone: string): number {
  const asUtc = Date.parse(`${date}T${time}:00Z`);
  const before = offsetAt(asUtc - DAY_MS, zone);
  if (offsetAt(asUtc - before, zone) === before) return asUtc - before;
  const after = offsetAt(asUtc + DAY_MS, zone);
  return asUtc - (offsetAt(asUtc - after, zone) === after ? after : before);
}

export function isKnownTimeZone(zone: string): boolean {
  try {
    formatterFor(zone);
    return true;
  } catch {
    return false;
  }
}

/** An IANA time zone that this device can convert. */
export const timeZoneSchema = z.string().refine(isKnownTimeZone, 'This phone does not know that time zone.');
