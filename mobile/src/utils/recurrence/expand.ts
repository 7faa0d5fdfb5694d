import { addDays, DAY_MS, MINUTE_MS, type EpochDay, type PlainDate } from '../dates';
import { createDayFilter, getFirstDayOfWeek, hasPosition, toEpochDay } from './dayFilter';
import {
  createLocalDateTime,
  fromLocalMs,
  getDatePart,
  toLocalMs,
  type DateRange,
  type LocalDateTime,
} from './localDateTime';
import { createAnchoredRule, type RecurrenceRule, type RepeatFrequency } from './rule';

// The rrule and ical.js iterators always begin at the start of a series, and run past the requested range when a rule
// matches nothing. This expansion visits only the periods inside the range. Its tests compare it with rrule.

const HOUR_MS = 60 * MINUTE_MS;
const MAX_DATE = '9999-12-31';

/** The days, weeks, months or years of a series. Period 0 contains its start. */
interface Periods {
  step: number;
  getIndex: (day: EpochDay) => number;
  getFirstDay: (index: number) => EpochDay;
}

function createDayPeriods(origin: EpochDay, dayCount: number, step: number): Periods {
  return {
    step,
    getIndex: (day) => Math.floor((day - origin) / dayCount),
    getFirstDay: (index) => origin + index * dayCount,
  };
}

function createMonthPeriods(startDay: EpochDay, monthCount: number, step: number): Periods {
  function getEpochPeriod(day: EpochDay): number {
    const date = new Date(day * DAY_MS);
    return Math.floor(((date.getUTCFullYear() - 1970) * 12 + date.getUTCMonth()) / monthCount);
  }
  const origin = getEpochPeriod(startDay);
  return {
    step,
    getIndex: (day) => getEpochPeriod(day) - origin,
    getFirstDay: (index) => toEpochDay(1970, (origin + index) * monthCount, 1),
  };
}

function createPeriods({ frequency, interval, weekStart }: RecurrenceRule, startDay: EpochDay): Periods {
  if (frequency === 'yearly') return createMonthPeriods(startDay, 12, interval);
  if (frequency === 'monthly') return createMonthPeriods(startDay, 1, interval);
  if (frequency === 'weekly') return createDayPeriods(getFirstDayOfWeek(startDay, weekStart), 7, interval);
  return createDayPeriods(startDay, 1, frequency === 'daily' ? interval : 1);
}

function selectPositions({ bySetPosition }: RecurrenceRule, values: number[]): number[] {
  if (bySetPosition.length === 0) return values;
  return values.filter((_, index) => hasPosition(bySetPosition, index, values.length));
}

function sortUnique(values: readonly number[], fallback: number): number[] {
  return values.length > 0 ? [...new Set(values)].sort((left, right) => left - right) : [fallback];
}

/** The times of a daily or less frequent rule, as milliseconds after midnight. */
function listDailyTimes(rule: RecurrenceRule, start: Date): number[] {
  const minutes = sortUnique(rule.byMinute, start.getUTCMinutes());
  return sortUnique(rule.byHour, start.getUTCHours()).flatMap((hour) =>
    minutes.map((minute) => hour * HOUR_MS + minute * MINUTE_MS + start.getUTCSeconds() * 1000),
  );
}

/** The occurrences of an hourly or minutely rule on `day`, as local milliseconds. */
function listSubDailyStarts(rule: RecurrenceRule, start: Date, day: EpochDay): number[] {
  const isHourly = rule.frequency === 'hourly';
  const stepMs = rule.interval * (isHourly ? HOUR_MS : MINUTE_MS);
  const hourlyMinutes = selectPositions(rule, sortUnique(rule.byMinute, start.getUTCMinutes()));
  const firstMs = start.getTime() + Math.ceil((day * DAY_MS - start.getTime()) / stepMs) * stepMs;
  const starts: number[] = [];
  for (let localMs = firstMs; localMs < (day + 1) * DAY_MS; localMs += stepMs) {
    const time = new Date(localMs);
    const minute = time.getUTCMinutes();
    if (rule.byHour.length > 0 && !rule.byHour.includes(time.getUTCHours())) continue;
    if (isHourly) starts.push(...hourlyMinutes.map((target) => localMs + (target - minute) * MINUTE_MS));
    else if (rule.byMinute.length === 0 || rule.byMinute.includes(minute)) starts.push(localMs);
  }
  return starts;
}

/** Yields, for each period, at least the matches of `rule` from `firstDay` to `lastDay`, ignoring `count` and `until`. */
function* generateMatches(
  rule: RecurrenceRule,
  start: Date,
  firstDay: EpochDay,
  lastDay: EpochDay,
): Generator<number[]> {
  const startDay = Math.floor(start.getTime() / DAY_MS);
  const { step, getIndex, getFirstDay } = createPeriods(rule, startDay);
  const isMatchingDay = createDayFilter(rule, startDay);
  const dailyTimes = listDailyTimes(rule, start);
  const isSubDaily = rule.frequency === 'hourly' || rule.frequency === 'minutely';
  const lastIndex = getIndex(lastDay);
  // `bySetPosition` counts within the whole period, including its days outside the range.
  const [minDay, maxDay] = rule.bySetPosition.length > 0 ? [-Infinity, Infinity] : [firstDay, lastDay];

  for (let index = Math.max(0, Math.ceil(getIndex(firstDay) / step) * step); index <= lastIndex; index += step) {
    const matches: number[] = [];
    const endDay = Math.min(getFirstDay(index + 1), maxDay + 1);
    for (let day = Math.max(getFirstDay(index), minDay); day < endDay; day++) {
      if (!isMatchingDay(day)) continue;
      if (isSubDaily) matches.push(...listSubDailyStarts(rule, start, day));
      else for (const timeMs of dailyTimes) matches.push(day * DAY_MS + timeMs);
    }
    yield isSubDaily ? matches : selectPositions(rule, matches);
  }
}

/**
 * Yields, in order, the occurrences of `rule` whose date is in `range`. As in RFC 5545, `start` is always the first
 * occurrence. Only a rule with a `count` is iterated from `start`.
 */
export function* expandRule(rule: RecurrenceRule, start: LocalDateTime, range: DateRange): Generator<LocalDateTime> {
  const startMs = toLocalMs(start);
  const [fromMs, endMs] = [Date.parse(range.from), Date.parse(range.toExclusive)];
  if (startMs >= fromMs && startMs < endMs) yield start;

  const lastMs = Math.min(endMs - 1, rule.until ? toLocalMs(rule.until) : Infinity);
  let remainingCount = (rule.count ?? Infinity) - 1;
  if (lastMs < fromMs || remainingCount === 0) return;

  const firstDay = Math.floor((rule.count ? startMs : fromMs) / DAY_MS);
  for (const matches of generateMatches(rule, new Date(startMs), firstDay, Math.floor(lastMs / DAY_MS))) {
    for (const localMs of matches) {
      if (localMs <= startMs) continue;
      if (localMs > lastMs) return;
      if (localMs >= fromMs) yield fromLocalMs(localMs);
      if (--remainingCount === 0) return;
    }
  }
}

/**
 * The first date later than `afterDate` in a series that starts on `anchorDate`, or null if there is none before
 * `MAX_DATE`. See `createAnchoredRule`.
 */
export function getNextOccurrenceDate(
  frequency: RepeatFrequency,
  anchorDate: PlainDate,
  afterDate: PlainDate,
  interval = 1,
): PlainDate | null {
  const rule = { ...createAnchoredRule(frequency, anchorDate), interval };
  const range = { from: addDays(afterDate, 1), toExclusive: MAX_DATE };
  const [next] = expandRule(rule, createLocalDateTime(anchorDate), range);
  return next ? getDatePart(next) : null;
}
