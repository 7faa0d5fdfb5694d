import { addDays, type PlainDate } from '../../../utils/dates';
import { getDatePart, recurrenceRuleSchema, type LocalDateTime, type RecurrenceRule } from '../../../utils/recurrence';
import type { Timing } from '../kinds';
import { hasSeveralTimesPerDay } from '../rules/repeatPattern';
import { convertZone, getEndOfDay, isSupportedDate } from '../rules/timing';
import { InvalidEventError } from './components';
import { parseDateValue, toAllDayDate, toWallClock } from './dateValues';

const MAX_OCCURRENCES_PER_DAY = 48;
const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
const LIST_PARTS = [
  ['BYMONTH', 'byMonth'],
  ['BYWEEKNO', 'byWeekNumber'],
  ['BYYEARDAY', 'byYearDay'],
  ['BYMONTHDAY', 'byMonthDay'],
  ['BYHOUR', 'byHour'],
  ['BYMINUTE', 'byMinute'],
  ['BYSETPOS', 'bySetPosition'],
] as const;
const PART_NAMES = ['FREQ', 'INTERVAL', 'COUNT', 'UNTIL', 'WKST', 'BYDAY', ...LIST_PARTS.map(([name]) => name)];
/** Parts that do not change the dates or minutes of a series. */
const IGNORED_PART = /^(X-.*|BYSECOND=\d+|RSCALE=GREGORIAN|SKIP=OMIT|\w+=|)$/;

export const UNSUPPORTED_RULE = 'It repeats in a way that Twofold can’t read.';

function parseUntil(text: string, timing: Timing): LocalDateTime | null {
  const value = parseDateValue(text);
  // Some producers write a year such as 4500 or 9999 to mean no end.
  if (!isSupportedDate(value.dateTime)) return null;
  if (!value.isDateOnly) return toWallClock(value, timing.zone);
  if (getDatePart(value.dateTime) === getDatePart(timing.start)) return timing.start;
  const utcMidnight = toWallClock({ ...value, zone: 'UTC' }, timing.zone);
  return utcMidnight > value.dateTime ? utcMidnight : value.dateTime;
}

/**
 * RFC 5545 requires UNTIL to have the value type of DTSTART. `parseRule` reads one of the other type literally, and a
 * DATE as the later of its local and UTC midnight. This returns the last date that its producer may have meant instead.
 */
export function findAmbiguousLastDate(ruleText: string, timing: Timing): PlainDate | undefined {
  const untilText = /UNTIL=([^;\s]+)/i.exec(ruleText)?.[1];
  const value = untilText ? parseDateValue(untilText) : undefined;
  return value && value.isDateOnly !== timing.isAllDay ? toAllDayDate(value) : undefined;
}

function getMaxOccurrencesPerDay({ frequency, interval, byHour, byMinute }: RecurrenceRule): number {
  if (frequency === 'minutely') return (byHour.length || 24) * Math.min(byMinute.length || 60, 60 / interval);
  const hourCount = byHour.length || (frequency === 'hourly' ? 24 / interval : 1);
  return hourCount * (byMinute.length || 1);
}

/** Removes time parts that only repeat the start time, so that the series can later move to another time. */
function removeRedundantTimes(rule: RecurrenceRule, { isAllDay, start }: Timing): RecurrenceRule {
  if (rule.frequency === 'hourly' || rule.frequency === 'minutely') return rule;
  const isRedundant = (values: number[], startValue: string): boolean =>
    isAllDay || values.every((value) => value === Number(startValue));
  return {
    ...rule,
    byHour: isRedundant(rule.byHour, start.slice(11, 13)) ? [] : rule.byHour,
    byMinute: isRedundant(rule.byMinute, start.slice(14, 16)) ? [] : rule.byMinute,
  };
}

/** Moves `until` to the end of the last day that it includes, so that a later change of time keeps that day. */
function roundUntil(rule: RecurrenceRule, { start }: Timing): RecurrenceRule {
  if (!rule.until || hasSeveralTimesPerDay(rule)) return rule;
  const isDayIncluded = rule.until.slice(11) >= start.slice(11);
  return { ...rule, until: getEndOfDay(addDays(getDatePart(rule.until), isDayIncluded ? 0 : -1)) };
}

/** Parses the value of an RRULE for a series with `timing`. */
export function parseRule(text: string, timing: Timing): RecurrenceRule {
  const parts = new Map<string, string>();
  for (const part of text
    .toUpperCase()
    .replace(/[\s\\]/g, '')
    .split(';')) {
    if (IGNORED_PART.test(part)) continue;
    const [name = '', value = ''] = part.split('=');
    if (!PART_NAMES.includes(name)) throw new InvalidEventError(UNSUPPORTED_RULE);
    parts.set(name, value);
  }

  const count = Number(parts.get('COUNT') ?? 0);
  const until = parts.get('UNTIL');
  const { data: rule } = recurrenceRuleSchema.safeParse({
    frequency: parts.get('FREQ')?.toLowerCase(),
    interval: Math.max(1, Number(parts.get('INTERVAL') ?? 1)),
    count: count <= 0 ? null : count,
    until: until ? parseUntil(until, timing) : null,
    weekStart: WEEKDAY_CODES.indexOf(parts.get('WKST') ?? 'MO'),
    byWeekday: [...new Set(parts.get('BYDAY')?.split(','))].map((day) => ({
      weekday: WEEKDAY_CODES.indexOf(day.slice(-2)),
      ordinal: Number(day.slice(0, -2)),
    })),
    ...Object.fromEntries(
      LIST_PARTS.map(([name, field]) => [field, [...new Set(parts.get(name)?.split(',').map(Number))]]),
    ),
  });
  const isSubDaily = rule?.frequency === 'hourly' || rule?.frequency === 'minutely';
  if (!rule || (isSubDaily && timing.isAllDay)) throw new InvalidEventError(UNSUPPORTED_RULE);
  if (getMaxOccurrencesPerDay(rule) > MAX_OCCURRENCES_PER_DAY) {
    throw new InvalidEventError(`It repeats more than ${MAX_OCCURRENCES_PER_DAY} times a day.`);
  }
  return roundUntil(removeRedundantTimes(rule, timing), timing);
}

/** A DATE if `isAllDay`, otherwise a DATE-TIME that ends in Z if `zone` is UTC. */
export function formatDateValue(
  dateTime: LocalDateTime,
  { isAllDay, zone }: Pick<Timing, 'isAllDay' | 'zone'>,
): string {
  const digits = (isAllDay ? getDatePart(dateTime) : dateTime).replace(/[-:]/g, '');
  return zone === 'UTC' ? `${digits}Z` : digits;
}

function formatUntil(until: LocalDateTime, timing: Timing): string {
  if (!timing.zone) return formatDateValue(until, timing);
  return formatDateValue(convertZone(until, timing.zone, 'UTC'), { isAllDay: false, zone: 'UTC' });
}

/** The inverse of `parseRule`. */
export function formatRule(rule: RecurrenceRule, timing: Timing): string {
  const parts = [
    ['FREQ', rule.frequency.toUpperCase()],
    ['INTERVAL', rule.interval > 1 && rule.interval],
    ['COUNT', rule.count],
    ['UNTIL', rule.until && formatUntil(rule.until, timing)],
    ['WKST', rule.weekStart > 0 && WEEKDAY_CODES[rule.weekStart]],
    ['BYDAY', rule.byWeekday.map(({ weekday, ordinal }) => `${ordinal || ''}${WEEKDAY_CODES[weekday]}`).join()],
    ...LIST_PARTS.map(([name, field]) => [name, rule[field].join()]),
  ];
  return parts
    .filter(([, value]) => value)
    .map((part) => part.join('='))
    .join(';');
}
