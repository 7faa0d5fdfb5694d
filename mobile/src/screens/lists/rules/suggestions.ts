import { defineIndex } from '../../../services/store/kind';
import { fold } from '../../../utils/text';
import { pastItemKind, type ListItem, type PastItem } from '../kinds';
import { keyOf, wordsOf } from './names';

const MAX_SUGGESTIONS = 4;

/** By the first letter of each word, and by list for when nothing is typed yet. */
export const pastItemsIndex = defineIndex(pastItemKind, ({ text, uses, lastListId }) =>
  uses > 0 ? [lastListId, ...wordsOf(fold(text)).map((word) => word.charAt(0))] : [],
);

export interface Prompt {
  /** The name so far, without its quantity. */
  typed: string;
  listId: string;
  /** What is on that list now. */
  items: readonly ListItem[];
}

/** The group of `pastItemsIndex` that holds every match. */
export function pastItemsKey(typed: string, listId: string): string {
  return wordsOf(fold(typed))[0]?.charAt(0) ?? listId;
}

/** Past names with a word that starts as typed: this list's first, then the most used. None that is still open. */
export function suggest(pastItems: readonly PastItem[], { typed, listId, items }: Prompt): string[] {
  const open = new Set(items.filter(({ checked }) => !checked).map(keyOf));
  const start = spaced(typed);
  const isFromHere = (past: PastItem): number => Number(past.lastListId === listId);
  return pastItems
    .filter((past) => !open.has(keyOf(past)) && (!typed || spaced(past.text).includes(start)))
    .sort((a, b) => isFromHere(b) - isFromHere(a) || b.uses - a.uses || (a.updatedAt < b.updatedAt ? 1 : -1))
    .slice(0, MAX_SUGGESTIONS)
    .map(({ text }) => text);
}

function spaced(text: string): string {
  return ` ${wordsOf(fold(text)).join(' ')}`;
}
