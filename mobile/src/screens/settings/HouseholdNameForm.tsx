import type { ReactElement } from 'react';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useRecordForm } from '../../components/form/useRecordForm';
import { useHousehold } from '../../hooks/useHousehold';
import { householdKind } from '../../services/household/kinds';

export function HouseholdNameForm(): ReactElement {
  const form = useRecordForm({ kind: householdKind, id: useHousehold().id, defaults: {} });

  return (
    <FormScreen form={form} title="Rename household">
      <TextField
        control={form.control}
        name="name"
        label="Household name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => void form.submit()}
      />
    </FormScreen>
  );
}
