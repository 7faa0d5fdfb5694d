import { useMemo } from 'react';
import { useHome } from '../../../context/HomeContext';
import { usePorts } from '../../../context/PortsContext';
import { useRecordsWhere } from '../../../hooks/useRecords';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { useClockValue } from '../../../hooks/useToday';
import { getTimeBounds } from '../../../services/sync/timeBounds';
import { MINUTE_MS } from '../../../utils/dates';
import { BIN_KEY, documentsByLocation, type DocumentRecord } from '../kinds';
import { listRestorable } from '../rules/bin';

const truncateToMinute = (time: number): number => Math.floor(time / MINUTE_MS) * MINUTE_MS;

/** The restorable documents at `now`, the earlier of the phone's and the server's time, truncated to the minute. */
export function useBin(): { documents: readonly DocumentRecord[]; now: number } {
  const binnedDocuments = useRecordsWhere(documentsByLocation, BIN_KEY);
  const phoneTime = useClockValue((clock) => truncateToMinute(clock.now()));
  const now = useSyncStatus((status) => truncateToMinute(getTimeBounds(status, phoneTime).earliest));
  return useMemo(() => ({ documents: listRestorable(binnedDocuments, now), now }), [binnedDocuments, now]);
}

/** Returns a getter for the time to store as `binnedAt`: the later of the phone's and the server's time. */
export function useBinTimestamp(): () => number {
  const { syncer } = useHome();
  const { clock } = usePorts();
  return () => getTimeBounds(syncer.status.getState(), clock.now()).latest;
}
