import { compareStrings } from '../../../utils/text';
import type { ListItem } from '../kinds';
import type { Reuse } from './reuse';

/** The `sourceIds` of `item` after an entry with `addedIds` has been merged into it. */
export function mergeSourceIds({ item, changes }: Reuse, addedIds: string[]): string[] {
  const { checked, quantity } = { ...item, ...changes };
  // Reopening a ticked item replaces its quantity.
  if (checked !== item.checked) return addedIds;

  const mergedIds = [...item.sourceIds, ...addedIds];
  if (item.sourceIds.length > 0 && addedIds.length > 0) return mergedIds;
  if (mergedIds.length === 0 || quantity === item.quantity) return item.sourceIds;
  // `item.id` represents the typed part of the quantity, which no other item covers.
  return [...mergedIds, item.id];
}

/** The open items whose every source is also in another item that is kept. */
export function findCoveredItems(items: readonly ListItem[]): ListItem[] {
  const keptSourceIds = new Set<string>();
  const coveredItems: ListItem[] = [];
  for (const item of items.filter(({ sourceIds }) => sourceIds.length > 0).sort(comparePrecedence)) {
    if (!item.checked && item.sourceIds.every((id) => keptSourceIds.has(id))) coveredItems.push(item);
    else item.sourceIds.forEach((id) => keptSourceIds.add(id));
  }
  return coveredItems;
}

/** Ticked items first, then those with the most sources. `id` breaks a tie, so both phones keep the same item. */
function comparePrecedence(left: ListItem, right: ListItem): number {
  return (
    Number(right.checked) - Number(left.checked) ||
    right.sourceIds.length - left.sourceIds.length ||
    compareStrings(left.id, right.id)
  );
}
