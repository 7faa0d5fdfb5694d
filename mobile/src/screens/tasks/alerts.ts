import { defineChangeSource, getEditVerb } from '../../navigation/alerts/changeSource';
import type { Summary, SummaryContext } from '../../navigation/summary';
import { wallClockAt } from '../../utils/zones';
import { taskKind } from './kinds';
import { groupTasksByDueDate, listOpenTasks, OPEN_KEY, openTasksIndex } from './rules/queries';
import { getSeriesId } from './rules/series';
import { summarizeTask } from './summaries';

/** This member's overdue tasks, then today's. */
export function listDueItems(context: SummaryContext): Summary[] {
  const { records, now, zone } = context;
  const { overdue, today } = groupTasksByDueDate(
    listOpenTasks(records, zone),
    records.memberId,
    wallClockAt(now, zone),
  );
  const overdueItems = overdue
    .map((task) => summarizeTask(task, context))
    .map((summary) => ({ ...summary, details: ['Overdue', ...summary.details], isOverdue: true }));
  return [...overdueItems, ...today.map((task) => summarizeTask(task, context))];
}

export const changeSources = [
  defineChangeSource(taskKind, (task, context) => {
    const summary = summarizeTask(task, context);
    if (task.doneBy === task.author) return { ...summary, details: [], action: 'completed' };
    if (task.doneAt) return { ...summary, action: 'changed' };

    const hasOpenPredecessor = context.records
      .where(openTasksIndex, OPEN_KEY)
      .some((other) => other.seriesIndex === task.seriesIndex - 1 && getSeriesId(other) === getSeriesId(task));
    if (hasOpenPredecessor) return null;
    const details = [task.assignee === context.people.me.id && 'For you', ...summary.details];
    return { ...summary, details, action: getEditVerb(task) };
  }),
];
