import { z } from 'zod';
import { DAY_MS, formatEpochDay, type PlainDate, type PlainTime } from '../dates';
import { memoizeByValue } from '../memoize';

/** `YYYY-MM-DDTHH:mm:ss`: a wall-clock time without a zone. Lexicographic order is chronological order. */
export type LocalDateTime = string;

export const localDateTimeSchema = z.iso.datetime({ local: true, precision: 0 }).length(19);

export interface DateRange {
  from: PlainDate;
  toExclusive: PlainDate;
}

export function createLocalDateTime(date: PlainDate, time: PlainTime = '00:00'): LocalDateTime {
  return `${date}T${time}:00`;
}

export function getDatePart(dateTime: LocalDateTime): PlainDate {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: LocalDateTime): PlainTime {
  return dateTime.slice(11, 16);
}

/** Milliseconds since 1970-01-01T00:00:00 on the same wall clock. For arithmetic only: it is not an instant. */
export function toLocalMs(dateTime: LocalDateTime): number {
  return Date.parse(`${dateTime}Z`);
}

/** `THH:mm:ss`. Cached, because `toISOString` is slow and the occurrences of a series share their times. */
const formatTimeSuffix = memoizeByValue((timeOfDayMs: number) => new Date(timeOfDayMs).toISOString().slice(10, 19));

export function fromLocalMs(localMs: number): LocalDateTime {
  const day = Math.floor(localMs / DAY_MS);
  return formatEpochDay(day) + formatTimeSuffix(localMs - day * DAY_MS);
}
