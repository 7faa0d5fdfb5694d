import { taskKind } from '@twofold/mobile/src/screens/tasks/exports';
import { BOTH } from '@twofold/mobile/src/services/household/people';
import { addDays, DAY_MS } from '@twofold/mobile/src/utils/dates';
import type { Sample } from './sample';

export const tasksSample: Sample = {
  kinds: [taskKind],
  fill({ owner: { records: ada }, partner: { records: ben }, clock, today }) {
    ada.create(taskKind, {
      title: 'Take out recycling',
      assignee: ada.memberId,
      nextAssignee: ben.memberId,
      dueDate: addDays(today, -1),
      repeat: 'weekly',
    });
    ada.create(taskKind, {
      title: 'Call the plumber',
      note: 'The bathroom tap drips.',
      assignee: ben.memberId,
      dueDate: today,
    });
    ben.create(taskKind, {
      title: 'Collect the parcel',
      assignee: ada.memberId,
      dueDate: addDays(today, 1),
      dueTime: '17:30',
      zone: clock.timeZone(),
      hasReminder: true,
    });
    ben.create(taskKind, {
      title: 'Change the sheets',
      assignee: BOTH,
      dueDate: addDays(today, 3),
      repeat: 'weekly',
      repeatInterval: 2,
    });
    ben.create(taskKind, {
      title: 'Read the meters',
      assignee: ben.memberId,
      dueDate: addDays(today, 12),
      repeat: 'monthly',
      hasReminder: true,
    });
    ada.create(taskKind, { title: 'Hang the hall mirror', assignee: BOTH });

    for (const [records, title, daysAgo] of [
      [ben, 'Descale the kettle', 1],
      [ada, 'Book the boiler service', 3],
    ] as const) {
      const doneAt = new Date(clock.now() - daysAgo * DAY_MS).toISOString();
      records.create(taskKind, { title, assignee: records.memberId, doneAt, doneBy: records.memberId });
    }
  },
};
