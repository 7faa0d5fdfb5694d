import { useCallback } from 'react';
import { useRecordsQuery } from '../../../hooks/useRecordsQuery';
import { useTimeZone } from '../../../hooks/useToday';
import { useIsAreaVisible } from '../../../navigation/AreasContext';
import type { Records } from '../../../services/store/records';
import type { DateRange } from '../../../utils/recurrence';
import {
  compareEntries,
  ENTRY_KINDS,
  listEventEntries,
  listSpecialDayEntries,
  listTaskEntries,
  type CalendarEntry,
} from '../rules/entries';

/** The sorted events in the range, with the due tasks and special days of the modules that are visible. */
export function useCalendarEntries({ from, toExclusive }: DateRange): readonly CalendarEntry[] {
  const zone = useTimeZone();
  const hasTasks = useIsAreaVisible('tasks');
  const hasSpecialDays = useIsAreaVisible('specialDays');

  const query = useCallback(
    (records: Records) => {
      const range = { from, toExclusive };
      return [
        ...listEventEntries(records, range, zone),
        ...(hasTasks ? listTaskEntries(records, range, zone) : []),
        ...(hasSpecialDays ? listSpecialDayEntries(records, range, zone) : []),
      ].sort(compareEntries);
    },
    [from, toExclusive, zone, hasTasks, hasSpecialDays],
  );
  return useRecordsQuery(ENTRY_KINDS, query);
}
