import { involves } from '../../services/household/people';
import { MAX_ROW_COUNT, type WidgetBody, type WidgetContext } from '../../services/widgets/content';
import { formatDue } from './rules/labels';
import { listOpenTasks } from './rules/queries';

/** Lists the tasks of this member and of both. A task of `today` shows its time, and becomes overdue at midnight. */
export function getTasksWidgetBody({ records, today, zone, formats }: WidgetContext): WidgetBody {
  const tasks = listOpenTasks(records, zone).filter(({ task }) => involves(task.assignee, records.memberId));
  if (tasks.length === 0) return { message: 'Nothing for you to do' };

  const rows = tasks.slice(0, MAX_ROW_COUNT).map(({ task, due }) => {
    if (due && due.date < today) return { text: task.title, detail: 'Overdue', isWarning: true };
    return { text: task.title, detail: due && formatDue(due, today, formats), isWarning: false };
  });
  return { badge: String(tasks.length), rows };
}
