import { useState } from 'react';
import { useHome } from '../../../context/HomeContext';
import { usePorts } from '../../../context/PortsContext';
import { addDocumentFromFile } from '../edits/documents';
import { useFileIntake, type FileIntake } from './useFileIntake';

/** Adds picked files to `folderId`. `highlightId` is the latest of the added document and `routeHighlightId`. */
export function useDocumentIntake(
  folderId: string | null,
  routeHighlightId: string | undefined,
): { intake: FileIntake; highlightId: string | undefined } {
  const home = useHome();
  const { clock } = usePorts();
  const [lastAdded, setLastAdded] = useState<{ documentId: string; routeHighlightId?: string } | null>(null);

  const intake = useFileIntake(async (file) => {
    setLastAdded({ documentId: await addDocumentFromFile(home, file, folderId, clock.now()), routeHighlightId });
  });

  const isAddedLatest = lastAdded !== null && lastAdded.routeHighlightId === routeHighlightId;
  return { intake, highlightId: isAddedLatest ? lastAdded.documentId : routeHighlightId };
}
