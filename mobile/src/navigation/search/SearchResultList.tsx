import { memo, useDeferredValue, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { listEntries, type ListEntry, type Section } from '../../components/listEntries';
import { SectionHeading } from '../../components/SectionHeading';
import { themedStyles } from '../../theme';
import type { Destination } from '../routes';
import { SummaryRow } from '../SummaryRow';
import { summarizeMatch, type MatchGroup } from './matching';
import type { IndexedEntry, SearchableArea } from './searchIndex';

/** The rows of each group while there are several groups. */
const PREVIEW_ROW_COUNT = 4;
/** The rows of a single group, and the increment of "Show more". */
const PAGE_SIZE = 25;
/** About as many as fit in the sheet. The rest render afterwards, at a priority that typing interrupts. */
const URGENT_ENTRY_COUNT = 8;

interface SearchResultListProps {
  groups: readonly MatchGroup[];
  terms: readonly string[];
  onSelect: (destination: Destination) => void;
  onSelectArea: (area: SearchableArea) => void;
}

/** Paged instead of virtualised, because the layout passes of `ItemList` cost more than a keystroke may take. */
export function SearchResultList({ groups, terms, onSelect, onSelectArea }: SearchResultListProps): ReactElement {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const resultKey = [...terms, ...groups.map(({ area }) => area.id)].join();
  const [paging, setPaging] = useState({ resultKey, rowLimit: PAGE_SIZE });
  const isSingleGroup = groups.length === 1;
  const pagedRowLimit = paging.resultKey === resultKey ? paging.rowLimit : PAGE_SIZE;
  const rowLimit = isSingleGroup ? pagedRowLimit : PREVIEW_ROW_COUNT;

  const entries = useMemo(() => {
    const sections = groups.map(({ area, matches }): Section<IndexedEntry> => ({
      title: `${area.title} · ${matches.length}`,
      items: matches.slice(0, rowLimit),
      action:
        !isSingleGroup && matches.length > rowLimit
          ? { label: 'Show all', onPress: () => onSelectArea(area) }
          : undefined,
    }));
    return listEntries(sections, ({ entry }) => entry.id);
  }, [groups, isSingleGroup, rowLimit, onSelectArea]);
  const urgentEntries = useMemo(() => entries.slice(0, URGENT_ENTRY_COUNT), [entries]);
  const remainder = useMemo(() => ({ entries: entries.slice(URGENT_ENTRY_COUNT), terms }), [entries, terms]);
  const deferredRemainder = useDeferredValue(remainder, { entries: [], terms });

  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [resultKey]);

  return (
    <ScrollView ref={scrollView} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <ResultRows entries={urgentEntries} terms={terms} onSelect={onSelect} />
      <ResultRows {...deferredRemainder} onSelect={onSelect} />
      {isSingleGroup && groups.some(({ matches }) => matches.length > rowLimit) && (
        <Button
          variant="plain"
          label="Show more"
          onPress={() => setPaging({ resultKey, rowLimit: rowLimit + PAGE_SIZE })}
        />
      )}
    </ScrollView>
  );
}

interface ResultRowsProps extends Pick<SearchResultListProps, 'terms' | 'onSelect'> {
  entries: readonly ListEntry<IndexedEntry>[];
}

/** Keyed by index, so that a keystroke updates the rows instead of remounting them. */
const ResultRows = memo(function ResultRows({ entries, terms, onSelect }: ResultRowsProps): ReactElement[] {
  return entries.map((listEntry, index) => {
    if (listEntry.type === 'heading')
      return <SectionHeading key={index} title={listEntry.title} action={listEntry.action} />;
    const { area, entry } = listEntry.item;
    return (
      <SummaryRow key={index} summary={summarizeMatch(entry, terms)} defaultIcon={area.icon} onSelect={onSelect} />
    );
  });
});

const useStyles = themedStyles(({ spacing }) => ({
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
}));
