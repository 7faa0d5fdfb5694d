import { useMemo } from 'react';
import { useRecordsWhere } from '../../../hooks/useRecords';
import { useValueAfterFrame } from '../../../hooks/useValueAfterFrame';
import { groupTasksByDueDate, OPEN_KEY, openTasksIndex, selectVisibleTasks, type TaskGroups } from '../rules/queries';
import type { ZonedWallClock } from './useWallClock';

/** Delayed by a frame, so that the frame of a tap does not regroup the tasks. */
export function useTaskGroups(memberId: string | null, now: ZonedWallClock): TaskGroups {
  const openTasks = useValueAfterFrame(useRecordsWhere(openTasksIndex, OPEN_KEY));
  return useMemo(
    () => groupTasksByDueDate(selectVisibleTasks(openTasks, now.zone), memberId, now),
    [openTasks, memberId, now],
  );
}
