import type { Destination } from '../../navigation/routes';
import type { Reminder } from '../reminders/reminder';
import type { Unsubscribe } from './subscription';

/** `undetermined` means that `requestPermission` can still show the system prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Local notifications. No push service is involved. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the permission is `undetermined`; otherwise resolves with the current value. */
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Returns the reminders that are scheduled and not yet delivered, unsorted. */
  getScheduledReminders(): Promise<Reminder[]>;
  /** Replaces any scheduled reminder with the same `key`. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(key: string): Promise<void>;
  /** Removes all scheduled and all delivered notifications. */
  clearReminders(): Promise<void>;
  /** Defined only where the system delays reminders until the user allows exact alarms. Resolves on return. */
  openExactAlarmSettings?: () => Promise<void>;
  /** Reports each tap once, including a tap that preceded the subscription, such as the one that launched the app. */
  onTap(listener: (destination: Destination) => void): Unsubscribe;
}
