import type { SearchEntry } from '../../navigation/search/searchIndex';
import type { SummaryContext } from '../../navigation/summary';
import { createCategoryLookup } from './edits/categories';
import { expenseKind, fixedCostKind, incomeKind } from './kinds';
import { getExpenseTitle } from './rules/expenses';
import { summarizeExpense, summarizeFixedCost, summarizeIncome } from './summaries';

export function* listSearchEntries(context: SummaryContext): Iterable<SearchEntry> {
  const { records } = context;
  for (const fixedCost of records.all(fixedCostKind)) {
    yield { id: fixedCost.id, title: fixedCost.name, getSummary: () => summarizeFixedCost(fixedCost, context) };
  }
  for (const income of records.all(incomeKind)) {
    yield { id: income.id, title: income.name, getSummary: () => summarizeIncome(income, context) };
  }

  const { getCategory } = createCategoryLookup(records);
  for (const expense of records.all(expenseKind)) {
    const category = getCategory(expense.categoryId);
    yield {
      id: expense.id,
      title: getExpenseTitle(expense, category),
      keywords: [expense.note, category.name, (expense.amountMinor / 100).toFixed(2)],
      date: expense.date,
      getSummary: () => summarizeExpense(expense, category, context),
    };
  }
}
