import type { DatePickerProps } from '@twofold/mobile/src/services/ports/datePicker';
import { type ReactElement, useState } from 'react';
import { Button } from '../../ui/Button';
import { Form } from '../../ui/Form';
import { SystemSheet } from '../../ui/SystemSheet';

export function BrowserDatePicker({ mode, label, value, onPick, onCancel }: DatePickerProps): ReactElement {
  const [picked, setPicked] = useState(value);
  return (
    <SystemSheet title={`Pick a ${mode}`} onClose={onCancel}>
      <Form className="stack" onSubmit={() => onPick(picked)}>
        <label className="field">
          {label}
          <input
            type={mode}
            required
            max={mode === 'date' ? '9999-12-31' : undefined}
            value={picked}
            onChange={(event) => setPicked(event.target.value)}
          />
        </label>
        <div className="row">
          <Button label="Cancel" onPress={onCancel} />
          <Button label="OK" isPrimary />
        </div>
      </Form>
    </SystemSheet>
  );
}
