import { useRecord, useRecordValue } from '../../../hooks/useRecords';
import { getMealTitle } from '../edits/recipes';
import { deletedRecipeKind, recipeKind, type MealSlot, type Recipe } from '../kinds';

/** `recipe` is undefined for free text and for a deleted recipe. */
export function useMeal(meal: MealSlot): { title: string; recipe: Recipe | undefined } {
  const recipe = useRecord(recipeKind, meal.recipeId);
  const title = useRecordValue(deletedRecipeKind, (records) => getMealTitle(records, meal));
  return { title, recipe };
}
