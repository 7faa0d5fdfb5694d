import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { useFormats } from '../../../hooks/useFormats';
import { useMoneyFormat } from '../../../hooks/useMoneyFormat';
import { useRecord, useRecordsWhere } from '../../../hooks/useRecords';
import type { Kind } from '../../../services/store/kind';
import { useCategories } from '../hooks/useCategories';
import type { RecurringEntryFields, Terms } from '../kinds';
import {
  changesByEntry,
  INTERVAL_SUFFIXES,
  isActiveInMonth,
  resolveTerms,
  sortChanges,
} from '../rules/recurringEntries';

interface TermsHistoryProps {
  kind: Kind<RecurringEntryFields>;
  entryId: string;
}

/** The amounts that a fixed cost or income has had. Absent until it has been changed. */
export function TermsHistory({ kind, entryId }: TermsHistoryProps): ReactElement | null {
  const formats = useFormats();
  const { formatAmount } = useMoneyFormat();
  const { getCategory } = useCategories();
  const entry = useRecord(kind, entryId);
  const changes = useRecordsWhere(changesByEntry, entryId);
  if (!entry) return null;

  const laterChanges = sortChanges(changes).filter(
    ({ fromMonth }) => fromMonth > entry.startMonth && isActiveInMonth(entry, fromMonth),
  );
  if (laterChanges.length === 0) return null;

  function describeTerms(terms: Terms): string {
    if (!('amountMinor' in terms)) return getCategory(terms.categoryId).name;
    const interval = 'interval' in terms ? terms.interval : 'monthly';
    return `${formatAmount(terms.amountMinor)} ${INTERVAL_SUFFIXES[interval]}`;
  }

  return (
    <Card icon="clock" title="History" divided>
      <Row
        title={`From ${formats.month(entry.startMonth)}`}
        value={describeTerms(resolveTerms(entry, changes, entry.startMonth))}
      />
      {laterChanges.map(({ id, fromMonth, terms }) => (
        <Row key={id} title={`From ${formats.month(fromMonth)}`} value={describeTerms(terms)} />
      ))}
    </Card>
  );
}
