import type { Summary, SummaryContext } from '../../navigation/summary';
import { getMonth } from '../../utils/dates';
import type { Category, Expense, FixedCost, Income } from './kinds';
import { getCategoryIcon } from './rules/categoryIcons';
import { getExpenseTitle } from './rules/expenses';
import { changesByEntry, clampMonth, INTERVAL_SUFFIXES, isOneOff, resolveTerms } from './rules/recurringEntries';

export function summarizeExpense(
  expense: Expense,
  category: Category,
  { formats, money, today }: SummaryContext,
): Summary {
  const title = getExpenseTitle(expense, category);
  return {
    title,
    details: [formats.day(expense.date, today), title !== category.name && category.name],
    value: money.formatAmount(expense.amountMinor),
    icon: getCategoryIcon(category),
    destination: { name: 'Budget', params: { highlightId: expense.id } },
  };
}

/** With the terms of `month`. */
export function summarizeFixedCost(
  fixedCost: FixedCost,
  { records, money, today }: SummaryContext,
  month = getMonth(today),
): Summary {
  const { id, name, amountMinor, interval } = resolveTerms(
    fixedCost,
    records.where(changesByEntry, fixedCost.id),
    month,
  );
  return {
    title: name,
    details: ['Fixed cost', `${money.formatAmount(amountMinor)} ${INTERVAL_SUFFIXES[interval]}`],
    icon: 'repeat',
    destination: { name: 'Budget', params: { month, highlightId: id } },
  };
}

/** With the terms of `month`, or of the nearest month in which `income` is received. */
export function summarizeIncome(
  income: Income,
  { records, formats, money, today }: SummaryContext,
  month = getMonth(today),
): Summary {
  const { id, name, amountMinor } = resolveTerms(income, records.where(changesByEntry, income.id), month);
  return {
    title: name,
    details: ['Income', isOneOff(income) && formats.month(income.startMonth)],
    value: money.formatAmount(amountMinor),
    icon: 'trending-up',
    destination: { name: 'Income', params: { month: clampMonth(income, month), highlightId: id } },
  };
}
