import { MemoryServer } from '@twofold/dev/stand-ins/memoryBackend';
import { noteKind, SessionPhone } from '@twofold/dev/testing/sessionPhone';
import { beforeEach, expect, it, vi } from 'vitest';
import { holdsOnlyDefaults } from './contents';

const NOTE_PAGE_KEY = 'records/v2/note/0';
const FIRST_RECORD_PAGE_KEYS = ['records/v2/household/0', 'records/v2/member/0'];

let phone: SessionPhone;

const getUnreadableCount = () => phone.home.syncer.status.getState().unreadable;
const truncateText = (text) => text.slice(0, -10);

async function relaunchWithCorruptPages(keys, corruptText = truncateText) {
  const { values } = phone.ports.storage;
  await phone.home.close();
  for (const key of keys) values.set(key, corruptText(values.get(key)));
  await phone.launch();
}

beforeEach(async () => {
  phone = await new SessionPhone(new MemoryServer()).create();
  await phone.note('Milk');
});

it.each([
  ['truncated', truncateText],
  ['empty', () => ''],
  ['JSON without values', (text) => JSON.stringify({ ...JSON.parse(text), values: [] })],
])('restores the records of a page that is %s from the server', async (_, corruptText) => {
  await relaunchWithCorruptPages([NOTE_PAGE_KEY], corruptText);

  await phone.session.syncOnce();

  expect(phone.notes).toEqual(['Default', 'Milk']);
});

it('opens and saves edits while offline', async () => {
  phone.ports.network.setConnected(false);
  await relaunchWithCorruptPages([NOTE_PAGE_KEY]);

  await phone.note('Bread');

  expect((await phone.launch()).notes).toEqual(['Bread', 'Default']);
});

it('counts the page as unreadable until it is restored', async () => {
  await relaunchWithCorruptPages([NOTE_PAGE_KEY]);
  expect(getUnreadableCount()).toBe(1);

  await phone.session.syncOnce();

  expect(getUnreadableCount()).toBe(0);
});

it('still counts a page that held an unsent edit after the restore', async () => {
  phone.ports.network.setConnected(false);
  await phone.note('Bread');
  await relaunchWithCorruptPages([NOTE_PAGE_KEY]);

  phone.ports.network.setConnected(true);
  await phone.session.syncOnce();

  expect(getUnreadableCount()).toBe(1);
});

it('does not take the household for empty', async () => {
  phone.modules = [{ kinds: [noteKind] }];

  await relaunchWithCorruptPages([NOTE_PAGE_KEY]);

  expect(holdsOnlyDefaults(phone.home)).toBe(false);
});

it('runs onSynced only once the records are restored', async () => {
  const onSynced = vi.fn((records) => records.all(noteKind).length);
  phone.modules = [{ kinds: [noteKind], onSynced }];
  await relaunchWithCorruptPages([NOTE_PAGE_KEY]);

  await phone.session.syncOnce();
  phone.ports.clock.advance(5000);
  await phone.session.syncOnce();

  expect(onSynced).toHaveNthReturnedWith(1, 2);
});

it('never overwrites the corrupt page', async () => {
  await relaunchWithCorruptPages([NOTE_PAGE_KEY], () => 'corrupt');

  await phone.note('Bread');

  expect(phone.ports.storage.values.get(NOTE_PAGE_KEY)).toBe('corrupt');
});

it('does not pull from the start again at the next launch', async () => {
  await relaunchWithCorruptPages([NOTE_PAGE_KEY]);
  await phone.session.syncOnce();

  await phone.launch();
  await phone.session.syncOnce();

  expect(phone.home.syncer.status.getState().received).toBe(0);
});

it('restores the records after a kill at any step', async () => {
  for (let stepCount = 0, wasKilled = true; wasKilled; stepCount++) {
    phone = await (await new SessionPhone(new MemoryServer()).create()).note('Milk');
    await relaunchWithCorruptPages([NOTE_PAGE_KEY]);
    phone.killAfter(stepCount);
    await Promise.allSettled([phone.session.syncOnce()]);
    wasKilled = phone.wasKilled;

    await phone.launch();
    await phone.session.syncOnce();

    expect(phone.notes).toEqual(['Default', 'Milk']);
  }
});

it('opens once the household and member records are restored', async () => {
  await relaunchWithCorruptPages(FIRST_RECORD_PAGE_KEYS);

  await phone.session.syncOnce();

  expect(phone.notes).toEqual(['Default', 'Milk']);
});

it('does not wipe a household whose first records never reached the server', async () => {
  phone = new SessionPhone(new MemoryServer());
  phone.ports.network.setConnected(false);
  await (await phone.create()).note('Milk');
  await relaunchWithCorruptPages(FIRST_RECORD_PAGE_KEYS);

  phone.ports.network.setConnected(true);
  await phone.session.syncOnce();

  expect(phone.ports.storage.values.get(NOTE_PAGE_KEY)).toContain('Milk');
});
