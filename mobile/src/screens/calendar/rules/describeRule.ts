import { getDayOfMonth, getWeekdayIndex, type PlainDate } from '../../../utils/dates';
import type { Formats } from '../../../utils/formats';
import { getDatePart, type RecurrenceRule } from '../../../utils/recurrence';
import { counted } from '../../../utils/text';
import { normalizeRule } from './repeatPattern';
import { getSeriesEnd, type Occurrence } from './series';

export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const MONTH_NAMES = 'January February March April May June July August September October November December'.split(' ');
const POSITION_NAMES: Partial<Record<number, string>> = {
  1: 'first',
  2: 'second',
  3: 'third',
  4: 'fourth',
  5: 'fifth',
  [-1]: 'last',
  [-2]: 'second to last',
};
const MONDAY_TO_FRIDAY = '0,1,2,3,4';

export const FREQUENCY_UNITS = {
  minutely: 'minute',
  hourly: 'hour',
  daily: 'day',
  weekly: 'week',
  monthly: 'month',
  yearly: 'year',
} as const;

function joinWords(words: readonly (string | number | undefined)[]): string {
  return words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words.at(-1)}` : words.join('');
}

/** The days that `rule` selects within a period, such as "the second Tuesday". Null if it needs no mention. */
export function describeRuleDays(rule: RecurrenceRule, startDate: PlainDate): string | null {
  const { frequency, byWeekday, byMonthDay, bySetPosition } = rule;
  const positions = [...bySetPosition, ...byWeekday.map(({ ordinal }) => ordinal)].filter(Boolean);
  const isIrregular =
    rule.byYearDay.length + rule.byWeekNumber.length > 0 ||
    (byWeekday.length > 0 && byMonthDay.length > 0) ||
    positions.some((position) => !POSITION_NAMES[position]);
  if (isIrregular) return 'set days';

  if (byWeekday.length > 0) {
    const isWorkingWeek = byWeekday.map(({ weekday }) => weekday).join() === MONDAY_TO_FRIDAY;
    const names = byWeekday.map(({ weekday, ordinal }) =>
      ordinal ? `the ${POSITION_NAMES[ordinal]} ${WEEKDAY_NAMES[weekday]}` : WEEKDAY_NAMES[weekday],
    );
    if (bySetPosition.length === 0) return isWorkingWeek ? 'weekdays' : joinWords(names);
    return `the ${joinWords(bySetPosition.map((position) => POSITION_NAMES[position]))} ${isWorkingWeek ? 'weekday' : names.join(' or ')}`;
  }
  if (byMonthDay.join() === '-1') return 'the last day';
  if (byMonthDay.some((day) => day < 0)) return 'set days';
  if (byMonthDay.length > 0)
    return `day ${bySetPosition.join() === '-1' ? Math.max(...byMonthDay) : joinWords(byMonthDay)}`;
  if (frequency === 'weekly') return WEEKDAY_NAMES[getWeekdayIndex(startDate)] ?? null;
  return frequency === 'monthly' ? `day ${getDayOfMonth(startDate)}` : null;
}

/** "Every 2 weeks on Monday and Thursday". It omits the end. */
export function describeRule(rule: RecurrenceRule, startDate: PlainDate): string {
  const normalized = normalizeRule(rule, startDate);
  const unit = FREQUENCY_UNITS[rule.frequency];
  const days = describeRuleDays(normalized, startDate);
  const months = joinWords(normalized.byMonth.map((month) => MONTH_NAMES[month - 1]));
  const parts = [
    `Every ${rule.interval === 1 ? unit : counted(rule.interval, unit)}`,
    days && `on ${days}`,
    months && `in ${months}`,
  ];
  return parts.filter(Boolean).join(' ');
}

/** Null for a single event. */
export function describeRepeat({ segment, series }: Occurrence, formats: Formats): string | null {
  const hasAddedDates = segment.addedKeys.length > 0;
  if (!segment.rule) return hasAddedDates ? 'On set dates' : null;
  const { count, until } = getSeriesEnd(series.segments);
  const parts = [
    describeRule(segment.rule, getDatePart(segment.timing.start)),
    until && `until ${formats.date(getDatePart(until))}`,
    count && counted(count, 'time'),
    hasAddedDates && 'and on set dates',
  ];
  return parts.filter(Boolean).join(', ');
}
