import { expenseKind } from '@twofold/mobile/src/screens/budget/kinds';
import { listItemKind } from '@twofold/mobile/src/screens/lists/kinds';
import { recipeKind } from '@twofold/mobile/src/screens/meals/kinds';
import type { Records } from '@twofold/mobile/src/services/store/records';
import { LIMITS } from '@twofold/protocol';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createCouple, createOwner, createPhone, expectConvergence, type TestPhone, useServer } from './support';
import { enforceAndroidLimits } from './support/androidLimits';

const KINDS = [listItemKind, expenseKind, recipeKind];
const RECORD_COUNTS = { listItem: 15_000, expense: 5000, recipe: 500 };
const MAX_BYTES_PER_EDIT = 64 * 1024;

const server = useServer();

function createRecords(records: Records) {
  const [listId, categoryId, paidBy] = [randomUUID(), randomUUID(), records.memberId];
  const ingredients = Array(15).fill('250 g crème fraîche, at room temperature');
  const steps = Array(10).fill('Simmer over a low heat for ten minutes, stirring so that nothing sticks. '.repeat(3));
  records.batch(() => {
    for (let index = 0; index < RECORD_COUNTS.listItem; index++) {
      records.create(listItemKind, { listId, text: `Äpfel 🍎 ${index}`, quantity: '2 kg', order: index });
    }
    for (let index = 0; index < RECORD_COUNTS.expense; index++) {
      records.create(expenseKind, { amountMinor: index + 1, date: '2027-03-10', categoryId, paidBy, merchant: 'Café' });
    }
    for (let index = 0; index < RECORD_COUNTS.recipe; index++) {
      const title = `Recipe ${index}`;
      records.create(recipeKind, { title, ingredients, steps, servings: 2, sourceUrl: null, imageRef: null });
    }
  });
}

function countRecords({ home }: TestPhone) {
  return Object.fromEntries(KINDS.map((kind) => [kind.name, home.records.all(kind).length]));
}

it("syncs and stores 20,500 records within Android's limits", async () => {
  const { owner, partner } = await createCouple(server, [{ kinds: KINDS }]);
  for (const phone of [owner, partner]) enforceAndroidLimits(phone.ports.storage);

  createRecords(owner.home.records);

  await expectConvergence(server, [owner, partner], {});
  for (const phone of [owner, partner]) {
    await phone.disconnect();
    expect(countRecords(await phone.launch())).toEqual(RECORD_COUNTS);
  }
});

it('writes a bounded amount for one edit among 20,500 records', async () => {
  const owner = await createOwner(server, [{ kinds: KINDS }]);
  const { records, replica } = owner.home;
  const usage = enforceAndroidLimits(owner.ports.storage);
  await owner.disconnect();
  createRecords(records);
  await replica.save();
  usage.writtenBytes = 0;

  records.update(listItemKind, records.all(listItemKind)[7000].id, { checked: true });
  await replica.save();

  expect(usage.writtenBytes).toBeGreaterThan(0);
  expect(usage.writtenBytes).toBeLessThan(MAX_BYTES_PER_EDIT);
});

describe('joining a household with many tombstones', () => {
  const TOMBSTONE_COUNT = LIMITS.recordsPerPage + 1;

  const countTombstones = ({ home }: TestPhone) => home.replica.listEdits().filter(({ deleted }) => deleted).length;

  async function joinHousehold() {
    const owner = await createOwner(server, [{ kinds: KINDS }]);
    const { records } = owner.home;
    records.batch(() => {
      for (let index = 0; index < TOMBSTONE_COUNT; index++) records.remove(listItemKind, randomUUID());
      records.create(listItemKind, { listId: randomUUID(), text: 'Milk', order: 0 });
    });
    const partner = await createPhone(server, owner.modules);
    const opening = new Promise((resolve) => {
      partner.session.state.subscribe(({ stage }) => {
        if (stage === 'open') resolve({ ...countRecords(partner), tombstones: countTombstones(partner) });
      });
    });
    await partner.join(await owner.invite());
    return { partner, countsAtOpening: await opening };
  }

  it('opens with the live records, before the tombstones', async () => {
    const { countsAtOpening } = await joinHousehold();

    expect(countsAtOpening).toMatchObject({ listItem: 1, tombstones: 0 });
  });

  it('stores every tombstone with the next sync', async () => {
    const { partner } = await joinHousehold();

    await partner.session.syncOnce();

    expect(countTombstones(partner)).toBe(TOMBSTONE_COUNT);
  });
});
