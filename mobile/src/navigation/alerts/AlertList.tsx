import { memo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { listEntries, type ListEntry, type Section } from '../../components/listEntries';
import { SectionHeading } from '../../components/SectionHeading';
import { themedStyles } from '../../theme';
import type { Destination } from '../routes';
import { SummaryRow } from '../SummaryRow';
import type { AlertRow } from './alertSections';
import { UnreadDot } from './UnreadDot';

/** About as many as fit in the sheet. */
const INITIAL_ENTRY_COUNT = 9;
/** The rendered range, in heights of the list. */
const WINDOW_SIZE = 3;

interface AlertListProps {
  sections: readonly Section<AlertRow>[];
  emptyMessage: string;
  onSelect: (destination: Destination) => void;
}

/** A `FlatList` mounts its first rows in one commit. `ItemList` needs three, with a layout pass after each. */
export function AlertList({ sections, emptyMessage, onSelect }: AlertListProps): ReactElement {
  const styles = useStyles();
  return (
    <FlatList
      data={listEntries(sections, ({ key }) => key)}
      renderItem={({ item }) => <AlertEntry entry={item} onSelect={onSelect} />}
      initialNumToRender={INITIAL_ENTRY_COUNT}
      windowSize={WINDOW_SIZE}
      ListEmptyComponent={<EmptyState icon="bell" message={emptyMessage} />}
      contentContainerStyle={styles.content}
    />
  );
}

interface AlertEntryProps extends Pick<AlertListProps, 'onSelect'> {
  entry: ListEntry<AlertRow>;
}

const AlertEntry = memo(function AlertEntry({ entry, onSelect }: AlertEntryProps): ReactElement {
  const styles = useStyles();
  if (entry.type === 'heading') {
    return (
      <View style={!entry.action && styles.heading}>
        <SectionHeading title={entry.title} action={entry.action} />
      </View>
    );
  }
  const { summary, defaultIcon, isUnseen } = entry.item;
  return (
    <View style={styles.row}>
      <SummaryRow
        summary={summary}
        defaultIcon={defaultIcon}
        trailing={isUnseen && <UnreadDot />}
        onSelect={onSelect}
      />
    </View>
  );
});

const useStyles = themedStyles(({ spacing }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  heading: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  row: { paddingBottom: spacing.sm },
}));
