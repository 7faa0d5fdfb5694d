import { beats, LIMITS } from '@twofold/protocol';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { coupleOn, day, envelope, ownerOn, sealedOf, several } from './support/phone';
import { useServer } from './support/server';

const server = useServer();

it('hands the partner every envelope exactly as it was sent', async () => {
  const { owner, partner } = await coupleOn(server);
  const records = [
    envelope({ updatedAt: '0000-01-01T00:00:00.000Z', sealed: sealedOf(1) }),
    envelope({ updatedAt: '1970-01-01T00:00:00.000Z', deleted: true }),
    envelope({ updatedAt: '9999-12-31T23:59:59.999Z', sealed: sealedOf(LIMITS.sealedRecordBytes) }),
  ];
  const { body } = await owner.push(records).expect(200);
  const page = await partner.page();
  expect(page.records).toEqual(records);
  expect(body).toEqual({ superseded: [], refused: [], head: page.head });
});

it('picks the same winner as the phones, and returns it to the loser', async () => {
  const owner = await ownerOn(server);
  const version = fc.record({ deleted: fc.boolean(), updatedAt: fc.constantFrom(day(9), day(10)), rev: fc.uuid() });
  const pairs = fc.sample(fc.tuple(version, version), { seed: 1, numRuns: 200 }).map(([first, second]) => {
    const holder = envelope(first);
    return { holder, challenger: envelope({ ...second, id: holder.id }) };
  });
  const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

  await owner.push(pairs.map(({ holder }) => holder)).expect(200);
  const { body } = await owner.push(pairs.map(({ challenger }) => challenger)).expect(200);

  const winners = pairs.map(({ holder, challenger }) => (beats(challenger, holder) ? challenger : holder));
  const unbeaten = pairs.filter(({ holder, challenger }) => beats(holder, challenger)).map(({ holder }) => holder);
  expect(byId((await owner.page()).records)).toEqual(byId(winners));
  expect(byId(body.superseded)).toEqual(byId(unbeaten));
});

it('makes no commit of a repeated or an empty push', async () => {
  const [owner, record] = [await ownerOn(server), envelope()];
  const { body } = await owner.push([record]).expect(200);
  await owner.push([record]).expect(200, body);
  await owner.push([]).expect(200, body);
});

it('takes the best version of a record that comes more than once', async () => {
  const [owner, id] = [await ownerOn(server), randomUUID()];
  const versions = [2, 3, 1].map((number) => envelope({ id, updatedAt: day(number) }));
  await owner.push(versions).expect(200);
  expect((await owner.page()).records).toEqual([versions[1]]);
});

it('refuses an oversized record and takes the rest', async () => {
  const owner = await ownerOn(server);
  const [large, small] = [envelope({ sealed: sealedOf(LIMITS.sealedRecordBytes + 1) }), envelope()];
  const { body } = await owner.push([large, small]).expect(200);
  expect(body.refused).toEqual([{ id: large.id, code: 'too_large' }]);
  expect((await owner.page()).records).toEqual([small]);
});

it('returns no more than a page of winners', async () => {
  const owner = await ownerOn(server);
  const winners = several(10, () => envelope({ updatedAt: day(2), sealed: sealedOf(LIMITS.sealedRecordBytes) }));
  for (const winner of winners) await owner.push([winner]).expect(200);
  const { body } = await owner.push(winners.map(({ id }) => envelope({ id }))).expect(200);
  expect(body.superseded).toHaveLength(LIMITS.pageBytes / LIMITS.sealedRecordBytes);
});

it('keeps households apart, even where they use the same id', async () => {
  const [one, other, id] = [await ownerOn(server), await ownerOn(server), randomUUID()];
  const [ours, theirs] = [envelope({ id }), envelope({ id, deleted: true })];
  await one.push([ours]).expect(200);
  await other.push([theirs]).expect(200);
  expect((await one.page()).records).toEqual([ours]);
  expect((await other.page()).records).toEqual([theirs]);
});

describe('a private record', () => {
  it('is neither seen nor changed by the partner', async () => {
    const { owner, partner } = await coupleOn(server);
    const layout = envelope({ privateTo: owner.memberId, updatedAt: day(2) });
    const { head } = (await owner.push([layout]).expect(200)).body;

    for (const privateTo of [null, owner.memberId, partner.memberId]) {
      for (const updatedAt of [day(1), day(3)]) {
        await partner
          .push([envelope({ id: layout.id, privateTo, updatedAt })])
          .expect(200, { superseded: [], refused: [{ id: layout.id, code: 'forbidden' }], head });
      }
    }
    expect((await partner.page()).records).toEqual([]);
    expect((await owner.page()).records).toEqual([layout]);
  });

  it("cannot be made of a shared one, or in the partner's name", async () => {
    const { owner, partner } = await coupleOn(server);
    const shared = envelope();
    await owner.push([shared]).expect(200);

    const attempts = [
      envelope({ id: shared.id, updatedAt: day(2), privateTo: owner.memberId }),
      envelope({ privateTo: partner.memberId }),
    ];
    const { body } = await owner.push(attempts).expect(200);
    expect(body.refused).toEqual(attempts.map(({ id }) => ({ id, code: 'forbidden' })));
    expect((await partner.page()).records).toEqual([shared]);
  });
});
