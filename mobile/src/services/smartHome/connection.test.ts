import { createConnectedFixture, createSmartHomeFixture, simulateRestart } from '@twofold/dev/testing/smartHome';
import { describe, expect, it } from 'vitest';
import { createHomeAssistant } from '../../../adapters/homeAssistant';
import { connectServer, fetchEntities, retryConnection } from './connection';
import { getSmartHomeStore } from './store';

describe('connectServer', () => {
  it('writes the keychain item in the format that the iOS extension reads', async () => {
    const { server, ports } = await createConnectedFixture();
    const expected = { version: 1, baseUrl: server.url, token: server.token, rejection: null };
    expect(JSON.parse(ports.keychain.secrets.get('homeAssistant'))).toEqual(expected);
  });

  it('keeps the token out of storage', async () => {
    const { server, ports } = await createConnectedFixture();
    expect(JSON.stringify([...ports.storage.values])).not.toContain(server.token);
  });

  it.each([
    [{ token: 'other-token' }, 'tokenRejected'],
    [{ isBanned: true }, 'ipBanned'],
    [{ isShuttingDown: true }, 'unreachable'],
  ])('saves nothing if the server has %j', async (fault, code) => {
    const { server, ports } = await createSmartHomeFixture();
    const { token } = server;
    Object.assign(server, fault);
    await expect(connectServer(ports, [server.url], token)).rejects.toMatchObject({ code });
    expect([...ports.keychain.secrets, ...ports.storage.values]).toEqual([]);
  });

  it('reports a timeout as unreachable', async () => {
    const { server, ports } = await createSmartHomeFixture();
    server.isUnresponsive = true;
    ports.homeAssistant = createHomeAssistant(50);
    await expect(connectServer(ports, [server.url], server.token)).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('rejects a 200 response with an HTML body', async () => {
    const { server, ports } = await createSmartHomeFixture();
    const result = connectServer(ports, [`${server.url}/lovelace`], server.token);
    await expect(result).rejects.toMatchObject({ code: 'unexpectedResponse' });
  });

  it('saves the first base URL that passes', async () => {
    const { server, ports } = await createSmartHomeFixture();
    await connectServer(ports, [`${server.url}/lovelace`, server.url], server.token);
    expect(getSmartHomeStore(ports).getConfig().baseUrl).toBe(server.url);
  });

  it('tries no further base URL after a 401', async () => {
    const { server, ports } = await createSmartHomeFixture();
    await expect(connectServer(ports, [server.url, server.url], 'wrong-token')).rejects.toThrow();
    expect(server.requests).toHaveLength(1);
  });

  it('keeps the working connection if a replacement token is rejected', async () => {
    const { server, ports } = await createConnectedFixture();
    await expect(connectServer(ports, [server.url], 'wrong-token')).rejects.toThrow();
    expect(await fetchEntities(ports)).toHaveLength(11);
  });
});

describe.each([
  [{ token: 'other-token' }, 'tokenRejected'],
  [{ isBanned: true }, 'ipBanned'],
])('after the server changes to %j', (fault, code) => {
  async function createRejectedFixture() {
    const { server, ports } = await createConnectedFixture();
    const original = { token: server.token, isBanned: false };
    Object.assign(server, fault);
    await expect(fetchEntities(ports)).rejects.toMatchObject({ code });
    Object.assign(server, original);
    return { server, ports };
  }

  it('fetchEntities sends no second request, even after a restart', async () => {
    const { server, ports } = await createRejectedFixture();
    await expect(fetchEntities(simulateRestart(ports))).rejects.toMatchObject({ code });
    expect(server.requests).toHaveLength(1);
  });

  it('a successful retryConnection clears the rejection', async () => {
    const { ports } = await createRejectedFixture();
    await retryConnection(ports);
    expect(await fetchEntities(ports)).toHaveLength(11);
  });
});

describe('fetchEntities', () => {
  it('obeys a rejection that another process wrote to the keychain', async () => {
    const { server, ports } = await createConnectedFixture();
    const item = { version: 1, baseUrl: server.url, token: server.token, rejection: 'tokenRejected' };
    ports.keychain.secrets.set('homeAssistant', JSON.stringify(item));
    await expect(fetchEntities(ports)).rejects.toMatchObject({ code: 'tokenRejected' });
    expect(server.requests).toEqual([]);
  });

  it('sends no second request if the rejection could not be written', async () => {
    const { server, ports } = await createConnectedFixture();
    server.isBanned = true;
    ports.keychain.before = (call) => {
      if (call === 'write') throw new Error('Keychain write failed');
    };
    await expect(fetchEntities(ports)).rejects.toThrow();
    await expect(fetchEntities(ports)).rejects.toMatchObject({ code: 'ipBanned' });
    expect(server.requests).toHaveLength(1);
  });
});
