import type { IconName } from '../../../theme/icons';
import type { PlainDate } from '../../../utils/dates';
import { counted } from '../../../utils/text';
import type { SpecialDay } from '../kinds';
import { calculateYearCount, type Schedule } from './occurrences';

export const SPECIAL_DAY_ICONS: Record<SpecialDay['type'], IconName> = {
  birthday: 'gift',
  anniversary: 'heart',
  countdown: 'flag',
};

export const PIN_HINT = 'Shows on Today and in the widget';

export function formatCountdown(daysRemaining: number): string {
  if (daysRemaining < 0) return 'past';
  return daysRemaining === 0 ? 'Today' : counted(daysRemaining, 'day');
}

/** Returns "Turns 36" for a birthday and "5 years" for other types, or null if there is no year count. */
export function formatYearCount(day: Schedule & Pick<SpecialDay, 'type'>, occurrenceDate: PlainDate): string | null {
  const yearCount = calculateYearCount(day, occurrenceDate);
  if (yearCount === null) return null;
  return day.type === 'birthday' ? `Turns ${yearCount}` : counted(yearCount, 'year');
}

export function formatReminderOffset(remindDaysBefore: number | null): string {
  if (remindDaysBefore === null) return 'None';
  return remindDaysBefore === 0 ? 'On the day' : `${counted(remindDaysBefore, 'day')} before`;
}
