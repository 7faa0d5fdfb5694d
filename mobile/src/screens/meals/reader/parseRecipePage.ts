import { listJsonLdNodes } from './jsonLd';
import type { ParsedRecipe } from './parsedRecipe';
import { readRecipeFields } from './recipeFields';
import { scanPage } from './scanPage';
import { isRecipeNode } from './schemaNode';

/** Collection pages list many recipes, and the page's own comes first. */
const MAX_CANDIDATE_COUNT = 20;

/** Reads the schema.org Recipe in a page's JSON-LD or microdata. Null if the page has none. */
export function parseRecipePage(html: string, url: string): ParsedRecipe | null {
  const { jsonLdScripts, microdataItems, openGraph } = scanPage(html);
  const nodes = [...listJsonLdNodes(jsonLdScripts), ...microdataItems].filter(isRecipeNode);
  const candidates = nodes.slice(0, MAX_CANDIDATE_COUNT).map(readRecipeFields);
  const recipe =
    candidates.find(({ ingredients }) => ingredients.length > 0) ?? candidates.find(({ steps }) => steps.length > 0);
  if (!recipe) return null;

  // Some pages describe one recipe twice, each time in part.
  const copies = [recipe, ...candidates.filter(({ title }) => title === recipe.title || title === '')];
  const imageUrl = copies.find((copy) => copy.imageUrl)?.imageUrl ?? openGraph.get('og:image');
  return {
    title: recipe.title || (openGraph.get('og:title') ?? ''),
    ingredients: recipe.ingredients,
    steps: copies.find(({ steps }) => steps.length > 0)?.steps ?? [],
    servings: copies.find(({ servings }) => servings !== null)?.servings ?? null,
    imageUrl: imageUrl ? resolveHttpUrl(imageUrl, url) : null,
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
