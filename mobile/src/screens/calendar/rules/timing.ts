import { addDays, type PlainDate } from '../../../utils/dates';
import {
  createLocalDateTime,
  fromLocalMs,
  getDatePart,
  getTimePart,
  toLocalMs,
  type LocalDateTime,
} from '../../../utils/recurrence';
import { instantOf, isKnownTimeZone, wallClockAt } from '../../../utils/zones';
import type { Timing } from '../kinds';

const MIDNIGHT = 'T00:00:00';

/** A timing on the wall clock of the viewer. */
export interface LocalSpan {
  /** Also true for a timed event that runs from midnight to midnight for this viewer. */
  isAllDay: boolean;
  start: LocalDateTime;
  end: LocalDateTime;
  firstDate: PlainDate;
  /** Inclusive. An event that ends at midnight does not cover the day that begins then. */
  lastDate: PlainDate;
}

/** The years 1000 to 2999. Date arithmetic needs four-digit years, with room for durations. */
export function isSupportedDate(date: PlainDate): boolean {
  return date >= '1000' && date < '3000';
}

/** Zone names come from the operating system, so the partner's phone can know one that this phone does not. */
export function resolveZone({ zone }: Timing, viewerZone: string): string {
  return zone !== null && isKnownTimeZone(zone) ? zone : viewerZone;
}

export function toInstant(dateTime: LocalDateTime, zone: string): number {
  return (
    instantOf({ date: getDatePart(dateTime), time: getTimePart(dateTime) }, zone) + Number(dateTime.slice(17)) * 1000
  );
}

export function convertZone(dateTime: LocalDateTime, sourceZone: string, targetZone: string): LocalDateTime {
  if (sourceZone === targetZone) return dateTime;
  const { date, time } = wallClockAt(toInstant(dateTime, sourceZone), targetZone);
  return `${date}T${time}${dateTime.slice(16)}`;
}

export function getLastDate({ start, end }: Pick<Timing, 'start' | 'end'>): PlainDate {
  return end > start && end.endsWith(MIDNIGHT) ? addDays(getDatePart(end), -1) : getDatePart(end);
}

export function getLocalSpan(timing: Timing, viewerZone: string): LocalSpan {
  const zone = resolveZone(timing, viewerZone);
  const start = convertZone(timing.start, zone, viewerZone);
  const convertedEnd = convertZone(timing.end, zone, viewerZone);
  // The wall clock runs backwards when daylight saving time ends.
  const end = convertedEnd < start ? start : convertedEnd;
  return {
    isAllDay: end > start && start.endsWith(MIDNIGHT) && end.endsWith(MIDNIGHT),
    start,
    end,
    firstDate: getDatePart(start),
    lastDate: getLastDate({ start, end }),
  };
}

export function getDurationMs({ start, end }: Timing): number {
  return toLocalMs(end) - toLocalMs(start);
}

export function isWithinOneDate({ start, end }: Timing): boolean {
  return end.startsWith(getDatePart(start));
}

/** Keeps the wall-clock duration. */
export function moveTiming(timing: Timing, start: LocalDateTime): Timing {
  if (start === timing.start) return timing;
  // Most occurrences differ from their series only in the date, which needs no parsing.
  const isOnlyDateChanged = isWithinOneDate(timing) && start.endsWith(timing.start.slice(10));
  const end = isOnlyDateChanged
    ? getDatePart(start) + timing.end.slice(10)
    : fromLocalMs(toLocalMs(start) + getDurationMs(timing));
  return { ...timing, start, end };
}

/** Keeps the time of day and the wall-clock duration. */
export function moveTimingToDate(timing: Timing, date: PlainDate): Timing {
  return moveTiming(timing, date + timing.start.slice(10));
}

export function createAllDayTiming(firstDate: PlainDate, lastDate = firstDate): Timing {
  return {
    isAllDay: true,
    start: createLocalDateTime(firstDate),
    end: createLocalDateTime(addDays(lastDate, 1)),
    zone: null,
  };
}

export function getEndOfDay(date: PlainDate): LocalDateTime {
  return `${date}T23:59:59`;
}
