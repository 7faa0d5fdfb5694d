import type { Who } from '../../../services/household/people';
import { MINUTE_MS } from '../../../utils/dates';
import { getDatePart } from '../../../utils/recurrence';
import { MAX_TEXT_LENGTH } from '../../../utils/validation';
import {
  DAY_MINUTES,
  MAX_LOCATION_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_REMINDER_DAYS,
  type EventDetails,
  type Timing,
} from '../kinds';
import { convertZone, createAllDayTiming, getLastDate, isSupportedDate } from '../rules/timing';
import { getChildren, getProperties, getText, InvalidEventError, tryRead, type IcsComponent } from './components';
import { addDuration, getDateValues, parseDurationMs, toWallClock, type DateValue } from './dateValues';
import type { ZonedDateTime, ZoneResolver } from './zoneResolver';

export const UNTITLED = 'Untitled event';

export interface ReadContext {
  zones: ZoneResolver;
  participant: Who;
  /** Reports, in words for the user, that the current event is imported with a difference. */
  addWarning: (message: string) => void;
}

function applyDefaultZone(start: ZonedDateTime, defaultZone: string | undefined): ZonedDateTime {
  if (!defaultZone || (start.zone && start.zone !== 'UTC')) return start;
  const dateTime = toWallClock(start, defaultZone);
  // A wall-clock time cannot express the second pass through the hour that repeats in autumn.
  const isAmbiguous = start.zone === 'UTC' && convertZone(dateTime, defaultZone, 'UTC') !== start.dateTime;
  return isAmbiguous ? start : { dateTime, zone: defaultZone };
}

/** A series keeps its wall-clock time in the nearest zone, because UTC would shift its hours and weekdays. */
function readDateValue(event: IcsComponent, name: string, zones: ZoneResolver): DateValue | undefined {
  const [value] = getDateValues(event, name, zones);
  if (value && !isSupportedDate(value.dateTime)) {
    throw new InvalidEventError('Its date is too far in the past or the future.');
  }
  if (!value?.nearestZone || !event.linesByProperty.has('RRULE')) return value;
  return { ...value, dateTime: value.writtenDateTime, zone: value.nearestZone };
}

function readEndValue(event: IcsComponent, { zones, addWarning }: ReadContext): DateValue | undefined {
  const value = tryRead(() => readDateValue(event, 'DTEND', zones));
  if (!(value instanceof InvalidEventError)) return value;
  addWarning('Its end isn’t a valid date, so it was left out.');
  return undefined;
}

function readTiming(event: IcsComponent, context: ReadContext): Timing {
  const { zones, addWarning } = context;
  const startValue = readDateValue(event, 'DTSTART', zones) ?? readDateValue(event, 'RECURRENCE-ID', zones);
  if (!startValue) throw new InvalidEventError('It has no start date.');
  const endValue = readEndValue(event, context);
  if (startValue.unknownTzid)
    addWarning(
      `Its time zone, “${startValue.unknownTzid.slice(0, 80)}”, is unknown, so its times are kept as written.`,
    );

  const start = startValue.isDateOnly ? startValue : applyDefaultZone(startValue, zones.defaultZone);
  const statedEnd = endValue
    ? toWallClock(endValue, start.zone)
    : addDuration(start, parseDurationMs(getText(event, 'DURATION') ?? '') ?? 0);
  const period = { start: start.dateTime, end: statedEnd < start.dateTime ? start.dateTime : statedEnd };
  if (statedEnd < start.dateTime) addWarning('It ends before it starts, so its end was left out.');
  return startValue.isDateOnly
    ? createAllDayTiming(getDatePart(period.start), getLastDate(period))
    : { isAllDay: false, ...period, zone: start.zone };
}

/** The lead time of the first visible or audible alarm that is relative to the start. */
function readReminderMinutes(event: IcsComponent, isAllDay: boolean): number | null {
  for (const alarm of getChildren(event, 'VALARM')) {
    if (!/^(DISPLAY|AUDIO)$/i.test(getText(alarm, 'ACTION') ?? '')) continue;
    const [trigger] = getProperties(alarm, 'TRIGGER');
    const offsetMs = parseDurationMs(trigger?.values[0] ?? '');
    if (offsetMs === null || trigger?.parameters.related === 'END') continue;
    const leadMinutes = Math.round(-offsetMs / MINUTE_MS);
    const minutes = isAllDay ? Math.ceil(leadMinutes / DAY_MINUTES) * DAY_MINUTES : leadMinutes;
    return Math.min(Math.max(0, minutes), MAX_REMINDER_DAYS * DAY_MINUTES);
  }
  return null;
}

export function isCancelled(event: IcsComponent): boolean {
  return getText(event, 'STATUS')?.toUpperCase() === 'CANCELLED';
}

export function getSequence(event: IcsComponent): number {
  return Number(getText(event, 'SEQUENCE')) || 0;
}

export function readDetails(event: IcsComponent, context: ReadContext, defaultTitle = UNTITLED): EventDetails {
  function readLimitedText(name: string, label: string, maxLength: number): string | null {
    const text = getText(event, name) ?? null;
    if (text === null || text.length <= maxLength) return text;
    context.addWarning(`Its ${label} was shortened to ${maxLength} characters.`);
    return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
  }

  const timing = readTiming(event, context);
  return {
    title: readLimitedText('SUMMARY', 'title', MAX_TEXT_LENGTH) ?? defaultTitle,
    timing,
    participant: context.participant,
    reminderMinutes: readReminderMinutes(event, timing.isAllDay),
    location: readLimitedText('LOCATION', 'location', MAX_LOCATION_LENGTH),
    notes: readLimitedText('DESCRIPTION', 'description', MAX_NOTES_LENGTH),
  };
}
