import {
  defineIndex,
  isSeeded,
  type Kind,
  type RecordIndex,
  type RecordInfo,
  type Stored,
} from '../../services/store/kind';
import type { Summary, SummaryContext } from '../summary';

export interface ChangeSummary extends Summary {
  /** A past participle, such as "added to Shopping". Many changes with one action share a row. */
  action: string;
}

/** Reports the partner's edits to one kind in Alerts. A kind without a source is never reported. */
export interface ChangeSource<Fields extends object = object> {
  /** Keyed by the UTC date of `updatedAt`. */
  index: RecordIndex<Fields>;
  /** Null if the edit is not worth reporting. */
  summarizeChange(record: Stored<Fields>, context: SummaryContext): ChangeSummary | null;
}

export function getUtcDate(timestamp: string): string {
  return timestamp.slice(0, 10);
}

export function defineChangeSource<Fields extends object>(
  kind: Kind<Fields>,
  summarizeChange: (record: Stored<Fields>, context: SummaryContext) => ChangeSummary | null,
): ChangeSource<Fields> {
  const index = defineIndex(kind, (record) => (isSeeded(record) ? [] : [getUtcDate(record.updatedAt)]));
  return { index, summarizeChange };
}

export function getEditVerb({ createdAt, updatedAt }: RecordInfo): 'added' | 'changed' {
  return createdAt === updatedAt ? 'added' : 'changed';
}
