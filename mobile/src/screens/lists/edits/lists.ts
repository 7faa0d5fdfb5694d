import { derivedId } from '../../../services/household/household';
import type { Records } from '../../../services/store/records';
import { listItemKind, listKind, type ListItem } from '../kinds';
import { itemsOn, orderAfter } from '../rules/contents';

export function shoppingListId(records: Records): string {
  return derivedId(records, listKind.name, 'shopping');
}

export function seedShoppingList(records: Records): void {
  records.seed(listKind, shoppingListId(records), { name: 'Shopping', isDefault: true });
}

export function readItems(records: Records, listId: string): ListItem[] {
  return itemsOn(listId, records.all(listKind), records.all(listItemKind));
}

export function createList(records: Records, name: string): string {
  return records.create(listKind, { name, order: orderAfter(records.all(listKind)) });
}

/** Deletes its items too. Shopping stays. */
export function deleteList(records: Records, listId: string): void {
  if (listId === shoppingListId(records)) return;
  records.batch(() => {
    for (const { id } of readItems(records, listId)) records.remove(listItemKind, id);
    records.remove(listKind, listId);
  });
}
