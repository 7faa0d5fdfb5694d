import type { AreaContext } from '../../../services/household/areaContext';
import type { PlainDate } from '../../../utils/dates';
import type { Formats } from '../../../utils/formats';
import { wallClockAt } from '../../../utils/zones';
import type { TaskFields } from '../kinds';
import { getLocalDue, type LocalDue } from './due';

export const REPEAT_LABELS = { daily: 'Daily', weekly: 'Weekly', monthly: 'Monthly', yearly: 'Yearly' } as const;
export const REPEAT_UNITS = { daily: 'day', weekly: 'week', monthly: 'month', yearly: 'year' } as const;

/** "Tomorrow" or "Tomorrow, 19:00". */
export function formatDue({ date, time }: LocalDue, today: PlainDate, formats: Formats): string {
  const day = formats.day(date, today);
  return time ? `${day}, ${formats.time(time)}` : day;
}

/** "Weekly" or "Every 2 weeks". */
export function formatRepeat({ repeat, repeatInterval }: Pick<TaskFields, 'repeat' | 'repeatInterval'>): string | null {
  if (!repeat) return null;
  return repeatInterval === 1 ? REPEAT_LABELS[repeat] : `Every ${repeatInterval} ${REPEAT_UNITS[repeat]}s`;
}

export function joinLabels(labels: readonly (string | null | undefined | false)[]): string {
  return labels.filter(Boolean).join(' · ');
}

/** The schedule of an open task, or who completed a done task and when. */
export function describeTask(
  task: TaskFields,
  { people, formats, today, zone }: Pick<AreaContext, 'people' | 'formats' | 'today' | 'zone'>,
): string {
  if (task.doneAt) {
    const member = task.doneBy ? people.byId.get(task.doneBy) : undefined;
    const doneDate = wallClockAt(Date.parse(task.doneAt), zone).date;
    return joinLabels([member ? `Done by ${member.displayName}` : 'Done', formats.day(doneDate, today)]);
  }
  const due = getLocalDue(task, zone);
  return joinLabels([due && formatDue(due, today, formats), formatRepeat(task), task.nextAssignee && 'In turns']);
}
