import { derivedId } from '../../../services/household/household';
import type { Records } from '../../../services/store/records';
import { deletedRecipeKind, recipeKind, type MealSlot } from '../kinds';

export function deleteRecipe(records: Records, recipeId: string): void {
  const recipe = records.get(recipeKind, recipeId);
  if (!recipe) return;
  records.batch(() => {
    records.put(deletedRecipeKind, getDeletedRecipeId(records, recipeId), { title: recipe.title });
    records.remove(recipeKind, recipeId);
  });
}

/** The recipe's current title, its last title if it was deleted, or the slot's free text. */
export function getMealTitle(records: Records, { recipeId, text }: MealSlot): string {
  if (recipeId === null) return text ?? '';
  const recipe =
    records.get(recipeKind, recipeId) ?? records.get(deletedRecipeKind, getDeletedRecipeId(records, recipeId));
  return recipe?.title ?? text ?? '';
}

function getDeletedRecipeId(records: Records, recipeId: string): string {
  return derivedId(records, deletedRecipeKind.name, recipeId);
}
