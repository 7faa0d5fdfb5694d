import type { ListItem } from '../kinds';
import { AISLES, type AisleFinder } from './aisles';
import { inOrder } from './contents';

/** An item's row carries only its id and reads the record itself, so that a tick changes no row of the layout. */
export type ListRow = { type: 'item'; id: string } | { type: 'heading'; id: string; title: string; count: number };

export interface Section {
  id: string;
  /** Null for the open items of a list without aisles. */
  title: string | null;
  items: readonly ListItem[];
}

export const TICKED_SECTION = 'ticked';

/** Open items first, by aisle if there is an `aisleOf`, then the ticked ones. */
export function sectionsOf(items: readonly ListItem[], aisleOf: AisleFinder | null): Section[] {
  const ordered = inOrder(items);
  const open = ordered.filter(({ checked }) => !checked);
  const sections: Section[] = aisleOf
    ? AISLES.map(({ id, title }) => ({ id, title, items: open.filter((item) => aisleOf(item) === id) }))
    : [{ id: 'open', title: null, items: open }];
  sections.push({ id: TICKED_SECTION, title: 'Ticked', items: ordered.filter(({ checked }) => checked) });
  return sections.filter((section) => section.items.length > 0);
}

export function rowsOf(sections: readonly Section[]): ListRow[] {
  return sections.flatMap(({ id, title, items }): ListRow[] => {
    const rows = items.map((item): ListRow => ({ type: 'item', id: item.id }));
    return title ? [{ type: 'heading', id, title, count: items.length }, ...rows] : rows;
  });
}

/** The `latest` items, ticked or not as they were when `placed`. Gives `placed` itself if no row has to move. */
export function holdTicks(placed: readonly ListItem[], latest: readonly ListItem[]): readonly ListItem[] {
  if (placed === latest) return placed;
  const placedById = new Map(placed.map((item) => [item.id, item]));
  if (placed.length === latest.length && latest.every(({ id, text }) => placedById.get(id)?.text === text))
    return placed;
  return latest.map((item) => {
    const { checked } = placedById.get(item.id) ?? item;
    return checked === item.checked ? item : { ...item, checked };
  });
}
