import { addDocumentFromBytes } from '@twofold/mobile/src/screens/documents/exports';
import { shoppingListId } from '@twofold/mobile/src/screens/lists/edits/lists';
import { dashboardLayoutKind } from '@twofold/mobile/src/screens/today/kinds';
import { derivedId } from '@twofold/mobile/src/services/household/household';
import { type Backend, Unreachable } from '@twofold/mobile/src/services/ports/backend';
import { setRecoveryCodeSaved } from '@twofold/mobile/src/services/session/recoveryStatus';
import { type Entity, getSmartHomeStore } from '@twofold/mobile/src/services/smartHome/exports';
import type { DiskImage } from '../device/disk';
import { samples } from '../sample';
import { addLines } from '../sample/lists';
import { pairPhones } from '../sample/pairPhones';
import { ManualClock } from '../stand-ins/manualClock';
import { MEMORY_SERVER_URL } from '../stand-ins/memoryBackend';
import { createAreaModules } from '../testing/areaModules';
import { connectOverHttp } from '../testing/httpTransport';
import { SessionPhone } from '../testing/sessionPhone';
import { additionalKindsSample } from './additionalKinds';
import { readContents } from './contents';
import { type Fixture, loadDiskImage, type PhoneFixture } from './fixture';

const LIGHT: Entity = {
  id: 'light.hall',
  domain: 'light',
  name: 'Hall',
  state: 'on',
  deviceClass: null,
  actions: ['turnOn', 'turnOff'],
  brightness: 60,
  position: null,
  tilt: null,
};

/** Creates the sample household on the server at `serverUrl`. The phones store a reserved address in its place. */
export async function createFixture(serverUrl: string): Promise<Fixture> {
  const clock = new ManualClock();
  let isOffline = false;

  function connect(deviceKey: string): Backend {
    const backend = connectOverHttp(serverUrl, deviceKey);
    return {
      ...backend,
      push: (request) => (isOffline ? Promise.reject(new Unreachable()) : backend.push(request)),
      uploadFile: (...args) => (isOffline ? Promise.reject(new Unreachable()) : backend.uploadFile(...args)),
    };
  }

  function launchPhone(image: DiskImage): Promise<SessionPhone> {
    const phone = new SessionPhone({ connect }, createAreaModules());
    loadDiskImage(phone.ports, image);
    return phone.launch();
  }

  const images = await pairPhones(
    { clock, serverUrl: MEMORY_SERVER_URL, connectBackend: (_serverUrl, deviceKey) => connect(deviceKey) },
    [...samples, additionalKindsSample],
  );
  const [owner, partner] = [await launchPhone(images.owner), await launchPhone(images.partner)];

  const recoveryCode = await addPrivateData(partner);
  for (const phone of [partner, owner, partner]) {
    const outcome = await phone.session.syncOnce();
    if (outcome !== 'synced') throw new Error(`syncOnce must return "synced", got "${outcome}"`);
  }
  const partnerFixture = { ...(await capturePhone(partner)), recoveryCode };

  isOffline = true;
  await addLocalData(owner);
  const ownerFixture = { ...(await capturePhone(owner)), smartHomeConfig: await getSmartHomeStore(owner.ports).load() };

  return { writtenAt: new Date(clock.now()).toISOString(), owner: ownerFixture, partner: partnerFixture };
}

/** Adds a dashboard layout and a recovery entry, and returns the recovery code. */
async function addPrivateData({ session, home: { records } }: SessionPhone): Promise<string> {
  const layout = { cards: [{ areaId: 'plants', isVisible: false }], isChecklistDismissed: true };
  records.put(dashboardLayoutKind, derivedId(records, dashboardLayoutKind.name, records.memberId), layout);
  const recoveryCode = await session.createRecoveryCode();
  setRecoveryCodeSaved(records, true);
  return recoveryCode;
}

async function addLocalData({ home, ports }: SessionPhone): Promise<void> {
  addLines(home.records, shoppingListId(home.records), 'Stamps');
  const document = { name: 'Boiler code', folderId: null, extension: 'txt', mime: 'text/plain' };
  await addDocumentFromBytes(home, document, new TextEncoder().encode('F28'), ports.clock.now());

  const smartHome = getSmartHomeStore(ports);
  await smartHome.saveConnection({ baseUrl: 'https://home-assistant.test', token: 'sample' }, []);
  await smartHome.setFavourite(LIGHT, true);
}

async function capturePhone({ home, ports }: SessionPhone): Promise<PhoneFixture> {
  const expectedContents = await readContents(home);
  await home.close();
  return {
    storage: [...ports.storage.values],
    keychain: [...ports.keychain.secrets],
    files: Array.from(ports.fileStorage.files, ([fileId, bytes]) => [fileId, Buffer.from(bytes).toString('base64')]),
    expectedContents,
  };
}
