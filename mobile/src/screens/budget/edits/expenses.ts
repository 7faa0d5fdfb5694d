import { saveDraft } from '../../../components/form/saveDraft';
import type { Records } from '../../../services/store/records';
import { getMonth } from '../../../utils/dates';
import { expenseKind, type Expense, type ExpenseFields } from '../kinds';
import { expensesByMonth, isSamePurchase } from '../rules/expenses';
import { learnCategory } from './categories';

/** Whether saving `draft` would newly repeat the merchant, date and amount of another expense. */
export function isDuplicateExpense(records: Records, original: Expense | undefined, draft: ExpenseFields): boolean {
  if (original && isSamePurchase(original, draft)) return false;
  return records
    .where(expensesByMonth, getMonth(draft.date))
    .some((expense) => expense.id !== original?.id && isSamePurchase(expense, draft));
}

/** Creates an expense, or saves what differs from `original`, and learns a corrected category. Returns the id. */
export function saveExpense(records: Records, original: Expense | undefined, draft: ExpenseFields): string {
  return records.batch(() => {
    if (draft.categoryId !== original?.categoryId) learnCategory(records, draft.merchant, draft.categoryId);
    return saveDraft(records, expenseKind, original, draft);
  });
}
