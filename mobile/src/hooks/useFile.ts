import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useHome } from '../context/HomeContext';
import type { FilesStatus, FileState } from '../services/files/status';

const NO_FILE: FileState = { uri: null, isHere: false, isBackedUp: false, progress: null, problem: null };

/** Where one file stands. While it is shown, it is fetched before the others. */
export function useFile(fileId: string | null | undefined): FileState {
  const { files } = useHome();
  const subscribe = useCallback(
    (listener: () => void) => (fileId ? files.watch(fileId, listener) : () => undefined),
    [files, fileId],
  );
  return useSyncExternalStore(subscribe, () => (fileId ? files.stateOf(fileId) : NO_FILE));
}

export function useFilesStatus<Value>(select: (status: FilesStatus) => Value): Value {
  return useStore(useHome().files.status, select);
}
