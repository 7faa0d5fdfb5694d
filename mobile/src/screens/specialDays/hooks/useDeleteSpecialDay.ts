import { useToast } from '../../../context/ToastContext';
import { useRecords } from '../../../hooks/useRecords';
import { deleteSpecialDay, restoreSpecialDay } from '../edits/specialDays';

/** Returns a function that deletes a special day and shows a toast with Undo. */
export function useDeleteSpecialDay(): (specialDayId: string) => void {
  const records = useRecords();
  const showToast = useToast();

  return (specialDayId) => {
    const deleted = deleteSpecialDay(records, specialDayId);
    if (!deleted) return;
    showToast(`Deleted ${deleted.specialDay.title}`, { onUndo: () => restoreSpecialDay(records, deleted) });
  };
}
