import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Option } from '../../../components/option';
import { useAllRecords, useRecordValue } from '../../../hooks/useRecords';
import { documentFolderKind, documentKind, type DocumentFolder, type DocumentRecord } from '../kinds';
import { listFolderDocuments } from '../rules/folders';
import { sortByName } from '../rules/names';

export function useSortedFolders(): readonly DocumentFolder[] {
  const folders = useAllRecords(documentFolderKind);
  return useMemo(() => sortByName(folders), [folders]);
}

export function useFolderOptions(): Option<string | null>[] {
  const options = useSortedFolders().map(({ id, name }) => ({ value: id, label: name, icon: 'folder' as const }));
  return [{ value: null, label: 'No folder', icon: 'inbox' }, ...options];
}

/** The documents in `folderId`, or at the top level for null, sorted by name. */
export function useFolderDocuments(folderId: string | null): readonly DocumentRecord[] {
  // Subscribes to folders too, since deleting one can move documents to the top level.
  useAllRecords(documentFolderKind);
  const documents = useRecordValue(
    documentKind,
    useShallow((records) => listFolderDocuments(records, folderId)),
  );
  return useMemo(() => sortByName(documents), [documents]);
}
