import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme';
import { fold } from '../utils/text';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { ItemList } from './ItemList';
import type { Option, OptionValue } from './option';
import { Row } from './Row';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value extends OptionValue> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  /** Also called on a choice. */
  onClose: () => void;
}

/** A shorter list is quicker to scan than to search. */
const MIN_SEARCHABLE_OPTION_COUNT = 16;

/** A single-choice list. It is open while it is mounted. */
export function OptionSheet<Value extends OptionValue>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const foldedQuery = fold(query);

  function renderOption(option: Option<Value>): ReactElement {
    const isChosen = option.value === value;
    return (
      <Row
        icon={option.icon}
        title={option.label}
        strong={isChosen}
        aria-label={isChosen ? `${option.label}, selected` : undefined}
        trailing={isChosen && <Icon name="check" tone="accent" />}
        onPress={() => {
          onClose();
          onChange(option.value);
        }}
      />
    );
  }

  return (
    <Sheet title={title} scroll={false} onClose={onClose}>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <View style={styles.search}>
          <SearchField label="Search" value={query} onChange={setQuery} />
        </View>
      )}
      <ItemList
        items={options.filter(({ label }) => fold(label).includes(foldedQuery))}
        keyOf={(option) => String(option.value)}
        renderItem={renderOption}
        empty={<EmptyState icon="search" message="Nothing matches. Try another word." />}
      />
    </Sheet>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
}));
