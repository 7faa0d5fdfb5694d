import { listJsonLdNodes } from './jsonLd';
import type { ParsedRecipe, RecipeContent } from './parsedRecipe';
import { readRecipeFields } from './recipeFields';
import { scanPage } from './scanPage';
import { isRecipeNode } from './schemaNode';
import { readVisibleRecipe } from './visibleRecipe';

/** Collection pages list many recipes, and the page's own comes first. */
const MAX_CANDIDATE_COUNT = 20;

/** Reads the schema.org Recipe in a page's JSON-LD or microdata. Null if the page has none. */
export function parseRecipePage(html: string, url: string): ParsedRecipe | null {
  const { jsonLdScripts, microdataItems, openGraph } = scanPage(html);
  const nodes = [...listJsonLdNodes(jsonLdScripts), ...microdataItems].filter(isRecipeNode);
  const candidates = nodes.slice(0, MAX_CANDIDATE_COUNT).map(readRecipeFields);
  let recipe = candidates.find(({ ingredients }) => ingredients.length > 0) ?? candidates[0];
  if (!recipe) return null;

  // Some pages describe one recipe twice, each time in part.
  for (const candidate of candidates) {
    if (candidate.title === recipe.title) recipe = fillMissingFields(recipe, candidate);
  }
  if (!isComplete(recipe)) recipe = fillMissingFields(recipe, readVisibleRecipe(html));
  if (recipe.ingredients.length === 0 && recipe.steps.length === 0) return null;

  const imageUrl = recipe.imageUrl ?? openGraph.get('og:image');
  return {
    ...recipe,
    title: recipe.title || (openGraph.get('og:title') ?? ''),
    imageUrl: imageUrl ? resolveHttpUrl(imageUrl, url) : null,
  };
}

function isComplete({ ingredients, steps, servings }: ParsedRecipe): boolean {
  return ingredients.length > 0 && steps.length > 0 && servings !== null;
}

function fillMissingFields(recipe: ParsedRecipe, source: RecipeContent): ParsedRecipe {
  return {
    ...recipe,
    ingredients: recipe.ingredients.length > 0 ? recipe.ingredients : source.ingredients,
    steps: recipe.steps.length > 0 ? recipe.steps : source.steps,
    servings: recipe.servings ?? source.servings,
  };
}

function resolveHttpUrl(reference: string, baseUrl: string): string | null {
  try {
    const { href, protocol } = new URL(reference, baseUrl);
    return /^https?:$/.test(protocol) ? href : null;
  } catch {
    return null;
  }
}
