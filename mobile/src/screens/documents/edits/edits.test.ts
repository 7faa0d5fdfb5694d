import { launchFilePhone } from '@twofold/dev/testing/filePhones';
import { pairedPhones } from '@twofold/dev/testing/pairedPhones';
import { LIMITS } from '@twofold/protocol';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { DAY_MS } from '../../../utils/dates';
import { documentFolderKind, documentKind, documentsKinds } from '../kinds';
import { listFolderDocuments } from '../rules/folders';
import { addDocumentFromFile, deletePermanently, moveToBin, purgeExpiredDocuments, restoreFromBin } from './documents';
import { deleteFolder } from './folders';

const NOW = Date.parse('2027-03-10T09:00:00Z');
const CONTENTS = Uint8Array.of(1, 2, 3);

let ada, ben;

beforeEach(async () => {
  vi.useFakeTimers();
  const { phones } = await pairedPhones(documentsKinds);
  [ada, ben] = await Promise.all(phones.map(launchFilePhone));
  ada.keepInSync();
  ben.keepInSync();
});
afterEach(() => void vi.useRealTimers());

const waitForSync = () => vi.advanceTimersByTimeAsync(15_000);
const countLocalFiles = ({ ports }) => ports.fileStorage.files.size;
const listNames = ({ records }, folderId) => listFolderDocuments(records, folderId).map(({ name }) => name);

function addLease(phone, { folderId = null, bytes = CONTENTS } = {}) {
  return addDocumentFromFile(phone, phone.ports.fileStorage.pick('Lease.pdf', bytes), folderId, NOW);
}

async function addBinnedLease() {
  const documentId = await addLease(ada);
  moveToBin(ada.records, documentId, NOW);
  await waitForSync();
  return ada.records.get(documentKind, documentId);
}

function purgeOnDay({ records }, phoneDay, serverDay = phoneDay) {
  purgeExpiredDocuments(records, NOW + phoneDay * DAY_MS, NOW + serverDay * DAY_MS);
}

describe('adding', () => {
  it.each([
    [LIMITS.fileBytes + 1, '“Lease.pdf” is over 25 MB'],
    [0, '“Lease.pdf” is empty'],
  ])('a file of %i bytes is rejected before anything is stored', async (byteCount, message) => {
    await expect(addLease(ada, { bytes: new Uint8Array(byteCount) })).rejects.toThrow(message);
    expect([ada.records.hasAny(documentKind), countLocalFiles(ada)]).toEqual([false, 0]);
  });

  it('a failed write creates no record', async () => {
    ada.ports.fileStorage.beforeWrite = () => {
      throw new Error('ENOSPC');
    };
    await expect(addLease(ada)).rejects.toThrow('“Lease.pdf” could not be saved');
    expect(ada.records.hasAny(documentKind)).toBe(false);
  });
});

describe('deleting a folder', () => {
  it('moves its documents to the bin, from which they are restored to the top level', async () => {
    const folderId = ada.records.create(documentFolderKind, { name: 'Flat' });
    const documentId = await addLease(ada, { folderId });
    deleteFolder(ada.records, folderId, NOW);
    expect(listNames(ada, null)).toEqual([]);
    restoreFromBin(ada.records, documentId);
    expect(listNames(ada, null)).toEqual(['Lease']);
  });

  it('leaves a document that the partner added concurrently at the top level', async () => {
    const folderId = ada.records.create(documentFolderKind, { name: 'Flat' });
    await waitForSync();
    ben.ports.network.setConnected(false);
    await addLease(ben, { folderId });
    deleteFolder(ada.records, folderId, NOW);
    ben.ports.network.setConnected(true);
    await waitForSync();
    expect([listNames(ada, null), listNames(ben, null)]).toEqual([['Lease'], ['Lease']]);
  });
});

describe('the bin', () => {
  it('keeps the file on the server and on both phones', async () => {
    const { fileRef } = await addBinnedLease();
    expect([await ada.backend.hasFile(fileRef), countLocalFiles(ada), countLocalFiles(ben)]).toEqual([true, 1, 1]);
  });

  it('permanent deletion erases the file from the server and from both phones', async () => {
    const { id, fileRef } = await addBinnedLease();
    await deletePermanently(ben, [id]);
    await waitForSync();
    expect([await ada.backend.hasFile(fileRef), countLocalFiles(ada), countLocalFiles(ben)]).toEqual([false, 0, 0]);
  });

  it('permanent deletion skips a document that has been restored', async () => {
    const { id } = await addBinnedLease();
    restoreFromBin(ben.records, id);
    await waitForSync();
    await deletePermanently(ada, [id]);
    expect(listNames(ada, null)).toEqual(['Lease']);
  });

  it('a purge after 37 days erases the file from the server and from both phones', async () => {
    const { fileRef } = await addBinnedLease();
    purgeOnDay(ben, 37);
    await waitForSync();
    expect([await ada.backend.hasFile(fileRef), countLocalFiles(ada), countLocalFiles(ben)]).toEqual([false, 0, 0]);
  });

  it.each([
    [400, 36],
    [36, 400],
  ])('nothing is purged on day %i by the phone and day %i by the server', async (phoneDay, serverDay) => {
    const { id } = await addBinnedLease();
    purgeOnDay(ben, phoneDay, serverDay);
    expect(ben.records.isDeleted(documentKind, id)).toBe(false);
  });

  it('an offline restore that syncs on day 36 survives the purge', async () => {
    const { id } = await addBinnedLease();
    ben.ports.network.setConnected(false);
    restoreFromBin(ben.records, id);
    purgeOnDay(ada, 36);
    ben.ports.network.setConnected(true);
    await waitForSync();
    purgeOnDay(ada, 60);
    expect(listNames(ada, null)).toEqual(['Lease']);
  });
});
