import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { useFile } from '../../../hooks/useFile';
import { FILE_PROBLEMS } from '../../../services/files/problems';
import { useDocumentSharing } from '../hooks/useDocumentSharing';
import { usePriorityDownload } from '../hooks/usePriorityDownload';
import type { DocumentRecord } from '../kinds';
import { getPreviewType } from '../rules/fileTypes';
import { ImagePreview } from './ImagePreview';
import { PdfPreview } from './PdfPreview';

export function DocumentPreview({ document }: { document: DocumentRecord }): ReactElement | null {
  const { uri, isHere, problem, progress } = useFile(document.fileRef);
  const downloadFile = usePriorityDownload(document.fileRef);
  const { openInSystemViewer } = useDocumentSharing();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const previewType = isUnreadable ? 'external' : getPreviewType(document);
  const handleUnreadable = (): void => setIsUnreadable(true);

  if (isHere === false) {
    if (!problem || progress !== null) return <EmptyState icon="download-cloud" message="On its way to this phone…" />;
    return (
      <EmptyState
        icon="cloud-off"
        message={`This document is not on this phone yet. ${FILE_PROBLEMS[problem]}.`}
        action={{ label: 'Try again', onPress: downloadFile }}
      />
    );
  }

  if (!uri) return null;
  if (previewType === 'pdf') return <PdfPreview uri={uri} onUnreadable={handleUnreadable} />;
  if (previewType === 'image') return <ImagePreview uri={uri} label={document.name} onUnreadable={handleUnreadable} />;
  return (
    <EmptyState
      icon={isUnreadable ? 'alert-circle' : 'file'}
      message={
        isUnreadable
          ? 'Twofold cannot show this file. It may be damaged, but your phone’s viewer can try.'
          : 'This type of file opens in your phone’s viewer.'
      }
      action={{ label: 'Open', icon: 'external-link', onPress: () => openInSystemViewer(document) }}
    />
  );
}
