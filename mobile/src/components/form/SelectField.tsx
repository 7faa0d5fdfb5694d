import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Option, OptionValue } from '../option';
import { OptionSheet } from '../OptionSheet';
import { Field } from './Field';
import { memoizeField } from './memoizeField';
import { PickerBox } from './PickerBox';
import { useField, type FieldProps } from './useField';

interface SelectFieldProps<Values extends FieldValues> extends FieldProps<Values, OptionValue> {
  options: readonly Option[];
}

export const SelectField = memoizeField(function SelectField<Values extends FieldValues>({
  options,
  ...field
}: SelectFieldProps<Values>): ReactElement {
  const { value = null, onChange, caption } = useField<Values, OptionValue>(field);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field {...caption}>
      <PickerBox
        label={field.label}
        icon="chevron-down"
        text={options.find((option) => option.value === value)?.label}
        placeholder="Choose"
        invalid={caption.error !== undefined}
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={field.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
});
