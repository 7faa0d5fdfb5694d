import { listJsonLdNodes } from './jsonLd';
import type { ParsedRecipe, RecipeContent } from './parsedRecipe';
import { readRecipeFields } from './recipeFields';
import { scanPage } from './scanPage';
import { isRecipeNode } from './schemaNode';
import { hasAmounts, readVisibleBlocks, readVisibleRecipe, restoreAmounts } from './visibleRecipe';

/** Collection pages list many recipes, and the page's own comes first. */
const MAX_CANDIDATE_COUNT = 20;
/** " | Site" or " - site.example". Other text after a dash is a subtitle. */
const SITE_NAME = / \| | - \w+\.\w/;

/** Reads the schema.org Recipe in a page's JSON-LD or microdata. Null if the page has none. */
export function parseRecipePage(html: string, url: string): ParsedRecipe | null {
  const { jsonLdScripts, microdataItems, openGraph, heading } = scanPage(html);
  const nodes = [...listJsonLdNodes(jsonLdScripts), ...microdataItems].filter(isRecipeNode);
  const candidates = nodes.slice(0, MAX_CANDIDATE_COUNT).map(readRecipeFields);
  let recipe = candidates.find(({ ingredients }) => ingredients.length > 0) ?? candidates[0];
  if (!recipe) return null;

  // Some pages describe one recipe twice, each time in part.
  for (const candidate of candidates) {
    if (candidate.title === recipe.title || !candidate.title) recipe = fillMissingFields(recipe, candidate);
  }
  if (!isComplete(recipe)) {
    const blocks = readVisibleBlocks(html);
    const ingredients = hasAmounts(recipe.ingredients)
      ? recipe.ingredients
      : restoreAmounts(recipe.ingredients, blocks);
    recipe = fillMissingFields({ ...recipe, ingredients }, readVisibleRecipe(blocks));
  }
  if (recipe.ingredients.length === 0 && recipe.steps.length === 0) return null;

  const imageUrl = recipe.imageUrl ?? openGraph.get('og:image');
  return {
    ...recipe,
    title: selectTitle(recipe.title, heading) || (openGraph.get('og:title') ?? ''),
    imageUrl: imageUrl ? resolveHttpUrl(imageUrl, url) : null,
  };
}

/** Prefers `heading` if `title` is missing, or is `heading` followed by the site's name. */
function selectTitle(title: string, heading: string): string {
  const hasSiteSuffix = heading !== '' && title.startsWith(heading) && SITE_NAME.test(title.slice(heading.length));
  return title === '' || hasSiteSuffix ? heading : title;
}

function isComplete({ ingredients, steps, servings }: ParsedRecipe): boolean {
  return hasAmounts(ingredients) && steps.length > 0 && servings !== null;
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
