import { z } from 'zod';
import { DAY_MS, MINUTE_MS, type PlainDate, type PlainTime } from './dates';
import { memoizeByValue } from './memoize';

export interface WallClock {
  date: PlainDate;
  time: PlainTime;
}

const dayStartOffsets = new Map<string, number>();

const getFormatter = memoizeByValue(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }),
);

function readOffsetMs(instant: number, zone: string): number {
  // Hermes only guesses at `formatToParts`, so read the numbers from the text.
  const numbers = getFormatter(zone).format(instant).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = numbers.map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute) - Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

function getDayStartOffsetMs(epochDay: number, zone: string): number {
  const key = `${zone}/${epochDay}`;
  const offsetMs = dayStartOffsets.get(key) ?? readOffsetMs(epochDay * DAY_MS, zone);
  dayStartOffsets.set(key, offsetMs);
  return offsetMs;
}

/** The UTC offset of `zone` at `instant`. `Intl` is slow, so a UTC day without a transition uses a cached offset. */
export function getOffsetMs(instant: number, zone: string): number {
  const epochDay = Math.floor(instant / DAY_MS);
  const offsetMs = getDayStartOffsetMs(epochDay, zone);
  return offsetMs === getDayStartOffsetMs(epochDay + 1, zone) ? offsetMs : readOffsetMs(instant, zone);
}

/** What calendars and clocks in `zone` show at that instant. */
export function wallClockAt(instant: number, zone: string): WallClock {
  const text = new Date(instant + getOffsetMs(instant, zone)).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

/** When clocks in `zone` show that time. A time that comes twice is the first; a skipped 02:30 becomes 03:30. */
export function instantOf({ date, time }: WallClock, zone: string): number {
  const asUtc = Date.parse(`${date}T${time}:00Z`);
  const before = getOffsetMs(asUtc - DAY_MS, zone);
  if (getOffsetMs(asUtc - before, zone) === before) return asUtc - before;
  const after = getOffsetMs(asUtc + DAY_MS, zone);
  return asUtc - (getOffsetMs(asUtc - after, zone) === after ? after : before);
}

export function isKnownTimeZone(zone: string): boolean {
  try {
    getFormatter(zone);
    return true;
  } catch {
    return false;
  }
}

/** An IANA time zone that this device can convert. */
export const timeZoneSchema = z.string().refine(isKnownTimeZone, 'This phone does not know that time zone.');
