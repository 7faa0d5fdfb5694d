import { z } from 'zod';
import { MINUTE_MS } from '../../utils/dates';
import { collapseWhitespace, compareStrings } from '../../utils/text';
import { MAX_TEXT_LENGTH } from '../../utils/validation';
import type { InboxFile } from '../ports/voice';
import type { Projection } from '../projections/projectionRunner';
import type { Home } from '../session/home';
import type { SessionPorts } from '../session/state';
import { VOICE_REPLIES, type VoiceOutcome } from './replies';
import type { VoiceTarget } from './target';

/** An entry older than this is imported silently, because the speaker is no longer waiting for a reply. */
const MAX_REPLY_DELAY_MS = MINUTE_MS;

export const inboxEntrySchema = z.object({
  text: z.string().transform(collapseWhitespace),
  createdAt: z.iso.datetime().transform((instant) => new Date(instant).toISOString()),
  /** Differs for each household. Null on Android, which reads no config. */
  listId: z.uuid().nullable().default(null),
  /** True on Android, where the app speaks the reply. Siri has spoken it already. */
  needsReply: z.boolean().default(false),
});

type InboxEntry = z.infer<typeof inboxEntrySchema> & { id: string };

/** Imports the inbox into the store. Each file is deleted only after its record is saved, so a kill loses nothing. */
export function createInboxImporter(
  { replica, syncer }: Home,
  { lifecycle, voice }: Pick<SessionPorts, 'lifecycle' | 'voice'>,
  target: VoiceTarget,
): Projection {
  return {
    kinds: [],
    subscribe: (onChange) => voice.onInboxChange(onChange),
    async update({ records, now }) {
      const files = await voice.readInbox();
      if (files.length === 0) return;
      const { listId } = target.getNextPosition(records);
      const isListHidden = target.isHidden(records);
      const entries = files
        .flatMap((file) => parseInboxFile(file) ?? [])
        .filter((entry) => entry.listId === null || entry.listId === listId)
        .map((entry) => ({ ...entry, needsReply: isReplyAwaited(entry, now) }))
        .sort((a, b) => compareStrings(a.createdAt, b.createdAt));

      records.batch(() => {
        for (const entry of entries) if (getOutcome(entry, isListHidden) === 'added') target.addItem(records, entry);
      });
      await replica.save();
      for (const { id } of files) await voice.removeInboxFile(id);

      for (const entry of entries) {
        if (entry.needsReply) voice.speak(VOICE_REPLIES[getOutcome(entry, isListHidden)](entry.text));
      }
      // A background task ends with this update, and the system then suspends any request.
      const sync = syncer.sync();
      if (lifecycle.presence() === 'background') await sync;
    },
  };
}

/** Null for a damaged file, which must not block the others. */
function parseInboxFile({ id, json }: InboxFile): InboxEntry | null {
  try {
    return { ...inboxEntrySchema.parse(JSON.parse(json)), id };
  } catch {
    return null;
  }
}

function isReplyAwaited({ createdAt, needsReply }: InboxEntry, now: number): boolean {
  return needsReply && now - Date.parse(createdAt) < MAX_REPLY_DELAY_MS;
}

function getOutcome({ text, needsReply }: InboxEntry, isListHidden: boolean): VoiceOutcome {
  // Without a reply the speaker would not learn of the rejection, so such an entry is kept.
  if (isListHidden && needsReply) return 'hidden';
  if (text === '') return 'empty';
  return text.length > MAX_TEXT_LENGTH ? 'tooLong' : 'added';
}
