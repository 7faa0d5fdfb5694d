import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { ItemList } from '../../../components/ItemList';
import { useAllRecords } from '../../../hooks/useRecords';
import type { Stored } from '../../../services/store/kind';
import type { PlainMonth } from '../../../utils/dates';
import { termsChangeKind, type RecurringEntryFields } from '../kinds';
import { groupEntriesByStatus, resolveTerms } from '../rules/recurringEntries';
import { HeadlineAmount } from './HeadlineAmount';

interface RecurringEntryListProps<Entry> {
  entries: readonly Entry[];
  month: PlainMonth;
  totalLabel: string;
  totalMinor: number;
  emptyState: ReactElement;
  highlightId?: string;
  /** Receives the entry with the terms of `month`. */
  renderEntry: (entry: Entry, highlighted: boolean) => ReactElement;
}

/** The total of `month`, then the active, future and ended entries. */
export function RecurringEntryList<Entry extends Stored<RecurringEntryFields>>({
  entries,
  month,
  totalLabel,
  totalMinor,
  emptyState,
  highlightId,
  renderEntry,
}: RecurringEntryListProps<Entry>): ReactElement {
  const changes = useAllRecords(termsChangeKind);
  if (entries.length === 0) return emptyState;
  const resolvedEntries = entries.map((entry) => resolveTerms(entry, changes, month));

  return (
    <ItemList
      sections={groupEntriesByStatus(resolvedEntries, month)}
      keyOf={({ id }) => id}
      renderItem={renderEntry}
      highlightKey={highlightId}
      header={
        <Card variant="gradient">
          <HeadlineAmount label={totalLabel} amountMinor={totalMinor} />
        </Card>
      }
    />
  );
}
