import { pairedPhones } from '@twofold/dev/testing/pairedPhones';
import { LIMITS } from '@twofold/protocol';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import { Unreachable } from '../ports/backend';
import { defineKind } from '../store/kind';

const itemKind = defineKind({ name: 'item', version: 1, schema: z.object({ text: z.string() }) });
const ITEM_COUNT = LIMITS.recordsPerPage + 1;

let phone, home;

beforeEach(async () => {
  const { phones } = await pairedPhones([itemKind]);
  const { records, syncer } = await phones[0].launch();
  records.batch(() => {
    for (let index = 0; index < ITEM_COUNT; index++) records.create(itemKind, { text: `Item ${index}` });
  });
  await syncer.push();
  phone = phones[1];
  home = await phone.launch();
});

function failSecondPull() {
  const pull = phone.backend.pull.bind(phone.backend);
  // Not a spy, which would handle the rejection itself.
  phone.backend.pull = (query) => (query.since ? Promise.reject(new Unreachable()) : pull(query));
}

function failPageWrites() {
  phone.ports.storage.beforeWrite = (key) => {
    if (key.startsWith('records/')) throw new Error('Storage is full');
  };
}

it('requests the second page before the first is stored', async () => {
  const pull = vi.spyOn(phone.backend, 'pull');
  let pullCountAtFirstWrite;
  phone.ports.storage.beforeWrite = () => (pullCountAtFirstWrite ??= pull.mock.calls.length);

  await home.syncer.sync();

  expect(pullCountAtFirstWrite).toBe(2);
});

it('requests the second page before the first is decrypted', async () => {
  const pull = vi.spyOn(phone.backend, 'pull');
  const decrypt = vi.spyOn(crypto.subtle, 'decrypt');
  onTestFinished(() => decrypt.mockRestore());

  await home.syncer.sync();

  expect(pull.mock.invocationCallOrder[1]).toBeLessThan(decrypt.mock.invocationCallOrder[0]);
});

it('downloads each record once', async () => {
  await home.syncer.sync();

  expect(home.syncer.status.getState().received).toBe(ITEM_COUNT);
});

it('pulls a page again after a relaunch if storing it failed', async () => {
  failPageWrites();
  await home.syncer.sync();
  phone.ports.storage.beforeWrite = () => undefined;

  const relaunched = await phone.launch();
  await relaunched.syncer.sync();

  expect(relaunched.records.all(itemKind)).toHaveLength(ITEM_COUNT);
});

it('stores the first page although the request for the second fails', async () => {
  failSecondPull();

  expect(await home.syncer.sync()).toBe('offline');
  expect((await phone.launch()).records.all(itemKind)).toHaveLength(LIMITS.recordsPerPage);
});

it('reports the storage failure if the request for the next page also fails', async () => {
  failSecondPull();
  failPageWrites();

  expect(await home.syncer.sync()).toBe('cannotSave');
});

describe('if the first page says that only tombstones remain', () => {
  const getReceivedCount = () => home.syncer.status.getState().received;

  beforeEach(() => {
    const pull = phone.backend.pull.bind(phone.backend);
    phone.backend.pull = async (query) => ({ ...(await pull(query)), onlyTombstonesRemain: !query.since });
  });

  it('ends the first sync there', async () => {
    await home.syncer.sync();

    expect(home.syncer.status.getState()).toMatchObject({
      received: LIMITS.recordsPerPage,
      syncedAt: expect.any(Number),
    });
  });

  it('pulls the rest with the next sync, also after a relaunch', async () => {
    await home.syncer.sync();
    home = await phone.launch();

    await home.syncer.sync();

    expect(getReceivedCount()).toBe(1);
  });

  it("does not pull the rest for the socket's greeting", async () => {
    await home.syncer.sync();
    const greeting = await new Promise((resolve) => phone.backend.listen({ onFrame: resolve, onClose: vi.fn() }));

    await home.syncer.takeFrame(greeting);

    expect(getReceivedCount()).toBe(LIMITS.recordsPerPage);
  });
});
