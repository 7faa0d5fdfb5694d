import { useStore } from 'zustand';
import { useHome } from '../context/HomeContext';
import type { SyncStatus } from '../services/sync/syncer';

/** Select only what is shown, so that a poll with no news renders nothing. */
export function useSyncStatus<Value>(select: (status: SyncStatus) => Value): Value {
  return useStore(useHome().syncer.status, select);
}
