import { filePhones, launchFilePhone, paperKind } from '@twofold/dev/testing/filePhones';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

const LEASE = Uint8Array.of(1, 2, 3, 4);
const FLIPPED_LEASE = Uint8Array.of(1, 2, 3, 5);
const advanceSeconds = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);

let server, phones, emptyBackup, fileId, recordId;

beforeEach(async () => {
  vi.useFakeTimers();
  const { ada, ben, ...rest } = await filePhones();
  server = rest.server;
  phones = { uploader: ada, downloader: ben };
  await ada.syncer.sync();
  emptyBackup = server.backUp();
  ({ fileId, recordId } = await ada.addPaper(LEASE));
  await ada.files.sendAll();
  await ben.files.drain();
});
afterEach(() => void vi.useRealTimers());

const getStoredBytes = (phone) => phone.ports.fileStorage.files.get(fileId);
const listChecksumKeys = ({ ports }) => [...ports.storage.values.keys()].filter((key) => key.includes('checksums'));

async function relaunchWithBytes(phone, bytes) {
  await phone.close();
  phone.ports.fileStorage.files.set(fileId, bytes);
  return launchFilePhone(phone);
}

describe.each([
  ['uploader', 'a flipped bit', FLIPPED_LEASE],
  ['downloader', 'no contents', new Uint8Array()],
])("the %s's file with %s", (role, _fault, corruptBytes) => {
  let phone;

  beforeEach(async () => void (phone = await relaunchWithBytes(phones[role], corruptBytes)));

  it('is downloaded again when it is read', async () => {
    expect(await phone.files.read(fileId)).toEqual(LEASE);
  });

  it('is downloaded again when it comes into view', async () => {
    phone.keepInSync();
    await advanceSeconds(5);
    phone.files.watch(fileId, () => undefined);
    await advanceSeconds(2);

    expect(getStoredBytes(phone)).toEqual(LEASE);
  });

  it('is refused while the phone is offline', async () => {
    phone.ports.network.setConnected(false);

    await expect(phone.files.read(fileId)).rejects.toThrow('Waiting for a connection');
  });

  it('is replaced from the other phone after the server has lost its copy', async () => {
    server.restore(emptyBackup);
    const otherPhone = role === 'uploader' ? phones.downloader : phones.uploader;
    for (const { files } of [phone, otherPhone, phone]) await files.drain();

    expect(getStoredBytes(phone)).toEqual(LEASE);
  });
});

it('an intact file on screen is read once per launch', async () => {
  const phone = await relaunchWithBytes(phones.uploader, LEASE);
  const read = vi.spyOn(phone.ports.fileStorage, 'read');
  phone.keepInSync();
  for (let count = 0; count < 3; count++) {
    phone.files.watch(fileId, () => undefined);
    await advanceSeconds(5);
  }

  expect(read).toHaveBeenCalledOnce();
});

it('a file that was stored without a checksum gets one when it is first read', async () => {
  await phones.uploader.ports.storage.remove(listChecksumKeys(phones.uploader));
  const upgradedPhone = await relaunchWithBytes(phones.uploader, LEASE);
  await upgradedPhone.files.read(fileId);
  const phone = await relaunchWithBytes(upgradedPhone, FLIPPED_LEASE);

  expect(await phone.files.read(fileId)).toEqual(LEASE);
});

it('a file is still read if its stored checksum does not parse', async () => {
  const [checksumKey] = listChecksumKeys(phones.uploader);
  phones.uploader.ports.storage.values.set(checksumKey, '{"');
  const phone = await relaunchWithBytes(phones.uploader, LEASE);

  expect(await phone.files.read(fileId)).toEqual(LEASE);
});

it('a read that ends after closing writes no checksum', async () => {
  await phones.uploader.ports.storage.remove(listChecksumKeys(phones.uploader));
  const phone = await relaunchWithBytes(phones.uploader, LEASE);
  await Promise.all([phone.files.read(fileId), phone.files.close()]);

  expect(listChecksumKeys(phone)).toEqual([]);
});

it('a file that has no other copy is never withheld', async () => {
  const { files, ports } = phones.uploader;
  const draftId = await files.addBytes('Draft.pdf', LEASE);
  await files.read(draftId);
  ports.fileStorage.files.set(draftId, FLIPPED_LEASE);

  expect(await files.read(draftId)).toEqual(FLIPPED_LEASE);
});

it('a checksum is deleted with its file', async () => {
  const { files, ports, records } = phones.uploader;
  records.remove(paperKind, recordId);
  await files.deleteUnreferenced([fileId]);

  expect(listChecksumKeys(phones.uploader).map((key) => ports.storage.values.get(key))).toEqual(['{}']);
});
