import type { SyncStatus } from '../sync/syncer';
import type { Inventory } from './jobs';

/** The other phone may have undone a deletion without a signal, and this one may have the only copy. */
export const GRACE_MS = 7 * 24 * 60 * 60 * 1000;

/** Removes files that no record has held for a week of syncing. `drafts` may still be in an open form. */
export async function cleanUp(
  inventory: Inventory,
  sync: SyncStatus,
  drafts: ReadonlySet<string>,
  now: number,
): Promise<void> {
  const { ledger, local, references } = inventory;
  const { syncedAt } = sync;
  // A record that this app cannot read may hold any file.
  if (sync.outcome !== 'synced' || syncedAt === null || sync.unreadable > 0 || sync.isSaveFailing) return;

  for (const fileId of [...local.ids]) {
    const { unusedSince, ...note } = ledger.get(fileId);
    if (references.all().has(fileId) || drafts.has(fileId)) {
      if (unusedSince !== undefined) await ledger.set(fileId, note);
    } else if (unusedSince === undefined || unusedSince > now) {
      await ledger.set(fileId, { ...note, unusedSince: now });
    } else if (syncedAt - unusedSince >= GRACE_MS) {
      await local.remove(fileId);
      await ledger.set(fileId, undefined);
    }
  }
}
