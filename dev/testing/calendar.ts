import { deleteEvent } from '@twofold/mobile/src/screens/calendar/edits/deleteEvent';
import { createEvent, updateEvent } from '@twofold/mobile/src/screens/calendar/edits/saveEvent';
import { createEventEdit, type Scope } from '@twofold/mobile/src/screens/calendar/rules/eventEdit';
import {
  createDefaultValues,
  getFormValues,
  type EventFormValues,
} from '@twofold/mobile/src/screens/calendar/rules/eventForm';
import { listOccurrences } from '@twofold/mobile/src/screens/calendar/rules/queries';
import { NO_REPEAT, type RepeatPattern } from '@twofold/mobile/src/screens/calendar/rules/repeatPattern';
import type { LocalOccurrence, OccurrenceReference } from '@twofold/mobile/src/screens/calendar/rules/series';
import type { Records } from '@twofold/mobile/src/services/store/records';
import { addDays, type PlainDate } from '@twofold/mobile/src/utils/dates';

export const BERLIN = 'Europe/Berlin';
const MARCH = { from: '2027-03-01', toExclusive: '2027-04-01' };

export function createPattern(
  frequency: RepeatPattern['frequency'],
  parts: Partial<RepeatPattern> = {},
): RepeatPattern {
  return { ...NO_REPEAT, frequency, ...parts };
}

/** Submits the form for a new event: "Yoga" on `date` from 09:00 to 10:00 in Berlin, with `changes`. */
export function addEvent(records: Records, date: PlainDate, changes: Partial<EventFormValues> = {}): string {
  const defaults = createDefaultValues(date, { date: '1970-01-01', time: '00:00' }, BERLIN);
  return createEvent(records, { ...defaults, title: 'Yoga', ...changes }).eventId;
}

export function listSortedOccurrences(records: Records, range = MARCH, zone = BERLIN): LocalOccurrence[] {
  const getSortKey = ({ span, title }: LocalOccurrence): string => span.start + span.end + title;
  return listOccurrences(records, range, zone).sort((left, right) => getSortKey(left).localeCompare(getSortKey(right)));
}

/** One line for each occurrence, such as "03-09 09:00 Yoga". */
export function listSummaries(records: Records, range = MARCH, zone = BERLIN): string[] {
  return listSortedOccurrences(records, range, zone).map(
    ({ span, title }) => `${span.start.slice(5, 16).replace('T', ' ')} ${title}`,
  );
}

export function getOccurrence(records: Records, date: PlainDate): LocalOccurrence {
  const [occurrence] = listOccurrences(records, { from: date, toExclusive: addDays(date, 1) }, BERLIN);
  if (!occurrence) throw new Error(`No occurrence on date ${date}`);
  return occurrence;
}

/** Submits the edit form of the occurrence on `date`. */
export function editOccurrence(
  records: Records,
  date: PlainDate,
  changes: Partial<EventFormValues>,
  scope: Scope,
): OccurrenceReference {
  const occurrence = getOccurrence(records, date);
  const initial = getFormValues(occurrence, BERLIN);
  return updateEvent(records, occurrence, createEventEdit(initial, { ...initial, ...changes }), scope);
}

export function deleteOccurrence(records: Records, date: PlainDate, scope: Scope): (() => void) | undefined {
  return deleteEvent(records, getOccurrence(records, date), scope);
}
