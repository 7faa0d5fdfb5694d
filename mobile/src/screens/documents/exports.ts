export { addDocumentFromBytes, moveToBin } from './edits/documents';
export { documentFolderKind, documentKind, documentsKinds } from './kinds';
export { authenticateForDocuments } from './lock/authentication';
export { formatFileSize } from './rules/fileTypes';
export { getDocumentFileName } from './rules/names';
