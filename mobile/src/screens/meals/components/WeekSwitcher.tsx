import type { ReactElement } from 'react';
import { PeriodSwitcher } from '../../../components/PeriodSwitcher';
import { useFormats } from '../../../hooks/useFormats';
import { useToday } from '../../../hooks/useToday';
import { addDays, type PlainDate } from '../../../utils/dates';
import { formatWeek } from '../rules/slots';

export interface WeekSwitcherProps {
  weekStart: PlainDate;
  onWeekChange: (weekStart: PlainDate) => void;
}

export function WeekSwitcher({ weekStart, onWeekChange }: WeekSwitcherProps): ReactElement {
  const today = useToday();
  const formats = useFormats();
  return (
    <PeriodSwitcher
      unit="week"
      title={formatWeek(weekStart, today, formats)}
      onPrevious={() => onWeekChange(addDays(weekStart, -7))}
      onNext={() => onWeekChange(addDays(weekStart, 7))}
    />
  );
}
