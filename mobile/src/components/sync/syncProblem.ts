import type { Destination } from '../../navigation/routes';
import type { SyncStatus } from '../../services/sync/syncer';

export interface SyncProblem {
  message: string;
  actionLabel: string;
  /** The screen that the action opens. Without one, the action retries the sync. */
  destination?: Destination;
}

const CANNOT_SAVE: SyncProblem = {
  message: 'This phone cannot save your changes. Keep Twofold open and free some space.',
  actionLabel: 'Try again',
};

const UNAUTHORIZED: SyncProblem = {
  message: 'The server does not recognise this phone. Your changes stay here for now.',
  actionLabel: 'Reconnect',
  destination: { name: 'Reconnect' },
};

const STORAGE_FULL: SyncProblem = {
  message: 'Your server storage is full. Changes stay on this phone until you delete something.',
  actionLabel: 'Try again',
};

/** The gravest of the faults that waiting will not cure. */
export function syncProblem(status: SyncStatus, isFileStorageFull: boolean): SyncProblem | null {
  if (status.isSaveFailing) return CANNOT_SAVE;
  if (status.outcome === 'unauthorized') return UNAUTHORIZED;
  return status.isStorageFull || isFileStorageFull ? STORAGE_FULL : null;
}
