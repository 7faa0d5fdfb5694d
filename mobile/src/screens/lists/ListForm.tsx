import type { ReactElement } from 'react';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useRecordForm } from '../../components/form/useRecordForm';
import { useAllRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { listKind } from './kinds';
import { orderAfter } from './rules/contents';

export function ListForm({ route: { params } }: ScreenProps<'ListForm'>): ReactElement {
  const lists = useAllRecords(listKind);
  const { open } = useNavigate();
  const form = useRecordForm({
    kind: listKind,
    id: params?.listId,
    defaults: { name: '', order: orderAfter(lists) },
    onSaved: (listId) => listId !== params?.listId && open({ name: 'List', params: { listId, startTyping: true } }),
  });

  return (
    <FormScreen
      form={form}
      title={form.record ? 'Rename list' : 'New list'}
      saveLabel={form.record ? 'Save' : 'Create list'}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Packing, gift ideas, films to see…"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void form.submit()}
      />
    </FormScreen>
  );
}
