import { filePhones, launchFilePhone, liveFilePhones, paperKind } from '@twofold/dev/testing/filePhones';
import { LIMITS } from '@twofold/protocol';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

const LEASE = Uint8Array.of(1, 2, 3, 4);
const pass = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const storedFiles = (server) => [...server.database.households.values()][0].files;

it('gets a file to the partner unasked, sealed on the way', async () => {
  const { server, ada, ben } = await liveFilePhones();
  const secret = new TextEncoder().encode('The safe opens with 4711');
  const { fileId } = await ada.addPaper(secret);
  await pass(5);
  expect(ben.ports.fileStorage.files.get(fileId)).toEqual(secret);
  expect(Buffer.from(storedFiles(server).get(fileId).sealed).includes('safe opens')).toBe(false);
  expect(ada.files.stateOf(fileId).isBackedUp).toBe(true);
});

it('lets records overtake a stuck upload, and fetches the bytes once they are there', async () => {
  const { ada, ben } = await liveFilePhones();
  ada.ports.faults.set({ only: ['uploadFile'], isSilent: true });
  const { fileId } = await ada.addPaper(LEASE);
  await pass(5);
  ada.records.create(paperKind, { fileRef: null });
  await pass(0);
  expect(ben.records.all(paperKind)).toHaveLength(2);
  expect(ben.files.stateOf(fileId)).toMatchObject({ isHere: false, problem: 'notUploadedYet' });

  ada.ports.faults.clear();
  await pass(30);
  expect(ben.files.stateOf(fileId)).toMatchObject({ isHere: true, problem: null });
});

it('backs off while uploads fail, and tries at once on reconnecting', async () => {
  const { ada } = await liveFilePhones();
  const upload = vi.spyOn(ada.backend, 'uploadFile');
  ada.ports.faults.set({ only: ['uploadFile'], error: 'unreachable' });
  for (let count = 0; count < 10; count++) await ada.addPaper(LEASE);
  await pass(300);
  expect(upload.mock.calls.length).toBeGreaterThan(9);
  expect(upload.mock.calls.length).toBeLessThan(30);

  ada.ports.network.setConnected(true);
  await pass(0.5);
  expect(ada.files.status.getState().toUpload).toBe(0);
});

it('moves one file at a time, whoever asks', async () => {
  const { ada, ben } = await liveFilePhones();
  let [moving, most] = [0, 0];
  const download = ben.backend.downloadFile;
  ben.ports.faults.set({ only: ['downloadFile'], delayMs: 500 });
  ben.backend.downloadFile = (...request) => {
    most = Math.max(most, ++moving);
    return download(...request).finally(() => moving--);
  };
  const papers = await Promise.all([1, 2, 3, 4].map(() => ada.addPaper(LEASE)));
  await pass(1.6);
  const asked = Promise.all([ben.files.drain(), ben.files.fetchNow(papers[3].fileId)]);
  await pass(10);
  await asked;
  expect([most, ben.ports.fileStorage.files.size]).toEqual([1, 4]);
});

it('leaves half of the rate limit to records', async () => {
  const { server, ada } = await filePhones();
  for (let count = 0; count < 250; count++) await ada.addPaper(LEASE);
  ada.keepInSync();
  await pass(59);
  expect(storedFiles(server).size).toBe(150);
  await pass(5);
  expect(storedFiles(server).size).toBe(250);
});

it('breaks off a transfer on closing, and leaves no timer', async () => {
  const { ada } = await filePhones();
  ada.keepInSync();
  ada.ports.faults.set({ only: ['uploadFile'], isSilent: true });
  await ada.addPaper(LEASE);
  await pass(2);
  await ada.close();
  await pass(0);
  expect(vi.getTimerCount()).toBe(0);
});

describe('after a kill', () => {
  it('uploads what was waiting', async () => {
    const { ada } = await filePhones();
    const { fileId } = await ada.addPaper(LEASE);
    await pass(0);
    (await launchFilePhone(ada)).keepInSync();
    await pass(2);
    expect(await ada.backend.hasFile(fileId)).toBe(true);
  });

  it('does not repeat an upload whose reply was lost', async () => {
    const { ada } = await filePhones();
    const upload = vi.spyOn(ada.backend, 'uploadFile');
    await ada.addPaper(LEASE);
    ada.ports.faults.set({ only: ['uploadFile'], losesReplies: true });
    expect(await ada.files.sendAll()).toMatchObject({ toUpload: 1 });
    expect(await (await launchFilePhone(ada)).files.sendAll()).toMatchObject({ toUpload: 0 });
    expect(upload).toHaveBeenCalledOnce();
  });

  it('asks nothing about files that are backed up', async () => {
    const { ada } = await filePhones();
    await ada.addPaper(LEASE);
    await ada.files.sendAll();
    const hasFile = vi.spyOn(ada.backend, 'hasFile');
    await (await launchFilePhone(ada)).files.drain();
    expect(hasFile).not.toHaveBeenCalled();
  });
});

describe('a file that fails', () => {
  it('shows full storage, lets a smaller file by, and goes once a deletion makes room', async () => {
    const { server, ada } = await liveFilePhones();
    server.quotas.fileQuotaBytes = 1500;
    const old = await ada.addPaper(new Uint8Array(1000));
    const large = await ada.addPaper(new Uint8Array(1000));
    const small = await ada.addPaper(LEASE);
    await pass(5);
    expect(ada.files.status.getState()).toMatchObject({ toUpload: 1, isStorageFull: true });
    expect(ada.files.stateOf(large.fileId).problem).toBe('storageFull');
    expect(ada.files.stateOf(small.fileId).isBackedUp).toBe(true);

    ada.records.remove(paperKind, old.recordId);
    await pass(2);
    expect(ada.files.status.getState()).toMatchObject({ toUpload: 0, isStorageFull: false });
  });

  it('is not offered again after a 413', async () => {
    const { ada } = await liveFilePhones();
    const upload = vi.spyOn(ada.backend, 'uploadFile');
    ada.ports.faults.set({ only: ['uploadFile'], error: 'too_large' });
    const { fileId } = await ada.addPaper(LEASE);
    await pass(3600);
    expect(ada.files.stateOf(fileId)).toMatchObject({ isHere: true, problem: 'tooLarge' });
    expect(upload).toHaveBeenCalledOnce();
  });

  it('is not sent if its picker understated the size', async () => {
    const { ada } = await filePhones();
    const upload = vi.spyOn(ada.backend, 'uploadFile');
    const picked = ada.ports.fileStorage.pick('Film.mov', new Uint8Array(LIMITS.fileBytes + 1));
    ada.records.create(paperKind, { fileRef: await ada.files.add({ ...picked, size: 0 }) });
    expect(await ada.files.sendAll()).toMatchObject({ toUpload: 1, tooLarge: 1 });
    expect(upload).not.toHaveBeenCalled();
  });

  it('is not kept if the server swapped its contents', async () => {
    const { server, ada, ben } = await filePhones();
    const [first, second] = [await ada.addPaper(LEASE), await ada.addPaper(Uint8Array.of(9))];
    await ada.files.sendAll();
    storedFiles(server).set(first.fileId, storedFiles(server).get(second.fileId));
    await ben.files.drain();
    expect(await ben.ports.fileStorage.ids()).toEqual([second.fileId]);
    expect(ben.files.stateOf(first.fileId).problem).toBe('damaged');
  });

  it('is fetched again on returning to the app, after the phone was full', async () => {
    const { ada, ben } = await liveFilePhones();
    vi.spyOn(ben.ports.fileStorage, 'write').mockRejectedValueOnce(new Error('ENOSPC'));
    const { fileId } = await ada.addPaper(LEASE);
    await pass(10);
    expect(ben.files.stateOf(fileId).problem).toBe('phoneStorage');
    ben.ports.lifecycle.set('active');
    await pass(1);
    expect(ben.files.stateOf(fileId).isHere).toBe(true);
  });
});
