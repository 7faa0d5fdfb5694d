import type { ReactElement } from 'react';
import { z } from 'zod';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useRecordSaver } from '../../components/form/useRecordSaver';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useConfirm } from '../../context/ConfirmContext';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { deleteCategory, getNextCategoryOrder } from './edits/categories';
import { useCategories } from './hooks/useCategories';
import { categoryKind, categorySchema, type Category } from './kinds';
import { parseKeywords } from './rules/categories';
import { CATEGORY_ICONS } from './rules/categoryIcons';

const categoryFormSchema = categorySchema.extend({
  keywords: z.string().transform(parseKeywords).pipe(categorySchema.shape.keywords),
});

const ICON_OPTIONS = CATEGORY_ICONS.map(({ icon, label }) => ({ value: icon, label, icon }));

export function CategoryForm({ route: { params } }: ScreenProps<'CategoryForm'>): ReactElement {
  const records = useRecords();
  const confirm = useConfirm();
  const { otherCategory } = useCategories();
  const { record, save } = useRecordSaver(categoryKind, params?.categoryId);
  const form = useSchemaForm({
    schema: categoryFormSchema,
    defaults: record
      ? { ...record, keywords: record.keywords.join(', ') }
      : { name: '', icon: 'tag', keywords: '', order: getNextCategoryOrder(records) },
    onSubmit: save,
  });

  async function confirmAndDelete({ id, name }: Category): Promise<boolean> {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message: `Its expenses and fixed costs will show under ${otherCategory.name}.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) deleteCategory(records, id);
    return isConfirmed;
  }

  return (
    <FormScreen
      form={form}
      title={record ? 'Edit category' : 'New category'}
      deleteLabel="Delete category"
      onDelete={record && record.id !== otherCategory.id ? () => confirmAndDelete(record) : undefined}
    >
      <TextField control={form.control} name="name" label="Name" autoFocus={!record} />
      <TextField
        control={form.control}
        name="keywords"
        label="Keywords"
        hint="Separate them with commas. “grocer” also finds “Corner Grocery”."
        multiline
        autoCapitalize="none"
      />
      <ChoiceField control={form.control} name="icon" label="Icon" options={ICON_OPTIONS} />
    </FormScreen>
  );
}
