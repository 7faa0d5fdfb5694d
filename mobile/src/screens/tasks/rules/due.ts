import type { PlainDate, PlainTime } from '../../../utils/dates';
import { instantOf, wallClockAt, type WallClock } from '../../../utils/zones';
import type { TaskFields } from '../kinds';

export interface LocalDue {
  date: PlainDate;
  time: PlainTime | null;
}

type DueFields = Pick<TaskFields, 'dueDate' | 'dueTime' | 'zone'>;

/** The due date and time on the clocks of `viewerZone`. A date without a time is the same in every zone. */
export function getLocalDue({ dueDate, dueTime, zone }: DueFields, viewerZone: string): LocalDue | null {
  if (!dueDate) return null;
  if (!dueTime || !zone || zone === viewerZone) return { date: dueDate, time: dueTime };
  return wallClockAt(instantOf({ date: dueDate, time: dueTime }, zone), viewerZone);
}

export function isOverdue(due: LocalDue | null, now: WallClock): boolean {
  if (!due) return false;
  if (due.date !== now.date) return due.date < now.date;
  return due.time !== null && due.time < now.time;
}
