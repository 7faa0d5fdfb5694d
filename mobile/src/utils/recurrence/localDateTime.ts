import { z } from 'zod';
import type { PlainDate, PlainTime } from '../dates';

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

export function fromLocalMs(localMs: number): LocalDateTime {
  return new Date(localMs).toISOString().slice(0, 19);
}
