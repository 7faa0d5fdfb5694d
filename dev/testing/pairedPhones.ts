import { openHome, type Home } from '@twofold/mobile/src/services/session/home';
import type { Backend } from '@twofold/mobile/src/services/ports/backend';
import type { Kind } from '@twofold/mobile/src/services/store/kind';
import { MEMORY_SERVER_URL, MemoryServer } from '../stand-ins/memoryBackend';
import { webCryptography } from '../stand-ins/webCryptography';
import { memoryPorts, type MemoryPorts } from './memoryPorts';

export interface PairedPhone {
  ports: MemoryPorts;
  backend: Backend;
  /** Opens what the phone has stored, as a launch does. */
  launch: () => Promise<Home>;
}

export interface PairedPhones {
  server: MemoryServer;
  phones: [PairedPhone, PairedPhone];
}

/** Two members of one empty household on the in-memory server, for testing what lies beneath the session. */
export async function pairedPhones(kinds: readonly Kind[]): Promise<PairedPhones> {
  const server = new MemoryServer();
  const householdKey = webCryptography.randomBytes(32);
  const [ownerId, partnerId] = [webCryptography.randomId(), webCryptography.randomId()];

  function phoneOf(memberId: string): PairedPhone {
    const ports = memoryPorts(server);
    const backend = ports.connectBackend(MEMORY_SERVER_URL, webCryptography.randomId());
    const access = { backend, householdKey, memberId, prepare: () => Promise.resolve() };
    return { ports, backend, launch: () => openHome(ports, kinds, access) };
  }

  const [owner, partner] = [phoneOf(ownerId), phoneOf(partnerId)];
  await owner.backend.registerHousehold(ownerId);
  await partner.backend.acceptInvite((await owner.backend.createInvite('')).token, partnerId);
  return { server, phones: [owner, partner] };
}
