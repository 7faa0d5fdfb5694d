import { createConnectedFixture, createEntity, simulateRestart } from '@twofold/dev/testing/smartHome';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { getErrorCode } from './errors';
import { runCommand, switchLight } from './runCommand';
import { getSmartHomeStore } from './store';

const hallLight = createEntity('light.hall', 'off');
const turnOn = { action: 'turnOn' };

describe('runCommand', () => {
  it('reads again until a slow device has changed, without resending', async () => {
    const { server, ports } = await createConnectedFixture();
    server.devices.faults.set('light.hall', 'ignore');
    await runCommand(ports, hallLight, turnOn, { onRead: () => server.devices.setState('light.hall', 'on') });
    expect(server.requests.map(({ method }) => method)).toEqual(['POST', 'GET', 'GET']);
  });

  it.each(['light.shed', 'light.deleted'])('rejects for %s, although the server answers 200', async (id) => {
    const { ports } = await createConnectedFixture();
    await expect(runCommand(ports, createEntity(id, 'off'), turnOn)).rejects.toMatchObject({ code: 'notApplied' });
  });

  it('does not retry after a 500', async () => {
    const { server, ports } = await createConnectedFixture();
    server.devices.faults.set('light.hall', 'fail');
    await expect(runCommand(ports, hallLight, turnOn)).rejects.toMatchObject({ code: 'unexpectedResponse' });
    expect(server.requests).toHaveLength(1);
  });

  it('ends the read-back without an error when aborted', async () => {
    const { server, ports } = await createConnectedFixture();
    const controller = new AbortController();
    server.devices.faults.set('light.hall', 'ignore');
    await runCommand(ports, hallLight, turnOn, { signal: controller.signal, onRead: () => controller.abort() });
    expect(server.requests).toHaveLength(2);
  });

  it('rejects with notConfirmed if the server stops answering after it accepted the command', async () => {
    const { server, ports } = await createConnectedFixture();
    server.devices.faults.set('light.hall', 'ignore');
    const result = runCommand(ports, hallLight, turnOn, { onRead: () => (server.isShuttingDown = true) });
    await expect(result).rejects.toMatchObject({ code: 'notConfirmed' });
  });

  it.each([
    [25_000, 'applied'],
    [59_000, 'applied'],
    [61_000, 'notApplied'],
  ])('treats a cover that first reports its new state after %i ms as %s', async (reportDelayMs, expected) => {
    const { server, ports } = await createConnectedFixture();
    // Fake timers cannot drive a socket, so this transport answers from memory and starts no motor.
    ports.homeAssistant = {
      sendRequest: () => Promise.resolve({ status: 200, body: JSON.stringify(server.devices.listStates()) }),
    };
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    setTimeout(() => server.devices.setState('cover.garage_door', 'open'), reportDelayMs);

    const garageDoor = createEntity('cover.garage_door', 'closed');
    const result = runCommand(ports, garageDoor, { action: 'open' }).then(() => 'applied', getErrorCode);
    await vi.runAllTimersAsync();

    expect(await result).toBe(expected);
  });
});

describe('switchLight', () => {
  it('persists the new state of a favourite from a cold start', async () => {
    const { ports } = await createConnectedFixture();
    await getSmartHomeStore(ports).setFavourite(hallLight, true);
    const taskPorts = simulateRestart(ports);

    expect(await switchLight(taskPorts, 'light.hall', true)).toBe('applied');
    expect(await getSmartHomeStore(simulateRestart(taskPorts)).load()).toMatchObject({ favourites: [{ state: 'on' }] });
  });

  it('refuses a light that is not a favourite', async () => {
    const { ports } = await createConnectedFixture();
    expect(await switchLight(ports, 'light.hall', true)).toBe('notFavourite');
  });
});
