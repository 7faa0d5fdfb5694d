import {
  formatQuantity,
  parseQuantity,
  roundQuantity,
  scaleQuantity,
  splitQuantity,
  type Quantity,
} from '../../../utils/quantity';
import { inflectCountNoun } from './countNouns';

/** One line of a recipe. Without a `quantity`, `description` is the whole line, unchanged. */
export interface Ingredient {
  quantity: Quantity | null;
  description: string;
}

const CONTAINERS = 'bag|block|bottle|box|can|carton|jar|package|packet|pack|pot|sachet|tin|tub|tube';
const CONTAINER_UNIT = new RegExp(`^(?:${CONTAINERS}|x .*)$`);
const SIZE_BEFORE_CONTAINER = new RegExp(`^([^a-z(]+)(\\([^()]+\\)) ((?:${CONTAINERS})(?:e?s)?) `, 'i');
const CITRUS_PART = /^(?:the )?((?:finely |grated )*(?:juice|zest)(?: (?:and|&) (?:juice|zest))?) (?:of|from) (.+)$/i;
const APPROXIMATION = /^(?:about|approx\.?|approximately|around|roughly|ca\.|~) ?/i;

/** Captures the connector and the remainder in "200 g / 7 oz flour" and "1 cup plus 2 tbsp flour". */
export const SECOND_QUANTITY = /^(\/|or|plus|\+|and) (.+)$/i;
export const PARENTHESES = /\(([^()]*)\)/g;

/** True for a line such as "For the sauce:". */
export function isGroupHeading(line: string): boolean {
  return /^\D.*:$/.test(line);
}

/** Parses `line` and multiplies its amounts by `factor`. The size of a container is not scaled. */
export function scaleIngredient(line: string, factor: number): Ingredient {
  const { quantity, name } = splitQuantity(normalizeLine(line));
  if (!quantity) return { quantity: null, description: line };

  const scaled = scaleQuantity(quantity, factor);
  const description = scaleSecondQuantity(name, factor).replace(PARENTHESES, (original, content: string) => {
    const equivalent = parseEquivalent(content, quantity);
    if (!equivalent) return original;
    return `(${APPROXIMATION.exec(content)?.[0] ?? ''}${formatRounded(scaleQuantity(equivalent, factor))})`;
  });
  return { quantity: scaled, description: inflectCountNoun(description, scaled) };
}

/** Parses `text` as `quantity` in another unit, as in "1 cup (240 ml)". Null for a size, as in "2 tins (400 g)". */
export function parseEquivalent(text: string, { unit }: Quantity): Quantity | null {
  const isEquivalent = unit ? !CONTAINER_UNIT.test(unit.singular) : APPROXIMATION.test(text);
  return isEquivalent ? parseQuantity(text.replace(APPROXIMATION, '')) : null;
}

export function formatRounded(quantity: Quantity): string {
  return formatQuantity(roundQuantity(quantity));
}

function scaleSecondQuantity(description: string, factor: number): string {
  const [, connector, remainder = ''] = SECOND_QUANTITY.exec(description) ?? [];
  const { quantity, name } = splitQuantity(remainder);
  return quantity ? `${connector} ${formatRounded(scaleQuantity(quantity, factor))} ${name}` : description;
}

/** Rewrites the notations of recipe sites into those that `splitQuantity` parses. */
function normalizeLine(line: string): string {
  return line
    .replace(/\s+/g, ' ')
    .replace(APPROXIMATION, '')
    .replace(/\b\d\.\d{4,}/g, (decimal) => formatQuantity({ amount: Number(decimal), upTo: null, unit: null }))
    .replace(/^(\d+) (?:and|&) (?=\d\/|[¼-¾⅐-⅞])/, '$1 ')
    .replace(/^(\d+) or (?=\d)/, '$1-')
    .replace(/^([^a-z]+[a-z]+\.?) ?\/ ?(?=[\d¼-¾⅐-⅞])/i, '$1 / ')
    .replace(/\(\(([^()]*)\)\)/g, '($1)')
    .replace(/\(, ?/g, '(')
    .replace(SIZE_BEFORE_CONTAINER, '$1$3 $2 ')
    .replace(CITRUS_PART, (_line, part: string, fruit: string) => `${fruit}, ${part.toLowerCase()}`);
}
