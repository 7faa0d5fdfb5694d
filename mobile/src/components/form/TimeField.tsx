import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { MomentField, type MomentFieldProps } from './MomentField';

/** Holds a `PlainTime`. */
export function TimeField<Values extends FieldValues>(props: MomentFieldProps<Values>): ReactElement {
  return <MomentField {...props} mode="time" />;
}
