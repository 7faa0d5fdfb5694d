import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Row } from '../Row';
import { Stepper, type StepperProps } from '../Stepper';
import { Field } from './Field';
import { useField, type FieldProps } from './useField';

type StepperFieldProps<Values extends FieldValues> = FieldProps<Values, number> &
  Pick<StepperProps, 'min' | 'max' | 'format'>;

export function StepperField<Values extends FieldValues>({
  min,
  max,
  format,
  ...field
}: StepperFieldProps<Values>): ReactElement {
  const { value = min, onChange, caption } = useField<Values, number>(field);
  return (
    <Field error={caption.error}>
      <Row
        title={field.label}
        subtitle={field.hint}
        trailing={<Stepper label={field.label} value={value} min={min} max={max} format={format} onChange={onChange} />}
      />
    </Field>
  );
}
