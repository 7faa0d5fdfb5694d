import { useMemo } from 'react';
import { useAllRecords, useRecords } from '../../../hooks/useRecords';
import { listItemKind, nameKey, shoppingListId, type ListItem } from '../../lists/exports';

/** Returns a function that finds the unticked Shopping items with a given name. */
export function useOpenShoppingItems(): (name: string) => readonly ListItem[] {
  const records = useRecords();
  const items = useAllRecords(listItemKind);

  return useMemo(() => {
    const listId = shoppingListId(records);
    const itemsByName = new Map<string, ListItem[]>();
    for (const item of items) {
      if (item.checked || item.listId !== listId) continue;
      const key = nameKey(item.text);
      itemsByName.set(key, [...(itemsByName.get(key) ?? []), item]);
    }
    return (name) => itemsByName.get(nameKey(name)) ?? [];
  }, [items, records]);
}
