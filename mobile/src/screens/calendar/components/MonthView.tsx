import { useMemo, type ReactElement } from 'react';
import { ItemList } from '../../../components/ItemList';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/useFormats';
import { getMonth } from '../../../utils/dates';
import { useCalendarEntries } from '../hooks/useCalendarEntries';
import { describeDayHeading } from '../rules/describeTime';
import { getDayEntryKey, groupEntriesByDate } from '../rules/entries';
import { getGridRange, layOutWeeks } from '../rules/monthLayout';
import { EntryRow } from './EntryRow';
import { MonthGrid, type MonthGridProps } from './MonthGrid';

/** The grid of the month of `selectedDate`, above that day's entries. */
export function MonthView(props: Omit<MonthGridProps, 'weeks'>): ReactElement {
  const { today, selectedDate } = props;
  const formats = useFormats();
  const month = getMonth(selectedDate);
  const range = useMemo(() => getGridRange(month), [month]);
  const entries = useCalendarEntries(range);
  const weeks = useMemo(() => layOutWeeks(entries, range), [entries, range]);
  const entriesByDate = useMemo(() => groupEntriesByDate(entries, range), [entries, range]);

  return (
    <ItemList
      items={entriesByDate.get(selectedDate) ?? []}
      keyOf={getDayEntryKey}
      renderItem={(dayEntry) => <EntryRow {...dayEntry} />}
      header={
        <>
          <MonthGrid weeks={weeks} {...props} />
          <SectionHeading title={describeDayHeading(selectedDate, today, formats)} />
        </>
      }
      empty={<Text tone="muted">Nothing planned for this day.</Text>}
    />
  );
}
