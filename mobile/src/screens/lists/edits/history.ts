import { derivedId } from '../../../services/household/household';
import type { Records } from '../../../services/store/records';
import { aisleChoiceKind, pastItemKind } from '../kinds';
import type { AisleId } from '../rules/aisles';
import { nameKey } from '../rules/names';

export function rememberUse(records: Records, text: string, listId: string): void {
  const id = pastItemId(records, text);
  const uses = records.get(pastItemKind, id)?.uses ?? 0;
  records.put(pastItemKind, id, { text, uses: uses + 1, lastListId: listId });
}

/** Takes back one use, so that a corrected typo is not suggested. A tombstone would bar the name for good. */
export function forgetUse(records: Records, text: string): void {
  const past = records.get(pastItemKind, pastItemId(records, text));
  if (past?.uses) records.update(pastItemKind, past.id, { uses: past.uses - 1 });
}

/** Files this name under `aisle` from now on, on both phones. */
export function chooseAisle(records: Records, text: string, aisle: AisleId): void {
  records.put(aisleChoiceKind, derivedId(records, aisleChoiceKind.name, nameKey(text)), { text, aisle });
}

function pastItemId(records: Records, text: string): string {
  return derivedId(records, pastItemKind.name, nameKey(text));
}
