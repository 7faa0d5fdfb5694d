import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/useFormats';
import { usePeople } from '../../../hooks/usePeople';
import { useRecords } from '../../../hooks/useRecords';
import { useTimeZone } from '../../../hooks/useToday';
import { themedStyles } from '../../../theme';
import { wallClockAt } from '../../../utils/zones';
import { restoreFromBin } from '../edits/documents';
import { useDocumentSharing } from '../hooks/useDocumentSharing';
import type { DocumentRecord } from '../kinds';
import { BackupStatusLine } from './BackupStatusLine';
import { DocumentMenu } from './DocumentMenu';
import { PermanentDeleteButton } from './PermanentDeleteButton';

interface ViewerFooterProps {
  document: DocumentRecord;
  /** Called when the user bins the document or deletes it permanently. */
  onDeleted: () => void;
}

export function ViewerFooter({ document, onDeleted }: ViewerFooterProps): ReactElement {
  const styles = useStyles();
  const records = useRecords();
  const { shareDocument } = useDocumentSharing();
  const addedBy = usePeople().byId.get(document.addedBy);
  const addedDate = useFormats().date(wallClockAt(Date.parse(document.addedAt), useTimeZone()).date);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <View style={styles.details}>
        {addedBy && <Avatar member={addedBy} />}
        <View style={styles.lines}>
          <Text variant="label">
            {addedBy ? `Added by ${addedBy.displayName} on ${addedDate}` : `Added on ${addedDate}`}
          </Text>
          <BackupStatusLine fileId={document.fileRef} />
        </View>
      </View>
      {document.binnedAt ? (
        <Columns>
          <PermanentDeleteButton label="Delete for good" documentIds={[document.id]} onConfirmed={onDeleted} />
          <Button icon="rotate-ccw" label="Restore" onPress={() => restoreFromBin(records, document.id)} />
        </Columns>
      ) : (
        <Columns>
          <Button variant="tinted" icon="more-horizontal" label="Options" onPress={() => setIsMenuOpen(true)} />
          <Button variant="tinted" icon="share" label="Share" onPress={() => shareDocument(document)} />
        </Columns>
      )}
      {isMenuOpen && (
        <DocumentMenu documentId={document.id} onClose={() => setIsMenuOpen(false)} onBinned={onDeleted} />
      )}
    </>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  lines: { flex: 1 },
}));
