import { z } from 'zod';
import { getDayOfMonth, type PlainDate } from '../dates';
import { localDateTimeSchema } from './localDateTime';

const SHORTEST_MONTH_DAYS = 28;

function createListSchema(min: number, max: number): z.ZodDefault<z.ZodArray<z.ZodInt>> {
  return z.array(z.int().min(min).max(max)).default([]);
}

/** 0 for Monday to 6 for Sunday. */
export const weekdaySchema = z.int().min(0).max(6);

/** An RFC 5545 RRULE. Negative values count from the end of the month, year or period. */
export const recurrenceRuleSchema = z.object({
  frequency: z.enum(['minutely', 'hourly', 'daily', 'weekly', 'monthly', 'yearly']),
  interval: z.int().min(1).max(100_000).default(1),
  count: z.int().min(1).nullable().default(null),
  /** Inclusive, on the same wall clock as the start of the series. */
  until: localDateTimeSchema.nullable().default(null),
  weekStart: weekdaySchema.default(0),
  /** `ordinal` 2 selects the second such weekday, -1 the last, and 0 all of them. */
  byWeekday: z.array(z.object({ weekday: weekdaySchema, ordinal: z.int().min(-53).max(53) })).default([]),
  byMonthDay: createListSchema(-31, 31),
  byYearDay: createListSchema(-366, 366),
  byWeekNumber: createListSchema(-53, 53),
  byMonth: createListSchema(1, 12),
  byHour: createListSchema(0, 23),
  byMinute: createListSchema(0, 59),
  bySetPosition: createListSchema(-366, 366),
});

export type RecurrenceRule = z.output<typeof recurrenceRuleSchema>;
export type RepeatFrequency = Exclude<RecurrenceRule['frequency'], 'minutely' | 'hourly'>;

export function createRule(parts: z.input<typeof recurrenceRuleSchema>): RecurrenceRule {
  return recurrenceRuleSchema.parse(parts);
}

/** An upper bound for the days from one occurrence to the next. Null unless `rule` is a plain daily or weekly one. */
export function getMaxGapDays(rule: RecurrenceRule): number | null {
  const { frequency, interval, byWeekday, byMonthDay, byYearDay, byWeekNumber, byMonth, bySetPosition } = rule;
  if ([byMonthDay, byYearDay, byWeekNumber, byMonth, bySetPosition].some(({ length }) => length > 0)) return null;
  if (frequency === 'weekly') return 7 * interval;
  return frequency === 'daily' && byWeekday.length === 0 ? interval : null;
}

/**
 * A rule that keeps the day of `anchorDate`, or takes the last day of a shorter month.
 * A bare RFC 5545 rule would skip that month.
 */
export function createAnchoredRule(frequency: RepeatFrequency, anchorDate: PlainDate): RecurrenceRule {
  const day = getDayOfMonth(anchorDate);
  if (frequency === 'yearly' && anchorDate.endsWith('-02-29')) {
    return createRule({ frequency, byMonth: [2], byMonthDay: [-1] });
  }
  if (frequency !== 'monthly' || day <= SHORTEST_MONTH_DAYS) return createRule({ frequency });
  if (day === 31) return createRule({ frequency, byMonthDay: [-1] });
  const byMonthDay = [28, 29, 30].filter((candidate) => candidate <= day);
  return createRule({ frequency, byMonthDay, bySetPosition: [-1] });
}
