import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationRequest,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications } from '../src/services/ports/notifications';
import type { Reminder } from '../src/services/reminders/reminder';

// Android stores the user's channel settings under this id, so it must not change.
const CHANNEL_ID = 'reminders';

/** From Android 14, `SCHEDULE_EXACT_ALARM` is denied by default. */
const ANDROID_14_API_LEVEL = 34;

type Payload = {
  /** iOS converts a date trigger to a relative interval, so the instant can only be read back from here. */
  triggerAt: number;
  /** A string, because a native dictionary loses the key order that the reconciler's comparison relies on. */
  destinationJson: string;
};

export function createNotifications(): Notifications {
  // Without a handler, a notification that fires while the app is in the foreground is dropped.
  setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
  });

  // expo-notifications still lists a reminder after Android has cancelled its alarm (on a force stop, or when exact
  // alarms are revoked), and an inexact alarm stays inexact after exact alarms are allowed.
  let areAlarmsStale = Platform.OS === 'android';

  async function openExactAlarmSettings(): Promise<void> {
    const packageName = Constants.expoConfig?.android?.package ?? '';
    await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data: `package:${packageName}` });
    areAlarmsStale = true;
  }

  const needsExactAlarmConsent = Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL;

  return {
    openExactAlarmSettings: needsExactAlarmConsent ? openExactAlarmSettings : undefined,
    async getPermission() {
      const { status, granted, canAskAgain } = await getPermissionsAsync();
      if (status === PermissionStatus.GRANTED) return 'granted';
      // Android 13+ reports `status: 'denied'` before the first prompt, so `canAskAgain` decides.
      return canAskAgain && !granted ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      await createChannel();
      const { status } = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return status === PermissionStatus.GRANTED ? 'granted' : 'denied';
    },
    async getScheduledReminders() {
      const reminders = (await getAllScheduledNotificationsAsync()).map(parseRequest);
      if (areAlarmsStale) {
        areAlarmsStale = false;
        await Promise.allSettled(reminders.filter(({ triggerAt }) => triggerAt > Date.now()).map(scheduleReminder));
      }
      return reminders;
    },
    scheduleReminder,
    cancelReminder: cancelScheduledNotificationAsync,
    async clearReminders() {
      clearLastNotificationResponse();
      await cancelAllScheduledNotificationsAsync();
      await dismissAllNotificationsAsync();
    },
    onTap(listener) {
      function handleResponse({ notification }: NotificationResponse): void {
        clearLastNotificationResponse();
        listener(parseRequest(notification.request).destination);
      }

      const subscription = addNotificationResponseReceivedListener(handleResponse);
      const pendingResponse = getLastNotificationResponse();
      if (pendingResponse) handleResponse(pendingResponse);
      return () => subscription.remove();
    },
  };
}

async function scheduleReminder({ key, triggerAt, title, body, destination }: Reminder): Promise<void> {
  const data: Payload = { triggerAt, destinationJson: JSON.stringify(destination) };
  await createChannel();
  await scheduleNotificationAsync({
    identifier: key,
    content: { title, body, sound: true, data },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: triggerAt, channelId: CHANNEL_ID },
  });
}

/** Idempotent. Android 13+ shows the permission prompt only after a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, { name: 'Reminders', importance: AndroidImportance.HIGH });
}

function parseRequest({ identifier, content }: NotificationRequest): Reminder {
  const { triggerAt, destinationJson } = content.data as Payload;
  const destination = JSON.parse(destinationJson) as Reminder['destination'];
  return { key: identifier, triggerAt, title: content.title ?? '', body: content.body ?? '', destination };
}
