import { defineIndex } from '../../../services/store/kind';
import { memoizeByIdentity } from '../../../utils/memoize';
import { compareStrings, fold } from '../../../utils/text';
import { pastItemKind, type ListItem, type PastItem } from '../kinds';
import { readEntries, type Entry } from './entry';
import { keyOf, wordsOf } from './names';

const MAX_SUGGESTIONS = 4;

/** By the first letter of each word, and by list for when nothing is typed yet. The most used come first, then the latest. */
export const pastItemsIndex = defineIndex(
  pastItemKind,
  ({ text, uses, lastListId }) => (uses > 0 ? [lastListId, ...wordsOf(fold(text)).map((word) => word.charAt(0))] : []),
  (left, right) => right.uses - left.uses || compareStrings(right.updatedAt, left.updatedAt),
);

/** The group of `pastItemsIndex` that holds every match. */
export function pastItemsKey(typed: string, listId: string): string {
  return wordsOf(fold(typed))[0]?.charAt(0) ?? listId;
}

/** The one entry being typed, blank at first. Null where choosing a suggestion would throw away more than that. */
export function entryUnderWay(input: string): Entry | null {
  if (input.includes('\n')) return null;
  const reading = readEntries(input);
  if (reading.problem !== undefined) return null;
  return reading.entries[0] ?? { text: '', quantity: null, checked: false };
}

const getSpacedText = memoizeByIdentity(({ text }: PastItem) => spaced(text));

/** The names with a word that starts as `typed`, this list's first. `pastItems` is the group at `pastItemsKey`. */
export function findBestMatches(pastItems: readonly PastItem[], typed: string, listId: string): readonly PastItem[] {
  if (!typed) return pastItems;
  const start = spaced(typed);
  const matches = pastItems.filter((past) => getSpacedText(past).includes(start));
  const isFromHere = (past: PastItem): boolean => past.lastListId === listId;
  return [...matches.filter(isFromHere), ...matches.filter((past) => !isFromHere(past))];
}

const getOpenKeys = memoizeByIdentity(
  (items: readonly ListItem[]) => new Set(items.filter(({ checked }) => !checked).map(keyOf)),
);

/** The first few matches that are not open among `items` already. */
export function suggest(matches: readonly PastItem[], items: readonly ListItem[]): string[] {
  const openKeys = getOpenKeys(items);
  const names: string[] = [];
  for (const past of matches) {
    if (!openKeys.has(keyOf(past))) names.push(past.text);
    if (names.length === MAX_SUGGESTIONS) break;
  }
  return names;
}

function spaced(text: string): string {
  return ` ${wordsOf(fold(text)).join(' ')}`;
}
