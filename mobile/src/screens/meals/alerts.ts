import { defineChangeSource, getEditVerb } from '../../navigation/alerts/changeSource';
import { mealSlotKind, recipeKind } from './kinds';
import { summarizeMeal, summarizeRecipe } from './summaries';

export const changeSources = [
  defineChangeSource(recipeKind, (recipe) => ({ ...summarizeRecipe(recipe), action: getEditVerb(recipe) })),
  defineChangeSource(mealSlotKind, (meal, context) =>
    meal.text ? { ...summarizeMeal(meal, context), action: 'planned' } : null,
  ),
];
