import { splitQuantity } from '../../../utils/quantity';
import { collapseWhitespace } from '../../../utils/text';
import type { RecipeFields } from '../kinds';
import type { ParsedRecipe } from '../reader/parsedRecipe';
import { matchSectionHeading, matchServingsLabel, type RecipeSection } from '../reader/recipeLabels';
import { cleanIngredients, cleanSteps, hasStepNumber, removeListMarker } from '../reader/recipeLines';
import { isGroupHeading } from './ingredient';

const HASHTAGS = /^#[^\s#]+(?: #[^\s#]+)*$/;
const MARKDOWN = /^#+ |\*\*|__/g;
/** Matches the title "15 minute noodles" and the value of "Preparation: 10 min". */
const DURATION = /^\d+[ -]?(?:min|mins|minutes?|minuten|h|hours?)\b/i;
/** "Prep time: 10 min" */
const TIME_LABEL = /^\D+\d+ ?(?:mins?|minutes?|minuten|h|hrs?|hours?|std)\b/i;
const SENTENCE_END = /[.!]$/;
const MAX_INGREDIENT_WORD_COUNT = 6;

interface Heading {
  section: RecipeSection;
  servings: number | null;
  /** The content after the colon, as in "Ingredients: 2 eggs, salt". */
  inlineLines: string[];
}

/** Splits plain text by its headings. Where a heading is missing, each line is classified by its own form. */
export function parseRecipeText(text: string): ParsedRecipe {
  const recipe: ParsedRecipe = { title: '', ingredients: [], steps: [], servings: null, imageUrl: null };
  const lines = splitLines(text)
    .filter((line) => !HASHTAGS.test(line))
    .map((line) => line.replace(MARKDOWN, ''));
  const headings = lines.map(parseHeading);
  const headedSections = new Set(headings.flatMap((heading) => heading?.section ?? []));
  let section: RecipeSection | null = null;

  for (const [index, line] of lines.entries()) {
    const heading = headings[index];
    const servings = matchServingsLabel(line);
    if (heading) {
      section = heading.section;
      recipe.servings ??= heading.servings;
      recipe[section].push(...heading.inlineLines);
    } else if (index === 0 && (headedSections.has('ingredients') || !isListItem(line))) {
      recipe.title = line.replace(/ ?[:|–-]$/, '');
      recipe.servings = servings;
    } else if (servings !== null && recipe.servings === null && section !== 'steps' && !isStepLike(line)) {
      recipe.servings = servings;
    } else {
      recipe[classifyLine(line, section, headedSections)].push(line);
    }
  }
  return {
    ...recipe,
    ingredients: cleanIngredients(recipe.ingredients.map(removeListMarker)),
    steps: cleanSteps(recipe.steps).map(removeListMarker),
  };
}

/** Writes the text that `parseRecipeText` reads back, followed by the source link. */
export function formatRecipeText({ title, servings, ingredients, steps, sourceUrl }: RecipeFields): string {
  const paragraphs = [
    servings === null ? title : `${title}\nServes ${servings}`,
    ingredients.length > 0 && ['Ingredients', ...ingredients.map((line) => `- ${line}`)].join('\n'),
    steps.length > 0 && ['Method', ...steps.map((step, index) => `${index + 1}. ${step}`)].join('\n'),
    sourceUrl,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

/** The non-empty lines of `text`, without bullets and step numbers. */
export function splitListItems(text: string): string[] {
  return splitLines(text).map(removeListMarker).filter(Boolean);
}

function splitLines(text: string): string[] {
  return text
    .split(/[\r\n\u2028\u2029]/)
    .map(collapseWhitespace)
    .filter(Boolean);
}

function parseHeading(line: string): Heading | null {
  const [label = '', ...afterColon] = line.split(':');
  const content = afterColon.join(':').trim();
  const section = matchSectionHeading(label);
  if (!section || SENTENCE_END.test(label) || DURATION.test(content)) return null;
  const inlineLines = section === 'ingredients' ? content.split(/[,;] /) : [content];
  return {
    section,
    servings: matchServingsLabel(label.replace(/^[^(]*\(/, '')),
    inlineLines: inlineLines.filter(Boolean),
  };
}

function classifyLine(
  line: string,
  section: RecipeSection | null,
  headedSections: ReadonlySet<RecipeSection>,
): RecipeSection {
  if (section === 'steps') return 'steps';
  if (section === 'ingredients' && headedSections.has('steps')) return 'ingredients';
  if (section === null && TIME_LABEL.test(line)) return 'steps';
  // An introduction above the ingredients is kept with the steps.
  if (section === null && headedSections.has('ingredients')) return 'steps';

  const content = removeListMarker(line);
  return hasLeadingQuantity(content) || isGroupHeading(content) || !isStepLike(line) ? 'ingredients' : 'steps';
}

function isStepLike(line: string): boolean {
  return hasStepNumber(line) || SENTENCE_END.test(line) || line.split(' ').length > MAX_INGREDIENT_WORD_COUNT;
}

function isListItem(line: string): boolean {
  return removeListMarker(line) !== line || hasLeadingQuantity(line);
}

function hasLeadingQuantity(line: string): boolean {
  return /^[\d¼-¾⅐-⅞]/.test(line) && !DURATION.test(line) && splitQuantity(line).quantity !== null;
}
