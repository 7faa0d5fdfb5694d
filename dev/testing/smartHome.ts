import { createHomeAssistant } from '@twofold/mobile/adapters/homeAssistant';
import { connectServer } from '@twofold/mobile/src/services/smartHome/connection';
import { parseEntities, type Entity } from '@twofold/mobile/src/services/smartHome/entities';
import type { HomeAssistant } from '@twofold/mobile/src/services/ports/homeAssistant';
import { onTestFinished } from 'vitest';
import { HomeAssistantStandIn } from '../stand-ins/homeAssistant/server';
import { MemoryKeychain } from '../stand-ins/memoryKeychain';
import { MemoryStorage } from '../stand-ins/memoryStorage';

interface TestPorts {
  homeAssistant: HomeAssistant;
  keychain: MemoryKeychain;
  storage: MemoryStorage;
}

interface SmartHomeFixture {
  server: HomeAssistantStandIn;
  ports: TestPorts;
}

/** Starts a stand-in server for the current test, with the ports of a phone that has not connected yet. */
export async function createSmartHomeFixture(): Promise<SmartHomeFixture> {
  const server = await HomeAssistantStandIn.start();
  onTestFinished(() => server.stop());
  const ports = { homeAssistant: createHomeAssistant(), keychain: new MemoryKeychain(), storage: new MemoryStorage() };
  return { server, ports };
}

/** Like `createSmartHomeFixture`, but connected and with an empty request log. */
export async function createConnectedFixture(): Promise<SmartHomeFixture> {
  const { server, ports } = await createSmartHomeFixture();
  await connectServer(ports, [server.url], server.token);
  server.requests.length = 0;
  return { server, ports };
}

/** Returns ports with the same persisted data and none of the in-memory state. */
export function simulateRestart(ports: TestPorts): TestPorts {
  return { ...ports, storage: new MemoryStorage(new Map(ports.storage.values)) };
}

export function createEntity(id: string, state: string, attributes: object = {}): Entity {
  const [entity] = parseEntities([{ entity_id: id, state, attributes }]);
  if (!entity) throw new Error(`id must name a light, cover or scene, got ${id}`);
  return entity;
}
