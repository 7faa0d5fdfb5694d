import { useCallback, useEffect } from 'react';
import { useHome } from '../../../context/HomeContext';

/** Downloads a missing file ahead of the queue on mount. Returns a retry function; `useFile` reports any failure. */
export function usePriorityDownload(fileId: string): () => Promise<unknown> {
  const { files } = useHome();
  const downloadFile = useCallback(() => Promise.allSettled([files.fetchNow(fileId)]), [files, fileId]);
  useEffect(() => void downloadFile(), [downloadFile]);
  return downloadFile;
}
