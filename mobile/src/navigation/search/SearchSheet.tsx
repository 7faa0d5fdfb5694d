import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { Skeleton } from '../../components/Skeleton';
import { themedStyles } from '../../theme';
import type { Area } from '../area';
import type { Destination } from '../routes';
import { useNavigate } from '../useNavigate';
import { AreaFilter } from './AreaFilter';
import { findMatches, parseQuery } from './matching';
import type { SearchableArea } from './searchIndex';
import { SearchResultList } from './SearchResultList';
import { useSearchIndex } from './useSearchIndex';

interface SearchSheetProps {
  currentArea: Area;
  onClose: () => void;
}

export function SearchSheet(props: SearchSheetProps): ReactElement {
  return (
    <Sheet title="Search" scroll={false} onClose={props.onClose}>
      <SearchContent {...props} />
    </Sheet>
  );
}

/** Separate from `SearchSheet`, so that a keystroke does not render the sheet again. */
function SearchContent({ currentArea, onClose }: SearchSheetProps): ReactElement {
  const styles = useStyles();
  const { open } = useNavigate();
  const index = useSearchIndex(currentArea);
  const [query, setQuery] = useState('');
  const [selectedArea, setSelectedArea] = useState<SearchableArea | null>(null);
  const terms = useMemo(() => parseQuery(query), [query]);
  const allGroups = useMemo(() => (index ? findMatches(index, terms) : []), [index, terms]);
  const groups = useMemo(
    () => allGroups.filter(({ area }) => !selectedArea || area === selectedArea),
    [allGroups, selectedArea],
  );

  const handleSelect = useCallback(
    (destination: Destination) => {
      onClose();
      open(destination);
    },
    [onClose, open],
  );

  function renderResults(): ReactElement {
    if (terms.length === 0) {
      return <EmptyState icon="search" message="Find items, events, tasks, expenses, recipes, plants and more." />;
    }
    if (!index) {
      return (
        <View style={styles.inset}>
          <Skeleton rows={4} />
        </View>
      );
    }
    if (groups.length > 0) {
      return <SearchResultList groups={groups} terms={terms} onSelect={handleSelect} onSelectArea={setSelectedArea} />;
    }
    if (selectedArea && allGroups.length > 0) {
      const action = { label: 'Search everywhere', onPress: () => setSelectedArea(null) };
      return <EmptyState icon="search" message={`Nothing matches in ${selectedArea.title}.`} action={action} />;
    }
    return <EmptyState icon="search" message="Nothing matches. Try another word. Documents have their own search." />;
  }

  return (
    <>
      <View style={styles.inset}>
        <SearchField label="Search your household" value={query} onChange={setQuery} autoFocus />
      </View>
      <AreaFilter selectedArea={selectedArea} onChange={setSelectedArea} />
      {renderResults()}
    </>
  );
}

const useStyles = themedStyles(({ spacing }) => ({ inset: { paddingHorizontal: spacing.gutter } }));
