import type { ReactElement, ReactNode } from 'react';
import { Row } from '../../../components/Row';
import { StoredImage } from '../../../components/StoredImage';
import { usePorts } from '../../../context/PortsContext';
import type { IconName } from '../../../theme';
import type { DocumentRecord } from '../kinds';
import { formatFileSize, getPreviewType, getTypeLabel, type PreviewType } from '../rules/fileTypes';
import { BackupStatusLine } from './BackupStatusLine';

interface DocumentRowProps {
  document: DocumentRecord;
  /** Appended to the type and size. */
  note: string;
  trailing: ReactNode;
  highlighted?: boolean;
  onPress: () => void;
}

const ICONS: Record<PreviewType, IconName> = { image: 'image', pdf: 'file-text', external: 'file' };

export function DocumentRow({ document, note, ...row }: DocumentRowProps): ReactElement {
  const { region } = usePorts();
  const previewType = getPreviewType(document);

  return (
    <Row
      {...row}
      strong
      title={document.name}
      subtitle={`${getTypeLabel(document)} · ${formatFileSize(document.size, region.locale)} · ${note}`}
      detail={<BackupStatusLine fileId={document.fileRef} />}
      leading={
        <StoredImage
          fileId={previewType === 'image' ? document.fileRef : null}
          label="Thumbnail"
          icon={ICONS[previewType]}
          iconTone="accent"
        />
      }
    />
  );
}
