import { z } from 'zod';

/** `YYYY-MM-DD`: a day on the calendar, the same in every time zone. Text order is time order. */
export type PlainDate = string;
/** `HH:mm` on a wall clock. */
export type PlainTime = string;
/** `YYYY-MM`. */
export type PlainMonth = string;

export const plainDateSchema = z.iso.date('Choose a date.');
export const plainTimeSchema = z.iso.time({ precision: -1, error: 'Choose a time.' });

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

// Days are counted on UTC's calendar because it has no clock changes. No zone is ever applied to them.
const dayNumber = (date: PlainDate): number => Date.parse(date) / DAY_MS;

const datesByTime = new Map<number, PlainDate>();

// Cached, because `toISOString` is slow and building an index asks for the same few dates thousands of times.
function formatUtcDate(time: number): PlainDate {
  const date = datesByTime.get(time) ?? new Date(time).toISOString().slice(0, 10);
  datesByTime.set(time, date);
  return date;
}

export function addDays(date: PlainDate, days: number): PlainDate {
  return formatUtcDate((dayNumber(date) + days) * DAY_MS);
}

/** Negative if `to` is the earlier. */
export function daysBetween(from: PlainDate, to: PlainDate): number {
  return dayNumber(to) - dayNumber(from);
}

/** `count` consecutive dates, starting at `first`. */
export function listDates(first: PlainDate, count: number): PlainDate[] {
  return Array.from({ length: count }, (_, offset) => addDays(first, offset));
}

/** 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date: PlainDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function getWeekStart(date: PlainDate): PlainDate {
  return addDays(date, -getWeekdayIndex(date));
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
  return getMonth(formatUtcDate(first.setUTCMonth(first.getUTCMonth() + months)));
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
