import { exportHousehold } from '@twofold/mobile/src/screens/transfer/exporting/exportHousehold';
import type { ImportPlan, RestorePlan } from '@twofold/mobile/src/screens/transfer/importing/plan';
import { planImport } from '@twofold/mobile/src/screens/transfer/importing/planImport';
import type { FileReader } from '@twofold/mobile/src/services/ports/fileStreams';
import type { Kind } from '@twofold/mobile/src/services/store/kind';
import type { Records } from '@twofold/mobile/src/services/store/records';
import { formatsFor } from '@twofold/mobile/src/utils/formats';
import { blobFileStreams } from '../stand-ins/blobFileStreams';
import { MEMORY_SERVER_URL, MemoryServer } from '../stand-ins/memoryBackend';
import { areaKinds } from './areaKinds';
import { createAreaModules } from './areaModules';
import { SessionPhone } from './sessionPhone';

/** A phone at onboarding that knows `kinds`, and seeds the Shopping list and the default categories. */
export function launchPhone(server = new MemoryServer(), kinds: readonly Kind[] = areaKinds): Promise<SessionPhone> {
  return new SessionPhone(server, createAreaModules(kinds)).launch();
}

export async function launchCouple(server = new MemoryServer()): Promise<{ ada: SessionPhone; ben: SessionPhone }> {
  const ada = await (await launchPhone(server)).create();
  const ben = await (await launchPhone(server)).join(await ada.invite());
  await ada.session.syncOnce();
  return { ada, ben };
}

export function createByteReader(bytes: Uint8Array): FileReader {
  return {
    size: bytes.length,
    read: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
    close: () => undefined,
  };
}

export async function exportToBytes({ home, ports }: SessionPhone): Promise<Uint8Array> {
  const { file, size, dispose } = await exportHousehold(home, { ...ports, fileStreams: blobFileStreams });
  const reader = await blobFileStreams.openReader(file.uri);
  dispose();
  return reader.read(0, size);
}

export function planBytes(bytes: Uint8Array, fileName: string, records: Records | null): Promise<ImportPlan> {
  const context = { records, kinds: areaKinds, zone: 'UTC', formats: formatsFor('en-GB') };
  return planImport(createByteReader(bytes), fileName, context);
}

export async function planRestoreBytes(zip: Uint8Array, records: Records | null = null): Promise<RestorePlan> {
  const plan = await planBytes(zip, 'export.zip', records);
  if (plan.type !== 'restore') throw new Error(`plan.type must be "restore", got "${plan.type}"`);
  return plan;
}

export async function restoreAs(phone: SessionPhone, zip: Uint8Array, displayName: string): Promise<SessionPhone> {
  const { archive, members } = await planRestoreBytes(zip);
  const memberId = members.find((member) => member.displayName === displayName)?.id;
  if (!memberId) throw new Error(`displayName must name a member of the export, got "${displayName}"`);
  await phone.session.restore({ serverUrl: MEMORY_SERVER_URL, memberId, copyContents: archive.copyContents });
  return phone;
}
