import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { useFormats } from '../../../hooks/useFormats';
import { useMoneyFormat } from '../../../hooks/useMoneyFormat';
import { usePeople } from '../../../hooks/usePeople';
import { useRecord, useRecordsWhere } from '../../../hooks/useRecords';
import { BOTH } from '../../../services/household/people';
import type { Kind } from '../../../services/store/kind';
import { useCategories } from '../hooks/useCategories';
import type { RecurringEntryFields, Terms } from '../kinds';
import { describeSplit, getPayerName, joinDetails, JOINT_ACCOUNT_LABEL } from '../rules/labels';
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

/** The terms that a fixed cost or income has had. Absent until it has been changed. */
export function TermsHistory({ kind, entryId }: TermsHistoryProps): ReactElement | null {
  const people = usePeople();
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
    if ('amountMinor' in terms) {
      return `${formatAmount(terms.amountMinor)} ${INTERVAL_SUFFIXES['interval' in terms ? terms.interval : 'monthly']}`;
    }
    if ('categoryId' in terms) return getCategory(terms.categoryId).name;
    if (terms.paidBy === BOTH) return JOINT_ACCOUNT_LABEL;
    return joinDetails(`${getPayerName(terms.paidBy, people)} pays`, terms.split && describeSplit(terms.split, people));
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
