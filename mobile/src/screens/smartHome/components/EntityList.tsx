import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { ItemList } from '../../../components/ItemList';
import { SearchField } from '../../../components/SearchField';
import { Skeleton } from '../../../components/Skeleton';
import { useFilterQuery } from '../../../hooks/useFilterQuery';
import { isAvailable, type Entity } from '../../../services/smartHome/entities';
import type { SmartHomeConfig } from '../../../services/smartHome/store';
import { themedStyles } from '../../../theme';
import { useEntities } from '../hooks/useEntities';
import { useFavouriteEdits } from '../hooks/useFavouriteEdits';
import { groupEntities } from '../rules/sections';
import { ConnectionNotice } from './ConnectionNotice';
import { EntityCard } from './EntityCard';

const MIN_SEARCHABLE_COUNT = 9;
const SKELETON_HEIGHT = 80;

const getKey = ({ id }: Entity): string => id;

export function EntityList({ config, highlightId }: { config: SmartHomeConfig; highlightId?: string }): ReactElement {
  const styles = useStyles();
  const { entities, getOptimisticEntity, isLoading, errorCode, hasPendingCommand, sendCommand } = useEntities(config);
  const { setFavourite } = useFavouriteEdits();
  const [query, setQuery] = useFilterQuery();
  const sections = useMemo(() => groupEntities(entities, query), [entities, query]);
  const isSearchable = entities.length >= MIN_SEARCHABLE_COUNT || query !== '';

  function renderEmptyState(): ReactElement | undefined {
    if (query !== '') return <EmptyState icon="search" message="Nothing matches. Try another word." />;
    if (errorCode) return undefined;
    return <EmptyState icon="home" message="No lights, blinds or scenes yet. Add them in Home Assistant." />;
  }

  if (isLoading) {
    return (
      <View style={styles.inset}>
        <Skeleton rows={5} height={SKELETON_HEIGHT} />
      </View>
    );
  }

  return (
    <>
      {/* Outside the list, so that the cause of disabled controls is visible at any scroll offset. */}
      {errorCode && (
        <View style={styles.inset}>
          <ConnectionNotice errorCode={errorCode} />
        </View>
      )}
      <ItemList
        sections={sections}
        keyOf={getKey}
        highlightKey={highlightId}
        header={isSearchable ? <SearchField label="Search devices" value={query} onChange={setQuery} /> : null}
        empty={renderEmptyState()}
        renderItem={(entity, highlighted) => (
          <EntityCard
            entity={getOptimisticEntity(entity)}
            disabled={errorCode !== null || !isAvailable(entity)}
            isFavourite={config.favourites.some(({ id }) => id === entity.id)}
            isPending={hasPendingCommand(entity.id)}
            highlighted={highlighted}
            onCommand={sendCommand}
            onFavouriteChange={setFavourite}
          />
        )}
      />
    </>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  inset: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
}));
