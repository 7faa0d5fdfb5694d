import type { Ports } from '@twofold/mobile/src/services/ports';
import { Unreachable } from '@twofold/mobile/src/services/ports/backend';
import { findInviteLink } from '@twofold/mobile/src/services/session/inviteLink';
import { Session } from '@twofold/mobile/src/services/session/session';
import type { SessionState } from '@twofold/mobile/src/services/session/state';
import { memberColors } from '@twofold/mobile/src/theme/colors';
import { wallClockAt } from '@twofold/mobile/src/utils/zones';
import type { DiskImage } from '../device/disk';
import { type MemoryPorts, memoryPorts } from '../testing/memoryPorts';
import type { Sample, SamplePhone } from './sample';

type Surroundings = Pick<Ports, 'clock' | 'connectBackend'> & { serverUrl: string };

interface Runner {
  ports: MemoryPorts;
  session: Session;
}

/**
 * Takes two phones without screens through onboarding and an invite, on the app's own session and the given server.
 * Gives what each has stored once the samples are in.
 */
export async function pairPhones(
  surroundings: Surroundings,
  samples: readonly Sample[],
): Promise<{ owner: DiskImage; partner: DiskImage }> {
  const { clock, serverUrl } = surroundings;
  const [owner, partner] = [await launch(surroundings, samples), await launch(surroundings, samples)];
  const [teal, purple] = memberColors;

  async function sync(): Promise<void> {
    for (const { session } of [owner, partner, owner, partner]) {
      if ((await session.syncOnce()) !== 'synced') throw new Unreachable();
    }
  }

  await owner.session.create({ householdName: 'Rose Cottage', displayName: 'Ada', color: teal.value, serverUrl });
  await owner.session.invite();
  const link = findInviteLink(opened(owner).invite?.link ?? '');
  const invitation = link && link !== 'damaged' ? await partner.session.readInvite(link) : 'damaged';
  if (typeof invitation === 'string') throw new Error(`The sample household's invite is ${invitation}.`);
  await partner.session.join(invitation, { displayName: 'Ben', color: purple.value });
  await sync();

  const today = wallClockAt(clock.now(), clock.timeZone()).date;
  for (const sample of samples) {
    await sample.fill({ owner: createSamplePhone(owner), partner: createSamplePhone(partner), clock, today, sync });
    await sync();
  }
  return { owner: await shutDown(owner), partner: await shutDown(partner) };
}

async function launch({ clock, connectBackend, serverUrl }: Surroundings, samples: readonly Sample[]): Promise<Runner> {
  const ports = memoryPorts({ connect: (deviceKey) => connectBackend(serverUrl, deviceKey) });
  // No polls and no socket: it syncs only after an edit or when told to.
  ports.lifecycle.set('background');
  const session = new Session({ ...ports, clock }, samples);
  await session.start();
  return { ports, session };
}

function opened({ session }: Runner): Extract<SessionState, { stage: 'open' }> {
  const state = session.state.getState();
  if (state.stage !== 'open') throw new Error(`The sample household stopped at "${state.stage}".`);
  return state;
}

function createSamplePhone(runner: Runner): SamplePhone {
  const { fileStorage, keychain, storage } = runner.ports;
  return { ...opened(runner).home, fileStorage, keychain, storage };
}

async function shutDown(runner: Runner): Promise<DiskImage> {
  await opened(runner).home.close();
  const { storage, keychain, fileStorage } = runner.ports;
  return { storage: [...storage.values], keychain: [...keychain.secrets], files: [...fileStorage.files] };
}
