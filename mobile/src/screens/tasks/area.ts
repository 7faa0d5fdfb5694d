import type { Area } from '../../navigation/area';
import { changeSources, listDueItems } from './alerts';
import { DueTasksCard } from './components/DueTasksCard';
import { guide } from './guide';
import { taskKind, tasksKinds } from './kinds';
import { getTaskReminders } from './rules/reminders';
import { listSearchEntries } from './search';
import { TaskForm } from './TaskForm';
import { TasksScreen } from './TasksScreen';
import { getTasksWidgetBody } from './widget';

export const tasksArea: Area = {
  id: 'tasks',
  title: 'Tasks',
  icon: 'check-circle',
  home: 'Tasks',
  pages: { Tasks: TasksScreen },
  modals: { TaskForm },
  kinds: tasksKinds,
  quickActions: [{ label: 'Add task', icon: 'check-circle', destination: () => ({ name: 'TaskForm' }) }],
  setupSteps: [
    {
      label: 'Share out a chore',
      hint: 'It can repeat, and you can take turns',
      icon: 'check-circle',
      destination: () => ({ name: 'TaskForm' }),
      isDone: (records) => records.hasAny(taskKind),
    },
  ],
  DashboardCard: DueTasksCard,
  getReminders: getTaskReminders,
  getWidgetBody: getTasksWidgetBody,
  guide,
  listSearchEntries,
  listDueItems,
  changeSources,
};
