import { v5 as uuidV5 } from 'uuid';
import type { Who } from '../../../services/household/people';
import { MAX_TEXT_LENGTH } from '../../../utils/validation';
import {
  CalendarFileError,
  getChildren,
  getText,
  InvalidEventError,
  parseCalendars,
  type IcsComponent,
} from './components';
import { getDateValues, toWallClock } from './dateValues';
import { createSingleDraft, type EventDraft } from './overrides';
import { isCancelled, readDetails, UNTITLED, type ReadContext } from './readDetails';
import { readSeries, type OverrideComponent } from './readSeries';
import { ZoneResolver } from './zoneResolver';

const MAX_FILE_MEGABYTES = 20;
export const MAX_CALENDAR_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
const MAX_EVENT_COUNT = 50_000;
const MAX_UID_LENGTH = 500;
const CANCELLED = 'It was cancelled.';

/** An entry of the file, and a sentence about it for the user. */
export interface ImportNote {
  title: string;
  reason: string;
}

export interface ParsedCalendarFile {
  drafts: EventDraft[];
  skipped: ImportNote[];
  /** Entries that are in `drafts`, but differ from the file. */
  warnings: ImportNote[];
}

export interface ParseOptions {
  /** Assigned to every event. */
  participant: Who;
  /** Preferred among the IANA zones that match a zone which the file defines itself. */
  viewerZone: string;
}

/** Throws `CalendarFileError` above the limit. Call it before reading a file into memory. */
export function assertCalendarFileSize(byteCount: number): void {
  if (byteCount <= MAX_CALENDAR_FILE_BYTES) return;
  throw new CalendarFileError(
    `This file is larger than ${MAX_FILE_MEGABYTES} MB. Export one calendar or a shorter period at a time.`,
  );
}

/** Returns the `InvalidEventError` that `read` throws. */
function tryRead<Value>(read: () => Value): Value | InvalidEventError {
  try {
    return read();
  } catch (error) {
    if (error instanceof InvalidEventError) return error;
    throw error;
  }
}

function createNote(component: IcsComponent, reason: string): ImportNote {
  const title = tryRead(() => getText(component, 'SUMMARY'));
  return { title: typeof title === 'string' ? title.slice(0, MAX_TEXT_LENGTH) : UNTITLED, reason };
}

/** An event without a usable UID gets one that derives from its content. */
function getUid(event: IcsComponent): string {
  const uid = getText(event, 'UID');
  if (uid && uid.length <= MAX_UID_LENGTH) return uid;
  const content = ['SUMMARY', 'DTSTART', 'DTEND', 'RRULE', 'LOCATION', 'DESCRIPTION'].map((name) =>
    event.linesByProperty.get(name),
  );
  return uuidV5(JSON.stringify(uid ?? content), uuidV5.URL);
}

function getSequence(event: IcsComponent): number {
  return Number(getText(event, 'SEQUENCE')) || 0;
}

interface EventGroup {
  master?: IcsComponent;
  /** By original start, in UTC. */
  overrides: Map<string, OverrideComponent>;
}

/** Of the components with one UID and RECURRENCE-ID, the group keeps the highest SEQUENCE. Returns the other one. */
function addToGroup(
  groups: Map<string, EventGroup>,
  component: IcsComponent,
  zones: ZoneResolver,
): IcsComponent | undefined {
  const uid = getUid(component);
  const group: EventGroup = groups.get(uid) ?? { overrides: new Map() };
  groups.set(uid, group);

  const [recurrenceId] = getDateValues(component, 'RECURRENCE-ID', zones);
  const existing = recurrenceId ? group.overrides.get(toWallClock(recurrenceId, 'UTC'))?.component : group.master;
  if (existing && getSequence(existing) >= getSequence(component)) return component;
  if (recurrenceId) group.overrides.set(toWallClock(recurrenceId, 'UTC'), { component, recurrenceId });
  else group.master = component;
  return existing;
}

function readCalendar(
  calendar: IcsComponent,
  { participant, viewerZone }: ParseOptions,
  result: ParsedCalendarFile,
): void {
  const zones = tryRead(() => new ZoneResolver(calendar, viewerZone));
  if (zones instanceof InvalidEventError)
    throw new CalendarFileError('The time zones in this calendar file are damaged. Export it again.');

  const addDrafts = (component: IcsComponent, read: (context: ReadContext) => EventDraft[]): void => {
    const warnings = new Set<string>();
    const drafts = tryRead(() => {
      if (isCancelled(component)) throw new InvalidEventError(CANCELLED);
      return read({ zones, participant, addWarning: (message) => warnings.add(message) });
    });
    if (drafts instanceof InvalidEventError) {
      result.skipped.push(createNote(component, drafts.message));
    } else if (drafts.length === 0) {
      result.skipped.push(createNote(component, 'All of its dates were removed.'));
    } else {
      for (const draft of drafts) result.drafts.push(draft);
      for (const warning of warnings) result.warnings.push(createNote(component, warning));
    }
  };

  const groups = new Map<string, EventGroup>();
  for (const event of getChildren(calendar, 'VEVENT')) {
    const rejected = tryRead(() => addToGroup(groups, event, zones));
    if (rejected instanceof InvalidEventError) result.skipped.push(createNote(event, rejected.message));
    else if (rejected) result.skipped.push(createNote(rejected, 'The file has another version of it.'));
  }

  for (const [uid, { master, overrides }] of groups) {
    if (master) {
      addDrafts(master, (context) => readSeries(uid, master, [...overrides.values()], context));
      continue;
    }
    // An invitation to single occurrences of someone else's series.
    for (const [start, { component }] of overrides) {
      addDrafts(component, (context) => [createSingleDraft(readDetails(component, context), `${uid}/${start}`)]);
    }
  }

  for (const task of getChildren(calendar, 'VTODO'))
    result.skipped.push(createNote(task, 'It’s a task, not an event.'));
  for (const entry of getChildren(calendar, 'VJOURNAL'))
    result.skipped.push(createNote(entry, 'It’s a note, not an event.'));
}

/** Reads the text of an iCalendar file. Throws `CalendarFileError` for a wrong, damaged or oversized file. */
export function parseCalendarFile(text: string, options: ParseOptions): ParsedCalendarFile {
  assertCalendarFileSize(text.length);
  if (!text.trim()) throw new CalendarFileError('This file is empty. Export the calendar again.');
  if (text.startsWith('PK\u0003\u0004'))
    throw new CalendarFileError('This is a zip file. Unpack it and choose the .ics file inside.');

  const calendars = parseCalendars(text);
  if (calendars.flatMap((calendar) => getChildren(calendar, 'VEVENT')).length > MAX_EVENT_COUNT) {
    throw new CalendarFileError(
      `This file has more than ${MAX_EVENT_COUNT.toLocaleString('en-GB')} events. Export a shorter period.`,
    );
  }

  const result: ParsedCalendarFile = { drafts: [], skipped: [], warnings: [] };
  for (const calendar of calendars) readCalendar(calendar, options, result);
  return result;
}
