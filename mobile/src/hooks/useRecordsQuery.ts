import { useCallback, useMemo } from 'react';
import type { Kind } from '../services/store/kind';
import type { Records } from '../services/store/records';
import { useRecords } from './useRecords';
import { useValueInFront } from './useValueInFront';

/**
 * For a result derived from several index groups or kinds. `query` runs again only when a record of `kinds` changes,
 * so both arguments must be referentially stable.
 */
export function useRecordsQuery<Value>(kinds: readonly Kind[], query: (records: Records) => Value): Value {
  const records = useRecords();

  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = kinds.map((kind) => records.subscribe(kind, listener));
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [records, kinds],
  );

  const getSnapshot = useMemo(() => {
    let cache: { revision: string; value: Value } | undefined;
    return (): Value => {
      const revision = kinds.map((kind) => records.getRevision(kind)).join();
      if (cache?.revision !== revision) cache = { revision, value: query(records) };
      return cache.value;
    };
  }, [records, kinds, query]);

  return useValueInFront(subscribe, getSnapshot);
}
