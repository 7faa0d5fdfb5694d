import { useState, type ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { IconButton } from '../../../components/IconButton';
import { useConfirm } from '../../../context/ConfirmContext';
import { usePorts } from '../../../context/PortsContext';
import { useToast } from '../../../context/ToastContext';
import { useRecords, useRecordsWhere } from '../../../hooks/useRecords';
import { useNavigate } from '../../../navigation/useNavigate';
import { counted } from '../../../utils/text';
import { clearHistory } from '../edits/history';
import { deleteList } from '../edits/lists';
import { useAisleFinder } from '../hooks/useAisleFinder';
import { useItemRemoval } from '../hooks/useItemRemoval';
import { useItemsOn } from '../hooks/useItemsOn';
import type { List } from '../kinds';
import { inShownOrder } from '../rules/sections';
import { shareText } from '../rules/shareText';
import { pastItemsIndex } from '../rules/suggestions';

export function ListMenu({ list }: { list: List }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="more-horizontal" label="List options" onPress={() => setIsOpen(true)} />
      {isOpen && <ListActionSheet list={list} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ListActionSheet({ list, onClose }: { list: List; onClose: () => void }): ReactElement {
  const records = useRecords();
  const items = useItemsOn(list.id);
  const aisleOf = useAisleFinder(list);
  const confirm = useConfirm();
  const toast = useToast();
  const { sharing } = usePorts();
  const { open, back } = useNavigate();
  const { clearTickedOn } = useItemRemoval();
  const hasHistory = useRecordsWhere(pastItemsIndex, list.id).length > 0;

  function share(): void {
    const text = shareText(list.name, inShownOrder(items, aisleOf));
    sharing.shareText(text).catch(() => toast('The list could not be shared. Try again.'));
  }

  async function askToDelete(): Promise<void> {
    const what = items.length > 0 ? `The list and its ${counted(items.length, 'item')}` : 'The list';
    const isConfirmed = await confirm({
      title: `Delete ${list.name}?`,
      message: `${what} will be gone for both of you. This cannot be undone.`,
      confirmLabel: 'Delete list',
      destructive: true,
    });
    if (!isConfirmed) return;
    back();
    deleteList(records, list.id);
  }

  async function confirmClearHistory(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Clear suggestions?',
      message: 'What you have added to this list before will no longer be suggested to either of you.',
      confirmLabel: 'Clear suggestions',
      destructive: true,
    });
    if (isConfirmed) clearHistory(records, list.id);
  }

  const actions: (SheetAction | false)[] = [
    items.length > 0 && { label: 'Share as text', icon: 'share', onPress: share },
    items.some(({ checked }) => checked) && {
      label: 'Clear ticked',
      icon: 'check-circle',
      onPress: () => clearTickedOn(list.id),
    },
    hasHistory && { label: 'Clear suggestions', icon: 'rotate-ccw', onPress: confirmClearHistory },
    { label: 'Rename list', icon: 'edit-2', onPress: () => open({ name: 'ListForm', params: { listId: list.id } }) },
    !list.isDefault && { label: 'Delete list', icon: 'trash-2', destructive: true, onPress: askToDelete },
  ];

  return <ActionSheet title={list.name} actions={actions.filter((action) => action !== false)} onClose={onClose} />;
}
