export { expenseKind } from './kinds';
export { readCategorizedExpenses } from './queries';
export { describeSplit, getPayerName } from './rules/labels';
