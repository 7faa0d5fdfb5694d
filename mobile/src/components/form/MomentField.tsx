import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { usePorts } from '../../context/PortsContext';
import { useFormats } from '../../hooks/useFormats';
import { wallClockAt } from '../../utils/zones';
import { Field } from './Field';
import { memoizeField } from './memoizeField';
import { PickerBox } from './PickerBox';
import { useField, type FieldProps } from './useField';

export interface MomentFieldProps<Values extends FieldValues> extends FieldProps<Values, string | null> {
  /** It can be cleared, to null. */
  optional?: boolean;
}

const ICONS = { date: 'calendar', time: 'clock' } as const;

/** What `DateField` and `TimeField` share. */
export const MomentField = memoizeField(function MomentField<Values extends FieldValues>({
  mode,
  optional,
  ...field
}: MomentFieldProps<Values> & { mode: 'date' | 'time' }): ReactElement {
  const { value, onChange, caption } = useField<Values, string | null>(field);
  const { DatePicker, clock } = usePorts();
  const formats = useFormats();
  const [openAt, setOpenAt] = useState<string | null>(null);

  return (
    <Field {...caption}>
      <PickerBox
        label={field.label}
        icon={ICONS[mode]}
        text={value ? formats[mode](value) : undefined}
        placeholder={optional ? `No ${mode}` : 'Choose'}
        invalid={caption.error !== undefined}
        onOpen={() => setOpenAt(value || wallClockAt(clock.now(), clock.timeZone())[mode])}
        onClear={optional ? () => onChange(null) : undefined}
      />
      {openAt !== null && (
        <DatePicker
          mode={mode}
          label={field.label}
          value={openAt}
          onPick={(picked) => {
            setOpenAt(null);
            onChange(picked);
          }}
          onCancel={() => setOpenAt(null)}
        />
      )}
    </Field>
  );
});
