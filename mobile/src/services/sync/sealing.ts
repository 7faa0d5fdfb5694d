import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { Envelope, Stamp } from '@twofold/protocol';
import type { Cipher } from '../ports/cryptography';
import { contentSchema, type Edit } from '../store/entry';

const encoder = new TextEncoder();
const decoder = new TextDecoder();

/** Seals a value as JSON and gives base64. It opens only with the same `label`. */
export async function sealJson(cipher: Cipher, value: unknown, label: string): Promise<string> {
  return toBase64(await cipher.seal(encoder.encode(JSON.stringify(value)), label));
}

export async function openJson(cipher: Cipher, sealed: string, label: string): Promise<unknown> {
  return JSON.parse(decoder.decode(await cipher.open(fromBase64(sealed), label)));
}

const recordLabel = ({ id, updatedAt, rev, deleted, privateTo }: Stamp): string =>
  ['record', id, updatedAt, rev, deleted, privateTo ?? ''].join('|');

export async function sealRecord(cipher: Cipher, { content, ...stamp }: Edit): Promise<Envelope> {
  return { ...stamp, sealed: await sealJson(cipher, content, recordLabel(stamp)) };
}

/** Rejects if the envelope is damaged or any of its fields was changed. */
export async function openRecord(cipher: Cipher, envelope: Envelope): Promise<Edit> {
  const { id, updatedAt, rev, deleted, privateTo, sealed } = envelope;
  const content = contentSchema.parse(await openJson(cipher, sealed, recordLabel(envelope)));
  return { id, updatedAt, rev, deleted, privateTo, content };
}

const fileLabel = (fileId: string): string => `file|${fileId}`;

export function sealFile(cipher: Cipher, fileId: string, bytes: Uint8Array): Promise<Uint8Array> {
  return cipher.seal(bytes, fileLabel(fileId));
}

export function openFile(cipher: Cipher, fileId: string, sealed: Uint8Array): Promise<Uint8Array> {
  return cipher.open(sealed, fileLabel(fileId));
}
