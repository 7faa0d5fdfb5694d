import { useMemo } from 'react';
import { useAllRecords, useRecords } from '../../../hooks/useRecords';
import { groupByKey } from '../../../utils/collections';
import { listItemKind, nameKey, shoppingListId, type ListItem } from '../../lists/exports';

/** Returns a function that finds the unticked Shopping items with a given name. */
export function useOpenShoppingItems(): (name: string) => readonly ListItem[] {
  const records = useRecords();
  const items = useAllRecords(listItemKind);

  return useMemo(() => {
    const listId = shoppingListId(records);
    const openItems = items.filter((item) => !item.checked && item.listId === listId);
    const itemsByName = groupByKey(openItems, ({ text }) => nameKey(text));
    return (name) => itemsByName.get(nameKey(name)) ?? [];
  }, [items, records]);
}
