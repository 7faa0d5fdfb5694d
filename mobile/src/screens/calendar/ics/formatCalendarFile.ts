import ICAL from 'ical.js';
import type { Records } from '../../../services/store/records';
import { getYear } from '../../../utils/dates';
import { fromLocalMs, type LocalDateTime, type RecurrenceRule } from '../../../utils/recurrence';
import { yieldToEventLoop } from '../../../utils/scheduling';
import { isKnownTimeZone } from '../../../utils/zones';
import type { CalendarEvent, EventDetails, OccurrenceKey, Timing } from '../kinds';
import { loadAllSeries } from '../rules/queries';
import {
  countOccurrences,
  getOriginalStart,
  hasOriginalOccurrence,
  listEditedOccurrences,
  type Series,
} from '../rules/series';
import { formatDateValue, formatRule } from './ruleText';
import { formatZoneDefinition } from './zoneDefinition';

const ALL_DAY_REMINDER_OFFSET_MINUTES = 9 * 60;
const FUTURE_ZONE_YEARS = 20;

function formatText(name: string, text: string | null): string[] {
  if (text === null) return [];
  const property = new ICAL.Property(name.toLowerCase());
  property.setValue(text.replace(/\r\n?/g, '\n'));
  return [property.toICALString()];
}

function formatDate(name: string, dateTime: LocalDateTime, timing: Timing): string {
  const zoneParameter = timing.zone && timing.zone !== 'UTC' ? `;TZID=${timing.zone}` : '';
  return `${name}${timing.isAllDay ? ';VALUE=DATE' : zoneParameter}:${formatDateValue(dateTime, timing)}`;
}

function formatAlarm({ title, timing, reminderMinutes }: EventDetails): string[] {
  if (reminderMinutes === null) return [];
  const offsetMinutes = (timing.isAllDay ? ALL_DAY_REMINDER_OFFSET_MINUTES : 0) - reminderMinutes;
  const trigger = ICAL.Duration.fromSeconds(offsetMinutes * 60).toString();
  return ['BEGIN:VALARM', 'ACTION:DISPLAY', ...formatText('DESCRIPTION', title), `TRIGGER:${trigger}`, 'END:VALARM'];
}

function formatEvent(details: EventDetails, otherLines: readonly string[]): string[] {
  const { title, timing, location, notes } = details;
  return [
    'BEGIN:VEVENT',
    ...formatText('SUMMARY', title),
    formatDate('DTSTART', timing.start, timing),
    ...(timing.end > timing.start ? [formatDate('DTEND', timing.end, timing)] : []),
    ...otherLines,
    ...formatText('LOCATION', location),
    ...formatText('DESCRIPTION', notes),
    ...formatAlarm(details),
    'END:VEVENT',
  ];
}

/** RFC 5545 forbids COUNT together with UNTIL, so only the one that ends `segment` is kept. */
function keepEffectiveEnd(segment: CalendarEvent, rule: RecurrenceRule): RecurrenceRule {
  if (!rule.until) return rule;
  if (rule.until < segment.timing.start) return { ...rule, count: 1, until: null };
  return rule.count && countOccurrences([segment]) === rule.count ? { ...rule, until: null } : { ...rule, count: null };
}

function formatSegment(series: Series, segment: CalendarEvent, timestamp: string): string[] {
  const { timing, rule } = segment;
  const formatKey = (name: string, key: OccurrenceKey): string =>
    formatDate(name, getOriginalStart(timing, key), timing);
  const identity = [...formatText('UID', segment.importUid ?? segment.id), `DTSTAMP:${timestamp}`];
  const edited = listEditedOccurrences(series).filter((occurrence) => occurrence.segment === segment);
  const editedKeys = edited.map(({ key }) => key);
  const cancelledKeys = series.exceptions
    .filter(({ isCancelled, key }) => isCancelled && hasOriginalOccurrence(segment, key))
    .map(({ key }) => key);
  // A RECURRENCE-ID must name an occurrence of the series.
  const addedKeys = [...segment.addedKeys, ...editedKeys.filter((key) => !hasOriginalOccurrence(segment, key))];
  const excludedKeys = [...segment.excludedKeys.filter((key) => !editedKeys.includes(key)), ...cancelledKeys];

  return [
    ...formatEvent(segment, [
      ...identity,
      ...(rule ? [`RRULE:${formatRule(keepEffectiveEnd(segment, rule), timing)}`] : []),
      ...addedKeys.map((key) => formatKey('RDATE', key)),
      ...excludedKeys.map((key) => formatKey('EXDATE', key)),
    ]),
    ...edited.flatMap((occurrence) =>
      formatEvent(occurrence, [...identity, formatKey('RECURRENCE-ID', occurrence.key)]),
    ),
  ];
}

function formatZoneDefinitions(seriesList: readonly Series[], currentYear: number): string[] {
  const firstYearByZone = new Map<string, number>();
  for (const series of seriesList) {
    for (const { timing } of [...series.segments, ...listEditedOccurrences(series)]) {
      const { zone, start } = timing;
      if (zone && zone !== 'UTC')
        firstYearByZone.set(zone, Math.min(getYear(start), firstYearByZone.get(zone) ?? currentYear));
    }
  }
  return [...firstYearByZone]
    .filter(([zone]) => isKnownTimeZone(zone))
    .flatMap(([zone, firstYear]) => formatZoneDefinition(zone, firstYear, currentYear + FUTURE_ZONE_YEARS));
}

function foldLines(lines: readonly string[]): string {
  return lines.map((line) => `${ICAL.helpers.foldline(line)}\r\n`).join('');
}

/** All events as the text of an iCalendar file. `now` is Unix time in milliseconds. */
export async function formatCalendarFile(records: Records, now: number): Promise<string> {
  const seriesList = loadAllSeries(records);
  const timestamp = formatDateValue(fromLocalMs(now), { isAllDay: false, zone: 'UTC' });
  const sections = [
    foldLines(['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:-//Twofold//Calendar//EN']),
    foldLines(formatZoneDefinitions(seriesList, new Date(now).getUTCFullYear())),
  ];
  for (const series of seriesList) {
    sections.push(foldLines(series.segments.flatMap((segment) => formatSegment(series, segment, timestamp))));
    await yieldToEventLoop();
  }
  return sections.join('') + foldLines(['END:VCALENDAR']);
}
