import { useHome } from '../context/HomeContext';
import { useToast } from '../context/ToastContext';
import type { FilesStatus } from '../services/files/status';
import type { SyncStatus } from '../services/sync/syncer';
import { useSinglePress } from './useSinglePress';

/** Saves and syncs at once, then says how it went. */
export function useSyncNow(): { syncNow: () => void; isSyncing: boolean } {
  const { files, replica, syncer } = useHome();
  const toast = useToast();

  const { press, isRunning } = useSinglePress(async () => {
    // The statuses show any failure.
    await Promise.allSettled([replica.save(), files.sendAll()]);
    const status = syncer.status.getState();
    if (status.outcome !== 'removed') toast(resultOf(status, files.status.getState()));
  });
  return { syncNow: press, isSyncing: isRunning };
}

function resultOf({ outcome, isSaveFailing, isStorageFull, refused }: SyncStatus, files: FilesStatus): string {
  if (isSaveFailing) return 'This phone still cannot save.';
  if (outcome === 'offline') return 'The server did not answer. Check your connection.';
  if (outcome === 'unauthorized') return 'The server still does not recognise this phone.';
  if (isStorageFull || files.isStorageFull) return 'There is still no room on the server.';
  return refused + files.toUpload > 0 ? 'Synced, but some of it could not be sent.' : 'Synced just now.';
}
