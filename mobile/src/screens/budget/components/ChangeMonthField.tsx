import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Card } from '../../../components/Card';
import type { FieldProps } from '../../../components/form/useField';
import type { PlainMonth } from '../../../utils/dates';
import { MonthField } from './MonthField';

/** Asks from which month the edited terms of a fixed cost or income apply. */
export function ChangeMonthField<Values extends FieldValues>(
  field: Omit<FieldProps<Values, PlainMonth | null>, 'label'>,
): ReactElement {
  return (
    <Card variant="gradient" icon="help-circle" title="From which month?">
      <MonthField {...field} label="Change applies from" hint="Earlier months stay as they were." />
    </Card>
  );
}
