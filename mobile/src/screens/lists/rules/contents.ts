import type { List, ListItem } from '../kinds';

type Ordered = Pick<ListItem, 'id' | 'order'>;

const GLIMPSE_LENGTH = 32;

/** The same on both phones, also where both added something at once. */
export function inOrder<Entry extends Ordered>(entries: readonly Entry[]): Entry[] {
  return [...entries].sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));
}

/**
 * An item whose list is gone shows under Shopping, which is why no index serves here.
 * Cleared items are tombstones, so `items` does not grow with the years.
 */
export function itemsOn(listId: string, lists: readonly List[], items: readonly ListItem[]): ListItem[] {
  const listIds = new Set(lists.map(({ id }) => id));
  const shoppingId = lists.find(({ isDefault }) => isDefault)?.id;
  return items.filter((item) => (listIds.has(item.listId) ? item.listId : shoppingId) === listId);
}

export function orderAfter(entries: readonly Ordered[]): number {
  return entries.reduce((last, { order }) => Math.max(last, order), 0) + 1;
}

/** A short line on what is still open. */
export function glimpseOf(items: readonly ListItem[]): string {
  if (items.length === 0) return 'Nothing on it yet';
  const names = inOrder(items.filter(({ checked }) => !checked)).map(({ text }) => text);
  if (names.length === 0) return 'All ticked';
  const characters = [...names.slice(0, GLIMPSE_LENGTH).join(', ')];
  const shown = characters.slice(0, GLIMPSE_LENGTH).join('');
  return characters.length > GLIMPSE_LENGTH ? `${shown.replace(/,? \S*$/, '')}…` : shown;
}
