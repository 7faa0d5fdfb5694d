import type { Destination } from '../../../navigation/routes';
import type { Member } from '../../../services/household/kinds';
import { membersFor, type People, type Who } from '../../../services/household/people';
import type { Records } from '../../../services/store/records';
import type { IconName } from '../../../theme/icons';
import { addDays, daysBetween, listDates, type PlainDate } from '../../../utils/dates';
import { createLocalDateTime, type DateRange } from '../../../utils/recurrence';
import { compareStrings } from '../../../utils/text';
import {
  formatYearCount,
  listSpecialDayOccurrences,
  SPECIAL_DAY_ICONS,
  specialDayKind,
} from '../../specialDays/exports';
import { getTaskDestination, listTasksDueInRange, taskKind } from '../../tasks/exports';
import { calendarKinds } from '../kinds';
import { getEventDestination } from '../routes';
import { listOccurrences } from './queries';
import { getReference } from './series';
import { createAllDayTiming, getLocalSpan, type LocalSpan } from './timing';

export const ENTRY_KINDS = [...calendarKinds, taskKind, specialDayKind];

/** An event occurrence, a due task or a special day, as the calendar shows it. */
export interface CalendarEntry {
  key: string;
  type: 'event' | 'task' | 'specialDay';
  title: string;
  /** The location of an event, or the age on a special day. */
  detail: string | null;
  /** Null for an event, which shows its participants' colours instead. */
  icon: IconName | null;
  participant: Who | null;
  span: LocalSpan;
  destination: Destination;
}

/** One day of an entry. A multi-day entry has one for each date. */
export interface DayEntry {
  date: PlainDate;
  entry: CalendarEntry;
}

export function listEventEntries(records: Records, range: DateRange, zone: string): CalendarEntry[] {
  return listOccurrences(records, range, zone).map((occurrence) => ({
    key: `${occurrence.segment.id}/${occurrence.key}`,
    type: 'event',
    title: occurrence.title,
    detail: occurrence.location,
    icon: null,
    participant: occurrence.participant,
    span: occurrence.span,
    destination: getEventDestination(getReference(occurrence)),
  }));
}

export function listTaskEntries(records: Records, range: DateRange, zone: string): CalendarEntry[] {
  return listTasksDueInRange(records, range, zone).map(({ task, due }) => {
    const start = due.time && createLocalDateTime(due.date, due.time);
    const timing = start ? { isAllDay: false, start, end: start, zone } : createAllDayTiming(due.date);
    return {
      key: task.id,
      type: 'task',
      title: task.title,
      detail: null,
      icon: 'check-circle',
      participant: task.assignee,
      span: getLocalSpan(timing, zone),
      destination: getTaskDestination(task.id),
    };
  });
}

export function listSpecialDayEntries(
  records: Records,
  { from, toExclusive }: DateRange,
  zone: string,
): CalendarEntry[] {
  const occurrences = listSpecialDayOccurrences(records.all(specialDayKind), from, addDays(toExclusive, -1));
  return occurrences.map(({ specialDay, date }) => ({
    key: `${specialDay.id}/${date}`,
    type: 'specialDay',
    title: specialDay.title,
    detail: formatYearCount(specialDay, date),
    icon: SPECIAL_DAY_ICONS[specialDay.type],
    participant: null,
    span: getLocalSpan(createAllDayTiming(date), zone),
    destination: { name: 'SpecialDay', params: { specialDayId: specialDay.id } },
  }));
}

/** Earlier first, then longer first. The order is the same on both phones. */
export function compareEntries(left: CalendarEntry, right: CalendarEntry): number {
  return (
    compareStrings(left.span.start, right.span.start) ||
    compareStrings(right.span.end, left.span.end) ||
    compareStrings(left.title, right.title) ||
    compareStrings(left.key, right.key)
  );
}

/** Has a key for every date of `range`, in order. Each group keeps the order of `entries`. */
export function groupEntriesByDate(
  entries: readonly CalendarEntry[],
  { from, toExclusive }: DateRange,
): Map<PlainDate, DayEntry[]> {
  const dates = listDates(from, daysBetween(from, toExclusive));
  const groups = new Map<PlainDate, DayEntry[]>(dates.map((date) => [date, []]));
  for (const entry of entries) {
    const firstIndex = Math.max(0, daysBetween(from, entry.span.firstDate));
    for (const date of dates.slice(firstIndex, daysBetween(from, entry.span.lastDate) + 1))
      groups.get(date)?.push({ date, entry });
  }
  return groups;
}

/** Keeps the order of `entries`. */
export function listDayEntries(entries: readonly CalendarEntry[], date: PlainDate): DayEntry[] {
  return entries
    .filter(({ span }) => span.firstDate <= date && span.lastDate >= date)
    .map((entry) => ({ date, entry }));
}

export function listParticipants({ participant }: CalendarEntry, people: People): readonly Member[] {
  return participant ? membersFor(participant, people) : [];
}

export function getDayEntryKey({ date, entry }: DayEntry): string {
  return `${date}/${entry.key}`;
}
