import { useConfirm, type Question } from '../../../context/ConfirmContext';
import { useToast } from '../../../context/ToastContext';
import { useRecords } from '../../../hooks/useRecords';
import { expenseKind } from '../kinds';

const DELETE_WITH_PHOTO: Question = {
  title: 'Delete this expense?',
  message: 'The expense and its receipt photo will be gone for both of you.',
  confirmLabel: 'Delete',
  destructive: true,
};

/** Offers Undo, or asks first if there is a photo, which the server erases. Resolves to false if cancelled. */
export function useDeleteExpense(): (expenseId: string) => Promise<boolean> {
  const records = useRecords();
  const confirm = useConfirm();
  const showToast = useToast();

  return async (expenseId) => {
    const expense = records.get(expenseKind, expenseId);
    if (!expense) return true;
    const hasPhoto = expense.receiptFileId !== null;
    if (hasPhoto && !(await confirm(DELETE_WITH_PHOTO))) return false;
    records.remove(expenseKind, expenseId);
    showToast('Expense deleted', hasPhoto ? undefined : { onUndo: () => records.restore(expenseKind, expense) });
    return true;
  };
}
