import { pairedPhones } from '@twofold/dev/testing/pairedPhones';
import { LIMITS } from '@twofold/protocol';
import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { defineKind } from '../store/kind';

const schema = z.object({ text: z.string(), quantity: z.int().default(0), checked: z.boolean().default(false) });
const itemKind = defineKind({ name: 'item', version: 1, schema });
const secretKind = defineKind({ name: 'secret', version: 1, schema, isPrivate: true });

async function sharing(...texts) {
  const { server, phones } = await pairedPhones([itemKind, secretKind]);
  const [ada, ben] = await Promise.all(phones.map(async (phone) => ({ ...phone, ...(await phone.launch()) })));
  const ids = ada.records.batch(() => texts.map((text) => ada.records.create(itemKind, { text })));
  await syncInTurn(ada, ben);
  const [household] = server.database.households.values();
  return { server, household, ada, ben, ids };
}

async function syncInTurn(...homes) {
  for (const home of homes) expect(await home.syncer.sync()).toBe('synced');
}

const textsOn = (home) =>
  home.records
    .all(itemKind)
    .map(({ text }) => text)
    .sort();
const statusOf = (home) => home.syncer.status.getState();

describe('faults known from similar apps', () => {
  it('keeps three ticks ticked throughout when a poll from before them answers late', async () => {
    const { ada, ben, ids } = await sharing('Milk', 'Eggs', 'Bread');
    for (const id of ids) ben.records.update(itemKind, id, { quantity: 2 });
    await syncInTurn(ben);
    const tickedCounts = [];
    const { pull } = ada.backend;
    vi.spyOn(ada.backend, 'pull').mockImplementationOnce(async (query) => {
      const stale = await pull(query);
      expect(stale.records).toHaveLength(3);
      ada.ports.clock.advance(1000);
      ada.records.subscribe(itemKind, () =>
        tickedCounts.push(ada.records.all(itemKind).filter((item) => item.checked).length),
      );
      for (const id of ids) ada.records.update(itemKind, id, { checked: true });
      return stale;
    });
    await syncInTurn(ada, ada, ben);
    expect(tickedCounts).toEqual([1, 2, 3]);
    expect(ben.records.all(itemKind).map((item) => item.checked)).toEqual([true, true, true]);
  });

  it('keeps Bread cleared across a kill, although the partner ticked it later', async () => {
    const { ada, ben, ids } = await sharing('Bread');
    ada.ports.network.setConnected(false);
    ada.records.update(itemKind, ids[0], { checked: true });
    ada.records.remove(itemKind, ids[0]);
    expect(await ada.syncer.sync()).toBe('offline');
    ben.ports.clock.advance(60_000);
    ben.records.update(itemKind, ids[0], { checked: true });
    const reopened = await ada.launch();
    ada.ports.network.setConnected(true);
    await syncInTurn(ben, reopened, ben);
    expect([textsOn(reopened), textsOn(ben)]).toEqual([[], []]);
  });

  it('lets the partner correct an edit from a clock that is a year ahead', async () => {
    const { ada, ben, ids } = await sharing('Milk');
    ada.ports.clock.set('2028-03-10T09:00:00Z');
    ada.records.update(itemKind, ids[0], { quantity: 1 });
    await syncInTurn(ada, ben);
    ben.records.update(itemKind, ids[0], { quantity: 2 });
    await syncInTurn(ben, ada);
    expect([ada, ben].map((home) => home.records.get(itemKind, ids[0]).quantity)).toEqual([2, 2]);
  });
});

describe('pushing', () => {
  it('splits a long queue by count and by bytes', async () => {
    const { ada, ben } = await sharing();
    const push = vi.spyOn(ada.backend, 'push');
    const texts = [...Array(30).fill('x'.repeat(100_000)), ...Array(1200).fill('Milk')];
    ada.records.batch(() => texts.forEach((text) => ada.records.create(itemKind, { text })));
    await syncInTurn(ada, ben);
    expect(textsOn(ben)).toHaveLength(1230);
    expect(Math.max(...push.mock.calls.map(([body]) => JSON.stringify(body).length))).toBeLessThan(LIMITS.pushBytes);
  });

  it('sends tombstones through a full quota, and the rest once they have made room', async () => {
    const { server, household, ada, ben, ids } = await sharing('x'.repeat(5000));
    server.quotas.recordQuotaBytes = household.recordBytes;
    ada.records.create(itemKind, { text: 'Milk' });
    await syncInTurn(ada);
    expect(statusOf(ada)).toMatchObject({ isStorageFull: true, unsent: 1 });
    ada.records.remove(itemKind, ids[0]);
    await syncInTurn(ada, ben);
    expect(statusOf(ada)).toMatchObject({ isStorageFull: false, unsent: 0 });
    expect(textsOn(ben)).toEqual(['Milk']);
  });

  it('keeps a private record from the partner, and flags a refused one without holding up the rest', async () => {
    const { ada, ben } = await sharing();
    const id = ada.records.create(secretKind, { text: 'Mine' });
    await syncInTurn(ada, ben);
    expect(ben.records.all(secretKind)).toEqual([]);
    ben.records.put(secretKind, id, { text: 'Not mine' });
    ben.records.create(itemKind, { text: 'Milk' });
    await syncInTurn(ben, ada);
    expect(statusOf(ben)).toMatchObject({ refused: 1, unsent: 1 });
    expect(textsOn(ada)).toEqual(['Milk']);
  });
});

describe('an envelope that was changed on the server', () => {
  it.each([
    ['a forged tombstone', () => ({ deleted: true })],
    ['a new date', () => ({ updatedAt: '2030-01-01T00:00:00.000Z' })],
    ["another record's contents", (other) => ({ sealed: other.sealed })],
  ])('replaces nothing and blocks nothing: %s', async (_, change) => {
    const { household, ada, ben, ids } = await sharing('Milk', 'Eggs');
    ada.records.update(itemKind, ids[0], { text: 'Oat milk' });
    ada.records.update(itemKind, ids[1], { text: 'Duck eggs' });
    await syncInTurn(ada);
    const [damaged, other] = ids.map((id) => household.records.get(id).envelope);
    Object.assign(damaged, change(other));
    await syncInTurn(ben);
    const reopened = await ben.launch();
    expect(textsOn(reopened)).toEqual(['Duck eggs', 'Milk']);
    expect(statusOf(reopened).unreadable).toBe(1);

    ada.records.update(itemKind, ids[0], { quantity: 1 });
    household.records.delete(ids[0]);
    await syncInTurn(ada, reopened);
    expect(statusOf(reopened).unreadable).toBe(0);
  });
});

describe('pulling', () => {
  it('writes nothing and announces nothing when there is no news', async () => {
    const { ben } = await sharing('Milk');
    const [write, listener] = [vi.spyOn(ben.ports.storage, 'write'), vi.fn()];
    const { roster } = statusOf(ben);
    ben.replica.onChange(listener);
    ben.ports.clock.advance(5000);
    await syncInTurn(ben);
    expect(write).not.toHaveBeenCalled();
    expect(listener).not.toHaveBeenCalled();
    expect(statusOf(ben).roster).toBe(roster);
  });

  it('notices a restore although a late frame named an older commit than its own push', async () => {
    const { server, ada, ben } = await sharing();
    const frames = [];
    ada.backend.listen({ onFrame: (frame) => frames.push(frame), onClose: vi.fn() });
    ben.records.create(itemKind, { text: 'Eggs' });
    await syncInTurn(ben);
    const backup = server.backUp();
    ada.records.create(itemKind, { text: 'Milk' });
    await ada.syncer.push();
    await ada.syncer.takeFrame(frames[1]);
    server.restore(backup);
    await syncInTurn(ada, ben);
    expect(textsOn(ben)).toEqual(['Eggs', 'Milk']);
  });

  it('skips nothing when a frame from before a restore arrives after it', async () => {
    const { server, ada, ben } = await sharing();
    const [frames, backup] = [[], server.backUp()];
    ben.backend.listen({ onFrame: (frame) => frames.push(frame), onClose: vi.fn() });
    const id = ada.records.create(itemKind, { text: 'Milk' });
    await syncInTurn(ada);
    server.restore(backup);
    ada.records.remove(itemKind, id);
    await syncInTurn(ada);
    ben.records.create(itemKind, { text: 'Eggs' });
    await ben.syncer.push();
    await ben.syncer.takeFrame(frames[1]);
    await syncInTurn(ben);
    expect(textsOn(ben)).toEqual(['Eggs']);
  });
});
