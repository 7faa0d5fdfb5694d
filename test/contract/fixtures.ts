import { Rejected, Unreachable } from '@twofold/mobile/src/services/ports/backend';
import { randomBytes, randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';

export const newKey = () => randomBytes(32).toString('base64url');
export const sealedOf = (bytes) => randomBytes(bytes).toString('base64');
export const unwatched = { onProgress: () => undefined, signal: new AbortController().signal };

export function envelope(changes = {}) {
  const stamp = { id: randomUUID(), updatedAt: '2027-03-01T10:00:00.000Z', rev: randomUUID() };
  return { ...stamp, deleted: false, privateTo: null, sealed: sealedOf(40), ...changes };
}

export function edited(record, changes = {}) {
  const updatedAt = new Date(Date.parse(record.updatedAt) + 1).toISOString();
  return { ...record, updatedAt, rev: randomUUID(), ...changes };
}

/** `ok`, `unreachable` or the code of the refusal. Any other failure fails the test. */
export async function outcomeOf(call) {
  try {
    await call;
    return 'ok';
  } catch (error) {
    if (error instanceof Rejected) return error.code;
    if (error instanceof Unreachable) return 'unreachable';
    throw error;
  }
}

export function listenTo(backend) {
  const socket = { frames: [], closings: 0 };
  socket.stop = backend.listen({ onFrame: (frame) => socket.frames.push(frame), onClose: () => socket.closings++ });
  onTestFinished(socket.stop);
  return socket;
}
