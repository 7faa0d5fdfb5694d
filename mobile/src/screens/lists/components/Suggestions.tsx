import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { useRecordsWhere } from '../../../hooks/useRecords';
import { themedStyles } from '../../../theme';
import { useItemsOn } from '../hooks/useItemsOn';
import type { ListItem, PastItem } from '../kinds';
import type { Entry } from '../rules/entry';
import { findBestMatches, entryUnderWay, pastItemsIndex, pastItemsKey, suggest } from '../rules/suggestions';

interface SuggestionsProps {
  listId: string;
  /** What is in the field. Its quantity goes with the chosen name. */
  text: string;
  onChoose: (entry: Entry) => void;
}

export function Suggestions({ listId, text, onChoose }: SuggestionsProps): ReactElement {
  const pastItems = useRecordsWhere(pastItemsIndex, pastItemsKey(entryUnderWay(text)?.text ?? '', listId));
  const items = useItemsOn(listId);
  // Ranking grows with the history, so it must not delay the frame of a keystroke or a tap.
  const props = useDeferredValue(
    useMemo(() => ({ listId, text, onChoose, pastItems, items }), [listId, text, onChoose, pastItems, items]),
  );
  return <SuggestionChips {...props} />;
}

interface SuggestionChipsProps extends SuggestionsProps {
  pastItems: readonly PastItem[];
  items: readonly ListItem[];
}

const SuggestionChips = memo(function SuggestionChips(props: SuggestionChipsProps): ReactElement | null {
  const { listId, text, onChoose, pastItems, items } = props;
  const styles = useStyles();
  const entry = entryUnderWay(text);
  const typed = entry?.text ?? '';
  const matches = useMemo(() => findBestMatches(pastItems, typed, listId), [pastItems, typed, listId]);
  const names = suggest(matches, items);
  if (!entry || names.length === 0) return null;

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Suggestions"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {names.map((name) => (
        <View key={name} style={styles.chip}>
          <Chip label={name} onPress={() => onChoose({ ...entry, text: name })} />
        </View>
      ))}
    </ScrollView>
  );
});

const useStyles = themedStyles(({ sizes, spacing }) => ({
  strip: { marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  chip: { maxWidth: sizes.target * 5 },
}));
