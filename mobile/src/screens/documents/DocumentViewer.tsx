import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Frame } from '../../components/Frame';
import { ModalHeader } from '../../components/ModalHeader';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { DocumentPreview } from './components/DocumentPreview';
import { ViewerFooter } from './components/ViewerFooter';
import { documentKind } from './kinds';

export function DocumentViewer({ route: { params } }: ScreenProps<'DocumentViewer'>): ReactElement {
  const { back } = useNavigate();
  const document = useRecord(documentKind, params.documentId);

  return (
    <Frame footer={document && <ViewerFooter document={document} onDeleted={back} />}>
      <ModalHeader title={document?.name ?? 'Document'} onClose={back} />
      {document ? (
        <DocumentPreview key={document.id} document={document} />
      ) : (
        <EmptyState icon="trash-2" message="This document has been deleted for good." />
      )}
    </Frame>
  );
}
