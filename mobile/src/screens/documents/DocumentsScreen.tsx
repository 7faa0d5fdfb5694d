import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useValueAfterFrame } from '../../hooks/useValueAfterFrame';
import type { ScreenProps } from '../../navigation/routes';
import { themedStyles } from '../../theme';
import { AddBar } from './components/AddBar';
import { BinRow } from './components/BinRow';
import { DocumentList } from './components/DocumentList';
import { SearchResults } from './components/SearchResults';
import { useDocumentIntake } from './hooks/useDocumentIntake';
import { useFolderDocuments, useSortedFolders } from './hooks/useFolders';

export function DocumentsScreen({ route: { params } }: ScreenProps<'Documents'>): ReactElement {
  const styles = useStyles();
  const folders = useSortedFolders();
  const documents = useFolderDocuments(null);
  const { intake, highlightId } = useDocumentIntake(null, params?.highlightId);
  // The query is stored with the current `highlightId`, so adding a document clears it and shows the new row.
  const [search, setSearch] = useState({ query: '', highlightId });
  const query = search.highlightId === highlightId ? search.query : '';
  const deferredQuery = useValueAfterFrame(query.trim());

  return (
    <Screen title="Documents" scroll={false} footer={<AddBar folderId={null} intake={intake} />}>
      {(folders.length > 0 || documents.length > 0 || query !== '') && (
        <View style={styles.search}>
          <SearchField
            label="Search documents"
            value={query}
            onChange={(text) => setSearch({ query: text, highlightId })}
          />
        </View>
      )}
      {deferredQuery ? (
        <SearchResults query={deferredQuery} />
      ) : (
        <DocumentList
          folders={folders}
          documents={documents}
          highlightId={highlightId}
          footer={<BinRow />}
          empty={
            <EmptyState icon="shield" message="Keep passports, contracts and other papers safe, on both phones." />
          }
        />
      )}
    </Screen>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
}));
