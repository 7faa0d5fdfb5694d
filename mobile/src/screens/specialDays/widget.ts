import type { WidgetBody, WidgetContext } from '../../services/widgets/content';
import type { WidgetFigure } from '../../services/widgets/snapshot';
import { readSoonestPinned } from './edits/specialDays';
import { formatYearCount } from './rules/labels';

export function getCountdownWidgetBody({ records, today, formats }: WidgetContext): WidgetBody {
  const countdown = readSoonestPinned(records, today);
  if (!countdown) return { message: 'Pin a special day to count down to it' };

  const { specialDay, date, daysRemaining } = countdown;
  const caption = [formats.formatDayAndMonth(date), formatYearCount(specialDay, date)].filter(Boolean).join(' · ');
  return {
    figure: { ...formatDayCount(daysRemaining), label: specialDay.title, caption, progress: null, isWarning: false },
  };
}

function formatDayCount(dayCount: number): Pick<WidgetFigure, 'value' | 'unit'> {
  if (dayCount === 0) return { value: 'Today', unit: null };
  return { value: String(dayCount), unit: dayCount === 1 ? 'day' : 'days' };
}
