import { v5 as uuidV5 } from 'uuid';
import type { Who } from '../../../services/household/people';
import { trackProgress, type ProgressOptions } from '../../../utils/progress';
import { yieldToEventLoop } from '../../../utils/scheduling';
import { MAX_TEXT_LENGTH } from '../../../utils/validation';
import {
  CalendarFileError,
  getChildren,
  getText,
  InvalidEventError,
  parseCalendars,
  tryRead,
  type IcsComponent,
} from './components';
import { getDateValues, toWallClock } from './dateValues';
import { createSingleDraft, type EventDraft } from './overrides';
import { getSequence, isCancelled, readDetails, UNTITLED, type ReadContext } from './readDetails';
import { readSeries, type EventComponent, type OverrideComponent } from './readSeries';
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

export interface ParseOptions extends ProgressOptions {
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

interface EventGroup {
  master?: EventComponent;
  /** By original start, in UTC. */
  overrides: Map<string, OverrideComponent>;
}

/** Of the components with one UID and RECURRENCE-ID, the group keeps the highest SEQUENCE. Returns the other one. */
function addToGroup(groups: Map<string, EventGroup>, event: EventComponent): IcsComponent | undefined {
  const { component, zones } = event;
  const uid = getUid(component);
  const group: EventGroup = groups.get(uid) ?? { overrides: new Map() };
  groups.set(uid, group);

  const [recurrenceId] = getDateValues(component, 'RECURRENCE-ID', zones);
  const existing = (recurrenceId ? group.overrides.get(toWallClock(recurrenceId, 'UTC')) : group.master)?.component;
  if (existing && getSequence(existing) >= getSequence(component)) return component;
  if (recurrenceId) group.overrides.set(toWallClock(recurrenceId, 'UTC'), { ...event, recurrenceId });
  else group.master = event;
  return existing;
}

function listEvents(calendar: IcsComponent, viewerZone: string): EventComponent[] {
  const zones = tryRead(() => new ZoneResolver(calendar, viewerZone));
  if (zones instanceof InvalidEventError)
    throw new CalendarFileError('The time zones in this calendar file are damaged. Export it again.');
  return getChildren(calendar, 'VEVENT').map((component) => ({ component, zones }));
}

/** Some feeds number their events, so an unrelated file can have the same UID. The start distinguishes them. */
function qualifyUid(uid: string, { master }: EventGroup): string {
  if (!master || !/^\d{1,9}$/.test(uid)) return uid;
  return uuidV5(JSON.stringify([uid, master.component.linesByProperty.get('DTSTART')]), uuidV5.URL);
}

function readGroup(uid: string, { master, overrides }: EventGroup, participant: Who, result: ParsedCalendarFile): void {
  /** Returns false if the event is cancelled or invalid. */
  function addDrafts({ component, zones }: EventComponent, read: (context: ReadContext) => EventDraft[]): boolean {
    const warnings = new Set<string>();
    const drafts = tryRead(() => {
      if (isCancelled(component)) throw new InvalidEventError(CANCELLED);
      return read({ zones, participant, addWarning: (message) => warnings.add(message) });
    });
    if (drafts instanceof InvalidEventError) {
      result.skipped.push(createNote(component, drafts.message));
      return false;
    }
    if (drafts.length === 0) result.skipped.push(createNote(component, 'All of its dates were removed.'));
    else for (const warning of warnings) result.warnings.push(createNote(component, warning));
    for (const draft of drafts) result.drafts.push(draft);
    return true;
  }

  const hasSeries =
    master && addDrafts(master, (context) => readSeries(uid, master.component, [...overrides.values()], context));
  if (hasSeries) return;
  // Each override has its own STATUS and stands alone, as in an invitation to one date of someone else's series.
  for (const [start, override] of overrides) {
    addDrafts(override, (context) => [createSingleDraft(readDetails(override.component, context), `${uid}/${start}`)]);
  }
}

function listOtherEntries(calendar: IcsComponent): ImportNote[] {
  return [
    ...getChildren(calendar, 'VTODO').map((task) => createNote(task, 'It’s a task, not an event.')),
    ...getChildren(calendar, 'VJOURNAL').map((entry) => createNote(entry, 'It’s a note, not an event.')),
  ];
}

/** Reads the text of an iCalendar file. Rejects with `CalendarFileError` for a wrong, damaged or oversized file. */
export async function parseCalendarFile(text: string, options: ParseOptions): Promise<ParsedCalendarFile> {
  assertCalendarFileSize(text.length);
  if (!text.trim()) throw new CalendarFileError('This file is empty. Export the calendar again.');

  const calendars = await parseCalendars(text);
  const events = calendars.flatMap((calendar) => listEvents(calendar, options.viewerZone));
  if (events.length > MAX_EVENT_COUNT) {
    throw new CalendarFileError(
      `This file has more than ${MAX_EVENT_COUNT.toLocaleString('en-GB')} events. Export a shorter period.`,
    );
  }

  const result: ParsedCalendarFile = { drafts: [], skipped: [], warnings: [] };
  const groups = new Map<string, EventGroup>();
  for (const event of events) {
    const rejected = tryRead(() => addToGroup(groups, event));
    if (rejected instanceof InvalidEventError) result.skipped.push(createNote(event.component, rejected.message));
    else if (rejected) result.skipped.push(createNote(rejected, 'The file has another version of it.'));
    await yieldToEventLoop();
  }

  const advance = trackProgress(groups.size, options);
  for (const [uid, group] of groups) {
    readGroup(qualifyUid(uid, group), group, options.participant, result);
    await advance(1);
  }
  return { ...result, skipped: [...result.skipped, ...calendars.flatMap(listOtherEntries)] };
}
