import { groupByKey } from '../../../utils/collections';
import type { ListItem } from '../kinds';
import { AISLES, type AisleFinder } from './aisles';

export interface ItemSection {
  key: string;
  /** The open items of a list without aisles have none. */
  title?: string;
  items: readonly ListItem[];
}

export const TICKED_SECTION = 'ticked';
const OPEN_SECTION = 'open';

const SECTION_HEADINGS: readonly { id: string; title?: string }[] = [
  { id: OPEN_SECTION },
  ...AISLES,
  { id: TICKED_SECTION, title: 'Ticked' },
];

/** Open items first, by aisle if there is an `aisleOf`, then the ticked ones. A section keeps the order of `items`. */
export function sectionsOf(items: readonly ListItem[], aisleOf: AisleFinder | null): ItemSection[] {
  const groups = groupByKey<ListItem, string>(items, (item) =>
    item.checked ? TICKED_SECTION : (aisleOf?.(item) ?? OPEN_SECTION),
  );
  return SECTION_HEADINGS.flatMap(({ id, title }) => {
    const group = groups.get(id);
    return group ? { key: id, title, items: group } : [];
  });
}

export function inShownOrder(items: readonly ListItem[], aisleOf: AisleFinder | null): ListItem[] {
  return sectionsOf(items, aisleOf).flatMap((section) => section.items);
}

/** The `latest` items, ticked or not as they were when `placed`. Gives `placed` itself if no row has to move. */
export function holdTicks(placed: readonly ListItem[], latest: readonly ListItem[]): readonly ListItem[] {
  if (placed === latest) return placed;
  const isUnmoved = ({ id, text }: ListItem, index: number): boolean =>
    placed[index]?.id === id && placed[index].text === text;
  if (placed.length === latest.length && latest.every(isUnmoved)) return placed;

  const placedById = new Map(placed.map((item) => [item.id, item]));
  return latest.map((item) => {
    const { checked } = placedById.get(item.id) ?? item;
    return checked === item.checked ? item : { ...item, checked };
  });
}
