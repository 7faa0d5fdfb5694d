import { noteKind } from '@twofold/dev/testing/sessionPhone';
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { MIGRATIONS } from '../../backend/src/migrations';
import {
  addPartner,
  createOwner,
  createServer,
  createTestDatabase,
  expectConvergence,
  syncPhones,
  type TestPhone,
  TestServer,
  useServer,
} from './support';

/** Feeds socket frames to `phone` without polling, so that only a notification can deliver an edit. */
async function openSocket(phone: TestPhone) {
  const { serverUrl, deviceKey } = phone.readMembership();
  await new Promise((resolve, reject) => {
    const closeSocket = phone.ports.connectBackend(serverUrl, deviceKey).listen({
      onFrame: (frame) => resolve(phone.home.syncer.takeFrame(frame)),
      onClose: () => reject(new Error('The socket closed before its first frame')),
    });
    onTestFinished(closeSocket);
  });
}

it('migrates once when two instances start at the same moment', async () => {
  const databaseUrl = await createTestDatabase();
  const [first, second] = [createServer(databaseUrl), createServer(databaseUrl)];
  const releaseLock = await first.acquireLock("SELECT pg_advisory_xact_lock(hashtext('twofold migrations'))");
  const startups = Promise.all([first.start(), second.start()]);
  await first.waitForConnections("wait_event = 'advisory'", 2);

  await releaseLock();
  await startups;

  const rows = await first.runSql('SELECT name FROM migrations ORDER BY id');
  expect(rows).toEqual(MIGRATIONS.map(({ name }) => ({ name })));
});

describe('with the phones on different instances', () => {
  const first = useServer();
  let second: TestServer;
  let owner: TestPhone;
  let partner: TestPhone;

  beforeEach(async () => {
    second ??= new TestServer(first.databaseUrl);
    await second.start();
    owner = await createOwner(first);
    partner = await addPartner(second, owner);
  });
  afterAll(() => second.stop('kill'));

  it('merges concurrent edits and files', async () => {
    const sharedId = owner.addNote('Shared');
    await syncPhones(owner, partner);
    partner.ports.clock.advance(60_000);
    const notes = ['Partner, last'];
    async function makeEdits(phone: TestPhone, name: string) {
      for (let index = 0; index < 20; index++) {
        phone.home.records.update(noteKind, sharedId, { text: `${name} ${index}` });
        notes.push(`${name}'s note ${index}`);
        await phone.note(`${name}'s note ${index}`);
      }
      return phone.addFile();
    }

    const files = await Promise.all([makeEdits(owner, 'Owner'), makeEdits(partner, 'Partner')]);
    // Either loop can end last, so only two edits of unsynced versions have a known winner.
    partner.ports.clock.advance(60_000);
    partner.home.records.update(noteKind, sharedId, { text: 'Partner, last' });
    owner.home.records.update(noteKind, sharedId, { text: 'Owner, last' });

    await expectConvergence(first, [owner, partner], { notes, files });
  });

  it('delivers over the socket an edit that was committed while LISTEN was down', async () => {
    await openSocket(partner);
    await first.waitForConnections("query LIKE 'LISTEN%'", 2);

    expect(await first.terminateConnections()).toContain('twofold listener');
    owner.addNote('During the outage');
    await syncPhones(owner);

    await expect.poll(() => partner.notes).toEqual(['During the outage']);
    await first.waitForConnections("query LIKE 'LISTEN%'", 2);
  });

  it('continues on the surviving instance', async () => {
    await partner.note('Before');
    await second.stop('kill');
    await partner.note('After');

    await partner.connectTo(first);

    await expectConvergence(first, [owner, partner], { notes: ['Before', 'After'] });
  });
});
