import { useCallback, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Section } from '../../../components/ItemList';
import { useRecord, useRecordValue } from '../../../hooks/useRecords';
import { useValueAfterFrame } from '../../../hooks/useValueAfterFrame';
import type { Records } from '../../../services/store/records';
import { taskKind, type Task } from '../kinds';
import { listDoneTasks } from '../rules/queries';
import { useTaskGroups } from './useTaskGroups';
import type { ZonedWallClock } from './useWallClock';

const INITIAL_DONE_LIMIT = 10;
const DONE_PAGE_SIZE = 50;

interface TaskSections {
  sections: Section<Task>[];
  /** Undefined when every done task is listed. */
  showMoreDone: (() => void) | undefined;
}

/** The task `requiredId` is listed even if it was completed before the listed history. */
export function useTaskSections(memberId: string | null, now: ZonedWallClock, requiredId?: string): TaskSections {
  const groups = useTaskGroups(memberId, now);
  const requiredTask = useValueAfterFrame(useRecord(taskKind, requiredId));
  const [doneLimit, setDoneLimit] = useState(INITIAL_DONE_LIMIT);
  // One task beyond the limit shows whether there are more.
  const latestDoneTasks = useRecordValue(
    taskKind,
    useShallow((records: Records) => listDoneTasks(records, memberId, doneLimit + 1)),
  );
  // Delayed like `groups`, so that no render has a task in both.
  const doneTasks = useValueAfterFrame(latestDoneTasks);

  const sections = useMemo(() => {
    const done = doneTasks.slice(0, doneLimit);
    if (requiredTask?.doneAt && !done.includes(requiredTask)) done.push(requiredTask);
    return [
      { key: 'overdue', title: `Overdue · ${groups.overdue.length}`, items: groups.overdue },
      { key: 'today', title: `Today · ${groups.today.length}`, items: groups.today },
      { key: 'later', title: `Later · ${groups.later.length}`, items: groups.later },
      { key: 'done', title: 'Done', items: done },
    ];
  }, [groups, doneTasks, doneLimit, requiredTask]);

  const showMoreDone = useCallback(() => setDoneLimit((limit) => limit + DONE_PAGE_SIZE), []);
  const hasMoreDone = doneTasks.length > doneLimit;
  return { sections, showMoreDone: hasMoreDone ? showMoreDone : undefined };
}
