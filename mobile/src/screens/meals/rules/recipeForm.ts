import { z } from 'zod';
import { recipeSchema, type RecipeFields } from '../kinds';
import { findLink } from './links';
import { splitListItems } from './recipeText';

const { shape } = recipeSchema;

/** Converts the form's text to recipe fields, which `recipeSchema` then validates. */
export const recipeFormSchema = recipeSchema.extend({
  ingredients: z.string().transform(splitListItems).pipe(shape.ingredients),
  steps: z.string().transform(splitListItems).pipe(shape.steps),
  servings: z
    .string()
    .trim()
    .transform((text) => (text ? Number(text) : null))
    .pipe(shape.servings),
  sourceUrl: z
    .string()
    .trim()
    .transform((text) => (text ? (findLink(text)?.url ?? text) : null))
    .pipe(shape.sourceUrl),
});

export type RecipeFormValues = z.input<typeof recipeFormSchema>;

export function createFormValues(recipe: Partial<RecipeFields> = {}): RecipeFormValues {
  return {
    title: recipe.title ?? '',
    ingredients: recipe.ingredients?.join('\n') ?? '',
    steps: recipe.steps?.join('\n\n') ?? '',
    servings: recipe.servings?.toString() ?? '',
    sourceUrl: recipe.sourceUrl ?? '',
    imageRef: recipe.imageRef ?? null,
  };
}
