import { useHome } from '../../../context/HomeContext';
import { usePorts } from '../../../context/PortsContext';
import { useToast } from '../../../context/ToastContext';
import type { OutgoingFile } from '../../../services/ports/fileSharing';
import type { DocumentRecord } from '../kinds';
import { useDocumentLock } from '../lock/useDocumentLock';
import { getDocumentFileName } from '../rules/names';

interface DocumentSharing {
  shareDocument: (document: DocumentRecord) => Promise<void>;
  openInSystemViewer: (document: DocumentRecord) => Promise<void>;
}

/** Neither function rejects. Failures are shown as toasts, without names, because a toast outlives the lock. */
export function useDocumentSharing(): DocumentSharing {
  const { files } = useHome();
  const { fileSharing } = usePorts();
  const lock = useDocumentLock();
  const showToast = useToast();

  async function sendDocument(document: DocumentRecord, send: (file: OutgoingFile) => Promise<void>): Promise<void> {
    // A download is not awaited: the share sheet could then open after the module has been locked.
    const { uri } = files.stateOf(document.fileRef);
    if (!uri) return showToast('This document is not on this phone yet.');
    try {
      await send({ uri, name: getDocumentFileName(document), mime: document.mime });
    } catch {
      showToast('That did not work. Check that this phone has free space, and try again.');
    }
  }

  async function openFile(file: OutgoingFile): Promise<void> {
    const result = await fileSharing.openFile(file);
    if (result === 'unsupported') showToast('No app on this phone opens this type of file. You can still share it.');
  }

  return {
    shareDocument: (document) =>
      sendDocument(document, (file) => lock.runShareSheet(() => fileSharing.shareFile(file))),
    openInSystemViewer: (document) => sendDocument(document, (file) => lock.runSystemViewer(() => openFile(file))),
  };
}
