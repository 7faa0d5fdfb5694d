import { useState, type ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import { useNavigate } from '../../../navigation/useNavigate';
import type { FileIntake } from '../hooks/useFileIntake';
import { IntakeNotices } from './IntakeNotices';

/** The footer that adds documents to `folderId`. Folders are not nested, so only the top level (null) creates one. */
export function AddBar({ folderId, intake }: { folderId: string | null; intake: FileIntake }): ReactElement {
  const { open } = useNavigate();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const actions: SheetAction[] = [
    { label: 'Choose files', icon: 'file-plus', onPress: () => intake.pickFrom('files') },
    { label: 'Choose a photo', icon: 'image', onPress: () => intake.pickFrom('library') },
  ];
  if (folderId === null) {
    actions.push({ label: 'New folder', icon: 'folder-plus', onPress: () => open({ name: 'DocumentFolderForm' }) });
  }

  return (
    <>
      <IntakeNotices intake={intake} />
      <Columns>
        <Button
          variant="tinted"
          icon="camera"
          label="Scan"
          onPress={() => open({ name: 'DocumentScanForm', params: { folderId } })}
        />
        <Button icon="plus" label="Add" busy={intake.isBusy} onPress={() => setIsMenuOpen(true)} />
      </Columns>
      {isMenuOpen && <ActionSheet title="Add" actions={actions} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
