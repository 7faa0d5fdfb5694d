import { useMemo } from 'react';
import { useAllRecords } from '../../../hooks/useRecords';
import { listItemKind, listKind, type ListItem } from '../kinds';
import { itemsOn } from '../rules/contents';

export function useItemsOn(listId: string): readonly ListItem[] {
  const lists = useAllRecords(listKind);
  const items = useAllRecords(listItemKind);
  return useMemo(() => itemsOn(listId, lists, items), [listId, lists, items]);
}
