import type { AreaContext } from '../../../services/household/areaContext';
import { isSeeded } from '../../../services/store/kind';
import type { Records } from '../../../services/store/records';
import { taskKind, type Task } from '../kinds';
import { isSuperseded, listOpenTasks } from '../rules/queries';
import { buildNextInstance, getCutoffDate, getInstanceId, getTodayInTaskZone } from '../rules/series';
import { listHiddenSuccessors } from './deletion';

type CompletionContext = Pick<AreaContext, 'records' | 'people' | 'now' | 'zone'>;

/** The next instance already exists if `task` was completed and reopened before. */
function writeNextInstance(context: CompletionContext, task: Task): Task | undefined {
  const { records, people } = context;
  const cutoffDate = getCutoffDate(task, getTodayInTaskZone(task, context));
  const fields = buildNextInstance(task, cutoffDate, people);
  if (!fields) {
    for (const { id } of listHiddenSuccessors(records, task)) records.remove(taskKind, id);
    return undefined;
  }

  const nextId = getInstanceId(records, task, fields.seriesIndex);
  const existing = records.get(taskKind, nextId);
  if (!existing || isSeeded(existing)) {
    records.reseed(taskKind, nextId, fields);
  } else if (!existing.doneAt && existing.dueDate && existing.dueDate <= cutoffDate) {
    records.update(taskKind, nextId, { dueDate: fields.dueDate, anchorDate: fields.anchorDate });
  }
  return existing?.doneAt ? undefined : records.get(taskKind, nextId);
}

/** Marks the task as done by this device's member, and returns its next instance if that is open. */
export function completeTask(context: CompletionContext, taskId: string): Task | undefined {
  const { records, now, zone } = context;
  const task = records.get(taskKind, taskId);
  if (!task || task.doneAt) return undefined;
  const isPastInstance = isSuperseded(task, listOpenTasks(records, zone));
  return records.batch(() => {
    records.update(taskKind, taskId, { doneAt: new Date(now).toISOString(), doneBy: records.memberId });
    return isPastInstance ? undefined : writeNextInstance(context, task);
  });
}

/** Keeps the next instance, which stays hidden while this one is open: the partner may be completing it offline. */
export function reopenTask(records: Records, taskId: string): void {
  records.update(taskKind, taskId, { doneAt: null, doneBy: null });
}
