import { launchFilePhone, liveFilePhones, paperKind } from '@twofold/dev/testing/filePhones';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { GRACE_MS } from './cleanUp';

const LEASE = Uint8Array.of(1, 2, 3, 4);
const pass = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);

let server, ada, ben;

beforeEach(async () => {
  vi.useFakeTimers();
  ({ server, ada, ben } = await liveFilePhones());
});
afterEach(() => void vi.useRealTimers());

async function relaunchAfter(phone, elapsedMs, serverElapsedMs = elapsedMs) {
  await pass(5);
  await phone.close();
  phone.ports.clock.advance(elapsedMs);
  server.clock.advance(serverElapsedMs);
  const again = await launchFilePhone(phone);
  again.keepInSync();
  await pass(5);
  return again;
}

const filesOn = (phone) => [...phone.ports.fileStorage.files.keys()];

it('keeps the file of a form that is open, however long', async () => {
  const fileId = await ada.files.addBytes('Lease.pdf', LEASE);
  await pass(5);
  ada.ports.clock.advance(2 * GRACE_MS);
  server.clock.advance(2 * GRACE_MS);
  await pass(6);
  ada.ports.lifecycle.set('active');
  await pass(5);
  expect(filesOn(ada)).toEqual([fileId]);
});

it('never uploads the file of a cancelled form, and removes it in the end', async () => {
  const cancelled = await ada.files.addBytes('Lease.pdf', LEASE);
  const kept = await ada.addPaper(LEASE);
  await relaunchAfter(await relaunchAfter(ada, 0), GRACE_MS);
  expect(filesOn(ada)).toEqual([kept.fileId]);
  expect(await ada.backend.hasFile(cancelled)).toBe(false);
});

it('removes the file of a deleted record after a week, not before', async () => {
  const { fileId, recordId } = await ada.addPaper(LEASE);
  await pass(5);
  ada.records.remove(paperKind, recordId);
  const later = await relaunchAfter(ben, GRACE_MS - 1);
  expect(filesOn(ben)).toEqual([fileId]);
  await relaunchAfter(later, 1);
  expect(filesOn(ben)).toEqual([]);
});

it("keeps the file of a deleted record when only the phone's clock has advanced", async () => {
  const { fileId, recordId } = await ada.addPaper(LEASE);
  await pass(5);
  ada.records.remove(paperKind, recordId);
  await relaunchAfter(ben, 2 * GRACE_MS, 0);
  expect(filesOn(ben)).toEqual([fileId]);
});

it('starts the week afresh for a file that was held again', async () => {
  const { fileId, recordId } = await ada.addPaper(LEASE);
  for (const fileRef of [null, fileId]) {
    await pass(5);
    ada.records.update(paperKind, recordId, { fileRef });
  }
  await relaunchAfter(ben, GRACE_MS);
  ada.records.remove(paperKind, recordId);
  await pass(10);
  expect(filesOn(ben)).toEqual([fileId]);
});

it('removes nothing without hearing from the server', async () => {
  const fileId = await ada.files.addBytes('Lease.pdf', LEASE);
  const again = await relaunchAfter(ada, 0);
  ada.ports.network.setConnected(false);
  await relaunchAfter(again, 2 * GRACE_MS);
  expect(filesOn(ada)).toEqual([fileId]);
});

it('keeps the file of a record that needs a newer app', async () => {
  const { fileId, recordId } = await ada.addPaper(LEASE);
  await pass(5);
  ben.records.put({ ...paperKind, version: 2 }, recordId, { fileRef: fileId });
  const later = await relaunchAfter(await relaunchAfter(ada, 0), 2 * GRACE_MS);
  expect([later.records.all(paperKind), filesOn(ada)]).toEqual([[], [fileId]]);
});
