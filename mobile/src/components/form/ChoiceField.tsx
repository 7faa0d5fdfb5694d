import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chip } from '../Chip';
import { ChoiceGroup } from '../ChoiceGroup';
import type { Option, OptionValue } from '../option';
import { SegmentedControl } from '../SegmentedControl';
import { Field } from './Field';
import { memoizeField } from './memoizeField';
import { useField, type FieldProps } from './useField';

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values, OptionValue> {
  options: readonly Option[];
  /** Segments suit two or three short labels. */
  variant?: 'chips' | 'segments';
}

export const ChoiceField = memoizeField(function ChoiceField<Values extends FieldValues>({
  options,
  variant = 'chips',
  ...field
}: ChoiceFieldProps<Values>): ReactElement {
  const { value = null, onChange, caption } = useField<Values, OptionValue>(field);
  return (
    <Field {...caption}>
      {variant === 'segments' ? (
        <SegmentedControl label={field.label} options={options} value={value} onChange={onChange} />
      ) : (
        <ChoiceGroup label={field.label}>
          {options.map((option) => (
            <Chip
              key={String(option.value)}
              label={option.label}
              icon={option.icon}
              selected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </ChoiceGroup>
      )}
    </Field>
  );
});
