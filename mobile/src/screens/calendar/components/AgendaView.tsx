import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ItemList } from '../../../components/ItemList';
import { useFormats } from '../../../hooks/useFormats';
import { addMonths, getMonth, type PlainDate } from '../../../utils/dates';
import { useCalendarEntries } from '../hooks/useCalendarEntries';
import { describeDayHeading } from '../rules/describeTime';
import { getDayEntryKey, groupEntriesByDate } from '../rules/entries';
import { renderEntryRow } from './EntryRow';

const PAGE_MONTHS = 3;

/** The days that have entries, starting at `from`. */
export function AgendaView({ from, today }: { from: PlainDate; today: PlainDate }): ReactElement {
  const formats = useFormats();
  const [monthCount, setMonthCount] = useState(PAGE_MONTHS);
  const lastMonth = addMonths(getMonth(from), monthCount - 1);
  const toExclusive = `${addMonths(lastMonth, 1)}-01`;
  const entries = useCalendarEntries({ from, toExclusive });

  const sections = useMemo(
    () =>
      [...groupEntriesByDate(entries, { from, toExclusive })]
        .filter(([, items]) => items.length > 0)
        .map(([date, items]) => ({ key: date, title: describeDayHeading(date, today, formats), items })),
    [entries, from, toExclusive, today, formats],
  );

  return (
    <ItemList
      sections={sections}
      counted={false}
      keyOf={getDayEntryKey}
      renderItem={renderEntryRow}
      empty={<EmptyState icon="calendar" message={`Nothing planned up to the end of ${formats.month(lastMonth)}.`} />}
      footer={
        <Button
          variant="plain"
          label={`Show events after ${formats.month(lastMonth)}`}
          onPress={() => setMonthCount(monthCount + PAGE_MONTHS)}
        />
      }
    />
  );
}
