import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField } from '../../../components/form/TextField';

type ServerFieldProps<Values extends FieldValues> = Omit<ComponentProps<typeof TextField<Values>>, 'label'>;

export function ServerField<Values extends FieldValues>(props: ServerFieldProps<Values>): ReactElement {
  return (
    <TextField
      label="Server address"
      placeholder="twofold.example.com"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
