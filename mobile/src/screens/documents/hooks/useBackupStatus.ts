import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useHome } from '../../../context/HomeContext';
import type { FileState } from '../../../services/files/status';
import { getBackupStatus, type BackupStatus } from '../rules/backupStatus';

/** Unlike `useFile`, it does not render when the file's `uri` is found, which happens once for every row. */
export function useBackupStatus(fileId: string): BackupStatus & Pick<FileState, 'isHere' | 'progress'> {
  const { files } = useHome();
  const subscribe = useCallback((listener: () => void) => files.watch(fileId, listener), [files, fileId]);
  const select = useShallow((file: FileState) => ({
    ...getBackupStatus(file),
    isHere: file.isHere,
    progress: file.progress,
  }));
  return useSyncExternalStore(subscribe, () => select(files.stateOf(fileId)));
}
