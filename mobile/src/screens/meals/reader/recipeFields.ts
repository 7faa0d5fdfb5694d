import { extractLines } from './htmlText';
import { parseServings, type ParsedRecipe } from './parsedRecipe';
import { cleanIngredients, cleanSteps } from './recipeLines';
import { getValues, isSchemaNode, type SchemaNode } from './schemaNode';

const MAX_LIST_DEPTH = 10;
/** Several times what a stored recipe can hold. */
const MAX_VALUE_LENGTH = 500_000;

/** The UN/CEFACT codes that schema.org's `unitCode` uses for kitchen units. */
const UNITS_BY_CODE = new Map(
  Object.entries({
    GRM: 'g',
    KGM: 'kg',
    MLT: 'ml',
    LTR: 'l',
    ONZ: 'oz',
    LBR: 'lb',
    G21: 'cup',
    G24: 'tbsp',
    G25: 'tsp',
  }),
);

/** Reads the fields of one schema.org Recipe, from either JSON-LD or microdata. */
export function readRecipeFields(recipe: SchemaNode): ParsedRecipe {
  const yields = getValues(recipe, 'recipeyield', 'yield').map((value) => parseServings(readText(value)));
  const ingredients = getValues(recipe, 'recipeingredient', 'recipeingredients', 'ingredients', 'ingredient');
  const steps = getValues(recipe, 'recipeinstructions', 'recipeinstruction', 'instructions', 'step');
  return {
    title: readProperty(recipe, 'name', 'headline'),
    ingredients: cleanIngredients(flattenLists(ingredients).flatMap(readIngredientLines)),
    steps: cleanSteps(flattenLists(steps).flatMap(readStepLines)),
    servings: yields.find((servings) => servings !== null) ?? null,
    imageUrl: getValues(recipe, 'image', 'photo', 'thumbnailurl').map(readUrl).find(Boolean) ?? null,
  };
}

function readLines(value: unknown): string[] {
  const content = isSchemaNode(value) ? (getValues(value, 'text', 'value', '@value', 'name')[0] ?? value) : value;
  if (typeof content === 'string' || typeof content === 'number') {
    return extractLines(String(content).slice(0, MAX_VALUE_LENGTH));
  }
  const html = isSchemaNode(content) ? content['@html'] : null;
  // A line break in a page's source is only white space.
  return typeof html === 'string' ? extractLines(html.slice(0, MAX_VALUE_LENGTH).replace(/\s+/g, ' ')) : [];
}

function readText(value: unknown): string {
  return readLines(value).join(' ');
}

function readProperty(node: SchemaNode, ...names: string[]): string {
  return readText(getValues(node, ...names)[0]);
}

function readUrl(image: unknown): string {
  const url = isSchemaNode(image) ? getValues(image, 'url', 'contenturl')[0] : image;
  return typeof url === 'string' && !url.startsWith('data:') ? url.trim().replaceAll('&amp;', '&') : '';
}

/** Replaces each HowToSection, ItemList and ListItem with its elements. `visited` stops cyclic references. */
function flattenLists(values: readonly unknown[], visited = new Set<SchemaNode>(), depth = 0): unknown[] {
  return values.flatMap((value) => {
    if (!isSchemaNode(value)) return [value];
    if (visited.has(value) || depth > MAX_LIST_DEPTH) return [];
    visited.add(value);
    // PHP encodes an array with gaps in its indexes as an object.
    const isIndexed = Object.keys(value).every((key) => /^\d+$/.test(key));
    const elements = isIndexed
      ? Object.values(value)
      : getValues(value, 'itemlistelement', 'item', 'steps', 'ingredients');
    return elements.length > 0 ? flattenLists(elements, visited, depth + 1) : [value];
  });
}

function readIngredientLines(ingredient: unknown): string[] {
  const isSplitIntoParts = isSchemaNode(ingredient) && getValues(ingredient, 'text', '@value', '@html').length === 0;
  if (!isSplitIntoParts) return readLines(ingredient);
  const name = readProperty(ingredient, 'name', 'ingredient');
  const [quantity] = getValues(ingredient, 'requiredquantity', 'quantity', 'amount', 'value');
  const unit = readUnit(isSchemaNode(quantity) ? quantity : ingredient);
  return [[readText(quantity), unit, name].filter(Boolean).join(' ')];
}

function readUnit(quantity: SchemaNode): string {
  return readProperty(quantity, 'unittext', 'unit') || (UNITS_BY_CODE.get(readProperty(quantity, 'unitcode')) ?? '');
}

function readStepLines(step: unknown): string[] {
  if (!isSchemaNode(step)) return readLines(step);
  const texts = getValues(step, 'text', 'description');
  return texts.length > 0 ? texts.flatMap(readLines) : readLines(step);
}
