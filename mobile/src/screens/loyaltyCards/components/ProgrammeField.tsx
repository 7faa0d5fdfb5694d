import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Field } from '../../../components/form/Field';
import { PickerBox } from '../../../components/form/PickerBox';
import type { CardForm } from '../hooks/useCardForm';
import { getProgrammeChanges } from '../rules/cardForm';
import { ProgrammeSheet } from './ProgrammeSheet';

export function ProgrammeField({ form }: { form: CardForm }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'programme' });
  // After a scan, the programme is the only missing value.
  const [isOpen, setIsOpen] = useState(field.value === '' && form.getValues('isNumberScanned'));

  function handleSelect(name: string): void {
    setIsOpen(false);
    form.applyChanges(getProgrammeChanges(form.getValues(), name));
  }

  return (
    <Field label="Programme" error={fieldState.error?.message}>
      <PickerBox
        label="Programme"
        icon="chevron-down"
        text={field.value || undefined}
        placeholder="Choose or name one"
        invalid={fieldState.invalid}
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && <ProgrammeSheet onSelect={handleSelect} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}
