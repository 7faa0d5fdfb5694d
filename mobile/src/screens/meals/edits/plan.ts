import { derivedId } from '../../../services/household/household';
import type { Records } from '../../../services/store/records';
import { addDays, type PlainDate } from '../../../utils/dates';
import { mealsByRecipe, mealsByWeek, mealSlotKind, type MealSlot, type Recipe, type SlotPosition } from '../kinds';
import { batchEdits, type Undo } from './undo';

type Meal = Pick<MealSlot, 'mealId' | 'recipeId' | 'text' | 'servings'>;

const NO_MEAL: Meal = { mealId: null, recipeId: null, text: null, servings: null };

function getMealSlotId(records: Records, { date, slot }: SlotPosition): string {
  return derivedId(records, mealSlotKind.name, date, slot);
}

/** `servings` defaults to those of the latest meal with this recipe. */
export function planRecipe(
  records: Records,
  position: SlotPosition,
  recipe: Pick<Recipe, 'id' | 'title'>,
  servings = getLatestServings(records, recipe.id),
): Undo {
  return createMeal(records, position, { recipeId: recipe.id, text: recipe.title, servings });
}

export function planText(records: Records, position: SlotPosition, text: string): Undo {
  return createMeal(records, position, { recipeId: null, text, servings: null });
}

export function clearMeal(records: Records, position: SlotPosition): Undo {
  return writeMeal(records, position, NO_MEAL);
}

/** Swaps the contents of two slots, either of which can be empty. */
export function swapMeals(records: Records, first: SlotPosition, second: SlotPosition): Undo {
  const firstMeal = readSlot(records, first) ?? NO_MEAL;
  const secondMeal = readSlot(records, second) ?? NO_MEAL;
  return batchEdits(records, () => [writeMeal(records, second, firstMeal), writeMeal(records, first, secondMeal)]);
}

/** Copies the previous week's meals into the empty slots of the week that begins on `weekStart`. */
export function copyPreviousWeek(records: Records, weekStart: PlainDate): Undo {
  return batchEdits(records, () =>
    records.where(mealsByWeek, addDays(weekStart, -7)).flatMap((meal) => {
      const position = { date: addDays(meal.date, 7), slot: meal.slot };
      return readSlot(records, position)?.text ? [] : createMeal(records, position, meal);
    }),
  );
}

function readSlot(records: Records, position: SlotPosition): MealSlot | undefined {
  return records.get(mealSlotKind, getMealSlotId(records, position));
}

function getLatestServings(records: Records, recipeId: string): number | null {
  let latest: MealSlot | undefined;
  for (const meal of records.where(mealsByRecipe, recipeId)) {
    if (!latest || meal.date > latest.date) latest = meal;
  }
  return latest?.servings ?? null;
}

function createMeal(records: Records, position: SlotPosition, meal: Omit<Meal, 'mealId'>): Undo {
  // Two offline phones that plan the same recipe here derive the same id. Planning it here again derives a new one.
  const slotVersion = readSlot(records, position)?.updatedAt ?? '';
  const mealId = derivedId(records, 'meal', position.date, position.slot, meal.recipeId ?? '', slotVersion);
  return writeMeal(records, position, { ...meal, mealId });
}

function writeMeal(records: Records, { date, slot }: SlotPosition, { mealId, recipeId, text, servings }: Meal): Undo {
  const position = { date, slot };
  const previous = readSlot(records, position) ?? NO_MEAL;
  records.put(mealSlotKind, getMealSlotId(records, position), { ...position, mealId, recipeId, text, servings });
  return () => void writeMeal(records, position, previous);
}
