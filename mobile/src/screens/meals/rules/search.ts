import { memoizeByIdentity } from '../../../utils/memoize';
import { compareStrings, fold } from '../../../utils/text';
import type { Recipe } from '../kinds';

export interface RecipeMatch {
  recipe: Recipe;
  /** The first matching ingredient line, or null if the title alone matches. */
  ingredient: string | null;
}

const foldTitle = memoizeByIdentity((recipe: Recipe) => fold(recipe.title));
const foldIngredients = memoizeByIdentity((recipe: Recipe) => recipe.ingredients.map(fold));
const sortByTitle = memoizeByIdentity((recipes: readonly Recipe[]) => [...recipes].sort(compareTitles));

/** Recipes that contain every word of `query` in the title or an ingredient. Title matches come first. */
export function searchRecipes(recipes: readonly Recipe[], query: string): RecipeMatch[] {
  const words = fold(query).split(/[ ,]+/).filter(Boolean);
  const titleMatches: RecipeMatch[] = [];
  const ingredientMatches: RecipeMatch[] = [];

  for (const recipe of sortByTitle(recipes)) {
    const lineIndexes = words
      .filter((word) => !foldTitle(recipe).includes(word))
      .map((word) => foldIngredients(recipe).findIndex((line) => line.includes(word)));
    const [firstIndex] = lineIndexes;
    if (firstIndex === undefined) titleMatches.push({ recipe, ingredient: null });
    else if (!lineIndexes.includes(-1)) {
      ingredientMatches.push({ recipe, ingredient: recipe.ingredients[firstIndex] ?? null });
    }
  }
  return [...titleMatches, ...ingredientMatches];
}

function compareTitles(first: Recipe, second: Recipe): number {
  return compareStrings(foldTitle(first), foldTitle(second)) || compareStrings(first.id, second.id);
}
