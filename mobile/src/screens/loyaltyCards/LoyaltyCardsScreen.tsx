import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type Action } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ItemList } from '../../components/ItemList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useFilterQuery } from '../../hooks/useFilterQuery';
import { usePeople } from '../../hooks/usePeople';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { themedStyles } from '../../theme';
import { CardTileRow } from './components/CardTileRow';
import { useSortedCards } from './hooks/useCards';
import type { LoyaltyCard } from './kinds';
import { filterCards, groupCardsInPairs, type CardPair } from './rules/cards';

/** Up to this many cards fit on a small display without scrolling. */
const MAX_CARDS_WITHOUT_SEARCH = 6;

const getPairKey = ([left]: CardPair): string => left.id;

export function LoyaltyCardsScreen({ route: { params } }: ScreenProps<'LoyaltyCards'>): ReactElement {
  const { cards, favouriteIds } = useSortedCards();
  const { open } = useNavigate();
  const addAction: Action = { label: 'Add card', icon: 'plus', onPress: () => open({ name: 'LoyaltyCardForm' }) };
  const importAction: Action = { label: 'Import from Catima', onPress: () => open({ name: 'Import' }) };
  const highlightId = params?.highlightId;

  return (
    <Screen title="Loyalty cards" scroll={false} footer={<Button {...addAction} />}>
      {cards.length > 0 ? (
        <CardGrid cards={cards} favouriteIds={favouriteIds} highlightId={highlightId} />
      ) : (
        <EmptyState
          icon="credit-card"
          message="Scan a card once, and you both have it at the till."
          action={{ ...importAction, variant: 'tinted' }}
        />
      )}
    </Screen>
  );
}

interface CardGridProps {
  cards: readonly LoyaltyCard[];
  favouriteIds: ReadonlySet<string>;
  highlightId: string | undefined;
}

function CardGrid({ cards, favouriteIds, highlightId }: CardGridProps): ReactElement {
  const styles = useStyles();
  const people = usePeople();
  const [query, setQuery] = useFilterQuery();
  const pairs = useMemo(() => groupCardsInPairs(filterCards(cards, query, people)), [cards, query, people]);
  const highlightedPair = highlightId ? pairs.find((pair) => pair.some((card) => card?.id === highlightId)) : undefined;

  return (
    <>
      {(cards.length > MAX_CARDS_WITHOUT_SEARCH || query !== '') && (
        <View style={styles.search}>
          <SearchField label="Search cards" value={query} onChange={setQuery} />
        </View>
      )}
      <ItemList
        items={pairs}
        keyOf={getPairKey}
        highlightKey={highlightedPair && getPairKey(highlightedPair)}
        renderItem={(pair, isHighlighted) => (
          <View style={styles.row}>
            <CardTileRow
              pair={pair}
              favouriteIds={favouriteIds}
              highlightId={isHighlighted ? highlightId : undefined}
            />
          </View>
        )}
        empty={<EmptyState icon="search" message="No card matches. Try another name or number." />}
      />
    </>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  row: { paddingTop: spacing.xs },
}));
