import { beforeEach, describe, expect, it, vi } from 'vitest';
import { MemoryWidgets } from '../../../../dev/stand-ins/memoryWidgets';
import { openCouple } from '../../../../dev/testing/couple';
import { createConnectedFixture, createEntity } from '../../../../dev/testing/smartHome';
import { getSmartHomeStore } from '../smartHome/exports';
import { createWidgetSnapshot } from './createSnapshot';
import { importLightReports, switchLightFromWidget } from './lights';

const LIGHT_ID = 'light.hall';

let server, ports, store;

beforeEach(async () => {
  const fixture = await createConnectedFixture();
  server = fixture.server;
  ports = { ...fixture.ports, widgets: new MemoryWidgets() };
  store = getSmartHomeStore(ports);
  await store.setFavourite(createEntity(LIGHT_ID, 'off'), true);
  const { owner, getAreaContext } = await openCouple([]);
  const context = getAreaContext(owner);
  const input = { context, locale: 'en-GB', modules: [], smartHomeConfig: store.getConfig(), updatedAt: context.now };
  await ports.widgets.publishSnapshot(createWidgetSnapshot(input));
});

/** Asserts the light's state in both the tile and the widget. */
function expectLight(expected) {
  const { favouriteLight, timelines } = ports.widgets.readSnapshot();
  expect([favouriteLight, ...timelines.smartHome[0].content.devices]).toMatchObject([expected, expected]);
}

describe('switchLightFromWidget', () => {
  it('switches the light', async () => {
    await switchLightFromWidget(ports, LIGHT_ID, true);

    expect(server.devices.getState(LIGHT_ID).state).toBe('on');
    expectLight({ isOn: true, statusLabel: 'On' });
  });

  it('shows the requested state before the server answers', async () => {
    const switching = switchLightFromWidget(ports, LIGHT_ID, true);

    expectLight({ isOn: true });
    await switching;
  });

  it.each([
    ['Not reachable', { isShuttingDown: true }],
    ['Token rejected', { token: 'replaced' }],
    ['Phone blocked', { isBanned: true }],
  ])('rolls back with "%s"', async (statusLabel, serverState) => {
    Object.assign(server, serverState);

    await switchLightFromWidget(ports, LIGHT_ID, true);

    expectLight({ isOn: false, statusLabel });
  });

  it('rolls back if the keychain read throws', async () => {
    vi.spyOn(ports.keychain, 'read').mockRejectedValue(new Error('keychain locked'));

    await expect(switchLightFromWidget(ports, LIGHT_ID, true)).rejects.toThrow('keychain locked');

    expectLight({ isOn: false });
  });

  it('sends no request after a rejection', async () => {
    server.token = 'replaced';

    await switchLightFromWidget(ports, LIGHT_ID, true);
    await switchLightFromWidget(ports, LIGHT_ID, true);

    expect(server.requests).toHaveLength(1);
  });
});

describe('importLightReports', () => {
  it('stores the state that the extension read back', async () => {
    ports.widgets.lightReports = { [LIGHT_ID]: { isOn: true, status: 'on' } };

    await importLightReports(ports);

    expect(store.getConfig().favourites[0].state).toBe('on');
  });

  it('keeps an unavailable light unavailable after a failed command', async () => {
    await store.updateFavouriteStates([]);
    ports.widgets.lightReports = { [LIGHT_ID]: { isOn: false, status: 'notApplied' } };

    await importLightReports(ports);

    expect(store.getConfig().favourites[0].state).toBe('unavailable');
  });
});
