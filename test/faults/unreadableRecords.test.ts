import { noteKind } from '@twofold/dev/testing/sessionPhone';
import { defineKind } from '@twofold/mobile/src/services/store/kind';
import { beforeEach, describe, expect, it } from 'vitest';
import { createCouple, expectConvergence, reinstallWithKeys, syncPhones, type TestPhone, useServer } from './support';

const POLL_INTERVAL_MS = 5000;

const server = useServer();
let owner: TestPhone;
let partner: TestPhone;

beforeEach(async () => {
  ({ owner, partner } = await createCouple(server));
});

describe.each([
  ['a flipped bit', 'sealed = set_bit(sealed, 200, 1 - get_bit(sealed, 200))'],
  ['truncated contents', 'sealed = substring(sealed FOR 5)'],
])('a stored record with %s', (_name, assignment) => {
  let noteId: string;

  beforeEach(async () => {
    noteId = owner.addNote('First version');
    await syncPhones(owner, partner);
    owner.home.records.update(noteKind, noteId, { text: 'Second version' });
    await owner.note('Intact');
    await server.runSql(`UPDATE records SET ${assignment} WHERE id = $1`, noteId);
    await syncPhones(partner);
  });

  it('is reported, replaces nothing and blocks nothing', () => {
    expect(partner.status.unreadable).toBe(1);
    expect(partner.notes).toEqual(['First version', 'Intact']);
  });

  it("is repaired from the other phone's copy", async () => {
    for (const phone of [partner, owner]) {
      phone.ports.clock.advance(POLL_INTERVAL_MS);
      await syncPhones(phone);
    }
    await expectConvergence(server, [owner, partner], { notes: ['Second version', 'Intact'] });
    expect(partner.status.unreadable).toBe(0);
  });

  it('is repaired by the next edit', async () => {
    owner.home.records.update(noteKind, noteId, { text: 'Third version' });
    await expectConvergence(server, [owner, partner], { notes: ['Third version', 'Intact'] });
    expect(partner.status.unreadable).toBe(0);
  });
});

it('a corrupt file is reported and not stored', async () => {
  const { fileId } = await owner.addFile();
  await syncPhones(owner);
  await server.runSql(
    `UPDATE chunks SET sealed = set_bit(sealed, 200, 1 - get_bit(sealed, 200))
     FROM uploads WHERE id = upload_id AND file_id = $1`,
    fileId,
  );

  await partner.session.syncOnce();

  await expect(partner.home.files.read(fileId)).rejects.toThrow('damaged');
});

describe('a record from a newer app', () => {
  const schema = noteKind.schema.extend({ colour: noteKind.schema.shape.text });

  async function updateApp(phone: TestPhone, newerKind) {
    const otherKinds = phone.modules.flatMap(({ kinds }) => kinds).filter(({ name }) => name !== newerKind.name);
    phone.modules = [{ kinds: [...otherKinds, newerKind] }];
    await phone.launch();
  }

  it('keeps its unknown field through an edit by the older app', async () => {
    const newerKind = defineKind({ ...noteKind, schema });
    await updateApp(owner, newerKind);
    const noteId = owner.home.records.create(newerKind, { text: 'Original', colour: 'red' });
    await syncPhones(owner, partner);

    partner.home.records.update(noteKind, noteId, { text: 'Edited' });

    await expectConvergence(server, [owner, partner], { notes: ['Edited'] });
    expect(owner.home.records.get(newerKind, noteId).colour).toBe('red');
  });

  describe.each([
    ['an unknown kind', defineKind({ name: 'sticker', version: 1, schema })],
    ['a higher version', defineKind({ name: noteKind.name, version: 2, schema })],
  ])('with %s', (_name, newerKind) => {
    const fields = { text: 'Newer', colour: 'red' };

    beforeEach(async () => {
      await updateApp(owner, newerKind);
      owner.home.records.create(newerKind, fields);
      await syncPhones(owner, partner);
    });

    it('is hidden until the app is updated, and then opens offline', async () => {
      expect([partner.notes, partner.status.unreadable]).toEqual([[], 1]);
      await partner.disconnect();

      await updateApp(partner, newerKind);

      expect(partner.home.records.all(newerKind)).toEqual(owner.home.records.all(newerKind));
    });

    it('is resent intact by the older app to a server that lost it', async () => {
      await owner.disconnect();
      await server.runSql('DELETE FROM records; DELETE FROM commits; UPDATE households SET head = gen_random_uuid()');
      const reinstalled = await reinstallWithKeys(server, owner);

      await syncPhones(partner, reinstalled);

      expect(reinstalled.home.records.all(newerKind)).toMatchObject([fields]);
    });
  });
});
