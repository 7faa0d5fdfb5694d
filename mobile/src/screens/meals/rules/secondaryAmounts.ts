import {
  formatQuantity,
  matchQuantityPrefix,
  roundQuantity,
  scaleQuantity,
  type Quantity,
} from '../../../utils/quantity';
import { startsWithCountNoun } from './countNouns';

export const CONTAINERS = 'bag|block|bottle|box|can|carton|jar|package|packet|pack|pot|sachet|tin|tub|tube';
export const APPROXIMATION = /^(?:(?:about|approx\.?|approximately|around|roughly|ca\.) |~ ?)/i;

const CONTAINER_UNIT = new RegExp(`^(?:${CONTAINERS}|x .*)$`);
const CONNECTOR = /((?:^| )(?:\/|\+|about|and|approx\.?|ca\.|oder|or|ou|plus|with) )/i;
const ALTERNATIVE = /^(?:or|plus) /i;
const SIZE_WORD = /\b(?:each|into|je|per)\b/i;

/**
 * Scales the amounts that follow a line's main `quantity`, as in "1 cup (240 ml) milk" and "2 eggs plus 1 yolk".
 * Sizes, lengths and numbers without a known unit or noun stay unchanged.
 */
export function scaleSecondaryAmounts(description: string, quantity: Quantity, factor: number): string {
  return description.replace(/\(([^()]*)\)|[^()]+/g, (segment, parenthesized: string | undefined) => {
    if (parenthesized === undefined) {
      const [name = '', ...clauses] = segment.split(CONNECTOR);
      return SIZE_WORD.test(segment) ? segment : name + scaleClauses(clauses, factor);
    }
    return isSize(parenthesized, quantity) ? segment : `(${scaleClauses(parenthesized.split(CONNECTOR), factor)})`;
  });
}

/** True if `parenthesized` repeats `quantity` in another unit. */
export function isEquivalentAmount(parenthesized: string, quantity: Quantity): boolean {
  return !isSize(parenthesized, quantity) && matchAmount(parenthesized.replace(APPROXIMATION, '')) !== null;
}

/** True for the parentheses in "2 tins (400 g)", "2 (6 oz) fillets" and "2 steaks (about 200 g each)". */
function isSize(parenthesized: string, { unit }: Quantity): boolean {
  if (SIZE_WORD.test(parenthesized)) return true;
  if (ALTERNATIVE.test(parenthesized)) return false;
  return unit ? CONTAINER_UNIT.test(unit.singular) : !APPROXIMATION.test(parenthesized);
}

function scaleClauses(clauses: readonly string[], factor: number): string {
  const scaledClauses = clauses.map((clause) => {
    const match = matchAmount(clause);
    return match ? formatQuantity(roundQuantity(scaleQuantity(match.quantity, factor))) + match.remainder : clause;
  });
  return scaledClauses.join('');
}

function matchAmount(clause: string): ReturnType<typeof matchQuantityPrefix> {
  const match = matchQuantityPrefix(clause);
  if (!match) return null;
  const { unit } = match.quantity;
  const isAmount = unit ? unit.base !== 'cm' : startsWithCountNoun(match.remainder);
  return isAmount ? match : null;
}
