import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { Frame } from '../../components/Frame';
import { useAllRecords, useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { AisleField } from './components/AisleField';
import { useItemForm } from './hooks/useItemForm';
import { useItemRemoval } from './hooks/useItemRemoval';
import { listItemKind, listKind, type ListItem } from './kinds';
import { inOrder } from './rules/contents';

export function ListItemForm({ route: { params } }: ScreenProps<'ListItemForm'>): ReactElement {
  const records = useRecords();
  const { back } = useNavigate();
  // Read once, so that what is being typed outlasts the partner clearing the item.
  const [item] = useState(() => records.get(listItemKind, params.itemId));
  if (item) return <OpenItem item={item} />;

  return (
    <Frame>
      <EmptyState icon="trash-2" message="This item has been deleted." action={{ label: 'Close', onPress: back }} />
    </Frame>
  );
}

function OpenItem({ item }: { item: ListItem }): ReactElement {
  const form = useItemForm(item);
  const lists = inOrder(useAllRecords(listKind)).map(({ id, name }) => ({ value: id, label: name }));
  const { deleteItem } = useItemRemoval();
  const { control } = form;
  const saveOnReturn = { returnKeyType: 'done', onSubmitEditing: () => void form.submit() } as const;

  return (
    <FormScreen form={form} title="Edit item" deleteLabel="Delete item" onDelete={() => deleteItem(item.id)}>
      <TextField control={control} name="text" label="Item" {...saveOnReturn} />
      <TextField
        control={control}
        name="quantity"
        label="Quantity"
        placeholder="2, 500 g, a handful…"
        autoCapitalize="none"
        {...saveOnReturn}
      />
      {lists.length > 1 && <SelectField control={control} name="listId" label="List" options={lists} />}
      <AisleField control={control} />
    </FormScreen>
  );
}
