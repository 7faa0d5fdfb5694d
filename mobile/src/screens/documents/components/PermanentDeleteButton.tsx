import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useHome } from '../../../context/HomeContext';
import { counted } from '../../../utils/text';
import { deletePermanently } from '../edits/documents';

interface PermanentDeleteButtonProps {
  label: string;
  documentIds: readonly string[];
  onConfirmed?: () => void;
}

/** Renders its own `ConfirmDialog`: the one from `useConfirm` could be answered on top of the lock screen. */
export function PermanentDeleteButton({ label, documentIds, onConfirmed }: PermanentDeleteButtonProps): ReactElement {
  const home = useHome();
  // A snapshot, so that a document that the partner bins while the dialog is open is not deleted.
  const [pendingIds, setPendingIds] = useState<readonly string[] | null>(null);

  function handleAnswer(isConfirmed: boolean): void {
    setPendingIds(null);
    if (!isConfirmed || !pendingIds) return;
    onConfirmed?.();
    void deletePermanently(home, pendingIds);
  }

  return (
    <>
      <Button variant="danger" label={label} onPress={() => setPendingIds(documentIds)} />
      {pendingIds && (
        <ConfirmDialog
          question={{
            title: `Delete ${counted(pendingIds.length, 'document')} for good?`,
            message: 'This is for both of you, and cannot be undone.',
            confirmLabel: 'Delete for good',
            destructive: true,
          }}
          onAnswer={handleAnswer}
        />
      )}
    </>
  );
}
