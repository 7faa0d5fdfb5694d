import { useMemo } from 'react';
import { useAllRecords, useRecords } from '../../../hooks/useRecords';
import { createCategoryLookup, type CategoryLookup } from '../edits/categories';
import { categoryKind } from '../kinds';

export function useCategories(): CategoryLookup {
  const records = useRecords();
  const categories = useAllRecords(categoryKind);
  return useMemo(() => createCategoryLookup(records, categories), [records, categories]);
}
