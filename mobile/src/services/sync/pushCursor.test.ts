import { pairedPhones } from '@twofold/dev/testing/pairedPhones';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { defineKind } from '../store/kind';

const itemKind = defineKind({ name: 'item', version: 1, schema: z.object({ text: z.string() }) });

async function openSyncedPhones() {
  const { server, phones } = await pairedPhones([itemKind]);
  const [ada, ben] = await Promise.all(phones.map(async (phone) => ({ ...phone, ...(await phone.launch()) })));
  await Promise.all([ada.syncer.sync(), ben.syncer.sync()]);
  return { server, ada, ben };
}

async function pushItem(phone, text) {
  const id = phone.records.create(itemKind, { text });
  await phone.syncer.push();
  return id;
}

it('does not download the records that it pushed', async () => {
  const { ada } = await openSyncedPhones();
  await pushItem(ada, 'Milk');
  await pushItem(ada, 'Eggs');
  await ada.syncer.sync();
  expect(ada.syncer.status.getState()).toMatchObject({ unsent: 0, received: 0 });
});

it("pulls a partner's commit that preceded its own push", async () => {
  const { ada, ben } = await openSyncedPhones();
  const id = await pushItem(ben, 'Eggs');
  await pushItem(ada, 'Milk');
  await pushItem(ada, 'Bread');
  await ada.syncer.sync();
  expect(ada.records.get(itemKind, id)).toMatchObject({ text: 'Eggs' });
});

it('pulls its own record after a relaunch if the record was pushed but never stored', async () => {
  const { ada } = await openSyncedPhones();
  ada.ports.storage.beforeWrite = (key) => {
    if (key.startsWith('records/')) throw new Error('Storage is full');
  };
  const id = await pushItem(ada, 'Milk');
  ada.ports.storage.beforeWrite = () => undefined;
  const relaunched = await ada.launch();
  await relaunched.syncer.sync();
  expect(relaunched.records.get(itemKind, id)).toMatchObject({ text: 'Milk' });
});

it('discards a damaged envelope once its own edit has replaced that record', async () => {
  const { server, ada, ben } = await openSyncedPhones();
  const id = await pushItem(ben, 'Eggs');
  const [household] = server.database.households.values();
  household.records.get(id).envelope.sealed = 'AAAA';
  await ada.syncer.sync();
  expect(ada.syncer.status.getState().unreadable).toBe(1);

  ada.ports.clock.advance(1000);
  ada.records.put(itemKind, id, { text: 'Duck eggs' });
  await ada.syncer.sync();
  expect(ada.syncer.status.getState().unreadable).toBe(0);
});
