import { defineIndex } from '../../../services/store/kind';
import { compareStrings } from '../../../utils/text';
import { listItemKind, type ListItem } from '../kinds';

type Ordered = Pick<ListItem, 'id' | 'order'>;

const GLIMPSE_LENGTH = 32;

/** The same on both phones, also where both added something at once. */
function compareOrder(left: Ordered, right: Ordered): number {
  return left.order - right.order || compareStrings(left.id, right.id);
}

export function inOrder<Entry extends Ordered>(entries: readonly Entry[]): Entry[] {
  return [...entries].sort(compareOrder);
}

/** Keyed by `listId`, which can be that of a deleted list. Read a list's items with `readItems`. */
export const itemsByListIndex = defineIndex(listItemKind, ({ listId }) => [listId], compareOrder);

export function orderAfter(entries: readonly Ordered[]): number {
  return entries.reduce((last, { order }) => Math.max(last, order), 0) + 1;
}

/** A short line on what is still open. */
export function glimpseOf(items: readonly ListItem[]): string {
  if (items.length === 0) return 'Nothing on it yet';
  const names = items.filter(({ checked }) => !checked).map(({ text }) => text);
  if (names.length === 0) return 'All ticked';
  const characters = [...names.slice(0, GLIMPSE_LENGTH).join(', ')];
  const shown = characters.slice(0, GLIMPSE_LENGTH).join('');
  return characters.length > GLIMPSE_LENGTH ? `${shown.replace(/,? \S*$/, '')}…` : shown;
}
