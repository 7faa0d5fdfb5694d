import { scheduledReminders } from '@twofold/dev/stand-ins/browser/notifications';
import type { Phone } from './phone';

/** Returns the phone's scheduled reminders as `<UTC time> <title>`, sorted by time. */
export async function listScheduledReminders(phone: Phone) {
  const reminders = await phone.get(scheduledReminders);
  return reminders.map(({ triggerAt, title }) => `${new Date(triggerAt).toISOString().slice(0, 16)}Z ${title}`).sort();
}
