import type { AreaContext } from '../../../services/household/areaContext';
import { getDefaultReminderTime, getNextReminderDate, type Reminder } from '../../../services/reminders/reminder';
import { addDays } from '../../../utils/dates';
import { specialDayKind } from '../kinds';
import { formatYearCount } from './labels';
import { getNextOccurrence } from './occurrences';

/** Returns the next reminder of each special day. Both members get it. */
export function getSpecialDayReminders(context: AreaContext): Reminder[] {
  const { records, zone, formats } = context;
  const earliestTriggerDate = getNextReminderDate(context);

  return records.all(specialDayKind).flatMap((specialDay): Reminder[] => {
    const { id, title, remindDaysBefore } = specialDay;
    if (remindDaysBefore === null) return [];
    const date = getNextOccurrence(specialDay, addDays(earliestTriggerDate, remindDaysBefore));
    if (date === null) return [];

    const dateLabel = `${formatRelativeDay(remindDaysBefore)}, ${formats.longDay(date)}`;
    return [
      {
        key: `specialDay/${id}/${date}`,
        triggerAt: getDefaultReminderTime(addDays(date, -remindDaysBefore), zone),
        title,
        body: [dateLabel, formatYearCount(specialDay, date)].filter(Boolean).join(' · '),
        destination: { name: 'SpecialDay', params: { specialDayId: id } },
      },
    ];
  });
}

function formatRelativeDay(dayCount: number): string {
  if (dayCount === 0) return 'Today';
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
}
