import { filePhones, launchFilePhone, liveFilePhones, paperKind } from '@twofold/dev/testing/filePhones';
import { LIMITS } from '@twofold/protocol';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

const LEASE = Uint8Array.of(1, 2, 3, 4);
const pass = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('adding a file', () => {
  it('copies it in at once, with no signal', async () => {
    const { ada } = await liveFilePhones();
    ada.ports.network.setConnected(false);
    const fileId = await ada.files.add(ada.ports.fileStorage.pick('Lease.pdf', LEASE));
    expect(await ada.files.read(fileId)).toEqual(LEASE);

    ada.records.create(paperKind, { fileRef: fileId });
    await pass(2);
    expect(ada.files.status.getState().toUpload).toBe(1);
  });

  it('takes exactly 25 MB, and refuses a byte more by name', async () => {
    const { ada } = await filePhones();
    const tooLarge = new Uint8Array(LIMITS.fileBytes + 1);
    await expect(ada.files.add(ada.ports.fileStorage.pick('Film.mov', tooLarge))).rejects.toThrow(
      '“Film.mov” is over 25 MB',
    );
    await expect(ada.files.addBytes('Scan.pdf', tooLarge)).rejects.toThrow('“Scan.pdf” is over 25 MB');
    expect(ada.ports.fileStorage.files.size).toBe(0);

    const { fileId } = await ada.addPaper(tooLarge.subarray(1));
    await ada.files.sendAll();
    expect(await ada.backend.hasFile(fileId)).toBe(true);
  });

  it('says so when the phone is full', async () => {
    const { ada } = await filePhones();
    vi.spyOn(ada.ports.fileStorage, 'write').mockRejectedValue(new Error('ENOSPC'));
    await expect(ada.files.addBytes('Lease.pdf', LEASE)).rejects.toThrow('“Lease.pdf” could not be saved');
  });

  it('leaves nothing behind once the household is closed', async () => {
    const { ada } = await filePhones();
    await ada.close();
    await expect(ada.files.addBytes('Lease.pdf', LEASE)).rejects.toThrow();
    expect(ada.ports.fileStorage.files.size).toBe(0);
  });
});

describe('a file on screen', () => {
  it('goes from missing through moving to here', async () => {
    const { ada, ben } = await filePhones();
    const { fileId } = await ada.addPaper(LEASE);
    await ada.files.sendAll();

    const seen = new Set([ben.files.stateOf(fileId)]);
    ben.files.watch(fileId, () => seen.add(ben.files.stateOf(fileId)));
    ben.ports.faults.set({ only: ['downloadFile'], delayMs: 100 });
    ben.keepInSync();
    await pass(3);
    expect([...seen].slice(0, 3)).toMatchObject([{ isHere: null }, { isHere: false, progress: null }, { progress: 0 }]);
    expect([...seen].at(-1)).toEqual({
      uri: `memory://${fileId}`,
      isHere: true,
      isBackedUp: true,
      progress: null,
      problem: null,
    });
  });

  it('is fetched before the others', async () => {
    const { ada, ben } = await filePhones();
    const papers = [await ada.addPaper(LEASE), await ada.addPaper(LEASE), await ada.addPaper(LEASE)];
    await ada.files.sendAll();
    ben.files.watch(papers[1].fileId, () => undefined);
    ben.keepInSync();
    await pass(3);
    expect(await ben.ports.fileStorage.ids()).toEqual([1, 0, 2].map((position) => papers[position].fileId));
  });
});

describe('fetching one file now', () => {
  it('goes ahead of an upload that is under way, which is finished afterwards', async () => {
    const { ada, ben } = await liveFilePhones();
    ben.ports.faults.set({ only: ['uploadFile'], isSilent: true });
    const slow = await ben.addPaper(LEASE);
    await pass(2);
    const { fileId } = await ada.addPaper(LEASE);
    await pass(2);
    expect(ben.files.stateOf(fileId).isHere).toBe(false);

    expect(await ben.files.fetchNow(fileId)).toBe(`memory://${fileId}`);
    ben.ports.faults.clear();
    await pass(5);
    expect(await ben.backend.hasFile(slow.fileId)).toBe(true);
  });

  it('downloads once for a double tap', async () => {
    const { ada, ben } = await filePhones();
    const { fileId } = await ada.addPaper(LEASE);
    await ada.files.sendAll();
    await ben.syncer.sync();
    const download = vi.spyOn(ben.backend, 'downloadFile');
    expect(await Promise.all([ben.files.read(fileId), ben.files.read(fileId)])).toEqual([LEASE, LEASE]);
    expect(download).toHaveBeenCalledOnce();
  });

  it('says why it cannot', async () => {
    const { ada, ben } = await filePhones();
    const { fileId } = await ada.addPaper(LEASE);
    await ada.syncer.sync();
    await ben.syncer.sync();
    await expect(ben.files.fetchNow(fileId)).rejects.toThrow('Waiting for the other phone');
    ben.ports.network.setConnected(false);
    await expect(ben.files.fetchNow(fileId)).rejects.toThrow('Waiting for a connection');
  });
});

describe('draining the queue', () => {
  it('sends without fetching for Leave, and does both for the background task', async () => {
    const { ada, ben } = await filePhones();
    await ada.addPaper(LEASE);
    await ben.addPaper(LEASE);
    await ada.files.sendAll();
    expect(await ben.files.sendAll()).toMatchObject({ toUpload: 0, toDownload: 1 });
    expect(await ben.files.drain()).toMatchObject({ toUpload: 0, toDownload: 0 });
  });

  it('counts what could not go', async () => {
    const { ada } = await filePhones();
    await ada.addPaper(LEASE);
    ada.ports.network.setConnected(false);
    expect(await ada.files.sendAll()).toMatchObject({ toUpload: 1 });
  });
});

it('reads nothing about files while the app starts', async () => {
  const { ada } = await filePhones();
  await ada.addPaper(LEASE);
  await ada.files.sendAll();
  await ada.close();

  const listing = vi.spyOn(ada.ports.fileStorage, 'ids');
  const again = await launchFilePhone(ada);
  const table = vi.spyOn(again.replica, 'table');
  again.keepInSync();
  await pass(1);
  expect([listing.mock.calls, table.mock.calls]).toEqual([[], []]);
});

it('takes no reference for a file unless it is an id', async () => {
  const { ada } = await filePhones();
  ada.records.create(paperKind, { fileRef: '../keys' });
  const download = vi.spyOn(ada.backend, 'downloadFile');
  await ada.files.drain();
  await expect(ada.files.fetchNow('../keys')).rejects.toThrow();
  expect(download).not.toHaveBeenCalled();
});
