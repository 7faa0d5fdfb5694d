import { useCallback, useMemo, useState } from 'react';
import type { Section } from '../../../components/ItemList';
import { useRecordsQueryAfterFrame } from '../../../hooks/useRecordsQuery';
import type { Records } from '../../../services/store/records';
import { taskKind, tasksKinds, type Task } from '../kinds';
import { listDoneTasks } from '../rules/queries';
import { useTaskGroups } from './useTaskGroups';

export const OVERDUE_SECTION_KEY = 'overdue';

const INITIAL_DONE_LIMIT = 10;
const DONE_PAGE_SIZE = 50;

interface TaskSections {
  sections: Section<Task>[];
  /** Undefined when every done task is listed. */
  showMoreDone: (() => void) | undefined;
}

/** The task `requiredId` is listed even if it was completed before the listed history. */
export function useTaskSections(memberId: string | null, requiredId?: string): TaskSections {
  const groups = useTaskGroups(memberId);
  const [doneLimit, setDoneLimit] = useState(INITIAL_DONE_LIMIT);
  const query = useCallback(
    (records: Records) => ({
      // One task beyond the limit shows whether there are more.
      doneTasks: listDoneTasks(records, memberId, doneLimit + 1),
      requiredTask: requiredId ? records.get(taskKind, requiredId) : undefined,
    }),
    [memberId, doneLimit, requiredId],
  );
  const { doneTasks, requiredTask } = useRecordsQueryAfterFrame(tasksKinds, query);

  const sections = useMemo(() => {
    const done = doneTasks.slice(0, doneLimit);
    if (requiredTask?.doneAt && !done.includes(requiredTask)) done.push(requiredTask);
    return [
      { key: OVERDUE_SECTION_KEY, title: `Overdue · ${groups.overdue.length}`, items: groups.overdue },
      { key: 'today', title: `Today · ${groups.today.length}`, items: groups.today },
      { key: 'later', title: `Later · ${groups.later.length}`, items: groups.later },
      { key: 'done', title: 'Done', items: done },
    ];
  }, [groups, doneTasks, doneLimit, requiredTask]);

  const showMoreDone = useCallback(() => setDoneLimit((limit) => limit + DONE_PAGE_SIZE), []);
  const hasMoreDone = doneTasks.length > doneLimit;
  return { sections, showMoreDone: hasMoreDone ? showMoreDone : undefined };
}
