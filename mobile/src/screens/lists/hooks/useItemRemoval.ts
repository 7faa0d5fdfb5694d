import { useMemo } from 'react';
import { useToast } from '../../../context/ToastContext';
import { useRecords } from '../../../hooks/useRecords';
import { counted } from '../../../utils/text';
import { clearTicked, removeItem, restoreItems, undoItemRemoval } from '../edits/items';
import { listItemKind } from '../kinds';

interface ItemRemoval {
  deleteItem: (itemId: string) => void;
  clearTickedOn: (listId: string) => void;
}

/** Both actions show a toast with Undo. */
export function useItemRemoval(): ItemRemoval {
  const records = useRecords();
  const toast = useToast();

  return useMemo(
    () => ({
      deleteItem(itemId) {
        const item = records.get(listItemKind, itemId);
        if (!item) return;
        removeItem(records, item);
        toast(`Deleted ${item.text}`, { onUndo: () => undoItemRemoval(records, item) });
      },
      clearTickedOn(listId) {
        const cleared = clearTicked(records, listId);
        if (cleared.length === 0) return;
        toast(`Cleared ${counted(cleared.length, 'item')}`, { onUndo: () => restoreItems(records, cleared) });
      },
    }),
    [records, toast],
  );
}
