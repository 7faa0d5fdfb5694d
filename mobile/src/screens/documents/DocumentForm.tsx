import type { ReactElement } from 'react';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { documentKind, documentSchema } from './kinds';

const renameSchema = documentSchema.pick({ name: true });

export function DocumentForm({ route: { params } }: ScreenProps<'DocumentForm'>): ReactElement {
  const records = useRecords();
  // Not `useRecordForm`, which would recreate a permanently deleted document without its file.
  const form = useSchemaForm({
    schema: renameSchema,
    defaults: { name: records.get(documentKind, params.documentId)?.name ?? '' },
    onSubmit: (changes) => {
      const isUpdated = records.update(documentKind, params.documentId, changes);
      if (!isUpdated) throw new Error('This document has been deleted for good.');
    },
  });

  return (
    <FormScreen form={form} title="Rename document">
      <TextField
        control={form.control}
        name="name"
        label="Name"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => void form.submit()}
      />
    </FormScreen>
  );
}
