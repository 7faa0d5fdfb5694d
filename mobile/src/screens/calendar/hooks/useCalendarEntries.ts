import { useCallback } from 'react';
import { useRecordsQuery } from '../../../hooks/useRecordsQuery';
import { useTimeZone } from '../../../hooks/useToday';
import { useIsAreaVisible } from '../../../navigation/AreasContext';
import type { Records } from '../../../services/store/records';
import type { PlainMonth } from '../../../utils/dates';
import { memoizeByValue } from '../../../utils/memoize';
import type { DateRange } from '../../../utils/recurrence';
import {
  compareEntries,
  ENTRY_KINDS,
  listEventEntries,
  listSpecialDayEntries,
  listTaskEntries,
  type CalendarEntry,
} from '../rules/entries';
import { getGridRange } from '../rules/monthLayout';

export type MonthEntriesGetter = (month: PlainMonth) => readonly CalendarEntry[];

/** Lists the sorted events in a range, with the due tasks and special days of the modules that are visible. */
function useEntriesQuery(): (records: Records, range: DateRange) => readonly CalendarEntry[] {
  const zone = useTimeZone();
  const hasTasks = useIsAreaVisible('tasks');
  const hasSpecialDays = useIsAreaVisible('specialDays');

  return useCallback(
    (records, range) =>
      [
        ...listEventEntries(records, range, zone),
        ...(hasTasks ? listTaskEntries(records, range, zone) : []),
        ...(hasSpecialDays ? listSpecialDayEntries(records, range, zone) : []),
      ].sort(compareEntries),
    [zone, hasTasks, hasSpecialDays],
  );
}

export function useCalendarEntries({ from, toExclusive }: DateRange): readonly CalendarEntry[] {
  const listEntries = useEntriesQuery();
  const query = useCallback(
    (records: Records) => listEntries(records, { from, toExclusive }),
    [listEntries, from, toExclusive],
  );
  return useRecordsQuery(ENTRY_KINDS, query);
}

/** Returns a cached getter for the entries in a month's grid. Any change to the entries gives a new getter. */
export function useMonthEntries(): MonthEntriesGetter {
  const listEntries = useEntriesQuery();
  const createGetter = useCallback(
    (records: Records) => memoizeByValue((month: PlainMonth) => listEntries(records, getGridRange(month))),
    [listEntries],
  );
  return useRecordsQuery(ENTRY_KINDS, createGetter);
}
