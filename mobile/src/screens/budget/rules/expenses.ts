import { defineIndex } from '../../../services/store/kind';
import { defineSumIndex } from '../../../services/store/sums';
import { groupByKey } from '../../../utils/collections';
import { getMonth, type PlainDate } from '../../../utils/dates';
import { parseAmount } from '../../../utils/money';
import { compareStrings, fold } from '../../../utils/text';
import { expenseKind, type Category, type Expense, type ExpenseFields } from '../kinds';
import { getMerchantKey } from './categories';

type Purchase = Pick<ExpenseFields, 'merchant' | 'date' | 'amountMinor'>;

export const expensesByMonth = defineIndex(expenseKind, ({ date }) => [getMonth(date)]);

export const expenseSumsByMonth = defineSumIndex(expenseKind, ({ date, amountMinor }) => ({
  key: getMonth(date),
  value: amountMinor,
}));

export function getExpenseTitle({ merchant, note }: Expense, category: Category): string {
  return merchant ?? note ?? category.name;
}

export function isSamePurchase(a: Purchase, b: Purchase): boolean {
  return (
    a.date === b.date && a.amountMinor === b.amountMinor && getMerchantKey(a.merchant) === getMerchantKey(b.merchant)
  );
}

/** Keeps the expenses whose amount equals `query`, or whose merchant, note or category name contains it. */
export function filterExpenses(
  expenses: readonly Expense[],
  query: string,
  getCategory: (categoryId: string) => Category,
): readonly Expense[] {
  const foldedQuery = fold(query);
  if (foldedQuery === '') return expenses;
  const queryAmountMinor = parseAmount(query).amountMinor;
  return expenses.filter(
    ({ amountMinor, merchant, note, categoryId }) =>
      amountMinor === queryAmountMinor ||
      fold([merchant, note, getCategory(categoryId).name].join(' ')).includes(foldedQuery),
  );
}

export function sortNewestFirst<Item extends { date: PlainDate; createdAt: string }>(items: readonly Item[]): Item[] {
  return [...items].sort((a, b) => compareStrings(b.date, a.date) || compareStrings(b.createdAt, a.createdAt));
}

/** Newest first, both the dates and the expenses of each date. */
export function groupExpensesByDate(expenses: readonly Expense[]): Map<PlainDate, Expense[]> {
  return groupByKey(sortNewestFirst(expenses), ({ date }) => date);
}
