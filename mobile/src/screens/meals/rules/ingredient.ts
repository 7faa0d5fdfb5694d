import { formatQuantity, roundQuantity, scaleQuantity, splitQuantity, type Quantity } from '../../../utils/quantity';
import { inflectCountNoun } from './countNouns';
import { APPROXIMATION, CONTAINERS, scaleSecondaryAmounts } from './secondaryAmounts';

/** One line of a recipe. Without a `quantity`, `description` is the whole line, unchanged. */
export interface Ingredient {
  quantity: Quantity | null;
  description: string;
}

/** The notations of recipe sites, each with a replacement that `splitQuantity` parses. */
const REWRITES: readonly (readonly [pattern: RegExp, replacement: string])[] = [
  [/\s+/g, ' '],
  [APPROXIMATION, ''],
  // "1 and 1/2 cups"
  [/^(\d+) (?:and|&) (?=\d\/|[¼-¾⅐-⅞])/, '$1 '],
  // "2 or 3 shallots"
  [/\b(\d{1,3}) or (?=\d)/g, '$1-'],
  // "250 g - 300 g pasta" and "1 cup to 2 cups water"
  [/^([\d¼-¾⅐-⅞/., ]{1,8}?) ?([a-z]+) ?(?:[-–]|to) ?(?=[\d¼-¾⅐-⅞/., ]{1,8}\2s?\b)/i, '$1 to '],
  // "1 000 g flour"
  [/^(\d{1,2}) (?=000)/, '$1'],
  // "200g/7oz flour"
  [/([a-z]\.?) ?\/ ?(?=[\d¼-¾⅐-⅞])/gi, '$1 / '],
  // "1 C oats". A lower-case "c." is a spoon in French.
  [/^([\d¼-¾⅐-⅞/ ]{1,8})C\.? /, '$1 cup '],
  // "1 leek ((sliced))" and "1 leek (, sliced)"
  [/\(\(([^()]*)\)\)/g, '($1)'],
  [/\(, ?/g, '('],
  // "1 (400 g) can tomatoes"
  [new RegExp(`^([^a-z(]+)(\\([^()]+\\)) ((?:${CONTAINERS})(?:e?s)?) `, 'i'), '$1$3 $2 '],
  // "Juice of 1 lemon"
  [/^(?:the )?((?:finely |grated )*(?:juice|zest)(?: (?:and|&) (?:juice|zest))?) (?:of|from) (.+)$/i, '$2 ($1)'],
];

/** "0.3333333 cup" and "1.333 onions". Before grams or millilitres, the point separates thousands. */
const LONG_DECIMAL = /\b\d\.(?:\d{4,}|(?:333|667|[16]25|[38]75)(?! ?(?:g|gr|gram\w*|ml)\b))/g;
const POUNDS_AND_OUNCES = /\b(\d{1,2}) ?lbs?\.? (\d{1,2}) ?oz\b/gi;
/** Starts with a diameter, not an amount: "9 inch pie crust". */
const LEADING_DIAMETER = /^\d+ ?(?:inch|cm) .{0,30}\b(?:base|case|crust|dish|pan|shell|tin|tortilla)s?\b/i;
/** Precedes a trailing amount that is a size: "mozzarella balls, each 25 g". */
const SIZE_INTRODUCTION = /(?:^| )(?:à|each|je|per)$/i;

/** True for a line such as "For the sauce:". */
export function isGroupHeading(line: string): boolean {
  return /^\D.*:$/.test(line);
}

/** Parses `line` and multiplies its amounts by `factor`. */
export function scaleIngredient(line: string, factor: number): Ingredient {
  const { quantity, name } = splitQuantity(normalizeLine(line));
  const isSize = /^\D/.test(line) ? SIZE_INTRODUCTION.test(name) : LEADING_DIAMETER.test(line);
  if (!quantity || isSize) return { quantity: null, description: line };

  const scaled = scaleQuantity(quantity, factor);
  return { quantity: scaled, description: inflectCountNoun(scaleSecondaryAmounts(name, quantity, factor), scaled) };
}

export function formatRounded(quantity: Quantity): string {
  return formatQuantity(roundQuantity(quantity));
}

function normalizeLine(line: string): string {
  let text = line.replace(LONG_DECIMAL, (decimal) =>
    formatQuantity({ amount: Number(decimal), upTo: null, unit: null }),
  );
  text = text.replace(POUNDS_AND_OUNCES, (_match, pounds, ounces) => `${Number(pounds) * 16 + Number(ounces)} oz`);
  for (const [pattern, replacement] of REWRITES) text = text.replace(pattern, replacement);
  return text;
}
