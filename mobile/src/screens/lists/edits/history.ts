import { derivedId } from '../../../services/household/household';
import type { Records } from '../../../services/store/records';
import { aisleChoiceKind, pastItemKind } from '../kinds';
import type { AisleId } from '../rules/aisles';
import { nameKey } from '../rules/names';
import { pastItemsIndex } from '../rules/suggestions';

// Not a tombstone: the id is derived from the name, so a tombstone would exclude that name permanently.
const ERASED_FIELDS = { text: '', uses: 0 };

export function rememberUse(records: Records, text: string, listId: string): void {
  const id = pastItemId(records, text);
  const uses = records.get(pastItemKind, id)?.uses ?? 0;
  records.put(pastItemKind, id, { text, uses: uses + 1, lastListId: listId });
}

/** Decrements the use count of `text`, and erases the name at zero. */
export function forgetUse(records: Records, text: string): void {
  const past = records.get(pastItemKind, pastItemId(records, text));
  if (past) records.update(pastItemKind, past.id, past.uses > 1 ? { uses: past.uses - 1 } : ERASED_FIELDS);
}

/** Erases every name that was last used on `listId`. */
export function clearHistory(records: Records, listId: string): void {
  records.batch(() => {
    for (const { id } of records.where(pastItemsIndex, listId)) records.update(pastItemKind, id, ERASED_FIELDS);
  });
}

/** Files this name under `aisle` from now on, on both phones. */
export function chooseAisle(records: Records, text: string, aisle: AisleId): void {
  records.put(aisleChoiceKind, derivedId(records, aisleChoiceKind.name, nameKey(text)), { text, aisle });
}

function pastItemId(records: Records, text: string): string {
  return derivedId(records, pastItemKind.name, nameKey(text));
}
