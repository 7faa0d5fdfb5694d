import { useCallback } from 'react';
import { useRecordsQuery } from '../../../hooks/useRecordsQuery';
import type { Records } from '../../../services/store/records';
import type { PlainDate } from '../../../utils/dates';
import { getMealTitle } from '../edits/recipes';
import { deletedRecipeKind, mealsByWeek, mealSlotKind, recipeKind, type MealSlot, type Recipe } from '../kinds';

export interface ResolvedMeal extends MealSlot {
  title: string;
  /** Undefined for free text and for a deleted recipe. */
  recipe: Recipe | undefined;
}

const KINDS = [mealSlotKind, recipeKind, deletedRecipeKind];

/** The filled slots of the week that begins on `weekStart`, unsorted. */
export function useWeekMeals(weekStart: PlainDate): readonly ResolvedMeal[] {
  const query = useCallback(
    (records: Records) =>
      records.where(mealsByWeek, weekStart).map((meal) => ({
        ...meal,
        title: getMealTitle(records, meal),
        recipe: meal.recipeId ? records.get(recipeKind, meal.recipeId) : undefined,
      })),
    [weekStart],
  );
  return useRecordsQuery(KINDS, query);
}
