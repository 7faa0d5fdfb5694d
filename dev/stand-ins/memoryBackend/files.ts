import { LIMITS, SEAL_OVERHEAD_BYTES } from '@twofold/protocol';
import { asMember, reject, type World } from './state';

export function hasFile(world: World, key: string, fileId: string): boolean {
  return asMember(world, key).household.files.has(fileId);
}

export function storeFile(world: World, key: string, fileId: string, recordId: string, sealed: Uint8Array): void {
  const { files, records } = asMember(world, key).household;
  if (sealed.length > LIMITS.fileBytes + SEAL_OVERHEAD_BYTES) reject('too_large');
  if (records.get(recordId)?.envelope.deleted) reject('record_deleted');
  if (files.has(fileId)) return;

  const used = [...files.values()].reduce((sum, file) => sum + file.sealed.length, 0);
  if (used + sealed.length > world.quotas.fileQuotaBytes) reject('storage_full');
  files.set(fileId, { recordId, sealed: new Uint8Array(sealed) });
}

export function readFile(world: World, key: string, fileId: string): Uint8Array {
  return asMember(world, key).household.files.get(fileId)?.sealed.slice() ?? reject('not_found');
}
