import { householdOf } from '../../../services/household/household';
import { householdKind } from '../../../services/household/kinds';
import { isSeeded, SEEDED_AT } from '../../../services/store/kind';
import type { Records } from '../../../services/store/records';
import type { SpokenItem, VoiceTarget } from '../../../services/voice/target';
import { listItemKind, pastItemKind } from '../kinds';
import { COMMON_ITEM_NAMES } from '../rules/commonItems';
import { orderAfter } from '../rules/contents';
import { findRedundantSpokenItems, parseSpokenEntry } from '../rules/spokenEntry';
import { pastItemsIndex } from '../rules/suggestions';
import { rememberUse } from './history';
import { readItems, shoppingListId } from './lists';

export const shoppingVoiceTarget: VoiceTarget = {
  itemKind: listItemKind,
  kinds: [householdKind, listItemKind, pastItemKind],
  isHidden: (records) => householdOf(records).hiddenModules.includes('lists'),
  getNextPosition,
  listItemNames,
  addItem: addSpokenItem,
};

/** Removes spoken items that repeat an open item. It edits no other item, so it cannot override a tick. */
export function removeRedundantSpokenItems(records: Records, syncedAt: number): void {
  if (!records.all(listItemKind).some(isSeeded)) return;
  const redundantItems = findRedundantSpokenItems(readItems(records, shoppingListId(records)));
  records.batch(() => {
    for (const { id, createdAt } of redundantItems) {
      // Without a pull since `createdAt`, the partner may already have bought the item that this one repeats.
      if (Date.parse(createdAt) < syncedAt) records.remove(listItemKind, id);
    }
  });
}

/** Writes a version dated 1 ms after the one that the intent posts. It wins over that one and loses to any edit. */
function addSpokenItem(records: Records, { id, text, createdAt }: SpokenItem): void {
  records.seed(listItemKind, id, { ...getNextPosition(records), text }, { createdAt });
  const item = records.get(listItemKind, id);
  if (!item) return;
  const { listId, order } = item;
  const entry = parseSpokenEntry(item.text);
  if (item.updatedAt === SEEDED_AT) records.reseed(listItemKind, id, { ...entry, listId, order });
  rememberUse(records, entry.text, listId);
}

function getNextPosition(records: Records): { listId: string; order: number } {
  const listId = shoppingListId(records);
  return { listId, order: orderAfter(readItems(records, listId)) };
}

/** Shopping's most used names, then the common ones. Other lists are excluded, because iOS displays these names. */
function listItemNames(records: Records, limit: number): string[] {
  const listId = shoppingListId(records);
  const pastNames = records
    .where(pastItemsIndex, listId)
    .slice(0, limit - COMMON_ITEM_NAMES.length)
    .map(({ text }) => text);
  // Not compared by `nameKey`, because Siri needs "egg" and "eggs" as separate phrases.
  const lowerCaseNames = new Set(pastNames.map((name) => name.toLowerCase()));
  return [...pastNames, ...COMMON_ITEM_NAMES.filter((name) => !lowerCaseNames.has(name))];
}
