import { useMemo } from 'react';
import { useRecordsWhere } from '../../../hooks/useRecords';
import { groupTasksByDueDate, OPEN_KEY, openTasksIndex, selectVisibleTasks, type TaskGroups } from '../rules/queries';
import type { ZonedWallClock } from './useWallClock';

export function useTaskGroups(memberId: string | null, now: ZonedWallClock): TaskGroups {
  const openTasks = useRecordsWhere(openTasksIndex, OPEN_KEY);
  return useMemo(
    () => groupTasksByDueDate(selectVisibleTasks(openTasks, now.zone), memberId, now),
    [openTasks, memberId, now],
  );
}
