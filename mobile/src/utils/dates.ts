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
const dateAt = (time: number): PlainDate => new Date(time).toISOString().slice(0, 10);

export function addDays(date: PlainDate, days: number): PlainDate {
  return dateAt((dayNumber(date) + days) * DAY_MS);
}

/** Negative if `to` is the earlier. */
export function daysBetween(from: PlainDate, to: PlainDate): number {
  return dayNumber(to) - dayNumber(from);
}
