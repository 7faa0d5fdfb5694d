import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';

/** What every field takes. `name` must lead to a `Value`. */
export interface FieldProps<Values extends FieldValues, Value> {
  control: Control<Values, unknown, unknown>;
  name: NoInfer<FieldPathByValue<Values, Value | undefined>>;
  label: string;
  hint?: string;
}

interface BoundField<Value> {
  value: Value | undefined;
  onChange: (value: Value) => void;
  onBlur: () => void;
  ref: RefCallBack;
  /** For `Field`. */
  caption: { label: string; hint?: string; error?: string };
}

export function useField<Values extends FieldValues, Value>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Value>): BoundField<Value> {
  const { field, fieldState } = useController({ control, name });
  return { ...field, caption: { label, hint, error: fieldState.error?.message } };
}
