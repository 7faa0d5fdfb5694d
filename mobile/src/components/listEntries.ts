import type { Action } from './Button';

export interface Section<Item> {
  /** Needed only where two sections can have the same title. */
  key?: string;
  /** Without one, the items stand under no heading. */
  title?: string;
  action?: Action;
  items: readonly Item[];
}

export type ListEntry<Item> =
  | { type: 'heading'; key: string; title: string; count: number; action?: Action }
  | { type: 'item'; key: string; item: Item };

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
    for (const item of items) entries.push({ type: 'item', key: keyOf(item), item });
  }
  return entries;
}
