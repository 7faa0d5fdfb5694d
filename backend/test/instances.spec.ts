import { beats, LIMITS } from '@twofold/protocol';
import { randomBytes, randomUUID } from 'node:crypto';
import { MIGRATIONS } from '../src/migrations';
import { eventually } from './support/eventually';
import { coupleOn, day, envelope, ownerOn, sealedOf, several } from './support/phone';
import { startApp, useDatabase } from './support/server';
import { listen } from './support/socket';

let here, there;
afterAll(() => Promise.all([here.app.close(), there.app.close()]));
const database = useDatabase();
beforeAll(async () => {
  [here, there] = await Promise.all([startApp(database.url), startApp(database.url)]);
});

it('migrates once when two instances start together', async () => {
  expect(await database.sql('SELECT FROM migrations')).toHaveLength(MIGRATIONS.length);
});

it('sends a socket on another instance the same frames', async () => {
  const { owner, partner } = await coupleOn(here);
  const [near, far] = [await listen(partner), await listen(partner.at(there))];
  for (let round = 0; round < 5; round++) {
    await owner.push([envelope(), envelope({ privateTo: owner.memberId })]).expect(200);
  }

  // The notices of the invite and the join may still have been on their way when the socket opened.
  const withRecords = ({ received }) =>
    received.map((text) => JSON.parse(text)).filter(({ records }) => records.length > 0);
  await eventually(() => expect([near, far].map((line) => withRecords(line).length)).toEqual([5, 5]));
  expect(withRecords(far)).toEqual(withRecords(near));
});

it('closes the sockets of former members on another instance', async () => {
  const { owner, partner } = await coupleOn(here);
  const [ours, theirs] = [await listen(owner.at(there)), await listen(partner.at(there))];
  await owner.stopSharing().expect(204);
  expect(await theirs.closed).toBe(4410);
  await owner.leave().expect(204);
  expect(await ours.closed).toBe(4410);
});

it('serves a file that another instance received', async () => {
  const [owner, fileId, bytes] = [await ownerOn(here), randomUUID(), randomBytes(1000)];
  await owner.upload(fileId, randomUUID(), bytes).expect(204);
  await owner.at(there).download(fileId).expect(200, bytes);
});

it('misses nothing and counts right while both instances take pushes of the same records', async () => {
  const { owner, partner } = await coupleOn(here);
  const contested = several(5, () => randomUUID());
  const pushes = several(60, (turn) => [
    envelope(),
    ...contested.map((id, index) =>
      envelope({ id, updatedAt: day(1 + ((turn * 7 + index) % 9)), sealed: sealedOf(100 + turn) }),
    ),
  ]);

  const seen = new Map();
  let since;
  async function catchUp() {
    const page = await partner.page({ since });
    for (const record of page.records) seen.set(record.id, record);
    since = page.cursor;
  }
  let isPushing = true;
  const pushed = Promise.all(
    pushes.map((records, turn) =>
      (turn % 2 ? owner.push(records) : partner.at(there).push(records.toReversed())).expect(200),
    ),
  ).finally(() => (isPushing = false));
  while (isPushing) await catchUp();
  await pushed;
  await catchUp();

  const winners = new Map();
  for (const record of pushes.flat()) {
    if (!winners.has(record.id) || beats(record, winners.get(record.id))) winners.set(record.id, record);
  }
  expect(seen).toEqual(winners);
  const bytes = [...winners.values()].reduce(
    (sum, { sealed }) => sum + Math.max(Buffer.byteLength(sealed, 'base64'), LIMITS.minChargedRecordBytes),
    0,
  );
  expect(
    await database.sql('SELECT record_bytes::int AS bytes FROM households WHERE id = $1', owner.householdId),
  ).toEqual([{ bytes }]);
});

it('listens again after losing its connection, and makes up for what it missed', async () => {
  const { owner, partner } = await coupleOn(there);
  const [ours, theirs] = [await listen(owner), await listen(partner)];
  await database.sql(`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'twofold listener'
  `);

  await owner.at(here).stopSharing().expect(204);
  expect(await theirs.closed).toBe(4410);
  expect((await ours.next()).head).toBe((await owner.page()).head);

  const record = envelope();
  await owner.at(here).push([record]).expect(200);
  await eventually(() => expect(ours.received.join()).toContain(record.rev));
});
