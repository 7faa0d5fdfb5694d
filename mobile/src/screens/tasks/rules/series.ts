import { derivedId } from '../../../services/household/household';
import type { AreaContext } from '../../../services/household/areaContext';
import type { People } from '../../../services/household/people';
import type { Records } from '../../../services/store/records';
import { addDays, type PlainDate } from '../../../utils/dates';
import { createAnchoredRule, createLocalDateTime, expandRule, getDatePart } from '../../../utils/recurrence';
import { wallClockAt } from '../../../utils/zones';
import { taskKind, taskSchema, type Task, type TaskFields } from '../kinds';

const MAX_DATE = '9999-12-31';

export function getSeriesId(task: Task): string {
  return task.seriesId ?? task.id;
}

/**
 * The id of instance `seriesIndex` in the series of `task`, equal on both devices. A tombstone is final, so a deleted
 * instance is replaced under an id derived from the deleted one.
 */
export function getInstanceId(records: Records, task: Task, seriesIndex: number): string {
  const seriesId = getSeriesId(task);
  let id = seriesIndex === 0 ? seriesId : derivedId(records, 'task', seriesId, String(seriesIndex));
  while (records.isDeleted(taskKind, id)) id = derivedId(records, 'taskReplacement', id);
  return id;
}

/** The latest of `dueDate`, `originalDueDate` and today in the task's zone. The next instance is due after it. */
export function getCutoffDate(task: Task, { now, zone }: Pick<AreaContext, 'now' | 'zone'>): PlainDate {
  const today = wallClockAt(now, task.zone ?? zone).date;
  return [task.dueDate, task.originalDueDate].reduce<PlainDate>(
    (latest, date) => (date && date > latest ? date : latest),
    today,
  );
}

function getNextDueDate({ repeat, repeatInterval, ...task }: Task, cutoffDate: PlainDate): PlainDate | null {
  const anchorDate = task.anchorDate ?? task.dueDate;
  if (!repeat || !anchorDate) return null;
  const rule = { ...createAnchoredRule(repeat, anchorDate), interval: repeatInterval };
  const range = { from: addDays(cutoffDate, 1), toExclusive: MAX_DATE };
  const [occurrence] = expandRule(rule, createLocalDateTime(anchorDate), range);
  return occurrence ? getDatePart(occurrence) : null;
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
