export interface ParsedRecipe {
  title: string;
  ingredients: string[];
  steps: string[];
  servings: number | null;
  imageUrl: string | null;
}

export type RecipeContent = Pick<ParsedRecipe, 'ingredients' | 'steps' | 'servings'>;

/** The first whole number in `text`, so "4-6 servings" gives 4. Null if there is none above zero. */
export function parseServings(text: string): number | null {
  const servings = Number(/\d+/.exec(text.normalize('NFKC'))?.[0]);
  return servings > 0 ? servings : null;
}
