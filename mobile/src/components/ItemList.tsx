import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme';
import { ListCell } from './ListCell';
import { listEntries, type ListEntry, type Section } from './listEntries';
import { SectionHeading } from './SectionHeading';
import { useListHighlight } from './useListHighlight';

export type { Section };

type Contents<Item> =
  { items: readonly Item[]; sections?: undefined } | { sections: readonly Section<Item>[]; items?: undefined };

type ItemListProps<Item> = Contents<Item> & {
  keyOf: (item: Item) => string;
  /** Views are recycled, so a row keeps no state of its own. Pass `highlighted` on to its `Row`. */
  renderItem: (item: Item, highlighted: boolean) => ReactElement;
  /** Whether headings say how many items they have. */
  counted?: boolean;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  empty?: ReactElement;
  /** Scrolls to this item and highlights it for two seconds. */
  highlightKey?: string | null;
};

const DRAW_DISTANCE = 250;
// By default the first frame is built two rows at a time, with a render and a layout pass for each pair.
const INITIAL_BATCH = { initialDrawBatchSize: 12 };
// Following a row that moves, such as one just ticked, would scroll the list away under the thumb.
const STAY_PUT = { disabled: true };

/** The one virtualised list. It fills its parent and brings the page's gutters. */
export function ItemList<Item>({
  items,
  sections,
  keyOf,
  renderItem,
  counted = true,
  header,
  footer,
  empty,
  highlightKey,
}: ItemListProps<Item>): ReactElement {
  const styles = useStyles();
  const list = useRef<FlashListRef<ListEntry<Item>>>(null);
  const entries = useMemo(() => listEntries(sections ?? [{ items }], keyOf), [items, sections, keyOf]);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const { highlightedKey, correctScroll } = useListHighlight(list, entries, isLaidOut ? highlightKey : null);
  const data = useMemo(
    () =>
      highlightedKey
        ? entries.map((entry) => (entry.key === highlightedKey ? { ...entry, isHighlighted: true } : entry))
        : entries,
    [entries, highlightedKey],
  );

  // FlashList renders every row again when this function changes.
  const renderEntry = useCallback(
    ({ item: entry }: { item: ListEntry<Item> }): ReactElement => {
      if (entry.type === 'item') return renderItem(entry.item, entry.isHighlighted ?? false);
      return (
        <View style={entry.action ? styles.headingWithAction : styles.heading}>
          <SectionHeading title={entry.title} count={counted ? entry.count : undefined} action={entry.action} />
        </View>
      );
    },
    [renderItem, counted, styles],
  );

  return (
    <FlashList
      ref={list}
      data={data}
      drawDistance={DRAW_DISTANCE}
      overrideProps={INITIAL_BATCH}
      renderItem={renderEntry}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      onCommitLayoutEffect={correctScroll}
      onLoad={() => setIsLaidOut(true)}
      maintainVisibleContentPosition={STAY_PUT}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  heading: { paddingTop: spacing.xs },
  // The action's touch target is tall enough without the padding of `ListCell`.
  headingWithAction: { marginBottom: -spacing.sm },
}));
