import { MEMORY_SERVER_URL } from '@twofold/dev/stand-ins/memoryBackend';
import { paperKind } from '@twofold/dev/testing/filePhones';
import { noteKind } from '@twofold/dev/testing/sessionPhone';
import { describe, expect, it } from 'vitest';
import {
  addPartner,
  createCouple,
  createOwner,
  createPhone,
  expectConvergence,
  syncPhones,
  useServer,
} from './support';

const server = useServer();

describe('after a restore from an earlier dump', () => {
  it('the phones resend later records, edits, deletions and files', async () => {
    const { owner, partner } = await createCouple(server);
    const [editedId, deletedId] = [owner.addNote('Original'), owner.addNote('Deleted')];
    const [earlierFile, deletedFile] = [await owner.addFile(), await owner.addFile()];
    await syncPhones(owner, partner);
    const dumpPath = await server.createDump();
    partner.home.records.update(noteKind, editedId, { text: 'Edited' });
    partner.home.records.remove(noteKind, deletedId);
    owner.home.records.remove(paperKind, deletedFile.recordId);
    owner.addNote('Later');
    const laterFile = await partner.addFile();
    await syncPhones(owner, partner);

    await server.restoreDump(dumpPath);

    await expectConvergence(server, [owner, partner], { notes: ['Edited', 'Later'], files: [earlierFile, laterFile] });
    expect(await server.runSql('SELECT FROM uploads WHERE file_id = $1', deletedFile.fileId)).toEqual([]);
  });

  it("a phone detects it even when the server's position has overtaken its cursor", async () => {
    const { owner, partner } = await createCouple(server);
    const dumpPath = await server.createDump();
    const file = await partner.addFile();
    await partner.note('Only on the partner');
    await partner.disconnect();

    await server.restoreDump(dumpPath);
    const notes = ['One', 'Two', 'Three', 'Four'];
    for (const text of notes) await owner.note(text);
    await partner.connectTo(server);

    await expectConvergence(server, [owner, partner], { notes: [...notes, 'Only on the partner'], files: [file] });
  });
});

it('a partner who joined after the dump merges back in through a new invite', async () => {
  const owner = await createOwner(server);
  await owner.invite();
  const dumpPath = await server.createDump();
  const partner = await addPartner(server, owner);
  const { memberId } = partner.home.records;
  const file = await partner.addFile();
  await partner.note('Only on the partner');

  await server.restoreDump(dumpPath);
  expect(await partner.session.syncOnce()).toBe('unauthorized');
  await partner.join(await owner.invite());

  await expectConvergence(server, [owner, partner], { notes: ['Only on the partner'], files: [file] });
  expect(partner.home.records.memberId).toBe(memberId);
});

it('a partner who was removed after the dump is removed again', async () => {
  const { owner, partner } = await createCouple(server);
  await partner.note('Before the removal');
  await partner.disconnect();
  const dumpPath = await server.createDump();
  await owner.session.stopSharing();
  await owner.note('After the removal');

  await server.restoreDump(dumpPath);

  await expectConvergence(server, [owner], { notes: ['Before the removal', 'After the removal'] });
  await partner.connectTo(server);
  expect(await partner.session.syncOnce()).toBe('removed');
});

it('a new partner rejoins after a restore that brought back the former one', async () => {
  const { owner, partner: formerPartner } = await createCouple(server);
  const dumpPath = await server.createDump();
  await formerPartner.session.leave(async () => false);
  await syncPhones(owner);
  const partner = await addPartner(server, owner);
  await partner.note('From the new partner');

  await server.restoreDump(dumpPath);
  expect(await partner.session.syncOnce()).toBe('unauthorized');
  await partner.join(await owner.invite());

  await expectConvergence(server, [owner, partner], { notes: ['From the new partner'] });
});

it('a phone that was recovered after the dump reconnects with the same code', async () => {
  const { owner, partner } = await createCouple(server);
  const code = await owner.session.createRecoveryCode();
  const dumpPath = await server.createDump();
  await owner.disconnect();
  const newPhone = await (await createPhone(server)).launch();
  await newPhone.recoverWithCode(code);
  await syncPhones(newPhone);
  await newPhone.note('From the new phone');

  await server.restoreDump(dumpPath);
  expect(await newPhone.session.syncOnce()).toBe('unauthorized');
  expect(await newPhone.recoverWithCode(code)).toBeNull();

  await expectConvergence(server, [newPhone, partner], { notes: ['From the new phone'] });
});

it('a household that was created after the dump registers again', async () => {
  const dumpPath = await server.createDump();
  const { owner, partner } = await createCouple(server);
  const file = await owner.addFile();
  await owner.note('From the owner');
  await partner.note('From the partner');

  await server.restoreDump(dumpPath);
  for (const phone of [owner, partner]) expect(await phone.session.syncOnce()).toBe('unauthorized');
  await owner.session.registerAfresh(MEMORY_SERVER_URL);
  await partner.join(await owner.invite());

  await expectConvergence(server, [owner, partner], { notes: ['From the owner', 'From the partner'], files: [file] });
});

describe('an owner whose head was pruned', () => {
  const pruneCommits = () => server.runSql('DELETE FROM commits WHERE id NOT IN (SELECT head FROM households)');

  it('resends and keeps the partner', async () => {
    const { owner, partner } = await createCouple(server);
    await owner.disconnect();
    await owner.note('Offline');
    await partner.note('Online');

    await pruneCommits();
    await owner.connectTo(server);

    await expectConvergence(server, [owner, partner], { notes: ['Offline', 'Online'] });
  });

  it('revives no record or file that was deleted meanwhile', async () => {
    const { owner, partner } = await createCouple(server);
    const file = await owner.addFile();
    await syncPhones(owner, partner);
    await owner.disconnect();
    partner.home.records.remove(paperKind, file.recordId);
    await syncPhones(partner);

    await pruneCommits();
    await owner.connectTo(server);

    await expectConvergence(server, [owner, partner], { files: [] });
    expect(await server.runSql('SELECT FROM uploads WHERE file_id = $1', file.fileId)).toEqual([]);
  });

  it('keeps a former partner who accepted its invite meanwhile', async () => {
    const { owner, partner } = await createCouple(server);
    partner.ports.keychain.secrets.clear();
    await partner.launch();
    await owner.session.stopSharing();
    const link = await owner.invite();
    await owner.disconnect();
    await partner.join(link);
    await partner.note('Back again');

    await pruneCommits();
    await owner.connectTo(server);

    await expectConvergence(server, [owner, partner], { notes: ['Back again'] });
  });
});
