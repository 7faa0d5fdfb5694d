import { useMemo, type ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { useAllRecords } from '../../../hooks/useRecords';
import { documentFolderKind, documentKind } from '../kinds';
import { createDocumentSearch } from '../rules/search';
import { DocumentList } from './DocumentList';

export function SearchResults({ query }: { query: string }): ReactElement {
  const documents = useAllRecords(documentKind);
  const folders = useAllRecords(documentFolderKind);
  const searchDocuments = useMemo(() => createDocumentSearch(documents, folders), [documents, folders]);
  const matches = useMemo(() => searchDocuments(query), [searchDocuments, query]);

  return (
    <DocumentList
      documents={matches}
      empty={<EmptyState icon="search" message="No document matches. Try another word." />}
    />
  );
}
