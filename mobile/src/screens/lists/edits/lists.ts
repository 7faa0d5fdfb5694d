import { derivedId } from '../../../services/household/household';
import type { Records } from '../../../services/store/records';
import { aisleChoiceKind, listItemKind, listKind, type ListItem } from '../kinds';
import { aisleFinder } from '../rules/aisles';
import { itemsOn } from '../rules/contents';
import { inShownOrder } from '../rules/sections';

export function shoppingListId(records: Records): string {
  return derivedId(records, listKind.name, 'shopping');
}

export function seedShoppingList(records: Records): void {
  records.seed(listKind, shoppingListId(records), { name: 'Shopping', isDefault: true });
}

export function readItems(records: Records, listId: string): ListItem[] {
  return itemsOn(listId, records.all(listKind), records.all(listItemKind));
}

/** What is still to buy, aisle by aisle. */
export function readOpenShopping(records: Records): ListItem[] {
  const open = readItems(records, shoppingListId(records)).filter(({ checked }) => !checked);
  return inShownOrder(open, aisleFinder(records.all(aisleChoiceKind)));
}

/** Deletes its items too. Shopping stays. */
export function deleteList(records: Records, listId: string): void {
  if (listId === shoppingListId(records)) return;
  records.batch(() => {
    for (const { id } of readItems(records, listId)) records.remove(listItemKind, id);
    records.remove(listKind, listId);
  });
}
