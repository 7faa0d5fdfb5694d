import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifications } from '../../adapters/notifications';

const notifications = createNotifications();
const reminder = {
  key: 'plants/2027-03-12',
  triggerAt: Date.parse('2027-03-12T08:00:00Z'),
  title: 'Water Basil',
  body: 'Due today',
  destination: { name: 'Plant', params: { plantId: 'basil' } },
};

async function scheduleRequest() {
  await notifications.scheduleReminder(reminder);
  return ExpoNotifications.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('getPermission maps %j to %s', async (response, expected) => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValueOnce(response);

  expect(await notifications.getPermission()).toBe(expected);
});

test('requestPermission creates a channel on Android only', async () => {
  await notifications.requestPermission();

  expect(ExpoNotifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('scheduleReminder uses the key as identifier and a date trigger', async () => {
  expect(await scheduleRequest()).toMatchObject({
    identifier: reminder.key,
    trigger: { type: 'date', date: reminder.triggerAt, channelId: 'reminders' },
  });
});

test('getScheduledReminders returns a scheduled reminder unchanged', async () => {
  ExpoNotifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([await scheduleRequest()]);

  expect(await notifications.getScheduledReminders()).toEqual([reminder]);
});

describe('stale alarms', () => {
  const expectedCount = Platform.OS === 'android' ? 1 : 0;

  /** Reads one pending reminder, and returns how many times that scheduled it again. */
  async function countReschedules(adapter, triggerAt = Date.now() + 60_000) {
    await adapter.scheduleReminder({ ...reminder, triggerAt });
    const [request] = ExpoNotifications.scheduleNotificationAsync.mock.lastCall;
    ExpoNotifications.scheduleNotificationAsync.mockClear();
    ExpoNotifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([request]);
    await adapter.getScheduledReminders();
    return ExpoNotifications.scheduleNotificationAsync.mock.calls.length;
  }

  test('are rescheduled once per launch, on Android only', async () => {
    const adapter = createNotifications();

    expect([await countReschedules(adapter), await countReschedules(adapter)]).toEqual([expectedCount, 0]);
  });

  test('exclude a reminder that is awaiting late delivery', async () => {
    expect(await countReschedules(createNotifications(), Date.now() - 1)).toBe(0);
  });
});

test('clearReminders removes scheduled and delivered notifications', async () => {
  await notifications.clearReminders();

  expect(ExpoNotifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(ExpoNotifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('onTap reports a tap while the app is running', async () => {
  const listener = jest.fn();
  notifications.onTap(listener);
  const [emitResponse] = ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse({ notification: { request: await scheduleRequest() } });

  expect(listener.mock.calls).toEqual([[reminder.destination]]);
});

test('onTap consumes the tap that launched the app', async () => {
  const listener = jest.fn();
  const response = { notification: { request: await scheduleRequest() } };
  ExpoNotifications.getLastNotificationResponse.mockReturnValueOnce(response);

  notifications.onTap(listener);

  expect(listener.mock.calls).toEqual([[reminder.destination]]);
  expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
});
