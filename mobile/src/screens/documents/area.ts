import type { Area } from '../../navigation/area';
import { DocumentBinScreen } from './DocumentBinScreen';
import { DocumentFolderForm } from './DocumentFolderForm';
import { DocumentFolderScreen } from './DocumentFolderScreen';
import { DocumentForm } from './DocumentForm';
import { DocumentScanForm } from './DocumentScanForm';
import { DocumentsScreen } from './DocumentsScreen';
import { DocumentViewer } from './DocumentViewer';
import { purgeExpiredDocuments } from './edits/documents';
import { guide } from './guide';
import { documentsKinds } from './kinds';
import { SystemUiCover } from './lock/SystemUiCover';
import { withLock } from './lock/withLock';

declare module '../../navigation/routes' {
  interface Routes {
    Documents: { highlightId?: string } | undefined;
    DocumentFolder: { folderId: string; highlightId?: string };
    DocumentBin: undefined;
    DocumentViewer: { documentId: string };
    DocumentForm: { documentId: string };
    DocumentFolderForm: { folderId: string } | undefined;
    DocumentScanForm: { folderId: string | null };
  }
}

// No dashboard card, reminders, search results or activity: each would show content outside the lock.
export const documentsArea: Area = {
  id: 'documents',
  title: 'Documents',
  icon: 'folder',
  home: 'Documents',
  pages: {
    Documents: withLock(DocumentsScreen),
    DocumentFolder: withLock(DocumentFolderScreen),
    DocumentBin: withLock(DocumentBinScreen),
  },
  modals: {
    DocumentViewer: withLock(DocumentViewer),
    DocumentForm: withLock(DocumentForm),
    DocumentFolderForm: withLock(DocumentFolderForm),
    DocumentScanForm: withLock(DocumentScanForm),
  },
  AppOverlay: SystemUiCover,
  kinds: documentsKinds,
  onSynced: (records, syncedAt, _zone, serverTime) => purgeExpiredDocuments(records, syncedAt, serverTime),
  quickActions: [
    {
      label: 'Scan a document',
      icon: 'file-plus',
      destination: () => ({ name: 'DocumentScanForm', params: { folderId: null } }),
    },
  ],
  guide,
};
