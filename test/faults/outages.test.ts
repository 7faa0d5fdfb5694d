import { noteKind } from '@twofold/dev/testing/sessionPhone';
import fc from 'fast-check';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { createCouple, expectConvergence, type TestPhone, useServer } from './support';

const MIB = 2 ** 20;
const server = useServer();

// `recover` is a no-op for a database outage, so those tests fail if the server process crashes.
describe.each([
  { name: 'the server is killed', injectFault: () => server.stop('kill'), recover: () => server.start(), count: 2 },
  {
    name: 'every database connection is terminated',
    injectFault: () => server.terminateConnections(),
    recover: () => undefined,
    count: 12,
  },
])('when $name', ({ injectFault, recover, count: faultCount }) => {
  it('applies an in-flight push exactly once', async () => {
    const { owner, partner } = await createCouple(server);
    await owner.note('Acknowledged');
    const releaseLock = await server.acquireLock('LOCK TABLE commits IN SHARE MODE');
    owner.addNote('In flight');
    await server.waitForConnections("wait_event_type = 'Lock'", 1);

    await injectFault();
    await expect.poll(() => owner.status).toMatchObject({ outcome: 'offline', unsent: 1 });
    await releaseLock();
    await recover();

    await expectConvergence(server, [owner, partner], { notes: ['Acknowledged', 'In flight'] });
  });

  it('stores a partly written upload whole on the retry', async () => {
    const { owner, partner } = await createCouple(server);
    owner.proxy.stallAfterBytes = MIB;
    const file = await owner.addFile(2 * MIB);
    const upload = owner.session.syncOnce();
    const statement = 'SELECT FROM chunks JOIN uploads ON id = upload_id WHERE file_id = $1 AND start > 0';
    await expect.poll(() => server.runSql(statement, file.fileId)).not.toEqual([]);

    await injectFault();
    owner.proxy.stallAfterBytes = Infinity;
    await owner.connectTo(server);
    await upload;
    await recover();

    await expectConvergence(server, [owner, partner], { files: [file] });
  });

  it('stores a file whose final transaction was in flight', async () => {
    const { owner, partner } = await createCouple(server);
    const releaseChunksLock = await server.acquireLock('LOCK TABLE chunks IN SHARE MODE');
    const file = await owner.addFile();
    await owner.home.syncer.sync();
    const releaseCommitsLock = await server.acquireLock('LOCK TABLE commits IN SHARE MODE');
    await releaseChunksLock();
    const upload = owner.session.syncOnce();
    await server.waitForConnections(`wait_event_type = 'Lock' AND query LIKE 'INSERT INTO "commits"%'`, 1);

    await injectFault();
    await releaseCommitsLock();
    await upload;
    await recover();

    await expectConvergence(server, [owner, partner], { files: [file] });
  });

  it('loses nothing while both phones edit and upload', async () => {
    const { owner, partner } = await createCouple(server);
    const expected = { notes: [], files: [] };
    async function makeEdits(phone: TestPhone) {
      phone.ports.lifecycle.set('active');
      for (let index = 0; index < 3; index++) {
        const text = `Note ${expected.notes.length}`;
        phone.home.records.update(noteKind, phone.addNote('Draft'), { text });
        expected.notes.push(text);
        const temporaryId = phone.addNote('Temporary');
        expected.files.push(await phone.addFile());
        await phone.session.syncOnce();
        phone.home.records.remove(noteKind, temporaryId);
      }
    }

    for (const delayMs of fc.sample(fc.noBias(fc.nat(150)), { seed: 8, numRuns: faultCount })) {
      await Promise.all([makeEdits(owner), makeEdits(partner), sleep(delayMs).then(injectFault)]);
      await recover();
    }

    await expectConvergence(server, [owner, partner], expected);
  });
});
