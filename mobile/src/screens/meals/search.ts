import type { SearchEntry } from '../../navigation/search/searchIndex';
import type { SummaryContext } from '../../navigation/summary';
import { getMealTitle } from './edits/recipes';
import { mealSlotKind, recipeKind } from './kinds';
import { summarizeMeal, summarizeRecipe } from './summaries';

export function* listSearchEntries(context: SummaryContext): Iterable<SearchEntry> {
  const { records } = context;
  for (const recipe of records.all(recipeKind)) {
    yield {
      id: recipe.id,
      title: recipe.title,
      keywords: recipe.ingredients,
      getSummary: () => summarizeRecipe(recipe),
    };
  }
  for (const meal of records.all(mealSlotKind)) {
    const title = getMealTitle(records, meal);
    if (title) yield { id: meal.id, title, date: meal.date, getSummary: () => summarizeMeal(meal, context) };
  }
}
