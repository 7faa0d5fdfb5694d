import type { Summary, SummaryContext } from '../../navigation/summary';
import { getMealTitle } from './edits/recipes';
import type { MealSlot, Recipe } from './kinds';
import { SLOT_LABELS } from './rules/slots';

export function summarizeRecipe({ id, title }: Recipe): Summary {
  return { title, details: ['Recipe'], icon: 'book-open', destination: { name: 'Recipe', params: { recipeId: id } } };
}

export function summarizeMeal(meal: MealSlot, { records, formats, today }: SummaryContext): Summary {
  return {
    title: getMealTitle(records, meal),
    details: [SLOT_LABELS[meal.slot], formats.day(meal.date, today)],
    destination: { name: 'Meals', params: { date: meal.date, highlightId: meal.id } },
  };
}
