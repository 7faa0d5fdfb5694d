import { counted } from '../../../utils/text';
import type { Recipe } from '../kinds';

type RecipeYield = Pick<Recipe, 'servings'>;

/** A recipe without servings is scaled in batches, starting from one. */
export function getBaseServings(recipe: RecipeYield): number {
  return recipe.servings ?? 1;
}

export function calculateScaleFactor(recipe: RecipeYield, servings: number | null): number {
  return servings === null ? 1 : servings / getBaseServings(recipe);
}

export function formatServings(recipe: RecipeYield, servings: number | null): string {
  const count = servings ?? getBaseServings(recipe);
  return recipe.servings === null ? counted(count, 'batch', 'batches') : counted(count, 'serving');
}
