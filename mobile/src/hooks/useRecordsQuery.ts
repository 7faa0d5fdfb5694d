import { useCallback, useMemo } from 'react';
import type { Unsubscribe } from '../services/ports/subscription';
import type { Kind } from '../services/store/kind';
import type { Records } from '../services/store/records';
import { useRecords } from './useRecords';
import { useValueInFront, useValueInFrontAfterFrame } from './useValueInFront';

interface QueryStore<Value> {
  subscribe: (listener: () => void) => Unsubscribe;
  getSnapshot: () => Value;
}

/**
 * For a result derived from several index groups or kinds. `query` runs again only when a record of `kinds` changes,
 * so both arguments must be referentially stable.
 */
export function useRecordsQuery<Value>(kinds: readonly Kind[], query: (records: Records) => Value): Value {
  const { subscribe, getSnapshot } = useQueryStore(kinds, query);
  return useValueInFront(subscribe, getSnapshot);
}

/** For a list whose rows subscribe to their own records. It follows an edit one frame later. */
export function useRecordsQueryAfterFrame<Value>(kinds: readonly Kind[], query: (records: Records) => Value): Value {
  const { subscribe, getSnapshot } = useQueryStore(kinds, query);
  return useValueInFrontAfterFrame(subscribe, getSnapshot);
}

function useQueryStore<Value>(kinds: readonly Kind[], query: (records: Records) => Value): QueryStore<Value> {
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

  return { subscribe, getSnapshot };
}
