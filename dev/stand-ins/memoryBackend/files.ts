import { LIMITS, SEAL_OVERHEAD_BYTES } from '@twofold/protocol';
import { isVisibleTo } from './records';
import { asMember, reject, type World } from './state';

export function hasFile(world: World, key: string, fileId: string): boolean {
  return findFile(world, key, fileId) !== undefined;
}

export function readFile(world: World, key: string, fileId: string): Uint8Array {
  return findFile(world, key, fileId)?.slice() ?? reject('not_found');
}

export function storeFile(world: World, key: string, fileId: string, recordId: string, sealed: Uint8Array): void {
  const { household, member } = asMember(world, key);
  const record = household.records.get(recordId)?.envelope;
  if (sealed.length > LIMITS.fileBytes + SEAL_OVERHEAD_BYTES) reject('too_large');
  if (record && !isVisibleTo(member, record)) reject('forbidden');
  if (record?.deleted) reject('record_deleted');
  if (household.files.has(fileId)) return;

  const files = [...household.files.values(), { sealed }];
  const chargedBytes = files.reduce((sum, file) => sum + Math.max(file.sealed.length, LIMITS.minChargedFileBytes), 0);
  if (chargedBytes > world.quotas.fileQuotaBytes) reject('storage_full');
  household.files.set(fileId, { recordId, sealed: new Uint8Array(sealed) });
  world.commit(household);
}

function findFile(world: World, key: string, fileId: string): Uint8Array | undefined {
  const { household, member } = asMember(world, key);
  const file = household.files.get(fileId);
  const record = file && household.records.get(file.recordId)?.envelope;
  return !record || isVisibleTo(member, record) ? file?.sealed : undefined;
}
