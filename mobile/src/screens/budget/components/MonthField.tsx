import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Field } from '../../../components/form/Field';
import { PickerBox } from '../../../components/form/PickerBox';
import { useField, type FieldProps } from '../../../components/form/useField';
import { useFormats } from '../../../hooks/useFormats';
import type { PlainMonth } from '../../../utils/dates';
import { MonthPickerSheet } from './MonthPickerSheet';

interface MonthFieldProps<Values extends FieldValues> extends FieldProps<Values, PlainMonth | null> {
  /** Shown for null. Only a field that has it can be cleared. */
  emptyLabel?: string;
}

export function MonthField<Values extends FieldValues>({
  emptyLabel,
  ...field
}: MonthFieldProps<Values>): ReactElement {
  const { value = null, onChange, caption } = useField<Values, PlainMonth | null>(field);
  const formats = useFormats();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Field {...caption}>
      <PickerBox
        label={field.label}
        icon="calendar"
        text={value ? formats.month(value) : undefined}
        placeholder={emptyLabel ?? 'Choose'}
        invalid={caption.error !== undefined}
        onOpen={() => setIsOpen(true)}
        onClear={emptyLabel ? () => onChange(null) : undefined}
      />
      {isOpen && (
        <MonthPickerSheet title={field.label} value={value} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </Field>
  );
}
