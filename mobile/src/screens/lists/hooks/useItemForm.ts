import { z } from 'zod';
import { useSchemaForm, type SchemaForm } from '../../../components/form/useSchemaForm';
import { useRecords } from '../../../hooks/useRecords';
import { saveItem, type ItemDraft } from '../edits/items';
import { shoppingListId } from '../edits/lists';
import { listItemSchema, listKind, type ListItem } from '../kinds';
import { AISLES } from '../rules/aisles';

const schema = listItemSchema
  .pick({ text: true, quantity: true, listId: true })
  .extend({ aisle: z.enum(AISLES.map(({ id }) => id)).nullable() });

export type ItemForm = SchemaForm<z.input<typeof schema>, ItemDraft>;

/** `opened` is the item as the form first showed it. */
export function useItemForm(opened: ListItem): ItemForm {
  const records = useRecords();
  const listId = records.get(listKind, opened.listId)?.id ?? shoppingListId(records);
  return useSchemaForm({
    schema,
    defaults: { text: opened.text, quantity: opened.quantity ?? '', listId, aisle: null },
    onSubmit: (draft) => saveItem(records, opened, draft),
  });
}
