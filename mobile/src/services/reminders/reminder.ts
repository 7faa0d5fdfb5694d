import type { Destination } from '../../navigation/routes';
import { addDays, type PlainDate, type PlainTime } from '../../utils/dates';
import { instantOf } from '../../utils/zones';
import type { AreaContext } from '../household/areaContext';

/** iOS keeps only 64 pending notifications, and not the soonest ones. */
export const MAX_REMINDERS = 60;

export const DEFAULT_REMINDER_TIME: PlainTime = '09:00';

export interface Reminder {
  /** Stable identifier, such as `task/<id>`. */
  key: string;
  /** Unix time in milliseconds. */
  triggerAt: number;
  title: string;
  /** Relative dates in it are relative to `triggerAt`, not to the time of scheduling. */
  body: string;
  destination: Destination;
}

/** Returns an area's reminders for this device, unsorted. The caller keeps the next `MAX_REMINDERS`. */
export type ReminderSource = (context: AreaContext) => readonly Reminder[];

/** The trigger time for a `date` that has no time of day. */
export function getDefaultReminderTime(date: PlainDate, zone: string): number {
  return instantOf({ date, time: DEFAULT_REMINDER_TIME }, zone);
}

/** The first date whose default reminder time is after `now`: `today` before 09:00, otherwise the next day. */
export function getNextReminderDate({ now, today, zone }: AreaContext): PlainDate {
  return getDefaultReminderTime(today, zone) > now ? today : addDays(today, 1);
}
