import { filePhones, launchFilePhone, liveFilePhones, paperKind } from '@twofold/dev/testing/filePhones';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

const LEASE = Uint8Array.of(1, 2, 3, 4);
const pass = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function deleteAndUndo({ records }, recordId) {
  const record = records.get(paperKind, recordId);
  records.remove(paperKind, recordId);
  records.restore(paperKind, record);
}

describe('Undo', () => {
  it('puts back the file that the server erased with the tombstone', async () => {
    const { ada } = await liveFilePhones();
    const { fileId, recordId } = await ada.addPaper(LEASE);
    await pass(5);
    const record = ada.records.get(paperKind, recordId);
    ada.records.remove(paperKind, recordId);
    await pass(2);
    expect(await ada.backend.hasFile(fileId)).toBe(false);

    ada.records.restore(paperKind, record);
    await pass(2);
    expect(await ada.backend.hasFile(fileId)).toBe(true);
  });

  it('is not fooled by a file that is still there because the tombstone is slow', async () => {
    const { ada } = await filePhones();
    ada.keepInSync();
    const { fileId, recordId } = await ada.addPaper(LEASE);
    await pass(2);
    ada.ports.faults.set({ only: ['push'], delayMs: 2000 });
    deleteAndUndo(ada, recordId);
    await pass(1);
    expect(ada.files.stateOf(fileId).isBackedUp).toBe(false);
    await pass(2);
    expect(await ada.backend.hasFile(fileId)).toBe(true);
  });

  it('works from the phone that never had the bytes', async () => {
    const { ada, ben } = await filePhones();
    const { fileId, recordId } = await ada.addPaper(LEASE);
    await ada.files.sendAll();
    await ben.syncer.sync();
    deleteAndUndo(ben, recordId);
    await ben.syncer.sync();
    await ada.files.sendAll();
    expect(await ben.files.read(fileId)).toEqual(LEASE);
  });
});

describe('a restored server', () => {
  it('gets just the files that it lacks, from whichever phone has them', async () => {
    const { server, ada, ben } = await liveFilePhones();
    await ada.addPaper(LEASE);
    await pass(5);
    const backup = server.backUp();
    const lost = await ada.addPaper(LEASE);
    await pass(5);
    await ada.close();

    const upload = vi.spyOn(ben.backend, 'uploadFile');
    server.restore(backup);
    await pass(10);
    expect(upload.mock.calls.map(([fileId]) => fileId)).toEqual([lost.fileId]);
    expect(await ben.backend.hasFile(lost.fileId)).toBe(true);
  });

  it('gets a file whose record was in the backup, with no edit since', async () => {
    const { server, ada } = await filePhones();
    const { fileId } = await ada.addPaper(LEASE);
    await ada.syncer.sync();
    const backup = server.backUp();
    await ada.files.sendAll();
    server.restore(backup);
    await (await launchFilePhone(ada)).files.sendAll();
    expect(await ada.backend.hasFile(fileId)).toBe(true);
  });
});

it('ends with every file on both phones and the server, whatever came before', async () => {
  const actions = [
    'add',
    'add',
    'delete',
    'undo',
    'undo',
    'copy',
    'sync',
    'drain',
    'drain',
    'kill',
    'offline',
    'lossy',
    'online',
    'backUp',
    'restore',
  ];
  const step = fc.tuple(fc.constantFrom(...actions), fc.nat(1), fc.nat(9));

  async function run(steps) {
    const { server, ada, ben } = await filePhones();
    const phones = [ada, ben];
    let backup = server.backUp();
    for (const [action, who, which] of steps) {
      const phone = phones[who];
      const papers = phone.records.all(paperKind);
      const paper = papers[which % papers.length];
      await {
        add: () => phone.addPaper(LEASE),
        delete: () => paper && phone.records.remove(paperKind, paper.id),
        undo: () => paper && deleteAndUndo(phone, paper.id),
        copy: () => paper && phone.records.create(paperKind, { fileRef: paper.fileRef }),
        sync: () => phone.syncer.sync(),
        drain: () => phone.files.drain(),
        kill: async () => (phones[who] = await launchFilePhone(phone)),
        offline: () => phone.ports.network.setConnected(false),
        lossy: () => phone.ports.faults.set({ only: [which % 2 ? 'push' : 'uploadFile'], losesReplies: true }),
        online: () => phone.ports.faults.clear(),
        backUp: () => (backup = server.backUp()),
        restore: () => server.restore(backup),
      }[action]();
      await phone.replica.save();
    }

    for (const phone of [...phones, ...phones, ...phones]) {
      phone.ports.faults.clear();
      await phone.files.drain();
    }
    for (const { records, ports, backend } of phones) {
      for (const { fileRef } of records.all(paperKind)) {
        expect([ports.fileStorage.files.get(fileRef), await backend.hasFile(fileRef)]).toEqual([LEASE, true]);
      }
    }
  }

  await fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), run), { seed: 3, numRuns: 200 });
});
