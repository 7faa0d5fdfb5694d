import { beforeEach, expect, it, vi } from 'vitest';
import { MemoryServer } from '../../../../dev/stand-ins/memoryBackend';
import { noteKind, SessionPhone } from '../../../../dev/testing/sessionPhone';
import { createEntity } from '../../../../dev/testing/smartHome';
import { DAY_MS } from '../../utils/dates';
import { Session } from '../session/session';
import { getSmartHomeStore } from '../smartHome/exports';
import { selectContent, STALE_MESSAGE } from './content';

const notesModule = {
  id: 'lists',
  kinds: [noteKind],
  getWidgetBody: ({ records }) => ({ message: `${records.all(noteKind).length} notes` }),
};

let owner, partner;

beforeEach(async () => {
  const server = new MemoryServer();
  [owner, partner] = [new SessionPhone(server), new SessionPhone(server)];
  for (const phone of [owner, partner]) phone.session = new Session(phone.ports, [notesModule]);
  await owner.create();
  await partner.join(await owner.invite());
});

const getMessage = ({ ports }) => selectContent(ports.widgets.readSnapshot(), 'shopping', ports.clock.now()).message;

it('publishes an offline edit', async () => {
  owner.ports.network.setConnected(false);

  owner.home.records.create(noteKind, { text: 'Milk' });

  await vi.waitFor(() => expect(getMessage(owner)).toBe('1 notes'));
});

it("publishes the partner's edit before a background sync resolves", async () => {
  await owner.note('Milk');

  await partner.session.syncOnce();

  expect(getMessage(partner)).toBe('1 notes');
});

it('publishes a new favourite, which is not a record', async () => {
  const store = getSmartHomeStore(owner.ports);
  await store.saveConnection({ baseUrl: 'http://home.example', token: 'token' }, []);

  await store.setFavourite(createEntity('light.hall', 'on'), true);

  await vi.waitFor(() => expect(owner.ports.widgets.readSnapshot().favouriteLight?.entityId).toBe('light.hall'));
});

it.each([
  ['succeeds', true, '0 notes'],
  ['fails', false, STALE_MESSAGE],
])('after 24 hours, a background sync that %s sets the freshness', async (_outcome, isConnected, expected) => {
  partner.ports.clock.advance(DAY_MS);
  partner.ports.network.setConnected(isConnected);

  await partner.session.syncOnce();

  expect(getMessage(partner)).toBe(expected);
});

it('opening the app offline removes the stale message', async () => {
  partner.ports.clock.advance(DAY_MS);
  partner.ports.network.setConnected(false);

  partner.ports.lifecycle.set('active');

  await vi.waitFor(() => expect(getMessage(partner)).toBe('0 notes'), { timeout: 4000 });
  partner.ports.lifecycle.set('background');
});

it("the wipe after removal deletes the partner's snapshot", async () => {
  await owner.session.syncOnce();
  await owner.session.stopSharing();

  await partner.session.syncOnce();

  expect(partner.ports.widgets.readSnapshot()).toBeNull();
});
