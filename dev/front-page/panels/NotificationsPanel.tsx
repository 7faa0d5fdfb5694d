import type { Reminder } from '@twofold/mobile/src/services/reminders/reminder';
import { wallClockAt } from '@twofold/mobile/src/utils/zones';
import type { ReactElement } from 'react';
import { useSetting } from '../../device/useSetting';
import { timeZone } from '../../stand-ins/browser/clock';
import { deliveredReminders, scheduledReminders, tapReminder } from '../../stand-ins/browser/notifications';
import './notificationsPanel.css';
import type { PanelProps } from './panel';

interface ReminderListProps extends Pick<PanelProps, 'device'> {
  title: string;
  reminders: readonly Reminder[];
}

export function NotificationsPanel({ device }: PanelProps): ReactElement {
  const [delivered] = useSetting(device, deliveredReminders);
  const [scheduled] = useSetting(device, scheduledReminders);
  if (delivered.length + scheduled.length === 0) return <p className="hint">This phone has no reminders.</p>;

  return (
    <div className="stack notifications">
      <ReminderList device={device} title="Delivered" reminders={delivered} />
      <ReminderList device={device} title="Pending" reminders={scheduled} />
    </div>
  );
}

function ReminderList({ device, title, reminders }: ReminderListProps): ReactElement | null {
  const [zone] = useSetting(device, timeZone);
  if (reminders.length === 0) return null;
  const sortedReminders = [...reminders].sort((a, b) => a.triggerAt - b.triggerAt);

  return (
    <div className="stack" role="group" aria-label={title}>
      <p className="hint">{`${title} · ${reminders.length}`}</p>
      {sortedReminders.map((reminder) => {
        const { date, time } = wallClockAt(reminder.triggerAt, zone);
        return (
          <button key={reminder.key} type="button" onClick={() => tapReminder(device, reminder)}>
            <span className="hint">{`${date} ${time}`}</span>
            <strong>{reminder.title}</strong>
            <span>{reminder.body}</span>
          </button>
        );
      })}
    </div>
  );
}
