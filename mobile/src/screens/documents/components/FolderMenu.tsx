import { useState, type ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';
import { useRecords } from '../../../hooks/useRecords';
import { useNavigate } from '../../../navigation/useNavigate';
import { counted } from '../../../utils/text';
import { deleteFolder } from '../edits/folders';
import { useBinTimestamp } from '../hooks/useBin';
import type { DocumentFolder } from '../kinds';
import { BIN_RETENTION_DAYS } from '../rules/bin';

/** Renders its own `ConfirmDialog`: the one from `useConfirm` would stay on top of the lock screen. */
export function FolderMenu({ folder, documentCount }: { folder: DocumentFolder; documentCount: number }): ReactElement {
  const records = useRecords();
  const getBinTimestamp = useBinTimestamp();
  const { open, back } = useNavigate();
  const [overlay, setOverlay] = useState<'menu' | 'confirmation' | null>(null);

  const actions: SheetAction[] = [
    {
      label: 'Rename folder',
      icon: 'edit-2',
      onPress: () => open({ name: 'DocumentFolderForm', params: { folderId: folder.id } }),
    },
    { label: 'Delete folder', icon: 'trash-2', destructive: true, onPress: () => setOverlay('confirmation') },
  ];

  const message =
    documentCount > 0
      ? `Its ${counted(documentCount, 'document')} will stay in the bin for ${BIN_RETENTION_DAYS} days.`
      : 'The folder is empty. It will be gone for both of you.';

  function handleAnswer(isConfirmed: boolean): void {
    setOverlay(null);
    if (!isConfirmed) return;
    back();
    deleteFolder(records, folder.id, getBinTimestamp());
  }

  return (
    <>
      <IconButton icon="more-horizontal" label="Folder options" onPress={() => setOverlay('menu')} />
      {overlay === 'menu' && <ActionSheet title={folder.name} actions={actions} onClose={() => setOverlay(null)} />}
      {overlay === 'confirmation' && (
        <ConfirmDialog
          question={{ title: `Delete ${folder.name}?`, message, confirmLabel: 'Delete folder', destructive: true }}
          onAnswer={handleAnswer}
        />
      )}
    </>
  );
}
