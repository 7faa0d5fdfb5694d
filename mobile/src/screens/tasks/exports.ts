export { completeTask } from './edits/completion';
export { taskKind, type Task } from './kinds';
export { getTaskDestination } from './routes';
export { getLocalDue, isOverdue } from './rules/due';
export { formatDue } from './rules/labels';
export { listOpenTasks, listTasksDueInRange, OPEN_KEY, openTasksIndex, type DueTask } from './rules/queries';
