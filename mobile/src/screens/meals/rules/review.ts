import { addQuantities, type Measured } from '../../../utils/quantity';
import { MAX_TEXT_LENGTH } from '../../../utils/validation';
import { nameKey } from '../../lists/exports';
import { inflectCountNoun } from './countNouns';
import { formatRounded, isGroupHeading, scaleIngredient } from './ingredient';
import { getProducts } from './products';

/** A recipe at one scale, with what has been added to Shopping for it so far. */
export interface IngredientSource {
  mealId: string;
  title: string;
  ingredients: readonly string[];
  factor: number;
  /** The factor already added, by ingredient line. */
  addedFactors: ReadonlyMap<string, number>;
}

interface Origin {
  source: IngredientSource;
  ingredient: string;
}

export interface ReviewLine {
  /** Unique in a review, and unaffected by a change of servings. */
  key: string;
  text: string;
  quantity: string | null;
  /** True for an amount that an earlier review added. */
  isAdded: boolean;
  origins: readonly Origin[];
}

type Total = Measured & { origins: Origin[] };

/** Scales and merges the ingredients of `sources`. The pending lines come first, then those already added. */
export function buildReviewLines(sources: readonly IngredientSource[]): ReviewLine[] {
  const pending: Total[] = [];
  const added: Total[] = [];

  for (const source of sources) {
    for (const ingredient of source.ingredients.filter((line) => !isGroupHeading(line))) {
      const addedFactor = Math.min(source.addedFactors.get(ingredient) ?? 0, source.factor);
      if (addedFactor > 0) added.push(...scaleProducts({ source, ingredient }, addedFactor));
      if (addedFactor === source.factor) continue;
      const remaining = scaleProducts({ source, ingredient }, source.factor - addedFactor);
      // More servings need no second "salt to taste".
      pending.push(...remaining.filter(({ quantity }) => quantity !== null || addedFactor === 0));
    }
  }

  return [
    ...mergeTotals(pending).map((total) => createReviewLine(total, false)),
    ...mergeTotals(added).map((total) => createReviewLine(total, true)),
  ];
}

function scaleProducts(origin: Origin, factor: number): Total[] {
  return getProducts(scaleIngredient(origin.ingredient, factor)).map((product) => ({ ...product, origins: [origin] }));
}

function mergeTotals(totals: readonly Total[]): Total[] {
  const totalsByKey = new Map<string, Total>();
  for (const total of totals) {
    const key = getMergeKey(total);
    const previous = totalsByKey.get(key);
    totalsByKey.set(key, previous ? addTotals(previous, total) : total);
  }
  return [...totalsByKey.values()];
}

/** Equal for products with the same name whose units add up. */
function getMergeKey({ name, quantity }: Measured): string {
  const unitBase = quantity ? (quantity.unit?.base ?? 'count') : 'none';
  return `${nameKey(name)}/${unitBase}`;
}

function addTotals(first: Total, second: Total): Total {
  const quantity = first.quantity && second.quantity && addQuantities(first.quantity, second.quantity);
  return { name: first.name, quantity, origins: [...first.origins, ...second.origins] };
}

function createReviewLine(total: Total, isAdded: boolean): ReviewLine {
  const { name, quantity, origins } = total;
  const text = quantity ? inflectCountNoun(name, quantity) : name;
  return {
    key: `${isAdded ? 'added' : 'pending'}/${getMergeKey(total)}`,
    text: text.length > MAX_TEXT_LENGTH ? `${text.slice(0, MAX_TEXT_LENGTH - 1)}…` : text,
    quantity: quantity && formatRounded(quantity),
    isAdded,
    origins,
  };
}
