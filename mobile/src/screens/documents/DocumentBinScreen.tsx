import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ItemList } from '../../components/ItemList';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useToast } from '../../context/ToastContext';
import { useRecords } from '../../hooks/useRecords';
import { useNavigate } from '../../navigation/useNavigate';
import { counted } from '../../utils/text';
import { DocumentRow } from './components/DocumentRow';
import { PermanentDeleteButton } from './components/PermanentDeleteButton';
import { restoreFromBin } from './edits/documents';
import { useBin } from './hooks/useBin';
import type { DocumentRecord } from './kinds';
import { BIN_RETENTION_DAYS, getDaysLeftInBin } from './rules/bin';

const RETENTION_HINT = `Deleted documents stay here for ${BIN_RETENTION_DAYS} days. Either of you can restore them.`;

const getDocumentId = ({ id }: DocumentRecord): string => id;

export function DocumentBinScreen(): ReactElement {
  const records = useRecords();
  const { open } = useNavigate();
  const showToast = useToast();
  const { documents, now } = useBin();
  const isEmpty = documents.length === 0;

  function handleRestore(documentId: string): void {
    restoreFromBin(records, documentId);
    showToast('Document restored');
  }

  function renderDocument(document: DocumentRecord): ReactElement {
    return (
      <DocumentRow
        document={document}
        note={`${counted(getDaysLeftInBin(document, now), 'day')} left`}
        onPress={() => open({ name: 'DocumentViewer', params: { documentId: document.id } })}
        trailing={
          <IconButton
            variant="tinted"
            icon="rotate-ccw"
            label={`Restore ${document.name}`}
            onPress={() => handleRestore(document.id)}
          />
        }
      />
    );
  }

  return (
    <Screen
      title="Bin"
      scroll={false}
      footer={!isEmpty && <PermanentDeleteButton label="Empty the bin" documentIds={documents.map(getDocumentId)} />}
    >
      <ItemList
        items={documents}
        keyOf={getDocumentId}
        renderItem={renderDocument}
        header={isEmpty ? null : <Notice icon="clock" message={RETENTION_HINT} />}
        empty={<EmptyState icon="trash-2" message="The bin is empty." />}
      />
    </Screen>
  );
}
