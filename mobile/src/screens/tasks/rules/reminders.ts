import type { AreaContext } from '../../../services/household/areaContext';
import { involves } from '../../../services/household/people';
import { getDefaultReminderTime, type Reminder } from '../../../services/reminders/reminder';
import { instantOf } from '../../../utils/zones';
import { getTaskDestination } from '../routes';
import { listOpenTasks } from './queries';

export function getTaskReminders({ records, zone, formats }: AreaContext): Reminder[] {
  return listOpenTasks(records, zone).flatMap(({ task, due }) => {
    const { dueDate: date, dueTime: time } = task;
    if (!date || !task.hasReminder || !involves(task.assignee, records.memberId)) return [];
    return {
      key: `task/${task.id}`,
      triggerAt: time ? instantOf({ date, time }, task.zone ?? zone) : getDefaultReminderTime(date, zone),
      title: task.title,
      body: due?.time ? `Due at ${formats.time(due.time)}` : 'Due today',
      destination: getTaskDestination(task.id),
    };
  });
}
