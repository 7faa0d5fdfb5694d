export { budgetKinds, expenseKind, type Category, type Expense } from './kinds';
export { readCashFlow, readCategorizedExpenses } from './queries';
export { getBudgetStatus, type BudgetStatus, type CashFlow } from './rules/cashFlow';
export { describeSplit, getPayerName } from './rules/labels';
