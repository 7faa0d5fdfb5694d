import { extractBlocks, normalizeText, type TextBlock } from './htmlText';
import type { RecipeContent } from './parsedRecipe';
import { matchSectionHeading, matchServingsLabel, type RecipeSection } from './recipeLabels';
import { cleanIngredients, cleanSteps } from './recipeLines';

/** Rules out menus and tables of contents, which carry the same headings. */
const TYPICAL_LINE: Record<RecipeSection, RegExp> = { ingredients: /[\d¼-¾]/, steps: /^.{30}|\.$/ };
/** A block such as "½ cup", which a page sets apart from the ingredient's name. */
const AMOUNT_BLOCK = /^[\d¼-¾].{0,20}$/;
/** How many blocks may lie between a heading and its first ingredient, or between two ingredients. */
const MAX_BLOCK_GAP = 8;
const MAX_HEADING_COUNT = 5;

/** The list items under each heading. Two other blocks in a row end a list, while one is only a subheading. */
function findLists(blocks: readonly TextBlock[]): { section: RecipeSection; lines: string[] }[] {
  const lists: { section: RecipeSection; lines: string[] }[] = [];
  let gapLength = Infinity;
  for (const { text, isListItem } of blocks) {
    const section = matchSectionHeading(text);
    if (section) {
      lists.push({ section, lines: [] });
      gapLength = 0;
    } else if (isListItem && gapLength < 2) {
      lists.at(-1)?.lines.push(text);
      gapLength = 0;
    } else {
      gapLength++;
    }
  }
  return lists.filter(
    ({ section, lines }) =>
      lines.length > 0 && lines.filter((line) => TYPICAL_LINE[section].test(line)).length >= lines.length / 2,
  );
}

/** A label and its number may be neighbouring blocks. */
function findServings(blocks: readonly TextBlock[]): number | null {
  for (const [index, { text }] of blocks.entries()) {
    const nextText = blocks[index + 1]?.text ?? '';
    const servings = matchServingsLabel(/^\d+$/.test(nextText) ? `${text} ${nextText}` : text);
    if (servings !== null) return servings;
  }
  return null;
}

/** The index of the block that contains each of `names`, in order after `headingIndex`. Null if one is missing. */
function findNameIndexes(names: readonly string[], texts: readonly string[], headingIndex: number): number[] | null {
  const indexes: number[] = [];
  for (const name of names) {
    const startIndex = (indexes.at(-1) ?? headingIndex) + 1;
    const offset = texts.slice(startIndex, startIndex + MAX_BLOCK_GAP).findIndex((text) => text.includes(name));
    if (offset === -1) return null;
    indexes.push(startIndex + offset);
  }
  return indexes;
}

/** False for a list of bare names, in which only the odd line has a number. */
export function hasAmounts(ingredients: readonly string[]): boolean {
  return ingredients.filter((line) => TYPICAL_LINE.ingredients.test(line)).length > ingredients.length / 5;
}

/** Replaces each of `names` with the visible line that also has its amount. */
export function restoreAmounts(names: string[], blocks: readonly TextBlock[]): string[] {
  const texts = blocks.map(({ text }) => text);
  const indexes = texts
    .flatMap((text, index) => (matchSectionHeading(text) === 'ingredients' ? index : []))
    .slice(0, MAX_HEADING_COUNT)
    .map((headingIndex) => findNameIndexes(names, texts, headingIndex))
    .find((candidate) => candidate !== null);
  if (!indexes) return names;

  const nameIndexes = new Set(indexes);
  const getAmount = (index: number): string => {
    const text = nameIndexes.has(index) ? '' : (texts[index] ?? '');
    return AMOUNT_BLOCK.test(text) && matchServingsLabel(text) === null ? text : '';
  };
  const countAmounts = (offset: number): number => indexes.filter((index) => getAmount(index + offset)).length;
  const isAmountFirst = countAmounts(-1) >= countAmounts(1);
  const lines = indexes.map((index) =>
    isAmountFirst ? [getAmount(index - 1), texts[index]] : [texts[index], getAmount(index + 1)],
  );
  return cleanIngredients(lines.map((parts) => parts.join(' ').trim()));
}

export function readVisibleBlocks(html: string): TextBlock[] {
  return extractBlocks(html)
    .map((block) => ({ ...block, text: normalizeText(block.text) }))
    .filter(({ text }) => text !== '');
}

/** Reads what a page shows, for the fields that its structured data leaves out. */
export function readVisibleRecipe(blocks: readonly TextBlock[]): RecipeContent {
  const lists = findLists(blocks);
  return {
    ingredients: cleanIngredients(lists.find(({ section }) => section === 'ingredients')?.lines ?? []),
    steps: cleanSteps(lists.find(({ section }) => section === 'steps')?.lines ?? []),
    servings: findServings(blocks),
  };
}
