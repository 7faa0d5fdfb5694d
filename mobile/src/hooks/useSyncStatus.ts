import { useHome } from '../context/HomeContext';
import type { SyncStatus } from '../services/sync/syncer';
import { useValueInFront } from './useValueInFront';

/** Select only what is shown, so that a poll with no news renders nothing. */
export function useSyncStatus<Value>(select: (status: SyncStatus) => Value): Value {
  const { status } = useHome().syncer;
  return useValueInFront(status.subscribe, () => select(status.getState()));
}
