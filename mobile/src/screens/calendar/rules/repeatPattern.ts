import { z } from 'zod';
import {
  addDays,
  addMonths,
  clampDayToMonth,
  countMonthsBetween,
  daysBetween,
  getDayOfMonth,
  getMonth,
  getMonthEnd,
  getWeekdayIndex,
  listDates,
  type PlainDate,
} from '../../../utils/dates';
import { createAnchoredRule, createRule, weekdaySchema, type RecurrenceRule } from '../../../utils/recurrence';

export const MAX_INTERVAL = 99;

/** A rule without its end, as the form holds it: relative to the start date. */
export const repeatPatternSchema = z.object({
  /** `custom` keeps a stored rule that the form cannot express. */
  frequency: z.enum(['none', 'daily', 'weekly', 'monthly', 'yearly', 'custom']),
  interval: z.int().min(1).max(MAX_INTERVAL),
  /** Sorted. Empty means the weekday of the start date. */
  weekdays: z.array(weekdaySchema),
  monthlyMode: z.enum(['day', 'weekday', 'lastWeekday', 'lastDay']),
});

export type RepeatPattern = z.output<typeof repeatPatternSchema>;
export type MonthlyMode = RepeatPattern['monthlyMode'];

export const NO_REPEAT: RepeatPattern = { frequency: 'none', interval: 1, weekdays: [], monthlyMode: 'day' };
export const CUSTOM_REPEAT: RepeatPattern = { ...NO_REPEAT, frequency: 'custom' };

/** The modes under which `date` is itself an occurrence. */
export function listMonthlyModes(date: PlainDate): MonthlyMode[] {
  const day = getDayOfMonth(date);
  const remainingDays = daysBetween(date, getMonthEnd(getMonth(date)));
  const modes: MonthlyMode[] = ['day'];
  if (day <= 28) modes.push('weekday');
  if (remainingDays < 7) modes.push('lastWeekday');
  // On the 31st, `day` already means the last day.
  if (remainingDays === 0 && day < 31) modes.push('lastDay');
  return modes;
}

export function createMonthlyRule(mode: MonthlyMode, anchorDate: PlainDate): RecurrenceRule {
  if (mode === 'day' || !listMonthlyModes(anchorDate).includes(mode)) return createAnchoredRule('monthly', anchorDate);
  if (mode === 'lastDay') return createRule({ frequency: 'monthly', byMonthDay: [-1] });
  const ordinal = mode === 'lastWeekday' ? -1 : Math.ceil(getDayOfMonth(anchorDate) / 7);
  return createRule({ frequency: 'monthly', byWeekday: [{ weekday: getWeekdayIndex(anchorDate), ordinal }] });
}

/** Returns a rule without an end, or null for `none` and `custom`. */
export function createPatternRule(pattern: RepeatPattern, anchorDate: PlainDate): RecurrenceRule | null {
  const { frequency, interval } = pattern;
  if (frequency === 'none' || frequency === 'custom') return null;
  if (frequency === 'monthly') return { ...createMonthlyRule(pattern.monthlyMode, anchorDate), interval };
  const byWeekday = frequency === 'weekly' ? pattern.weekdays.map((weekday) => ({ weekday, ordinal: 0 })) : [];
  return { ...createAnchoredRule(frequency, anchorDate), interval, byWeekday };
}

/** Removes the end of `rule`, and the parts that `anchorDate` implies, so that equivalent rules compare equal. */
export function normalizeRule(rule: RecurrenceRule, anchorDate: PlainDate): RecurrenceRule {
  const isOnly = (values: number[], expected: number): boolean => values.length === 1 && values[0] === expected;
  const normalized = createRule({ ...rule, count: null, until: null });
  normalized.byWeekday.sort((left, right) => left.weekday - right.weekday);
  const weekdays = normalized.byWeekday.map(({ weekday }) => weekday);
  const isOnAnchorDay = weekdays.length === 0 && isOnly(rule.byMonthDay, getDayOfMonth(anchorDate));

  if (rule.frequency === 'weekly' && isOnly(weekdays, getWeekdayIndex(anchorDate))) normalized.byWeekday = [];
  if (rule.frequency === 'monthly' && isOnAnchorDay) normalized.byMonthDay = [];
  if (rule.frequency === 'yearly' && isOnAnchorDay && isOnly(rule.byMonth, Number(anchorDate.slice(5, 7)))) {
    normalized.byMonth = [];
    normalized.byMonthDay = [];
  }
  // `weekStart` matters only if it separates the chosen weekdays in a series that skips weeks.
  const isSeparating = weekdays.some((day) => day < rule.weekStart) && weekdays.some((day) => day >= rule.weekStart);
  if (rule.interval === 1 || !isSeparating) normalized.weekStart = 0;
  return normalized;
}

/** The inverse of `createPatternRule`. */
export function getRepeatPattern(rule: RecurrenceRule, anchorDate: PlainDate): RepeatPattern {
  const { frequency, interval } = rule;
  if (frequency === 'hourly' || frequency === 'minutely' || interval > MAX_INTERVAL) return CUSTOM_REPEAT;
  const normalized = normalizeRule(rule, anchorDate);
  const weekdays = frequency === 'weekly' ? normalized.byWeekday.map(({ weekday }) => weekday) : [];
  const match = listMonthlyModes(anchorDate)
    .map((monthlyMode) => ({ frequency, interval, weekdays, monthlyMode }))
    .find((pattern) => JSON.stringify(createPatternRule(pattern, anchorDate)) === JSON.stringify(normalized));
  return match ?? CUSTOM_REPEAT;
}

/** The first date from `date` on one of the weekdays of a weekly `rule`. A series start always counts as an occurrence. */
export function alignToWeekdays(rule: RecurrenceRule | null, date: PlainDate): PlainDate {
  if (rule?.frequency !== 'weekly') return date;
  return (
    listDates(date, 7).find((day) => rule.byWeekday.some(({ weekday }) => weekday === getWeekdayIndex(day))) ?? date
  );
}

/** The new first date of a series whose occurrence on `previousDate` moves to `anchorDate` under the pattern `rule`. */
export function shiftFirstDate(
  rule: RecurrenceRule,
  firstDate: PlainDate,
  previousDate: PlainDate,
  anchorDate: PlainDate,
): PlainDate {
  // Steps back from `anchorDate` by whole intervals, so that it stays an occurrence.
  if (rule.frequency === 'daily' || rule.frequency === 'weekly') {
    const canStartAnyDay = rule.frequency === 'daily' || (rule.interval === 1 && rule.byWeekday.length > 0);
    const stepDays = rule.interval * (canStartAnyDay ? 1 : 7);
    const elapsedDays = Math.max(0, daysBetween(firstDate, previousDate));
    return alignToWeekdays(rule, addDays(anchorDate, -Math.floor(elapsedDays / stepDays) * stepDays));
  }
  const stepMonths = rule.interval * (rule.frequency === 'yearly' ? 12 : 1);
  const elapsedMonths = Math.max(0, countMonthsBetween(getMonth(firstDate), getMonth(previousDate)));
  const month = addMonths(getMonth(anchorDate), -Math.floor(elapsedMonths / stepMonths) * stepMonths);
  const [byWeekday] = rule.byWeekday;
  if (!byWeekday) return clampDayToMonth(month, rule.byMonthDay.includes(-1) ? 31 : getDayOfMonth(anchorDate));
  const earliestDate =
    byWeekday.ordinal < 0 ? addDays(getMonthEnd(month), -6) : addDays(`${month}-01`, (byWeekday.ordinal - 1) * 7);
  return addDays(earliestDate, (byWeekday.weekday - getWeekdayIndex(earliestDate) + 7) % 7);
}

export function hasSeveralTimesPerDay({ frequency, byHour, byMinute }: RecurrenceRule): boolean {
  return frequency === 'hourly' || frequency === 'minutely' || byHour.length + byMinute.length > 0;
}
