import { useCallback, useMemo } from 'react';
import { useRecordsQueryAfterFrame } from '../../../hooks/useRecordsQuery';
import { useClockValue, useTimeZone, useToday } from '../../../hooks/useToday';
import type { Records } from '../../../services/store/records';
import { wallClockAt } from '../../../utils/zones';
import { tasksKinds } from '../kinds';
import { findNextDueTime, groupTasksByDueDate, listOpenTasks, type TaskGroups } from '../rules/queries';

/** Follows an edit a frame later, and follows the time of day only when a task becomes overdue. */
export function useTaskGroups(memberId: string | null): TaskGroups {
  const zone = useTimeZone();
  const date = useToday();
  const query = useCallback((records: Records) => listOpenTasks(records, zone), [zone]);
  const tasks = useRecordsQueryAfterFrame(tasksKinds, query);
  const time = useClockValue((clock) => findNextDueTime(tasks, wallClockAt(clock.now(), zone)));
  return useMemo(() => groupTasksByDueDate(tasks, memberId, { date, time }), [tasks, memberId, date, time]);
}
