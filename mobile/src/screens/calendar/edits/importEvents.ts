import { derivedId } from '../../../services/household/household';
import type { Records } from '../../../services/store/records';
import { yieldToEventLoop } from '../../../utils/scheduling';
import type { EventDraft } from '../ics/overrides';
import type { ParsedCalendarFile } from '../ics/parseCalendarFile';
import { eventExceptionKind, eventKind } from '../kinds';
import { getExceptionId } from './exceptions';

export interface CalendarImportPlan extends ParsedCalendarFile {
  /** Only the events that the household does not have yet. */
  drafts: (EventDraft & { id: string })[];
}

/** Derives each draft's id from its UID, and skips those that the household has or has deleted. Changes nothing. */
export async function planCalendarImport(records: Records, file: ParsedCalendarFile): Promise<CalendarImportPlan> {
  const draftsById = new Map<string, CalendarImportPlan['drafts'][number]>();
  const skipped = [...file.skipped];

  for (const draft of file.drafts) {
    const { title, importUid } = draft.fields;
    const id = derivedId(records, 'importedEvent', importUid);
    // In this household's own export, the UID is the record id.
    const candidateIds = [id, importUid];
    if (draftsById.has(id) || candidateIds.some((candidate) => records.get(eventKind, candidate))) {
      skipped.push({ title, reason: 'It’s already in your calendar.' });
    } else if (records.isDeleted(eventKind, id)) {
      skipped.push({ title, reason: 'It was deleted after an earlier import.' });
    } else {
      draftsById.set(id, { ...draft, id });
    }
    await yieldToEventLoop();
  }

  const drafts = [...draftsById.values()];
  return { drafts, skipped, warnings: drafts.length > 0 ? file.warnings : [] };
}

/**
 * Saves `drafts`, which may be a slice of a plan. Importing the same file on the other phone while offline cannot
 * overwrite an edit.
 */
export function saveImportedEvents(records: Records, drafts: CalendarImportPlan['drafts']): void {
  records.batch(() => {
    for (const { id, fields, exceptions } of drafts) {
      records.createImported(eventKind, id, fields);
      for (const { key, overrides } of exceptions) {
        records.createImported(eventExceptionKind, getExceptionId(records, id, key), {
          seriesId: id,
          key,
          isCancelled: false,
          overrides,
        });
      }
    }
  });
}
