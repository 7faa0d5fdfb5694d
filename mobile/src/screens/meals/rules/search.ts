import { compareStrings, fold } from '../../../utils/text';
import type { Recipe } from '../kinds';

export interface RecipeMatch {
  recipe: Recipe;
  /** The first matching ingredient line, or null if the title alone matches. */
  ingredient: string | null;
}

/** Records and the store's arrays are immutable, so their identity is a valid cache key. */
function memoize<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    const value = cache.get(key) ?? compute(key);
    cache.set(key, value);
    return value;
  };
}

const foldTitle = memoize((recipe: Recipe) => fold(recipe.title));
const foldIngredients = memoize((recipe: Recipe) => recipe.ingredients.map(fold));
const sortByTitle = memoize((recipes: readonly Recipe[]) => [...recipes].sort(compareTitles));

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
