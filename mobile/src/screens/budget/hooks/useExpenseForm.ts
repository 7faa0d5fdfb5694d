import { useMemo, useState } from 'react';
import { useSchemaForm, type SchemaForm } from '../../../components/form/useSchemaForm';
import { useConfirm } from '../../../context/ConfirmContext';
import { useHome } from '../../../context/HomeContext';
import { useToast } from '../../../context/ToastContext';
import { useFormats } from '../../../hooks/useFormats';
import { useMoneyFormat } from '../../../hooks/useMoneyFormat';
import { useToday } from '../../../hooks/useToday';
import { getMonth, type PlainMonth } from '../../../utils/dates';
import { suggestCategory } from '../edits/categories';
import { isDuplicateExpense, saveExpense } from '../edits/expenses';
import { createExpenseFormSchema, type ExpenseFormOutput, type FormValues } from '../formSchemas';
import { expenseKind, type Expense, type ExpenseFields } from '../kinds';
import { useCategories } from './useCategories';
import { useDefaultSplit } from './useDefaultSplit';
import type { ScannedReceipt } from './useReceiptScan';

type ExpenseFormValues = FormValues<ExpenseFormOutput>;
type ExpenseSchemaForm = SchemaForm<ExpenseFormValues, ExpenseFormOutput>;
export type ExpenseFormControl = ExpenseSchemaForm['control'];

export interface ExpenseFormOptions {
  expenseId?: string;
  /** A new expense is dated today, or the first of `month` if that is another month. */
  month?: PlainMonth;
  receipt?: ScannedReceipt;
}

export function useExpenseForm({ expenseId, month, receipt }: ExpenseFormOptions): ExpenseSchemaForm & {
  original: Expense | undefined;
} {
  const { records, files } = useHome();
  const confirm = useConfirm();
  const showToast = useToast();
  const formats = useFormats();
  const today = useToday();
  const defaultSplit = useDefaultSplit();
  const { decimalSeparator, formatAmount, formatInput } = useMoneyFormat();
  const { getCategory, otherCategory } = useCategories();
  const [original] = useState(() => {
    const expense = expenseId ? records.get(expenseKind, expenseId) : undefined;
    return expense && { ...expense, categoryId: getCategory(expense.categoryId).id };
  });

  function getDefaults(): ExpenseFormValues {
    if (original) return { ...original, amountMinor: formatInput(original.amountMinor), attachesPhoto: false };
    const merchant = receipt?.merchant ?? null;
    return {
      amountMinor: formatInput(receipt?.totalMinor),
      date: receipt?.date ?? (month && month !== getMonth(today) ? `${month}-01` : today),
      merchant,
      categoryId: (suggestCategory(records, merchant) ?? otherCategory).id,
      paidBy: records.memberId,
      split: defaultSplit,
      note: null,
      receiptFileId: null,
      attachesPhoto: false,
    };
  }

  function confirmDuplicate({ amountMinor, merchant, date }: ExpenseFields): Promise<boolean> {
    const purchase = merchant ? `${formatAmount(amountMinor)} at ${merchant}` : formatAmount(amountMinor);
    return confirm({
      title: 'Save this twice?',
      message: `${purchase} on ${formats.date(date)} is already in your budget.`,
      confirmLabel: 'Save anyway',
    });
  }

  async function handleSubmit({ attachesPhoto, ...draft }: ExpenseFormOutput): Promise<void> {
    if (isDuplicateExpense(records, original, draft) && !(await confirmDuplicate(draft))) {
      throw new Error('Not saved, because it is already in your budget.');
    }
    const receiptFileId = receipt && attachesPhoto ? await files.add(receipt.photo) : draft.receiptFileId;
    saveExpense(records, original, { ...draft, receiptFileId });
    if (!original) showToast(`Added ${formatAmount(draft.amountMinor)} to ${formats.month(getMonth(draft.date))}`);
  }

  const [defaults] = useState(getDefaults);
  const schema = useMemo(() => createExpenseFormSchema(decimalSeparator), [decimalSeparator]);
  const form = useSchemaForm({ schema, defaults, onSubmit: handleSubmit });
  return { ...form, original };
}
