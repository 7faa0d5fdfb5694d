import { addMonths, type PlainMonth } from '../../../utils/dates';
import { sumAmounts } from '../../../utils/money';
import type { Category, FixedCost, Income, TermsChange } from '../kinds';
import { isActiveInMonth, resolveActiveEntries, resolveMonthlyCost } from './recurringEntries';

const CHART_MONTH_COUNT = 12;

export interface BudgetData {
  incomes: readonly Income[];
  fixedCosts: readonly FixedCost[];
  changes: readonly TermsChange[];
  expenseSums: ReadonlyMap<PlainMonth, number>;
}

export interface CashFlow {
  month: PlainMonth;
  incomeMinor: number;
  fixedMinor: number;
  variableMinor: number;
  netMinor: number;
}

export interface BudgetStatus {
  /** `remaining` is the net, which may be negative. A month without income reports `spent` instead. */
  type: 'remaining' | 'spent';
  amountMinor: number;
}

/** An expense, or the part of a fixed cost that falls in one month. */
interface Cost {
  categoryId: string;
  amountMinor: number;
}

export interface CategoryTotal {
  category: Category;
  amountMinor: number;
}

/** The fixed costs active in `month`, with `amountMinor` replaced by the part that falls in it. */
export function spreadFixedCosts({ fixedCosts, changes }: BudgetData, month: PlainMonth): FixedCost[] {
  return fixedCosts
    .filter((fixedCost) => isActiveInMonth(fixedCost, month))
    .map((fixedCost) => resolveMonthlyCost(fixedCost, changes, month));
}

export function calculateCashFlow(data: BudgetData, month: PlainMonth): CashFlow {
  const incomeMinor = sumAmounts(resolveActiveEntries(data.incomes, data.changes, month));
  const fixedMinor = sumAmounts(spreadFixedCosts(data, month));
  const variableMinor = data.expenseSums.get(month) ?? 0;
  return { month, incomeMinor, fixedMinor, variableMinor, netMinor: incomeMinor - fixedMinor - variableMinor };
}

/** The twelve months up to and including `lastMonth`, oldest first. */
export function calculateCashFlowHistory(data: BudgetData, lastMonth: PlainMonth): CashFlow[] {
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) =>
    calculateCashFlow(data, addMonths(lastMonth, index + 1 - CHART_MONTH_COUNT)),
  );
}

export function calculateSpending({ fixedMinor, variableMinor }: CashFlow): number {
  return fixedMinor + variableMinor;
}

export function getBudgetStatus(cashFlow: CashFlow): BudgetStatus {
  return cashFlow.incomeMinor > 0
    ? { type: 'remaining', amountMinor: cashFlow.netMinor }
    : { type: 'spent', amountMinor: calculateSpending(cashFlow) };
}

/** Largest first. `getCategory` maps the id of a deleted category to Other, so the totals add up to `costs`. */
export function sumByCategory(costs: readonly Cost[], getCategory: (categoryId: string) => Category): CategoryTotal[] {
  const sums = new Map<Category, number>();
  for (const { categoryId, amountMinor } of costs) {
    const category = getCategory(categoryId);
    sums.set(category, (sums.get(category) ?? 0) + amountMinor);
  }
  return Array.from(sums, ([category, amountMinor]) => ({ category, amountMinor })).sort(
    (a, b) => b.amountMinor - a.amountMinor || a.category.order - b.category.order,
  );
}
