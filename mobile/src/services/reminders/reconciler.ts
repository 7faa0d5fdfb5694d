import { DAY_MS } from '../../utils/dates';
import type { Projection } from '../projections/projectionRunner';
import type { Module, SessionPorts } from '../session/state';
import { memoizeReminders, planReminders } from './planner';
import type { Reminder } from './reminder';

/** Android delivers inexact alarms late, so a reminder can still be scheduled after its `triggerAt`. */
const MAX_DELIVERY_DELAY_MS = DAY_MS;

/** Keeps the device's scheduled notifications equal to the result of `planReminders`. */
export function createReminderProjection(
  { lifecycle, notifications }: Pick<SessionPorts, 'lifecycle' | 'notifications'>,
  modules: readonly Module[],
): Projection {
  const memoizedModules = modules.map(memoizeReminders);
  let hasRequestedPermission = false;

  return {
    kinds: modules.flatMap(({ kinds, getReminders }) => (getReminders ? kinds : [])),
    async update(context) {
      const permission = await notifications.getPermission();
      const planned = permission === 'denied' ? [] : planReminders(memoizedModules, context);

      // A member can receive reminders from the partner without ever opening a form that requests the permission.
      const needsPermission = permission === 'undetermined' && planned.length > 0;
      if (needsPermission && !hasRequestedPermission && lifecycle.presence() === 'active') {
        hasRequestedPermission = true;
        // Not awaited, because the prompt has no timeout. Closing it reactivates the app, which triggers an update.
        notifications.requestPermission().catch(() => (hasRequestedPermission = false));
      }
      await reconcileReminders(notifications, planned, context.now);
    },
  };
}

/** Applies only the difference between the scheduled reminders and `planned`. */
export async function reconcileReminders(
  notifications: SessionPorts['notifications'],
  planned: readonly Reminder[],
  now: number,
): Promise<void> {
  const scheduled = await notifications.getScheduledReminders();
  const plannedKeys = new Set(planned.map(({ key }) => key));
  const serializedScheduled = new Set(scheduled.map(serializeReminder));
  const obsolete = scheduled.filter((reminder) => !plannedKeys.has(reminder.key) && !isAwaitingDelivery(reminder, now));
  const changed = planned.filter((reminder) => !serializedScheduled.has(serializeReminder(reminder)));

  // Cancelling first keeps the pending count below the iOS limit.
  await Promise.all(obsolete.map(({ key }) => notifications.cancelReminder(key)));
  // iOS rejects a `triggerAt` that has just passed. Any other rejected reminder is retried by the next update.
  await Promise.allSettled(changed.map((reminder) => notifications.scheduleReminder(reminder)));
}

function isAwaitingDelivery({ triggerAt }: Reminder, now: number): boolean {
  return triggerAt <= now && now - triggerAt < MAX_DELIVERY_DELAY_MS;
}

function serializeReminder({ key, triggerAt, title, body, destination }: Reminder): string {
  return JSON.stringify([key, triggerAt, title, body, destination]);
}
