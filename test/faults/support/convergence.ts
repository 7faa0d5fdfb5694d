import { readContents } from '@twofold/dev/formats/contents';
import { expect, vi } from 'vitest';
import { reinstallWithKeys, type TestPhone } from './phone';
import type { TestServer } from './server';

const SYNC_TIMEOUT_MS = 90_000;

interface ExpectedContents {
  notes?: string[];
  files?: { fileId: string; sha256: string }[];
}

/** Syncs until no phone has a record or file left to transfer. */
export async function syncPhones(...phones: TestPhone[]) {
  async function runSyncRound() {
    for (const phone of phones) expect(await phone.session.syncOnce()).toBe('synced');
    for (const phone of phones) {
      expect(await phone.session.syncOnce()).toBe('synced');
      expect(phone.status.unsent).toBe(0);
      expect(phone.home.files.status.getState()).toMatchObject({ toUpload: 0, toDownload: 0 });
    }
  }
  await vi.waitFor(runSyncRound, { timeout: SYNC_TIMEOUT_MS });
}

/** Syncs `phones`, then asserts that they and the server hold the same shared records, and exactly `notes` and `files`. */
export async function expectConvergence(
  server: TestServer,
  phones: TestPhone[],
  { notes = [], files = [] }: ExpectedContents,
) {
  await syncPhones(...phones);
  const serverCopy = await reinstallWithKeys(server, phones[0]);
  await syncPhones(serverCopy);

  const serverContents = await readSharedContents(serverCopy);
  expect(serverCopy.notes).toEqual([...notes].sort());
  expect(serverContents.fileHashes).toEqual(Object.fromEntries(files.map(({ fileId, sha256 }) => [fileId, sha256])));
  for (const phone of phones) expect(await readSharedContents(phone)).toEqual(serverContents);
}

function readSharedContents({ home }: TestPhone) {
  const sharedKinds = home.replica.kinds.filter((kind) => !kind.isPrivate);
  return readContents(home, sharedKinds);
}
