import type { AisleChoice } from '../kinds';
import { AISLE_WORDS } from './aisleWords';
import { keyOf, nameKey } from './names';

/** Stored in the couple's corrections, so an id never changes. */
export type AisleId = (typeof AISLE_WORDS)[number]['id'];
export type AisleFinder = (item: { readonly text: string }) => AisleId;

export const AISLES: readonly { id: AisleId; title: string }[] = AISLE_WORDS;

const LONGEST_PHRASE = 3;
/** What follows one of these only describes the thing: "tuna in olive oil". */
const AFTERTHOUGHT = /[,(]| (?:in|with|without|for|from) /i;
/** How a thing is kept says more than what it is: "frozen spinach". */
const KEPT_IN = new Map<string, AisleId>([
  ['frozen', 'frozen'],
  ['tinned', 'cupboard'],
  ['canned', 'cupboard'],
  ['dried', 'cupboard'],
]);

const findersByChoices = new WeakMap<readonly AisleChoice[], AisleFinder>();
let knownPhrases: Map<string, AisleId> | undefined;

/** The couple's corrections first, then the word list. Each version of an item is looked up once. */
export function aisleFinder(choices: readonly AisleChoice[]): AisleFinder {
  const finder = findersByChoices.get(choices) ?? createAisleFinder(choices);
  findersByChoices.set(choices, finder);
  return finder;
}

function createAisleFinder(choices: readonly AisleChoice[]): AisleFinder {
  const chosen = new Map(choices.map((choice) => [keyOf(choice), AISLES.find(({ id }) => id === choice.aisle)?.id]));
  const found = new WeakMap<object, AisleId>();
  return (item) => {
    const aisle = found.get(item) ?? chosen.get(keyOf(item)) ?? guessAisle(item.text);
    found.set(item, aisle);
    return aisle;
  };
}

export function guessAisle(text: string): AisleId {
  const [thing = text] = text.split(AFTERTHOUGHT);
  return aisleOfHeadNoun(thing) ?? 'other';
}

// In English the last noun says what a thing is: chicken stock is stock. The longest phrase ending there decides.
function aisleOfHeadNoun(text: string): AisleId | undefined {
  const words = nameKey(text).split(' ');
  const keptIn = words.map((word) => KEPT_IN.get(word)).find(Boolean);
  if (keptIn) return keptIn;
  for (let end = words.length; end > 0; end--) {
    for (let start = Math.max(0, end - LONGEST_PHRASE); start < end; start++) {
      const aisle = phrases().get(words.slice(start, end).join(' '));
      if (aisle) return aisle;
    }
  }
  return undefined;
}

// Built on first use, so that launch does not pay for it.
function phrases(): Map<string, AisleId> {
  return (knownPhrases ??= new Map(
    AISLE_WORDS.flatMap(({ id, words }) => words.split(',').map((phrase) => [nameKey(phrase), id] as const)),
  ));
}
