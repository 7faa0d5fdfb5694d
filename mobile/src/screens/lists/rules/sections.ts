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

/** The `latest` items, each with its `checked` value in `previous`. Returns `previous` if no row has to move. */
export function holdTicks(previous: readonly ListItem[], latest: readonly ListItem[]): readonly ListItem[] {
  if (previous === latest) return previous;
  const isUnmoved = ({ id, text }: ListItem, index: number): boolean =>
    previous[index]?.id === id && previous[index].text === text;
  if (previous.length === latest.length && latest.every(isUnmoved)) return previous;

  const previousById = new Map(previous.map((item) => [item.id, item]));
  return latest.map((item) => {
    const { checked } = previousById.get(item.id) ?? item;
    return checked === item.checked ? item : { ...item, checked };
  });
}
