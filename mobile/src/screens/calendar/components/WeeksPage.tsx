import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { useNavigate } from '../../../navigation/useNavigate';
import { getMonth, getWeekStart, type PlainDate } from '../../../utils/dates';
import { getGridRange, layOutWeeks } from '../rules/monthLayout';
import type { MonthPageProps } from './MonthPager';
import { WeekRow } from './WeekRow';

export const WeeksPage = memo(function WeeksPage({
  getEntries,
  selectedDate,
  ...rowProps
}: MonthPageProps): ReactElement[] {
  const { open } = useNavigate();
  const handleAdd = useCallback((date: PlainDate) => open({ name: 'NewEventForm', params: { date } }), [open]);
  const month = getMonth(selectedDate);
  const weeks = useMemo(() => layOutWeeks(getEntries(month), getGridRange(month)), [getEntries, month]);

  // Keyed by index, so that another month updates the views instead of remounting them.
  return weeks.map((week, index) => (
    <WeekRow
      key={index}
      {...rowProps}
      week={week}
      month={month}
      selectedDate={getWeekStart(selectedDate) === week.startDate ? selectedDate : null}
      onAdd={handleAdd}
    />
  ));
});
