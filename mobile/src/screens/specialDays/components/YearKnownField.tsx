import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { ToggleField } from '../../../components/form/ToggleField';
import { useFormats } from '../../../hooks/useFormats';
import { useToday } from '../../../hooks/useToday';
import type { SpecialDayValues } from '../hooks/useSpecialDayForm';
import { formatYearCount } from '../rules/labels';
import { getNextOccurrence } from '../rules/occurrences';

interface YearKnownFieldProps {
  control: Control<SpecialDayValues, unknown, unknown>;
}

/** Rendered for yearly days only. Its hint previews the year count, which exposes a wrong year before saving. */
export function YearKnownField({ control }: YearKnownFieldProps): ReactElement | null {
  const formats = useFormats();
  const today = useToday();
  const [type, date, yearly, isYearKnown = true] = useWatch({
    control,
    name: ['type', 'date', 'yearly', 'isYearKnown'],
  });
  if (!yearly) return null;

  function getHint(): string {
    if (!isYearKnown) return 'Only the day and month are used';
    const day = { type, date, yearly, isYearKnown };
    const nextDate = date ? getNextOccurrence(day, today) : null;
    const yearCountLabel = nextDate && formatYearCount(day, nextDate);
    if (nextDate && yearCountLabel) return `${yearCountLabel} on ${formats.date(nextDate)}`;
    return type === 'birthday' ? 'Shows the age' : 'Shows the number of years';
  }

  return <ToggleField control={control} name="isYearKnown" label="I know the year" hint={getHint()} />;
}
