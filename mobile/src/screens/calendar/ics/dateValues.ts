import ICAL from 'ical.js';
import { addDays, DAY_MS, type PlainDate } from '../../../utils/dates';
import {
  fromLocalMs,
  getDatePart,
  localDateTimeSchema,
  toLocalMs,
  type LocalDateTime,
} from '../../../utils/recurrence';
import type { EventFields, OccurrenceKey, Timing } from '../kinds';
import { getOccurrenceKey, getOriginalStart, hasOriginalOccurrence } from '../rules/series';
import { convertZone, toInstant } from '../rules/timing';
import { getProperties, InvalidEventError, type IcsComponent, type IcsProperty } from './components';
import type { ResolvedDateTime, ZonedDateTime, ZoneResolver } from './zoneResolver';

export interface DateValue extends ResolvedDateTime {
  isDateOnly: boolean;
  /** Before any conversion to UTC. */
  writtenDateTime: LocalDateTime;
  /** Set if the TZID could not be resolved. */
  unknownTzid?: string;
}

const DATE_VALUE = /^(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d):?(\d\d)?)?(Z)?$/i;
const MAX_DURATION_MS = 100 * 366 * DAY_MS;

/** Parses a DATE, or a DATE-TIME that is floating or in UTC. */
export function parseDateValue(text: string): DateValue {
  const [, year, month, day, hour, minute = '00', second = '00', utcSuffix] = DATE_VALUE.exec(text) ?? [];
  const dateTime = `${year}-${month}-${day}T${hour ?? '00'}:${minute}:${second}`;
  if (!localDateTimeSchema.safeParse(dateTime).success)
    throw new InvalidEventError(`“${text.slice(0, 40)}” isn’t a valid date.`);
  return { dateTime, writtenDateTime: dateTime, isDateOnly: !hour, zone: hour && utcSuffix ? 'UTC' : null };
}

export function parseZonedValue(text: string, { tzid }: IcsProperty['parameters'], zones: ZoneResolver): DateValue {
  const value = parseDateValue(text);
  if (value.isDateOnly || value.zone || typeof tzid !== 'string') return value;
  const resolved = zones.resolveDateTime(value.dateTime, tzid.trim());
  return { ...value, ...resolved, unknownTzid: resolved.zone ? undefined : tzid };
}

export function getDateValues(component: IcsComponent, name: string, zones: ZoneResolver): DateValue[] {
  return getProperties(component, name).flatMap(({ values, parameters }) =>
    values.map((text) => parseZonedValue(text, parameters, zones)),
  );
}

/** Null if `text` is not a DURATION of at most 100 years. */
export function parseDurationMs(text: string): number | null {
  if (!/^[+-]?P(?=.*\d)(\d+W)?(\d+D)?(T(\d+H)?(\d+M)?(\d+S)?)?$/i.test(text)) return null;
  const durationMs = ICAL.Duration.fromString(text.toUpperCase()).toSeconds() * 1000;
  return Math.abs(durationMs) <= MAX_DURATION_MS ? durationMs : null;
}

/** Whole days count on the wall clock, and any other duration as elapsed time. */
export function addDuration({ dateTime, zone }: ZonedDateTime, durationMs: number): LocalDateTime {
  if (!zone || durationMs % DAY_MS === 0) return fromLocalMs(toLocalMs(dateTime) + durationMs);
  return convertZone(fromLocalMs(toLocalMs(convertZone(dateTime, zone, 'UTC')) + durationMs), 'UTC', zone);
}

/** A floating value, or a value for a floating `targetZone`, keeps its wall-clock time. */
export function toWallClock({ dateTime, zone }: ZonedDateTime, targetZone: string | null): LocalDateTime {
  return zone && targetZone ? convertZone(dateTime, zone, targetZone) : dateTime;
}

/** Outlook refers to a day of an all-day series by its local midnight. In UTC, that can fall on the day before. */
export function toAllDayDate({ dateTime, zone }: DateValue): PlainDate {
  const isMidnightEastOfUtc = zone === 'UTC' && dateTime.slice(11) >= '11' && /:[03]0:00$/.test(dateTime);
  return addDays(getDatePart(dateTime), isMidnightEastOfUtc ? 1 : 0);
}

/** The key of the occurrence that starts at `value`. */
export function toOccurrenceKey(value: DateValue, seriesTiming: Timing): OccurrenceKey {
  if (seriesTiming.isAllDay || value.isDateOnly) return toAllDayDate(value);
  return getOccurrenceKey(seriesTiming, toWallClock(value, seriesTiming.zone));
}

/** The key that an EXDATE or RECURRENCE-ID refers to. `value` can be inexact in two ways that producers emit. */
export function findOccurrenceKey(value: DateValue, series: EventFields): OccurrenceKey {
  const { timing } = series;
  const key = toOccurrenceKey(value, timing);
  const date = getDatePart(key);
  if (key === date || !timing.zone || hasOriginalOccurrence(series, key)) return key;

  // The start was in a daylight saving gap, and `value` is the time to which it moved.
  if (toInstant(getOriginalStart(timing, date), timing.zone) === toInstant(key, timing.zone)) return date;
  // `value` is the wall-clock time of the series, labelled with another zone.
  const writtenKey = getOccurrenceKey(timing, value.writtenDateTime);
  return hasOriginalOccurrence(series, writtenKey) ? writtenKey : key;
}
