import { useMemo } from 'react';
import { useRecordsWhere } from '../../../hooks/useRecords';
import { useClockValue } from '../../../hooks/useToday';
import { MINUTE_MS } from '../../../utils/dates';
import { BIN_KEY, documentsByLocation, type DocumentRecord } from '../kinds';
import { listRestorable } from '../rules/bin';

/** The restorable documents at `now`, which is truncated to the minute. */
export function useBin(): { documents: readonly DocumentRecord[]; now: number } {
  const binnedDocuments = useRecordsWhere(documentsByLocation, BIN_KEY);
  const now = useClockValue((clock) => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS);
  return useMemo(() => ({ documents: listRestorable(binnedDocuments, now), now }), [binnedDocuments, now]);
}
