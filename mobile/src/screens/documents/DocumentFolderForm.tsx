import type { ReactElement } from 'react';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useRecordSaver } from '../../components/form/useRecordSaver';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { fold } from '../../utils/text';
import { documentFolderKind, folderSchema } from './kinds';

export function DocumentFolderForm({ route: { params } }: ScreenProps<'DocumentFolderForm'>): ReactElement {
  const records = useRecords();
  const { open } = useNavigate();
  const { record: folder, save } = useRecordSaver(documentFolderKind, params?.folderId);

  const isNameUnique = ({ name }: { name: string }): boolean =>
    records.all(documentFolderKind).every((other) => other.id === folder?.id || fold(other.name) !== fold(name));

  const form = useSchemaForm({
    schema: folderSchema.refine(isNameUnique, { path: ['name'], error: 'There is already a folder with this name.' }),
    defaults: { name: folder?.name ?? '' },
    onSubmit: (fields) => {
      const folderId = save(fields);
      if (folderId !== folder?.id) open({ name: 'DocumentFolder', params: { folderId } });
    },
  });

  return (
    <FormScreen
      form={form}
      title={folder ? 'Rename folder' : 'New folder'}
      saveLabel={folder ? 'Save' : 'Create folder'}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Passports, insurance, the flat…"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void form.submit()}
      />
    </FormScreen>
  );
}
