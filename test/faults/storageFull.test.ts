import { paperKind } from '@twofold/dev/testing/filePhones';
import { noteKind } from '@twofold/dev/testing/sessionPhone';
import { beforeEach, describe, expect, it } from 'vitest';
import { createCouple, expectConvergence, syncPhones, type TestPhone, useServer } from './support';

const QUOTA_BYTES = 20_000;
// One fits in the quota and two do not.
const LARGE_BYTES = 0.6 * QUOTA_BYTES;

const server = useServer({ RECORD_QUOTA_BYTES: QUOTA_BYTES, FILE_QUOTA_BYTES: QUOTA_BYTES });
let owner: TestPhone;
let partner: TestPhone;

beforeEach(async () => {
  ({ owner, partner } = await createCouple(server));
});

describe('with the record quota full', () => {
  const blockedText = 'b'.repeat(LARGE_BYTES);
  let largeNoteId: string;

  beforeEach(async () => {
    largeNoteId = owner.addNote('a'.repeat(LARGE_BYTES));
    await syncPhones(owner, partner);
    await owner.note(blockedText);
  });

  it('the edit stays queued across a relaunch', async () => {
    await owner.launch();
    await owner.session.syncOnce();
    expect(owner.status).toMatchObject({ isStorageFull: true, unsent: 1 });
  });

  it('the phone still pulls', async () => {
    await partner.note('Small');
    await owner.session.syncOnce();
    expect(owner.notes).toContain('Small');
  });

  it.each(['owner', 'partner'])('the edit is sent once the %s frees space', async (role) => {
    ({ owner, partner })[role].home.records.remove(noteKind, largeNoteId);
    await expectConvergence(server, [owner, partner], { notes: [blockedText] });
    expect(owner.status.isStorageFull).toBe(false);
  });

  it('tombstones beyond the margin are sent once space is freed, without a relaunch', async () => {
    const { records } = partner.home;
    records.batch(() => {
      for (let index = 0; index < 80; index++) records.remove(noteKind, partner.addNote('Never sent'));
    });
    await partner.session.syncOnce();
    expect(partner.status).toMatchObject({ isStorageFull: true, unsent: 80 });

    records.remove(noteKind, largeNoteId);

    await expectConvergence(server, [partner], { notes: [] });
  });

  it('a deletion frees space even behind more tombstones than the margin admits', async () => {
    const { records } = owner.home;
    records.batch(() => {
      for (let index = 0; index < 600; index++) records.remove(noteKind, owner.addNote('Never sent'));
      records.remove(noteKind, largeNoteId);
    });

    await owner.session.syncOnce();
    await partner.session.syncOnce();

    expect(partner.home.records.isDeleted(noteKind, largeNoteId)).toBe(true);
  });
});

it('a file over the file quota is uploaded once another is deleted', async () => {
  const storedFile = await partner.addFile(LARGE_BYTES);
  await syncPhones(partner, owner);
  const blockedFile = await owner.addFile(LARGE_BYTES);
  await owner.note('Not blocked');
  expect(owner.home.files.stateOf(blockedFile.fileId).problem).toBe('storageFull');

  partner.home.records.remove(paperKind, storedFile.recordId);

  await expectConvergence(server, [partner, owner], { notes: ['Not blocked'], files: [blockedFile] });
});

describe("with the phone's storage full", () => {
  let isDiskFull: boolean;

  beforeEach(() => {
    isDiskFull = true;
    owner.ports.storage.beforeWrite = owner.ports.fileStorage.beforeWrite = () => {
      if (isDiskFull) throw new Error('SQLITE_FULL');
    };
  });

  it('a failed save is reported', async () => {
    await owner.note('Unsaved');
    expect(owner.status.isSaveFailing).toBe(true);
  });

  it('adding a file fails with a message', async () => {
    await expect(owner.addFile()).rejects.toThrow('Free up some space');
  });

  it('an offline edit is saved once space is freed', async () => {
    await owner.disconnect();
    await owner.note('Unsaved');

    isDiskFull = false;
    await owner.session.syncOnce();
    await owner.launch();
    await owner.connectTo(server);

    await expectConvergence(server, [owner, partner], { notes: ['Unsaved'] });
  });

  it('an online edit survives a kill', async () => {
    await owner.note('Unsaved');
    await owner.launch();
    isDiskFull = false;
    await expectConvergence(server, [owner, partner], { notes: ['Unsaved'] });
  });

  it('the household still opens', async () => {
    await owner.launch();
    await owner.session.syncOnce();
    expect(owner.state.stage).toBe('open');
  });

  it("the partner's edits that could not be saved are pulled again", async () => {
    const file = await partner.addFile();
    await partner.note('From the partner');
    expect(await owner.session.syncOnce()).toBe('cannotSave');

    await owner.launch();
    isDiskFull = false;

    await expectConvergence(server, [owner, partner], { notes: ['From the partner'], files: [file] });
  });
});
