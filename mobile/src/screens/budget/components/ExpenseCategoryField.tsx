import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useRecords } from '../../../hooks/useRecords';
import { suggestCategory } from '../edits/categories';
import type { ExpenseFormControl } from '../hooks/useExpenseForm';
import { CategoryField } from './CategoryField';

/** The category of one expense, marked while it equals the suggestion for the merchant. */
export function ExpenseCategoryField({ control }: { control: ExpenseFormControl }): ReactElement {
  const records = useRecords();
  const [merchant, categoryId] = useWatch({ control, name: ['merchant', 'categoryId'] });
  const hint = suggestCategory(records, merchant)?.id === categoryId ? 'Suggested for this shop.' : undefined;
  return <CategoryField control={control} name="categoryId" label="Category" hint={hint} />;
}
