import type { ReactElement } from 'react';
import { DeletedRecordScreen } from '../../components/DeletedRecordScreen';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { AddBar } from './components/AddBar';
import { DocumentList } from './components/DocumentList';
import { FolderMenu } from './components/FolderMenu';
import { useDocumentIntake } from './hooks/useDocumentIntake';
import { useFolderDocuments } from './hooks/useFolders';
import { documentFolderKind } from './kinds';

export function DocumentFolderScreen({ route: { params } }: ScreenProps<'DocumentFolder'>): ReactElement {
  const { back } = useNavigate();
  const folder = useRecord(documentFolderKind, params.folderId);
  const documents = useFolderDocuments(params.folderId);
  const { intake, highlightId } = useDocumentIntake(params.folderId, params.highlightId);

  if (!folder) {
    return (
      <DeletedRecordScreen title="Documents" noun="folder" action={{ label: 'See all documents', onPress: back }} />
    );
  }

  return (
    <Screen
      title={folder.name}
      scroll={false}
      actions={<FolderMenu folder={folder} documentCount={documents.length} />}
      footer={<AddBar folderId={folder.id} intake={intake} />}
    >
      <DocumentList
        documents={documents}
        highlightId={highlightId}
        empty={<EmptyState icon="folder" message="Nothing in this folder yet. Scan a paper or add a file." />}
      />
    </Screen>
  );
}
