import { fromBase64url } from '@exodus/bytes/base64.js';
import type { Ports } from '@twofold/mobile/src/services/ports';
import type { Cipher } from '@twofold/mobile/src/services/ports/cryptography';
import type { IntentConfig } from '@twofold/mobile/src/services/ports/voice';
import { sealRecord } from '@twofold/mobile/src/services/sync/sealing';
import { VOICE_REPLIES } from '@twofold/mobile/src/services/voice/replies';
import { collapseWhitespace } from '@twofold/mobile/src/utils/text';
import type { PushRequest } from '@twofold/protocol';
import { z } from 'zod';
import type { MemoryVoice } from '../memoryVoice';

/** What native code can reach. It has neither the session nor the store. */
export type IntentPorts = Pick<Ports, 'clock' | 'connectBackend' | 'cryptography' | 'keychain'> & {
  voice: MemoryVoice;
};

interface VoiceRecord {
  id: string;
  rev: string;
  entry: { text: string; createdAt: string; listId: string };
  config: IntentConfig;
}

/** Independent of the keyring's schema, so that a change that would break the Swift decoder fails the tests. */
export const voiceMembershipSchema = z.object({
  serverUrl: z.string(),
  deviceKey: z.string(),
  memberId: z.string(),
  householdKey: z.base64url().length(43),
});

const sessionItemSchema = z.object({ membership: voiceMembershipSchema.nullable() });

/** Mirrors `mobile/app-intents/AddShoppingItem.swift`, and returns Siri's reply. */
export async function addShoppingItem(ports: IntentPorts, transcript: string): Promise<string> {
  const { clock, connectBackend, cryptography, keychain, voice } = ports;
  const { config } = voice.state.getState();
  const sessionJson = await keychain.read('session');
  const membership = sessionJson === null ? null : sessionItemSchema.parse(JSON.parse(sessionJson)).membership;
  if (!config || config.memberId !== membership?.memberId) return VOICE_REPLIES.noHousehold();
  if (config.isListHidden) return VOICE_REPLIES.hidden();

  const text = collapseWhitespace(transcript);
  if (text === '') return VOICE_REPLIES.empty();
  if (text.length > config.maxTextLength) return VOICE_REPLIES.tooLong();

  const id = cryptography.randomId();
  const entry = { text, createdAt: new Date(clock.now()).toISOString(), listId: config.listId };
  voice.writeInboxFile(id, entry);

  try {
    const cipher = await cryptography.cipherFor(fromBase64url(membership.householdKey));
    const request = await createPushRequest({ id, rev: cryptography.randomId(), entry, config }, cipher);
    const { refused } = await connectBackend(membership.serverUrl, membership.deviceKey).push(request);
    return refused.length === 0 ? VOICE_REPLIES.added(text) : VOICE_REPLIES.queued(text);
  } catch {
    return VOICE_REPLIES.queued(text);
  }
}

/** Mirrors `mobile/app-intents/VoiceRecord.swift`, which writes the content's keys in alphabetical order. */
export async function createPushRequest({ id, rev, entry, config }: VoiceRecord, cipher: Cipher): Promise<PushRequest> {
  const { head, kind, memberId, order, updatedAt, version } = config;
  const fields = { listId: entry.listId, order, text: entry.text };
  const content = { author: memberId, createdAt: entry.createdAt, fields, kind, version };
  const envelope = await sealRecord(cipher, { id, updatedAt, rev, deleted: false, privateTo: null, content });
  return { records: [envelope], head: head ?? undefined };
}
