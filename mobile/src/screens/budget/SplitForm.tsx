import { useState, type ReactElement } from 'react';
import { FormScreen } from '../../components/form/FormScreen';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { useRecords } from '../../hooks/useRecords';
import { SplitField } from './components/SplitField';
import { saveDefaultSplit } from './edits/defaultSplit';
import { useDefaultSplit } from './hooks/useDefaultSplit';
import { defaultSplitKind } from './kinds';
import { EVEN_PERCENT } from './rules/balance';

const PRESET_PERCENTS = [EVEN_PERCENT, 60, 70, 40, 30];

export function SplitForm(): ReactElement {
  const records = useRecords();
  const defaultSplit = useDefaultSplit();
  // Read once, so that the field stays if the partner leaves while the form is open.
  const [initialSplit] = useState(defaultSplit ?? undefined);
  const form = useSchemaForm({
    schema: defaultSplitKind.schema,
    defaults: { split: initialSplit },
    onSubmit: ({ split }) => saveDefaultSplit(records, split),
  });

  return (
    <FormScreen form={form} title="How you split">
      {initialSplit && (
        <SplitField
          control={form.control}
          name="split"
          label="Split for new expenses"
          baseSplit={initialSplit}
          presetPercents={PRESET_PERCENTS}
        />
      )}
      <Notice message="Expenses that you have already entered keep their split." />
    </FormScreen>
  );
}
