import { isSeeded } from '../../../services/store/kind';
import { formatQuantity, splitQuantity } from '../../../utils/quantity';
import { compareStrings } from '../../../utils/text';
import type { ListItem } from '../kinds';
import type { Entry } from './entry';
import { keyOf } from './names';

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
/** Longer phrases come first, because the first match is used. */
const SPOKEN_AMOUNTS: readonly (readonly [phrase: string, amount: string])[] = [
  ['half a dozen', '6'],
  ['a dozen', '12'],
  ['half a', '1/2'],
  ...NUMBER_WORDS.map((word, index) => [`${word} dozen`, String((index + 1) * 12)] as const),
  ...NUMBER_WORDS.map((word, index) => [`${word} and a half`, `${index + 1} 1/2`] as const),
  ...NUMBER_WORDS.map((word, index) => [word, String(index + 1)] as const),
];
const UNFINISHED_NUMBER = /^(?:hundred|thousand|quarters?|thirds?|and|or|to|point) /i;

/** Separates a transcript's quantity from its name. Assistants transcribe small numbers as words. */
export function parseSpokenEntry(transcript: string): Pick<Entry, 'text' | 'quantity'> {
  const text = transcript.replace(/([^.\s])\.$/, '$1');
  const { name, quantity } = splitQuantity(replaceLeadingNumberWords(text));
  return quantity ? { text: name, quantity: formatQuantity(quantity) } : { text, quantity: null };
}

/**
 * The spoken items among `items` that only repeat another open item. Of several such items the lowest id is kept,
 * so two phones that run this concurrently never remove them all.
 */
export function findRedundantSpokenItems(items: readonly ListItem[]): ListItem[] {
  const openItems = items.filter(({ checked }) => !checked);
  const keptKeys = new Set(openItems.filter((item) => !isPlainSpokenItem(item)).map(keyOf));
  const redundantItems: ListItem[] = [];
  for (const item of openItems.filter(isPlainSpokenItem).sort((a, b) => compareStrings(a.id, b.id))) {
    if (keptKeys.has(keyOf(item))) redundantItems.push(item);
    keptKeys.add(keyOf(item));
  }
  return redundantItems;
}

/** Whether `item` was spoken without a quantity and has not been edited. Only spoken items are seeded. */
function isPlainSpokenItem(item: ListItem): boolean {
  // Until the speaker's app has run, a quantity is still part of `text`.
  return isSeeded(item) && item.quantity === null && parseSpokenEntry(item.text).quantity === null;
}

function replaceLeadingNumberWords(text: string): string {
  const match = SPOKEN_AMOUNTS.find(([phrase]) => text.toLowerCase().startsWith(`${phrase} `));
  if (!match) return text;
  const [phrase, amount] = match;
  const remainder = text.slice(phrase.length + 1);
  return UNFINISHED_NUMBER.test(remainder) ? text : `${amount} ${remainder}`;
}
