import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Row } from '../Row';
import { Toggle } from '../Toggle';
import { Field } from './Field';
import { memoizeField } from './memoizeField';
import { useField, type FieldProps } from './useField';

export const ToggleField = memoizeField(function ToggleField<Values extends FieldValues>(
  field: FieldProps<Values, boolean>,
): ReactElement {
  const { value = false, onChange, caption } = useField<Values, boolean>(field);
  return (
    <Field error={caption.error}>
      <Row
        title={field.label}
        subtitle={field.hint}
        trailing={<Toggle label={field.label} value={value} onChange={onChange} />}
      />
    </Field>
  );
});
