import type { AreaContext } from '../../../services/household/areaContext';
import { getDefaultReminderTime, getNextReminderDate, type Reminder } from '../../../services/reminders/reminder';
import { groupByKey } from '../../../utils/collections';
import type { PlainDate } from '../../../utils/dates';
import { plantKind, wateringLogKind } from '../kinds';
import { formatDueDate } from './labels';
import { listPlantStatuses, type PlantStatus } from './status';

const MAX_LISTED_NAMES = 5;

/** Returns one reminder for each date on which plants are due. An overdue plant is included in the next one at 09:00. */
export function getPlantReminders(context: AreaContext): Reminder[] {
  const { records, today, zone } = context;
  const earliestDate = getNextReminderDate(context);

  const allStatuses = listPlantStatuses(records.all(plantKind), records.all(wateringLogKind), today);
  const statusesByDate = groupByKey(allStatuses, ({ dueDate }) => (dueDate > earliestDate ? dueDate : earliestDate));

  return [...statusesByDate].map(([date, statuses]) => ({
    key: `plants/${date}`,
    triggerAt: getDefaultReminderTime(date, zone),
    ...createContent(statuses, date),
  }));
}

function createContent(statuses: readonly PlantStatus[], date: PlainDate): Omit<Reminder, 'key' | 'triggerAt'> {
  const [first] = statuses;
  if (first && statuses.length === 1) {
    return {
      title: `Water ${first.plant.name}`,
      body: [first.plant.location, formatDueDate(first.dueDate, date)].filter(Boolean).join(' · '),
      destination: { name: 'Plant', params: { plantId: first.plant.id } },
    };
  }

  const names = statuses.slice(0, MAX_LISTED_NAMES).map(({ plant }) => plant.name);
  const omittedCount = statuses.length - names.length;
  return {
    title: `Water ${statuses.length} plants`,
    body: omittedCount > 0 ? `${names.join(', ')} and ${omittedCount} more` : names.join(', '),
    destination: { name: 'Plants' },
  };
}
