import { pairedPhones } from '@twofold/dev/testing/pairedPhones';
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import { defineKind } from '../store/kind';
import { backoffDelay } from './backoff';

const itemKind = defineKind({ name: 'item', version: 1, schema: z.object({ text: z.string() }) });

// Real sealing ends on another thread, which fake timers cannot wait for.
const unsealed = { seal: async (bytes) => bytes, openBase64: async (text) => Buffer.from(text, 'base64') };
const pass = (milliseconds) => vi.advanceTimersByTimeAsync(milliseconds);

async function livePhones() {
  const { phones } = await pairedPhones([itemKind]);
  const live = [];
  for (const phone of phones) {
    phone.ports.cryptography = { ...phone.ports.cryptography, cipherFor: async () => unsealed };
    const home = await phone.launch();
    home.keepInSync();
    onTestFinished(() => home.close());
    await pass(0);
    live.push({ ...phone, ...home, pull: vi.spyOn(phone.backend, 'pull') });
  }
  return live;
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('gets an edit to the partner at once, with no pull on either phone', async () => {
  const [ada, ben] = await livePhones();
  ada.records.create(itemKind, { text: 'Milk' });
  await pass(0);
  expect(ben.records.all(itemKind)).toMatchObject([{ text: 'Milk' }]);
  expect([ada.pull.mock.calls, ben.pull.mock.calls]).toEqual([[], []]);
});

it('pushes an edit only once the phone is idle', async () => {
  const [ada, ben] = await livePhones();
  const endBusyPeriod = ada.ports.scheduler.startBusyPeriod();
  ada.records.create(itemKind, { text: 'Milk' });
  await pass(0);
  expect(ben.records.all(itemKind)).toEqual([]);
  endBusyPeriod();
  await pass(0);
  expect(ben.records.all(itemKind)).toHaveLength(1);
});

it('saves an edit on entering the background, without waiting until the phone is idle', async () => {
  const [ada] = await livePhones();
  ada.ports.scheduler.startBusyPeriod();
  ada.records.create(itemKind, { text: 'Milk' });
  ada.ports.lifecycle.set('background');
  await pass(0);
  expect(await ada.ports.storage.read('records/v2/item/0')).toContain('Milk');
});

it('polls every five seconds while open, not in the background, and at once on return', async () => {
  const [ada] = await livePhones();
  await pass(15_000);
  expect(ada.pull).toHaveBeenCalledTimes(3);
  ada.ports.lifecycle.set('background');
  await pass(60_000);
  ada.ports.lifecycle.set('active');
  await pass(0);
  expect(ada.pull).toHaveBeenCalledTimes(4);
});

it('does without the socket', async () => {
  const [ada, ben] = await livePhones();
  ben.ports.faults.set({ only: ['listen'], error: 'unreachable' });
  ada.records.create(itemKind, { text: 'Milk' });
  await pass(5000);
  expect(ben.records.all(itemKind)).toHaveLength(1);
});

it('backs off while offline and sends at once on reconnect', async () => {
  const [ada, ben] = await livePhones();
  ada.ports.network.setConnected(false);
  await pass(300_000);
  expect(ada.pull.mock.calls.length).toBeLessThan(27);
  ada.records.create(itemKind, { text: 'Bread' });
  await pass(0);
  expect(ada.syncer.status.getState()).toMatchObject({ outcome: 'offline', unsent: 1 });
  ada.ports.network.setConnected(true);
  await pass(0);
  expect(ben.records.all(itemKind)).toMatchObject([{ text: 'Bread' }]);
});

it('doubles the wait up to half a minute, and jitters it by up to half', () => {
  expect([1, 2, 3, 6, 2000].map((failures) => backoffDelay(failures, 1))).toEqual([1000, 2000, 4000, 30_000, 30_000]);
  expect(backoffDelay(3, 0)).toBe(2000);
});
