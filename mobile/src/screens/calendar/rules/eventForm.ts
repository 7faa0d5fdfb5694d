import { z } from 'zod';
import { BOTH } from '../../../services/household/people';
import { MINUTE_MS, plainDateSchema, plainTimeSchema, type PlainDate } from '../../../utils/dates';
import { createLocalDateTime, fromLocalMs, getDatePart, getTimePart, toLocalMs } from '../../../utils/recurrence';
import type { WallClock } from '../../../utils/zones';
import { eventDetailsSchema, type EventDetails, type Timing } from '../kinds';
import {
  alignToWeekdays,
  createPatternRule,
  CUSTOM_REPEAT,
  getRepeatPattern,
  NO_REPEAT,
  repeatPatternSchema,
  type RepeatPattern,
} from './repeatPattern';
import { getSeriesEnd, isRepeating, pickDetails, type Occurrence, type SeriesEnd } from './series';
import { createAllDayTiming, getEndOfDay, getLocalSpan, isSupportedDate, resolveZone } from './timing';

const DEFAULT_START_TIME = '09:00';
const DEFAULT_END_TIME = '10:00';
/** A later start would end on the next day. */
const LAST_DEFAULT_HOUR = 22;
const DEFAULT_REPEAT_COUNT = 10;
const HOUR_MS = 60 * MINUTE_MS;

const eventDateSchema = plainDateSchema.refine(isSupportedDate, 'Check the year.');

const fieldsSchema = z.object({
  ...eventDetailsSchema.omit({ timing: true }).shape,
  isAllDay: z.boolean(),
  startDate: eventDateSchema,
  startTime: plainTimeSchema,
  /** Inclusive for an all-day event. */
  endDate: eventDateSchema,
  endTime: plainTimeSchema,
  zone: z.string(),
  pattern: repeatPatternSchema,
  endMode: z.enum(['never', 'date', 'count']),
  untilDate: eventDateSchema.nullable(),
  count: z.int().min(1),
});

export type EventFormValues = z.output<typeof fieldsSchema>;
export type ScheduleValues = Pick<EventFormValues, 'startDate' | 'startTime' | 'endDate' | 'endTime'>;

export const eventFormSchema = fieldsSchema.superRefine((values, context) => {
  const addIssue = (field: keyof EventFormValues, message: string): void =>
    context.addIssue({ code: 'custom', path: [field], message });
  const { startDate, endDate, untilDate, pattern } = values;

  if (endDate < startDate) addIssue('endDate', 'The end cannot be before the start.');
  if (endDate === startDate && !values.isAllDay && values.endTime < values.startTime) {
    addIssue('endTime', 'The end cannot be before the start.');
  }
  if (pattern.frequency !== 'none' && values.endMode === 'date' && !untilDate)
    addIssue('untilDate', 'Choose the last day.');
});

/** Not part of the schema, because one occurrence may move past the end of its series. */
export function isRepeatEndBeforeStart({ pattern, startDate, endMode, untilDate }: EventFormValues): boolean {
  if (pattern.frequency === 'none' || endMode !== 'date' || !untilDate) return false;
  return untilDate < alignToWeekdays(createPatternRule(pattern, startDate), startDate);
}

/** A one-hour event on `date`: at the next full hour if that is today, otherwise at 09:00. */
export function createDefaultValues(date: PlainDate, now: WallClock, zone: string): EventFormValues {
  const nextHour = Math.min(Number(now.time.slice(0, 2)) + 1, LAST_DEFAULT_HOUR);
  const startTime = date === now.date ? `${String(nextHour).padStart(2, '0')}:00` : DEFAULT_START_TIME;
  const end = fromLocalMs(toLocalMs(createLocalDateTime(date, startTime)) + HOUR_MS);
  return {
    title: '',
    participant: BOTH,
    reminderMinutes: null,
    location: null,
    notes: null,
    isAllDay: false,
    startDate: date,
    startTime,
    endDate: getDatePart(end),
    endTime: getTimePart(end),
    zone,
    pattern: NO_REPEAT,
    endMode: 'never',
    untilDate: null,
    count: DEFAULT_REPEAT_COUNT,
  };
}

function getOccurrencePattern({ segment, key }: Occurrence): RepeatPattern {
  if (segment.addedKeys.length > 0) return CUSTOM_REPEAT;
  return segment.rule ? getRepeatPattern(segment.rule, getDatePart(key)) : NO_REPEAT;
}

/** Times are on the event's own wall clock. A single event in UTC, as exports write them, takes `viewerZone`. */
export function getFormValues(occurrence: Occurrence, viewerZone: string): EventFormValues {
  const { timing, ...details } = pickDetails(occurrence);
  const { isAllDay } = timing;
  const zone = timing.zone === 'UTC' && !isRepeating(occurrence.segment) ? viewerZone : resolveZone(timing, viewerZone);
  const span = getLocalSpan(timing, zone);
  const { count, until } = getSeriesEnd(occurrence.series.segments);
  const boundedMode = until ? 'date' : 'count';
  return {
    ...details,
    isAllDay,
    startDate: span.firstDate,
    startTime: isAllDay ? DEFAULT_START_TIME : getTimePart(span.start),
    endDate: isAllDay ? span.lastDate : getDatePart(span.end),
    endTime: isAllDay ? DEFAULT_END_TIME : getTimePart(span.end),
    zone,
    pattern: getOccurrencePattern(occurrence),
    endMode: until || count ? boundedMode : 'never',
    untilDate: until && getDatePart(until),
    count: count ?? DEFAULT_REPEAT_COUNT,
  };
}

function createTiming({ isAllDay, startDate, startTime, endDate, endTime, zone }: EventFormValues): Timing {
  if (isAllDay) return createAllDayTiming(startDate, endDate);
  return {
    isAllDay,
    start: createLocalDateTime(startDate, startTime),
    end: createLocalDateTime(endDate, endTime),
    zone,
  };
}

export function getDetails(values: EventFormValues): EventDetails {
  return pickDetails({ ...values, timing: createTiming(values) });
}

export function getRepeatEnd({ endMode, untilDate, count }: EventFormValues): SeriesEnd {
  return {
    count: endMode === 'count' ? count : null,
    until: endMode === 'date' && untilDate ? getEndOfDay(untilDate) : null,
  };
}

/** The end that keeps the duration of `previous` after its start has moved to `start`. */
export function shiftEnd(previous: ScheduleValues, start: WallClock): WallClock {
  const toMs = (date: PlainDate, time: string): number => toLocalMs(createLocalDateTime(date, time));
  const durationMs = toMs(previous.endDate, previous.endTime) - toMs(previous.startDate, previous.startTime);
  const end = fromLocalMs(toMs(start.date, start.time) + (durationMs < 0 ? HOUR_MS : durationMs));
  return { date: getDatePart(end), time: getTimePart(end) };
}
