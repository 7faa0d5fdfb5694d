import { LIMITS } from '@twofold/protocol';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { edited, envelope, outcomeOf, sealedOf } from './fixtures';
import { servers } from './servers';

const many = (length, bytes = 40) => Array.from({ length }, () => envelope({ sealed: sealedOf(bytes) }));
const largest = (length) => many(length, LIMITS.sealedRecordBytes);

async function pagesOf(phone) {
  const pages = [await phone.pull({})];
  while (pages.at(-1).more) pages.push(await phone.pull({ since: pages.at(-1).cursor, head: pages.at(-1).head }));
  return pages.map(({ records }) => records);
}

describe.each(servers)('$name', ({ single, couple }) => {
  it('hands records on in the order of commits, not of dates, and to no other household', async () => {
    const { owner, partner } = await couple();
    const [today, lastWeek] = [envelope(), envelope({ updatedAt: '2027-02-22T10:00:00.000Z' })];
    await owner.push({ records: [today] });
    const first = await partner.pull({});
    await owner.push({ records: [lastWeek] });
    const second = await partner.pull({ since: first.cursor, head: first.head });

    expect([first.records, second.records]).toEqual([[today], [lastWeek]]);
    expect(await partner.pull({ since: second.cursor, head: second.head })).toEqual({
      ...second,
      records: [],
      serverTime: expect.any(String),
    });
    expect(await pagesOf((await single()).owner)).toEqual([[]]);
  });

  it.each([
    ['a tombstone over a later edit', { deleted: true }, { updatedAt: '2028-01-01T00:00:00.000Z' }],
    ['the later edit first', { updatedAt: '2027-03-01T10:00:00.001Z' }, {}],
    ['the greater rev first', { rev: `a${randomUUID().slice(1)}` }, { rev: `9${randomUUID().slice(1)}` }],
  ])('puts %s, whichever comes first', async (_, winning, losing) => {
    const id = randomUUID();
    const [winner, loser] = [envelope({ id, ...winning }), envelope({ id, ...losing })];
    const orders = [
      { pushes: [[loser], [winner]], superseded: [] },
      { pushes: [[winner], [loser]], superseded: [winner] },
      { pushes: [[winner, loser]], superseded: [] },
    ];
    for (const { pushes, superseded } of orders) {
      const { owner } = await single();
      let reply;
      for (const records of pushes) reply = await owner.push({ records });
      expect(reply).toMatchObject({ superseded, refused: [] });
      expect(await pagesOf(owner)).toEqual([[winner]]);
    }
  });

  it('starts a new head for a change, and none for a repeat', async () => {
    const { owner, householdId } = await single();
    const records = [envelope()];
    const atFirst = (await owner.pull({})).head;
    const reply = await owner.push({ records, head: atFirst });
    expect(await owner.push({ records, head: atFirst })).toEqual({ superseded: [], refused: [], head: reply.head });
    await owner.withdrawInvite();
    await owner.stopSharing(householdId);
    expect((await owner.pull({})).head).toBe(reply.head);
    await owner.createInvite(sealedOf(40));
    expect(new Set([atFirst, reply.head, (await owner.pull({})).head]).size).toBe(3);
  });

  it('takes a head that it does not know for a restore, and stores nothing', async () => {
    const { owner } = await single();
    const { head } = await (await single()).owner.pull({});
    expect(await outcomeOf(owner.pull({ head }))).toBe('restored');
    expect(await outcomeOf(owner.push({ records: [envelope()], head }))).toBe('restored');
    expect(await pagesOf(owner)).toEqual([[]]);
  });

  it('keeps a private record to its member, and erases it when they go', async () => {
    const { owner, partner, householdId } = await couple();
    const [layout, planted] = [envelope({ privateTo: partner.id }), envelope({ privateTo: partner.id })];
    await partner.push({ records: [layout] });
    const takenOver = edited(layout, { privateTo: null });
    for (const record of [takenOver, planted]) {
      expect(await owner.push({ records: [record] })).toMatchObject({
        superseded: [],
        refused: [{ id: record.id, code: 'forbidden' }],
      });
    }
    expect([await pagesOf(owner), await pagesOf(partner)]).toEqual([[[]], [[layout]]]);

    await partner.leave(householdId);
    expect((await owner.push({ records: [takenOver] })).refused).toEqual([]);
  });

  it('refuses an oversized record and takes the rest', async () => {
    const { owner } = await single();
    const [fits, over] = [...largest(1), ...many(1, LIMITS.sealedRecordBytes + 1)];
    expect((await owner.push({ records: [over, fits] })).refused).toEqual([{ id: over.id, code: 'too_large' }]);
    expect(await pagesOf(owner)).toEqual([[fits]]);
  });

  it('refuses a push of too many records or bytes', async () => {
    const { owner } = await single();
    expect(await outcomeOf(owner.push({ records: many(LIMITS.recordsPerPush + 1) }))).toBe('malformed');
    expect(await outcomeOf(owner.push({ records: largest(7) }))).toBe('too_large');
  });

  it.each([
    ['count', () => many(400), [1000, 200]],
    ['bytes', () => largest(4), [8, 4]],
  ])('bounds a page by %s', async (_, batch, lengths) => {
    const { owner } = await single();
    const batches = [batch(), batch(), batch()];
    for (const records of batches) await owner.push({ records });
    const pages = await pagesOf(owner);
    expect(pages.map(({ length }) => length)).toEqual(lengths);
    expect(pages.flat()).toEqual(batches.flat());
  });

  it('takes only what makes room once the quota is used up', async () => {
    const { owner } = await single();
    const batches = [largest(4), largest(4), largest(4), largest(4)];
    for (const records of batches) await owner.push({ records });
    const [[first, second]] = batches;

    expect(await outcomeOf(owner.push({ records: [envelope()] }))).toBe('storage_full');
    expect(await outcomeOf(owner.push({ records: [envelope({ deleted: true })] }))).toBe('ok');
    expect(await outcomeOf(owner.push({ records: [edited(first)] }))).toBe('ok');
    await owner.push({ records: [edited(second, { deleted: true, sealed: sealedOf(40) })] });
    expect(await outcomeOf(owner.push({ records: [envelope()] }))).toBe('ok');
  });

  it("refuses only the tombstones that grow the household once they exceed the quota's margin", async () => {
    const { owner } = await single();
    const batches = [largest(4), largest(4), largest(4), largest(4)];
    for (const records of batches) await owner.push({ records });
    const growing = largest(4).map((record) => ({ ...record, deleted: true }));
    const shrinking = edited(batches[0][0], { deleted: true, sealed: sealedOf(40) });

    const { refused } = await owner.push({ records: [...growing, shrinking] });

    expect(refused).toEqual(growing.map(({ id }) => ({ id, code: 'storage_full' })));
    expect(await outcomeOf(owner.push({ records: [envelope()] }))).toBe('ok');
  });
});
