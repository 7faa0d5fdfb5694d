import type { Summary } from '../../navigation/summary';
import type { Records } from '../../services/store/records';
import { shoppingListId } from './edits/lists';
import { listKind, type List, type ListItem } from './kinds';

/** An item of a deleted list belongs to Shopping. */
export function findItemList(records: Records, { listId }: ListItem): List | undefined {
  return records.get(listKind, listId) ?? records.get(listKind, shoppingListId(records));
}

export function summarizeList({ id, name }: List): Summary {
  return { title: name, details: ['List'], icon: 'list', destination: { name: 'List', params: { listId: id } } };
}

export function summarizeItem({ id, text, quantity, checked }: ListItem, list: List): Summary {
  return {
    title: text,
    details: [list.name, checked && 'Ticked'],
    value: quantity,
    destination: { name: 'List', params: { listId: list.id, highlightId: id } },
  };
}
