import { z } from 'zod';
import { memoizeByValue } from './memoize';

/** `YYYY-MM-DD`: a day on the calendar, the same in every time zone. Text order is time order. */
export type PlainDate = string;
/** `HH:mm` on a wall clock. */
export type PlainTime = string;
/** `YYYY-MM`. */
export type PlainMonth = string;
/** Days since 1970-01-01. */
export type EpochDay = number;

export const plainDateSchema = z.iso.date('Choose a date.');
export const plainTimeSchema = z.iso.time({ precision: -1, error: 'Choose a time.' });

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY_INDEX = 3;

// Days are counted on UTC's calendar because it has no clock changes. No zone is ever applied to them.
function parseEpochDay(date: PlainDate): EpochDay {
  return Date.parse(date) / DAY_MS;
}

// Cached, because `toISOString` is slow and building an index asks for the same few dates thousands of times.
export const formatEpochDay = memoizeByValue((day: EpochDay): PlainDate =>
  new Date(day * DAY_MS).toISOString().slice(0, 10),
);

export function addDays(date: PlainDate, days: number): PlainDate {
  return formatEpochDay(parseEpochDay(date) + days);
}

/** Negative if `to` is the earlier. */
export function daysBetween(from: PlainDate, to: PlainDate): number {
  return parseEpochDay(to) - parseEpochDay(from);
}

/** `count` consecutive dates, starting at `first`. */
export function listDates(first: PlainDate, count: number): PlainDate[] {
  return Array.from({ length: count }, (_, offset) => addDays(first, offset));
}

/** 0 for Monday to 6 for Sunday. */
export function getWeekdayOfEpochDay(day: EpochDay): number {
  return (((day + EPOCH_WEEKDAY_INDEX) % 7) + 7) % 7;
}

/** 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date: PlainDate): number {
  return getWeekdayOfEpochDay(parseEpochDay(date));
}

export function getWeekStart(date: PlainDate): PlainDate {
  const day = parseEpochDay(date);
  return formatEpochDay(day - getWeekdayOfEpochDay(day));
}

export function getYear(date: PlainDate): number {
  return Number(date.slice(0, 4));
}

export function getMonth(date: PlainDate): PlainMonth {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: PlainDate): number {
  return Number(date.slice(8));
}

export function addMonths(month: PlainMonth, months: number): PlainMonth {
  const first = new Date(`${month}-01`);
  return getMonth(formatEpochDay(first.setUTCMonth(first.getUTCMonth() + months) / DAY_MS));
}

/** Negative if `to` is the earlier. */
export function countMonthsBetween(from: PlainMonth, to: PlainMonth): number {
  return (getYear(to) - getYear(from)) * 12 + Number(to.slice(5)) - Number(from.slice(5));
}

export function getMonthEnd(month: PlainMonth): PlainDate {
  return addDays(`${addMonths(month, 1)}-01`, -1);
}

/** The date of `day` in `month`, or the last date if `month` has fewer days. */
export function clampDayToMonth(month: PlainMonth, day: number): PlainDate {
  const last = getMonthEnd(month);
  return addDays(last, Math.min(0, day - getDayOfMonth(last)));
}
