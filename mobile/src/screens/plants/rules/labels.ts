import type { People } from '../../../services/household/people';
import { daysBetween, type PlainDate } from '../../../utils/dates';
import { counted } from '../../../utils/text';
import type { Plant } from '../kinds';
import type { PlantStatus } from './status';

export const FUTURE_DATE_MESSAGE = 'Choose today or an earlier day.';

/** Returns "Kitchen · every 2 days", or "Every 2 days" without a `location`. The interval has no-break spaces. */
export function formatPlantDetails({ location, intervalDays }: Plant): string {
  const interval = intervalDays === 1 ? 'day' : `${intervalDays}\u00A0days`;
  return location ? `${location} · every\u00A0${interval}` : `Every ${interval}`;
}

export function formatDueDate(dueDate: PlainDate, today: PlainDate): string {
  const daysUntilDue = daysBetween(today, dueDate);
  if (daysUntilDue < 0) return `${counted(-daysUntilDue, 'day')} overdue`;
  if (daysUntilDue === 0) return 'Due today';
  return daysUntilDue === 1 ? 'Due tomorrow' : `Due in ${daysUntilDue} days`;
}

export function formatPlantStatus({ waterings, dueDate }: PlantStatus, today: PlainDate, people: People): string {
  const [latest] = waterings;
  if (!latest) return 'Not watered yet';
  const name = people.byId.get(latest.memberId)?.displayName;
  if (latest.date >= today) return name ? `Watered today by ${name}` : 'Watered today';
  const dueLabel = formatDueDate(dueDate, today);
  return name ? `${dueLabel} · last by ${name}` : dueLabel;
}
