import type { ReactElement } from 'react';
import { useFilesStatus } from '../../../hooks/useFile';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { useNavigate } from '../../../navigation/useNavigate';
import { counted } from '../../../utils/text';
import { StartAfreshButton } from './StartAfreshButton';

const WARNING =
  'The household and its keys will be erased from this phone for good. Make sure that another phone has it.';

/** Wipes a phone whose key the server rejects, and which therefore cannot leave or erase the household. */
export function EraseCopyButton(): ReactElement {
  const { open } = useNavigate();
  const unsentCount = useSyncStatus(({ unsent }) => unsent) + useFilesStatus(({ toUpload }) => toUpload);
  const unsentWarning = `${counted(unsentCount, 'change or file', 'changes or files')} that never synced will be lost.`;
  return (
    <StartAfreshButton
      label="Erase this phone’s copy"
      loss={unsentCount > 0 ? `${WARNING} ${unsentWarning}` : WARNING}
      onExport={() => open({ name: 'Export' })}
    />
  );
}
