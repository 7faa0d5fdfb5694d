import { ManualClock } from '@twofold/dev/stand-ins/manualClock';
import { MemoryServer } from '@twofold/dev/stand-ins/memoryBackend';
import { memoryPorts } from '@twofold/dev/testing/memoryPorts';
import { createEntity } from '@twofold/dev/testing/smartHome';
import { expect, it, vi } from 'vitest';
import { wipePhone } from '../session/wipe';
import { getFavouriteLight, getSmartHomeStore } from './store';

const credentials = { baseUrl: 'http://home.test', token: 'token' };
const hall = createEntity('light.hall', 'off');
const kitchen = createEntity('light.kitchen', 'on');
const blind = createEntity('cover.blind', 'open');

async function createStoreWithFavourites(...favourites) {
  const ports = memoryPorts(new MemoryServer(new ManualClock()));
  const store = getSmartHomeStore(ports);
  await store.saveConnection(credentials, []);
  await Promise.all(favourites.map((entity) => store.setFavourite(entity, true)));
  return { ports, store };
}

it('uses the first starred light as the favourite light', async () => {
  const { store } = await createStoreWithFavourites(blind, hall, kitchen);
  expect(getFavouriteLight(store.getConfig())).toEqual(hall);
});

it('setFavouriteLight replaces the favourite light', async () => {
  const { store } = await createStoreWithFavourites(hall, kitchen);
  await store.setFavouriteLight(kitchen);
  expect(getFavouriteLight(store.getConfig())).toEqual(kitchen);
});

it('marks a favourite that the server no longer lists as unavailable', async () => {
  const { store } = await createStoreWithFavourites(hall);
  await store.updateFavouriteStates([kitchen]);
  expect(store.getConfig().favourites).toMatchObject([{ id: hall.id, state: 'unavailable' }]);
});

it('does not notify listeners when a poll changes no favourite', async () => {
  const { store } = await createStoreWithFavourites(hall);
  const listener = vi.fn();
  store.subscribe(listener);
  await store.load();
  await store.updateFavouriteStates([{ ...hall }, kitchen]);
  expect(listener).not.toHaveBeenCalled();
});

it('keeps only the favourites that exist on a new connection', async () => {
  const { store } = await createStoreWithFavourites(hall, kitchen);
  await store.saveConnection({ ...credentials, token: 'new-token' }, [kitchen, blind]);
  expect(store.getConfig().favourites).toEqual([kitchen]);
});

it('wipePhone removes the credentials and the favourites', async () => {
  const { ports, store } = await createStoreWithFavourites(hall);
  await wipePhone(ports);
  expect(store.getConfig()).toBeNull();
  expect([...ports.keychain.secrets, ...ports.storage.values]).toEqual([]);
});

it('stores nothing for responses that arrive after clear', async () => {
  const { ports, store } = await createStoreWithFavourites(hall);
  await Promise.all([store.clear(), store.updateFavouriteStates([]), store.setRejection(credentials, 'ipBanned')]);
  expect([...ports.keychain.secrets, ...ports.storage.values]).toEqual([]);
});
