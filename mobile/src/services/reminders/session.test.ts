import { beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { MemoryServer } from '../../../../dev/stand-ins/memoryBackend';
import { SessionPhone } from '../../../../dev/testing/sessionPhone';
import { DAY_MS } from '../../utils/dates';
import { Session } from '../session/session';
import { defineKind } from '../store/kind';

const itemKind = defineKind({ name: 'item', version: 1, schema: z.object({ day: z.int(), done: z.boolean() }) });

const itemsModule = {
  kinds: [itemKind],
  getReminders: ({ records, now }) =>
    records
      .all(itemKind)
      .filter(({ done }) => !done)
      .map(({ day }) => ({ key: String(day), triggerAt: now + day * DAY_MS })),
};

let owner, partner;

function createPhone(server) {
  const phone = new SessionPhone(server);
  phone.session = new Session(phone.ports, [itemsModule]);
  return phone;
}

const createRange = (first, length) => Array.from({ length }, (_, index) => first + index);
const createItem = (phone, day) => phone.home.records.create(itemKind, { day, done: false });
const getScheduledDays = (phone) => [...phone.ports.notifications.scheduled.keys()].map(Number).sort((a, b) => a - b);

async function syncPhones(...phones) {
  for (const { session } of phones) await session.syncOnce();
}

beforeEach(async () => {
  const server = new MemoryServer();
  owner = await createPhone(server).create();
  partner = await createPhone(server).join(await owner.invite());
});

test('an offline edit schedules its reminder', async () => {
  owner.ports.network.setConnected(false);

  createItem(owner, 1);

  await vi.waitFor(() => expect(getScheduledDays(owner)).toEqual([1]));
});

test("syncOnce schedules the partner's reminder before it resolves", async () => {
  createItem(partner, 1);

  await syncPhones(partner, owner);

  expect(getScheduledDays(owner)).toEqual([1]);
});

test('of 100 future reminders, the soonest 60 are pending, without the one that the partner completed', async () => {
  const [firstId] = createRange(1, 100).map((day) => createItem(owner, day));
  await syncPhones(owner, partner);

  partner.home.records.update(itemKind, firstId, { done: true });
  await syncPhones(partner, owner);

  expect(getScheduledDays(owner)).toEqual(createRange(2, 60));
});

test("the wipe after removal clears the partner's reminders", async () => {
  createItem(partner, 1);
  await syncPhones(partner, owner);

  await owner.session.stopSharing();
  await syncPhones(partner);

  expect(getScheduledDays(partner)).toEqual([]);
});
