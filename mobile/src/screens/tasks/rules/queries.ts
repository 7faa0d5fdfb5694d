import { BOTH, involves } from '../../../services/household/people';
import { defineCachedIndex, defineIndex } from '../../../services/store/kind';
import type { Records } from '../../../services/store/records';
import type { PlainTime } from '../../../utils/dates';
import { memoizeByIdentity, memoizeByValue } from '../../../utils/memoize';
import type { DateRange } from '../../../utils/recurrence';
import { compareStrings } from '../../../utils/text';
import type { WallClock } from '../../../utils/zones';
import { taskKind, type Task } from '../kinds';
import { getLocalDue, isOverdue, type LocalDue } from './due';
import { getSeriesId } from './series';

export const OPEN_KEY = 'open';

export const openTasksIndex = defineCachedIndex('openTasks', taskKind, ({ doneAt }) => (doneAt ? [] : [OPEN_KEY]));

/** Keyed by `<UTC date of completion>/<assignee>`, so that a page of history reads only its own days. */
const doneTasksIndex = defineIndex(taskKind, ({ doneAt, assignee }) =>
  doneAt ? [`${doneAt.slice(0, 10)}/${assignee}`] : [],
);

export interface OpenTask {
  task: Task;
  due: LocalDue | null;
}

export interface DueTask extends OpenTask {
  due: LocalDue;
}

export interface TaskGroups {
  overdue: Task[];
  today: Task[];
  later: Task[];
}

const UNDATED_SORT_KEY = '9999-99-99';
const UNTIMED_SORT_KEY = '99:99';

/** Orders by date with undated tasks last, then by time with untimed tasks last, then by age. */
function compareOpenTasks(left: OpenTask, right: OpenTask): number {
  return (
    compareStrings(left.due?.date ?? UNDATED_SORT_KEY, right.due?.date ?? UNDATED_SORT_KEY) ||
    compareStrings(left.due?.time ?? UNTIMED_SORT_KEY, right.due?.time ?? UNTIMED_SORT_KEY) ||
    compareStrings(left.task.createdAt, right.task.createdAt) ||
    compareStrings(left.task.id, right.task.id)
  );
}

/** Sorts the group `OPEN_KEY` by due date in `zone`, omitting each instance whose predecessor has been reopened. */
function selectVisibleTasks(openTasks: readonly Task[], zone: string): OpenTask[] {
  const openInstances = new Set(openTasks.map((task) => `${getSeriesId(task)}/${task.seriesIndex}`));
  return openTasks
    .filter((task) => !openInstances.has(`${getSeriesId(task)}/${task.seriesIndex - 1}`))
    .map((task) => ({ task, due: getLocalDue(task, zone) }))
    .sort(compareOpenTasks);
}

const getVisibleTasksSelector = memoizeByIdentity((openTasks: readonly Task[]) =>
  memoizeByValue((zone: string) => selectVisibleTasks(openTasks, zone)),
);

/** The open tasks, soonest first, with their due dates in `zone`. The same array until one of them changes. */
export function listOpenTasks(records: Records, zone: string): readonly OpenTask[] {
  const selectForZone = getVisibleTasksSelector(records.where(openTasksIndex, OPEN_KEY));
  return selectForZone(zone);
}

/** Whether `task` is a reopened past instance: `visibleTasks` holds a later one, which continues the series. */
export function isSuperseded(task: Task, visibleTasks: readonly OpenTask[]): boolean {
  return visibleTasks.some(
    ({ task: other }) => other.seriesIndex > task.seriesIndex && getSeriesId(other) === getSeriesId(task),
  );
}

export function listTasksDueInRange(records: Records, range: DateRange, zone: string): DueTask[] {
  return listOpenTasks(records, zone).flatMap(({ task, due }) =>
    due && due.date >= range.from && due.date < range.toExclusive ? { task, due } : [],
  );
}

/** The last minute of `now.date` in which the sorted `tasks` are in the same groups as at `now`. */
export function findNextDueTime(tasks: readonly OpenTask[], now: WallClock): PlainTime {
  return tasks.find(({ due }) => due?.date === now.date && !isOverdue(due, now))?.due?.time ?? '23:59';
}

/** `memberId` selects that member's tasks and those of both. Null selects all. */
export function groupTasksByDueDate(tasks: readonly OpenTask[], memberId: string | null, now: WallClock): TaskGroups {
  const groups: TaskGroups = { overdue: [], today: [], later: [] };
  for (const { task, due } of tasks) {
    if (memberId && !involves(task.assignee, memberId)) continue;
    if (isOverdue(due, now)) groups.overdue.push(task);
    else if (due?.date === now.date) groups.today.push(task);
    else groups.later.push(task);
  }
  return groups;
}

/** The `limit` most recently completed tasks, newest first. `memberId` is as in `groupTasksByDueDate`. */
export function listDoneTasks(records: Records, memberId: string | null, limit: number): Task[] {
  const tasks: Task[] = [];
  let lastDate = '';
  const keys = records.listKeys(doneTasksIndex);
  for (let index = keys.length - 1; index >= 0; index--) {
    const key = keys[index] ?? '';
    const [date = '', assignee = BOTH] = key.split('/');
    if (tasks.length >= limit && date !== lastDate) break;
    if (memberId && !involves(assignee, memberId)) continue;
    tasks.push(...records.where(doneTasksIndex, key));
    lastDate = date;
  }
  return tasks
    .sort((left, right) => compareStrings(`${right.doneAt} ${right.id}`, `${left.doneAt} ${left.id}`))
    .slice(0, limit);
}

const CARD_ROW_COUNT = 5;
const MIN_CARD_TODAY_ROW_COUNT = 3;

/** The rows of the Today card. Some are reserved for today's tasks, so that a backlog cannot displace them all. */
export function selectCardTasks({ overdue, today }: TaskGroups): Task[] {
  const overdueLimit = CARD_ROW_COUNT - Math.min(today.length, MIN_CARD_TODAY_ROW_COUNT);
  return [...overdue.slice(0, overdueLimit), ...today].slice(0, CARD_ROW_COUNT);
}
