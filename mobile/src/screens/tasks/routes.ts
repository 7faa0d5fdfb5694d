import type { Destination } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    Tasks: { highlightId?: string } | undefined;
    TaskForm: { taskId?: string; assigneeId?: string } | undefined;
  }
}

/** Any `params` object resets the list's filter to all tasks. */
export const ALL_TASKS_DESTINATION: Destination = { name: 'Tasks', params: {} };

/** Opens the list at the task's row, where it can be ticked or edited. */
export function getTaskDestination(taskId: string): Destination {
  return { name: 'Tasks', params: { highlightId: taskId } };
}
