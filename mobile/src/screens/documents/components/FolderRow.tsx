import type { ReactElement } from 'react';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { useRecordsWhere } from '../../../hooks/useRecords';
import { useNavigate } from '../../../navigation/useNavigate';
import { counted } from '../../../utils/text';
import { documentsByLocation, type DocumentFolder } from '../kinds';

export function FolderRow({ folder }: { folder: DocumentFolder }): ReactElement {
  const { open } = useNavigate();
  const documentCount = useRecordsWhere(documentsByLocation, folder.id).length;
  const summary = documentCount > 0 ? counted(documentCount, 'document') : 'Empty';

  return (
    <Row
      strong
      icon="folder"
      title={folder.name}
      subtitle={summary}
      aria-label={`${folder.name}, ${summary}`}
      trailing={<Icon name="chevron-right" tone="muted" />}
      onPress={() => open({ name: 'DocumentFolder', params: { folderId: folder.id } })}
    />
  );
}
