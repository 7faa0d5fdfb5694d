import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { ItemList, type Section } from '../../../components/ItemList';
import { useFormats } from '../../../hooks/useFormats';
import { useTimeZone } from '../../../hooks/useToday';
import { useNavigate } from '../../../navigation/useNavigate';
import { wallClockAt } from '../../../utils/zones';
import type { DocumentFolder, DocumentRecord } from '../kinds';
import { DocumentMenu } from './DocumentMenu';
import { DocumentRow } from './DocumentRow';
import { FolderRow } from './FolderRow';

interface DocumentListProps {
  folders?: readonly DocumentFolder[];
  documents: readonly DocumentRecord[];
  highlightId?: string;
  empty: ReactElement;
  footer?: ReactElement | null;
}

type Entry = DocumentFolder | DocumentRecord;

const getEntryKey = ({ id }: Entry): string => id;

export function DocumentList({ folders, documents, highlightId, empty, footer }: DocumentListProps): ReactElement {
  const { open } = useNavigate();
  const formats = useFormats();
  const zone = useTimeZone();
  const [menuDocumentId, setMenuDocumentId] = useState<string | null>(null);

  const sections = useMemo(
    (): Section<Entry>[] => [
      { title: 'Folders', items: folders ?? [] },
      { title: folders?.length ? 'Not in a folder' : undefined, items: documents },
    ],
    [folders, documents],
  );

  const renderEntry = useCallback(
    (entry: Entry, highlighted: boolean): ReactElement => {
      if (!('fileRef' in entry)) return <FolderRow folder={entry} />;
      return (
        <DocumentRow
          document={entry}
          note={formats.date(wallClockAt(Date.parse(entry.addedAt), zone).date)}
          highlighted={highlighted}
          onPress={() => open({ name: 'DocumentViewer', params: { documentId: entry.id } })}
          trailing={
            <IconButton
              icon="more-horizontal"
              tone="muted"
              label={`Options for ${entry.name}`}
              onPress={() => setMenuDocumentId(entry.id)}
            />
          }
        />
      );
    },
    [formats, zone, open],
  );

  return (
    <>
      <ItemList
        sections={sections}
        keyOf={getEntryKey}
        renderItem={renderEntry}
        highlightKey={highlightId}
        empty={empty}
        footer={footer}
      />
      {menuDocumentId && (
        <DocumentMenu key={menuDocumentId} documentId={menuDocumentId} onClose={() => setMenuDocumentId(null)} />
      )}
    </>
  );
}
