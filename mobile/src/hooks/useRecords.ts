import { useCallback } from 'react';
import { useHome } from '../context/HomeContext';
import type { Kind, RecordIndex, Stored } from '../services/store/kind';
import type { Records } from '../services/store/records';
import type { SumIndex } from '../services/store/sums';
import { useValueInFront } from './useValueInFront';

/** For editing. To show records, use the hooks below: they render again when what they return changes. */
export function useRecords(): Records {
  return useHome().records;
}

/** `read` must give the same value until records of `kind` change. */
export function useRecordValue<Value>(kind: Kind, read: (records: Records) => Value): Value {
  const records = useRecords();
  const subscribe = useCallback((listener: () => void) => records.subscribe(kind, listener), [records, kind]);
  return useValueInFront(subscribe, () => read(records));
}

export function useRecord<Fields extends object>(
  kind: Kind<Fields>,
  id: string | null | undefined,
): Stored<Fields> | undefined {
  return useRecordValue(kind, (records) => (id ? records.get(kind, id) : undefined));
}

export function useAllRecords<Fields extends object>(kind: Kind<Fields>): readonly Stored<Fields>[] {
  return useRecordValue(kind, (records) => records.all(kind));
}

export function useHasRecords(kind: Kind): boolean {
  return useRecordValue(kind, (records) => records.hasAny(kind));
}

export function useRecordsWhere<Fields extends object>(
  index: RecordIndex<Fields>,
  key: string,
): readonly Stored<Fields>[] {
  return useRecordValue(index.kind, (records) => records.where(index, key));
}

export function useRecordSums(index: SumIndex): ReadonlyMap<string, number> {
  return useRecordValue(index.kind, (records) => records.getSums(index));
}
