import type { AreaContext } from '../../../services/household/areaContext';
import { involves } from '../../../services/household/people';
import { getDefaultReminderTime, type Reminder } from '../../../services/reminders/reminder';
import { addDays, type PlainDate } from '../../../utils/dates';
import { memoizeByIdentity, memoizeByValue } from '../../../utils/memoize';
import { instantOf } from '../../../utils/zones';
import type { Task } from '../kinds';
import { getTaskDestination } from '../routes';
import { getLocalDue } from './due';
import { isSuperseded, listOpenTasks } from './queries';
import { getCutoffDate, getNextDueDate, getTodayInTaskZone } from './series';

/** Limits one task's share of `MAX_REMINDERS`. Each reconciliation moves this window forward. */
const FOLLOW_UP_COUNT = 7;

/** The occurrences from `today` on which a repeating `task` reminds again if it is still open. */
function calculateFollowUpDates(task: Task, today: PlainDate): PlainDate[] {
  const yesterday = addDays(today, -1);
  const dates: PlainDate[] = [];
  let date = getNextDueDate(task, getCutoffDate(task, yesterday));
  while (date && dates.length < FOLLOW_UP_COUNT) {
    dates.push(date);
    date = getNextDueDate(task, date);
  }
  return dates;
}

const getFollowUpCalculator = memoizeByIdentity((task: Task) =>
  memoizeByValue((today: PlainDate) => calculateFollowUpDates(task, today)),
);

/** Cached, so that an edit of one task does not expand the series of every other. */
function listFollowUpDates(task: Task, context: AreaContext): readonly PlainDate[] {
  const calculateDates = getFollowUpCalculator(task);
  return calculateDates(getTodayInTaskZone(task, context));
}

function createReminder(task: Task, date: PlainDate, { zone, formats }: AreaContext): Reminder {
  const { id, title, dueTime: time } = task;
  const localTime = getLocalDue({ ...task, dueDate: date }, zone)?.time;
  return {
    key: date === task.dueDate ? `task/${id}` : `task/${id}/${date}`,
    triggerAt: time ? instantOf({ date, time }, task.zone ?? zone) : getDefaultReminderTime(date, zone),
    title,
    body: localTime ? `Due at ${formats.time(localTime)}` : 'Due today',
    destination: getTaskDestination(id),
  };
}

export function getTaskReminders(context: AreaContext): Reminder[] {
  const { records, zone } = context;
  const openTasks = listOpenTasks(records, zone);
  return openTasks.flatMap(({ task }) => {
    if (!task.dueDate || !task.hasReminder || !involves(task.assignee, records.memberId)) return [];
    const followUpDates = task.repeat && !isSuperseded(task, openTasks) ? listFollowUpDates(task, context) : [];
    return [task.dueDate, ...followUpDates].map((date) => createReminder(task, date, context));
  });
}
