import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Columns } from '../../../components/Columns';
import type { LoyaltyCard } from '../kinds';
import type { CardPair } from '../rules/cards';
import { CardTile } from './CardTile';

interface CardTileRowProps {
  pair: CardPair;
  favouriteIds: ReadonlySet<string>;
  highlightId?: string;
}

export function CardTileRow({ pair: [left, right], favouriteIds, highlightId }: CardTileRowProps): ReactElement {
  const renderTile = (card: LoyaltyCard): ReactElement => (
    <CardTile card={card} isFavourite={favouriteIds.has(card.id)} isHighlighted={card.id === highlightId} />
  );

  return (
    <Columns>
      {renderTile(left)}
      {right ? renderTile(right) : <View />}
    </Columns>
  );
}
