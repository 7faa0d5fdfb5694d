import type { SyncStatus } from '../sync/syncer';
import { getTimeBounds } from '../sync/timeBounds';
import type { Inventory } from './jobs';

/** The other phone may have undone a deletion without a signal, and this one may have the only copy. */
export const GRACE_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * Deletes the files of permanently deleted records, and files that have been unreferenced for `GRACE_MS` of syncing.
 * `draftIds` are kept, because they may belong to an open form.
 */
export async function deleteUnusedFiles(
  inventory: Inventory,
  sync: SyncStatus,
  draftIds: ReadonlySet<string>,
  now: number,
): Promise<void> {
  const { ledger, local, references } = inventory;
  const { syncedAt } = sync;
  // A record that this app cannot read may reference any file.
  if (sync.outcome !== 'synced' || syncedAt === null || sync.unreadable > 0 || sync.isSaveFailing) return;
  const { latest: latestNow } = getTimeBounds(sync, now);
  const { earliest: earliestSyncedAt } = getTimeBounds(sync, syncedAt);

  for (const fileId of [...local.ids]) {
    const { unusedSince, ...note } = ledger.get(fileId);
    const isReferenced = references.all().has(fileId);
    if (!isReferenced && note.backedUpFor?.some((recordId) => references.isPermanentlyDeleted(recordId))) {
      await deleteLocalFile(inventory, fileId);
    } else if (isReferenced || draftIds.has(fileId)) {
      if (unusedSince !== undefined) await ledger.set(fileId, note);
    } else if (unusedSince === undefined || unusedSince > latestNow) {
      await ledger.set(fileId, { ...note, unusedSince: latestNow });
    } else if (earliestSyncedAt - unusedSince >= GRACE_MS) {
      await deleteLocalFile(inventory, fileId);
    }
  }
}

export async function deleteLocalFile({ checksums, ledger, local }: Inventory, fileId: string): Promise<void> {
  await local.remove(fileId);
  await ledger.set(fileId, undefined);
  await checksums.remove(fileId);
}
