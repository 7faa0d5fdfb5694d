import { LIMITS, type Envelope } from '@twofold/protocol';
import type { Cipher } from '../ports/cryptography';
import type { Edit } from '../store/entry';
import { sealRecord } from './sealing';

// An envelope's other fields as JSON, with room to spare for the body around them.
const STAMP_BYTES = 320;

export interface Batch {
  edits: Edit[];
  envelopes: Envelope[];
}

/** Seals as many of the wanted edits as one push may carry. */
export async function sealBatch(
  cipher: Cipher,
  queue: Iterable<Edit>,
  isWanted: (edit: Edit) => boolean,
): Promise<Batch> {
  const edits: Edit[] = [];
  for (const edit of queue) {
    if (isWanted(edit)) edits.push(edit);
    if (edits.length === LIMITS.recordsPerPush) break;
  }

  let bytes = 0;
  const sealed = await Promise.all(edits.map((edit) => sealRecord(cipher, edit)));
  const envelopes = sealed.filter((envelope) => (bytes += envelope.sealed.length + STAMP_BYTES) <= LIMITS.pushBytes);
  return { edits: edits.slice(0, envelopes.length), envelopes };
}
