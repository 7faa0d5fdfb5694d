import { addDays, clampDayToMonth, getDayOfMonth, getYear, type PlainDate } from '../../../utils/dates';
import { compareStrings } from '../../../utils/text';
import type { SpecialDay } from '../kinds';

export type Schedule = Pick<SpecialDay, 'date' | 'yearly' | 'isYearKnown'>;

export interface SpecialDayOccurrence {
  specialDay: SpecialDay;
  date: PlainDate;
}

/** Returns the first occurrence on or after `from`, or null if a non-yearly `date` is before `from`. */
export function getNextOccurrence({ date, yearly, isYearKnown }: Schedule, from: PlainDate): PlainDate | null {
  if (!yearly) return date >= from ? date : null;
  // A day has no anniversaries before its known first date.
  if (isYearKnown && date >= from) return date;
  const dateInSameYear = getDateInYear(date, getYear(from));
  return dateInSameYear >= from ? dateInSameYear : getDateInYear(date, getYear(from) + 1);
}

/** Returns the occurrences from `from` to `to`, both inclusive, sorted by date and title. */
export function listSpecialDayOccurrences(
  specialDays: readonly SpecialDay[],
  from: PlainDate,
  to: PlainDate,
): SpecialDayOccurrence[] {
  const occurrences: SpecialDayOccurrence[] = [];
  for (const specialDay of specialDays) {
    let date = getNextOccurrence(specialDay, from);
    while (date !== null && date <= to) {
      occurrences.push({ specialDay, date });
      date = getNextOccurrence(specialDay, addDays(date, 1));
    }
  }
  return occurrences.sort(compareOccurrences);
}

export function compareOccurrences(a: SpecialDayOccurrence, b: SpecialDayOccurrence): number {
  return compareStrings(a.date, b.date) || a.specialDay.title.localeCompare(b.specialDay.title);
}

/** Returns the age or number of years on `occurrenceDate`, or null if it is unknown or 0. */
export function calculateYearCount({ date, isYearKnown }: Schedule, occurrenceDate: PlainDate): number | null {
  const yearCount = getYear(occurrenceDate) - getYear(date);
  return isYearKnown && yearCount > 0 ? yearCount : null;
}

/** Maps 29 February to 28 February in a non-leap `year`. Expanding a recurrence rule per day is too slow for a list. */
function getDateInYear(date: PlainDate, year: number): PlainDate {
  return clampDayToMonth(`${year}-${date.slice(5, 7)}`, getDayOfMonth(date));
}
