import { useMemo, type ReactElement } from 'react';
import { ItemList } from '../../../components/ItemList';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/useFormats';
import { getMonth } from '../../../utils/dates';
import { useMonthEntries } from '../hooks/useCalendarEntries';
import { describeDayHeading } from '../rules/describeTime';
import { getDayEntryKey, listDayEntries } from '../rules/entries';
import { renderEntryRow } from './EntryRow';
import { MonthGrid, type MonthGridProps } from './MonthGrid';

/** The grid of the month of `selectedDate`, above that day's entries. */
export function MonthView(props: Omit<MonthGridProps, 'getEntries'>): ReactElement {
  const { today, selectedDate } = props;
  const formats = useFormats();
  const getEntries = useMonthEntries();
  const dayEntries = useMemo(
    () => listDayEntries(getEntries(getMonth(selectedDate)), selectedDate),
    [getEntries, selectedDate],
  );

  return (
    <ItemList
      items={dayEntries}
      keyOf={getDayEntryKey}
      renderItem={renderEntryRow}
      header={
        <>
          <MonthGrid getEntries={getEntries} {...props} />
          <SectionHeading title={describeDayHeading(selectedDate, today, formats)} />
        </>
      }
      empty={<Text tone="muted">Nothing planned for this day.</Text>}
    />
  );
}
