import { LIMITS } from '@twofold/protocol';
import { randomUUID } from 'node:crypto';
import { coupleOn, day, envelope, error, ownerOn, sealedOf, several, type Phone } from './support/phone';
import { useServer } from './support/server';

const server = useServer();

async function pullRemainingPages(phone: Phone, since?: string) {
  const pages = [await phone.page({ since })];
  while (pages.at(-1).more) pages.push(await phone.page({ since: pages.at(-1).cursor }));
  return pages;
}

async function allPages(phone: Phone) {
  return (await pullRemainingPages(phone)).map(({ records }) => records);
}

it("follows commit order, so last week's offline edit still arrives", async () => {
  const { owner, partner } = await coupleOn(server);
  await owner.push([envelope({ updatedAt: day(20) })]).expect(200);
  const { cursor, head } = await partner.page();
  const late = envelope({ updatedAt: day(13) });
  await owner.push([late]).expect(200);
  expect((await partner.page({ since: cursor, head })).records).toEqual([late]);
});

it('gives an idle poll nothing new, and takes blank parameters as absent', async () => {
  const owner = await ownerOn(server);
  await owner.push([envelope()]).expect(200);
  const page = { ...(await owner.page()), serverTime: expect.any(String) };
  expect(await owner.page({ since: page.cursor, head: page.head })).toEqual({ ...page, records: [] });
  expect(await owner.page({ since: '', head: '' })).toEqual(page);
});

it('reports the current time as serverTime', async () => {
  const owner = await ownerOn(server);
  const requestTime = Date.now();
  const serverTime = Date.parse((await owner.page()).serverTime);
  expect(serverTime).toBeGreaterThanOrEqual(requestTime);
  expect(serverTime).toBeLessThanOrEqual(Date.now());
});

it('bounds a page in records', async () => {
  const owner = await ownerOn(server);
  const batches = [500, 500, 500, 500, 1].map((count) => several(count, () => envelope()));
  for (const batch of batches) await owner.push(batch).expect(200);

  const pages = await allPages(owner);
  expect(pages.map(({ length }) => length)).toEqual([1000, 1000, 1]);
  expect(pages.flat()).toEqual(batches.flat());
});

it('bounds a page in bytes', async () => {
  const owner = await ownerOn(server);
  const records = several(17, () => envelope({ sealed: sealedOf(LIMITS.sealedRecordBytes) }));
  for (const record of records) await owner.push([record]).expect(200);

  const pages = await allPages(owner);
  expect(pages.map(({ length }) => length)).toEqual([8, 8, 1]);
  expect(pages.flat()).toEqual(records);
});

describe('a first pull with more than a page of tombstones', () => {
  const DERIVED_ID = '00000000-0000-5000-8000-000000000000';

  async function createHousehold() {
    const owner = await ownerOn(server);
    const tombstones = several(LIMITS.recordsPerPage + 1, () => envelope({ deleted: true }));
    const liveRecords = several(LIMITS.recordsPerPage + 1, () => envelope());
    const derivedTombstone = envelope({ id: DERIVED_ID, deleted: true });
    const interleaved = [...tombstones.flatMap((record, index) => [record, liveRecords[index]]), derivedTombstone];
    while (interleaved.length > 0) await owner.push(interleaved.splice(0, LIMITS.recordsPerPush)).expect(200);
    return { owner, tombstones, liveRecords, derivedTombstone };
  }

  it('gives every record once, and the tombstones of random ids last', async () => {
    const { owner, tombstones, liveRecords, derivedTombstone } = await createHousehold();

    expect((await allPages(owner)).flat()).toEqual([...liveRecords, derivedTombstone, ...tombstones]);
  });

  it('marks only the last page before those tombstones', async () => {
    const { owner } = await createHousehold();

    const replies = await pullRemainingPages(owner);

    expect(replies.map((reply) => reply.onlyTombstonesRemain)).toEqual([undefined, true, undefined, undefined]);
  });

  it('does not defer the tombstone of a record that it has already given', async () => {
    const { owner, liveRecords } = await createHousehold();
    const { cursor } = await owner.page();
    const tombstone = envelope({ id: liveRecords[0].id, deleted: true });
    await owner.push([tombstone]).expect(200);

    expect((await owner.page({ since: cursor })).records).toContainEqual(tombstone);
  });

  it('ends with what was pushed after the marked page', async () => {
    const { owner, tombstones } = await createHousehold();
    const { cursor } = await owner.page({ since: (await owner.page()).cursor });
    const record = envelope();
    await owner.push([record]).expect(200);

    const replies = await pullRemainingPages(owner, cursor);

    expect(replies.flatMap(({ records }) => records)).toEqual([...tombstones, record]);
  });

  it.each(['0:5', '0:0:5'])('gets "restored" for the cursor %s from the future', async (since) => {
    await (await ownerOn(server)).pull({ since }).expect(error('restored'));
  });
});

describe('head', () => {
  it('changes with every change of records, files or roster, and all earlier ones stay known', async () => {
    const { owner, partner } = await coupleOn(server);
    const heads = [(await owner.page()).head];
    for (const change of [
      partner.push([envelope()]),
      partner.upload(randomUUID(), randomUUID()),
      partner.leave(),
      owner.invite(),
      owner.call('delete', '/invites'),
    ]) {
      await change;
      heads.push((await owner.page()).head);
    }
    expect(new Set(heads).size).toBe(6);
    for (const head of heads) await owner.pull({ head }).expect(200);
  });

  it('gets "restored" when the household has no such commit, and nothing is written', async () => {
    const [owner, neighbour] = [await ownerOn(server), await ownerOn(server)];
    for (const head of [randomUUID(), (await neighbour.page()).head, 'anything else']) {
      await owner.pull({ head }).expect(error('restored'));
      await owner.push([envelope()], head).expect(error('restored'));
    }
    expect((await owner.page()).records).toEqual([]);
  });

  it('is not needed to notice a cursor from the future', async () => {
    await (await ownerOn(server)).pull({ since: '5' }).expect(error('restored'));
  });
});
