import { derivedId } from '../../../services/household/household';
import type { Records } from '../../../services/store/records';
import { aisleChoiceKind, listItemKind, listKind, type ListItem } from '../kinds';
import { aisleFinder } from '../rules/aisles';
import { inOrder, itemsByListIndex } from '../rules/contents';
import { inShownOrder } from '../rules/sections';
import { clearHistory } from './history';

export function shoppingListId(records: Records): string {
  return derivedId(records, listKind.name, 'shopping');
}

export function seedShoppingList(records: Records): void {
  records.seed(listKind, shoppingListId(records), { name: 'Shopping', isDefault: true });
}

/** The items of a list, sorted by `order`. An item whose list is gone belongs to Shopping. */
export function readItems(records: Records, listId: string): readonly ListItem[] {
  const list = records.get(listKind, listId);
  if (!list) return [];
  const items = records.where(itemsByListIndex, listId);
  if (!list.isDefault) return items;

  const orphanedItems = records
    .listKeys(itemsByListIndex)
    .filter((key) => !records.get(listKind, key))
    .flatMap((key) => records.where(itemsByListIndex, key));
  return orphanedItems.length > 0 ? inOrder([...items, ...orphanedItems]) : items;
}

/** What is still to buy, aisle by aisle. */
export function readOpenShopping(records: Records): ListItem[] {
  const open = readItems(records, shoppingListId(records)).filter(({ checked }) => !checked);
  return inShownOrder(open, aisleFinder(records.all(aisleChoiceKind)));
}

/** Deletes the list with its items and history. A no-op for Shopping. */
export function deleteList(records: Records, listId: string): void {
  if (listId === shoppingListId(records)) return;
  records.batch(() => {
    for (const { id } of readItems(records, listId)) records.remove(listItemKind, id);
    clearHistory(records, listId);
    records.remove(listKind, listId);
  });
}
