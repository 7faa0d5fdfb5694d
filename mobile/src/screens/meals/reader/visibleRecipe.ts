import { extractBlocks, normalizeSpaces, type TextBlock } from './htmlText';
import type { RecipeContent } from './parsedRecipe';
import { matchSectionHeading, matchServingsLabel, type RecipeSection } from './recipeLabels';
import { cleanIngredients, cleanSteps } from './recipeLines';

/** Rules out menus and tables of contents, which carry the same headings. */
const TYPICAL_LINE: Record<RecipeSection, RegExp> = { ingredients: /[\d¼-¾]/, steps: /^.{30}/ };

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
    ({ section, lines }) => lines.filter((line) => TYPICAL_LINE[section].test(line)).length > lines.length / 2,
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

/** Reads what a page shows, for the fields that its structured data leaves out. */
export function readVisibleRecipe(html: string): RecipeContent {
  const blocks = extractBlocks(html)
    .map((block) => ({ ...block, text: normalizeSpaces(block.text) }))
    .filter(({ text }) => text !== '');
  const lists = findLists(blocks);
  return {
    ingredients: cleanIngredients(lists.find(({ section }) => section === 'ingredients')?.lines ?? []),
    steps: cleanSteps(lists.find(({ section }) => section === 'steps')?.lines ?? []),
    servings: findServings(blocks),
  };
}
