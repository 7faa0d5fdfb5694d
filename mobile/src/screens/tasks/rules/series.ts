import { derivedId } from '../../../services/household/household';
import type { AreaContext } from '../../../services/household/areaContext';
import type { People } from '../../../services/household/people';
import type { Records } from '../../../services/store/records';
import type { PlainDate } from '../../../utils/dates';
import { getNextOccurrenceDate } from '../../../utils/recurrence';
import { wallClockAt } from '../../../utils/zones';
import { taskKind, taskSchema, type Task, type TaskFields } from '../kinds';

export function getSeriesId(task: Task): string {
  return task.seriesId ?? task.id;
}

/**
 * The id of instance `seriesIndex` in the series of `task`, equal on both devices. A tombstone is final, so a deleted
 * instance is replaced under an id derived from the deleted one.
 */
export function getInstanceId(records: Records, task: Task, seriesIndex: number): string {
  const seriesId = getSeriesId(task);
  // Not `seriesId`, whose tombstone a phone that has just joined may lack. Only a first instance asks for index 0.
  let id = seriesIndex === 0 ? task.id : derivedId(records, 'task', seriesId, String(seriesIndex));
  while (records.isDeleted(taskKind, id)) id = derivedId(records, 'taskReplacement', id);
  return id;
}

export function getTodayInTaskZone(task: Task, { now, zone }: Pick<AreaContext, 'now' | 'zone'>): PlainDate {
  return wallClockAt(now, task.zone ?? zone).date;
}

/** The latest of `dueDate`, `originalDueDate` and `minDate`. The next occurrence is after it. */
export function getCutoffDate(task: Task, minDate: PlainDate): PlainDate {
  return [task.dueDate, task.originalDueDate].reduce<PlainDate>(
    (latest, date) => (date && date > latest ? date : latest),
    minDate,
  );
}

/** The first occurrence after `cutoffDate`, or null if `task` does not repeat. */
export function getNextDueDate(task: Task, cutoffDate: PlainDate): PlainDate | null {
  const anchorDate = task.anchorDate ?? task.dueDate;
  if (!task.repeat || !anchorDate) return null;
  return getNextOccurrenceDate(task.repeat, anchorDate, cutoffDate, task.repeatInterval);
}

/** Turns alternate whoever completes the task, and end when either member has left the household. */
function getNextAssignees(task: Task, people: People): Pick<TaskFields, 'assignee' | 'nextAssignee'> {
  if (!task.nextAssignee) return { assignee: task.assignee, nextAssignee: null };
  const [assignee = task.assignee, nextAssignee = null] = [task.nextAssignee, task.assignee].filter((memberId) =>
    people.current.some(({ id }) => id === memberId),
  );
  return { assignee, nextAssignee };
}

/** The fields of the instance that follows `task`, or null if `task` does not repeat. */
export function buildNextInstance(task: Task, cutoffDate: PlainDate, people: People): TaskFields | null {
  const dueDate = getNextDueDate(task, cutoffDate);
  if (!dueDate) return null;
  return taskSchema.parse({
    ...task,
    ...getNextAssignees(task, people),
    dueDate,
    anchorDate: task.anchorDate ?? task.dueDate,
    originalDueDate: null,
    seriesId: getSeriesId(task),
    seriesIndex: task.seriesIndex + 1,
    doneAt: null,
    doneBy: null,
  });
}
