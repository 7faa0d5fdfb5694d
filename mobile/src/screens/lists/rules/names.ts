import { fold } from '../../../utils/text';

/** On their own, these are not several of their singular. */
const NOT_PLURALS = new Set(['peppers', 'glasses', 'greens', 'shorts']);

const keys = new WeakMap<object, string>();

/** What two spellings of one thing have in common: "Onions" and "onion", but not "red onion". Never shown. */
export function nameKey(text: string): string {
  const folded = fold(text).replace(/['’]/g, '');
  if (NOT_PLURALS.has(folded)) return folded;
  return wordsOf(folded).map(stem).join(' ') || folded;
}

/** A record's `nameKey`, worked out once for each version of it. */
export function keyOf(record: { readonly text: string }): string {
  const key = keys.get(record) ?? nameKey(record.text);
  keys.set(record, key);
  return key;
}

export function wordsOf(text: string): string[] {
  return text.split(/[\s\-–,.!?()]+/).filter(Boolean);
}

// A singular and its plural only have to meet, so "cookie" and "cookies" may both become "cooky".
function stem(word: string): string {
  if (word.length < 3) return word;
  return word
    .replace(/(lea|loa|hal)ves$/, '$1f')
    .replace(/([^s])s$/, '$1')
    .replace(/(ch|sh|ss|x|o)e$/, '$1')
    .replace(/ie?$/, 'y');
}
