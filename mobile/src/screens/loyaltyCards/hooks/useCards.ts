import { useMemo } from 'react';
import { useAllRecords } from '../../../hooks/useRecords';
import { favouriteCardKind, loyaltyCardKind, type LoyaltyCard } from '../kinds';
import { sortCards } from '../rules/cards';

/** The ids of the cards that this phone's member has starred. */
export function useFavouriteIds(): ReadonlySet<string> {
  const favourites = useAllRecords(favouriteCardKind);
  return useMemo(
    () => new Set(favourites.filter(({ isFavourite }) => isFavourite).map(({ cardId }) => cardId)),
    [favourites],
  );
}

export function useSortedCards(): { cards: readonly LoyaltyCard[]; favouriteIds: ReadonlySet<string> } {
  const cards = useAllRecords(loyaltyCardKind);
  const favouriteIds = useFavouriteIds();
  return useMemo(() => ({ cards: sortCards(cards, favouriteIds), favouriteIds }), [cards, favouriteIds]);
}
