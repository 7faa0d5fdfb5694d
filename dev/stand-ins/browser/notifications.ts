import type { Destination } from '@twofold/mobile/src/navigation/routes';
import type { Notifications } from '@twofold/mobile/src/services/ports/notifications';
import type { Reminder } from '@twofold/mobile/src/services/reminders/reminder';
import type { Device, Setting } from '../../device/device';
import { browserClock, clockOffset } from './clock';
import { presence } from './lifecycle';
import { isAllowed } from './permissions';

const DELIVERY_INTERVAL_MS = 1000;

export const scheduledReminders: Setting<Reminder[]> = { name: 'scheduledReminders', initial: [] };
export const deliveredReminders: Setting<Reminder[]> = { name: 'deliveredReminders', initial: [] };
/** There is no prompt: the Notifications switch of the permissions panel supplies the answer. */
const isPermissionRequested: Setting<boolean> = { name: 'isNotificationPermissionRequested', initial: false };
/** The destination of a tap that the app has not handled yet. It persists, so it also covers a cold start. */
export const pendingTap: Setting<Destination | null> = { name: 'pendingNotificationTap', initial: null };

export function createBrowserNotifications(device: Device): Notifications {
  const getAnswer = (): 'granted' | 'denied' => (device.get(isAllowed('Notifications')) ? 'granted' : 'denied');

  setInterval(() => deliverDueReminders(device), DELIVERY_INTERVAL_MS);
  device.watch(clockOffset, () => deliverDueReminders(device));

  return {
    getPermission: () => Promise.resolve(device.get(isPermissionRequested) ? getAnswer() : 'undetermined'),
    requestPermission() {
      device.set(isPermissionRequested, true);
      return Promise.resolve(getAnswer());
    },
    getScheduledReminders: () => Promise.resolve(device.get(scheduledReminders)),
    scheduleReminder: (reminder) => Promise.resolve(putReminder(device, scheduledReminders, reminder)),
    cancelReminder: (key) => Promise.resolve(removeReminder(device, scheduledReminders, key)),
    clearReminders() {
      device.set(scheduledReminders, []);
      device.set(deliveredReminders, []);
      device.set(pendingTap, null);
      return Promise.resolve();
    },
    onTap(listener) {
      function handleTap(destination: Destination | null): void {
        if (!destination) return;
        device.set(pendingTap, null);
        listener(destination);
      }

      handleTap(device.get(pendingTap));
      return device.watch(pendingTap, handleTap);
    },
  };
}

export function tapReminder(device: Device, { key, destination }: Reminder): void {
  removeReminder(device, deliveredReminders, key);
  device.set(presence, 'active');
  device.set(pendingTap, destination);
}

function deliverDueReminders(device: Device): void {
  const now = browserClock(device).now();
  for (const reminder of device.get(scheduledReminders).filter(({ triggerAt }) => triggerAt <= now)) {
    removeReminder(device, scheduledReminders, reminder.key);
    if (device.get(isAllowed('Notifications'))) putReminder(device, deliveredReminders, reminder);
  }
}

function putReminder(device: Device, setting: Setting<Reminder[]>, reminder: Reminder): void {
  device.set(setting, [...device.get(setting).filter(({ key }) => key !== reminder.key), reminder]);
}

function removeReminder(device: Device, setting: Setting<Reminder[]>, key: string): void {
  const remaining = device.get(setting).filter((reminder) => reminder.key !== key);
  device.set(setting, remaining);
}
