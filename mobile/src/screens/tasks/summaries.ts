import type { Summary, SummaryContext } from '../../navigation/summary';
import type { Task } from './kinds';
import { getTaskDestination } from './routes';
import { describeTask } from './rules/labels';

export function summarizeTask(task: Task, context: SummaryContext): Summary {
  return { title: task.title, details: [describeTask(task, context)], destination: getTaskDestination(task.id) };
}
