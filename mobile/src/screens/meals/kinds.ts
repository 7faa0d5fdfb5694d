import { z } from 'zod';
import { defineCachedIndex, defineIndex, defineKind, type RecordOf } from '../../services/store/kind';
import { getWeekStart, plainDateSchema } from '../../utils/dates';
import { optionalText, requiredText } from '../../utils/validation';

export const SLOTS = ['lunch', 'dinner'] as const;
export const MAX_SERVINGS = 999;
const MAX_LINE_COUNT = 300;
const MAX_URL_LENGTH = 8000;

const SERVINGS_MESSAGE = `Enter a whole number from 1 to ${MAX_SERVINGS}.`;

const servingsSchema = z.int(SERVINGS_MESSAGE).min(1, SERVINGS_MESSAGE).max(MAX_SERVINGS, SERVINGS_MESSAGE).nullable();
const linesSchema = z.array(z.string().trim().min(1)).max(MAX_LINE_COUNT, `Use at most ${MAX_LINE_COUNT} lines.`);

export const recipeSchema = z.object({
  title: requiredText('Give the recipe a title.'),
  ingredients: linesSchema,
  steps: linesSchema,
  servings: servingsSchema,
  sourceUrl: z
    .url({ protocol: /^https?$/, error: 'Enter a web address, such as example.com/soup.' })
    .max(MAX_URL_LENGTH, `Use at most ${MAX_URL_LENGTH} characters.`)
    .nullable(),
  imageRef: z.uuid().nullable(),
});

export const recipeKind = defineKind({
  name: 'recipe',
  version: 1,
  schema: recipeSchema,
  files: ({ imageRef }) => [imageRef],
});

/** The last title of a deleted recipe. Writing it into the meal slots would overwrite the partner's offline edits. */
export const deletedRecipeKind = defineKind({
  name: 'deletedRecipe',
  version: 1,
  schema: recipeSchema.pick({ title: true }),
});

export const mealTextSchema = optionalText();

/** The id derives from `date` and `slot`. Clearing sets the other fields to null, because a tombstone is final. */
export const mealSlotKind = defineKind({
  name: 'mealSlot',
  version: 1,
  schema: z.object({
    date: plainDateSchema,
    slot: z.enum(SLOTS),
    /** Identifies the planned meal, and moves with it to another slot. */
    mealId: z.uuid().nullable().default(null),
    recipeId: z.uuid().nullable().default(null),
    /** Free text, or the recipe's title when it was planned. */
    text: mealTextSchema,
    /** Null means the recipe's own servings. */
    servings: servingsSchema.default(null),
  }),
});

/** The ingredient lines of one meal that were added to Shopping, each with the scale factor that was added. */
export const addedIngredientsKind = defineKind({
  name: 'addedIngredients',
  version: 1,
  schema: z.object({ lines: z.array(z.object({ text: z.string(), factor: z.number().positive() })) }),
});

export const mealsKinds = [recipeKind, deletedRecipeKind, mealSlotKind, addedIngredientsKind];

export const recipesBySourceUrl = defineIndex(recipeKind, ({ sourceUrl }) => (sourceUrl ? [sourceUrl] : []));
/** Filled slots, keyed by the Monday of their week. */
export const mealsByWeek = defineCachedIndex('mealsByWeek', mealSlotKind, ({ date, text }) =>
  text ? [getWeekStart(date)] : [],
);
export const mealsByRecipe = defineIndex(mealSlotKind, ({ recipeId }) => (recipeId ? [recipeId] : []));

export type RecipeFields = z.output<typeof recipeSchema>;
export type Recipe = RecordOf<typeof recipeKind>;
export type MealSlot = RecordOf<typeof mealSlotKind>;
export type SlotPosition = Pick<MealSlot, 'date' | 'slot'>;
