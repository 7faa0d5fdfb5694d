import { useEffect, useRef, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { SelectField } from '../../../components/form/SelectField';
import { useField, type FieldProps } from '../../../components/form/useField';
import type { OptionValue } from '../../../components/option';
import { useRecords } from '../../../hooks/useRecords';
import { suggestCategory } from '../edits/categories';
import { useCategories } from '../hooks/useCategories';
import { getCategoryIcon } from '../rules/categoryIcons';

interface CategoryFieldProps<Values extends FieldValues> extends FieldProps<Values, OptionValue> {
  /** The merchant or name for which a category is suggested. */
  merchant: string | null;
  /** Keeps the value at the suggestion until the user selects another category. */
  followsSuggestion: boolean;
}

/** Holds a category id. */
export function CategoryField<Values extends FieldValues>({
  merchant,
  followsSuggestion,
  ...field
}: CategoryFieldProps<Values>): ReactElement {
  const records = useRecords();
  const { categories, otherCategory } = useCategories();
  const { value, onChange } = useField<Values, OptionValue>(field);
  const suggestion = suggestCategory(records, merchant);
  const suggestedId = (suggestion ?? otherCategory).id;
  const previousSuggestedId = useRef(suggestedId);

  useEffect(() => {
    if (followsSuggestion && value === previousSuggestedId.current && value !== suggestedId) onChange(suggestedId);
    previousSuggestedId.current = suggestedId;
  }, [followsSuggestion, value, suggestedId, onChange]);

  const options = categories.map((category) => ({
    value: category.id,
    label: category.name,
    icon: getCategoryIcon(category),
  }));
  return (
    <SelectField
      {...field}
      options={options}
      hint={value === suggestion?.id ? 'Suggested from the name.' : undefined}
    />
  );
}
