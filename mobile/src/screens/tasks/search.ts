import type { SearchEntry } from '../../navigation/search/searchIndex';
import type { SummaryContext } from '../../navigation/summary';
import { taskKind, type Task } from './kinds';
import { listOpenTasks } from './rules/queries';
import { getSeriesId } from './rules/series';
import { summarizeTask } from './summaries';

function createEntry(task: Task, context: SummaryContext): SearchEntry {
  const { id, title, note, doneAt } = task;
  return { id, title, keywords: [note], date: doneAt?.slice(0, 10), getSummary: () => summarizeTask(task, context) };
}

/** The open tasks, and the latest done instance of each series. */
export function* listSearchEntries(context: SummaryContext): Iterable<SearchEntry> {
  const { records, zone } = context;
  for (const { task } of listOpenTasks(records, zone)) yield createEntry(task, context);

  const latestDoneBySeries = new Map<string, Task>();
  for (const task of records.all(taskKind)) {
    const latestDoneAt = latestDoneBySeries.get(getSeriesId(task))?.doneAt ?? '';
    if (task.doneAt && task.doneAt > latestDoneAt) latestDoneBySeries.set(getSeriesId(task), task);
  }
  for (const task of latestDoneBySeries.values()) yield createEntry(task, context);
}
