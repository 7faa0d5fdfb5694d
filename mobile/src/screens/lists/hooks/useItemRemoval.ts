import { useMemo } from 'react';
import { useToast } from '../../../context/ToastContext';
import { useRecords } from '../../../hooks/useRecords';
import { counted } from '../../../utils/text';
import { clearTicked, restoreItems } from '../edits/items';
import { listItemKind, type ListItem } from '../kinds';

interface ItemRemoval {
  deleteItem: (itemId: string) => void;
  clearTickedOn: (listId: string) => void;
}

/** Both offer Undo. */
export function useItemRemoval(): ItemRemoval {
  const records = useRecords();
  const toast = useToast();

  return useMemo(() => {
    const offerUndo = (message: string, items: readonly ListItem[]): void =>
      toast(message, { onUndo: () => restoreItems(records, items) });

    return {
      deleteItem(itemId) {
        const item = records.get(listItemKind, itemId);
        if (!item) return;
        records.remove(listItemKind, itemId);
        offerUndo(`Deleted ${item.text}`, [item]);
      },
      clearTickedOn(listId) {
        const cleared = clearTicked(records, listId);
        if (cleared.length > 0) offerUndo(`Cleared ${counted(cleared.length, 'item')}`, cleared);
      },
    };
  }, [records, toast]);
}
