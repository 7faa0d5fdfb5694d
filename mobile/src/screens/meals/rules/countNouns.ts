import type { Quantity } from '../../../utils/quantity';

// A closed list, because a recipe can be in any language and a general English rule would misspell its nouns.
const REGULAR_NOUNS =
  'apple aubergine avocado banana breast can carrot clove courgette cube cucumber egg eggplant fillet leek lemon lime onion orange pear sausage shallot stalk thigh tin tortilla yolk';

const NOUN_FORMS = [
  ...REGULAR_NOUNS.split(' ').map((singular) => ({ singular, plural: `${singular}s` })),
  { singular: 'chilli', plural: 'chillies' },
  { singular: 'leaf', plural: 'leaves' },
  { singular: 'potato', plural: 'potatoes' },
  { singular: 'tomato', plural: 'tomatoes' },
];

/** The last word before the first comma, parenthesis or the end. */
const HEAD_NOUN = /\b[a-z]+(?=,| \(|$)/;

const LEADING_NOUN = /^ ?(?:(?:large|medium|small) (?:celery |garlic |red )?)?([a-z]+)/;

export function startsWithCountNoun(text: string): boolean {
  return findNounForms(LEADING_NOUN.exec(text)?.[1] ?? '') !== undefined;
}

/** Makes the noun in `description` agree with `quantity`: "2 onions, sliced", "1 onion, sliced". */
export function inflectCountNoun(description: string, { amount, upTo, unit }: Quantity): string {
  if (unit) return description;
  return description.replace(HEAD_NOUN, (noun) => {
    const forms = findNounForms(noun);
    if (!forms) return noun;
    return (upTo ?? amount) > 1 ? forms.plural : forms.singular;
  });
}

function findNounForms(noun: string): (typeof NOUN_FORMS)[number] | undefined {
  return NOUN_FORMS.find(({ singular, plural }) => noun === singular || noun === plural);
}
