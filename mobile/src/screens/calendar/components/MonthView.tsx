import type { ReactElement } from 'react';
import { ItemList } from '../../../components/ItemList';
import { getMonth } from '../../../utils/dates';
import { useMonthEntries } from '../hooks/useCalendarEntries';
import { getDayEntryKey, listDayEntries } from '../rules/entries';
import { useDateSelection } from './DateSelectionProvider';
import { DayPage, PAGED_ROW_COUNT } from './DayPage';
import { renderEntryRow } from './EntryRow';
import { MonthGrid } from './MonthGrid';
import { MonthPager } from './MonthPager';

/** The grid of the selected month, above the selected day's entries. */
export function MonthView(): ReactElement {
  const { today, selectedDate, changeMonth } = useDateSelection();
  const getEntries = useMonthEntries();

  return (
    <ItemList
      items={listDayEntries(getEntries(getMonth(selectedDate)), selectedDate).slice(PAGED_ROW_COUNT)}
      keyOf={getDayEntryKey}
      renderItem={renderEntryRow}
      header={
        <>
          <MonthGrid today={today} getEntries={getEntries} onMonthChange={changeMonth} />
          <MonthPager Page={DayPage} getEntries={getEntries} hiddenAs="collapsed" />
        </>
      }
    />
  );
}
