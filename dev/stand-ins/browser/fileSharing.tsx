import type { FileSharing, OutgoingFile } from '@twofold/mobile/src/services/ports/fileSharing';
import { sanitizeFileName } from '@twofold/mobile/src/utils/fileNames';
import { Button } from '../../ui/Button';
import { presentSheet } from '../../ui/SystemSheet';

/** The share sheet and the system viewer both offer the file as a browser download. */
export const browserFileSharing: FileSharing = {
  shareFile: (file) => offerDownload('Share sheet', file),
  openFile: (file) => offerDownload('System viewer', file).then(() => 'opened'),
};

function offerDownload(title: string, { uri, name }: OutgoingFile): Promise<void> {
  const link = Object.assign(document.createElement('a'), { href: uri, download: sanitizeFileName(name) });
  return presentSheet(title, (close) => (
    <>
      <blockquote>{link.download}</blockquote>
      <div className="row">
        <Button label="Download" onPress={() => link.click()} />
        <Button label="Done" isPrimary onPress={close} />
      </div>
    </>
  ));
}
