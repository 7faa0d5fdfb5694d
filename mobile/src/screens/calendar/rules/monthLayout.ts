import {
  addDays,
  daysBetween,
  getMonthEnd,
  getWeekStart,
  listDates,
  type PlainDate,
  type PlainMonth,
} from '../../../utils/dates';
import type { DateRange } from '../../../utils/recurrence';
import type { CalendarEntry } from './entries';

export const MAX_LANES = 3;

/** The part of an entry that lies in one week. */
export interface Bar {
  entry: CalendarEntry;
  lane: number;
  firstColumn: number;
  lastColumn: number;
}

export interface DayLayout {
  date: PlainDate;
  entryCount: number;
  /** The entries for which no lane was free. */
  overflowCount: number;
}

export interface WeekLayout {
  startDate: PlainDate;
  days: DayLayout[];
  bars: Bar[];
}

/** The whole weeks, Monday to Sunday, that cover `month`. */
export function getGridRange(month: PlainMonth): DateRange {
  return { from: getWeekStart(`${month}-01`), toExclusive: addDays(getWeekStart(getMonthEnd(month)), 7) };
}

function layOutWeek(entries: readonly CalendarEntry[], startDate: PlainDate): WeekLayout {
  const endDate = addDays(startDate, 6);
  const days = listDates(startDate, 7).map((date) => ({ date, entryCount: 0, overflowCount: 0 }));
  const lastColumnByLane = new Array<number>(MAX_LANES).fill(-1);
  const bars: Bar[] = [];

  const candidates = entries
    .filter(({ span }) => span.firstDate <= endDate && span.lastDate >= startDate)
    .map((entry) => ({
      entry,
      firstColumn: Math.max(0, daysBetween(startDate, entry.span.firstDate)),
      lastColumn: Math.min(6, daysBetween(startDate, entry.span.lastDate)),
    }))
    .sort((left, right) => left.firstColumn - right.firstColumn || right.lastColumn - left.lastColumn);

  for (const candidate of candidates) {
    const lane = lastColumnByLane.findIndex((lastColumn) => lastColumn < candidate.firstColumn);
    if (lane >= 0) {
      lastColumnByLane[lane] = candidate.lastColumn;
      bars.push({ ...candidate, lane });
    }
    for (const day of days.slice(candidate.firstColumn, candidate.lastColumn + 1)) {
      day.entryCount++;
      if (lane < 0) day.overflowCount++;
    }
  }
  return { startDate, days, bars };
}

/** `entries` must be sorted, and `range` must consist of whole weeks. */
export function layOutWeeks(entries: readonly CalendarEntry[], { from, toExclusive }: DateRange): WeekLayout[] {
  return Array.from({ length: daysBetween(from, toExclusive) / 7 }, (_, index) =>
    layOutWeek(entries, addDays(from, index * 7)),
  );
}
