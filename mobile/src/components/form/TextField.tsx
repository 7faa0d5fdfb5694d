import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Input, type InputProps } from '../Input';
import { Field } from './Field';
import { memoizeField } from './memoizeField';
import { useField, type FieldProps } from './useField';

type TextFieldProps<Values extends FieldValues> = FieldProps<Values, string | null> &
  Omit<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'invalid' | 'ref'>;

export const TextField = memoizeField(function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...input
}: TextFieldProps<Values>): ReactElement {
  const { value, onChange, onBlur, ref, caption } = useField<Values, string | null>({ control, name, label, hint });
  return (
    <Field {...caption}>
      <Input
        {...input}
        ref={ref}
        label={label}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={caption.error !== undefined}
      />
    </Field>
  );
});
