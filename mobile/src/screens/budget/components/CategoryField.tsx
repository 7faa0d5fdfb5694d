import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { SelectField } from '../../../components/form/SelectField';
import type { FieldProps } from '../../../components/form/useField';
import type { OptionValue } from '../../../components/option';
import { useCategories } from '../hooks/useCategories';
import { getCategoryIcon } from '../rules/categoryIcons';

/** Holds a category id. */
export function CategoryField<Values extends FieldValues>(field: FieldProps<Values, OptionValue>): ReactElement {
  const { categories } = useCategories();
  const options = categories.map((category) => ({
    value: category.id,
    label: category.name,
    icon: getCategoryIcon(category),
  }));
  return <SelectField {...field} options={options} />;
}
