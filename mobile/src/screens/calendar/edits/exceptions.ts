import { derivedId } from '../../../services/household/household';
import type { Records } from '../../../services/store/records';
import { eventExceptionKind, type ExceptionFields, type OccurrenceKey } from '../kinds';

type ExceptionState = Pick<ExceptionFields, 'isCancelled' | 'overrides'>;

export const NO_EXCEPTION: ExceptionState = { isCancelled: false, overrides: {} };

export function getExceptionId(records: Records, seriesId: string, key: OccurrenceKey): string {
  return derivedId(records, eventExceptionKind.name, seriesId, key);
}

export function readException(records: Records, seriesId: string, key: OccurrenceKey): ExceptionState {
  return records.get(eventExceptionKind, getExceptionId(records, seriesId, key)) ?? NO_EXCEPTION;
}

export function updateException(
  records: Records,
  seriesId: string,
  key: OccurrenceKey,
  changes: Partial<ExceptionState>,
): void {
  const fields = { ...readException(records, seriesId, key), ...changes, seriesId, key };
  records.put(eventExceptionKind, getExceptionId(records, seriesId, key), fields);
}
