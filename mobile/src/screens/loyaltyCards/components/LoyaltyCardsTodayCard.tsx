import type { ReactElement } from 'react';
import { TodayCard } from '../../../components/TodayCard';
import { useSortedCards } from '../hooks/useCards';
import { CardTileRow } from './CardTileRow';

/** The first row of the grid, which holds the favourites. */
export function LoyaltyCardsTodayCard(): ReactElement | null {
  const { cards, favouriteIds } = useSortedCards();
  const [first, second] = cards;
  if (!first) return null;

  return (
    <TodayCard icon="credit-card" title="Loyalty cards" linkLabel="All cards" destination={{ name: 'LoyaltyCards' }}>
      <CardTileRow pair={[first, second]} favouriteIds={favouriteIds} />
    </TodayCard>
  );
}
