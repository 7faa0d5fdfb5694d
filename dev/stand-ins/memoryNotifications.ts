import type { NotificationPermission, Notifications } from '@twofold/mobile/src/services/ports/notifications';
import type { Reminder } from '@twofold/mobile/src/services/reminders/reminder';

/** A notification scheduler for headless phones. It never delivers. */
export class MemoryNotifications implements Omit<Notifications, 'onTap'> {
  readonly scheduled = new Map<string, Reminder>();
  permission: NotificationPermission = 'granted';
  /** The user's answer to the system prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';

  getPermission(): Promise<NotificationPermission> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<'granted' | 'denied'> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return Promise.resolve(this.permission);
  }

  getScheduledReminders(): Promise<Reminder[]> {
    return Promise.resolve([...this.scheduled.values()]);
  }

  scheduleReminder(reminder: Reminder): Promise<void> {
    this.scheduled.set(reminder.key, reminder);
    return Promise.resolve();
  }

  cancelReminder(key: string): Promise<void> {
    this.scheduled.delete(key);
    return Promise.resolve();
  }

  clearReminders(): Promise<void> {
    this.scheduled.clear();
    return Promise.resolve();
  }
}
