import { beforeEach, describe, expect, test, vi } from 'vitest';
import { ManualLifecycle } from '../../../../dev/stand-ins/manualLifecycle';
import { MemoryNotifications } from '../../../../dev/stand-ins/memoryNotifications';
import { openCouple } from '../../../../dev/testing/couple';
import { DAY_MS, MINUTE_MS } from '../../utils/dates';
import { createReminderProjection, reconcileReminders } from './reconciler';

const NOW = Date.parse('2027-03-10T09:00:00Z');
const reminder = { key: 'a', triggerAt: NOW + DAY_MS, title: 'Title', body: 'Body', destination: { name: 'Today' } };

let notifications;

beforeEach(() => {
  notifications = new MemoryNotifications();
});

describe('reconcileReminders', () => {
  test('does not reschedule an unchanged reminder', async () => {
    await notifications.scheduleReminder(reminder);
    const scheduleReminder = vi.spyOn(notifications, 'scheduleReminder');

    await reconcileReminders(notifications, [{ ...reminder }], NOW);

    expect(scheduleReminder).not.toHaveBeenCalled();
  });

  test.each([{ triggerAt: NOW + 1 }, { title: 'Other' }, { body: 'Other' }, { destination: { name: 'Lists' } }])(
    'replaces a reminder after the change %j',
    async (change) => {
      await notifications.scheduleReminder(reminder);

      await reconcileReminders(notifications, [{ ...reminder, ...change }], NOW);

      expect(await notifications.getScheduledReminders()).toEqual([{ ...reminder, ...change }]);
    },
  );

  test.each([
    ['cancels a future reminder', NOW + MINUTE_MS, 0],
    ['keeps a reminder that is awaiting late delivery', NOW - 30 * MINUTE_MS, 1],
    ['cancels a reminder that was not delivered within a day', NOW - DAY_MS, 0],
  ])('with an empty plan, %s', async (_title, triggerAt, expectedCount) => {
    await notifications.scheduleReminder({ ...reminder, triggerAt });

    await reconcileReminders(notifications, [], NOW);

    expect(notifications.scheduled.size).toBe(expectedCount);
  });

  test('schedules the remaining reminders if one is rejected', async () => {
    vi.spyOn(notifications, 'scheduleReminder').mockRejectedValueOnce(new Error('timeInterval must be positive'));

    await reconcileReminders(notifications, [reminder, { ...reminder, key: 'b' }], NOW);

    expect([...notifications.scheduled.keys()]).toEqual(['b']);
  });
});

describe('permission', () => {
  async function createUpdate(presence, reminders) {
    const { owner, getAreaContext } = await openCouple([]);
    const lifecycle = new ManualLifecycle();
    lifecycle.set(presence);
    const modules = [{ kinds: [], getReminders: () => reminders }];
    const projection = createReminderProjection({ lifecycle, notifications }, modules);
    return () => projection.update(getAreaContext(owner));
  }

  test.each([
    ['is requested for the first reminder', 'active', [reminder], 'granted'],
    ['is not requested without reminders', 'active', [], 'undetermined'],
    ['is not requested in the background', 'background', [reminder], 'undetermined'],
  ])('%s', async (_title, presence, reminders, expected) => {
    notifications.permission = 'undetermined';
    const update = await createUpdate(presence, reminders);

    await update();

    expect(notifications.permission).toBe(expected);
  });

  test('is not requested again while the prompt is unanswered', async () => {
    notifications.permission = 'undetermined';
    const requestPermission = vi.spyOn(notifications, 'requestPermission').mockReturnValue(new Promise(() => {}));
    const update = await createUpdate('active', [reminder]);

    await update();
    await update();

    expect(requestPermission).toHaveBeenCalledOnce();
  });

  test('nothing is scheduled while it is denied', async () => {
    notifications.permission = 'denied';
    const update = await createUpdate('active', [reminder]);

    await update();

    expect(notifications.scheduled.size).toBe(0);
  });
});
