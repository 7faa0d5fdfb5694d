import { isSeeded } from '../../../services/store/kind';
import type { Records } from '../../../services/store/records';
import { taskKind, type Task } from '../kinds';
import { getInstanceId, getSeriesId } from '../rules/series';

/** The consecutive open instances after `task`. They are hidden while `task` is open. */
export function listHiddenSuccessors(records: Records, task: Task): Task[] {
  const next = records.get(taskKind, getInstanceId(records, task, task.seriesIndex + 1));
  return next && !next.doneAt ? [next, ...listHiddenSuccessors(records, next)] : [];
}

/** Deleting an open instance ends its series. Returns the deleted records, for `restoreTasks`. */
export function deleteTask(records: Records, taskId: string): Task[] {
  const task = records.get(taskKind, taskId);
  if (!task) return [];
  const successors = task.doneAt ? [] : listHiddenSuccessors(records, task);
  const nextId = getInstanceId(records, task, task.seriesIndex + 1);
  records.batch(() => {
    for (const { id } of [task, ...successors]) records.remove(taskKind, id);
    // Without this tombstone, a concurrent completion on the other device would continue the series.
    if (task.repeat && !task.doneAt && !records.get(taskKind, nextId)) records.remove(taskKind, nextId);
  });
  return [task, ...successors];
}

/** Saves a copy of the deleted `task` at the same index of its series, and returns the copy's id. */
export function restoreTask(records: Records, task: Task): string {
  const id = getInstanceId(records, task, task.seriesIndex);
  const fields = { ...task, seriesId: getSeriesId(task) };
  if (isSeeded(task)) records.seed(taskKind, id, fields);
  else records.put(taskKind, id, fields);
  return id;
}

export function restoreTasks(records: Records, tasks: readonly Task[]): void {
  records.batch(() => tasks.forEach((task) => restoreTask(records, task)));
}
