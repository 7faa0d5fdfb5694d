import { Unreachable } from '@twofold/mobile/src/services/ports/backend';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { pairedPhones } from '../../testing/pairedPhones';

const record = {
  id: 'a',
  updatedAt: '2027-03-01T10:00:00.000Z',
  rev: 'a',
  deleted: false,
  privateTo: null,
  sealed: 'AAAA',
};

let server, ada, ben;

beforeEach(async () => {
  vi.useFakeTimers();
  ({
    server,
    phones: [ada, ben],
  } = await pairedPhones([]));
});
afterEach(() => void vi.useRealTimers());

it('fails the chosen calls of one phone', async () => {
  ada.ports.faults.set({ only: ['pull'], error: 'restored' });
  await expect(ada.backend.pull({})).rejects.toMatchObject({ code: 'restored' });
  await ada.backend.push({ records: [record] });
  expect((await ben.backend.pull({})).records).toEqual([record]);
});

it('acts on a call whose reply it loses', async () => {
  ada.ports.faults.set({ losesReplies: true });
  await expect(ada.backend.push({ records: [record] })).rejects.toThrow(Unreachable);
  expect((await ben.backend.pull({})).records).toEqual([record]);
});

it.each([
  ['delayMs', [record]],
  ['replyDelayMs', []],
])('holds a call up by %s', async (delay, records) => {
  ada.ports.faults.set({ [delay]: 1000 });
  const pull = ada.backend.pull({});
  await vi.advanceTimersByTimeAsync(999);
  await ben.backend.push({ records: [record] });
  await vi.advanceTimersByTimeAsync(1);
  expect((await pull).records).toEqual(records);
});

it('answers no phone while it is silent', async () => {
  server.faults.set({ isSilent: true });
  const ended = vi.fn();
  for (const { backend } of [ada, ben]) backend.pull({}).then(ended, ended);
  await vi.advanceTimersByTimeAsync(3_600_000);
  expect(ended).not.toHaveBeenCalled();

  server.faults.clear();
  await vi.advanceTimersByTimeAsync(0);
  expect(ended.mock.calls).toEqual([[expect.any(Unreachable)], [expect.any(Unreachable)]]);
});
