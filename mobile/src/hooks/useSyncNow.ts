import { useHome } from '../context/HomeContext';
import { useToast } from '../context/ToastContext';
import type { SyncStatus } from '../services/sync/syncer';
import { useSinglePress } from './useSinglePress';

/** Saves and syncs at once, then says how it went. */
export function useSyncNow(): { syncNow: () => void; isSyncing: boolean } {
  const { replica, syncer } = useHome();
  const toast = useToast();

  const { press, isRunning } = useSinglePress(async () => {
    await Promise.allSettled([replica.save()]);
    if ((await syncer.sync()) !== 'removed') toast(resultOf(syncer.status.getState()));
  });
  return { syncNow: press, isSyncing: isRunning };
}

function resultOf({ outcome, isSaveFailing, isStorageFull, refused }: SyncStatus): string {
  if (isSaveFailing) return 'This phone still cannot save.';
  if (outcome === 'offline') return 'The server did not answer. Check your connection.';
  if (outcome === 'unauthorized') return 'The server still does not recognise this phone.';
  if (isStorageFull) return 'There is still no room on the server.';
  return refused > 0 ? 'Synced, but the server refused some changes.' : 'Synced just now.';
}
