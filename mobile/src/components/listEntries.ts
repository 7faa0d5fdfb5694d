import type { Action } from './Button';

export interface Section<Item> {
  /** Needed only where two sections can have the same title. */
  key?: string;
  /** Without one, the items stand under no heading. */
  title?: string;
  action?: Action;
  items: readonly Item[];
}

interface ItemEntry<Item> {
  type: 'item';
  key: string;
  item: Item;
  isHighlighted?: boolean;
}

export type ListEntry<Item> =
  { type: 'heading'; key: string; title: string; count: number; action?: Action } | ItemEntry<Item>;

const entriesByItem = new WeakMap<object, ItemEntry<unknown>>();

/** The same object for the same `item` and `key`, because FlashList renders a cell again when its entry is new. */
function getItemEntry<Item>(item: Item, key: string): ItemEntry<Item> {
  if (typeof item !== 'object' || item === null) return { type: 'item', key, item };
  const cachedEntry = entriesByItem.get(item);
  if (cachedEntry?.key === key) return cachedEntry as ItemEntry<Item>;
  const entry: ItemEntry<Item> = { type: 'item', key, item };
  entriesByItem.set(item, entry);
  return entry;
}

/** Headings and items as one flat list. An empty section is left out. */
export function listEntries<Item>(
  sections: readonly Section<Item>[],
  keyOf: (item: Item) => string,
): ListEntry<Item>[] {
  const entries: ListEntry<Item>[] = [];
  for (const { key, title, action, items } of sections) {
    if (title && items.length > 0) {
      entries.push({ type: 'heading', key: `heading:${key ?? title}`, title, count: items.length, action });
    }
    for (const item of items) entries.push(getItemEntry(item, keyOf(item)));
  }
  return entries;
}
