import type { Summary, SummaryContext } from '../../navigation/summary';
import { daysBetween } from '../../utils/dates';
import type { SpecialDay } from './kinds';
import { formatCountdown, formatYearCount, SPECIAL_DAY_ICONS } from './rules/labels';
import { getNextOccurrence } from './rules/occurrences';

export function summarizeSpecialDay(specialDay: SpecialDay, { formats, today }: SummaryContext): Summary {
  const date = getNextOccurrence(specialDay, today) ?? specialDay.date;
  return {
    title: specialDay.title,
    details: [formats.date(date), formatYearCount(specialDay, date)],
    value: formatCountdown(daysBetween(today, date)),
    icon: SPECIAL_DAY_ICONS[specialDay.type],
    destination: { name: 'SpecialDays', params: { highlightId: specialDay.id } },
  };
}
