import type { Records } from '../../../services/store/records';
import { listItemKind, type ListItem } from '../kinds';
import { inOrder, orderAfter } from '../rules/contents';
import type { Entry } from '../rules/entry';
import { keyOf } from '../rules/names';
import { findReuse, type Addition } from '../rules/reuse';
import { findCoveredItems, mergeSourceIds } from '../rules/sources';
import { forgetUse, rememberUse } from './history';
import { readItems } from './lists';

/** `id` is used if the entry becomes a new item. It must be unused, and defaults to a random id. */
type NewEntry = Entry & { id?: string; sourceIds?: string[] };

/** Adds `entries` to a list, merged with each other and with existing items of the same name. */
export function addEntries(records: Records, listId: string, entries: readonly NewEntry[]): Addition[] {
  const items = readItems(records, listId);
  const firstOrder = orderAfter(items);
  const byName = new Map<string, Map<string, ListItem>>(
    entries.map((entry) => [keyOf(entry), new Map<string, ListItem>()]),
  );
  const indexItem = (item: ListItem): unknown => byName.get(keyOf(item))?.set(item.id, item);
  // The partner's phone may be removing a covered item, and would remove a merged amount with it.
  const coveredItems = new Set(findCoveredItems(items));
  items.filter((item) => byName.has(keyOf(item)) && !coveredItems.has(item)).forEach(indexItem);

  return records.batch(() =>
    entries.flatMap((entry, index): Addition[] => {
      const reuse = findReuse(inOrder([...(byName.get(keyOf(entry))?.values() ?? [])]), entry);
      const id = reuse?.item.id ?? createItem(records, { ...entry, listId, order: firstOrder + index });
      if (reuse) {
        records.update(listItemKind, id, { ...reuse.changes, sourceIds: mergeSourceIds(reuse, entry.sourceIds ?? []) });
      }
      const after = records.get(listItemKind, id);
      if (!after) return [];
      indexItem(after);
      rememberUse(records, after.text, listId);
      return [{ before: reuse?.item ?? null, after }];
    }),
  );
}

function createItem(records: Records, { id, ...draft }: NewEntry & Pick<ListItem, 'listId' | 'order'>): string {
  if (id === undefined) return records.create(listItemKind, draft);
  records.put(listItemKind, id, draft);
  return id;
}

export function undoAdditions(records: Records, additions: readonly Addition[]): void {
  records.batch(() => {
    for (const { before, after } of [...additions].reverse()) {
      forgetUse(records, after.text);
      if (!before) {
        records.remove(listItemKind, after.id);
        continue;
      }
      const { quantity, sourceIds, checked, checkedBy } = before;
      records.update(listItemKind, after.id, { quantity, sourceIds, ...(checked && { checked, checkedBy }) });
    }
  });
}

/**
 * Removes the duplicates that two offline phones create by adding the same recipe amounts to Shopping. Only an item's
 * `author` removes it, because the partner's copy may lack an amount that was added since.
 */
export function removeCoveredItems(records: Records): void {
  const coveredItems = findCoveredItems(records.all(listItemKind)).filter(({ author }) => author === records.memberId);
  records.batch(() => coveredItems.forEach(({ id }) => records.remove(listItemKind, id)));
}
