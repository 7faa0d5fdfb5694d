import { saveDraft } from '../../../components/form/saveDraft';
import type { Records } from '../../../services/store/records';
import { listItemKind, type ListItem } from '../kinds';
import type { AisleId } from '../rules/aisles';
import { orderAfter } from '../rules/contents';
import { findCoveredItems } from '../rules/sources';
import { chooseAisle, forgetUse, rememberUse } from './history';
import { readItems } from './lists';

export interface ItemDraft extends Pick<ListItem, 'text' | 'quantity' | 'listId'> {
  /** Null unless one was chosen. */
  aisle: AisleId | null;
}

export function setTicked(records: Records, itemId: string, checked: boolean): void {
  records.update(listItemKind, itemId, { checked, checkedBy: checked ? records.memberId : null });
}

/** Saves the item's form. `opened` is the item as the form first showed it. */
export function saveItem(records: Records, opened: ListItem, { aisle, ...fields }: ItemDraft): void {
  const { text, quantity, listId } = fields;
  const isMoved = listId !== opened.listId;
  const order = isMoved ? orderAfter(readItems(records, listId)) : opened.order;
  const isChanged = isMoved || text !== opened.text || quantity !== opened.quantity;
  const sourceIds = isChanged ? [] : opened.sourceIds;
  records.batch(() => {
    // The partner's phone may be removing a covered item. Once it is removed here too, `saveDraft` saves a copy.
    if (isChanged && isCovered(records, opened)) records.remove(listItemKind, opened.id);
    saveDraft(records, listItemKind, opened, { ...fields, order, sourceIds });
    if (aisle) chooseAisle(records, text, aisle);
    if (isMoved || text !== opened.text) {
      forgetUse(records, opened.text);
      rememberUse(records, text, listId);
    }
  });
}

function isCovered(records: Records, item: ListItem): boolean {
  return item.sourceIds.length > 0 && findCoveredItems(records.all(listItemKind)).some(({ id }) => id === item.id);
}

/** Unlike clearing a ticked item, this also removes its use from the history. */
export function removeItem(records: Records, item: ListItem): void {
  records.batch(() => {
    records.remove(listItemKind, item.id);
    forgetUse(records, item.text);
  });
}

export function undoItemRemoval(records: Records, item: ListItem): void {
  records.batch(() => {
    records.restore(listItemKind, item);
    rememberUse(records, item.text, item.listId);
  });
}

export function restoreItems(records: Records, items: readonly ListItem[]): void {
  records.batch(() => items.forEach((item) => records.restore(listItemKind, item)));
}

/** Gives what it removed, for Undo. */
export function clearTicked(records: Records, listId: string): ListItem[] {
  const ticked = readItems(records, listId).filter(({ checked }) => checked);
  records.batch(() => ticked.forEach(({ id }) => records.remove(listItemKind, id)));
  return ticked;
}
