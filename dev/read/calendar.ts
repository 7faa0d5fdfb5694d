import {
  calendarKinds,
  listOccurrences,
  parseCalendarFile,
  planCalendarImport,
  saveImportedEvents,
} from '@twofold/mobile/src/screens/calendar/exports';
import { BOTH } from '@twofold/mobile/src/services/household/people';
import { z } from 'zod';
import { openCouple } from '../testing/couple';

const inputSchema = z.object({ ics: z.string(), from: z.iso.date(), toExclusive: z.iso.date() });

/** Imports the file into an empty household, and lists the starts that a phone in UTC shows. */
export async function readCalendar(input: unknown): Promise<object> {
  const { ics, ...range } = inputSchema.parse(input);
  const { owner: records } = await openCouple(calendarKinds);
  const file = await parseCalendarFile(ics, { participant: BOTH, viewerZone: 'UTC' });
  const { drafts } = await planCalendarImport(records, file);
  saveImportedEvents(records, drafts);

  const starts = listOccurrences(records, range, 'UTC')
    .filter(({ span }) => span.firstDate >= range.from)
    .map(({ timing, span }) => (timing.isAllDay ? span.firstDate : `${span.start}Z`));
  return { starts: starts.sort() };
}
