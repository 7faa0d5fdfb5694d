import { LIMITS, SEAL_OVERHEAD_BYTES } from '@twofold/protocol';
import { randomBytes, randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { edited, envelope, outcomeOf, unwatched } from './fixtures';
import { servers } from './servers';

const LARGEST = LIMITS.fileBytes + SEAL_OVERHEAD_BYTES;
const SMALL = new Uint8Array(randomBytes(100)).subarray(10, 60);

async function upload(phone, recordId = randomUUID(), sealed = SMALL) {
  const fileId = randomUUID();
  await phone.uploadFile(fileId, recordId, sealed, unwatched);
  return fileId;
}

describe.each(servers)('$name', ({ single, couple }) => {
  it('carries the largest file to the partner whole, with progress, before its record has come', async () => {
    const { owner, partner } = await couple();
    const [fileId, sealed, up, down] = [randomUUID(), randomBytes(LARGEST), vi.fn(), vi.fn()];
    expect(await partner.hasFile(fileId)).toBe(false);
    await owner.uploadFile(fileId, randomUUID(), sealed, { ...unwatched, onProgress: up });
    expect(await partner.hasFile(fileId)).toBe(true);
    expect(sealed.equals(await partner.downloadFile(fileId, { ...unwatched, onProgress: down }))).toBe(true);
    expect([up.mock.lastCall, down.mock.lastCall]).toEqual([[1], [1]]);
  });

  it('counts a new file as a commit, and never changes it', async () => {
    const { owner } = await single();
    const before = await owner.pull({});
    const fileId = await upload(owner);
    const after = await owner.pull({});
    expect(after.head).not.toBe(before.head);

    await owner.uploadFile(fileId, randomUUID(), randomBytes(2 ** 23), unwatched);
    expect(await owner.downloadFile(fileId, unwatched)).toEqual(SMALL);
    expect(await owner.pull({})).toEqual({ ...after, serverTime: expect.any(String) });
  });

  it('hides a file from other households, and that of a private record from the partner', async () => {
    const { owner, partner } = await couple();
    const diary = envelope({ privateTo: owner.id });
    await owner.push({ records: [diary] });
    const [shared, secret] = [await upload(owner), await upload(owner, diary.id)];
    expect(await outcomeOf((await single()).owner.downloadFile(shared, unwatched))).toBe('not_found');
    expect(await outcomeOf(partner.downloadFile(secret, unwatched))).toBe('not_found');
    expect(await outcomeOf(upload(partner, diary.id))).toBe('forbidden');
  });

  it('erases a file with its record, and takes it again only for another', async () => {
    const { owner } = await single();
    const record = envelope();
    await owner.push({ records: [record] });
    const fileId = await upload(owner, record.id);
    await owner.push({ records: [edited(record, { deleted: true })] });
    expect(await owner.hasFile(fileId)).toBe(false);

    expect(await outcomeOf(owner.uploadFile(fileId, record.id, SMALL, unwatched))).toBe('record_deleted');
    await owner.uploadFile(fileId, randomUUID(), SMALL, unwatched);
    expect(await owner.hasFile(fileId)).toBe(true);
  });

  it('refuses a byte over the limit', async () => {
    const { owner } = await single();
    expect(await outcomeOf(upload(owner, randomUUID(), new Uint8Array(LARGEST + 1)))).toBe('too_large');
  });

  it('refuses a file over the quota, and still takes smaller ones and records', async () => {
    const { owner } = await single();
    await upload(owner, randomUUID(), new Uint8Array(6 * 2 ** 20));
    expect(await outcomeOf(upload(owner, randomUUID(), new Uint8Array(LARGEST)))).toBe('storage_full');
    expect(await outcomeOf(upload(owner))).toBe('ok');
    expect(await outcomeOf(owner.push({ records: [envelope()] }))).toBe('ok');
  });

  it('keeps nothing of a cancelled upload', async () => {
    const [{ owner }, fileId] = [await single(), randomUUID()];
    const cancelled = { ...unwatched, signal: AbortSignal.abort() };
    expect(await outcomeOf(owner.uploadFile(fileId, randomUUID(), SMALL, cancelled))).toBe('unreachable');
    expect(await owner.hasFile(fileId)).toBe(false);
  });
});
