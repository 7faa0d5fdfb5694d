import type { Records } from '../../../services/store/records';
import { listItemKind, type ListItem } from '../kinds';
import type { AisleId } from '../rules/aisles';
import { orderAfter } from '../rules/contents';
import { chooseAisle, forgetUse, rememberUse } from './history';
import { readItems } from './lists';

export type ItemChanges = Partial<Pick<ListItem, 'text' | 'quantity' | 'listId'> & { aisle: AisleId }>;

export function setTicked(records: Records, itemId: string, checked: boolean): void {
  records.update(listItemKind, itemId, { checked, checkedBy: checked ? records.memberId : null });
}

/** False if the item is gone. */
export function editItem(records: Records, itemId: string, { aisle, ...changes }: ItemChanges): boolean {
  const before = records.get(listItemKind, itemId);
  if (!before) return false;
  const { text, listId } = { ...before, ...changes };
  const order = listId === before.listId ? before.order : orderAfter(readItems(records, listId));
  records.batch(() => {
    records.update(listItemKind, itemId, { ...changes, order });
    if (aisle) chooseAisle(records, text, aisle);
    if (text === before.text && listId === before.listId) return;
    forgetUse(records, before.text);
    rememberUse(records, text, listId);
  });
  return true;
}

export function removeItems(records: Records, items: readonly ListItem[]): void {
  records.batch(() => items.forEach(({ id }) => records.remove(listItemKind, id)));
}

export function restoreItems(records: Records, items: readonly ListItem[]): void {
  records.batch(() => items.forEach((item) => records.restore(listItemKind, item)));
}

/** Gives what it removed, for Undo. */
export function clearTicked(records: Records, listId: string): ListItem[] {
  const ticked = readItems(records, listId).filter(({ checked }) => checked);
  removeItems(records, ticked);
  return ticked;
}
