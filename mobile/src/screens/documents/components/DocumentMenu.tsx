import { useState, type ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { OptionSheet } from '../../../components/OptionSheet';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { useToast } from '../../../context/ToastContext';
import { useRecord, useRecords } from '../../../hooks/useRecords';
import { useNavigate } from '../../../navigation/useNavigate';
import { moveToBin, restoreFromBin } from '../edits/documents';
import { useBinTimestamp } from '../hooks/useBin';
import { useDocumentSharing } from '../hooks/useDocumentSharing';
import { useFolderOptions } from '../hooks/useFolders';
import { documentFolderKind, documentKind } from '../kinds';

interface DocumentMenuProps {
  documentId: string;
  onClose: () => void;
  onBinned?: () => void;
}

/** The actions on one document. Not an `ActionSheet`, because "Move" continues to a second step without closing. */
export function DocumentMenu({ documentId, onClose, onBinned }: DocumentMenuProps): ReactElement | null {
  const records = useRecords();
  const document = useRecord(documentKind, documentId);
  const folderId = useRecord(documentFolderKind, document?.folderId)?.id ?? null;
  const folderOptions = useFolderOptions();
  const getBinTimestamp = useBinTimestamp();
  const { open } = useNavigate();
  const { shareDocument } = useDocumentSharing();
  const showToast = useToast();
  const [isChoosingFolder, setIsChoosingFolder] = useState(false);
  if (!document) return null;

  const closeAndRun = (action: () => unknown) => (): void => {
    onClose();
    action();
  };

  function handleMove(targetFolderId: string | null): void {
    if (targetFolderId === folderId) return;
    records.update(documentKind, documentId, { folderId: targetFolderId });
    showToast('Document moved', { onUndo: () => records.update(documentKind, documentId, { folderId }) });
  }

  function handleDelete(): void {
    onBinned?.();
    moveToBin(records, documentId, getBinTimestamp());
    showToast('Moved to the bin', { onUndo: () => restoreFromBin(records, documentId) });
  }

  if (isChoosingFolder) {
    return (
      <OptionSheet title="Move to" options={folderOptions} value={folderId} onChange={handleMove} onClose={onClose} />
    );
  }

  const handleRename = (): void => open({ name: 'DocumentForm', params: { documentId } });
  return (
    <Sheet title={document.name} onClose={onClose}>
      <Card divided>
        <Row icon="share" title="Share" onPress={closeAndRun(() => shareDocument(document))} />
        <Row icon="edit-2" title="Rename" onPress={closeAndRun(handleRename)} />
        {folderOptions.length > 1 && <Row icon="folder" title="Move" onPress={() => setIsChoosingFolder(true)} />}
        <Row icon="trash-2" title="Delete" tone="danger" onPress={closeAndRun(handleDelete)} />
      </Card>
    </Sheet>
  );
}
