import { derivedId } from '../../../services/household/household';
import type { Records } from '../../../services/store/records';
import type { PlainDate } from '../../../utils/dates';
import { addEntries, listItemKind, shoppingListId, undoAdditions } from '../../lists/exports';
import { addedIngredientsKind, mealsByWeek, mealSlotKind, recipeKind, type MealSlot } from '../kinds';
import type { IngredientSource, ReviewLine } from '../rules/review';
import { calculateScaleFactor } from '../rules/servings';
import { comparePositions } from '../rules/slots';
import { batchEdits, type Undo } from './undo';

/** What a review covers: a week (from `fromDate`, if set), one planned meal, or a recipe that is not planned. */
export type ReviewScope =
  { weekStart: PlainDate; fromDate?: PlainDate } | { mealSlotId: string } | { recipeId: string; servings: number };

type ScaledMeal = Pick<MealSlot, 'mealId' | 'recipeId' | 'servings'>;

export function readIngredientSources(records: Records, scope: ReviewScope, today: PlainDate): IngredientSource[] {
  return readMeals(records, scope, today).flatMap(({ mealId, recipeId, servings }) => {
    const recipe = recipeId ? records.get(recipeKind, recipeId) : undefined;
    if (!mealId || !recipe) return [];
    const { title, ingredients } = recipe;
    const factor = calculateScaleFactor(recipe, servings);
    return { mealId, title, ingredients, factor, addedFactors: readAddedFactors(records, mealId) };
  });
}

/** Merges `lines` into Shopping and records them as added, so that the next review does not select them. */
export function addLinesToShopping(records: Records, lines: readonly ReviewLine[]): Undo {
  const entries = lines.map((line) => ({
    id: deriveItemId(records, line),
    text: line.text,
    quantity: line.quantity,
    checked: false,
    // A line that is selected again is a deliberate repeat, so it counts as typed.
    sourceIds: line.isAdded ? [] : deriveSourceIds(records, line),
  }));
  const origins = lines.flatMap((line) => line.origins);
  const sources = [...new Set(origins.map(({ source }) => source))];

  return batchEdits(records, () => {
    const additions = addEntries(records, shoppingListId(records), entries);
    const markUndos = sources.map((source) => {
      const ingredients = origins.filter((origin) => origin.source === source).map(({ ingredient }) => ingredient);
      return markAsAdded(records, source, ingredients);
    });
    return [() => undoAdditions(records, additions), ...markUndos];
  });
}

function readMeals(records: Records, scope: ReviewScope, today: PlainDate): ScaledMeal[] {
  if ('weekStart' in scope) {
    const { weekStart, fromDate = weekStart } = scope;
    return records
      .where(mealsByWeek, weekStart)
      .filter(({ date }) => date >= fromDate)
      .sort(comparePositions);
  }
  if ('mealSlotId' in scope) {
    const meal = records.get(mealSlotKind, scope.mealSlotId);
    return meal ? [meal] : [];
  }
  // A recipe that is not planned counts as one meal a day.
  return [{ ...scope, mealId: derivedId(records, 'unplannedMeal', scope.recipeId, today) }];
}

function markAsAdded(records: Records, { mealId, factor }: IngredientSource, ingredients: readonly string[]): Undo {
  const previous = readAddedFactors(records, mealId);
  const updated = new Map(previous);
  for (const text of ingredients) updated.set(text, Math.max(factor, previous.get(text) ?? 0));
  writeAddedFactors(records, mealId, updated);
  return () => writeAddedFactors(records, mealId, previous);
}

function readAddedFactors(records: Records, mealId: string): Map<string, number> {
  const added = records.get(addedIngredientsKind, derivedId(records, addedIngredientsKind.name, mealId));
  return new Map(added?.lines.map(({ text, factor }) => [text, factor]));
}

function writeAddedFactors(records: Records, mealId: string, factors: ReadonlyMap<string, number>): void {
  const lines = [...factors].map(([text, factor]) => ({ text, factor }));
  records.put(addedIngredientsKind, derivedId(records, addedIngredientsKind.name, mealId), { lines });
}

/** The first unused id for `line`. Two offline phones that add the same meals therefore create the same items. */
function deriveItemId(records: Records, line: ReviewLine): string {
  const mealIds = line.origins.map(({ source }) => source.mealId);
  for (let attempt = 0; ; attempt++) {
    const id = derivedId(records, listItemKind.name, line.key, ...mealIds, String(attempt));
    if (!records.get(listItemKind, id) && !records.isDeleted(listItemKind, id)) return id;
  }
}

/** One id for each meal's share of `line`. It differs for a later share, such as that of additional servings. */
function deriveSourceIds(records: Records, line: ReviewLine): string[] {
  return line.origins.map(({ source, ingredient }) => {
    const factorRange = `${source.addedFactors.get(ingredient) ?? 0}-${source.factor}`;
    return derivedId(records, 'ingredientShare', line.key, source.mealId, ingredient, factorRange);
  });
}
