import { DAY_MS, getWeekdayOfEpochDay, type EpochDay } from '../dates';
import type { RecurrenceRule } from './rule';

/** A month and its year. The ends are exclusive. */
interface MonthBounds {
  monthIndex: number;
  monthStart: EpochDay;
  monthEnd: EpochDay;
  yearStart: EpochDay;
  yearEnd: EpochDay;
}

/** `monthIndex` is 0 for January, and overflows into later years. */
export function toEpochDay(year: number, monthIndex: number, dayOfMonth: number): EpochDay {
  return Date.UTC(year, monthIndex, dayOfMonth) / DAY_MS;
}

function getMonthBounds(day: EpochDay): MonthBounds {
  const date = new Date(day * DAY_MS);
  const [year, monthIndex] = [date.getUTCFullYear(), date.getUTCMonth()];
  return {
    monthIndex,
    monthStart: toEpochDay(year, monthIndex, 1),
    monthEnd: toEpochDay(year, monthIndex + 1, 1),
    yearStart: toEpochDay(year, 0, 1),
    yearEnd: toEpochDay(year + 1, 0, 1),
  };
}

export function getFirstDayOfWeek(day: EpochDay, weekStart: number): EpochDay {
  return day - ((getWeekdayOfEpochDay(day) - weekStart + 7) % 7);
}

/** Whether `positions` (1-based, or negative from the end) select the 0-based `index` of `length` items. */
export function hasPosition(positions: readonly number[], index: number, length: number): boolean {
  return positions.length === 0 || positions.includes(index + 1) || positions.includes(index - length);
}

// A week belongs to the year that contains its fourth day.
function hasWeekNumber({ byWeekNumber, weekStart }: RecurrenceRule, day: EpochDay): boolean {
  if (byWeekNumber.length === 0) return true;
  const week = getFirstDayOfWeek(day, weekStart);
  const year = new Date((week + 3) * DAY_MS).getUTCFullYear();
  const firstWeek = getFirstDayOfWeek(toEpochDay(year, 0, 4), weekStart);
  const nextYearFirstWeek = getFirstDayOfWeek(toEpochDay(year + 1, 0, 4), weekStart);
  return hasPosition(byWeekNumber, (week - firstWeek) / 7, (nextYearFirstWeek - firstWeek) / 7);
}

/** RFC 5545 takes the parts that `rule` omits from the start of the series. */
function addImpliedParts(rule: RecurrenceRule, startDay: EpochDay): RecurrenceRule {
  if (rule.byWeekday.length + rule.byMonthDay.length + rule.byYearDay.length > 0) return rule;
  const start = new Date(startDay * DAY_MS);
  if (rule.frequency === 'weekly' || rule.byWeekNumber.length > 0) {
    return { ...rule, byWeekday: [{ weekday: getWeekdayOfEpochDay(startDay), ordinal: 0 }] };
  }
  if (rule.frequency === 'monthly') return { ...rule, byMonthDay: [start.getUTCDate()] };
  if (rule.frequency !== 'yearly') return rule;
  const byMonth = rule.byMonth.length > 0 ? rule.byMonth : [start.getUTCMonth() + 1];
  return { ...rule, byMonth, byMonthDay: [start.getUTCDate()] };
}

/** Whether `day` is a weekday that `rule` selects by its ordinal, as in "the second Tuesday". */
function hasWeekdayOrdinal(rule: RecurrenceRule, day: EpochDay, bounds: MonthBounds): boolean {
  if (rule.frequency !== 'monthly' && rule.frequency !== 'yearly') return true;
  const ordinals = rule.byWeekday
    .filter(({ weekday }) => weekday === getWeekdayOfEpochDay(day))
    .map(({ ordinal }) => ordinal);
  if (ordinals.includes(0)) return true;
  const isWithinMonth = rule.frequency === 'monthly' || rule.byMonth.length > 0;
  const [first, end] = isWithinMonth ? [bounds.monthStart, bounds.monthEnd] : [bounds.yearStart, bounds.yearEnd];
  const earlierCount = Math.floor((day - first) / 7);
  return hasPosition(ordinals, earlierCount, earlierCount + Math.ceil((end - day) / 7));
}

function isMatchingDate(rule: RecurrenceRule, day: EpochDay, bounds: MonthBounds): boolean {
  const { monthIndex, monthStart, monthEnd, yearStart, yearEnd } = bounds;
  return (
    hasPosition(rule.byMonth, monthIndex, 12) &&
    hasPosition(rule.byMonthDay, day - monthStart, monthEnd - monthStart) &&
    hasPosition(rule.byYearDay, day - yearStart, yearEnd - yearStart) &&
    hasWeekNumber(rule, day) &&
    hasWeekdayOrdinal(rule, day, bounds)
  );
}

/** Returns a predicate for the day-level parts of `rule`, in a series that starts on `startDay`. */
export function createDayFilter(rule: RecurrenceRule, startDay: EpochDay): (day: EpochDay) => boolean {
  const completeRule = addImpliedParts(rule, startDay);
  const { frequency, byWeekday, byMonth, byMonthDay, byYearDay, byWeekNumber } = completeRule;
  const weekdays = byWeekday.map(({ weekday }) => weekday);
  const hasWeekday = (day: EpochDay): boolean => weekdays.length === 0 || weekdays.includes(getWeekdayOfEpochDay(day));
  const hasDateParts = byMonth.length + byMonthDay.length + byYearDay.length + byWeekNumber.length > 0;
  if (!hasDateParts && frequency !== 'monthly' && frequency !== 'yearly') return hasWeekday;

  let bounds: MonthBounds | undefined;
  return (day) => {
    if (!hasWeekday(day)) return false;
    if (!bounds || day < bounds.monthStart || day >= bounds.monthEnd) bounds = getMonthBounds(day);
    return isMatchingDate(completeRule, day, bounds);
  };
}
