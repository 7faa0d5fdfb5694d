import type { ListItem } from '../kinds';
import { AISLES, type AisleFinder } from './aisles';
import { inOrder } from './contents';

export interface ItemSection {
  key: string;
  /** The open items of a list without aisles have none. */
  title?: string;
  items: readonly ListItem[];
}

export const TICKED_SECTION = 'ticked';

/** Open items first, by aisle if there is an `aisleOf`, then the ticked ones. */
export function sectionsOf(items: readonly ListItem[], aisleOf: AisleFinder | null): ItemSection[] {
  const ordered = inOrder(items);
  const open = ordered.filter(({ checked }) => !checked);
  const aisleIds = aisleOf && open.map(aisleOf);
  const sections: ItemSection[] = aisleIds
    ? AISLES.map(({ id, title }) => ({ key: id, title, items: open.filter((_, index) => aisleIds[index] === id) }))
    : [{ key: 'open', items: open }];
  sections.push({ key: TICKED_SECTION, title: 'Ticked', items: ordered.filter(({ checked }) => checked) });
  return sections.filter((section) => section.items.length > 0);
}

export function inShownOrder(items: readonly ListItem[], aisleOf: AisleFinder | null): ListItem[] {
  return sectionsOf(items, aisleOf).flatMap((section) => section.items);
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
