import { defineIndex } from '../../../services/store/kind';
import { fold } from '../../../utils/text';
import { pastItemKind, type ListItem, type PastItem } from '../kinds';
import { readEntries, type Entry } from './entry';
import { keyOf, wordsOf } from './names';

const MAX_SUGGESTIONS = 4;

/** By the first letter of each word, and by list for when nothing is typed yet. */
export const pastItemsIndex = defineIndex(pastItemKind, ({ text, uses, lastListId }) =>
  uses > 0 ? [lastListId, ...wordsOf(fold(text)).map((word) => word.charAt(0))] : [],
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

/** Past names with a word that starts as typed: this list's first, then the most used, then the latest. */
export function bestMatches(pastItems: readonly PastItem[], typed: string, listId: string): PastItem[] {
  const start = spaced(typed);
  const isFromHere = (past: PastItem): number => Number(past.lastListId === listId);
  return pastItems
    .filter(({ text }) => !typed || spaced(text).includes(start))
    .sort((a, b) => isFromHere(b) - isFromHere(a) || b.uses - a.uses || (a.updatedAt < b.updatedAt ? 1 : -1));
}

/** The first few matches that are not open among `items` already. */
export function suggest(matches: readonly PastItem[], items: readonly ListItem[]): string[] {
  const open = new Set(items.filter(({ checked }) => !checked).map(keyOf));
  return matches
    .slice(0, open.size + MAX_SUGGESTIONS)
    .filter((past) => !open.has(keyOf(past)))
    .slice(0, MAX_SUGGESTIONS)
    .map(({ text }) => text);
}

function spaced(text: string): string {
  return ` ${wordsOf(fold(text)).join(' ')}`;
}
