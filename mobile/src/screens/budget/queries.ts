import type { Records } from '../../services/store/records';
import type { PlainMonth } from '../../utils/dates';
import { createCategoryLookup } from './edits/categories';
import { expenseKind, fixedCostKind, incomeKind, termsChangeKind, type Category, type Expense } from './kinds';
import { calculateCashFlow, type CashFlow } from './rules/cashFlow';
import { expenseSumsByMonth, sortNewestFirst } from './rules/expenses';

/** Scans no expenses, so it is cheap enough to call after every edit. */
export function readCashFlow(records: Records, month: PlainMonth): CashFlow {
  const data = {
    incomes: records.all(incomeKind),
    fixedCosts: records.all(fixedCostKind),
    changes: records.all(termsChangeKind),
    expenseSums: records.getSums(expenseSumsByMonth),
  };
  return calculateCashFlow(data, month);
}

/** Every expense, newest first. Scans the whole kind. */
export function readCategorizedExpenses(records: Records): { expense: Expense; category: Category }[] {
  const { getCategory } = createCategoryLookup(records);
  return sortNewestFirst(records.all(expenseKind)).map((expense) => ({
    expense,
    category: getCategory(expense.categoryId),
  }));
}
