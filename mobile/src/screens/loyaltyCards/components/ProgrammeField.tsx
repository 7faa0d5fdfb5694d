import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Field } from '../../../components/form/Field';
import { PickerBox } from '../../../components/form/PickerBox';
import type { CardForm } from '../hooks/useCardForm';
import { getProgrammeChanges } from '../rules/cardForm';
import { ProgrammeSheet } from './ProgrammeSheet';

interface ProgrammeFieldProps {
  form: CardForm;
  /** Whether the programme sheet is shown. */
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
}

export function ProgrammeField({ form, isOpen, onOpenChange }: ProgrammeFieldProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'programme' });

  function handleSelect(name: string): void {
    onOpenChange(false);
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
        onOpen={() => onOpenChange(true)}
      />
      {isOpen && <ProgrammeSheet onSelect={handleSelect} onClose={() => onOpenChange(false)} />}
    </Field>
  );
}
