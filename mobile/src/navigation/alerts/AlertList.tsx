import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View, type NativeScrollEvent } from 'react-native';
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
/** More than fit in the tallest sheet, so that there is something to scroll. */
const PAGE_SIZE = 30;

interface AlertListProps {
  sections: readonly Section<AlertRow>[];
  emptyMessage: string;
  onSelect: (destination: Destination) => void;
}

/** Grows as it is scrolled. `ItemList` would need three commits and layout passes for the first rows. */
export function AlertList({ sections, emptyMessage, onSelect }: AlertListProps): ReactElement {
  const styles = useStyles();
  const entries = useMemo(() => listEntries(sections, ({ key }) => key), [sections]);
  const [entryLimit, setEntryLimit] = useState(PAGE_SIZE);
  const renderedCount = useDeferredValue(entryLimit, INITIAL_ENTRY_COUNT);

  function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const remainingHeight = contentSize.height - contentOffset.y - layoutMeasurement.height;
    if (remainingHeight < layoutMeasurement.height && renderedCount < entries.length) {
      setEntryLimit(renderedCount + PAGE_SIZE);
    }
  }

  return (
    <ScrollView
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
      scrollEventThrottle={16}
      contentContainerStyle={styles.content}
    >
      {entries.length === 0 && <EmptyState icon="bell" message={emptyMessage} />}
      {entries.slice(0, renderedCount).map((entry) => (
        <AlertEntry key={entry.key} entry={entry} onSelect={onSelect} />
      ))}
    </ScrollView>
  );
}

interface AlertEntryProps extends Pick<AlertListProps, 'onSelect'> {
  entry: ListEntry<AlertRow>;
}

const AlertEntry = memo(function AlertEntry({ entry, onSelect }: AlertEntryProps): ReactElement {
  const styles = useStyles();
  if (entry.type === 'heading') {
    return (
      <View style={entry.action ? styles.headingWithAction : styles.heading}>
        <SectionHeading title={entry.title} action={entry.action} />
      </View>
    );
  }
  const { summary, defaultIcon, isUnseen } = entry.item;
  return (
    <SummaryRow summary={summary} defaultIcon={defaultIcon} trailing={isUnseen && <UnreadDot />} onSelect={onSelect} />
  );
});

const useStyles = themedStyles(({ spacing }) => ({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  heading: { paddingTop: spacing.xs },
  // The action's touch target is tall enough without the gap.
  headingWithAction: { marginBottom: -spacing.sm },
}));
