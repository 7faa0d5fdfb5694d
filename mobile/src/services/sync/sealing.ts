import { toBase64 } from '@exodus/bytes/base64.js';
import type { Envelope, Stamp } from '@twofold/protocol';
import type { Cipher } from '../ports/cryptography';
import { compileSchema } from '../store/compileSchema';
import { contentSchema, type Edit } from '../store/entry';

const encoder = new TextEncoder();
const decoder = new TextDecoder();

/** Seals a value as JSON and gives base64. It opens only with the same `label`. */
export async function sealJson(cipher: Cipher, value: unknown, label: string): Promise<string> {
  return toBase64(await cipher.seal(encoder.encode(JSON.stringify(value)), label));
}

export async function openJson(cipher: Cipher, sealed: string, label: string): Promise<unknown> {
  return parseJson(await cipher.openBase64(sealed, label));
}

function parseJson(bytes: Uint8Array | ArrayBuffer): unknown {
  return JSON.parse(decoder.decode(bytes));
}

const recordLabel = ({ id, updatedAt, rev, deleted, privateTo }: Stamp): string =>
  `record|${id}|${updatedAt}|${rev}|${deleted}|${privateTo ?? ''}`;

export async function sealRecord(cipher: Cipher, { content, ...stamp }: Edit): Promise<Envelope> {
  return { ...stamp, sealed: await sealJson(cipher, content, recordLabel(stamp)) };
}

/** Null if the envelope is damaged or any of its fields was changed. */
export async function openRecord(cipher: Cipher, envelope: Envelope): Promise<Edit | null> {
  const { id, updatedAt, rev, deleted, privateTo, sealed } = envelope;
  try {
    // Not `openJson`, whose additional promise a first sync would pay for on every record.
    const plain = await cipher.openBase64(sealed, recordLabel(envelope));
    const content = compileSchema(contentSchema).parse(parseJson(plain));
    return { id, updatedAt, rev, deleted, privateTo, content };
  } catch {
    return null;
  }
}

const fileLabel = (fileId: string): string => `file|${fileId}`;

export function sealFile(cipher: Cipher, fileId: string, bytes: Uint8Array): Promise<Uint8Array> {
  return cipher.seal(bytes, fileLabel(fileId));
}

export function openFile(cipher: Cipher, fileId: string, sealed: Uint8Array): Promise<Uint8Array> {
  return cipher.open(sealed, fileLabel(fileId));
}
